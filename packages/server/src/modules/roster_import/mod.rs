//! Pasting a roster: a preview first, then an import of the rows that the organiser keeps.

mod parser;
pub mod router;
mod schema;
mod service;
