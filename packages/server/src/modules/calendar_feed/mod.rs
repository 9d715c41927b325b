//! A user's sessions as an iCalendar subscription, at a secret address that they can revoke.

pub mod page;
mod render;
pub mod router;
mod schema;
mod service;
