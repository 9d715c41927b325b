//! The queue of notifications to deliver.
//!
//! A worker leases a batch and holds no transaction while it sends. If it dies, the lease expires
//! and another worker sends the batch again, so delivery is at least once.

use std::time::Duration;

use chrono::TimeDelta;
use futures_util::{StreamExt, stream};
use tokio_util::sync::CancellationToken;

use super::delivery::{deliver_notification, load_deliveries};
use crate::error::AppResult;
use crate::state::AppState;

const POLL_INTERVAL: Duration = Duration::from_millis(500);
const BATCH_SIZE: i64 = 200;
const MAX_PARALLEL_SENDS: usize = 16;
/// Longer than a batch in which every send times out.
const LEASE_DURATION: TimeDelta = TimeDelta::minutes(5);
/// Doubles with each attempt.
const FIRST_RETRY_DELAY: TimeDelta = TimeDelta::seconds(10);
/// The last attempt comes about 11 hours after the first.
const MAX_ATTEMPT_COUNT: i32 = 13;

/// Each lane has its own worker, so a promotion never waits behind a mass of reminders.
#[derive(Clone, Copy, PartialEq)]
enum Lane {
    Immediate,
    Bulk,
}

pub async fn run_workers(state: AppState, shutdown: CancellationToken) {
    tokio::join!(
        run_worker(&state, Lane::Immediate, &shutdown),
        run_worker(&state, Lane::Bulk, &shutdown)
    );
}

/// Attempts every delivery that is due, and returns when none is left.
pub async fn drain_outbox(state: &AppState) -> AppResult<()> {
    for lane in [Lane::Immediate, Lane::Bulk] {
        while deliver_batch(state, lane).await? > 0 {}
    }
    Ok(())
}

async fn run_worker(state: &AppState, lane: Lane, shutdown: &CancellationToken) {
    while !shutdown.is_cancelled() {
        match deliver_batch(state, lane).await {
            Ok(0) => {}
            Ok(_) => continue,
            Err(error) => tracing::error!(%error, "cannot process the outbox"),
        }
        shutdown
            .run_until_cancelled(tokio::time::sleep(POLL_INTERVAL))
            .await;
    }
}

/// Returns the number of deliveries attempted.
async fn deliver_batch(state: &AppState, lane: Lane) -> AppResult<usize> {
    let notification_ids = lease_batch(state, lane).await?;
    if notification_ids.is_empty() {
        return Ok(0);
    }
    let failed_ids: Vec<i64> = stream::iter(load_deliveries(state, &notification_ids).await?)
        .map(async |delivery| {
            let error = deliver_notification(state, &delivery).await.err()?;
            tracing::warn!(notification_id = delivery.id, %error, "delivery failed");
            Some(delivery.id)
        })
        .buffer_unordered(MAX_PARALLEL_SENDS)
        .filter_map(std::future::ready)
        .collect()
        .await;
    settle_batch(state, &notification_ids, &failed_ids).await?;
    Ok(notification_ids.len())
}

async fn lease_batch(state: &AppState, lane: Lane) -> AppResult<Vec<i64>> {
    let now = state.now();
    Ok(sqlx::query_scalar!(
        "UPDATE outbox SET attempt_count = attempt_count + 1, next_attempt_at = $4
         WHERE notification_id = ANY (ARRAY (
             SELECT notification_id FROM outbox WHERE is_bulk = $1 AND next_attempt_at <= $2
             ORDER BY next_attempt_at LIMIT $3 FOR UPDATE SKIP LOCKED
         ))
         RETURNING notification_id",
        lane == Lane::Bulk,
        now,
        BATCH_SIZE,
        now + LEASE_DURATION,
    )
    .fetch_all(&state.pool)
    .await?)
}

/// Schedules a retry for each failure that has attempts left, and deletes the rest of the batch.
async fn settle_batch(
    state: &AppState,
    notification_ids: &[i64],
    failed_ids: &[i64],
) -> AppResult<()> {
    sqlx::query!(
        "WITH retried AS (
             UPDATE outbox
             SET next_attempt_at = $3::timestamptz + make_interval(secs => $4 * 2 ^ (attempt_count - 1))
             WHERE notification_id = ANY ($2) AND attempt_count < $5
             RETURNING notification_id
         )
         DELETE FROM outbox
         WHERE notification_id = ANY ($1) AND notification_id NOT IN (SELECT notification_id FROM retried)",
        notification_ids,
        failed_ids,
        state.now(),
        FIRST_RETRY_DELAY.as_seconds_f64(),
        MAX_ATTEMPT_COUNT,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
