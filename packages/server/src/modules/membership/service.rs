use uuid::Uuid;

use super::queries::create_member_not_found_error;
use super::schema::UpdateMemberRequest;
use crate::enums::Gender;
use crate::error::{AppError, AppResult};
use crate::state::AppState;

pub async fn update_member(
    state: &AppState,
    club_id: Uuid,
    membership_id: Uuid,
    request: UpdateMemberRequest,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let member = sqlx::query!(
        "SELECT user_id, games_played FROM memberships
         WHERE club_id = $1 AND id = $2 AND is_current_member FOR NO KEY UPDATE",
        club_id,
        membership_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| create_member_not_found_error(membership_id))?;

    if member.user_id.is_some() && (request.display_name.is_some() || request.gender.is_some()) {
        return Err(AppError::conflict(
            "member_has_account",
            "a user's name and gender come from their profile",
        ));
    }
    if member.games_played > 0 && request.starting_rating.is_some() {
        let message = format!(
            "startingRating is fixed after the first game; the member has {}",
            member.games_played
        );
        return Err(AppError::conflict("member_has_games", message));
    }
    sqlx::query!(
        "UPDATE memberships SET
             display_name = coalesce($2, display_name),
             gender = coalesce($3, gender),
             starting_rating = coalesce($4, starting_rating),
             rating = coalesce($4, rating)
         WHERE id = $1",
        membership_id,
        request.display_name.as_deref(),
        request.gender as Option<Gender>,
        request.starting_rating,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    state.events.publish_club_change(club_id);
    Ok(())
}
