use axum::http::StatusCode;
use uuid::Uuid;

use super::queries::{LinkHolder, is_attending_with_waitlist};
use super::schema::{ReplyForm, ReplyLink, ReplyLinkStatus};
use crate::db::lock_session;
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::modules::membership::queries::{lock_club, require_name_only_member};
use crate::modules::reply::schema::ReplyChoice;
use crate::modules::reply::service::{ReplyChange, set_reply};
use crate::state::AppState;
use crate::token::PlainToken;

pub enum ReplyOutcome {
    Saved,
    NeedsConfirmation,
    /// The session has started, or is closed or cancelled.
    Closed,
}

pub async fn create_link(
    state: &AppState,
    club_id: Uuid,
    membership_id: Uuid,
) -> AppResult<ReplyLink> {
    let token = PlainToken::generate();
    let token_hash = token.hash();
    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, club_id).await?;
    require_name_only_member(&mut *transaction, club_id, membership_id).await?;
    sqlx::query!(
        "INSERT INTO reply_links (token_hash, membership_id) VALUES ($1, $2)",
        token_hash.as_bytes(),
        membership_id
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(ReplyLink {
        url: state
            .config
            .build_url(&format!("/reply/{}", token.expose())),
    })
}

pub async fn get_link_status(
    state: &AppState,
    club_id: Uuid,
    membership_id: Uuid,
) -> AppResult<ReplyLinkStatus> {
    require_name_only_member(&state.pool, club_id, membership_id).await?;
    Ok(sqlx::query_as!(
        ReplyLinkStatus,
        r#"SELECT EXISTS (SELECT FROM reply_links WHERE membership_id = $1) AS "is_active!""#,
        membership_id,
    )
    .fetch_one(&state.pool)
    .await?)
}

pub async fn revoke_links(state: &AppState, club_id: Uuid, membership_id: Uuid) -> AppResult<()> {
    require_name_only_member(&state.pool, club_id, membership_id).await?;
    sqlx::query!(
        "DELETE FROM reply_links WHERE membership_id = $1",
        membership_id
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Replies under the rules of a member who uses the app.
pub async fn submit_reply(
    state: &AppState,
    holder: &LinkHolder,
    form: ReplyForm,
) -> AppResult<ReplyOutcome> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let session = lock_session(&mut transaction, form.session_id).await?;
    if session.club_id != holder.club_id {
        return Err(AppError::not_found(
            "not_found",
            format!("session {} does not exist", session.id),
        ));
    }
    let is_unconfirmed_decline =
        !matches!(form.state, ReplyChoice::Attending) && !form.is_confirmed;
    if is_unconfirmed_decline
        && now < session.starts_at
        && is_attending_with_waitlist(&mut *transaction, session.id, holder.membership_id).await?
    {
        return Ok(ReplyOutcome::NeedsConfirmation);
    }

    let change = ReplyChange {
        membership_id: holder.membership_id,
        choice: form.state,
        is_by_organiser: false,
        edited_at: now,
    };
    match set_reply(&mut transaction, &session, change, now).await {
        Err(AppError::Refused(StatusCode::CONFLICT, _)) => return Ok(ReplyOutcome::Closed),
        result => result?,
    }
    transaction.commit().await?;
    state.events.publish(session.id, EventKind::Replies);
    Ok(ReplyOutcome::Saved)
}
