use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::club_time::Schedule;
use crate::enums::ReplyState;
use crate::prefecture::Prefecture;

/// Either both coordinates or a prefecture. It has no `Debug`, so that no log can print a position.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingSearchRequest {
    #[garde(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    pub latitude: Option<f64>,
    #[garde(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    pub longitude: Option<f64>,
    #[garde(skip)]
    pub prefecture: Option<Prefecture>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ListingSearchResult {
    /// In order of start time.
    pub items: Vec<Listing>,
    /// Whether later sessions were left out.
    pub is_truncated: bool,
    /// The radius of a search by coordinates.
    pub radius_km: f64,
}

/// Everything that a public club shows to strangers about a session.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Listing {
    pub session_id: Uuid,
    pub club_id: Uuid,
    pub club_name: String,
    #[serde(flatten)]
    pub schedule: Schedule,
    pub venue: String,
    pub court_count: i32,
    /// What a visitor pays.
    pub fee: i32,
    pub attending_count: i32,
    /// Null for a session without a capacity.
    #[schema(required)]
    pub vacancy_count: Option<i32>,
    /// Null in a search by prefecture.
    #[schema(required)]
    pub distance_km: Option<f64>,
    /// The club's coordinates, rounded to two decimals.
    #[schema(required)]
    pub latitude: Option<f64>,
    #[schema(required)]
    pub longitude: Option<f64>,
    /// Whether the caller belongs to the club, and so replies instead of applying.
    pub is_member: bool,
    /// The caller's own reply or application.
    #[schema(required)]
    pub reply_state: Option<ReplyState>,
}
