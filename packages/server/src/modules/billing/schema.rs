use chrono::{DateTime, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::text::Text;

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SubmitReceiptRequest {
    /// The store's proof of a subscription.
    #[garde(length(chars, min = 1))]
    #[schema(value_type = String, min_length = 1)]
    pub receipt: Text,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProStatus {
    pub is_pro: bool,
    #[schema(required)]
    pub pro_expires_at: Option<DateTime<Utc>>,
}
