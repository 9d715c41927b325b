use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::player::Player;

#[derive(Clone, Copy, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct MergeRequest {
    /// The current member who remains.
    pub kept_id: Uuid,
    /// The name-only member or walk-in guest whose record moves to `keptId`.
    pub retired_id: Uuid,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct ClaimRequest {
    /// A name-only member.
    pub claimed_id: Uuid,
}

#[derive(Serialize, ToSchema)]
pub struct Claim {
    pub claimant: Player,
    pub claimed: Player,
}
