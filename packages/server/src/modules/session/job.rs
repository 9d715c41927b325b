use chrono::TimeDelta;

use super::lifecycle::close_session;
use crate::error::AppResult;
use crate::events::EventKind;
use crate::state::AppState;

/// Counted from the session's end, or from its reopening if that is later.
pub(super) const AUTO_CLOSE_DELAY: TimeDelta = TimeDelta::hours(3);

pub async fn close_ended_sessions(state: &AppState) -> AppResult<()> {
    let now = state.now();
    loop {
        let mut transaction = state.pool.begin().await?;
        // The condition on `starts_at` is implied, and lets the index of open sessions apply.
        let due_id = sqlx::query_scalar!(
            "SELECT id FROM club_sessions
             WHERE status = 'open' AND starts_at < $1 AND greatest(ends_at, reopened_at) <= $1
             ORDER BY starts_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED",
            now - AUTO_CLOSE_DELAY,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        let Some(session_id) = due_id else {
            return Ok(());
        };
        close_session(&mut transaction, session_id, now).await?;
        transaction.commit().await?;
        state.events.publish(session_id, EventKind::Session);
    }
}
