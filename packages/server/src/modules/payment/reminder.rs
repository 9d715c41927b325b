//! Reminders that an organiser sends to members in arrears.

use chrono::TimeDelta;
use uuid::Uuid;

use crate::db::resolve_membership_ids;
use crate::error::AppResult;
use crate::modules::notification::content::NotificationContent;
use crate::modules::notification::service::{Notification, enqueue_notifications};
use crate::state::AppState;

/// The least time between two reminders to one member.
pub const REMINDER_INTERVAL: TimeDelta = TimeDelta::hours(24);

/// Reminds those of `membership_ids` (`None` means everyone) who owe something, have an account
/// and were not reminded within `REMINDER_INTERVAL`. Returns their number.
pub async fn send_reminders(
    state: &AppState,
    club_id: Uuid,
    membership_ids: Option<Vec<Uuid>>,
) -> AppResult<usize> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let requested_ids = match membership_ids {
        Some(ids) => Some(resolve_membership_ids(&mut transaction, club_id, &ids).await?),
        None => None,
    };
    // The upsert checks the interval under the row's lock, so simultaneous requests send once.
    let rows = sqlx::query!(
        r#"WITH debtors AS (
               SELECT m.id, b.total_amount
               FROM memberships m
               JOIN balances b ON b.membership_id = m.id
               WHERE m.club_id = $1 AND m.user_id IS NOT NULL AND m.left_at IS NULL
                 AND ($2::uuid[] IS NULL OR m.id = ANY ($2))
           ), reminded AS (
               INSERT INTO payment_reminders (membership_id, sent_at)
               SELECT id, $3 FROM debtors ORDER BY id
               ON CONFLICT (membership_id) DO UPDATE SET sent_at = $3
               WHERE payment_reminders.sent_at <= $4
               RETURNING membership_id AS id
           )
           SELECT id AS "id!", total_amount AS "total_amount!" FROM debtors JOIN reminded USING (id)"#,
        club_id,
        requested_ids.as_deref(),
        now,
        now - REMINDER_INTERVAL,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let notifications: Vec<_> = rows
        .into_iter()
        .map(|row| Notification {
            membership_id: row.id,
            session_id: None,
            content: NotificationContent::PaymentReminder {
                amount: row.total_amount,
            },
        })
        .collect();
    enqueue_notifications(&mut transaction, &notifications, now).await?;
    transaction.commit().await?;
    Ok(notifications.len())
}
