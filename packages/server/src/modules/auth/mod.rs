//! Sign-in by emailed code.

pub mod code;
pub mod email_address;
pub mod router;
mod schema;
mod service;
