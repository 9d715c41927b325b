//! A session's rounds and line-ups. The pairing rules themselves live in `hanewa_pairing`.

mod generator;
pub mod job;
mod lineup;
mod live_game;
mod pair_rule;
mod plan;
mod queries;
pub mod router;
mod schema;
mod settings;
mod snapshot;
mod start;
mod view;
