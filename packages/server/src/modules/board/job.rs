use crate::error::AppResult;
use crate::queued_write::MAX_QUEUE_AGE;
use crate::state::AppState;

/// Deletes replaced plans once no queued start can still name them.
pub async fn delete_discarded_rounds(state: &AppState) -> AppResult<()> {
    sqlx::query!(
        "DELETE FROM rounds WHERE discarded_at < $1 AND started_at IS NULL",
        state.now() - MAX_QUEUE_AGE
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
