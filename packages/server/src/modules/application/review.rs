//! The organiser's side: listing, approving and rejecting applications.

use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::schema::{Application, ApplicationStatus};
use super::service::find_reply_state;
use crate::db::lock_session;
use crate::enums::ReplyState;
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::extractors::SessionOrganiser;
use crate::modules::notification::content::NotificationContent;
use crate::modules::notification::service::notify_members;
use crate::modules::reply::service::{admit_attendee, require_open_session};
use crate::state::AppState;

pub async fn list_applications(
    state: &AppState,
    organiser: &SessionOrganiser,
) -> AppResult<Vec<Application>> {
    let rows = sqlx::query!(
        r#"SELECT m.player AS "player!", r.state, r.application_message,
                  (SELECT count(*) FROM replies visit JOIN club_sessions past ON past.id = visit.session_id
                   WHERE visit.membership_id = m.id AND visit.state = 'attending'
                     AND past.status = 'closed') AS "visit_count!"
           FROM replies r
           JOIN club_sessions s ON s.id = r.session_id AND s.status = 'open'
           JOIN membership_players m ON m.id = r.membership_id AND m.role = 'visitor' AND m.left_at IS NULL
           WHERE r.session_id = $1 AND r.state IN ('pending_visitor', 'rejected')
             AND NOT EXISTS (SELECT FROM applicant_blocks b WHERE b.club_id = m.club_id AND b.user_id = m.user_id)
           ORDER BY r.state, r.edited_at, m.id"#,
        organiser.session_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let now = state.now();
    Ok(rows
        .into_iter()
        .map(|row| Application {
            player: row.player.into_player(now),
            is_rejected: row.state == ReplyState::Rejected,
            message: row.application_message,
            visit_count: row.visit_count,
        })
        .collect())
}

/// Also overturns a rejection. A second approval changes nothing, so two organisers may tap at once.
pub async fn approve_application(
    state: &AppState,
    session_id: Uuid,
    membership_id: Uuid,
) -> AppResult<ApplicationStatus> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let session = lock_session(&mut transaction, session_id).await?;
    match find_reply_state(&mut transaction, session_id, membership_id).await? {
        Some(ReplyState::PendingVisitor | ReplyState::Rejected) => {}
        Some(state @ (ReplyState::Attending | ReplyState::Waitlisted)) => {
            return Ok(ApplicationStatus {
                membership_id,
                state,
            });
        }
        _ => return Err(create_not_found_error(membership_id)),
    }
    require_not_blocked(&mut transaction, membership_id).await?;

    let reply = admit_attendee(&mut transaction, &session, membership_id, now).await?;
    let content = match reply.state {
        ReplyState::Waitlisted => NotificationContent::ApplicationWaitlisted,
        _ => NotificationContent::ApplicationApproved,
    };
    commit_decision(state, transaction, session_id, membership_id, content).await?;
    Ok(ApplicationStatus {
        membership_id,
        state: reply.state,
    })
}

pub async fn reject_application(
    state: &AppState,
    session_id: Uuid,
    membership_id: Uuid,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    require_open_session(&lock_session(&mut transaction, session_id).await?)?;
    match find_reply_state(&mut transaction, session_id, membership_id).await? {
        Some(ReplyState::PendingVisitor) => {}
        Some(ReplyState::Rejected) => return Ok(()),
        Some(ReplyState::Attending | ReplyState::Waitlisted) => {
            let message =
                format!("membership {membership_id} is already approved; set its reply instead");
            return Err(AppError::conflict("application_already_approved", message));
        }
        _ => return Err(create_not_found_error(membership_id)),
    }
    sqlx::query!(
        "UPDATE replies SET state = 'rejected', edited_at = $3 WHERE session_id = $1 AND membership_id = $2",
        session_id,
        membership_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    let content = NotificationContent::ApplicationRejected;
    commit_decision(state, transaction, session_id, membership_id, content).await?;
    Ok(())
}

/// Notifies the applicant with `content`, commits, and publishes the change.
async fn commit_decision(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    session_id: Uuid,
    applicant_id: Uuid,
    content: NotificationContent,
) -> AppResult<()> {
    let now = state.now();
    notify_members(
        &mut transaction,
        &[applicant_id],
        Some(session_id),
        content,
        now,
    )
    .await?;
    transaction.commit().await?;
    state.events.publish(session_id, EventKind::Replies);
    Ok(())
}

async fn require_not_blocked(connection: &mut PgConnection, membership_id: Uuid) -> AppResult<()> {
    let is_blocked = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM memberships m JOIN applicant_blocks b USING (club_id, user_id) WHERE m.id = $1
           ) AS "is_blocked!""#,
        membership_id,
    )
    .fetch_one(connection)
    .await?;
    if is_blocked {
        return Err(AppError::conflict(
            "applicant_blocked",
            format!("the club has blocked membership {membership_id}"),
        ));
    }
    Ok(())
}

fn create_not_found_error(membership_id: Uuid) -> AppError {
    AppError::not_found(
        "application_not_found",
        format!("membership {membership_id} has no application to the session"),
    )
}
