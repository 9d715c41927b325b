//! Emailed codes, which prove that the caller owns an address.

use std::net::IpAddr;

use anyhow::Context;
use chrono::TimeDelta;
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;

use crate::adapters::mailer::Email;
use crate::email_address::EmailAddress;
use crate::enums::Language;
use crate::error::{AppError, AppResult};
use crate::rate_limit::{RateLimit, RateLimitKind};
use crate::state::AppState;
use crate::text::normalize_code;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const MAX_ATTEMPTS_PER_CODE: i32 = 5;
const MAX_HOURLY_REQUESTS_PER_EMAIL: i64 = 10;
const MAX_HOURLY_FAILURES_PER_EMAIL: i64 = 20;

/// Emails a new code, which replaces the address's previous one. It never reads `users`, so known
/// and unknown addresses get the same response.
pub async fn send_code(
    state: &AppState,
    email: &EmailAddress,
    client_ip: IpAddr,
    language: Language,
) -> AppResult<()> {
    let now = state.now();
    let code = format!("{:08}", rand::random_range(0..100_000_000_u32));
    let ip_limit = RateLimit {
        kind: RateLimitKind::CodeRequestByIp,
        subject: &client_ip.to_string(),
        max_count: state.config.sign_in_rate_limit.into(),
    };

    let mut transaction = state.pool.begin().await?;
    for limit in [ip_limit, create_request_limit(email)] {
        limit.check(&mut transaction, now).await?;
        limit.record(&mut transaction, now).await?;
    }
    sqlx::query!(
        "INSERT INTO sign_in_codes (email, code_hmac, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET code_hmac = $2, expires_at = $3, attempt_count = 0",
        email.as_str(),
        calculate_hmac(state, email, &code)?,
        now + CODE_LIFETIME,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    state
        .adapters
        .mailer
        .send(compose_email(email, &code, language))
        .await
        .map_err(|error| {
            tracing::error!(%error, "cannot send a sign-in code");
            AppError::unavailable(
                "mail_unavailable",
                "the code could not be emailed; retry later",
            )
        })
}

/// Uses up the address's code if `input` matches it, and counts a failure otherwise.
pub async fn consume_code(
    state: &AppState,
    email: &EmailAddress,
    input: &str,
    client_ip: IpAddr,
) -> AppResult<()> {
    let now = state.now();
    let failure_limits = [
        RateLimit {
            kind: RateLimitKind::CodeFailureByIp,
            subject: &client_ip.to_string(),
            max_count: state.config.sign_in_rate_limit.into(),
        },
        RateLimit {
            kind: RateLimitKind::CodeFailureByEmail,
            subject: email.as_str(),
            max_count: MAX_HOURLY_FAILURES_PER_EMAIL,
        },
    ];

    let mut transaction = state.pool.begin().await?;
    for limit in &failure_limits {
        limit.check(&mut transaction, now).await?;
    }
    let deletion = sqlx::query!(
        "DELETE FROM sign_in_codes
         WHERE email = $1 AND code_hmac = $2 AND expires_at > $3 AND attempt_count < $4",
        email.as_str(),
        calculate_hmac(state, email, &normalize_code(input))?,
        now,
        MAX_ATTEMPTS_PER_CODE,
    )
    .execute(&mut *transaction)
    .await?;
    if deletion.rows_affected() == 1 {
        create_request_limit(email).reset(&mut transaction).await?;
        return Ok(transaction.commit().await?);
    }

    sqlx::query!(
        "UPDATE sign_in_codes SET attempt_count = attempt_count + 1 WHERE email = $1",
        email.as_str()
    )
    .execute(&mut *transaction)
    .await?;
    for limit in &failure_limits {
        limit.record(&mut transaction, now).await?;
    }
    // The failure must be committed although the request is refused.
    transaction.commit().await?;
    Err(AppError::unauthorized(
        "invalid_code",
        "the code is wrong, expired or out of attempts",
    ))
}

fn create_request_limit(email: &EmailAddress) -> RateLimit<'_> {
    RateLimit {
        kind: RateLimitKind::CodeRequestByEmail,
        subject: email.as_str(),
        max_count: MAX_HOURLY_REQUESTS_PER_EMAIL,
    }
}

/// Eight digits are too few for a plain hash, which a leaked database would let anyone reverse.
fn calculate_hmac(state: &AppState, email: &EmailAddress, code: &str) -> AppResult<Vec<u8>> {
    let mut hmac = Hmac::<Sha256>::new_from_slice(state.config.secret_key.as_bytes())
        .context("SECRET_KEY is not an HMAC key")?;
    hmac.update(format!("{}:{code}", email.as_str()).as_bytes());
    Ok(hmac.finalize().into_bytes().to_vec())
}

fn compose_email(email: &EmailAddress, code: &str, language: Language) -> Email {
    let minutes = CODE_LIFETIME.num_minutes();
    Email {
        to: email.as_str().to_owned(),
        subject: language.select("はねわの確認コード", "Your Hanewa code").to_owned(),
        body: language.select(
            format!("確認コード: {code}\n\n{minutes}分以内に入力してください。このコードは誰にも教えないでください。\nお心当たりがない場合は、このメールを破棄してください。\n"),
            format!("Your code: {code}\n\nEnter it within {minutes} minutes, and do not share it with anyone.\nIf you did not ask for it, you can ignore this email.\n"),
        ),
    }
}
