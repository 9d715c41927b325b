//! A person's record in a club: the Profile tab and the member card.

pub mod recent_games;
pub mod router;
pub mod schema;
pub mod service;
