use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CalendarFeedStatus {
    /// When the current address was issued; null when there is none.
    #[schema(required)]
    pub created_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct CalendarFeedLink {
    /// Returned only here: the server stores a hash of its token.
    pub url: String,
}
