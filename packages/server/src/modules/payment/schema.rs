use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::enums::PaymentMethod;
use crate::modules::due::charge::Charge;
use crate::queued_write::QueuedWrite;
use crate::text::Text;

/// For a caller who is not an organiser, the list and the counts cover only their own fee.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SessionPayments {
    /// Someone whose amount is zero is in neither count.
    pub paid_count: usize,
    pub unpaid_count: usize,
    pub payments: Vec<Charge>,
    pub payment_instructions: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdatePaymentRequest {
    /// Absent keeps the status.
    pub is_paid: Option<bool>,
    /// Read when `isPaid` is true. Absent keeps the method of a paid row, and is otherwise cash.
    pub method: Option<PaymentMethod>,
    /// Absent keeps the amount. Any amount but the standard fee stops following that fee.
    #[garde(range(min = 0, max = 100_000))]
    #[schema(minimum = 0, maximum = 100_000)]
    pub amount: Option<i32>,
    #[serde(flatten)]
    pub write: QueuedWrite,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct MarkAllPaidRequest {
    /// Absent means everyone who has a fee to pay.
    pub membership_ids: Option<Vec<Uuid>>,
    #[serde(flatten)]
    pub write: QueuedWrite,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct MarkAllUnpaidRequest {
    pub membership_ids: Vec<Uuid>,
    #[serde(flatten)]
    pub write: QueuedWrite,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentSettings {
    /// How to pay, in the organiser's words.
    pub payment_instructions: String,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdatePaymentSettingsRequest {
    #[garde(length(chars, max = 1000))]
    #[schema(value_type = String, max_length = 1000)]
    pub payment_instructions: Text,
}
