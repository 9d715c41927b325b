//! Writes that may have waited in a phone's offline queue.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::AppResult;

/// Ages above this count as this, and a `writeId` is remembered for as long.
pub const MAX_QUEUE_AGE: TimeDelta = TimeDelta::days(90);

/// The fields that the queue adds to a request. Embed it with `#[serde(flatten)]`.
#[derive(Clone, Copy, Debug, Default, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QueuedWrite {
    /// The server applies a write with this id once.
    pub write_id: Option<Uuid>,
    /// The time since the edit was made. An age, unlike a timestamp, survives a wrong phone clock.
    pub queued_for_ms: Option<i64>,
}

impl QueuedWrite {
    /// When the edit was made, on the server's clock.
    pub fn calculate_edit_time(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        let age_ms = self
            .queued_for_ms
            .unwrap_or(0)
            .clamp(0, MAX_QUEUE_AGE.num_milliseconds());
        now - TimeDelta::milliseconds(age_ms)
    }

    /// Records the write in the caller's transaction. Returns false when it was applied before.
    pub async fn claim(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        now: DateTime<Utc>,
    ) -> AppResult<bool> {
        let Some(write_id) = self.write_id else {
            return Ok(true);
        };
        let result = sqlx::query!(
            "INSERT INTO applied_writes (user_id, write_id, applied_at) VALUES ($1, $2, $3)
             ON CONFLICT DO NOTHING",
            user_id,
            write_id,
            now,
        )
        .execute(connection)
        .await?;
        Ok(result.rows_affected() == 1)
    }
}
