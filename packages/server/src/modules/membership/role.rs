use uuid::Uuid;

use super::queries::{get_member_status, lock_club};
use super::schema::AssignableRole;
use crate::enums::MemberRole;
use crate::error::{AppError, AppResult};
use crate::extractors::ClubOwner;
use crate::state::AppState;

/// Invariant: the club has exactly one owner, and every organiser has an account.
pub async fn set_role(
    state: &AppState,
    owner: &ClubOwner,
    membership_id: Uuid,
    role: AssignableRole,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, owner.club_id).await?;
    // A concurrent transfer may have committed since the extractor read the role.
    let caller = get_member_status(&mut *transaction, owner.club_id, owner.membership_id).await?;
    if caller.role != MemberRole::Owner {
        return Err(AppError::forbidden(
            "owner_required",
            "the user is no longer the club's owner",
        ));
    }
    let target = get_member_status(&mut *transaction, owner.club_id, membership_id).await?;
    if target.role == MemberRole::Owner {
        return Err(create_sole_owner_error());
    }
    if target.user_id.is_none() && role != AssignableRole::Member {
        return Err(AppError::conflict(
            "account_required",
            "a name-only member cannot be an organiser",
        ));
    }

    if role == AssignableRole::Owner {
        sqlx::query!(
            "UPDATE memberships SET role = 'admin' WHERE id = $1",
            owner.membership_id
        )
        .execute(&mut *transaction)
        .await?;
    }
    let role = match role {
        AssignableRole::Owner => MemberRole::Owner,
        AssignableRole::Admin => MemberRole::Admin,
        AssignableRole::Member => MemberRole::Member,
    };
    sqlx::query!(
        "UPDATE memberships SET role = $2 WHERE id = $1",
        membership_id,
        role as MemberRole
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    state.events.publish_club_change(owner.club_id);
    Ok(())
}

pub fn create_sole_owner_error() -> AppError {
    AppError::conflict(
        "ownership_transfer_required",
        "the owner must first transfer ownership or delete the club",
    )
}
