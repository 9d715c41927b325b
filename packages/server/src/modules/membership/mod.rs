//! A club's roster: its entries, their roles and their departure.

pub mod admission;
pub mod queries;
mod role;
pub mod router;
pub mod schema;
pub mod service;
