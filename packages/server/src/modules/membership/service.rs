use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::{
    create_has_account_error, create_member_not_found_error, get_member_status, lock_club,
};
use super::role::create_sole_owner_error;
use super::schema::UpdateMemberRequest;
use crate::enums::{Gender, MemberRole};
use crate::error::{AppError, AppResult};
use crate::extractors::ClubMember;
use crate::modules::reply::service::delete_upcoming_replies;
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
        return Err(create_has_account_error(membership_id));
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

/// Removes `membership_id`, which is the caller's own when they leave. The route checks that only
/// an organiser removes someone else.
pub async fn remove_member(
    state: &AppState,
    caller: &ClubMember,
    membership_id: Uuid,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, caller.club_id).await?;
    let target = get_member_status(&mut *transaction, caller.club_id, membership_id).await?;
    if target.role == MemberRole::Owner {
        return Err(create_sole_owner_error());
    }
    if target.role == MemberRole::Admin
        && caller.role != MemberRole::Owner
        && membership_id != caller.membership_id
    {
        return Err(AppError::forbidden(
            "owner_required",
            "only the owner can remove an admin",
        ));
    }
    remove_memberships(&mut transaction, &[membership_id], state.now()).await?;
    transaction.commit().await?;
    state.events.publish_club_change(caller.club_id);
    Ok(())
}

/// Takes entries off their rosters and withdraws their replies; their history stays. None may be an
/// owner. After the commit, publish a club change, which closes their sockets.
pub async fn remove_memberships(
    connection: &mut PgConnection,
    membership_ids: &[Uuid],
    now: DateTime<Utc>,
) -> AppResult<()> {
    delete_upcoming_replies(connection, membership_ids, now).await?;
    sqlx::query!(
        "WITH removed AS (
             UPDATE memberships SET
                 left_at = coalesce(left_at, $2),
                 role = CASE WHEN role = 'admin' THEN 'member' ELSE role END
             WHERE id = ANY ($1)
             RETURNING club_id, user_id
         ), revoked_links AS (
             DELETE FROM reply_links WHERE membership_id = ANY ($1)
         ), dropped_claims AS (
             DELETE FROM membership_claims WHERE claimant_id = ANY ($1) OR claimed_id = ANY ($1)
         )
         UPDATE users u SET pro_club_id = NULL, pro_club_chosen_at = NULL
         FROM removed WHERE u.id = removed.user_id AND u.pro_club_id = removed.club_id",
        membership_ids,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
