use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::enums::MemberRole;
use crate::prefecture::Prefecture;
use crate::text::Text;

/// A club, as one of its members sees it.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Club {
    pub id: Uuid,
    pub name: String,
    pub invite_code: String,
    pub invite_url: String,
    pub time_zone: String,
    /// The present offset of `timeZone`, since the app has no time-zone data.
    pub utc_offset_minutes: i32,
    pub is_public: bool,
    #[schema(required)]
    pub latitude: Option<f64>,
    #[schema(required)]
    pub longitude: Option<f64>,
    #[schema(required)]
    pub prefecture: Option<Prefecture>,
    pub hide_ratings: bool,
    pub has_organiser_tools: bool,
    pub member_count: i64,
    pub name_only_count: i64,
    /// The caller's role.
    pub role: MemberRole,
    /// The caller's roster entry.
    pub membership_id: Uuid,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateClubRequest {
    #[garde(length(chars, min = 1, max = 40))]
    #[schema(value_type = String, min_length = 1, max_length = 40)]
    pub name: Text,
    #[serde(default)]
    pub is_public: bool,
    #[garde(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    pub latitude: Option<f64>,
    #[garde(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    pub longitude: Option<f64>,
    pub prefecture: Option<Prefecture>,
    /// An IANA name; `Asia/Tokyo` by default.
    #[schema(value_type = Option<String>)]
    pub time_zone: Option<Tz>,
}

/// An absent field keeps its value, and null clears it. The coordinates change together.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateClubRequest {
    #[garde(length(chars, min = 1, max = 40))]
    #[schema(value_type = Option<String>, min_length = 1, max_length = 40)]
    pub name: Option<Text>,
    pub is_public: Option<bool>,
    pub hide_ratings: Option<bool>,
    #[serde(default, with = "double_option")]
    #[garde(range(min = -90.0, max = 90.0))]
    #[schema(minimum = -90, maximum = 90)]
    pub latitude: Option<Option<f64>>,
    #[serde(default, with = "double_option")]
    #[garde(range(min = -180.0, max = 180.0))]
    #[schema(minimum = -180, maximum = 180)]
    pub longitude: Option<Option<f64>>,
    #[serde(default, with = "double_option")]
    pub prefecture: Option<Option<Prefecture>>,
    #[schema(value_type = Option<String>)]
    pub time_zone: Option<Tz>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct JoinClubRequest {
    /// Case, character width, spaces and hyphens are ignored.
    pub invite_code: String,
}
