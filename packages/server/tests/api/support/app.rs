use std::net::SocketAddr;
use std::sync::Arc;

use axum_test::TestServer;
use chrono::{DateTime, Utc};
use hanewa_dev::config::create_dev_config;
use hanewa_dev::fakes::Fakes;
use hanewa_dev::routes::create_dev_router;
use hanewa_server::adapters::Adapters;
use hanewa_server::config::Config;
use hanewa_server::jobs::{drain_outbox, run_due_jobs};
use hanewa_server::state::AppState;
use sqlx::PgPool;

/// The server on a loopback port, with fakes. Its clock starts on Friday 2027-01-08, 12:00 in Tokyo.
#[derive(Clone)]
pub struct TestApp {
    pub server: Arc<TestServer>,
    pub state: AppState,
    pub fakes: Fakes,
}

impl TestApp {
    pub fn new(pool: PgPool) -> Self {
        Self::with_setup(pool, |_, _| {})
    }

    pub fn with_setup(pool: PgPool, setup: impl FnOnce(&mut Config, &mut Adapters)) -> Self {
        let fakes = Fakes::default();
        fakes.clock.set(parse_tokyo_time("2027-01-08 12:00"));
        let mut config = create_dev_config(
            ([127, 0, 0, 1], 0).into(),
            "https://hanewa.test".parse().unwrap(),
        );
        let mut adapters = fakes.create_adapters();
        setup(&mut config, &mut adapters);

        let state = AppState::new(pool, config, adapters);
        let service = create_dev_router(state.clone(), fakes.clone())
            .into_make_service_with_connect_info::<SocketAddr>();
        Self {
            server: Arc::new(TestServer::builder().http_transport().build(service)),
            state,
            fakes,
        }
    }

    /// Moves the clock to `YYYY-MM-DD HH:MM` in Tokyo.
    pub fn set_time(&self, tokyo_time: &str) {
        self.fakes.clock.set(parse_tokyo_time(tokyo_time));
    }

    /// One tick of the scheduler, with the deliveries that it causes.
    pub async fn run_jobs(&self) {
        let failures = run_due_jobs(&self.state).await;
        assert!(failures.is_empty(), "jobs failed: {failures:?}");
        self.drain_outbox().await;
    }

    pub async fn drain_outbox(&self) {
        drain_outbox(&self.state).await.unwrap();
    }
}

fn parse_tokyo_time(tokyo_time: &str) -> DateTime<Utc> {
    DateTime::parse_from_str(&format!("{tokyo_time} +0900"), "%Y-%m-%d %H:%M %z")
        .unwrap()
        .to_utc()
}
