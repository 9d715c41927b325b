//! A PRO member's statistics in one club, and their monthly goal.

mod history;
mod queries;
pub mod router;
pub mod schema;
pub mod service;
mod summary;
