//! Evening-before and morning-of reminders, and the PRO nudge to members who have not replied.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::content::NotificationContent;
use super::service::{Notification, enqueue_notifications};
use crate::error::AppResult;
use crate::state::AppState;

const SESSIONS_PER_TRANSACTION: i64 = 200;

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "reminder_kind", rename_all = "snake_case")]
enum ReminderKind {
    EveningBefore,
    MorningOf,
    Nudge,
}

pub async fn enqueue_due_reminders(state: &AppState) -> AppResult<()> {
    let now = state.now();
    for (kind, content) in [
        (ReminderKind::MorningOf, NotificationContent::MorningOf),
        (
            ReminderKind::EveningBefore,
            NotificationContent::EveningBefore,
        ),
        (ReminderKind::Nudge, NotificationContent::Nudge),
    ] {
        loop {
            let mut transaction = state.pool.begin().await?;
            let session_ids = claim_due_sessions(&mut transaction, kind, now).await?;
            if session_ids.is_empty() {
                break;
            }
            let notifications: Vec<_> = find_recipients(&mut transaction, kind, &session_ids)
                .await?
                .into_iter()
                .map(
                    |Recipient {
                         membership_id,
                         session_id,
                     }| Notification {
                        membership_id,
                        session_id: Some(session_id),
                        content: content.clone(),
                    },
                )
                .collect();
            enqueue_notifications(&mut transaction, &notifications, now).await?;
            transaction.commit().await?;
        }
    }
    Ok(())
}

/// Marks reminders as sent, and returns their sessions. The primary key of `sent_reminders` lets
/// only one instance claim each.
///
/// A reminder stays due until the session starts, so one that downtime delayed is sent late:
///
/// | Kind           | From                                                      |
/// | -------------- | --------------------------------------------------------- |
/// | Nudge          | 19:00 two days before                                     |
/// | Evening before | 19:00 the day before                                      |
/// | Morning of     | 07:00 on the day, or an hour before the start if earlier |
async fn claim_due_sessions(
    connection: &mut PgConnection,
    kind: ReminderKind,
    now: DateTime<Utc>,
) -> AppResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        "INSERT INTO sent_reminders (session_id, kind, starts_at)
         SELECT s.id, $1::reminder_kind, s.starts_at
         FROM club_sessions s
         JOIN clubs c ON c.id = s.club_id,
         LATERAL (SELECT (s.starts_at AT TIME ZONE c.time_zone)::date AS day) AS local,
         LATERAL (SELECT
             (local.day - 2 + time '19:00') AT TIME ZONE c.time_zone AS nudge_at,
             (local.day - 1 + time '19:00') AT TIME ZONE c.time_zone AS evening_at,
             least((local.day + time '07:00') AT TIME ZONE c.time_zone, s.starts_at - interval '1 hour') AS morning_at
         ) AS due
         WHERE s.status = 'open' AND s.starts_at > $2 AND s.starts_at < $2 + interval '3 days'
           AND CASE $1
               WHEN 'morning_of' THEN $2 >= due.morning_at
               WHEN 'evening_before' THEN $2 >= due.evening_at
               WHEN 'nudge' THEN $2 >= due.nudge_at AND s.created_at < due.nudge_at
                   AND EXISTS (SELECT FROM club_entitlements WHERE club_id = c.id AND expires_at > $2)
           END
           AND NOT EXISTS (
               SELECT FROM sent_reminders WHERE session_id = s.id AND kind = $1 AND starts_at = s.starts_at
           )
         ORDER BY s.id LIMIT $3
         ON CONFLICT DO NOTHING
         RETURNING session_id",
        kind as ReminderKind,
        now,
        SESSIONS_PER_TRANSACTION,
    )
    .fetch_all(connection)
    .await?)
}

struct Recipient {
    membership_id: Uuid,
    session_id: Uuid,
}

/// A late evening-before reminder skips those who have had the morning-of one, which runs first.
async fn find_recipients(
    connection: &mut PgConnection,
    kind: ReminderKind,
    session_ids: &[Uuid],
) -> AppResult<Vec<Recipient>> {
    Ok(sqlx::query_as!(
        Recipient,
        "SELECT m.id AS membership_id, s.id AS session_id
         FROM club_sessions s
         JOIN memberships m ON m.club_id = s.club_id
         JOIN users u ON u.id = m.user_id
         LEFT JOIN replies r ON r.session_id = s.id AND r.membership_id = m.id
         WHERE s.id = ANY ($2) AND CASE $1::reminder_kind
             WHEN 'nudge' THEN u.notify_nudge AND m.is_current_member AND r.state IS NULL
             ELSE r.state IN ('attending', 'undecided', 'waitlisted') AND CASE $1
                 WHEN 'morning_of' THEN u.notify_morning_of
                 ELSE u.notify_evening_before AND NOT (u.notify_morning_of AND EXISTS (
                     SELECT FROM sent_reminders
                     WHERE session_id = s.id AND kind = 'morning_of' AND starts_at = s.starts_at
                 ))
             END
         END",
        kind as ReminderKind,
        session_ids,
    )
    .fetch_all(connection)
    .await?)
}
