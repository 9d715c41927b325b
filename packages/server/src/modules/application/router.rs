use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::schema::{Application, ApplicationStatus, ApplyRequest};
use super::{review, service};
use crate::error::AppResult;
use crate::extractors::{AuthUser, Path, SessionOrganiser, SessionViewer, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_applications, submit_application))
        .routes(routes!(withdraw_application))
        .routes(routes!(approve_application))
        .routes(routes!(reject_application))
}

/// Applies to a public club's session. Repeating it returns the existing application.
#[utoipa::path(post, path = "/sessions/{sessionId}/applications", tag = "application",
    params(("sessionId" = Uuid, Path)), request_body = ApplyRequest,
    responses((status = 200, body = ApplicationStatus)))]
async fn submit_application(
    State(state): State<AppState>,
    user: AuthUser,
    Path(session_id): Path<Uuid>,
    ValidJson(request): ValidJson<ApplyRequest>,
) -> AppResult<Json<ApplicationStatus>> {
    Ok(Json(
        service::submit_application(&state, &user, session_id, &request.message).await?,
    ))
}

/// Withdraws the caller's application, which leaves a vacancy if they were attending.
#[utoipa::path(delete, path = "/sessions/{sessionId}/applications/mine", tag = "application",
    params(("sessionId" = Uuid, Path)), responses((status = 204)))]
async fn withdraw_application(
    State(state): State<AppState>,
    viewer: SessionViewer,
) -> AppResult<StatusCode> {
    service::withdraw_application(&state, &viewer).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The applications that an organiser can still approve: pending ones first, oldest first.
#[utoipa::path(get, path = "/sessions/{sessionId}/applications", tag = "application",
    params(("sessionId" = Uuid, Path)), responses((status = 200, body = Vec<Application>)))]
async fn list_applications(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
) -> AppResult<Json<Vec<Application>>> {
    Ok(Json(review::list_applications(&state, &organiser).await?))
}

/// Makes the applicant attending, or waitlisted when the session is full.
#[utoipa::path(post, path = "/sessions/{sessionId}/applications/{membershipId}/approve", tag = "application",
    params(("sessionId" = Uuid, Path), ("membershipId" = Uuid, Path)),
    responses((status = 200, body = ApplicationStatus)))]
async fn approve_application(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path((_session_id, membership_id)): Path<(Uuid, Uuid)>,
) -> AppResult<Json<ApplicationStatus>> {
    Ok(Json(
        review::approve_application(&state, organiser.session_id, membership_id).await?,
    ))
}

/// Rejects a pending application.
#[utoipa::path(post, path = "/sessions/{sessionId}/applications/{membershipId}/reject", tag = "application",
    params(("sessionId" = Uuid, Path), ("membershipId" = Uuid, Path)), responses((status = 204)))]
async fn reject_application(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path((_session_id, membership_id)): Path<(Uuid, Uuid)>,
) -> AppResult<StatusCode> {
    review::reject_application(&state, organiser.session_id, membership_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
