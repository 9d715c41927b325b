//! Writes notifications in the transaction that causes them, so that both commit or neither does.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::content::NotificationContent;
use crate::error::AppResult;

#[derive(Clone, Debug)]
pub struct Notification {
    /// The recipient. One without an account, or who has left the club, is skipped.
    pub membership_id: Uuid,
    pub session_id: Option<Uuid>,
    pub content: NotificationContent,
}

/// Sends the same `content` to each of `membership_ids`.
pub async fn notify_members(
    connection: &mut PgConnection,
    membership_ids: &[Uuid],
    session_id: Option<Uuid>,
    content: NotificationContent,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let notifications: Vec<_> = membership_ids
        .iter()
        .map(|&membership_id| Notification {
            membership_id,
            session_id,
            content: content.clone(),
        })
        .collect();
    enqueue_notifications(connection, &notifications, now).await
}

pub async fn notify_organisers(
    connection: &mut PgConnection,
    club_id: Uuid,
    session_id: Option<Uuid>,
    content: NotificationContent,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let organiser_ids = find_organiser_ids(connection, club_id).await?;
    notify_members(connection, &organiser_ids, session_id, content, now).await
}

pub async fn find_organiser_ids(
    connection: &mut PgConnection,
    club_id: Uuid,
) -> AppResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "SELECT id FROM memberships WHERE club_id = $1 AND is_current_member AND role IN ('owner', 'admin')",
        club_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Adds each notification to its recipient's inbox and to the outbox, in one statement.
pub async fn enqueue_notifications(
    connection: &mut PgConnection,
    notifications: &[Notification],
    now: DateTime<Utc>,
) -> AppResult<()> {
    if notifications.is_empty() {
        return Ok(());
    }
    let membership_ids: Vec<_> = notifications
        .iter()
        .map(|item| item.membership_id)
        .collect();
    let session_ids: Vec<_> = notifications.iter().map(|item| item.session_id).collect();
    let contents: Vec<_> = notifications
        .iter()
        .map(|item| Json(&item.content))
        .collect();
    let is_bulk = notifications.iter().all(|item| item.content.is_bulk());
    sqlx::query!(
        "WITH inserted AS (
             INSERT INTO notifications (
                 user_id, club_id, session_id, content, session_starts_at, session_venue, created_at
             )
             SELECT m.user_id, m.club_id, s.id, item.content, s.starts_at, s.venue, $4
             FROM unnest($1::uuid[], $2::uuid[], $3::jsonb[]) AS item (membership_id, session_id, content)
             JOIN memberships m ON m.id = item.membership_id AND m.user_id IS NOT NULL AND m.left_at IS NULL
             LEFT JOIN club_sessions s ON s.id = item.session_id
             RETURNING id
         )
         INSERT INTO outbox (notification_id, is_bulk, next_attempt_at) SELECT id, $5, $4 FROM inserted",
        &membership_ids,
        &session_ids as &[Option<Uuid>],
        &contents as &[Json<&NotificationContent>],
        now,
        is_bulk,
    )
    .execute(connection)
    .await?;
    Ok(())
}
