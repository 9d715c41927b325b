use std::net::IpAddr;

use super::code::consume_code;
use super::schema::SignInResponse;
use crate::avatar::Avatar;
use crate::email_address::EmailAddress;
use crate::enums::Language;
use crate::error::AppResult;
use crate::extractors::AuthUser;
use crate::modules::account::service::get_account;
use crate::state::AppState;
use crate::token::{AUTH_TOKEN_LIFETIME, PlainToken};

/// Exchanges a code for a token, and creates the account at its first sign-in.
pub(super) async fn sign_in(
    state: &AppState,
    email: &EmailAddress,
    code: &str,
    client_ip: IpAddr,
    language: Language,
) -> AppResult<SignInResponse> {
    consume_code(state, email, code, client_ip).await?;

    let now = state.now();
    let token = PlainToken::generate();
    let token_hash = token.hash();
    let user_id = sqlx::query_scalar!(
        "WITH account AS (
             INSERT INTO users (email, avatar, language, created_at) VALUES ($1, $2, $3, $4)
             ON CONFLICT (email) DO UPDATE SET email = excluded.email
             RETURNING id
         )
         INSERT INTO auth_tokens (token_hash, user_id, expires_at) SELECT $5, id, $6 FROM account
         RETURNING user_id",
        email.as_str(),
        Avatar::default().encode(),
        language as Language,
        now,
        token_hash.as_bytes(),
        now + AUTH_TOKEN_LIFETIME,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(SignInResponse {
        token: token.expose(),
        user: get_account(state, user_id).await?,
    })
}

pub(super) async fn sign_out(state: &AppState, user: &AuthUser) -> AppResult<()> {
    sqlx::query!(
        "DELETE FROM auth_tokens WHERE token_hash = $1",
        user.token_hash.as_bytes()
    )
    .execute(&state.pool)
    .await?;
    state.events.publish_user_change(user.user_id);
    Ok(())
}
