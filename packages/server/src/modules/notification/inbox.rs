//! A user's inbox, and the push token of their phone.

use sqlx::types::Json;

use super::content::NotificationContent;
use super::schema::{Inbox, InboxItem};
use super::text::{NotificationContext, format_body, format_title};
use crate::error::AppResult;
use crate::extractors::AuthUser;
use crate::state::AppState;

const INBOX_SIZE: i64 = 100;

pub async fn get_inbox(state: &AppState, user: &AuthUser) -> AppResult<Inbox> {
    let rows = sqlx::query!(
        r#"SELECT n.id, n.content AS "content: Json<NotificationContent>", n.club_id, n.session_id,
                  n.session_starts_at, n.created_at, n.is_read, c.name AS club_name, c.time_zone,
                  n.session_venue
           FROM notifications n
           JOIN clubs c ON c.id = n.club_id
           WHERE n.user_id = $1
           ORDER BY n.id DESC LIMIT $2"#,
        user.user_id,
        INBOX_SIZE,
    )
    .fetch_all(&state.pool)
    .await?;

    let items = rows.into_iter().map(|row| {
        let context = NotificationContext {
            club_name: &row.club_name,
            time_zone: &row.time_zone,
            starts_at: row.session_starts_at,
            venue: row.session_venue.as_deref(),
        };
        Ok(InboxItem {
            id: row.id,
            title: format_title(&row.content, user.language),
            body: format_body(&context, user.language)?,
            content: row.content.0,
            club_id: row.club_id,
            session_id: row.session_id,
            created_at: row.created_at,
            is_read: row.is_read,
        })
    });
    Ok(Inbox {
        items: items.collect::<AppResult<_>>()?,
    })
}

pub async fn mark_inbox_read(state: &AppState, user: &AuthUser) -> AppResult<()> {
    sqlx::query!(
        "UPDATE notifications SET is_read = true WHERE user_id = $1 AND NOT is_read",
        user.user_id
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

/// Binds `push_token` to the caller's sign-in. An earlier sign-in on the same phone loses it, so a
/// phone never receives the pushes of its previous account.
pub async fn set_push_token(
    state: &AppState,
    user: &AuthUser,
    push_token: Option<&str>,
) -> AppResult<()> {
    sqlx::query!(
        "UPDATE auth_tokens SET push_token = CASE WHEN token_hash = $1 THEN $2 END
         WHERE token_hash = $1 OR push_token = $2",
        user.token_hash.as_bytes(),
        push_token,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
