use sqlx::PgConnection;
use uuid::Uuid;

use crate::email_address::EmailAddress;
use crate::enums::Language;
use crate::error::{AppError, AppResult};
use crate::modules::membership::service::remove_memberships;
use crate::state::AppState;

/// `language` selects the placeholder name that the user's history keeps.
pub(super) async fn delete_account(
    state: &AppState,
    user_id: Uuid,
    language: Language,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    // With the clubs locked, nobody can transfer one to the user after the ownership check.
    let club_ids = sqlx::query_scalar!(
        "SELECT id FROM clubs WHERE id IN (SELECT club_id FROM memberships WHERE user_id = $1)
         ORDER BY id FOR NO KEY UPDATE",
        user_id,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let membership_ids =
        sqlx::query_scalar!("SELECT id FROM memberships WHERE user_id = $1", user_id)
            .fetch_all(&mut *transaction)
            .await?;
    remove_memberships(&mut transaction, &membership_ids, now).await?;

    // This lock blocks new memberships, so the user cannot create a club after the check either.
    sqlx::query!("SELECT FROM users WHERE id = $1 FOR UPDATE", user_id)
        .execute(&mut *transaction)
        .await?;
    require_no_owned_club(&mut transaction, user_id).await?;
    anonymise_memberships(&mut transaction, user_id, language).await?;
    sqlx::query!(
        "WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
         DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted)",
        user_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    state.events.publish_user_change(user_id);
    for club_id in club_ids {
        state.events.publish_club_change(club_id);
    }
    Ok(())
}

/// An `email` without an account succeeds too: nothing is stored under it afterwards.
pub(super) async fn delete_account_by_email(
    state: &AppState,
    email: &EmailAddress,
) -> AppResult<()> {
    let user = sqlx::query!(
        "SELECT id, language FROM users WHERE email = $1",
        email.as_str()
    )
    .fetch_optional(&state.pool)
    .await?;
    match user {
        Some(user) => delete_account(state, user.id, user.language).await,
        None => Ok(()),
    }
}

async fn require_no_owned_club(connection: &mut PgConnection, user_id: Uuid) -> AppResult<()> {
    let owned_club_ids = sqlx::query_scalar!(
        "SELECT club_id FROM memberships WHERE user_id = $1 AND role = 'owner'",
        user_id
    )
    .fetch_all(connection)
    .await?;
    if owned_club_ids.is_empty() {
        return Ok(());
    }
    let message = format!("first transfer or delete the owned clubs {owned_club_ids:?}");
    Err(AppError::conflict("account_owns_clubs", message))
}

/// Keeps the roster entries with their games and payments, so that nobody's rating or totals
/// change, and removes what identifies the user from them.
async fn anonymise_memberships(
    connection: &mut PgConnection,
    user_id: Uuid,
    language: Language,
) -> AppResult<()> {
    sqlx::query!(
        "WITH entries AS (
             SELECT id, club_id, display_name FROM memberships
             WHERE id = ANY (ARRAY(SELECT id FROM memberships WHERE user_id = $1))
                OR merged_into_id = ANY (ARRAY(SELECT id FROM memberships WHERE user_id = $1))
         ),
         messages AS (
             UPDATE replies SET application_message = ''
             WHERE membership_id IN (SELECT id FROM entries) AND application_message <> ''
         ),
         rules AS (
             DELETE FROM pair_rules r USING entries e
             WHERE r.club_id = e.club_id AND e.id IN (r.first_membership_id, r.second_membership_id)
         ),
         mentions AS (
             DELETE FROM notifications n USING entries e
             WHERE n.club_id = e.club_id AND n.content ->> 'name' = e.display_name
         )
         UPDATE memberships SET display_name = $2, gender = 'unspecified'
         WHERE id IN (SELECT id FROM entries)",
        user_id,
        language.select("退会したメンバー", "Former member"),
    )
    .execute(connection)
    .await?;
    Ok(())
}
