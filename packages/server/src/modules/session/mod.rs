//! A club's sessions: publishing, editing, closing, and reading them.

mod announcement;
pub mod calendar;
pub mod detail;
pub mod job;
mod lifecycle;
mod request;
pub mod router;
pub mod schema;
pub mod service;
pub mod settings;
