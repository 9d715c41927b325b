use chrono::{DateTime, Utc};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::enums::{ReplyState, SessionStatus};
use crate::error::AppResult;
use crate::token::TokenHash;

const MAX_SESSION_COUNT: i64 = 60;

/// The member whom a link stands for.
pub struct LinkHolder {
    pub membership_id: Uuid,
    pub display_name: String,
    pub club_id: Uuid,
    pub club_name: String,
    pub time_zone: String,
}

pub struct UpcomingSession {
    pub id: Uuid,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub status: SessionStatus,
    pub venue: String,
    pub notes: String,
    pub fee: i32,
    pub capacity: Option<i32>,
    pub attending_count: i64,
    pub reply_state: Option<ReplyState>,
    pub wait_position: Option<i32>,
}

pub async fn find_link_holder(
    executor: impl PgExecutor<'_>,
    token_hash: TokenHash,
) -> AppResult<Option<LinkHolder>> {
    Ok(sqlx::query_as!(
        LinkHolder,
        "SELECT m.id AS membership_id, m.display_name, m.club_id, c.name AS club_name, c.time_zone
         FROM reply_links l
         JOIN memberships m ON m.id = l.membership_id AND m.is_current_member
         JOIN clubs c ON c.id = m.club_id
         WHERE l.token_hash = $1",
        token_hash.as_bytes(),
    )
    .fetch_optional(executor)
    .await?)
}

/// Cancelled sessions are included: the page is the only place where the member learns of them.
pub async fn list_upcoming_sessions(
    executor: impl PgExecutor<'_>,
    holder: &LinkHolder,
    now: DateTime<Utc>,
) -> AppResult<Vec<UpcomingSession>> {
    Ok(sqlx::query_as!(
        UpcomingSession,
        r#"SELECT s.id, s.starts_at, s.ends_at, s.status, s.venue, s.notes, s.capacity, f.amount AS "fee!",
                  (SELECT count(*) FROM replies a WHERE a.session_id = s.id AND a.state = 'attending')
                      AS "attending_count!",
                  r.state AS "reply_state?", r.wait_position AS "wait_position?"
           FROM club_sessions s
           JOIN session_fees f ON f.session_id = s.id AND f.membership_id = $2
           LEFT JOIN replies r ON r.session_id = s.id AND r.membership_id = $2
           WHERE s.club_id = $1 AND s.starts_at > $3::timestamptz - interval '1 day' AND s.ends_at > $3
           ORDER BY s.starts_at, s.id LIMIT $4"#,
        holder.club_id,
        holder.membership_id,
        now,
        MAX_SESSION_COUNT,
    )
    .fetch_all(executor)
    .await?)
}

/// Whether `membership_id` attends the session while someone is on its waitlist.
pub async fn is_attending_with_waitlist(
    executor: impl PgExecutor<'_>,
    session_id: Uuid,
    membership_id: Uuid,
) -> AppResult<bool> {
    Ok(sqlx::query_scalar!(
        r#"SELECT (bool_or(membership_id = $2 AND state = 'attending') AND bool_or(state = 'waitlisted'))
                      IS TRUE AS "is_contested!"
           FROM replies WHERE session_id = $1"#,
        session_id,
        membership_id,
    )
    .fetch_one(executor)
    .await?)
}
