use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{Club, CreateClubRequest, JoinClubRequest, UpdateClubRequest};
use super::{join, queries, service};
use crate::error::AppResult;
use crate::extractors::{AuthUser, ClubMember, ClubOrganiser, ClubOwner, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_clubs, create_club))
        .routes(routes!(join_club))
        .routes(routes!(get_club, update_club, delete_club))
        .routes(routes!(regenerate_invite_code))
}

/// The clubs of which the caller is a current member.
#[utoipa::path(get, path = "/clubs", tag = "club", responses((status = 200, body = Vec<Club>)))]
async fn list_clubs(State(state): State<AppState>, user: AuthUser) -> AppResult<Json<Vec<Club>>> {
    Ok(Json(queries::list_clubs(&state, user.user_id, None).await?))
}

/// Creates a club with the caller as its owner.
#[utoipa::path(post, path = "/clubs", tag = "club",
    request_body = CreateClubRequest, responses((status = 201, body = Club)))]
async fn create_club(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(request): ValidJson<CreateClubRequest>,
) -> AppResult<(StatusCode, Json<Club>)> {
    let club_id = service::create_club(&state, &user, request).await?;
    Ok((
        StatusCode::CREATED,
        Json(queries::get_club(&state, user.user_id, club_id).await?),
    ))
}

/// Joins by invite code. A visitor or former member gets their record back.
#[utoipa::path(post, path = "/clubs/join", tag = "club",
    request_body = JoinClubRequest, responses((status = 200, body = Club)))]
async fn join_club(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(request): ValidJson<JoinClubRequest>,
) -> AppResult<Json<Club>> {
    let club_id = join::join_club(&state, &user, &request.invite_code).await?;
    Ok(Json(
        queries::get_club(&state, user.user_id, club_id).await?,
    ))
}

/// One of the caller's clubs.
#[utoipa::path(get, path = "/clubs/{clubId}", tag = "club",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = Club)))]
async fn get_club(State(state): State<AppState>, member: ClubMember) -> AppResult<Json<Club>> {
    Ok(Json(
        queries::get_club(&state, member.user_id, member.club_id).await?,
    ))
}

/// Changes the club's name, area or visibility.
#[utoipa::path(patch, path = "/clubs/{clubId}", tag = "club", params(("clubId" = Uuid, Path)),
    request_body = UpdateClubRequest, responses((status = 200, body = Club)))]
async fn update_club(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    ValidJson(request): ValidJson<UpdateClubRequest>,
) -> AppResult<Json<Club>> {
    service::update_club(&state, organiser.club_id, request).await?;
    Ok(Json(
        queries::get_club(&state, organiser.user_id, organiser.club_id).await?,
    ))
}

/// Deletes the club with its roster, sessions, games and payments.
#[utoipa::path(delete, path = "/clubs/{clubId}", tag = "club",
    params(("clubId" = Uuid, Path)), responses((status = 204)))]
async fn delete_club(State(state): State<AppState>, owner: ClubOwner) -> AppResult<StatusCode> {
    service::delete_club(&state, owner.club_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Replaces the invite code. The previous code and its links stop working.
#[utoipa::path(post, path = "/clubs/{clubId}/invite-code", tag = "club",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = Club)))]
async fn regenerate_invite_code(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
) -> AppResult<Json<Club>> {
    service::regenerate_invite_code(&state, organiser.club_id).await?;
    Ok(Json(
        queries::get_club(&state, organiser.user_id, organiser.club_id).await?,
    ))
}
