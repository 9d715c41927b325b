//! A block ends pending applications. It leaves approved ones and past games as they are.

use uuid::Uuid;

use super::schema::BlockedClub;
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::modules::notification::content::NotificationContent;
use crate::modules::notification::service::{Notification, enqueue_notifications};
use crate::player::Player;
use crate::state::AppState;

pub async fn list_blocked_clubs(state: &AppState, user_id: Uuid) -> AppResult<Vec<BlockedClub>> {
    Ok(sqlx::query_as!(
        BlockedClub,
        "SELECT b.club_id, c.name FROM club_blocks b JOIN clubs c ON c.id = b.club_id
         WHERE b.user_id = $1 ORDER BY b.created_at DESC, b.club_id",
        user_id,
    )
    .fetch_all(&state.pool)
    .await?)
}

/// Only a public club can be blocked: the list of blocks would reveal a private club's name.
pub async fn block_club(state: &AppState, user_id: Uuid, club_id: Uuid) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "INSERT INTO club_blocks (user_id, club_id, created_at)
         SELECT $1, id, $3 FROM clubs WHERE id = $2 AND is_public
         ON CONFLICT (user_id, club_id) DO UPDATE SET created_at = excluded.created_at",
        user_id,
        club_id,
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        return Err(AppError::not_found(
            "listing_not_found",
            format!("club {club_id} is not public"),
        ));
    }
    let session_ids = sqlx::query_scalar!(
        "DELETE FROM replies r USING memberships m
         WHERE m.club_id = $2 AND m.user_id = $1 AND r.membership_id = m.id AND r.state = 'pending_visitor'
         RETURNING r.session_id",
        user_id,
        club_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    transaction.commit().await?;
    publish_reply_changes(state, &session_ids);
    Ok(())
}

pub async fn unblock_club(state: &AppState, user_id: Uuid, club_id: Uuid) -> AppResult<()> {
    sqlx::query!(
        "DELETE FROM club_blocks WHERE user_id = $1 AND club_id = $2",
        user_id,
        club_id
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

pub async fn list_blocked_applicants(state: &AppState, club_id: Uuid) -> AppResult<Vec<Player>> {
    let rows = sqlx::query_scalar!(
        r#"SELECT m.player AS "player!" FROM applicant_blocks b
           JOIN membership_players m ON m.club_id = b.club_id AND m.user_id = b.user_id
           WHERE b.club_id = $1 ORDER BY b.created_at DESC, b.user_id"#,
        club_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let now = state.now();
    Ok(rows.into_iter().map(|row| row.into_player(now)).collect())
}

/// The applicant gets ordinary rejections, and is not told of the block.
pub async fn block_applicant(
    state: &AppState,
    club_id: Uuid,
    membership_id: Uuid,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let result = sqlx::query!(
        "INSERT INTO applicant_blocks (club_id, user_id, created_at)
         SELECT club_id, user_id, $3 FROM memberships
         WHERE id = $2 AND club_id = $1 AND role = 'visitor' AND user_id IS NOT NULL
         ON CONFLICT (club_id, user_id) DO UPDATE SET created_at = excluded.created_at",
        club_id,
        membership_id,
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 0 {
        let message = format!("membership {membership_id} is not an applicant to club {club_id}");
        return Err(AppError::not_found("member_not_found", message));
    }
    let session_ids = sqlx::query_scalar!(
        "UPDATE replies r SET state = 'rejected', edited_at = $2 FROM club_sessions s
         WHERE r.membership_id = $1 AND r.state = 'pending_visitor'
           AND s.id = r.session_id AND s.status = 'open'
         RETURNING r.session_id",
        membership_id,
        now,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let rejections: Vec<_> = session_ids
        .iter()
        .map(|&session_id| Notification {
            membership_id,
            session_id: Some(session_id),
            content: NotificationContent::ApplicationRejected,
        })
        .collect();
    enqueue_notifications(&mut transaction, &rejections, now).await?;
    transaction.commit().await?;
    publish_reply_changes(state, &session_ids);
    Ok(())
}

pub async fn unblock_applicant(
    state: &AppState,
    club_id: Uuid,
    membership_id: Uuid,
) -> AppResult<()> {
    sqlx::query!(
        "DELETE FROM applicant_blocks b USING memberships m
         WHERE m.id = $2 AND m.club_id = $1 AND b.club_id = $1 AND b.user_id = m.user_id",
        club_id,
        membership_id,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn publish_reply_changes(state: &AppState, session_ids: &[Uuid]) {
    for &session_id in session_ids {
        state.events.publish(session_id, EventKind::Replies);
    }
}
