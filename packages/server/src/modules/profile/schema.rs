use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::enums::GameEvent;
use crate::modules::game::tier::{NextTier, Tier};
use crate::player::Player;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberCard {
    pub player: Player,
    pub club_id: Uuid,
    pub club_name: String,
    /// In the club's time zone.
    pub joined_on: NaiveDate,
    /// False for a visitor and for someone who has left.
    pub is_current_member: bool,
    pub games_played: i32,
    pub win_count: i32,
    /// Null when the club hides ratings.
    #[schema(required)]
    pub standing: Option<MemberStanding>,
    /// Newest first.
    pub recent_games: Vec<RecentGame>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberStanding {
    pub rating: i32,
    pub tier: Tier,
    /// Null for someone whom the ranking does not list.
    #[schema(required)]
    pub rank: Option<i64>,
    /// Only on a PRO user's own card, and null at the top tier.
    #[schema(required)]
    pub next_tier: Option<NextTier>,
}

/// A game from the point of view of the card's player.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RecentGame {
    pub game_id: Uuid,
    pub session_id: Uuid,
    /// The session's date, in the club's time zone.
    pub date: NaiveDate,
    pub event: GameEvent,
    pub points_for: i32,
    pub points_against: i32,
    pub partner_name: String,
    pub opponent_names: Vec<String>,
    /// Null when the club hides ratings.
    #[schema(required)]
    pub rating_delta: Option<i32>,
}
