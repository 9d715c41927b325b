use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schema::{Reply, ReplyChoice, SetReplyRequest};
use super::waitlist::rebalance_waitlists;
use crate::db::{LockedSession, lock_session, resolve_membership_id};
use crate::enums::{ReplyState, SessionStatus};
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::extractors::SessionViewer;
use crate::state::AppState;

#[derive(Clone, Copy, Debug)]
pub struct ReplyChange {
    pub membership_id: Uuid,
    pub choice: ReplyChoice,
    pub is_by_organiser: bool,
    /// When the person made the edit. An edit older than the stored one is ignored.
    pub edited_at: DateTime<Utc>,
}

pub(super) async fn submit_reply(
    state: &AppState,
    viewer: &SessionViewer,
    membership_id: Uuid,
    request: SetReplyRequest,
) -> AppResult<Reply> {
    // Read before waiting for the lock: the deadline and the last write go by arrival.
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let session = lock_session(&mut transaction, viewer.session_id).await?;
    let membership_id =
        resolve_membership_id(&mut transaction, session.club_id, membership_id).await?;
    let is_by_organiser = viewer.role.is_organiser();
    if membership_id != viewer.membership_id && !is_by_organiser {
        let message = "only an organiser can set the reply of another membershipId";
        return Err(AppError::forbidden("organiser_required", message));
    }

    let write = request.queued_write;
    if write.claim(&mut transaction, viewer.user_id, now).await? {
        let change = ReplyChange {
            membership_id,
            choice: request.state,
            is_by_organiser,
            edited_at: write.calculate_edit_time(now),
        };
        set_reply(&mut transaction, &session, change, now).await?;
    }
    let reply = get_reply(&mut transaction, session.id, membership_id).await?;
    transaction.commit().await?;
    state.events.publish(session.id, EventKind::Replies);
    Ok(reply)
}

/// Applies a reply for a membership of the session's club.
pub async fn set_reply(
    connection: &mut PgConnection,
    session: &LockedSession,
    change: ReplyChange,
    now: DateTime<Utc>,
) -> AppResult<()> {
    require_open_session(session)?;
    if now >= session.starts_at && !change.is_by_organiser {
        let message = format!("replies closed at the start, {}", session.starts_at);
        return Err(AppError::conflict("replies_closed", message));
    }
    let stored = sqlx::query!(
        r#"SELECT m.is_current_member, r.state AS "state?", r.edited_at AS "edited_at?"
           FROM memberships m LEFT JOIN replies r ON r.session_id = $1 AND r.membership_id = m.id
           WHERE m.id = $2"#,
        session.id,
        change.membership_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| AppError::not_found("member_not_found", "the membership was deleted"))?;
    if !stored.is_current_member {
        require_admission(stored.state, change.is_by_organiser)?;
    }
    if stored.edited_at > Some(change.edited_at) {
        return Ok(());
    }

    let (membership_id, edited_at) = (change.membership_id, change.edited_at);
    let state = match change.choice {
        ReplyChoice::Attending => {
            decide_attending_state(connection, session, membership_id, now).await?
        }
        ReplyChoice::Undecided => ReplyState::Undecided,
        ReplyChoice::Absent => ReplyState::Absent,
    };
    store_reply(connection, session.id, membership_id, state, edited_at).await?;
    rebalance_waitlists(connection, &[session.id], now).await
}

