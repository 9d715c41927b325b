use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{Claim, ClaimRequest, MergeRequest};
use super::{claim, service};
use crate::error::AppResult;
use crate::extractors::{ClubMember, ClubOrganiser, Path, ValidJson};
use crate::modules::membership::schema::MemberPath;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(merge_members))
        .routes(routes!(list_claims, submit_claim))
        .routes(routes!(approve_claim))
        .routes(routes!(delete_claim))
}

/// Merges two entries of one person, keeping the rating, games, titles, replies and payments.
#[utoipa::path(post, path = "/clubs/{clubId}/merges", tag = "merge", params(("clubId" = Uuid, Path)),
    request_body = MergeRequest, responses((status = 204)))]
async fn merge_members(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    ValidJson(request): ValidJson<MergeRequest>,
) -> AppResult<StatusCode> {
    service::merge_members(&state, organiser.club_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The open claims: all for an organiser, their own for a member.
#[utoipa::path(get, path = "/clubs/{clubId}/claims", tag = "merge",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = Vec<Claim>)))]
async fn list_claims(
    State(state): State<AppState>,
    member: ClubMember,
) -> AppResult<Json<Vec<Claim>>> {
    Ok(Json(claim::list_claims(&state, &member).await?))
}

/// The caller says that a name-only entry is theirs.
#[utoipa::path(post, path = "/clubs/{clubId}/claims", tag = "merge", params(("clubId" = Uuid, Path)),
    request_body = ClaimRequest, responses((status = 204)))]
async fn submit_claim(
    State(state): State<AppState>,
    member: ClubMember,
    ValidJson(request): ValidJson<ClaimRequest>,
) -> AppResult<StatusCode> {
    claim::submit_claim(&state, &member, request.claimed_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Confirms the claim of `membershipId`, and merges the claimed entry into theirs.
#[utoipa::path(post, path = "/clubs/{clubId}/claims/{membershipId}/approve", tag = "merge", params(MemberPath),
    request_body = ClaimRequest, responses((status = 204)))]
async fn approve_claim(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path(path): Path<MemberPath>,
    ValidJson(request): ValidJson<ClaimRequest>,
) -> AppResult<StatusCode> {
    claim::approve_claim(
        &state,
        organiser.club_id,
        path.membership_id,
        request.claimed_id,
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Declines the claim of `membershipId`, or withdraws the caller's own.
#[utoipa::path(delete, path = "/clubs/{clubId}/claims/{membershipId}", tag = "merge",
    params(MemberPath), responses((status = 204)))]
async fn delete_claim(
    State(state): State<AppState>,
    member: ClubMember,
    Path(path): Path<MemberPath>,
) -> AppResult<StatusCode> {
    claim::delete_claim(&state, &member, path.membership_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
