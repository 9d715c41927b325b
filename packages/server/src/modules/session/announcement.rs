//! Who is told about a new, changed or cancelled session.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::AppResult;
use crate::modules::notification::content::NotificationContent;
use crate::modules::notification::service::notify_members;

/// Notifies everyone who has not declined `session_id`, except the organiser who made the change.
/// Nobody is notified of a session that has ended.
pub async fn announce_session(
    connection: &mut PgConnection,
    session_id: Uuid,
    organiser_id: Option<Uuid>,
    content: NotificationContent,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let recipient_ids = sqlx::query_scalar!(
        "SELECT m.id FROM club_sessions s
         JOIN memberships m ON m.club_id = s.club_id
         LEFT JOIN replies r ON r.session_id = s.id AND r.membership_id = m.id
         WHERE s.id = $1 AND s.ends_at > $3 AND m.id IS DISTINCT FROM $2
           AND coalesce(r.state NOT IN ('absent', 'rejected'), m.is_current_member)",
        session_id,
        organiser_id,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    notify_members(connection, &recipient_ids, Some(session_id), content, now).await
}
