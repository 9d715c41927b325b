//! A name-only member's personal link, and the page on which they reply without the app.

pub mod page;
mod queries;
pub mod router;
mod schema;
mod service;
