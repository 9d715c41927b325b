//! Stand-ins for development and tests. The production binary does not depend on this crate.

pub mod config;
pub mod fakes;
pub mod routes;
pub mod seed;
