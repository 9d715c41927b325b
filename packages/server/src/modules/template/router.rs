use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::schema::{SaveTemplateRequest, SavedTemplate, SessionTemplate};
use super::service;
use crate::error::AppResult;
use crate::extractors::{ClubOrganiser, Path, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_templates, create_template))
        .routes(routes!(replace_template, delete_template))
}

/// The club's templates, oldest first.
#[utoipa::path(get, path = "/clubs/{clubId}/templates", tag = "templates",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = Vec<SessionTemplate>)))]
async fn list_templates(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
) -> AppResult<Json<Vec<SessionTemplate>>> {
    let templates = service::list_templates(&state.pool, organiser.club_id, state.now()).await?;
    Ok(Json(templates))
}

/// Creates a template. A second one, and `repeatWeekly`, need the PRO organiser tools.
#[utoipa::path(post, path = "/clubs/{clubId}/templates", tag = "templates",
    params(("clubId" = Uuid, Path)),
    request_body = SaveTemplateRequest, responses((status = 201, body = SavedTemplate)))]
async fn create_template(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    ValidJson(request): ValidJson<SaveTemplateRequest>,
) -> AppResult<(StatusCode, Json<SavedTemplate>)> {
    let saved = service::save_template(&state, &organiser, None, request).await?;
    Ok((StatusCode::CREATED, Json(saved)))
}

/// Replaces a template. The sessions that it has already created do not change.
#[utoipa::path(put, path = "/clubs/{clubId}/templates/{templateId}", tag = "templates",
    params(("clubId" = Uuid, Path), ("templateId" = Uuid, Path)),
    request_body = SaveTemplateRequest, responses((status = 200, body = SavedTemplate)))]
async fn replace_template(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path((_club_id, template_id)): Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<SaveTemplateRequest>,
) -> AppResult<Json<SavedTemplate>> {
    let saved = service::save_template(&state, &organiser, Some(template_id), request).await?;
    Ok(Json(saved))
}

/// Deletes a template, locked or not. Its sessions stay.
#[utoipa::path(delete, path = "/clubs/{clubId}/templates/{templateId}", tag = "templates",
    params(("clubId" = Uuid, Path), ("templateId" = Uuid, Path)), responses((status = 204)))]
async fn delete_template(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path((_club_id, template_id)): Path<(Uuid, Uuid)>,
) -> AppResult<StatusCode> {
    service::delete_template(&state, organiser.club_id, template_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
