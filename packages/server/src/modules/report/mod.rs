//! Attendance totals and the activity summary: PRO organiser tools.

pub mod period;
pub mod router;
mod schema;
mod service;
