use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::inbox;
use super::schema::{Inbox, PushTokenRequest};
use crate::error::AppResult;
use crate::extractors::{AuthUser, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_inbox))
        .routes(routes!(mark_inbox_read))
        .routes(routes!(register_push_token, delete_push_token))
}

/// The user's inbox.
#[utoipa::path(get, path = "/me/notifications", tag = "notifications", responses((status = 200, body = Inbox)))]
async fn get_inbox(State(state): State<AppState>, user: AuthUser) -> AppResult<Json<Inbox>> {
    Ok(Json(inbox::get_inbox(&state, &user).await?))
}

/// Marks the whole inbox as read.
#[utoipa::path(post, path = "/me/notifications/read", tag = "notifications", responses((status = 204)))]
async fn mark_inbox_read(State(state): State<AppState>, user: AuthUser) -> AppResult<StatusCode> {
    inbox::mark_inbox_read(&state, &user).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Registers the phone's push token until sign-out.
#[utoipa::path(put, path = "/me/push-token", tag = "notifications",
    request_body = PushTokenRequest, responses((status = 204)))]
async fn register_push_token(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(request): ValidJson<PushTokenRequest>,
) -> AppResult<StatusCode> {
    inbox::set_push_token(&state, &user, Some(&request.token)).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes the phone's push token after its permission was withdrawn, so that email takes over.
#[utoipa::path(delete, path = "/me/push-token", tag = "notifications", responses((status = 204)))]
async fn delete_push_token(State(state): State<AppState>, user: AuthUser) -> AppResult<StatusCode> {
    inbox::set_push_token(&state, &user, None).await?;
    Ok(StatusCode::NO_CONTENT)
}
