use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{CalendarFeedLink, CalendarFeedStatus};
use super::service;
use crate::error::AppResult;
use crate::extractors::AuthUser;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(
        get_calendar_feed,
        issue_calendar_feed,
        revoke_calendar_feed
    ))
}

/// Whether the user has a calendar subscription address.
#[utoipa::path(get, path = "/me/calendar-feed", tag = "calendar",
    responses((status = 200, body = CalendarFeedStatus)))]
async fn get_calendar_feed(
    State(state): State<AppState>,
    user: AuthUser,
) -> AppResult<Json<CalendarFeedStatus>> {
    Ok(Json(service::get_status(&state, user.user_id).await?))
}

/// Issues a subscription address, which revokes the previous one.
#[utoipa::path(post, path = "/me/calendar-feed", tag = "calendar",
    responses((status = 201, body = CalendarFeedLink)))]
async fn issue_calendar_feed(
    State(state): State<AppState>,
    user: AuthUser,
) -> AppResult<(StatusCode, Json<CalendarFeedLink>)> {
    let link = service::issue_link(&state, user.user_id).await?;
    Ok((StatusCode::CREATED, Json(link)))
}

/// Revokes the subscription address.
#[utoipa::path(delete, path = "/me/calendar-feed", tag = "calendar", responses((status = 204)))]
async fn revoke_calendar_feed(
    State(state): State<AppState>,
    user: AuthUser,
) -> AppResult<StatusCode> {
    service::revoke_link(&state, user.user_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
