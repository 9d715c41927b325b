use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::text::Text;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "report_reason", rename_all = "snake_case")]
pub enum ReportReason {
    Spam,
    Inappropriate,
    Misleading,
    Other,
}

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportListingRequest {
    #[garde(skip)]
    pub reason: ReportReason,
    #[serde(default)]
    #[garde(length(chars, max = 1000))]
    #[schema(value_type = String, max_length = 1000)]
    pub comment: Text,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BlockedClub {
    pub club_id: Uuid,
    pub name: String,
}
