use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::detail::{get_session_detail, load_session_detail};
use super::lifecycle::change_status;
use super::request::{CalendarRange, CreateSessionRequest, UpdateSessionRequest};
use super::schema::{CreatedSessions, SessionDefaults, SessionDetail, SessionSummary};
use super::{calendar, service};
use crate::enums::SessionStatus;
use crate::error::AppResult;
use crate::extractors::{
    AuthUser, ClubOrganiser, Connected, Query, SessionOrganiser, SessionViewer, ValidJson,
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_calendar_sessions))
        .routes(routes!(list_upcoming_sessions))
        .routes(routes!(get_session_defaults))
        .routes(routes!(create_sessions))
        .routes(routes!(get_session, update_session))
        .routes(routes!(close_session))
        .routes(routes!(cancel_session))
        .routes(routes!(reopen_session))
}

/// The caller's sessions in a range of dates, across all their clubs.
#[utoipa::path(get, path = "/me/sessions", tag = "sessions",
    params(CalendarRange), responses((status = 200, body = Vec<SessionSummary>)))]
async fn list_calendar_sessions(
    State(state): State<AppState>,
    user: AuthUser,
    Query(range): Query<CalendarRange>,
) -> AppResult<Json<Vec<SessionSummary>>> {
    let sessions = calendar::list_sessions_between(&state, user.user_id, range.from, range.to);
    Ok(Json(sessions.await?))
}

/// The caller's sessions that are still to come or under way, across all their clubs.
#[utoipa::path(get, path = "/me/upcoming-sessions", tag = "sessions",
    responses((status = 200, body = Vec<SessionSummary>)))]
async fn list_upcoming_sessions(
    State(state): State<AppState>,
    user: AuthUser,
) -> AppResult<Json<Vec<SessionSummary>>> {
    let sessions = calendar::list_upcoming_sessions(&state, user.user_id);
    Ok(Json(sessions.await?))
}

/// What the editor starts from for the club's next session.
#[utoipa::path(get, path = "/clubs/{clubId}/session-defaults", tag = "sessions",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = SessionDefaults)))]
async fn get_session_defaults(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
) -> AppResult<Json<SessionDefaults>> {
    Ok(Json(
        service::get_session_defaults(&state, &organiser).await?,
    ))
}

/// Publishes a session on each requested date, and notifies the members once.
#[utoipa::path(post, path = "/clubs/{clubId}/sessions", tag = "sessions",
    params(("clubId" = Uuid, Path)),
    request_body = CreateSessionRequest, responses((status = 201, body = CreatedSessions)))]
async fn create_sessions(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    ValidJson(request): ValidJson<CreateSessionRequest>,
) -> AppResult<(StatusCode, Json<CreatedSessions>)> {
    let created = service::publish_sessions(&state, &organiser, request).await?;
    Ok((StatusCode::CREATED, Json(created)))
}

/// A session with the replies that the caller may see.
#[utoipa::path(get, path = "/sessions/{sessionId}", tag = "sessions",
    params(("sessionId" = Uuid, Path)), responses((status = 200, body = SessionDetail)))]
async fn get_session(
    State(state): State<AppState>,
    Connected(viewer, mut connection): Connected<SessionViewer>,
) -> AppResult<Json<SessionDetail>> {
    Ok(Json(
        load_session_detail(&state, &mut connection, &viewer).await?,
    ))
}

/// Edits a session. A new time or venue notifies everyone who has not declined.
#[utoipa::path(patch, path = "/sessions/{sessionId}", tag = "sessions",
    params(("sessionId" = Uuid, Path)),
    request_body = UpdateSessionRequest, responses((status = 200, body = SessionDetail)))]
async fn update_session(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    ValidJson(request): ValidJson<UpdateSessionRequest>,
) -> AppResult<Json<SessionDetail>> {
    service::update_session(&state, &organiser, request).await?;
    Ok(Json(get_session_detail(&state, &organiser).await?))
}

/// Ends the replies and bills the attendees.
#[utoipa::path(post, path = "/sessions/{sessionId}/close", tag = "sessions",
    params(("sessionId" = Uuid, Path)), responses((status = 200, body = SessionDetail)))]
async fn close_session(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
) -> AppResult<Json<SessionDetail>> {
    change_status(&state, &organiser, SessionStatus::Closed).await?;
    Ok(Json(get_session_detail(&state, &organiser).await?))
}

/// Calls the session off, and notifies everyone who has not declined.
#[utoipa::path(post, path = "/sessions/{sessionId}/cancel", tag = "sessions",
    params(("sessionId" = Uuid, Path)), responses((status = 200, body = SessionDetail)))]
async fn cancel_session(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
) -> AppResult<Json<SessionDetail>> {
    change_status(&state, &organiser, SessionStatus::Cancelled).await?;
    Ok(Json(get_session_detail(&state, &organiser).await?))
}

/// Undoes closing or cancelling.
#[utoipa::path(post, path = "/sessions/{sessionId}/reopen", tag = "sessions",
    params(("sessionId" = Uuid, Path)), responses((status = 200, body = SessionDetail)))]
async fn reopen_session(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
) -> AppResult<Json<SessionDetail>> {
    change_status(&state, &organiser, SessionStatus::Open).await?;
    Ok(Json(get_session_detail(&state, &organiser).await?))
}
