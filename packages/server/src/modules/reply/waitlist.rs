//! The waitlist invariant: before the start, a session with a vacancy has nobody waiting, and
//! positions run from 1 without gaps. Every change of replies or capacity restores it in the same
//! transaction, under the session's lock.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::AppResult;
use crate::modules::notification::content::NotificationContent;
use crate::modules::notification::service::{Notification, enqueue_notifications};

/// Promotes into the vacancies of each locked session, in waitlist order, and renumbers the rest.
/// A session that has started or is not open is only renumbered.
pub async fn rebalance_waitlists(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    now: DateTime<Utc>,
) -> AppResult<()> {
    let promotions = sqlx::query!(
        r#"WITH vacancies AS MATERIALIZED (
               SELECT s.id, CASE
                   WHEN s.status <> 'open' OR s.starts_at <= $2 THEN 0
                   WHEN s.capacity IS NULL THEN count(r.*)
                   ELSE greatest(s.capacity - count(*) FILTER (WHERE r.state = 'attending'), 0)
               END AS count
               FROM club_sessions s JOIN replies r ON r.session_id = s.id
               WHERE s.id = ANY ($1) GROUP BY s.id
           ), queue AS (
               SELECT r.session_id, r.membership_id,
                      row_number() OVER (PARTITION BY r.session_id ORDER BY r.wait_position) - v.count AS position
               FROM replies r JOIN vacancies v ON v.id = r.session_id
               WHERE r.state = 'waitlisted'
           ), updated AS (
               UPDATE replies r
               SET state = CASE WHEN q.position > 0 THEN r.state ELSE 'attending' END,
                   wait_position = CASE WHEN q.position > 0 THEN q.position END
               FROM queue q
               WHERE r.session_id = q.session_id AND r.membership_id = q.membership_id
                 AND r.wait_position <> q.position
               RETURNING r.session_id, r.membership_id, r.state
           )
           SELECT session_id, membership_id FROM updated WHERE state = 'attending'"#,
        session_ids,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    if promotions.is_empty() {
        return Ok(());
    }
    let (session_ids, membership_ids): (Vec<_>, Vec<_>) = promotions
        .iter()
        .map(|row| (row.session_id, row.membership_id))
        .unzip();
    notify_of_promotions(connection, &session_ids, &membership_ids, now).await
}

/// Someone without an account cannot be notified, so their organisers are.
async fn notify_of_promotions(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    membership_ids: &[Uuid],
    now: DateTime<Utc>,
) -> AppResult<()> {
    let rows = sqlx::query!(
        r#"SELECT promoted.session_id, m.id, m.display_name, organiser.id AS "organiser_id?"
           FROM unnest($1::uuid[], $2::uuid[]) AS promoted (session_id, membership_id)
           JOIN memberships m ON m.id = promoted.membership_id
           LEFT JOIN memberships organiser ON m.user_id IS NULL AND organiser.club_id = m.club_id
               AND organiser.is_current_member AND organiser.role IN ('owner', 'admin')"#,
        session_ids,
        membership_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    let notifications: Vec<_> = rows
        .into_iter()
        .map(|row| Notification {
            membership_id: row.organiser_id.unwrap_or(row.id),
            session_id: row.session_id,
            content: match row.organiser_id {
                Some(_) => NotificationContent::MemberPromoted {
                    name: row.display_name,
                },
                None => NotificationContent::Promotion,
            },
        })
        .collect();
    enqueue_notifications(connection, &notifications, now).await
}
