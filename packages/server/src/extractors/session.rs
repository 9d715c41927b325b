//! The caller's access to the session that `{sessionId}`, `{roundId}` or `{gameId}` names.

use std::ops::Deref;

use anyhow::Context;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::club::{create_not_a_member_error, require_organiser};
use super::connected::Connected;
use super::input::find_path_id;
use super::user::{create_invalid_token_error, read_token_hash};
use crate::club_time::parse_time_zone;
use crate::enums::{MemberRole, ReplyState};
use crate::error::{AppError, AppResult};
use crate::player::is_pro_active;
use crate::state::AppState;
use crate::token::TokenHash;

/// A current member of the session's club, or a visitor who has applied to the session.
#[derive(Clone, Debug)]
pub struct SessionViewer {
    pub user_id: Uuid,
    pub is_pro: bool,
    pub session_id: Uuid,
    pub club_id: Uuid,
    pub membership_id: Uuid,
    pub role: MemberRole,
    /// The caller's own reply.
    pub reply_state: Option<ReplyState>,
    pub hide_ratings: bool,
    pub time_zone: Tz,
}

/// A current member, or a visitor whom an organiser has approved.
pub struct SessionParticipant(pub SessionViewer);

pub struct SessionOrganiser(pub SessionViewer);

impl SessionViewer {
    pub async fn authorize(
        executor: impl PgExecutor<'_>,
        token_hash: TokenHash,
        session_id: Uuid,
        now: DateTime<Utc>,
    ) -> AppResult<Self> {
        let row = sqlx::query!(
            r#"SELECT t.user_id, m.pro_expires_at, s.club_id AS "club_id?",
                      c.hide_ratings AS "hide_ratings?", c.time_zone AS "time_zone?",
                      m.id AS "membership_id?", m.role AS "role?", r.state AS "reply_state?"
               FROM auth_tokens t
               LEFT JOIN club_sessions s ON s.id = $3
               LEFT JOIN clubs c ON c.id = s.club_id
               LEFT JOIN memberships m ON m.club_id = s.club_id AND m.user_id = t.user_id AND m.left_at IS NULL
               LEFT JOIN replies r ON r.session_id = $3 AND r.membership_id = m.id
                   AND (m.is_current_member OR r.is_application)
               WHERE t.token_hash = $1 AND t.expires_at > $2"#,
            token_hash.as_bytes(),
            now,
            session_id,
        )
        .fetch_optional(executor)
        .await?
        .ok_or_else(create_invalid_token_error)?;

        let (Some(club_id), Some(hide_ratings), Some(time_zone)) =
            (row.club_id, row.hide_ratings, row.time_zone)
        else {
            return Err(AppError::not_found(
                "not_found",
                "the session, round or game does not exist",
            ));
        };
        let (Some(membership_id), Some(role)) = (row.membership_id, row.role) else {
            return Err(create_not_a_member_error());
        };
        if role == MemberRole::Visitor && row.reply_state.is_none() {
            return Err(create_not_a_member_error());
        }
        Ok(Self {
            user_id: row.user_id,
            is_pro: is_pro_active(row.pro_expires_at, now),
            session_id,
            club_id,
            membership_id,
            role,
            reply_state: row.reply_state,
            hide_ratings,
            time_zone: parse_time_zone(&time_zone)?,
        })
    }

    /// Whether the caller may see the attendees and the board.
    pub fn is_participant(&self) -> bool {
        self.role != MemberRole::Visitor
            || matches!(
                self.reply_state,
                Some(ReplyState::Attending | ReplyState::Waitlisted)
            )
    }

    pub fn into_participant(self) -> AppResult<SessionParticipant> {
        if !self.is_participant() {
            return Err(AppError::forbidden(
                "approval_required",
                "the visitor is not approved for the session",
            ));
        }
        Ok(SessionParticipant(self))
    }
}

impl FromRequestParts<AppState> for Connected<SessionViewer> {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let token_hash = read_token_hash(parts)?;
        let mut connection = state.pool.acquire().await?;
        // The nil id matches no session, so the token is checked before a 404 is returned.
        let session_id = find_session_id(parts, &mut connection)
            .await?
            .unwrap_or(Uuid::nil());
        let viewer =
            SessionViewer::authorize(&mut *connection, token_hash, session_id, state.now()).await?;
        Ok(Self(viewer, connection))
    }
}

impl FromRequestParts<AppState> for Connected<SessionParticipant> {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let Connected(viewer, connection) =
            Connected::<SessionViewer>::from_request_parts(parts, state).await?;
        Ok(Self(viewer.into_participant()?, connection))
    }
}

impl FromRequestParts<AppState> for SessionViewer {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        Ok(Connected::<Self>::from_request_parts(parts, state).await?.0)
    }
}

impl FromRequestParts<AppState> for SessionParticipant {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        Ok(Connected::<Self>::from_request_parts(parts, state).await?.0)
    }
}

impl FromRequestParts<AppState> for SessionOrganiser {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let viewer = SessionViewer::from_request_parts(parts, state).await?;
        require_organiser(viewer.role)?;
        Ok(Self(viewer))
    }
}

impl Deref for SessionParticipant {
    type Target = SessionViewer;

    fn deref(&self) -> &SessionViewer {
        &self.0
    }
}

impl Deref for SessionOrganiser {
    type Target = SessionViewer;

    fn deref(&self) -> &SessionViewer {
        &self.0
    }
}

async fn find_session_id(
    parts: &mut Parts,
    connection: &mut PgConnection,
) -> AppResult<Option<Uuid>> {
    if let Some(session_id) = find_path_id(parts, "sessionId").await? {
        return Ok(Some(session_id));
    }
    if let Some(round_id) = find_path_id(parts, "roundId").await? {
        let query = sqlx::query_scalar!("SELECT session_id FROM rounds WHERE id = $1", round_id);
        return Ok(query.fetch_optional(connection).await?);
    }
    let game_id = find_path_id(parts, "gameId")
        .await?
        .context("the route has no {sessionId}, {roundId} or {gameId}")?;
    let query = sqlx::query_scalar!("SELECT session_id FROM games WHERE id = $1", game_id);
    Ok(query.fetch_optional(connection).await?)
}
