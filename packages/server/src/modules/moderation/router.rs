use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::schema::{BlockedClub, ReportListingRequest};
use super::{block, report};
use crate::error::AppResult;
use crate::extractors::{AuthUser, ClubOrganiser, Path, ValidJson};
use crate::player::Player;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(report_listing))
        .routes(routes!(list_blocked_clubs))
        .routes(routes!(block_club, unblock_club))
        .routes(routes!(list_blocked_applicants))
        .routes(routes!(block_applicant, unblock_applicant))
}

/// Reports a public club's session to the operator.
#[utoipa::path(post, path = "/listings/{sessionId}/reports", tag = "moderation",
    params(("sessionId" = Uuid, Path)), request_body = ReportListingRequest, responses((status = 204)))]
async fn report_listing(
    State(state): State<AppState>,
    user: AuthUser,
    Path(session_id): Path<Uuid>,
    ValidJson(request): ValidJson<ReportListingRequest>,
) -> AppResult<StatusCode> {
    report::report_listing(&state, user.user_id, session_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The clubs that the caller has blocked.
#[utoipa::path(get, path = "/me/blocked-clubs", tag = "moderation",
    responses((status = 200, body = Vec<BlockedClub>)))]
async fn list_blocked_clubs(
    State(state): State<AppState>,
    user: AuthUser,
) -> AppResult<Json<Vec<BlockedClub>>> {
    Ok(Json(block::list_blocked_clubs(&state, user.user_id).await?))
}

/// Hides a club's listings from the caller, and withdraws their pending applications to it.
#[utoipa::path(put, path = "/me/blocked-clubs/{clubId}", tag = "moderation",
    params(("clubId" = Uuid, Path)), responses((status = 204)))]
async fn block_club(
    State(state): State<AppState>,
    user: AuthUser,
    Path(club_id): Path<Uuid>,
) -> AppResult<StatusCode> {
    block::block_club(&state, user.user_id, club_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Shows a club's listings to the caller again.
#[utoipa::path(delete, path = "/me/blocked-clubs/{clubId}", tag = "moderation",
    params(("clubId" = Uuid, Path)), responses((status = 204)))]
async fn unblock_club(
    State(state): State<AppState>,
    user: AuthUser,
    Path(club_id): Path<Uuid>,
) -> AppResult<StatusCode> {
    block::unblock_club(&state, user.user_id, club_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The applicants whom the club has blocked.
#[utoipa::path(get, path = "/clubs/{clubId}/blocked-applicants", tag = "moderation",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = Vec<Player>)))]
async fn list_blocked_applicants(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
) -> AppResult<Json<Vec<Player>>> {
    Ok(Json(
        block::list_blocked_applicants(&state, organiser.club_id).await?,
    ))
}

/// Hides the club's listings from an applicant, and rejects their pending applications.
#[utoipa::path(put, path = "/clubs/{clubId}/blocked-applicants/{membershipId}", tag = "moderation",
    params(("clubId" = Uuid, Path), ("membershipId" = Uuid, Path)), responses((status = 204)))]
async fn block_applicant(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path((_club_id, membership_id)): Path<(Uuid, Uuid)>,
) -> AppResult<StatusCode> {
    block::block_applicant(&state, organiser.club_id, membership_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lets a blocked applicant find and apply to the club's sessions again.
#[utoipa::path(delete, path = "/clubs/{clubId}/blocked-applicants/{membershipId}", tag = "moderation",
    params(("clubId" = Uuid, Path), ("membershipId" = Uuid, Path)), responses((status = 204)))]
async fn unblock_applicant(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path((_club_id, membership_id)): Path<(Uuid, Uuid)>,
) -> AppResult<StatusCode> {
    block::unblock_applicant(&state, organiser.club_id, membership_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
