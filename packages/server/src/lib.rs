//! The Hanewa server. A binary builds an [`state::AppState`] from its adapters and passes it to
//! [`server::serve`].

pub mod adapters;
pub mod avatar;
pub mod club_time;
pub mod config;
pub mod db;
pub mod enums;
pub mod error;
pub mod events;
pub mod extractors;
pub mod http;
pub mod jobs;
pub mod modules;
pub mod player;
pub mod prefecture;
pub mod queued_write;
pub mod rate_limit;
pub mod server;
pub mod state;
pub mod text;
pub mod token;
pub mod web;
