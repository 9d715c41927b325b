//! The Hanewa server. A binary builds an [`state::AppState`] from its adapters and passes it to
//! [`server::serve`].
//!
//! A module is public only if a binary or a test needs it, because rustc reports no dead code among
//! exported items.

// A request must not panic or discard an error.
#![warn(
    clippy::expect_used,
    clippy::indexing_slicing,
    clippy::let_underscore_must_use,
    clippy::panic,
    clippy::string_slice,
    clippy::unreachable,
    clippy::unused_result_ok
)]

pub mod adapters;
mod avatar;
pub mod club_time;
pub mod config;
pub mod db;
mod email_address;
pub mod enums;
pub mod error;
pub mod events;
mod extractors;
pub mod http;
pub mod jobs;
mod modules;
pub mod operator;
mod player;
mod prefecture;
mod queued_write;
mod rate_limit;
pub mod server;
pub mod state;
mod text;
mod token;
mod web;
