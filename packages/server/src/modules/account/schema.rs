use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::avatar::Avatar;
use crate::enums::{Gender, Language};
use crate::text::Text;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Account {
    pub id: Uuid,
    pub email: String,
    /// Null until the first-time profile step.
    #[schema(required)]
    pub display_name: Option<String>,
    pub gender: Gender,
    pub avatar: Avatar,
    /// The title shown beside the name, while PRO is active.
    #[schema(required)]
    pub title_key: Option<String>,
    pub language: Language,
    pub is_pro: bool,
    #[schema(required)]
    pub pro_expires_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub pro_club_id: Option<Uuid>,
    /// Null when `proClubId` can change now.
    #[schema(required)]
    pub pro_club_changeable_at: Option<DateTime<Utc>>,
    pub notification_preferences: NotificationPreferences,
    pub unread_notification_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    pub evening_before: bool,
    pub morning_of: bool,
    pub promotion: bool,
    pub nudge: bool,
    /// Whether to send an email when a push cannot reach the user.
    pub email: bool,
}

/// An absent field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateAccountRequest {
    #[garde(length(chars, min = 1, max = 40))]
    #[schema(value_type = Option<String>, min_length = 1, max_length = 40)]
    pub display_name: Option<Text>,
    pub gender: Option<Gender>,
    pub avatar: Option<Avatar>,
    pub language: Option<Language>,
    pub pro_club_id: Option<Uuid>,
    #[serde(default)]
    pub notification_preferences: NotificationPreferenceChanges,
}

#[derive(Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferenceChanges {
    pub evening_before: Option<bool>,
    pub morning_of: Option<bool>,
    pub promotion: Option<bool>,
    pub nudge: Option<bool>,
    pub email: Option<bool>,
}
