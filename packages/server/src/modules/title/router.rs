use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::schema::{DisplayedTitleRequest, TitleCollection};
use super::service;
use crate::error::AppResult;
use crate::extractors::{ClubMember, Path, ProUser, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_member_titles))
        .routes(routes!(set_displayed_title))
}

/// The titles that a member has earned in the club, and their progress towards the others.
#[utoipa::path(get, path = "/clubs/{clubId}/members/{membershipId}/titles", tag = "title",
    params(("clubId" = Uuid, Path), ("membershipId" = Uuid, Path)),
    responses((status = 200, body = TitleCollection)))]
async fn get_member_titles(
    State(state): State<AppState>,
    viewer: ClubMember,
    Path((_club_id, membership_id)): Path<(Uuid, Uuid)>,
) -> AppResult<Json<TitleCollection>> {
    Ok(Json(
        service::get_titles(&state, &viewer, membership_id).await?,
    ))
}

/// Chooses the title that appears beside the user's name. Needs PRO.
#[utoipa::path(put, path = "/me/displayed-title", tag = "title",
    request_body = DisplayedTitleRequest, responses((status = 204)))]
async fn set_displayed_title(
    State(state): State<AppState>,
    user: ProUser,
    ValidJson(request): ValidJson<DisplayedTitleRequest>,
) -> AppResult<StatusCode> {
    service::set_displayed_title(&state, user.user_id, request.title_key.as_deref()).await?;
    Ok(StatusCode::NO_CONTENT)
}
