//! Deleting an account, from the app or from a web page.

pub mod page;
pub mod router;
mod service;
