use chrono::TimeDelta;
use uuid::Uuid;

use super::render::render_calendar;
use super::schema::{CalendarFeedLink, CalendarFeedStatus};
use crate::error::{AppError, AppResult};
use crate::modules::session::calendar::find_sessions;
use crate::state::AppState;
use crate::token::{PlainToken, TokenHash};

const HISTORY_LENGTH: TimeDelta = TimeDelta::days(90);

pub(super) async fn get_status(state: &AppState, user_id: Uuid) -> AppResult<CalendarFeedStatus> {
    let created_at = sqlx::query_scalar!(
        "SELECT created_at FROM calendar_feeds WHERE user_id = $1",
        user_id
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(CalendarFeedStatus { created_at })
}

pub(super) async fn issue_link(state: &AppState, user_id: Uuid) -> AppResult<CalendarFeedLink> {
    let token = PlainToken::generate();
    let token_hash = token.hash();
    sqlx::query!(
        "INSERT INTO calendar_feeds (user_id, token_hash, created_at) VALUES ($1, $2, $3)
         ON CONFLICT (user_id) DO UPDATE SET token_hash = $2, created_at = $3",
        user_id,
        token_hash.as_bytes(),
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    let path = format!("/calendar/{}/hanewa.ics", token.expose());
    Ok(CalendarFeedLink {
        url: state.config.build_url(&path),
    })
}

pub(super) async fn revoke_link(state: &AppState, user_id: Uuid) -> AppResult<()> {
    sqlx::query!("DELETE FROM calendar_feeds WHERE user_id = $1", user_id)
        .execute(&state.pool)
        .await?;
    Ok(())
}

pub(super) async fn render_feed(state: &AppState, token_hash: TokenHash) -> AppResult<String> {
    let user = sqlx::query!(
        "SELECT u.id, u.language FROM calendar_feeds f JOIN users u ON u.id = f.user_id
         WHERE f.token_hash = $1",
        token_hash.as_bytes(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| AppError::not_found("not_found", "the calendar token is unknown or revoked"))?;
    let now = state.now();
    let sessions = find_sessions(state, user.id, now - HISTORY_LENGTH, None).await?;
    Ok(render_calendar(
        &state.config,
        &sessions,
        user.language,
        now,
    ))
}
