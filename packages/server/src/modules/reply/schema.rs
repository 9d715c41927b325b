use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::enums::{Gender, ReplyState};
use crate::queued_write::QueuedWrite;
use crate::text::Text;

/// What a person can answer. The server decides whether "attending" is waitlisted.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum ReplyChoice {
    Attending,
    Undecided,
    Absent,
}

#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reply {
    pub membership_id: Uuid,
    pub state: ReplyState,
    /// From 1; null unless waitlisted.
    #[schema(required)]
    pub wait_position: Option<i32>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SetReplyRequest {
    pub state: ReplyChoice,
    #[serde(flatten)]
    pub queued_write: QueuedWrite,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct AddGuestRequest {
    #[garde(length(chars, min = 1, max = 40))]
    #[schema(value_type = String, min_length = 1, max_length = 40)]
    pub display_name: Text,
    pub gender: Option<Gender>,
}
