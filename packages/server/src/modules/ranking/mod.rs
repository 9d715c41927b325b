//! The club ranking, and the standings of one session.

pub mod router;
pub mod schema;
pub mod service;
