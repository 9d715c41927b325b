//! Carries events between instances over PostgreSQL's LISTEN and NOTIFY.

use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use serde::{Deserialize, Serialize};
use sqlx::postgres::PgListener;
use sqlx::{Executor, PgPool};
use tokio::sync::broadcast::Receiver;
use tokio::time::timeout;
use uuid::Uuid;

use super::{EventHub, EventKind, Topic};

const CHANNEL: &str = "hanewa_events";
/// An event is at most 64 bytes of JSON, and a NOTIFY payload at most 8,000.
const MAX_BATCH_SIZE: usize = 100;
const RECONNECT_DELAY: Duration = Duration::from_secs(1);
/// A listener only reads, so it would not notice a database that vanished without closing the socket.
const PROBE_INTERVAL: Duration = Duration::from_secs(15);

#[derive(Serialize, Deserialize)]
struct Batch {
    instance_id: Uuid,
    events: Vec<(Topic, EventKind)>,
}

/// Runs until its future is dropped.
pub async fn relay_events(hub: &EventHub, pool: &PgPool) {
    let instance_id = Uuid::new_v4();
    let mut outgoing = hub.outgoing.subscribe();
    let send_loop = async {
        loop {
            if let Err(error) = send_batch(&mut outgoing, pool, instance_id).await {
                tracing::warn!(%error, "events did not reach the other instances");
            }
        }
    };
    let receive_loop = async {
        loop {
            let Err(error) = receive_batches(hub, pool, instance_id).await;
            tracing::warn!(%error, "the event listener is reconnecting");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
    };
    tokio::join!(send_loop, receive_loop);
}

/// NOTIFY takes a cluster-wide lock, so it runs outside the write transactions and in batches.
async fn send_batch(
    outgoing: &mut Receiver<(Topic, EventKind)>,
    pool: &PgPool,
    instance_id: Uuid,
) -> anyhow::Result<()> {
    let mut events = vec![outgoing.recv().await?];
    events.extend(std::iter::from_fn(|| outgoing.try_recv().ok()).take(MAX_BATCH_SIZE - 1));
    let payload = serde_json::to_string(&Batch {
        instance_id,
        events,
    })?;
    sqlx::query!("SELECT FROM pg_notify($1, $2)", CHANNEL, payload)
        .execute(pool)
        .await?;
    Ok(())
}

async fn receive_batches(
    hub: &EventHub,
    pool: &PgPool,
    instance_id: Uuid,
) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.listen(CHANNEL).await?;
    // Events sent while this instance was not listening are lost.
    hub.resync_all_sessions();
    loop {
        let Ok(received) = timeout(PROBE_INTERVAL, listener.try_recv()).await else {
            timeout(PROBE_INTERVAL, listener.execute("SELECT")).await??;
            continue;
        };
        let notification = received?.context("the connection was lost")?;
        let batch: Batch = serde_json::from_str(notification.payload())?;
        if batch.instance_id != instance_id {
            for (topic, kind) in batch.events {
                hub.deliver_locally(topic, kind);
            }
        }
    }
}
