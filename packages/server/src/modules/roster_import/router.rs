use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{RosterImport, RosterImportRequest, RosterPreview, RosterPreviewRequest};
use super::service;
use crate::error::AppResult;
use crate::extractors::{ClubOrganiser, ValidJson};
use crate::modules::membership::admission::add_name_only_members;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(preview_roster))
        .routes(routes!(import_roster))
}

/// Parses pasted text and marks duplicates and unreadable rows. It changes nothing.
#[utoipa::path(post, path = "/clubs/{clubId}/roster-imports/preview", tag = "roster-import",
    params(("clubId" = Uuid, Path)),
    request_body = RosterPreviewRequest, responses((status = 200, body = RosterPreview)))]
async fn preview_roster(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    ValidJson(request): ValidJson<RosterPreviewRequest>,
) -> AppResult<Json<RosterPreview>> {
    Ok(Json(
        service::preview_roster(&state, organiser.club_id, request.text).await?,
    ))
}

/// Adds all the given name-only members or none. It never removes or edits a current member.
#[utoipa::path(post, path = "/clubs/{clubId}/roster-imports", tag = "roster-import",
    params(("clubId" = Uuid, Path)),
    request_body = RosterImportRequest, responses((status = 201, body = RosterImport)))]
async fn import_roster(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    ValidJson(request): ValidJson<RosterImportRequest>,
) -> AppResult<(StatusCode, Json<RosterImport>)> {
    let membership_ids = add_name_only_members(&state, organiser.club_id, &request.members).await?;
    Ok((
        StatusCode::CREATED,
        Json(RosterImport {
            added_count: membership_ids.len(),
        }),
    ))
}
