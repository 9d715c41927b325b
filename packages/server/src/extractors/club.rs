//! The caller's role in the club that `{clubId}` names.

use std::ops::Deref;

use anyhow::Context;
use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use sqlx::PgExecutor;
use uuid::Uuid;

use super::connected::Connected;
use super::input::find_path_id;
use super::user::{create_invalid_token_error, read_token_hash};
use crate::club_time::parse_time_zone;
use crate::enums::{Language, MemberRole};
use crate::error::{AppError, AppResult};
use crate::player::is_pro_active;
use crate::state::AppState;

/// A current member of the club. Visitors and former members are refused.
#[derive(Clone, Debug)]
pub struct ClubMember {
    pub user_id: Uuid,
    pub language: Language,
    pub club_id: Uuid,
    pub membership_id: Uuid,
    pub role: MemberRole,
    pub hide_ratings: bool,
    pub time_zone: Tz,
}

/// The club's owner or one of its admins.
pub struct ClubOrganiser(pub ClubMember);

pub struct ClubOwner(pub ClubMember);

/// An organiser of a club that has the PRO organiser tools.
pub struct ProOrganiser(pub ClubMember);

impl FromRequestParts<AppState> for Connected<ClubMember> {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let token_hash = read_token_hash(parts)?;
        let club_id = find_path_id(parts, "clubId")
            .await?
            .context("the route has no {clubId}")?;
        let mut connection = state.pool.acquire().await?;
        let row = sqlx::query!(
            r#"SELECT u.id, u.language, m.id AS "membership_id?", m.role AS "role?",
                      c.hide_ratings AS "hide_ratings?", c.time_zone AS "time_zone?"
               FROM auth_tokens t
               JOIN users u ON u.id = t.user_id
               LEFT JOIN memberships m ON m.club_id = $3 AND m.user_id = u.id AND m.is_current_member
               LEFT JOIN clubs c ON c.id = $3
               WHERE t.token_hash = $1 AND t.expires_at > $2"#,
            token_hash.as_bytes(),
            state.now(),
            club_id,
        )
        .fetch_optional(&mut *connection)
        .await?
        .ok_or_else(create_invalid_token_error)?;

        let (Some(membership_id), Some(role), Some(hide_ratings), Some(time_zone)) =
            (row.membership_id, row.role, row.hide_ratings, row.time_zone)
        else {
            return Err(create_not_a_member_error());
        };
        let member = ClubMember {
            user_id: row.id,
            language: row.language,
            club_id,
            membership_id,
            role,
            hide_ratings,
            time_zone: parse_time_zone(&time_zone)?,
        };
        Ok(Self(member, connection))
    }
}

impl FromRequestParts<AppState> for ClubMember {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        Ok(Connected::<Self>::from_request_parts(parts, state).await?.0)
    }
}

impl FromRequestParts<AppState> for ClubOrganiser {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let member = ClubMember::from_request_parts(parts, state).await?;
        require_organiser(member.role)?;
        Ok(Self(member))
    }
}

impl FromRequestParts<AppState> for ClubOwner {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let member = ClubMember::from_request_parts(parts, state).await?;
        if member.role != MemberRole::Owner {
            return Err(AppError::forbidden(
                "owner_required",
                "the user is not the club's owner",
            ));
        }
        Ok(Self(member))
    }
}

impl FromRequestParts<AppState> for ProOrganiser {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let ClubOrganiser(member) = ClubOrganiser::from_request_parts(parts, state).await?;
        require_organiser_tools(&state.pool, member.club_id, state.now()).await?;
        Ok(Self(member))
    }
}

impl Deref for ClubOrganiser {
    type Target = ClubMember;

    fn deref(&self) -> &ClubMember {
        &self.0
    }
}

impl Deref for ClubOwner {
    type Target = ClubMember;

    fn deref(&self) -> &ClubMember {
        &self.0
    }
}

impl Deref for ProOrganiser {
    type Target = ClubMember;

    fn deref(&self) -> &ClubMember {
        &self.0
    }
}

/// Refuses unless an organiser of `club_id` has active PRO and has chosen that club.
pub async fn require_organiser_tools(
    executor: impl PgExecutor<'_>,
    club_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let expires_at = sqlx::query_scalar!(
        "SELECT expires_at FROM club_entitlements WHERE club_id = $1",
        club_id
    )
    .fetch_optional(executor)
    .await?;
    if !is_pro_active(expires_at.flatten(), now) {
        let message = format!("club {club_id} does not have the PRO organiser tools");
        return Err(AppError::forbidden("pro_required", message));
    }
    Ok(())
}

pub(super) fn require_organiser(role: MemberRole) -> AppResult<()> {
    if !role.is_organiser() {
        return Err(AppError::forbidden(
            "organiser_required",
            "the user is not an organiser of the club",
        ));
    }
    Ok(())
}

pub(super) fn create_not_a_member_error() -> AppError {
    AppError::forbidden("not_a_member", "the user is not a member of the club")
}
