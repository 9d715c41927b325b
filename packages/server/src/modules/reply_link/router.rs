use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{ReplyLink, ReplyLinkStatus};
use super::service;
use crate::error::AppResult;
use crate::extractors::{ClubOrganiser, Path};
use crate::modules::membership::schema::MemberPath;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        get_reply_link_status,
        create_reply_link,
        revoke_reply_links
    ))
}

/// Whether a name-only member has a working personal link.
#[utoipa::path(get, path = "/clubs/{clubId}/members/{membershipId}/reply-links", tag = "reply-link",
    params(MemberPath), responses((status = 200, body = ReplyLinkStatus)))]
async fn get_reply_link_status(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path(path): Path<MemberPath>,
) -> AppResult<Json<ReplyLinkStatus>> {
    Ok(Json(
        service::get_link_status(&state, organiser.club_id, path.membership_id).await?,
    ))
}

/// Issues a personal link for a name-only member. Their earlier links keep working.
#[utoipa::path(post, path = "/clubs/{clubId}/members/{membershipId}/reply-links", tag = "reply-link",
    params(MemberPath), responses((status = 201, body = ReplyLink)))]
async fn create_reply_link(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path(path): Path<MemberPath>,
) -> AppResult<(StatusCode, Json<ReplyLink>)> {
    let link = service::create_link(&state, organiser.club_id, path.membership_id).await?;
    Ok((StatusCode::CREATED, Json(link)))
}

/// Revokes all personal links of a name-only member.
#[utoipa::path(delete, path = "/clubs/{clubId}/members/{membershipId}/reply-links", tag = "reply-link",
    params(MemberPath), responses((status = 204)))]
async fn revoke_reply_links(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path(path): Path<MemberPath>,
) -> AppResult<StatusCode> {
    service::revoke_links(&state, organiser.club_id, path.membership_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
