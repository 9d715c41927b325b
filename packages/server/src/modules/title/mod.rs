//! The titles that players earn through their games.

mod catalogue;
mod progress;
mod queries;
mod replay;
pub mod router;
pub mod schema;
pub mod service;
