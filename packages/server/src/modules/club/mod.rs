//! Creating, joining, editing and deleting a club.

mod invite_code;
mod join;
mod queries;
pub mod router;
mod schema;
mod service;
