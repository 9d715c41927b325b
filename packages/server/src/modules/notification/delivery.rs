//! Sends one notification: by push when that reaches the user, otherwise by email.

use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, Utc};
use futures_util::future::join_all;
use sqlx::types::Json;
use uuid::Uuid;

use super::content::NotificationContent;
use super::text::{NotificationContext, format_body, format_email_footer, format_title};
use crate::adapters::mailer::Email;
use crate::adapters::push::{PushError, PushMessage, PushSender};
use crate::enums::{Language, SessionStatus};
use crate::error::AppResult;
use crate::state::AppState;

const PUSH_TIMEOUT: Duration = Duration::from_secs(7);
/// A push that keeps failing cannot reach the user either, so later attempts fall back to email.
const MAX_PUSH_ONLY_ATTEMPT_COUNT: i32 = 3;

pub struct Delivery {
    pub id: i64,
    attempt_count: i32,
    content: Json<NotificationContent>,
    notification_type: String,
    club_id: Uuid,
    club_name: String,
    time_zone: String,
    session_id: Option<Uuid>,
    notified_starts_at: Option<DateTime<Utc>>,
    current_starts_at: Option<DateTime<Utc>>,
    session_status: Option<SessionStatus>,
    venue: Option<String>,
    email: String,
    language: Language,
    is_type_enabled: bool,
    notify_by_email: bool,
    push_tokens: Vec<String>,
}

pub async fn load_deliveries(
    state: &AppState,
    notification_ids: &[i64],
) -> AppResult<Vec<Delivery>> {
    Ok(sqlx::query_as!(
        Delivery,
        r#"SELECT n.id, o.attempt_count, n.content AS "content: _",
                  n.content ->> 'type' AS "notification_type!", n.club_id, c.name AS club_name,
                  c.time_zone, n.session_id, n.session_starts_at AS notified_starts_at,
                  s.starts_at AS "current_starts_at?", s.status AS "session_status?", n.session_venue AS venue,
                  u.email, u.language, u.notify_by_email,
                  CASE n.content ->> 'type'
                      WHEN 'eveningBefore' THEN u.notify_evening_before
                      WHEN 'morningOf' THEN u.notify_morning_of
                      WHEN 'promotion' THEN u.notify_promotion
                      WHEN 'nudge' THEN u.notify_nudge
                      ELSE true
                  END AS "is_type_enabled!",
                  ARRAY (
                      SELECT push_token FROM auth_tokens
                      WHERE user_id = u.id AND push_token IS NOT NULL AND expires_at > $2
                  ) AS "push_tokens!"
           FROM outbox o
           JOIN notifications n ON n.id = o.notification_id
           JOIN users u ON u.id = n.user_id
           JOIN clubs c ON c.id = n.club_id
           LEFT JOIN club_sessions s ON s.id = n.session_id
           WHERE o.notification_id = ANY ($1)
           ORDER BY n.id"#,
        notification_ids,
        state.now(),
    )
    .fetch_all(&state.pool)
    .await?)
}

/// An error means that the delivery should be tried again.
pub async fn deliver_notification(state: &AppState, delivery: &Delivery) -> anyhow::Result<()> {
    if !delivery.is_type_enabled || delivery.is_outdated_reminder(state.now()) {
        return Ok(());
    }
    let context = NotificationContext {
        club_name: &delivery.club_name,
        time_zone: &delivery.time_zone,
        starts_at: delivery.notified_starts_at,
        venue: delivery.venue.as_deref(),
    };
    let title = format_title(&delivery.content, delivery.language);
    let body = format_body(&context, delivery.language)?;

    if let Some(sender) = &state.adapters.push_sender {
        let can_fall_back =
            delivery.notify_by_email && delivery.attempt_count > MAX_PUSH_ONLY_ATTEMPT_COUNT;
        match push_to_phones(state, sender.as_ref(), delivery, &title, &body).await {
            Ok(true) => return Ok(()),
            Ok(false) => {}
            Err(error) if can_fall_back => tracing::warn!(%error, "push failed; sending an email"),
            Err(error) => return Err(error),
        }
    }
    if delivery.notify_by_email {
        state
            .adapters
            .mailer
            .send(compose_email(state, delivery, &title, &body))
            .await?;
    }
    Ok(())
}

impl Delivery {
    fn is_outdated_reminder(&self, now: DateTime<Utc>) -> bool {
        let is_current = self.session_status == Some(SessionStatus::Open)
            && self.current_starts_at == self.notified_starts_at
            && self.current_starts_at > Some(now);
        self.content.is_reminder() && !is_current
    }
}

/// Returns whether any of the user's phones accepted the push.
async fn push_to_phones(
    state: &AppState,
    sender: &dyn PushSender,
    delivery: &Delivery,
    title: &str,
    body: &str,
) -> anyhow::Result<bool> {
    let results = join_all(delivery.push_tokens.iter().map(|push_token| {
        let message = PushMessage {
            push_token: push_token.clone(),
            notification_type: delivery.notification_type.clone(),
            title: title.to_owned(),
            body: body.to_owned(),
            club_id: delivery.club_id,
            session_id: delivery.session_id,
        };
        push_to_phone(state, sender, message)
    }))
    .await;
    if results.iter().any(|result| matches!(result, Ok(true))) {
        return Ok(true);
    }
    results
        .into_iter()
        .find(Result::is_err)
        .unwrap_or(Ok(false))
}

async fn push_to_phone(
    state: &AppState,
    sender: &dyn PushSender,
    message: PushMessage,
) -> anyhow::Result<bool> {
    let push_token = message.push_token.clone();
    match tokio::time::timeout(PUSH_TIMEOUT, sender.send(message))
        .await
        .context("the push timed out")?
    {
        Ok(()) => Ok(true),
        Err(PushError::Failed(error)) => Err(error),
        Err(PushError::Unregistered) => {
            sqlx::query!(
                "UPDATE auth_tokens SET push_token = NULL WHERE push_token = $1",
                push_token
            )
            .execute(&state.pool)
            .await?;
            Ok(false)
        }
    }
}

fn compose_email(state: &AppState, delivery: &Delivery, title: &str, body: &str) -> Email {
    let link = delivery
        .session_id
        .map(|session_id| state.config.build_url(&format!("/sessions/{session_id}")) + "\n")
        .unwrap_or_default();
    let footer = format_email_footer(delivery.language);
    Email {
        to: delivery.email.clone(),
        subject: format!("[{}] {title}", delivery.club_name).replace(['\r', '\n'], " "),
        body: format!("{title}\n{body}\n{link}\n-- \n{footer}\n"),
    }
}
