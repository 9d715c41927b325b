use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::service::CreatedBatch;
use super::settings::SessionSettings;
use crate::club_time::Schedule;
use crate::config::Config;
use crate::enums::{MemberRole, ReplyState, SessionStatus};
use crate::modules::reply::schema::Reply;
use crate::player::Player;

/// A session as the caller sees it in a list.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionSummary {
    pub id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    #[serde(flatten)]
    pub schedule: Schedule,
    pub venue: String,
    pub status: SessionStatus,
    pub court_count: i32,
    #[schema(required)]
    pub capacity: Option<i32>,
    pub fee: i32,
    /// Null when visitors pay `fee`.
    #[schema(required)]
    pub visitor_fee: Option<i32>,
    /// Whether monthly dues replace `fee` for members.
    pub is_covered_by_dues: bool,
    pub attending_count: i64,
    pub waitlist_count: i64,
    pub my_membership_id: Uuid,
    pub my_role: MemberRole,
    #[schema(required)]
    pub my_reply: Option<Reply>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionDetail {
    #[serde(flatten)]
    pub summary: SessionSummary,
    /// Empty for a visitor who is not approved.
    pub notes: String,
    pub target_points: i32,
    pub has_deuce: bool,
    /// Whether members, an attending visitor or a payment row have an amount above zero.
    pub has_fees: bool,
    /// The link to share.
    pub url: String,
    /// The waitlist in its order, the others by time of reply. Applications are not listed. An
    /// approved visitor gets only the attendees, and any other visitor nobody.
    pub replies: Vec<PlayerReply>,
    /// Empty for a visitor.
    pub unreplied_members: Vec<Player>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlayerReply {
    #[serde(flatten)]
    pub player: Player,
    pub state: ReplyState,
    #[schema(required)]
    pub wait_position: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionDefaults {
    /// Those of the most recently created session; null before the first.
    #[schema(required)]
    pub settings: Option<SessionSettings>,
    pub recent_venues: Vec<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreatedSessions {
    /// The first session that has not ended, or else the earliest.
    pub id: Uuid,
    /// The link to the session `id`.
    pub url: String,
    /// All of them, by date.
    pub ids: Vec<Uuid>,
    /// The dates of those that have not ended, in ascending order.
    pub upcoming_dates: Vec<NaiveDate>,
}

impl CreatedSessions {
    /// Returns `None` for an empty `batch`.
    pub fn from_batch(config: &Config, batch: CreatedBatch) -> Option<Self> {
        let ended_count = batch.ids.len() - batch.upcoming_dates.len();
        let id = *batch.ids.get(ended_count).or(batch.ids.first())?;
        Some(Self {
            id,
            url: build_session_url(config, id),
            ids: batch.ids,
            upcoming_dates: batch.upcoming_dates,
        })
    }
}

pub fn build_session_url(config: &Config, session_id: Uuid) -> String {
    config.build_url(&format!("/sessions/{session_id}"))
}
