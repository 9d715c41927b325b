//! The visitor's side: applying and withdrawing.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schema::ApplicationStatus;
use crate::db::{LockedSession, lock_session};
use crate::enums::{MemberRole, ReplyState, SessionStatus};
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::extractors::{AuthUser, SessionViewer};
use crate::modules::membership::admission::admit_user;
use crate::modules::notification::content::NotificationContent;
use crate::modules::notification::service::notify_organisers;
use crate::modules::reply::waitlist::rebalance_waitlists;
use crate::state::AppState;

const MAX_PENDING_APPLICATIONS: i64 = 20;

pub async fn submit_application(
    state: &AppState,
    user: &AuthUser,
    session_id: Uuid,
    message: &str,
) -> AppResult<ApplicationStatus> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    require_listing(&mut transaction, session_id, user.user_id).await?;
    let session = lock_session(&mut transaction, session_id).await?;
    require_upcoming_session(&session, now)?;
    let membership_id = admit_user(
        &mut transaction,
        session.club_id,
        user,
        MemberRole::Visitor,
        now,
    )
    .await?
    .ok_or_else(create_member_error)?;

    match find_reply_state(&mut transaction, session_id, membership_id).await? {
        Some(ReplyState::Rejected) => return Err(create_rejected_error()),
        Some(
            state @ (ReplyState::PendingVisitor | ReplyState::Attending | ReplyState::Waitlisted),
        ) => {
            return Ok(ApplicationStatus {
                membership_id,
                state,
            });
        }
        Some(ReplyState::Undecided | ReplyState::Absent) | None => {}
    }
    require_pending_below_limit(&mut transaction, user.user_id, now).await?;
    sqlx::query!(
        "INSERT INTO replies (session_id, membership_id, state, edited_at, application_message, is_application)
         VALUES ($1, $2, 'pending_visitor', $3, $4, true)
         ON CONFLICT (session_id, membership_id) DO UPDATE
         SET state = excluded.state, edited_at = excluded.edited_at,
             application_message = excluded.application_message, is_application = true",
        session_id,
        membership_id,
        now,
        message,
    )
    .execute(&mut *transaction)
    .await?;
    let content = NotificationContent::ApplicationReceived {
        name: user.get_roster_name().to_owned(),
    };
    notify_organisers(
        &mut transaction,
        session.club_id,
        Some(session_id),
        content,
        now,
    )
    .await?;
    transaction.commit().await?;
    state.events.publish(session_id, EventKind::Replies);
    Ok(ApplicationStatus {
        membership_id,
        state: ReplyState::PendingVisitor,
    })
}

/// A rejection cannot be withdrawn, or the visitor could erase it and apply again.
pub async fn withdraw_application(state: &AppState, viewer: &SessionViewer) -> AppResult<()> {
    if viewer.role != MemberRole::Visitor {
        return Err(create_member_error());
    }
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let session = lock_session(&mut transaction, viewer.session_id).await?;
    match find_reply_state(&mut transaction, session.id, viewer.membership_id).await? {
        Some(ReplyState::Rejected) => return Err(create_rejected_error()),
        // From the start an attendee is billed, so only a visitor who is not attending may still leave.
        Some(ReplyState::Attending) => require_upcoming_session(&session, now)?,
        _ => {}
    }
    sqlx::query!(
        "DELETE FROM replies WHERE session_id = $1 AND membership_id = $2",
        session.id,
        viewer.membership_id
    )
    .execute(&mut *transaction)
    .await?;
    rebalance_waitlists(&mut transaction, &[session.id], now).await?;
    transaction.commit().await?;
    state.events.publish(session.id, EventKind::Replies);
    Ok(())
}

pub(super) async fn find_reply_state(
    connection: &mut PgConnection,
    session_id: Uuid,
    membership_id: Uuid,
) -> AppResult<Option<ReplyState>> {
    Ok(sqlx::query_scalar!(
        "SELECT state FROM replies WHERE session_id = $1 AND membership_id = $2",
        session_id,
        membership_id
    )
    .fetch_optional(connection)
    .await?)
}

/// An unknown session, a private club and a block all get this error, so that none can be told apart.
pub fn create_listing_not_found_error(session_id: Uuid) -> AppError {
    AppError::not_found(
        "listing_not_found",
        format!("session {session_id} is not listed"),
    )
}

async fn require_listing(
    connection: &mut PgConnection,
    session_id: Uuid,
    user_id: Uuid,
) -> AppResult<()> {
    sqlx::query_scalar!(
        "SELECT s.id FROM club_sessions s JOIN clubs c ON c.id = s.club_id
         WHERE s.id = $1 AND is_club_listed_for(c, $2)",
        session_id,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| create_listing_not_found_error(session_id))?;
    Ok(())
}

fn require_upcoming_session(session: &LockedSession, now: DateTime<Utc>) -> AppResult<()> {
    if session.status != SessionStatus::Open || now >= session.starts_at {
        let message = format!("session {} has started or is not open", session.id);
        return Err(AppError::conflict("applications_closed", message));
    }
    Ok(())
}

async fn require_pending_below_limit(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let pending_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM memberships m
           JOIN replies r ON r.membership_id = m.id AND r.state = 'pending_visitor'
           JOIN club_sessions s ON s.id = r.session_id AND s.status = 'open' AND s.starts_at > $2
           WHERE m.user_id = $1 AND m.role = 'visitor'"#,
        user_id,
        now,
    )
    .fetch_one(connection)
    .await?;
    if pending_count >= MAX_PENDING_APPLICATIONS {
        let message =
            format!("a user can have at most {MAX_PENDING_APPLICATIONS} pending applications");
        return Err(AppError::conflict("too_many_applications", message));
    }
    Ok(())
}

fn create_member_error() -> AppError {
    AppError::conflict(
        "already_club_member",
        "the user is a member of the session's club, and must reply instead of applying",
    )
}

fn create_rejected_error() -> AppError {
    AppError::conflict(
        "application_rejected",
        "an organiser has rejected the application",
    )
}
