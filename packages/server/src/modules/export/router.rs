use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::csv_file::CsvFile;
use super::service;
use crate::error::AppResult;
use crate::extractors::{ProOrganiser, Query};
use crate::modules::report::period::PeriodQuery;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(export_roster))
        .routes(routes!(export_attendance))
        .routes(routes!(export_fees))
}

/// The period's members. Ratings are left out while the club hides them.
#[utoipa::path(get, path = "/clubs/{clubId}/exports/roster", tag = "exports",
    params(("clubId" = Uuid, Path), PeriodQuery),
    responses((status = 200, body = String, content_type = "text/csv")))]
async fn export_roster(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    Query(query): Query<PeriodQuery>,
) -> AppResult<CsvFile> {
    let period = query.resolve(organiser.time_zone)?;
    service::export_roster(&state, &organiser, period).await
}

/// The replies to the period's sessions.
#[utoipa::path(get, path = "/clubs/{clubId}/exports/attendance", tag = "exports",
    params(("clubId" = Uuid, Path), PeriodQuery),
    responses((status = 200, body = String, content_type = "text/csv")))]
async fn export_attendance(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    Query(query): Query<PeriodQuery>,
) -> AppResult<CsvFile> {
    let period = query.resolve(organiser.time_zone)?;
    service::export_attendance(&state, &organiser, period).await
}

/// The period's session fees and monthly dues.
#[utoipa::path(get, path = "/clubs/{clubId}/exports/fees", tag = "exports",
    params(("clubId" = Uuid, Path), PeriodQuery),
    responses((status = 200, body = String, content_type = "text/csv")))]
async fn export_fees(
    State(state): State<AppState>,
    organiser: ProOrganiser,
    Query(query): Query<PeriodQuery>,
) -> AppResult<CsvFile> {
    let period = query.resolve(organiser.time_zone)?;
    service::export_fees(&state, &organiser, period).await
}
