use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{MonthlyGoalRequest, PlayerStatistics};
use super::service;
use crate::error::AppResult;
use crate::extractors::{ClubMember, ProUser, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_statistics))
        .routes(routes!(set_monthly_goal, delete_monthly_goal))
}

/// The caller's own statistics in the club. Needs PRO.
#[utoipa::path(get, path = "/clubs/{clubId}/statistics", tag = "statistics",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = PlayerStatistics)))]
async fn get_statistics(
    State(state): State<AppState>,
    member: ClubMember,
    _user: ProUser,
) -> AppResult<Json<PlayerStatistics>> {
    Ok(Json(service::get_statistics(&state, &member).await?))
}

/// Sets the caller's goal for the current month. Needs PRO.
#[utoipa::path(put, path = "/clubs/{clubId}/monthly-goal", tag = "statistics",
    params(("clubId" = Uuid, Path)), request_body = MonthlyGoalRequest, responses((status = 204)))]
async fn set_monthly_goal(
    State(state): State<AppState>,
    member: ClubMember,
    _user: ProUser,
    ValidJson(request): ValidJson<MonthlyGoalRequest>,
) -> AppResult<StatusCode> {
    service::set_monthly_goal(&state, &member, &request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes the caller's goal for the current month. Needs PRO.
#[utoipa::path(delete, path = "/clubs/{clubId}/monthly-goal", tag = "statistics",
    params(("clubId" = Uuid, Path)), responses((status = 204)))]
async fn delete_monthly_goal(
    State(state): State<AppState>,
    member: ClubMember,
    _user: ProUser,
) -> AppResult<StatusCode> {
    service::delete_monthly_goal(&state, &member).await?;
    Ok(StatusCode::NO_CONTENT)
}
