//! Replies to a session, its waitlist and walk-in guests.

mod guest;
pub mod router;
pub mod schema;
pub mod service;
pub mod waitlist;
