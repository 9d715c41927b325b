use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::schema::{DueExemptionRequest, DueSettings, DuesQuery, MarkDuesRequest, MonthlyDues};
use super::service;
use crate::error::AppResult;
use crate::extractors::{Path, ProOrganiser, Query, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_dues, mark_dues))
        .routes(routes!(update_due_settings))
        .routes(routes!(set_due_exemption))
}

/// One month's dues, with the club's settings.
#[utoipa::path(get, path = "/clubs/{clubId}/dues", tag = "dues",
    params(("clubId" = Uuid, Path), DuesQuery), responses((status = 200, body = MonthlyDues)))]
async fn get_dues(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    Query(query): Query<DuesQuery>,
) -> AppResult<Json<MonthlyDues>> {
    Ok(Json(
        service::get_dues(&state, &organiser, query.month).await?,
    ))
}

/// Marks the dues of some members for one month as paid or unpaid.
#[utoipa::path(patch, path = "/clubs/{clubId}/dues", tag = "dues",
    params(("clubId" = Uuid, Path)), request_body = MarkDuesRequest, responses((status = 204)))]
async fn mark_dues(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    ValidJson(request): ValidJson<MarkDuesRequest>,
) -> AppResult<StatusCode> {
    service::mark_dues(&state, organiser.club_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Sets the amount, starting with the unpaid dues of the current month.
#[utoipa::path(put, path = "/clubs/{clubId}/due-settings", tag = "dues",
    params(("clubId" = Uuid, Path)), request_body = DueSettings, responses((status = 204)))]
async fn update_due_settings(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    ValidJson(settings): ValidJson<DueSettings>,
) -> AppResult<StatusCode> {
    service::update_settings(&state, &organiser, settings).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exempts a member or ends their exemption, starting with the current month.
#[utoipa::path(put, path = "/clubs/{clubId}/due-exemptions/{membershipId}", tag = "dues",
    params(("clubId" = Uuid, Path), ("membershipId" = Uuid, Path)),
    request_body = DueExemptionRequest, responses((status = 204)))]
async fn set_due_exemption(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    Path((_club_id, membership_id)): Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<DueExemptionRequest>,
) -> AppResult<StatusCode> {
    service::set_exemption(&state, &organiser, membership_id, request.is_exempt).await?;
    Ok(StatusCode::NO_CONTENT)
}
