use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::charge::Charge;
use super::month::YearMonth;
use crate::enums::PaymentMethod;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct DuesQuery {
    /// Defaults to the club's current month.
    pub month: Option<YearMonth>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MonthlyDues {
    pub month: YearMonth,
    /// The earliest month that has dues; the current one when none has.
    pub first_month: YearMonth,
    pub current_month: YearMonth,
    pub settings: DueSettings,
    pub exempt_membership_ids: Vec<Uuid>,
    pub dues: Vec<Charge>,
}

#[derive(Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct DueSettings {
    /// Zero turns dues off.
    #[garde(range(min = 0, max = 100_000))]
    #[schema(minimum = 0, maximum = 100_000)]
    pub amount: i32,
    /// Whether members pay no session fees in a month with dues. Visitors always pay.
    pub replaces_fees: bool,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct MarkDuesRequest {
    pub month: YearMonth,
    pub membership_ids: Vec<Uuid>,
    pub is_paid: bool,
    /// Absent keeps the method of paid dues, and is otherwise cash.
    pub method: Option<PaymentMethod>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct DueExemptionRequest {
    pub is_exempt: bool,
}
