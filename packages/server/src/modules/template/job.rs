use super::weekly::{HORIZON_DAYS, extend_series};
use crate::error::AppResult;
use crate::state::AppState;

/// A day's run waits until this club-local hour, so that no notification is sent at night.
const EARLIEST_HOUR: i32 = 9;

pub async fn create_weekly_sessions(state: &AppState) -> AppResult<()> {
    let now = state.now();
    let due_ids = sqlx::query_scalar!(
        "SELECT t.id FROM session_templates t
         JOIN clubs c ON c.id = t.club_id
         JOIN club_entitlements e ON e.club_id = t.club_id AND e.expires_at > $1
         WHERE t.repeat_weekly AND t.scheduled_through
             < (($1 AT TIME ZONE c.time_zone) - make_interval(hours => $2))::date + $3::integer",
        now,
        EARLIEST_HOUR,
        i32::from(HORIZON_DAYS),
    )
    .fetch_all(&state.pool)
    .await?;

    // A transaction per template. One that another instance has extended meanwhile adds nothing.
    for template_id in due_ids {
        let mut transaction = state.pool.begin().await?;
        let claimed_id = sqlx::query_scalar!(
            "SELECT id FROM session_templates WHERE id = $1 AND repeat_weekly
             FOR NO KEY UPDATE SKIP LOCKED",
            template_id,
        )
        .fetch_optional(&mut *transaction)
        .await?;
        if claimed_id.is_some() {
            extend_series(&mut transaction, template_id, None, None, now).await?;
            transaction.commit().await?;
        }
    }
    Ok(())
}
