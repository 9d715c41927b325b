//! A club's sessions: publishing, editing, closing, and reading them.

mod announcement;
pub mod calendar;
mod detail;
pub mod job;
mod lifecycle;
mod queries;
mod request;
pub mod router;
pub mod schema;
pub mod service;
pub mod settings;
