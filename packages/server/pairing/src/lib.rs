//! Doubles pairing for one session.
//!
//! Replay the session's rounds into a [`History`], then call [`generate_round`] with the players
//! who are available. The same request and seed always give the same round.
//!
//! The rules, in order of precedence:
//!
//! 1. An avoid pair is never a team.
//! 2. Courts hold a single gender in [`Mode::GenderSplit`].
//! 3. Players with the highest rest count play.
//! 4. The round with the lowest cost wins (see `weights.rs`).

// The generator runs on a request path.
#![warn(clippy::expect_used, clippy::panic, clippy::unreachable)]

mod availability;
mod court;
mod generator;
mod history;
mod lookahead;
mod model;
mod rest;
mod roster;
mod search;
mod selection;
mod weights;

pub use availability::{
    Availability, ROUND_DURATION_MINUTES, Unavailability, estimate_start_minute,
};
pub use generator::{PairingError, RoundRequest, generate_round};
pub use history::{History, RoundRecord};
pub use model::{
    Gender, Lineup, Mode, PLAYERS_PER_COURT, PairKind, PairRule, Player, PlayerId, Priority, Round,
};
pub use rest::RestCount;
