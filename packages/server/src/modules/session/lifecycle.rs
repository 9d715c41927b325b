//! Closing, cancelling and reopening.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::announcement::announce_session;
use crate::db::lock_session;
use crate::enums::SessionStatus;
use crate::error::AppResult;
use crate::events::EventKind;
use crate::extractors::SessionOrganiser;
use crate::modules::notification::content::NotificationContent;
use crate::modules::payment::service::{bill_attendees, sync_unpaid_rows};
use crate::modules::reply::service::require_open_session;
use crate::modules::reply::waitlist::rebalance_waitlists;
use crate::state::AppState;

/// Repeating a change does nothing, so a retried request is safe.
pub async fn change_status(
    state: &AppState,
    organiser: &SessionOrganiser,
    status: SessionStatus,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let session = lock_session(&mut transaction, organiser.session_id).await?;
    if session.status == status {
        return Ok(());
    }

    let announcement = match status {
        SessionStatus::Closed => {
            require_open_session(&session)?;
            close_session(&mut transaction, session.id, now).await?;
            None
        }
        SessionStatus::Cancelled => {
            store_status(&mut transaction, session.id, status, now).await?;
            sync_unpaid_rows(&mut transaction, session.id).await?;
            Some(NotificationContent::SessionCancelled)
        }
        SessionStatus::Open => {
            store_status(&mut transaction, session.id, status, now).await?;
            rebalance_waitlists(&mut transaction, &[session.id], now).await?;
            let was_cancelled = session.status == SessionStatus::Cancelled;
            was_cancelled.then_some(NotificationContent::SessionChanged)
        }
    };
    if let Some(content) = announcement {
        let organiser_id = Some(organiser.membership_id);
        announce_session(&mut transaction, session.id, organiser_id, content, now).await?;
    }
    transaction.commit().await?;
    state.events.publish(session.id, EventKind::Session);
    Ok(())
}

/// Closes a locked, open session and bills its attendees.
pub(super) async fn close_session(
    connection: &mut PgConnection,
    session_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<()> {
    store_status(connection, session_id, SessionStatus::Closed, now).await?;
    bill_attendees(connection, session_id).await
}

async fn store_status(
    connection: &mut PgConnection,
    session_id: Uuid,
    status: SessionStatus,
    now: DateTime<Utc>,
) -> AppResult<()> {
    sqlx::query!(
        "UPDATE club_sessions SET status = $2, reopened_at = $3 WHERE id = $1",
        session_id,
        status as SessionStatus,
        (status == SessionStatus::Open).then_some(now),
    )
    .execute(connection)
    .await?;
    Ok(())
}
