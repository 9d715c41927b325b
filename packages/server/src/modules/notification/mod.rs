//! The inbox, and the delivery of each notification by push or email.

pub mod content;
mod delivery;
mod inbox;
pub mod outbox;
pub mod reminder;
pub mod router;
mod schema;
pub mod service;
mod text;
