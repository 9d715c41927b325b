use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::enums::ReplyState;
use crate::player::Player;
use crate::text::Text;

#[derive(Debug, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplyRequest {
    /// Shown to the club's organisers only.
    #[serde(default)]
    #[garde(length(chars, max = 1000))]
    #[schema(value_type = String, max_length = 1000)]
    pub message: Text,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ApplicationStatus {
    /// The visitor's entry in the club, which they keep if they join it.
    pub membership_id: Uuid,
    pub state: ReplyState,
}

/// A pending or rejected application, as organisers see it.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Application {
    pub player: Player,
    pub is_rejected: bool,
    pub message: String,
    /// How many closed sessions of this club the applicant has attended.
    pub visit_count: i64,
}
