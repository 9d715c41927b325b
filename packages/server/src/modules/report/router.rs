use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::period::PeriodQuery;
use super::schema::{ActivitySummary, AttendanceTotals};
use super::service;
use crate::error::AppResult;
use crate::extractors::{ProOrganiser, Query};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_attendance_totals))
        .routes(routes!(get_activity_summary))
}

/// How often each member attended.
#[utoipa::path(get, path = "/clubs/{clubId}/attendance-totals", tag = "reports",
    params(("clubId" = Uuid, Path), PeriodQuery), responses((status = 200, body = AttendanceTotals)))]
async fn get_attendance_totals(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    Query(query): Query<PeriodQuery>,
) -> AppResult<Json<AttendanceTotals>> {
    let period = query.resolve(organiser.time_zone)?;
    Ok(Json(
        service::get_attendance_totals(&state, &organiser, period).await?,
    ))
}

/// The figures of the activity summary image.
#[utoipa::path(get, path = "/clubs/{clubId}/activity-summary", tag = "reports",
    params(("clubId" = Uuid, Path), PeriodQuery), responses((status = 200, body = ActivitySummary)))]
async fn get_activity_summary(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    Query(query): Query<PeriodQuery>,
) -> AppResult<Json<ActivitySummary>> {
    let period = query.resolve(organiser.time_zone)?;
    Ok(Json(
        service::get_activity_summary(&state, &organiser, period).await?,
    ))
}
