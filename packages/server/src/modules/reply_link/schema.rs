use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::modules::reply::schema::ReplyChoice;

#[derive(Serialize, ToSchema)]
pub struct ReplyLink {
    /// A secret. The server keeps only its hash, and cannot return it again.
    pub url: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplyLinkStatus {
    pub is_active: bool,
}

/// The form of one session on the personal page.
#[derive(Clone, Copy, Deserialize)]
pub struct ReplyForm {
    pub session_id: Uuid,
    pub state: ReplyChoice,
    /// The member has agreed to withdraw although someone is waitlisted.
    #[serde(default)]
    pub is_confirmed: bool,
}
