mod review;
mod submission;
mod visitor_records;
mod withdrawal;

use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, TestSession};

async fn create_session(pool: PgPool) -> TestSession {
    TestApp::new(pool)
        .create_public_session(json!({ "capacity": 4, "visitorFee": 800 }))
        .await
}
