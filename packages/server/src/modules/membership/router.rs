use anyhow::Context;
use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{Member, MemberPath, NewMember, SetRoleRequest, UpdateMemberRequest};
use super::{admission, queries, role, service};
use crate::error::AppResult;
use crate::extractors::{ClubMember, ClubOrganiser, ClubOwner, Connected, Path, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_members, add_member))
        .routes(routes!(update_member, remove_member))
        .routes(routes!(leave_club))
        .routes(routes!(set_member_role))
}

/// The roster: current members, organisers first.
#[utoipa::path(get, path = "/clubs/{clubId}/members", tag = "membership",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = Vec<Member>)))]
async fn list_members(
    State(state): State<AppState>,
    Connected(member, mut connection): Connected<ClubMember>,
) -> AppResult<Json<Vec<Member>>> {
    Ok(Json(
        queries::list_members(&mut connection, &member, state.now()).await?,
    ))
}

/// Adds a name-only member.
#[utoipa::path(post, path = "/clubs/{clubId}/members", tag = "membership", params(("clubId" = Uuid, Path)),
    request_body = NewMember, responses((status = 201, body = Member)))]
async fn add_member(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    ValidJson(request): ValidJson<NewMember>,
) -> AppResult<(StatusCode, Json<Member>)> {
    let membership_id = admission::add_name_only_members(&state, organiser.club_id, &[request])
        .await?
        .pop()
        .context("no member was added")?;
    let member = queries::get_member(&state, &organiser, membership_id).await?;
    Ok((StatusCode::CREATED, Json(member)))
}

/// Edits a name-only member, or sets a starting rating.
#[utoipa::path(patch, path = "/clubs/{clubId}/members/{membershipId}", tag = "membership", params(MemberPath),
    request_body = UpdateMemberRequest, responses((status = 200, body = Member)))]
async fn update_member(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path(path): Path<MemberPath>,
    ValidJson(request): ValidJson<UpdateMemberRequest>,
) -> AppResult<Json<Member>> {
    service::update_member(&state, path.club_id, path.membership_id, request).await?;
    Ok(Json(
        queries::get_member(&state, &organiser, path.membership_id).await?,
    ))
}

/// Makes or removes an admin, or transfers ownership.
#[utoipa::path(put, path = "/clubs/{clubId}/members/{membershipId}/role", tag = "membership", params(MemberPath),
    request_body = SetRoleRequest, responses((status = 204)))]
async fn set_member_role(
    State(state): State<AppState>,
    owner: ClubOwner,
    Path(path): Path<MemberPath>,
    ValidJson(request): ValidJson<SetRoleRequest>,
) -> AppResult<StatusCode> {
    role::set_role(&state, &owner, path.membership_id, request.role).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a member. Their upcoming replies are withdrawn, and their history stays.
#[utoipa::path(delete, path = "/clubs/{clubId}/members/{membershipId}", tag = "membership",
    params(MemberPath), responses((status = 204)))]
async fn remove_member(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path(path): Path<MemberPath>,
) -> AppResult<StatusCode> {
    service::remove_member(&state, &organiser, path.membership_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The caller leaves the club. The owner has to transfer ownership first.
#[utoipa::path(post, path = "/clubs/{clubId}/leave", tag = "membership",
    params(("clubId" = Uuid, Path)), responses((status = 204)))]
async fn leave_club(State(state): State<AppState>, member: ClubMember) -> AppResult<StatusCode> {
    service::remove_member(&state, &member, member.membership_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
