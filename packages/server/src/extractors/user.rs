//! The signed-in user.

use std::ops::Deref;

use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use uuid::Uuid;

use crate::enums::{Gender, Language};
use crate::error::{AppError, AppResult};
use crate::player::is_pro_active;
use crate::state::AppState;
use crate::token::TokenHash;

#[derive(Clone, Debug)]
pub struct AuthUser {
    pub user_id: Uuid,
    pub token_hash: TokenHash,
    pub display_name: Option<String>,
    pub gender: Gender,
    pub language: Language,
    pub is_pro: bool,
}

/// A user with an active PRO entitlement.
pub struct ProUser(pub AuthUser);

impl AuthUser {
    /// The name for a new roster entry. The profile step replaces the placeholder in every club.
    pub fn get_roster_name(&self) -> &str {
        self.display_name
            .as_deref()
            .unwrap_or(self.language.select("名前未設定", "New member"))
    }
}

impl FromRequestParts<AppState> for AuthUser {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let token_hash = read_token_hash(parts)?;
        let now = state.now();
        let row = sqlx::query!(
            "SELECT u.id, u.display_name, u.gender, u.language, u.pro_expires_at
             FROM auth_tokens t JOIN users u ON u.id = t.user_id
             WHERE t.token_hash = $1 AND t.expires_at > $2",
            token_hash.as_bytes(),
            now,
        )
        .fetch_optional(&state.pool)
        .await?
        .ok_or_else(create_invalid_token_error)?;
        Ok(Self {
            user_id: row.id,
            token_hash,
            display_name: row.display_name,
            gender: row.gender,
            language: row.language,
            is_pro: is_pro_active(row.pro_expires_at, now),
        })
    }
}

impl FromRequestParts<AppState> for ProUser {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let user = AuthUser::from_request_parts(parts, state).await?;
        if !user.is_pro {
            return Err(AppError::forbidden(
                "pro_required",
                "the user has no active PRO entitlement",
            ));
        }
        Ok(Self(user))
    }
}

impl Deref for ProUser {
    type Target = AuthUser;

    fn deref(&self) -> &AuthUser {
        &self.0
    }
}

pub(super) fn read_token_hash(parts: &Parts) -> AppResult<TokenHash> {
    let header = parts
        .headers
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok());
    let token = header.and_then(|value| value.strip_prefix("Bearer "));
    token
        .map(TokenHash::from_plain)
        .ok_or_else(create_invalid_token_error)
}

pub(super) fn create_invalid_token_error() -> AppError {
    AppError::unauthorized(
        "unauthorized",
        "the bearer token is missing, unknown or expired",
    )
}
