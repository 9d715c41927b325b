//! The one club that gets a subscriber's organiser tools.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::{AppError, AppResult};
use crate::player::is_pro_active;

const LOCK_DURATION: TimeDelta = TimeDelta::days(30);

/// The end of the lock on the choice, or `None` when it can change now. Leaving or deleting the
/// club clears `pro_club_id`, which releases the lock.
pub fn get_changeable_at(
    pro_club_id: Option<Uuid>,
    chosen_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    let changeable_at = pro_club_id.and(chosen_at)? + LOCK_DURATION;
    (changeable_at > now).then_some(changeable_at)
}

/// Choosing the current PRO club again changes nothing, and does not restart the lock.
pub async fn choose_pro_club(
    connection: &mut PgConnection,
    user_id: Uuid,
    club_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let user = sqlx::query!(
        r#"SELECT pro_expires_at, pro_club_id, pro_club_chosen_at,
                  EXISTS (
                      SELECT FROM memberships
                      WHERE club_id = $2 AND user_id = $1 AND is_current_member AND role IN ('owner', 'admin')
                  ) AS "is_organiser!"
           FROM users WHERE id = $1 FOR NO KEY UPDATE"#,
        user_id,
        club_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| AppError::unauthorized("unauthorized", "the account was deleted"))?;

    if user.pro_club_id == Some(club_id) {
        return Ok(());
    }
    if !is_pro_active(user.pro_expires_at, now) {
        return Err(AppError::forbidden(
            "pro_required",
            "proClubId needs an active PRO entitlement",
        ));
    }
    if !user.is_organiser {
        let message = format!("the user is not an organiser of proClubId {club_id}");
        return Err(AppError::forbidden("pro_club_not_organised", message));
    }
    if let Some(changeable_at) = get_changeable_at(user.pro_club_id, user.pro_club_chosen_at, now) {
        let message = format!(
            "proClubId can change once in {} days, next at {changeable_at}",
            LOCK_DURATION.num_days()
        );
        return Err(AppError::conflict("pro_club_locked", message));
    }

    sqlx::query!(
        "UPDATE users SET pro_club_id = $2, pro_club_chosen_at = $3 WHERE id = $1",
        user_id,
        club_id,
        now
    )
    .execute(connection)
    .await?;
    Ok(())
}
