//! What every handler and job shares.

use std::ops::Deref;
use std::sync::Arc;

use chrono::{DateTime, Utc};
use sqlx::PgPool;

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
}

impl AppState {
    pub fn new(pool: PgPool, config: Config, adapters: Adapters) -> Self {
        Self(Arc::new(AppServices {
            pool,
            config,
            adapters,
            events: EventHub::default(),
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
