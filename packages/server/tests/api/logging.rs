use std::fs::{self, File};
use std::path::Path;

use serde_json::json;
use sqlx::PgPool;

use crate::support::TestApp;

/// The subscriber is global to the process, so this is the only test that may install one.
#[sqlx::test]
async fn log_contains_no_position_or_credential(pool: PgPool) {
    let log_path = Path::new(env!("CARGO_TARGET_TMPDIR")).join("api.log");
    tracing_subscriber::fmt()
        .json()
        .with_writer(File::create(&log_path).unwrap())
        .init();
    let app = TestApp::new(pool);
    let user = app.create_user("Searcher").await;

    user.search_listings(json!({ "latitude": 35.681236, "longitude": 139.767125 }))
        .await;
    app.server.get("/reply/link-token").await;

    let log = fs::read_to_string(log_path).unwrap();
    assert!(log.contains("/api/v1/listings/search") && log.contains("/reply/{token}"));
    for secret in [
        "35.681236",
        "139.767125",
        "link-token",
        &user.token,
        &user.email,
    ] {
        assert!(!log.contains(secret), "the log contains {secret}");
    }
}
