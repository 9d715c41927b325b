//! Sign-in by emailed code.

pub mod code;
pub mod router;
mod schema;
mod service;
