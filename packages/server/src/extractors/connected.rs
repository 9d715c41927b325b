//! A caller together with the connection that checked their access.

use sqlx::Postgres;
use sqlx::pool::PoolConnection;

/// For the most frequent reads. SQLx pings a connection whenever it returns to the pool, so a
/// handler that continues on this one saves a round trip.
///
/// The handler must not use the pool while it holds the connection: requests that each hold one
/// and wait for a second would exhaust it.
pub struct Connected<Caller>(pub Caller, pub PoolConnection<Postgres>);
