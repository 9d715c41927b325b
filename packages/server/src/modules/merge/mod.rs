//! Merging two roster entries of one person, directly or through that person's claim.

mod claim;
mod records;
pub mod router;
mod schema;
mod service;
