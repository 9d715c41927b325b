//! A walk-in guest is a visitor without an account, admitted to one session.

use uuid::Uuid;

use super::schema::{AddGuestRequest, Reply};
use super::service::admit_attendee;
use crate::db::lock_session;
use crate::enums::Gender;
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::state::AppState;

const MAX_GUEST_COUNT: i64 = 200;

pub(super) async fn add_guest(
    state: &AppState,
    session_id: Uuid,
    request: AddGuestRequest,
) -> AppResult<Reply> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let session = lock_session(&mut transaction, session_id).await?;
    let membership_id = sqlx::query_scalar!(
        "INSERT INTO memberships (club_id, display_name, gender, role, joined_at)
         SELECT $1, $2, $3, 'visitor', $4
         WHERE (SELECT count(*) FROM replies r JOIN memberships m ON m.id = r.membership_id
                WHERE r.session_id = $5 AND m.role = 'visitor' AND m.user_id IS NULL) < $6
         RETURNING id",
        session.club_id,
        request.display_name.as_str(),
        request.gender.unwrap_or(Gender::Unspecified) as Gender,
        now,
        session_id,
        MAX_GUEST_COUNT,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| {
        let message = format!("a session has at most {MAX_GUEST_COUNT} guests");
        AppError::conflict("guest_limit_reached", message)
    })?;
    let reply = admit_attendee(&mut transaction, &session, membership_id, now).await?;
    transaction.commit().await?;
    state.events.publish(session_id, EventKind::Replies);
    Ok(reply)
}
