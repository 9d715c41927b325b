use std::collections::HashSet;
use std::num::NonZeroU32;

use axum::http::Method;
use axum_test::TestResponse;
use chrono::TimeDelta;
use hanewa_server::db::lock_session;
use hanewa_server::http::openapi::create_document;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

async fn request_code_through_proxy(app: &TestApp, forwarded_for: &str) -> TestResponse {
    let request = app.server.post("/api/v1/auth/request-code");
    request
        .add_header("x-forwarded-for", forwarded_for)
        .json(&json!({ "email": "a@example.com" }))
        .await
}

fn create_app_with_one_code_per_ip(pool: PgPool, trusted_proxy_count: usize) -> TestApp {
    TestApp::with_setup(pool, |config, _| {
        config.sign_in_rate_limit = 1;
        config.trusted_proxy_count = trusted_proxy_count;
    })
}

#[test]
fn openapi_file_is_current() {
    let generated = create_document().to_pretty_json().unwrap();

    assert!(
        include_str!("../../openapi.json").trim() == generated,
        "run `npm run generate:api`"
    );
}

#[test]
fn operation_ids_are_unique() {
    let document = serde_json::to_value(create_document()).unwrap();
    let paths = document["paths"].as_object().unwrap().values();
    let mut seen_ids = HashSet::new();

    for operation in paths.flat_map(|item| item.as_object().unwrap().values()) {
        let operation_id = &operation["operationId"];
        assert!(
            seen_ids.insert(operation_id),
            "{operation_id} is used twice"
        );
    }
}

#[sqlx::test]
async fn health_is_ok_while_the_database_answers(pool: PgPool) {
    TestApp::new(pool)
        .server
        .get("/api/v1/health")
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn response_carries_a_request_id(pool: PgPool) {
    TestApp::new(pool)
        .server
        .get("/api/v1/health")
        .await
        .assert_contains_header("x-request-id");
}

#[sqlx::test]
async fn unknown_path_has_the_error_shape(pool: PgPool) {
    TestApp::new(pool)
        .server
        .get("/api/v1/unknown")
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn wrong_method_has_the_error_shape(pool: PgPool) {
    TestApp::new(pool)
        .server
        .put("/api/v1/health")
        .await
        .assert_error(405, "method_not_allowed");
}

#[sqlx::test]
async fn malformed_json_has_the_error_shape(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    let response = user
        .request(Method::PATCH, "/me")
        .text("{")
        .content_type("application/json")
        .await;

    response.assert_error(400, "invalid_request");
}

#[sqlx::test]
async fn refuses_a_body_over_256_kib(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    let response = user
        .patch("/me", json!({ "displayName": "a".repeat(256 * 1024) }))
        .await;

    response.assert_error(413, "payload_too_large");
}

#[sqlx::test]
async fn refuses_requests_past_the_rate_limit(pool: PgPool) {
    let app = TestApp::with_setup(pool, |config, _| {
        config.request_rate_limit = NonZeroU32::MIN
    });

    let requests = (0..100).map(|_| app.server.get("/unknown").into_future());
    let responses = futures_util::future::join_all(requests).await;

    assert!(
        responses
            .iter()
            .any(|response| response.status_code() == 429)
    );
}

#[sqlx::test]
async fn clients_behind_a_trusted_proxy_have_separate_limits(pool: PgPool) {
    let app = create_app_with_one_code_per_ip(pool, 1);
    request_code_through_proxy(&app, "192.0.2.1")
        .await
        .assert_status_success();

    request_code_through_proxy(&app, "192.0.2.2")
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn ignores_forwarded_entries_that_the_client_wrote(pool: PgPool) {
    let app = create_app_with_one_code_per_ip(pool, 1);
    request_code_through_proxy(&app, "192.0.2.1")
        .await
        .assert_status_success();

    let response = request_code_through_proxy(&app, "192.0.2.9, 192.0.2.1").await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn ignores_the_forwarded_header_without_a_trusted_proxy(pool: PgPool) {
    let app = create_app_with_one_code_per_ip(pool, 0);
    request_code_through_proxy(&app, "192.0.2.1")
        .await
        .assert_status_success();

    request_code_through_proxy(&app, "192.0.2.2")
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn cleanup_deletes_expired_credentials(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    app.create_user("Misaki").await;
    request_code_through_proxy(&app, "192.0.2.1")
        .await
        .assert_status_success();
    app.fakes.clock.advance(TimeDelta::days(366));

    app.run_jobs().await;

    let sql = "SELECT (SELECT count(*) FROM auth_tokens) + (SELECT count(*) FROM sign_in_codes)
                    + (SELECT count(*) FROM rate_limit_events)";
    let row_count: i64 = sqlx::query_scalar(sql).fetch_one(&pool).await.unwrap();
    assert_eq!(row_count, 0);
}

#[sqlx::test]
async fn response_may_not_be_cached(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    user.get("/me")
        .await
        .assert_header("cache-control", "no-store");
}

#[sqlx::test]
async fn request_blocked_by_a_lock_times_out_with_503(pool: PgPool) {
    let club = TestApp::new(pool.clone()).create_club().await;
    let session = club.create_session(json!({})).await;
    let mut lock_holder = pool.begin().await.unwrap();
    lock_session(&mut lock_holder, session.id).await.unwrap();

    let response = club
        .owner
        .post(&session.build_path("/close"), json!({}))
        .await;

    response.assert_error(503, "timeout");
}
