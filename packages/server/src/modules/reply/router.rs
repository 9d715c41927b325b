use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::schema::{AddGuestRequest, Reply, SetReplyRequest};
use super::{guest, service};
use crate::error::AppResult;
use crate::extractors::{Path, SessionOrganiser, SessionViewer, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(set_reply))
        .routes(routes!(add_guest))
}

/// Sets the caller's reply, or anyone's for an organiser, and returns the reply now in force.
#[utoipa::path(put, path = "/sessions/{sessionId}/replies/{membershipId}", tag = "replies",
    params(("sessionId" = Uuid, Path), ("membershipId" = Uuid, Path)),
    request_body = SetReplyRequest, responses((status = 200, body = Reply)))]
async fn set_reply(
    State(state): State<AppState>,
    viewer: SessionViewer,
    Path((_session_id, membership_id)): Path<(Uuid, Uuid)>,
    ValidJson(request): ValidJson<SetReplyRequest>,
) -> AppResult<Json<Reply>> {
    let reply = service::submit_reply(&state, &viewer, membership_id, request).await?;
    Ok(Json(reply))
}

/// Adds a walk-in guest by name, for this session only.
#[utoipa::path(post, path = "/sessions/{sessionId}/guests", tag = "replies",
    params(("sessionId" = Uuid, Path)),
    request_body = AddGuestRequest, responses((status = 201, body = Reply)))]
async fn add_guest(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    ValidJson(request): ValidJson<AddGuestRequest>,
) -> AppResult<(StatusCode, Json<Reply>)> {
    let reply = guest::add_guest(&state, organiser.session_id, request).await?;
    Ok((StatusCode::CREATED, Json(reply)))
}
