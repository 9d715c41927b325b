use chrono::TimeDelta;
use uuid::Uuid;

use super::schema::{Account, NotificationPreferences, UpdateAccountRequest};
use crate::avatar::Avatar;
use crate::enums::{Gender, Language};
use crate::error::{AppError, AppResult};
use crate::extractors::AuthUser;
use crate::modules::billing::pro_club::{choose_pro_club, get_changeable_at};
use crate::player::is_pro_active;
use crate::state::AppState;
use crate::token::AUTH_TOKEN_LIFETIME;

const TOKEN_RENEWAL_INTERVAL: TimeDelta = TimeDelta::days(1);

pub async fn get_account(state: &AppState, user_id: Uuid) -> AppResult<Account> {
    let row = sqlx::query!(
        r#"SELECT email, display_name, gender, avatar, displayed_title_key, language, pro_expires_at,
                  pro_club_id, pro_club_chosen_at, notify_evening_before, notify_morning_of,
                  notify_promotion, notify_nudge, notify_by_email,
                  (SELECT count(*) FROM notifications WHERE user_id = $1 AND NOT is_read) AS "unread_count!"
           FROM users WHERE id = $1"#,
        user_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| AppError::unauthorized("unauthorized", "the account was deleted"))?;

    let is_pro = is_pro_active(row.pro_expires_at, state.now());
    Ok(Account {
        id: user_id,
        email: row.email,
        display_name: row.display_name,
        gender: row.gender,
        avatar: Avatar::decode(&row.avatar, is_pro),
        title_key: row.displayed_title_key.filter(|_| is_pro),
        language: row.language,
        is_pro,
        pro_expires_at: row.pro_expires_at,
        pro_club_id: row.pro_club_id,
        pro_club_changeable_at: get_changeable_at(
            row.pro_club_id,
            row.pro_club_chosen_at,
            state.now(),
        ),
        notification_preferences: NotificationPreferences {
            evening_before: row.notify_evening_before,
            morning_of: row.notify_morning_of,
            promotion: row.notify_promotion,
            nudge: row.notify_nudge,
            email: row.notify_by_email,
        },
        unread_notification_count: row.unread_count,
    })
}

pub(super) async fn renew_token(state: &AppState, user: &AuthUser) -> AppResult<()> {
    let expires_at = state.now() + AUTH_TOKEN_LIFETIME;
    sqlx::query!(
        "UPDATE auth_tokens SET expires_at = $2 WHERE token_hash = $1 AND expires_at < $3",
        user.token_hash.as_bytes(),
        expires_at,
        expires_at - TOKEN_RENEWAL_INTERVAL,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

pub(super) async fn update_account(
    state: &AppState,
    user: &AuthUser,
    request: UpdateAccountRequest,
) -> AppResult<()> {
    if let Some(avatar) = &request.avatar {
        avatar.validate(user.is_pro)?;
    }
    let preferences = request.notification_preferences;

    let mut transaction = state.pool.begin().await?;
    if let Some(club_id) = request.pro_club_id {
        choose_pro_club(&mut transaction, user.user_id, club_id, state.now()).await?;
    }
    sqlx::query!(
        "UPDATE users SET
             display_name = coalesce($2, display_name),
             gender = coalesce($3, gender),
             avatar = coalesce($4, avatar),
             language = coalesce($5, language),
             notify_evening_before = coalesce($6, notify_evening_before),
             notify_morning_of = coalesce($7, notify_morning_of),
             notify_promotion = coalesce($8, notify_promotion),
             notify_nudge = coalesce($9, notify_nudge),
             notify_by_email = coalesce($10, notify_by_email)
         WHERE id = $1",
        user.user_id,
        request.display_name.as_deref(),
        request.gender as Option<Gender>,
        request.avatar.as_ref().map(Avatar::encode),
        request.language as Option<Language>,
        preferences.evening_before,
        preferences.morning_of,
        preferences.promotion,
        preferences.nudge,
        preferences.email,
    )
    .execute(&mut *transaction)
    .await?;
    Ok(transaction.commit().await?)
}
