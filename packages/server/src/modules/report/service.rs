use chrono::{DateTime, Utc};
use uuid::Uuid;

use super::period::Period;
use super::schema::{ActivitySummary, AttendanceTotals, HeldSession, MemberAttendance};
use crate::error::AppResult;
use crate::extractors::ProOrganiser;
use crate::state::AppState;

const TOP_ATTENDEE_COUNT: i64 = 3;

#[derive(PartialEq)]
enum Listing {
    /// Every current member, and anyone else who attended.
    All,
    /// The `TOP_ATTENDEE_COUNT` current members who attended most.
    Top,
}

struct SessionRow {
    id: Uuid,
    starts_at: DateTime<Utc>,
    attendee_count: i64,
}

pub async fn get_attendance_totals(
    state: &AppState,
    organiser: &ProOrganiser,
    period: Period,
) -> AppResult<AttendanceTotals> {
    let sessions = list_held_sessions(state, organiser.club_id, period).await?;
    let session_ids: Vec<_> = sessions.iter().map(|session| session.id).collect();
    Ok(AttendanceTotals {
        session_count: sessions.len(),
        members: count_attendance(state, organiser, &session_ids, Listing::All).await?,
    })
}

pub async fn get_activity_summary(
    state: &AppState,
    organiser: &ProOrganiser,
    period: Period,
) -> AppResult<ActivitySummary> {
    let sessions = list_held_sessions(state, organiser.club_id, period).await?;
    let session_ids: Vec<_> = sessions.iter().map(|session| session.id).collect();
    let top_attendees = count_attendance(state, organiser, &session_ids, Listing::Top).await?;
    let totals = sqlx::query!(
        r#"SELECT count(*) AS "game_count!", coalesce(sum(score_a + score_b), 0) AS "rally_count!",
                  (SELECT count(DISTINCT membership_id) FROM replies
                   WHERE session_id = ANY ($1) AND state = 'attending') AS "player_count!"
           FROM games WHERE session_id = ANY ($1) AND status = 'final'"#,
        &session_ids,
    )
    .fetch_one(&state.pool)
    .await?;

    Ok(ActivitySummary {
        sessions: sessions
            .into_iter()
            .map(|session| HeldSession {
                date: session
                    .starts_at
                    .with_timezone(&organiser.time_zone)
                    .date_naive(),
                attendee_count: session.attendee_count,
            })
            .collect(),
        player_count: totals.player_count as usize,
        game_count: totals.game_count,
        rally_count: totals.rally_count,
        top_attendees,
    })
}

async fn list_held_sessions(
    state: &AppState,
    club_id: Uuid,
    period: Period,
) -> AppResult<Vec<SessionRow>> {
    Ok(sqlx::query_as!(
        SessionRow,
        r#"SELECT s.id, s.starts_at,
                  (SELECT count(*) FROM replies WHERE session_id = s.id AND state = 'attending') AS "attendee_count!"
           FROM club_sessions s
           WHERE s.club_id = $1 AND s.starts_at >= $2 AND s.starts_at < $3
             AND (s.status = 'closed' OR (s.status = 'open' AND s.starts_at <= $4))
           ORDER BY s.starts_at"#,
        club_id,
        period.start,
        period.end,
        state.now(),
    )
    .fetch_all(&state.pool)
    .await?)
}

async fn count_attendance(
    state: &AppState,
    organiser: &ProOrganiser,
    session_ids: &[Uuid],
    listing: Listing,
) -> AppResult<Vec<MemberAttendance>> {
    let rows = sqlx::query!(
        r#"WITH attendance AS (
               SELECT r.membership_id, count(*) AS attended_count, max(s.starts_at) AS last_started_at
               FROM replies r JOIN club_sessions s ON s.id = r.session_id
               WHERE s.club_id = $1 AND s.id = ANY ($2) AND r.state = 'attending'
               GROUP BY r.membership_id
           ), listed AS (
               SELECT m.id, m.display_name, coalesce(a.attended_count, 0) AS attended_count,
                      a.last_started_at
               FROM memberships m LEFT JOIN attendance a ON a.membership_id = m.id
               WHERE m.club_id = $1 AND CASE
                   WHEN $3 THEN m.is_current_member AND a.attended_count > 0
                   ELSE m.is_current_member OR a.attended_count > 0
               END
               ORDER BY attended_count DESC, m.display_name, m.id
               LIMIT CASE WHEN $3 THEN $4::bigint END
           )
           SELECT m.player AS "player!", m.left_at, l.attended_count AS "attended_count!",
                  l.last_started_at
           FROM listed l JOIN membership_players m ON m.id = l.id
           ORDER BY l.attended_count DESC, l.display_name, l.id"#,
        organiser.club_id,
        session_ids,
        listing == Listing::Top,
        TOP_ATTENDEE_COUNT,
    )
    .fetch_all(&state.pool)
    .await?;

    let now = state.now();
    Ok(rows
        .into_iter()
        .map(|row| MemberAttendance {
            player: row.player.into_player(now),
            has_left: row.left_at.is_some(),
            attended_count: row.attended_count,
            last_attended_on: row
                .last_started_at
                .map(|instant| instant.with_timezone(&organiser.time_zone).date_naive()),
        })
        .collect())
}
