//! Hourly limits on sending and guessing codes. PostgreSQL holds the counts, so they are shared by
//! all instances.

use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgConnection;

use crate::error::{AppError, AppResult};

pub const RATE_LIMIT_WINDOW: TimeDelta = TimeDelta::hours(1);

#[derive(Clone, Copy, Debug, sqlx::Type)]
#[sqlx(type_name = "rate_limit_kind", rename_all = "snake_case")]
pub enum RateLimitKind {
    CodeRequestByEmail,
    CodeRequestByIp,
    CodeFailureByEmail,
    CodeFailureByIp,
    InviteFailureByUser,
}

/// The count of one kind of event for one subject, such as an address or a user id.
pub struct RateLimit<'a> {
    pub kind: RateLimitKind,
    pub subject: &'a str,
    pub max_count: i64,
}

impl RateLimit<'_> {
    /// Refuses when the limit is reached. It locks the subject until the caller's transaction
    /// ends, so that parallel requests cannot all pass on the same count.
    pub async fn check(&self, connection: &mut PgConnection, now: DateTime<Utc>) -> AppResult<()> {
        sqlx::query!(
            "SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))",
            self.subject
        )
        .execute(&mut *connection)
        .await?;
        let count = sqlx::query_scalar!(
            r#"SELECT count(*) AS "count!" FROM rate_limit_events
               WHERE kind = $1 AND subject = $2 AND occurred_at > $3"#,
            self.kind as RateLimitKind,
            self.subject,
            now - RATE_LIMIT_WINDOW,
        )
        .fetch_one(connection)
        .await?;
        if count >= self.max_count {
            let message = format!("{:?} is limited to {} per hour", self.kind, self.max_count);
            return Err(AppError::rate_limited(message));
        }
        Ok(())
    }

    pub async fn record(&self, connection: &mut PgConnection, now: DateTime<Utc>) -> AppResult<()> {
        sqlx::query!(
            "INSERT INTO rate_limit_events (kind, subject, occurred_at) VALUES ($1, $2, $3)",
            self.kind as RateLimitKind,
            self.subject,
            now,
        )
        .execute(connection)
        .await?;
        Ok(())
    }

    pub async fn reset(&self, connection: &mut PgConnection) -> AppResult<()> {
        sqlx::query!(
            "DELETE FROM rate_limit_events WHERE kind = $1 AND subject = $2",
            self.kind as RateLimitKind,
            self.subject,
        )
        .execute(connection)
        .await?;
        Ok(())
    }
}