/// An organiser lets in a visitor or a guest, who attends or is waitlisted by the capacity rule.
pub async fn admit_attendee(
    connection: &mut PgConnection,
    session: &LockedSession,
    membership_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<Reply> {
    require_open_session(session)?;
    let state = decide_attending_state(connection, session, membership_id, now).await?;
    store_reply(connection, session.id, membership_id, state, now).await?;
    get_reply(connection, session.id, membership_id).await
}

/// Deletes the replies of `membership_ids` to sessions that have not started, promotes into the
/// vacancies, and returns the sessions that changed. Call it before locking the memberships.
pub async fn delete_upcoming_replies(
    connection: &mut PgConnection,
    membership_ids: &[Uuid],
    now: DateTime<Utc>,
) -> AppResult<Vec<Uuid>> {
    // Every upcoming session is locked, so that no first reply is inserted before the commit.
    let upcoming_ids = sqlx::query_scalar!(
        "SELECT id FROM club_sessions
         WHERE club_id IN (SELECT club_id FROM memberships WHERE id = ANY ($1)) AND starts_at > $2
         ORDER BY id FOR NO KEY UPDATE",
        membership_ids,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    let changed_ids = sqlx::query_scalar!(
        "WITH deleted AS (
             DELETE FROM replies WHERE session_id = ANY ($1) AND membership_id = ANY ($2)
             RETURNING session_id
         )
         SELECT DISTINCT session_id FROM deleted",
        &upcoming_ids,
        membership_ids,
    )
    .fetch_all(&mut *connection)
    .await?;
    rebalance_waitlists(connection, &changed_ids, now).await?;
    Ok(changed_ids)
}

pub fn require_open_session(session: &LockedSession) -> AppResult<()> {
    match session.status {
        SessionStatus::Open => Ok(()),
        SessionStatus::Closed => Err(AppError::conflict(
            "session_closed",
            format!("session {} is closed", session.id),
        )),
        SessionStatus::Cancelled => Err(AppError::conflict(
            "session_cancelled",
            format!("session {} is cancelled", session.id),
        )),
    }
}

/// Someone outside the club is admitted only by an organiser: their own reply cannot replace the
/// approval, or undo their withdrawal.
fn require_admission(stored_state: Option<ReplyState>, is_by_organiser: bool) -> AppResult<()> {
    match stored_state {
        Some(ReplyState::Attending | ReplyState::Waitlisted) => Ok(()),
        Some(ReplyState::Undecided | ReplyState::Absent) if is_by_organiser => Ok(()),
        _ => Err(AppError::forbidden(
            "approval_required",
            "the membership is neither a current member nor approved for the session",
        )),
    }
}

/// From the start only organisers reply, and they may admit past the capacity.
async fn decide_attending_state(
    connection: &mut PgConnection,
    session: &LockedSession,
    membership_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<ReplyState> {
    let Some(capacity) = session.capacity.filter(|_| now < session.starts_at) else {
        return Ok(ReplyState::Attending);
    };
    let can_attend = sqlx::query_scalar!(
        r#"SELECT count(*) < $3 OR bool_or(membership_id = $2) AS "can_attend!"
           FROM replies WHERE session_id = $1 AND state = 'attending'"#,
        session.id,
        membership_id,
        i64::from(capacity),
    )
    .fetch_one(connection)
    .await?;
    Ok(if can_attend {
        ReplyState::Attending
    } else {
        ReplyState::Waitlisted
    })
}

/// A newly waitlisted reply goes to the end; one that was waitlisted keeps its position.
async fn store_reply(
    connection: &mut PgConnection,
    session_id: Uuid,
    membership_id: Uuid,
    state: ReplyState,
    edited_at: DateTime<Utc>,
) -> AppResult<()> {
    sqlx::query!(
        "INSERT INTO replies (session_id, membership_id, state, edited_at, wait_position)
         VALUES ($1, $2, $3, $4, CASE WHEN $3::reply_state = 'waitlisted' THEN
             (SELECT coalesce(max(wait_position), 0) + 1 FROM replies WHERE session_id = $1)
         END)
         ON CONFLICT (session_id, membership_id) DO UPDATE SET
             state = excluded.state,
             edited_at = excluded.edited_at,
             wait_position = CASE WHEN excluded.state = 'waitlisted' THEN
                 coalesce(replies.wait_position, excluded.wait_position)
             END",
        session_id,
        membership_id,
        state as ReplyState,
        edited_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn get_reply(
    connection: &mut PgConnection,
    session_id: Uuid,
    membership_id: Uuid,
) -> AppResult<Reply> {
    sqlx::query_as!(
        Reply,
        "SELECT membership_id, state, wait_position FROM replies
         WHERE session_id = $1 AND membership_id = $2",
        session_id,
        membership_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| {
        let message = format!("membership {membership_id} has no reply to session {session_id}");
        AppError::not_found("not_found", message)
    })
}
