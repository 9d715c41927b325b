//! The connection pool, the migrations and the session lock.

use std::time::Duration;

use anyhow::Context;
use chrono::{DateTime, Utc};
use sqlx::migrate::Migrator;
use sqlx::postgres::PgPoolOptions;
use sqlx::{Connection, Executor, PgConnection, PgPool};
use uuid::Uuid;

use crate::enums::SessionStatus;
use crate::error::{AppError, AppResult};

pub static MIGRATOR: Migrator = sqlx::migrate!();

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

/// SQLx does not cancel the statement of a dropped request, so without the timeouts one stuck lock
/// would occupy the whole pool. JIT compilation takes longer than any statement here runs.
const CONNECTION_SETTINGS: &str =
    "SET statement_timeout = '30s'; SET idle_in_transaction_session_timeout = '60s'; SET jit = off";

/// One connection, without the pool's timeouts.
pub async fn open_connection(database_url: &str) -> anyhow::Result<PgConnection> {
    PgConnection::connect(database_url)
        .await
        .context("cannot connect to PostgreSQL; check that it runs at DATABASE_URL")
}

pub async fn create_pool(database_url: &str, pool_size: u32) -> anyhow::Result<PgPool> {
    // A pool reports only "timed out" when PostgreSQL is down; one connection reports the cause.
    open_connection(database_url).await?.close().await?;

    Ok(PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .after_connect(|connection, _| {
            Box::pin(async move {
                connection.execute(CONNECTION_SETTINGS).await?;
                Ok(())
            })
        })
        // A ping costs a round trip, so only a connection that has been idle gets one.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy(database_url)?)
}

/// Refuses a database that lacks one of this build's migrations. A newer one is accepted, so that
/// old instances can restart during a deployment.
pub async fn check_migrations(pool: &PgPool) -> anyhow::Result<()> {
    const ADVICE: &str = "back up, then run `hanewa-server migrate`";
    let applied_versions: Vec<i64> =
        sqlx::query_scalar("SELECT version FROM _sqlx_migrations WHERE success")
            .fetch_all(pool)
            .await
            .with_context(|| format!("the database is not migrated; {ADVICE}"))?;
    match MIGRATOR
        .iter()
        .find(|migration| !applied_versions.contains(&migration.version))
    {
        Some(migration) => anyhow::bail!("migration {} is pending; {ADVICE}", migration.version),
        None => Ok(()),
    }
}

/// A session row that the current transaction has locked.
#[derive(Clone, Debug)]
pub struct LockedSession {
    pub id: Uuid,
    pub club_id: Uuid,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
    pub status: SessionStatus,
    pub court_count: i32,
    pub capacity: Option<i32>,
    pub fee: i32,
    pub visitor_fee: Option<i32>,
    pub target_points: i32,
    pub has_deuce: bool,
}

/// Serialises the changes to a session's replies, board and payments.
///
/// Lock order: the club, then sessions in id order, then memberships in id order.
pub async fn lock_session(
    connection: &mut PgConnection,
    session_id: Uuid,
) -> AppResult<LockedSession> {
    sqlx::query_as!(
        LockedSession,
        "SELECT id, club_id, starts_at, ends_at, status, court_count, capacity, fee, visitor_fee,
                target_points, has_deuce
         FROM club_sessions WHERE id = $1 FOR NO KEY UPDATE",
        session_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| AppError::not_found("not_found", format!("session {session_id} does not exist")))
}

/// Checks that a membership id from a request belongs to `club_id`, and returns the id to use: a
/// queued write may name an entry that has since been merged into another.
pub async fn resolve_membership_id(
    connection: &mut PgConnection,
    club_id: Uuid,
    membership_id: Uuid,
) -> AppResult<Uuid> {
    let mut resolved_ids = resolve_membership_ids(connection, club_id, &[membership_id]).await?;
    Ok(resolved_ids
        .pop()
        .context("no membership id was resolved")?)
}

/// [`resolve_membership_id`] for several ids, in their order.
pub async fn resolve_membership_ids(
    connection: &mut PgConnection,
    club_id: Uuid,
    membership_ids: &[Uuid],
) -> AppResult<Vec<Uuid>> {
    let resolved_ids = sqlx::query_scalar!(
        r#"SELECT coalesce(m.merged_into_id, m.id) AS "id!"
           FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position)
           JOIN memberships m ON m.id = requested.id AND m.club_id = $1
           ORDER BY requested.position"#,
        club_id,
        membership_ids,
    )
    .fetch_all(connection)
    .await?;
    if resolved_ids.len() != membership_ids.len() {
        let message = format!("a membershipId does not belong to club {club_id}");
        return Err(AppError::not_found("member_not_found", message));
    }
    Ok(resolved_ids)
}
