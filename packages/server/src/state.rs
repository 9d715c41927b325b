//! What every handler and job shares.

use std::ops::Deref;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use tokio_util::task::TaskTracker;

use crate::adapters::Adapters;
use crate::config::Config;
use crate::events::EventHub;

#[derive(Clone)]
pub struct AppState(Arc<AppServices>);

pub struct AppServices {
    pub pool: PgPool,
    pub config: Config,
    pub adapters: Adapters,
    pub events: EventHub,
    /// The write requests in progress, which can outlive their clients.
    pub write_tasks: TaskTracker,
}

impl AppState {
    pub fn new(pool: PgPool, config: Config, adapters: Adapters) -> Self {
        Self(Arc::new(AppServices {
            pool,
            config,
            adapters,
            events: EventHub::default(),
            write_tasks: TaskTracker::new(),
        }))
    }

    /// The injected clock's time. Bind it in SQL instead of calling `now()` there.
    pub fn now(&self) -> DateTime<Utc> {
        self.adapters.clock.now()
    }
}

impl Deref for AppState {
    type Target = AppServices;

    fn deref(&self) -> &AppServices {
        &self.0
    }
}
