use uuid::Uuid;

use crate::enums::MemberRole;
use crate::error::{AppError, AppResult};
use crate::extractors::AuthUser;
use crate::modules::membership::admission::{admit_user, check_club_limit, check_member_limit};
use crate::modules::membership::queries::lock_club;
use crate::rate_limit::{RateLimit, RateLimitKind};
use crate::state::AppState;
use crate::text::normalize_code;

const MAX_FAILURES_PER_HOUR: i64 = 20;

/// Returns the club's id. Joining a club again changes nothing.
pub async fn join_club(state: &AppState, user: &AuthUser, invite_code: &str) -> AppResult<Uuid> {
    let now = state.now();
    let failure_limit = RateLimit {
        kind: RateLimitKind::InviteFailureByUser,
        subject: &user.user_id.to_string(),
        max_count: MAX_FAILURES_PER_HOUR,
    };
    let mut transaction = state.pool.begin().await?;
    failure_limit.check(&mut transaction, now).await?;

    let club_id = sqlx::query_scalar!(
        "SELECT id FROM clubs WHERE invite_code = $1",
        normalize_code(invite_code)
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(club_id) = club_id else {
        failure_limit.record(&mut transaction, now).await?;
        transaction.commit().await?;
        return Err(AppError::not_found(
            "invite_code_not_found",
            "Code not found",
        ));
    };

    check_club_limit(&mut transaction, user.user_id, Some(club_id)).await?;
    lock_club(&mut transaction, club_id).await?;
    if let Some(membership_id) =
        admit_user(&mut transaction, club_id, user, MemberRole::Member, now).await?
    {
        check_member_limit(&mut transaction, club_id).await?;
        // A member replies directly, so their applications as a visitor no longer apply.
        sqlx::query!(
            "DELETE FROM replies WHERE membership_id = $1 AND state IN ('pending_visitor', 'rejected')",
            membership_id,
        )
        .execute(&mut *transaction)
        .await?;
    }
    transaction.commit().await?;
    state.events.publish_club_change(club_id);
    Ok(club_id)
}
