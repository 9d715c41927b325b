use sqlx::PgConnection;
use uuid::Uuid;

use super::schema::{PlayerReply, SessionDetail, SessionSummary, build_session_url};
use crate::club_time::Schedule;
use crate::enums::{MemberRole, ReplyState};
use crate::error::{AppError, AppResult};
use crate::extractors::SessionViewer;
use crate::modules::reply::schema::Reply;
use crate::player::{Player, PlayerRow};
use crate::state::AppState;

struct RosterRow {
    player: PlayerRow,
    is_current_member: bool,
    state: Option<ReplyState>,
    wait_position: Option<i32>,
}

pub async fn get_session_detail(
    state: &AppState,
    viewer: &SessionViewer,
) -> AppResult<SessionDetail> {
    load_session_detail(state, &mut *state.pool.acquire().await?, viewer).await
}

pub async fn load_session_detail(
    state: &AppState,
    connection: &mut PgConnection,
    viewer: &SessionViewer,
) -> AppResult<SessionDetail> {
    let session = sqlx::query!(
        r#"SELECT c.name AS club_name, s.starts_at, s.ends_at, s.venue, s.notes, s.status,
                  s.court_count, s.capacity, s.fee, s.visitor_fee, s.target_points, s.has_deuce,
                  c.dues_replace_fees AND is_covered_by_dues(c, s.starts_at) AS "is_covered_by_dues!",
                  EXISTS (SELECT FROM payments WHERE session_id = s.id AND amount > 0) AS "has_payments!"
           FROM club_sessions s JOIN clubs c ON c.id = s.club_id WHERE s.id = $1"#,
        viewer.session_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| AppError::not_found("not_found", "the session was deleted"))?;
    let roster = sqlx::query_as!(
        RosterRow,
        r#"SELECT m.player AS "player!", m.is_current_member AS "is_current_member!",
                  r.state AS "state?", r.wait_position
           FROM membership_players m
           LEFT JOIN replies r ON r.session_id = $1 AND r.membership_id = m.id
           WHERE m.club_id = $2 AND (m.is_current_member OR r.state IS NOT NULL)
           ORDER BY r.wait_position, r.edited_at, m.joined_at, m.id"#,
        viewer.session_id,
        viewer.club_id,
    )
    .fetch_all(connection)
    .await?;

    let count_replies = |state| roster.iter().filter(|row| row.state == Some(state)).count() as i64;
    let summary = SessionSummary {
        id: viewer.session_id,
        club_id: viewer.club_id,
        club_name: session.club_name,
        schedule: Schedule::new(session.starts_at, session.ends_at, viewer.time_zone),
        venue: session.venue,
        status: session.status,
        court_count: session.court_count,
        capacity: session.capacity,
        fee: session.fee,
        visitor_fee: session.visitor_fee,
        is_covered_by_dues: session.is_covered_by_dues,
        attending_count: count_replies(ReplyState::Attending),
        waitlist_count: count_replies(ReplyState::Waitlisted),
        my_membership_id: viewer.membership_id,
        my_role: viewer.role,
        my_reply: find_reply(&roster, viewer.membership_id),
    };
    let has_fees = session.has_payments || has_standard_fees(&summary, &roster);
    let (replies, unreplied_members) = split_visible_roster(state, viewer, roster);
    Ok(SessionDetail {
        summary,
        notes: if viewer.is_participant() {
            session.notes
        } else {
            String::new()
        },
        target_points: session.target_points,
        has_deuce: session.has_deuce,
        has_fees,
        url: build_session_url(&state.config, viewer.session_id),
        replies,
        unreplied_members,
    })
}

fn has_standard_fees(session: &SessionSummary, roster: &[RosterRow]) -> bool {
    let has_visitor = roster.iter().any(|row| {
        row.player.role == MemberRole::Visitor && row.state == Some(ReplyState::Attending)
    });
    (session.fee > 0 && !session.is_covered_by_dues)
        || (has_visitor && session.visitor_fee.unwrap_or(session.fee) > 0)
}

fn find_reply(roster: &[RosterRow], membership_id: Uuid) -> Option<Reply> {
    let row = roster
        .iter()
        .find(|row| row.player.membership_id == membership_id)?;
    Some(Reply {
        membership_id,
        state: row.state?,
        wait_position: row.wait_position,
    })
}

/// The replies and the members without a reply that `viewer` may see.
fn split_visible_roster(
    state: &AppState,
    viewer: &SessionViewer,
    roster: Vec<RosterRow>,
) -> (Vec<PlayerReply>, Vec<Player>) {
    let now = state.now();
    let (mut replies, mut unreplied_members) = (Vec::new(), Vec::new());
    for row in roster {
        let is_visible = viewer.role != MemberRole::Visitor
            || (viewer.is_participant() && row.state == Some(ReplyState::Attending));
        if !is_visible {
            continue;
        }
        let player = row.player.into_player(now);
        match row.state {
            // An applicant who has since joined the club replies like any member.
            None | Some(ReplyState::PendingVisitor | ReplyState::Rejected) => {
                if row.is_current_member {
                    unreplied_members.push(player);
                }
            }
            Some(state) => replies.push(PlayerReply {
                player,
                state,
                wait_position: row.wait_position,
            }),
        }
    }
    (replies, unreplied_members)
}
