use chrono::TimeDelta;

use crate::error::AppResult;
use crate::queued_write::MAX_QUEUE_AGE;
use crate::rate_limit::RATE_LIMIT_WINDOW;
use crate::state::AppState;

const NOTIFICATION_RETENTION: TimeDelta = TimeDelta::days(90);

/// Deletes expired codes, tokens, rate-limit counts, write ids and notifications.
pub async fn delete_expired_rows(state: &AppState) -> AppResult<()> {
    let now = state.now();
    sqlx::query!(
        "WITH codes AS (DELETE FROM sign_in_codes WHERE expires_at < $1),
              tokens AS (DELETE FROM auth_tokens WHERE expires_at < $1),
              counts AS (DELETE FROM rate_limit_events WHERE occurred_at < $2),
              writes AS (DELETE FROM applied_writes WHERE applied_at < $3)
         DELETE FROM notifications WHERE created_at < $4",
        now,
        now - RATE_LIMIT_WINDOW,
        now - MAX_QUEUE_AGE,
        now - NOTIFICATION_RETENTION,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
