use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::debt_schema::{
    Arrears, ClubBalance, SendPaymentRemindersRequest, SentPaymentReminders, SettleDebtsRequest,
};
use super::schema::{
    MarkAllPaidRequest, MarkAllUnpaidRequest, PaymentSettings, SessionPayments,
    UpdatePaymentRequest, UpdatePaymentSettingsRequest,
};
use super::{arrears, ledger, reminder, settings};
use crate::error::AppResult;
use crate::extractors::{
    AuthUser, ClubOrganiser, Path, ProOrganiser, SessionOrganiser, SessionParticipant, ValidJson,
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_session_payments))
        .routes(routes!(update_payment))
        .routes(routes!(mark_all_paid))
        .routes(routes!(mark_all_unpaid))
        .routes(routes!(list_balances))
        .routes(routes!(get_arrears))
        .routes(routes!(settle_debts))
        .routes(routes!(send_payment_reminders))
        .routes(routes!(get_payment_settings, update_payment_settings))
}

/// Everyone's fee for an organiser; their own for anyone else.
#[utoipa::path(get, path = "/sessions/{sessionId}/payments", tag = "payments",
    params(("sessionId" = Uuid, Path)), responses((status = 200, body = SessionPayments)))]
async fn get_session_payments(
    State(state): State<AppState>,
    viewer: SessionParticipant,
) -> AppResult<Json<SessionPayments>> {
    Ok(Json(ledger::get_session_payments(&state, &viewer).await?))
}

/// Changes one person's status, method or amount.
#[utoipa::path(patch, path = "/sessions/{sessionId}/payments/{membershipId}", tag = "payments",
    params(("sessionId" = Uuid, Path), ("membershipId" = Uuid, Path)),
    request_body = UpdatePaymentRequest, responses((status = 204)))]
async fn update_payment(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path((_session_id, membership_id)): Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<UpdatePaymentRequest>,
) -> AppResult<StatusCode> {
    ledger::update_payment(&state, &organiser, membership_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Marks the unpaid fees as paid in cash.
#[utoipa::path(post, path = "/sessions/{sessionId}/payments/mark-all-paid", tag = "payments",
    params(("sessionId" = Uuid, Path)), request_body = MarkAllPaidRequest, responses((status = 204)))]
async fn mark_all_paid(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    ValidJson(request): ValidJson<MarkAllPaidRequest>,
) -> AppResult<StatusCode> {
    ledger::mark_all_payments(
        &state,
        &organiser,
        request.membership_ids,
        true,
        request.write,
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Undoes `mark-all-paid` for the same `membershipIds`.
#[utoipa::path(post, path = "/sessions/{sessionId}/payments/mark-all-unpaid", tag = "payments",
    params(("sessionId" = Uuid, Path)), request_body = MarkAllUnpaidRequest, responses((status = 204)))]
async fn mark_all_unpaid(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    ValidJson(request): ValidJson<MarkAllUnpaidRequest>,
) -> AppResult<StatusCode> {
    let membership_ids = Some(request.membership_ids);
    ledger::mark_all_payments(&state, &organiser, membership_ids, false, request.write).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// What the signed-in user owes, by club.
#[utoipa::path(get, path = "/me/balances", tag = "payments",
    responses((status = 200, body = Vec<ClubBalance>)))]
async fn list_balances(
    State(state): State<AppState>,
    user: AuthUser,
) -> AppResult<Json<Vec<ClubBalance>>> {
    Ok(Json(arrears::list_balances(&state, user.user_id).await?))
}

/// Everyone who owes the club something, visitors and former members included.
#[utoipa::path(get, path = "/clubs/{clubId}/arrears", tag = "payments",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = Arrears)))]
async fn get_arrears(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
) -> AppResult<Json<Arrears>> {
    Ok(Json(arrears::get_arrears(&state, organiser.club_id).await?))
}

/// Marks several of one person's fees and dues as paid, or undoes that.
#[utoipa::path(patch, path = "/clubs/{clubId}/arrears/{membershipId}", tag = "payments",
    params(("clubId" = Uuid, Path), ("membershipId" = Uuid, Path)),
    request_body = SettleDebtsRequest, responses((status = 204)))]
async fn settle_debts(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path((_club_id, membership_id)): Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<SettleDebtsRequest>,
) -> AppResult<StatusCode> {
    arrears::settle_debts(&state, organiser.club_id, membership_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Tells members in arrears what they owe. Each gets at most one reminder in 24 hours.
#[utoipa::path(post, path = "/clubs/{clubId}/payment-reminders", tag = "payments",
    params(("clubId" = Uuid, Path)), request_body = SendPaymentRemindersRequest,
    responses((status = 200, body = SentPaymentReminders)))]
async fn send_payment_reminders(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    ValidJson(request): ValidJson<SendPaymentRemindersRequest>,
) -> AppResult<Json<SentPaymentReminders>> {
    let sent_count =
        reminder::send_reminders(&state, organiser.club_id, request.membership_ids).await?;
    Ok(Json(SentPaymentReminders { sent_count }))
}

/// The club's payment instructions.
#[utoipa::path(get, path = "/clubs/{clubId}/payment-settings", tag = "payments",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = PaymentSettings)))]
async fn get_payment_settings(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
) -> AppResult<Json<PaymentSettings>> {
    Ok(Json(PaymentSettings {
        payment_instructions: settings::get_instructions(&state, organiser.club_id).await?,
    }))
}

/// Replaces the payment instructions, which everyone with a fee to pay sees.
#[utoipa::path(put, path = "/clubs/{clubId}/payment-settings", tag = "payments",
    params(("clubId" = Uuid, Path)), request_body = UpdatePaymentSettingsRequest,
    responses((status = 204)))]
async fn update_payment_settings(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    ValidJson(request): ValidJson<UpdatePaymentSettingsRequest>,
) -> AppResult<StatusCode> {
    settings::set_instructions(&state, organiser.club_id, &request.payment_instructions).await?;
    Ok(StatusCode::NO_CONTENT)
}
