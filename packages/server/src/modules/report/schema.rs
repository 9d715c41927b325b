use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::player::Player;

/// Covers the period's sessions that were held: closed, or open and already started.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceTotals {
    pub session_count: usize,
    /// Every current member, and anyone else who attended; most attended first.
    pub members: Vec<MemberAttendance>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberAttendance {
    pub player: Player,
    pub has_left: bool,
    pub attended_count: i64,
    #[schema(required)]
    pub last_attended_on: Option<NaiveDate>,
}

/// Covers the same sessions as `AttendanceTotals`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ActivitySummary {
    /// Oldest first.
    pub sessions: Vec<HeldSession>,
    /// The number of different people who attended.
    pub player_count: usize,
    /// Games with a final score.
    pub game_count: i64,
    /// The points of those games, each of which was one rally.
    pub rally_count: i64,
    /// The current members who attended most.
    pub top_attendees: Vec<MemberAttendance>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HeldSession {
    pub date: NaiveDate,
    pub attendee_count: i64,
}
