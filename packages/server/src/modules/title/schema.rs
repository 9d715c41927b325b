use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::text::Text;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TitleCollection {
    #[schema(required)]
    pub displayed_title_key: Option<String>,
    /// Every title, in catalogue order.
    pub titles: Vec<TitleStatus>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TitleStatus {
    pub key: &'static str,
    #[schema(required)]
    pub earned_at: Option<DateTime<Utc>>,
    /// The member's value of the title's metric. Null for a hidden title.
    #[schema(required)]
    pub value: Option<i32>,
}

#[derive(Debug, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct DisplayedTitleRequest {
    /// Null displays no title.
    #[schema(value_type = Option<String>)]
    pub title_key: Option<Text>,
}
