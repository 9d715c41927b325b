//! The inputs of the next rounds. Changing one marks planned rounds as stale and replans nothing.

use uuid::Uuid;

use super::schema::{
    PairingMode, PairingPriority, SetAvailabilityRequest, UpdatePairingSettingsRequest,
};
use crate::db::{lock_session, resolve_membership_id};
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::extractors::{SessionOrganiser, require_organiser_tools};
use crate::state::AppState;

pub async fn update_pairing_settings(
    state: &AppState,
    organiser: &SessionOrganiser,
    request: UpdatePairingSettingsRequest,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    // Lock order: the club, then the session.
    if let Some(priority) = request.priority {
        require_organiser_tools(&mut *transaction, organiser.club_id, state.now()).await?;
        sqlx::query!(
            "UPDATE clubs SET pairing_priority = $2 WHERE id = $1",
            organiser.club_id,
            priority as PairingPriority
        )
        .execute(&mut *transaction)
        .await?;
    }
    if let Some(mode) = request.mode {
        sqlx::query!(
            "UPDATE club_sessions SET pairing_mode = $2 WHERE id = $1",
            organiser.session_id,
            mode as PairingMode
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    Ok(())
}

pub async fn set_availability(
    state: &AppState,
    organiser: &SessionOrganiser,
    membership_id: Uuid,
    request: SetAvailabilityRequest,
) -> AppResult<()> {
    if let (Some(arrival_time), Some(departure_time)) =
        (request.arrival_time, request.departure_time)
        && departure_time <= arrival_time
    {
        let message = "departureTime must be after arrivalTime";
        return Err(AppError::invalid_field(
            "departureTime",
            "before_arrival",
            message,
        ));
    }
    let mut transaction = state.pool.begin().await?;
    lock_session(&mut transaction, organiser.session_id).await?;
    let membership_id =
        resolve_membership_id(&mut transaction, organiser.club_id, membership_id).await?;
    let result = sqlx::query!(
        "UPDATE replies SET arrival_time = $3, departure_time = $4, is_on_break = $5
         WHERE session_id = $1 AND membership_id = $2 AND state = 'attending'",
        organiser.session_id,
        membership_id,
        request.arrival_time.map(|time| time.0),
        request.departure_time.map(|time| time.0),
        request.is_on_break,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(AppError::conflict(
            "player_not_attending",
            format!("membership {membership_id} is not attending"),
        ));
    }
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    Ok(())
}
