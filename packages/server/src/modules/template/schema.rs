use chrono::NaiveDate;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::session::schema::CreatedSessions;
use crate::modules::session::settings::{SessionSettings, build_settings_request_schema};
use crate::text::Text;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionTemplate {
    pub id: Uuid,
    pub name: String,
    /// 0 is Sunday.
    #[schema(required)]
    pub weekday: Option<i32>,
    pub repeat_weekly: bool,
    /// The last date that weekly creation has covered. An edit applies to later dates.
    #[schema(required)]
    pub scheduled_through: Option<NaiveDate>,
    /// Without the PRO organiser tools, every template but the oldest is locked.
    pub is_locked: bool,
    pub settings: SessionSettings,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SaveTemplateRequest {
    #[garde(length(chars, min = 1, max = 40))]
    #[schema(value_type = String, min_length = 1, max_length = 40)]
    pub name: Text,
    /// 0 is Sunday. Required with `repeatWeekly`.
    #[garde(range(min = 0, max = 6))]
    #[schema(minimum = 0, maximum = 6)]
    pub weekday: Option<i32>,
    #[serde(default)]
    pub repeat_weekly: bool,
    /// The first date of the weekly sessions; today by default.
    pub start_date: Option<NaiveDate>,
    /// Its field errors are named without a prefix, as for a session.
    #[schema(required, schema_with = build_settings_request_schema)]
    pub settings: SessionSettings,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SavedTemplate {
    pub id: Uuid,
    /// The weekly sessions that saving has published.
    #[schema(required)]
    pub created_sessions: Option<CreatedSessions>,
}
