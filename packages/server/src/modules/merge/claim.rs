use sqlx::PgConnection;
use uuid::Uuid;

use super::schema::{Claim, MergeRequest};
use super::service::merge_entries;
use crate::error::{AppError, AppResult};
use crate::extractors::ClubMember;
use crate::modules::membership::queries::{get_member_status, lock_club, require_name_only_member};
use crate::modules::notification::content::NotificationContent;
use crate::modules::notification::service::{notify_members, notify_organisers};
use crate::state::AppState;

/// An organiser sees every open claim, and a member only their own.
pub async fn list_claims(state: &AppState, viewer: &ClubMember) -> AppResult<Vec<Claim>> {
    let rows = sqlx::query!(
        r#"SELECT claimant.player AS "claimant!", claimed.player AS "claimed!"
           FROM membership_claims c
           JOIN membership_players claimant ON claimant.id = c.claimant_id
           JOIN membership_players claimed ON claimed.id = c.claimed_id
           WHERE c.club_id = $1 AND ($2 OR c.claimant_id = $3)
           ORDER BY c.created_at, c.claimant_id"#,
        viewer.club_id,
        viewer.role.is_organiser(),
        viewer.membership_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let now = state.now();
    let claims = rows.into_iter().map(|row| Claim {
        claimant: row.claimant.into_player(now),
        claimed: row.claimed.into_player(now),
    });
    Ok(claims.collect())
}

/// Replaces the member's earlier claim. Repeating a claim notifies nobody again.
pub async fn submit_claim(
    state: &AppState,
    member: &ClubMember,
    claimed_id: Uuid,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, member.club_id).await?;
    let claimant =
        get_member_status(&mut *transaction, member.club_id, member.membership_id).await?;
    require_name_only_member(&mut *transaction, member.club_id, claimed_id).await?;
    let result = sqlx::query!(
        "INSERT INTO membership_claims AS c (claimant_id, claimed_id, club_id, created_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (claimant_id) DO UPDATE SET claimed_id = $2, created_at = $4 WHERE c.claimed_id <> $2",
        member.membership_id,
        claimed_id,
        member.club_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() > 0 {
        let content = NotificationContent::ClaimRequested {
            name: claimant.display_name,
        };
        notify_organisers(&mut transaction, member.club_id, None, content, now).await?;
    }
    transaction.commit().await?;
    Ok(())
}

/// `claimed_id` is the entry that the organiser saw, since the claimant may have picked another since.
pub async fn approve_claim(
    state: &AppState,
    club_id: Uuid,
    claimant_id: Uuid,
    claimed_id: Uuid,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, club_id).await?;
    if take_claim(&mut transaction, club_id, claimant_id).await? != claimed_id {
        return Err(create_claim_not_found_error(claimant_id));
    }
    let entries = MergeRequest {
        kept_id: claimant_id,
        retired_id: claimed_id,
    };
    merge_entries(&mut transaction, club_id, entries, now).await?;
    notify_members(
        &mut transaction,
        &[claimant_id],
        None,
        NotificationContent::ClaimApproved,
        now,
    )
    .await?;
    transaction.commit().await?;
    state.events.publish_club_change(club_id);
    Ok(())
}

/// An organiser declines a claim, or the claimant withdraws it.
pub async fn delete_claim(
    state: &AppState,
    member: &ClubMember,
    claimant_id: Uuid,
) -> AppResult<()> {
    if claimant_id != member.membership_id && !member.role.is_organiser() {
        return Err(AppError::forbidden(
            "organiser_required",
            "only an organiser can decline the claim of another member",
        ));
    }
    take_claim(
        &mut *state.pool.acquire().await?,
        member.club_id,
        claimant_id,
    )
    .await?;
    Ok(())
}

/// Deletes the claim and returns the entry that it named.
async fn take_claim(
    connection: &mut PgConnection,
    club_id: Uuid,
    claimant_id: Uuid,
) -> AppResult<Uuid> {
    sqlx::query_scalar!(
        "DELETE FROM membership_claims WHERE club_id = $1 AND claimant_id = $2 RETURNING claimed_id",
        club_id,
        claimant_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| create_claim_not_found_error(claimant_id))
}

fn create_claim_not_found_error(claimant_id: Uuid) -> AppError {
    AppError::not_found(
        "claim_not_found",
        format!("membership {claimant_id} has no such claim"),
    )
}
