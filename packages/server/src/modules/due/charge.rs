//! What session fees and monthly dues have in common.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use crate::enums::PaymentMethod;
use crate::player::Player;

/// One person's fee for a session, or their dues for a month.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Charge {
    pub player: Player,
    pub amount: i32,
    pub is_paid: bool,
    /// Null while unpaid.
    #[schema(required)]
    pub method: Option<PaymentMethod>,
}

/// An organiser marks charges as paid or unpaid. A charge that was already paid keeps its
/// `paid_at`, and its method unless `method` is given; a newly paid one defaults to cash.
pub struct StatusEdit {
    pub is_paid: bool,
    pub method: Option<PaymentMethod>,
    pub edited_at: DateTime<Utc>,
}
