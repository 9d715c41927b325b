use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::tier::Tier;
use crate::enums::GameStatus;
use crate::player::Player;
use crate::queued_write::QueuedWrite;

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ScoreRequest {
    pub score_a: i32,
    pub score_b: i32,
    /// The line-up that the phone showed, team A first. An organiser's replaces the stored one of
    /// an unscored game, and records a game whose round has since been replanned.
    #[garde(length(equal = 4))]
    #[schema(min_items = 4, max_items = 4)]
    pub membership_ids: Option<Vec<Uuid>>,
    #[serde(flatten)]
    pub queued_write: QueuedWrite,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GameDetail {
    pub id: Uuid,
    pub status: GameStatus,
    #[schema(required)]
    pub score_a: Option<i32>,
    #[schema(required)]
    pub score_b: Option<i32>,
    /// The display name of whoever entered the current score.
    #[schema(required)]
    pub scored_by: Option<String>,
    /// Null unless the game is final and its edit window is still open.
    #[schema(required)]
    pub editable_until: Option<DateTime<Utc>>,
    /// Team A, then team B.
    pub players: Vec<GameDetailPlayer>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GameDetailPlayer {
    pub player: Player,
    /// Null unless the game is final and the club shows ratings.
    #[schema(required)]
    pub rating_change: Option<RatingChange>,
    /// Null unless the game is unscored, the club shows ratings and the caller has PRO.
    #[schema(required)]
    pub stake: Option<Stake>,
    /// The titles that this game's score awarded.
    pub new_title_keys: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RatingChange {
    pub before: i32,
    pub after: i32,
    pub delta: i32,
    pub tier_before: Tier,
    pub tier_after: Tier,
}

impl RatingChange {
    pub fn new(before: i32, delta: i32) -> Self {
        let after = before + delta;
        Self {
            before,
            after,
            delta,
            tier_before: Tier::from_rating(before),
            tier_after: Tier::from_rating(after),
        }
    }
}

/// The rating change that each outcome would cause.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
pub struct Stake {
    pub win: i32,
    pub loss: i32,
}
