use garde::Validate;
use serde::{Deserialize, Serialize};
use sqlx::Type;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::club_time::LocalTime;
use crate::enums::{GameEvent, GameStatus, PairRuleKind, SessionStatus};
use crate::modules::game::lineup::Lineup;
use crate::modules::game::score::GameFormat;
use crate::player::Player;
use crate::queued_write::QueuedWrite;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "pairing_mode", rename_all = "snake_case")]
pub enum PairingMode {
    Open,
    Mixed,
    GenderSplit,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "pairing_priority", rename_all = "snake_case")]
pub enum PairingPriority {
    Balanced,
    Variety,
    SimilarLevel,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Board {
    pub club_id: Uuid,
    pub status: SessionStatus,
    pub start_time: LocalTime,
    pub end_time: LocalTime,
    pub court_count: i32,
    pub format: GameFormat,
    pub mode: PairingMode,
    /// `balanced` unless the club has the organiser tools.
    pub priority: PairingPriority,
    pub has_organiser_tools: bool,
    /// The caller's own entry.
    pub membership_id: Uuid,
    pub is_organiser: bool,
    pub can_score: bool,
    /// The attendees, and anyone else who is in a game.
    pub players: Vec<BoardPlayer>,
    /// Those of `players` who cannot play right now.
    pub unavailable_players: Vec<UnavailablePlayer>,
    /// Started rounds in play order, then planned ones.
    pub rounds: Vec<BoardRound>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BoardPlayer {
    #[serde(flatten)]
    pub player: Player,
    /// Null when the club hides ratings.
    #[schema(required)]
    pub rating: Option<i32>,
    pub is_attending: bool,
    #[schema(required)]
    pub arrival_time: Option<LocalTime>,
    #[schema(required)]
    pub departure_time: Option<LocalTime>,
    pub is_on_break: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum UnavailabilityReason {
    NotAttending,
    NotArrived,
    Departed,
    OnBreak,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnavailablePlayer {
    pub membership_id: Uuid,
    pub reason: UnavailabilityReason,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BoardRound {
    pub id: Uuid,
    /// A refill shares the number of the round that it follows.
    pub number: i32,
    pub is_started: bool,
    /// The next game on one court, started without waiting for the others.
    pub is_refill: bool,
    /// The round is planned, and its available players, court count or mode have since changed.
    pub is_stale: bool,
    /// For a planned round, those who cannot play at its estimated start.
    pub unavailable_players: Vec<UnavailablePlayer>,
    pub games: Vec<BoardGame>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BoardGame {
    pub id: Uuid,
    pub court_number: i32,
    pub status: GameStatus,
    pub event: GameEvent,
    /// No later game has taken its court. A game that is live and not current awaits its score.
    pub is_current: bool,
    /// Team A, then team B.
    #[schema(value_type = Vec<Uuid>, min_items = 4, max_items = 4)]
    pub membership_ids: Lineup,
    /// Team A's chance, from 0 to 1. Null when the club hides ratings.
    #[schema(required)]
    pub win_probability_a: Option<f64>,
    #[schema(required)]
    pub score_a: Option<i32>,
    #[schema(required)]
    pub score_b: Option<i32>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanRoundsRequest {
    /// How many rounds are planned afterwards; 1 when absent.
    #[garde(range(min = 1, max = 20))]
    #[schema(minimum = 1, maximum = 20)]
    pub round_count: Option<usize>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GameLineup {
    pub id: Uuid,
    /// Team A, then team B.
    #[schema(value_type = Vec<Uuid>, min_items = 4, max_items = 4)]
    pub membership_ids: Lineup,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ReplaceLineupRequest {
    /// Every game of the round.
    #[garde(length(min = 1, max = 10))]
    #[schema(min_items = 1, max_items = 10)]
    pub games: Vec<GameLineup>,
    #[serde(flatten)]
    pub write: QueuedWrite,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct StartRoundRequest {
    /// Every game of the round, as it was played. With it, the start is recorded even if the
    /// session has closed, a player has declined or the round was replanned.
    #[garde(length(min = 1, max = 10))]
    #[schema(min_items = 1, max_items = 10)]
    pub games: Option<Vec<GameLineup>>,
    #[serde(flatten)]
    pub write: QueuedWrite,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct RefillCourtRequest {
    #[garde(range(min = 1, max = 10))]
    #[schema(minimum = 1, maximum = 10)]
    pub court_number: i32,
    /// Required while the court's game has no score: it confirms that this game is over.
    pub finished_game_id: Option<Uuid>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SubstitutePlayerRequest {
    pub outgoing_membership_id: Uuid,
    pub incoming_membership_id: Uuid,
}

/// An absent field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdatePairingSettingsRequest {
    pub mode: Option<PairingMode>,
    /// Applies to the whole club, and needs the organiser tools.
    pub priority: Option<PairingPriority>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SetAvailabilityRequest {
    /// Null for a player who is there from the start.
    pub arrival_time: Option<LocalTime>,
    /// Null for a player who stays to the end.
    pub departure_time: Option<LocalTime>,
    #[serde(default)]
    pub is_on_break: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PairRule {
    pub kind: PairRuleKind,
    pub first_player: Player,
    pub second_player: Player,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SetPairRuleRequest {
    pub kind: PairRuleKind,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct AvailabilityPath {
    pub membership_id: Uuid,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct PairPath {
    pub first_membership_id: Uuid,
    pub second_membership_id: Uuid,
}
