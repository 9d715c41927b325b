//! Search for the upcoming sessions of public clubs.

pub mod geography;
pub mod router;
pub mod schema;
pub mod service;
