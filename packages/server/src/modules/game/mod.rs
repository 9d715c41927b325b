//! Scores, and the ratings that follow from them.

mod detail;
pub mod lineup;
mod queries;
pub mod rating;
pub mod router;
pub mod schema;
pub mod score;
pub mod service;
pub mod tier;
