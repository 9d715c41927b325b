use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::enums::PaymentMethod;
use crate::modules::due::month::YearMonth;
use crate::player::Player;

/// The unpaid fee of a closed session, or the unpaid dues of a month.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Debt {
    /// Null for dues.
    #[schema(required)]
    pub session_id: Option<Uuid>,
    /// The session's club-local date, or the first day of the dues' month.
    pub date: NaiveDate,
    pub amount: i32,
}

/// What the caller owes one club.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClubBalance {
    pub club_id: Uuid,
    pub club_name: String,
    pub payment_instructions: String,
    pub total_amount: i64,
    /// Oldest first.
    pub items: Vec<Debt>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Arrears {
    pub total_amount: i64,
    /// Largest total first.
    pub members: Vec<MemberArrears>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberArrears {
    pub player: Player,
    pub has_left: bool,
    pub total_amount: i64,
    /// Oldest first.
    pub items: Vec<Debt>,
    /// When the member was last reminded, if that is recent enough to block another reminder.
    #[schema(required)]
    pub reminded_at: Option<DateTime<Utc>>,
    pub can_be_reminded: bool,
}

/// Names the debts on the organiser's screen, so that one added since is not settled unseen.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SettleDebtsRequest {
    pub session_ids: Vec<Uuid>,
    pub months: Vec<YearMonth>,
    /// False undoes a settlement.
    pub is_paid: bool,
    /// Defaults to cash.
    pub method: Option<PaymentMethod>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SendPaymentRemindersRequest {
    /// Absent means everyone in arrears.
    pub membership_ids: Option<Vec<Uuid>>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SentPaymentReminders {
    pub sent_count: usize,
}
