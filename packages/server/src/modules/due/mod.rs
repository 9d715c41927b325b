//! Monthly dues: a PRO organiser tool.

pub mod charge;
pub mod job;
pub mod month;
pub mod router;
mod schema;
pub mod service;
