use axum_test::TestResponse;
use chrono::TimeDelta;
use hanewa_server::config::{DEFAULT_REQUEST_RATE_LIMIT, DEFAULT_SIGN_IN_RATE_LIMIT};
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

const EMAIL: &str = "misaki@example.com";
const WRONG_CODE: &str = "wrong";

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    app.server
        .post("/api/v1/auth/request-code")
        .json(&json!({ "email": email }))
        .await
}

async fn receive_code(app: &TestApp) -> String {
    request_code(app, EMAIL).await.assert_status_success();
    app.fakes.mailer.find_code(EMAIL).unwrap()
}

async fn verify_code(app: &TestApp, email: &str, code: &str) -> TestResponse {
    app.server
        .post("/api/v1/auth/verify-code")
        .json(&json!({ "email": email, "code": code }))
        .await
}

async fn fail_verification(app: &TestApp, attempt_count: usize) {
    for _ in 0..attempt_count {
        verify_code(app, EMAIL, WRONG_CODE)
            .await
            .assert_error(401, "invalid_code");
    }
}

#[sqlx::test]
async fn first_sign_in_creates_an_account_without_a_name(pool: PgPool) {
    let app = TestApp::new(pool);

    let user = app.sign_in(EMAIL).await;

    user.get("/me")
        .await
        .assert_json_contains(&json!({ "email": EMAIL, "displayName": null }));
}

#[sqlx::test]
async fn other_spelling_of_an_address_reaches_the_same_account(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.sign_in(EMAIL).await;
    let code = receive_code(&app).await;

    let response = verify_code(&app, " Ｍisaki＠Example.COM ", &code)
        .await
        .expect_json();

    assert_eq!(response["user"]["id"], json!(user.id));
}

#[sqlx::test]
async fn accepts_a_code_in_full_width_digits_with_separators(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = receive_code(&app).await;
    let convert_to_full_width =
        |digit| char::from_u32(digit as u32 - '0' as u32 + '０' as u32).unwrap();
    let typed_code = format!(
        "{} - {}",
        code[..4]
            .chars()
            .map(convert_to_full_width)
            .collect::<String>(),
        &code[4..]
    );

    verify_code(&app, EMAIL, &typed_code)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn refuses_a_malformed_address(pool: PgPool) {
    let app = TestApp::new(pool);

    request_code(&app, "misaki@example\r\nBcc: x@example.com")
        .await
        .assert_field_error("email", "invalid");
}

#[sqlx::test]
async fn refuses_a_used_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = receive_code(&app).await;
    verify_code(&app, EMAIL, &code).await.assert_status_ok();

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[sqlx::test]
async fn refuses_a_code_after_ten_minutes(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = receive_code(&app).await;

    app.fakes.clock.advance(TimeDelta::minutes(10));

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[sqlx::test]
async fn accepts_the_code_at_the_fifth_attempt(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = receive_code(&app).await;
    fail_verification(&app, 4).await;

    verify_code(&app, EMAIL, &code).await.assert_status_ok();
}

#[sqlx::test]
async fn refuses_the_code_at_the_sixth_attempt(pool: PgPool) {
    let app = TestApp::new(pool);
    let code = receive_code(&app).await;
    fail_verification(&app, 5).await;

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(401, "invalid_code");
}

#[sqlx::test]
async fn new_code_does_not_reset_the_hourly_failure_count(pool: PgPool) {
    let app = TestApp::new(pool);
    fail_verification(&app, 20).await;

    let code = receive_code(&app).await;

    verify_code(&app, EMAIL, &code)
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn failure_count_expires_after_an_hour(pool: PgPool) {
    let app = TestApp::new(pool);
    fail_verification(&app, 20).await;

    app.fakes.clock.advance(TimeDelta::hours(1));

    verify_code(&app, EMAIL, &receive_code(&app).await)
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn failure_limit_holds_across_instances(pool: PgPool) {
    let (first_app, second_app) = (TestApp::new(pool.clone()), TestApp::new(pool));
    tokio::join!(
        fail_verification(&first_app, 10),
        fail_verification(&second_app, 10)
    );

    verify_code(&second_app, EMAIL, WRONG_CODE)
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn limits_an_address_to_ten_codes_an_hour(pool: PgPool) {
    let app = TestApp::new(pool);
    for _ in 0..10 {
        receive_code(&app).await;
    }

    request_code(&app, EMAIL)
        .await
        .assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn reports_that_the_mailer_is_down(pool: PgPool) {
    let app = TestApp::new(pool);
    app.fakes.mailer.set_failing(true);

    request_code(&app, EMAIL)
        .await
        .assert_error(503, "mail_unavailable");
}

#[sqlx::test]
async fn sign_out_revokes_the_token(pool: PgPool) {
    let user = TestApp::new(pool).sign_in(EMAIL).await;

    user.post("/auth/sign-out", json!({}))
        .await
        .assert_status_success();

    user.get("/me").await.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn token_in_use_outlives_its_first_year(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.sign_in(EMAIL).await;
    app.fakes.clock.advance(TimeDelta::days(300));
    user.get("/me").await.assert_status_ok();

    app.fakes.clock.advance(TimeDelta::days(300));

    user.get("/me").await.assert_status_ok();
}

#[sqlx::test]
async fn answers_known_and_unknown_addresses_alike(pool: PgPool) {
    let app = TestApp::new(pool);
    app.sign_in(EMAIL).await;

    let mut answers = Vec::new();
    for email in [EMAIL, "unknown@example.com"] {
        let responses = [
            request_code(&app, email).await,
            verify_code(&app, email, WRONG_CODE).await,
        ];
        answers.push(responses.map(|response| (response.status_code(), response.text())));
    }

    assert_eq!(answers[0], answers[1]);
}

#[sqlx::test]
async fn default_limits_let_60_members_sign_in_from_one_ip_address(pool: PgPool) {
    let app = TestApp::with_setup(pool, |config, _| {
        config.sign_in_rate_limit = DEFAULT_SIGN_IN_RATE_LIMIT;
        config.request_rate_limit = DEFAULT_REQUEST_RATE_LIMIT;
    });

    for number in 1..=60 {
        let user = app.sign_in(&format!("member-{number}@example.com")).await;
        user.get("/me").await.assert_status_ok();
    }
}
