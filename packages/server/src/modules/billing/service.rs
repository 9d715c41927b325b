use chrono::{DateTime, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::schema::ProStatus;
use crate::adapters::entitlement::Entitlement;
use crate::email_address::EmailAddress;
use crate::error::{AppError, AppResult};
use crate::player::is_pro_active;
use crate::state::AppState;

pub(super) async fn apply_receipt(
    state: &AppState,
    user_id: Uuid,
    receipt: &str,
) -> AppResult<ProStatus> {
    let entitlement = verify_receipt(state, receipt).await?;

    let mut transaction = state.pool.begin().await?;
    // An expiry that no subscription accounts for is an operator's grant, which a receipt may
    // extend but not shorten.
    let granted_until = sqlx::query_scalar!(
        "SELECT nullif(pro_expires_at, (SELECT max(expires_at) FROM subscriptions WHERE user_id = $1))
         FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(|| AppError::unauthorized("unauthorized", "the account was deleted"))?;

    let upsert = sqlx::query!(
        "INSERT INTO subscriptions (id, user_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (id) DO UPDATE SET expires_at = $3 WHERE subscriptions.user_id = $2",
        entitlement.subscription_id,
        user_id,
        entitlement.expires_at,
    )
    .execute(&mut *transaction)
    .await?;
    if upsert.rows_affected() == 0 {
        return Err(AppError::conflict(
            "receipt_in_use",
            "the receipt's subscription belongs to another account",
        ));
    }

    let pro_expires_at = sqlx::query_scalar!(
        "UPDATE users
         SET pro_expires_at = greatest($2, (SELECT max(expires_at) FROM subscriptions WHERE user_id = $1))
         WHERE id = $1 RETURNING pro_expires_at",
        user_id,
        granted_until,
    )
    .fetch_one(&mut *transaction)
    .await?;
    transaction.commit().await?;

    Ok(ProStatus {
        is_pro: is_pro_active(pro_expires_at, state.now()),
        pro_expires_at,
    })
}

async fn verify_receipt(state: &AppState, receipt: &str) -> AppResult<Entitlement> {
    let Some(verifier) = &state.adapters.entitlement_verifier else {
        return Err(AppError::conflict(
            "billing_unavailable",
            "this server has no EntitlementVerifier",
        ));
    };
    verifier
        .verify_receipt(receipt)
        .await
        .map_err(|error| {
            tracing::error!(%error, "cannot verify a receipt");
            AppError::unavailable("unavailable", "the store did not answer; retry later")
        })?
        .ok_or_else(|| {
            AppError::unprocessable(
                "invalid_receipt",
                "the store does not recognise the receipt",
            )
        })
}

/// Sets a user's PRO expiry on an operator's behalf. An `expires_at` in the past revokes PRO.
pub async fn grant_pro(pool: &PgPool, email: &str, expires_at: DateTime<Utc>) -> AppResult<()> {
    let email = EmailAddress::parse(email)?;
    let update = sqlx::query!(
        "UPDATE users SET pro_expires_at = $2 WHERE email = $1",
        email.as_str(),
        expires_at
    )
    .execute(pool)
    .await?;
    if update.rows_affected() == 0 {
        return Err(AppError::not_found(
            "not_found",
            format!("no user has the email {}", email.as_str()),
        ));
    }
    Ok(())
}
