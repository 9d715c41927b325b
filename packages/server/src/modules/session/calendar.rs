//! A user's sessions across all their clubs, with those that they applied to as a visitor.

use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use uuid::Uuid;

use super::job::AUTO_CLOSE_DELAY;
use super::schema::SessionSummary;
use super::settings::validate_date;
use crate::club_time::{Schedule, parse_time_zone};
use crate::enums::SessionStatus;
use crate::error::{AppError, AppResult};
use crate::modules::reply::schema::Reply;
use crate::state::AppState;

const MAX_RANGE_DAYS: i64 = 62;
const MAX_SESSION_COUNT: i64 = 2000;
/// No session lasts longer, and no club-local date is further from the UTC date.
const ONE_DAY: TimeDelta = TimeDelta::days(1);

pub(super) async fn list_sessions_between(
    state: &AppState,
    user_id: Uuid,
    from: NaiveDate,
    to: NaiveDate,
) -> AppResult<Vec<SessionSummary>> {
    validate_date("from", from)?;
    if !(0..=MAX_RANGE_DAYS).contains(&(to - from).num_days()) {
        let message = format!("to must be 0 to {MAX_RANGE_DAYS} days after from");
        return Err(AppError::invalid_field("to", "invalid", message));
    }
    let start = from.and_time(NaiveTime::MIN).and_utc() - ONE_DAY;
    let end = to.and_time(NaiveTime::MIN).and_utc() + ONE_DAY * 2;
    let mut sessions = find_sessions(state, user_id, start, Some(end)).await?;
    sessions.retain(|session| (from..=to).contains(&session.schedule.date));
    Ok(sessions)
}

/// An open session stays listed until it closes, since fees are collected after its end.
pub(super) async fn list_upcoming_sessions(
    state: &AppState,
    user_id: Uuid,
) -> AppResult<Vec<SessionSummary>> {
    let now = state.now();
    let mut sessions =
        find_sessions(state, user_id, now - AUTO_CLOSE_DELAY - ONE_DAY, None).await?;
    sessions.retain(|session| match session.status {
        SessionStatus::Open => session.schedule.ends_at + AUTO_CLOSE_DELAY > now,
        SessionStatus::Cancelled => session.schedule.ends_at > now,
        SessionStatus::Closed => false,
    });
    Ok(sessions)
}

/// The sessions that start in `start..end`, earliest first.
pub async fn find_sessions(
    state: &AppState,
    user_id: Uuid,
    start: DateTime<Utc>,
    end: Option<DateTime<Utc>>,
) -> AppResult<Vec<SessionSummary>> {
    let rows = sqlx::query!(
        r#"SELECT s.id, s.club_id, c.name AS club_name, c.time_zone, s.starts_at, s.ends_at, s.venue,
                  s.status, s.court_count, s.capacity, s.fee, s.visitor_fee,
                  c.dues_replace_fees AND is_covered_by_dues(c, s.starts_at) AS "is_covered_by_dues!",
                  m.id AS membership_id, m.role, own.state AS "state?", own.wait_position,
                  counts.attending AS "attending_count!", counts.waitlisted AS "waitlist_count!"
           FROM memberships m
           JOIN clubs c ON c.id = m.club_id
           JOIN club_sessions s ON s.club_id = m.club_id
           LEFT JOIN replies own ON own.session_id = s.id AND own.membership_id = m.id,
           LATERAL (
               SELECT count(*) FILTER (WHERE state = 'attending') AS attending, count(wait_position) AS waitlisted
               FROM replies WHERE session_id = s.id
           ) AS counts
           WHERE m.user_id = $1 AND m.left_at IS NULL AND (m.is_current_member OR own.is_application)
             AND s.starts_at >= $2 AND s.starts_at < coalesce($3::timestamptz, 'infinity')
           ORDER BY s.starts_at, s.id LIMIT $4"#,
        user_id,
        start,
        end,
        MAX_SESSION_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;

    rows.into_iter()
        .map(|row| {
            Ok(SessionSummary {
                id: row.id,
                club_id: row.club_id,
                club_name: row.club_name,
                schedule: Schedule::new(
                    row.starts_at,
                    row.ends_at,
                    parse_time_zone(&row.time_zone)?,
                ),
                venue: row.venue,
                status: row.status,
                court_count: row.court_count,
                capacity: row.capacity,
                fee: row.fee,
                visitor_fee: row.visitor_fee,
                is_covered_by_dues: row.is_covered_by_dues,
                attending_count: row.attending_count,
                waitlist_count: row.waitlist_count,
                my_membership_id: row.membership_id,
                my_role: row.role,
                my_reply: row.state.map(|state| Reply {
                    membership_id: row.membership_id,
                    state,
                    wait_position: row.wait_position,
                }),
            })
        })
        .collect()
}
