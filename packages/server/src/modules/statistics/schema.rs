use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::enums::GameEvent;
use crate::modules::game::tier::{NextTier, Tier};
use crate::player::Player;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlayerStatistics {
    pub player: Player,
    pub total: GameRecord,
    /// Null while the club hides ratings.
    #[schema(required)]
    pub rating: Option<RatingStatistics>,
    /// The events with at least one game, most played first and `OPEN` last.
    pub events: Vec<EventStatistics>,
    /// Most games first.
    pub partners: Vec<PersonRecord>,
    /// Most games first. Each record is from the caller's side.
    pub opponents: Vec<PersonRecord>,
    /// The first day of the current month in the club's time zone.
    pub month: NaiveDate,
    /// Null without a goal for `month`, and for a rating goal while the club hides ratings.
    #[schema(required)]
    pub goal: Option<MonthlyGoal>,
    /// The years with at least one game, oldest first.
    pub yearly_summaries: Vec<YearlySummary>,
}

#[derive(Clone, Copy, Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GameRecord {
    pub game_count: i32,
    pub win_count: i32,
    pub points_for: i32,
    pub points_against: i32,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RatingStatistics {
    pub starting_rating: i32,
    pub rating: i32,
    pub peak_rating: i32,
    pub tier: Tier,
    /// Null in the top tier.
    #[schema(required)]
    pub next_tier: Option<NextTier>,
    pub history: Vec<DailyRatings>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct DailyRatings {
    pub date: NaiveDate,
    /// The rating after each game of the day, in play order.
    pub ratings: Vec<i32>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct EventStatistics {
    pub event: GameEvent,
    pub record: GameRecord,
    /// Null with fewer than 3 games in the event, and while the club hides ratings.
    #[schema(required)]
    pub standing: Option<EventStanding>,
}

/// The rank by win rate among the current members with at least 3 games in the event.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EventStanding {
    pub rank: i64,
    pub player_count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PersonRecord {
    pub player: Player,
    pub record: GameRecord,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct YearlySummary {
    pub year: i32,
    pub record: GameRecord,
    /// The days with at least one game.
    pub day_count: usize,
    pub longest_win_streak: i32,
    /// Twelve counts, from January.
    pub monthly_game_counts: Vec<i32>,
    /// Null while the club hides ratings.
    #[schema(required)]
    pub rating: Option<YearlyRating>,
    /// The partner with the most wins together; null without a win.
    #[schema(required)]
    pub best_partner: Option<PersonRecord>,
    /// The titles earned in the year, newest first.
    pub title_keys: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct YearlyRating {
    pub start: i32,
    pub end: i32,
    pub peak: i32,
    /// The tier of `end`.
    pub tier: Tier,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "goal_metric", rename_all = "snake_case")]
pub enum GoalMetric {
    Games,
    Wins,
    Rating,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct MonthlyGoal {
    pub metric: GoalMetric,
    pub target: i32,
    pub current: i32,
    /// From 0 to 1.
    pub progress: f64,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[garde(allow_unvalidated)]
pub struct MonthlyGoalRequest {
    pub metric: GoalMetric,
    /// A count of games or wins in the month, or the rating to reach.
    #[garde(range(min = 1, max = 9999))]
    #[schema(minimum = 1, maximum = 9999)]
    pub target: i32,
}
