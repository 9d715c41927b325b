//! Session templates, and the weekly sessions that are created from them.

pub mod job;
pub mod router;
mod schema;
mod service;
mod weekly;
