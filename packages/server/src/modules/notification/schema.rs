use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::NotificationContent;
use crate::text::Text;

#[derive(Serialize, ToSchema)]
pub struct Inbox {
    /// The latest 100, newest first.
    pub items: Vec<InboxItem>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct InboxItem {
    pub id: i64,
    #[serde(flatten)]
    pub content: NotificationContent,
    /// In the user's language, like `body`.
    pub title: String,
    pub body: String,
    pub club_id: Uuid,
    #[schema(required)]
    pub session_id: Option<Uuid>,
    pub created_at: DateTime<Utc>,
    pub is_read: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct PushTokenRequest {
    #[garde(length(chars, min = 1, max = 512))]
    #[schema(value_type = String, min_length = 1, max_length = 512)]
    pub token: Text,
}
