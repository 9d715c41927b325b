use serde::Serialize;
use utoipa::ToSchema;

use crate::modules::game::tier::Tier;
use crate::player::Player;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RankingEntry {
    pub player: Player,
    /// Equal ratings share a rank.
    pub rank: i64,
    /// The rank among the members of the same gender.
    pub gender_rank: i64,
    pub rating: i32,
    pub tier: Tier,
    pub games_played: i32,
    /// The rating change in the club's latest session that has a score.
    pub recent_delta: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Standing {
    pub player: Player,
    /// By most wins, then fewest losses, then point difference.
    pub rank: i64,
    pub win_count: i64,
    pub loss_count: i64,
    pub point_difference: i64,
    pub rating_delta: i64,
}
