use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestSession, TestUser};

const FEED_PATH: &str = "/me/calendar-feed";

async fn create_session(pool: PgPool, overrides: Value) -> TestSession {
    TestApp::new(pool)
        .create_club()
        .await
        .create_session(overrides)
        .await
}

async fn issue_url(user: &TestUser) -> String {
    let link = user.post(FEED_PATH, json!({})).await.expect_json();
    link["url"].as_str().unwrap().to_owned()
}

async fn fetch_feed(user: &TestUser, url: &str) -> TestResponse {
    user.app
        .server
        .get(url.strip_prefix("https://hanewa.test").unwrap())
        .await
}

async fn read_owner_feed(session: &TestSession) -> String {
    let owner = &session.club.owner;
    let response = fetch_feed(owner, &issue_url(owner).await).await;
    response.assert_header("content-type", "text/calendar; charset=utf-8");
    response.text()
}

#[sqlx::test]
async fn lists_an_attended_session_with_a_stable_uid(pool: PgPool) {
    let session = create_session(pool, json!({})).await;
    session
        .set_reply(session.club.owner.membership_id, "attending")
        .await;

    let feed = read_owner_feed(&session).await;

    for expected_line in [
        &format!("UID:{}", session.id),
        "DTSTART:20270110T100000Z",
        "DTEND:20270110T120000Z",
        "SUMMARY:[Attending] Sunday Shuttle",
        "LOCATION:Central Gym",
        "STATUS:CONFIRMED",
    ] {
        assert!(
            feed.lines().any(|line| line == expected_line),
            "{expected_line} in {feed}"
        );
    }
}

#[sqlx::test]
async fn omits_a_declined_session(pool: PgPool) {
    let session = create_session(pool, json!({})).await;
    session
        .set_reply(session.club.owner.membership_id, "absent")
        .await;

    assert!(!read_owner_feed(&session).await.contains("VEVENT"));
}

#[sqlx::test]
async fn marks_a_cancelled_session(pool: PgPool) {
    let session = create_session(pool, json!({})).await;
    let owner = &session.club.owner;
    owner
        .post(&session.build_path("/cancel"), json!({}))
        .await
        .assert_status_success();

    assert!(read_owner_feed(&session).await.contains("STATUS:CANCELLED"));
}

#[sqlx::test]
async fn keeps_a_venue_as_text(pool: PgPool) {
    let session = create_session(pool, json!({ "venue": "<b>山田</b>; A,B\r\nEND:VEVENT" })).await;

    let feed = read_owner_feed(&session).await;

    assert!(
        feed.contains("LOCATION:<b>山田</b>\\; A\\,B  END:VEVENT\r\n"),
        "{feed}"
    );
}

#[sqlx::test]
async fn new_address_revokes_the_previous_one(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;
    let previous_url = issue_url(&user).await;

    let url = issue_url(&user).await;

    fetch_feed(&user, &previous_url)
        .await
        .assert_status_not_found();
    fetch_feed(&user, &url).await.assert_status_ok();
}

#[sqlx::test]
async fn revoked_address_is_not_found(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;
    let url = issue_url(&user).await;

    user.delete(FEED_PATH).await.assert_status_success();

    fetch_feed(&user, &url).await.assert_status_not_found();
    assert_eq!(
        user.get(FEED_PATH).await.expect_json()["createdAt"],
        Value::Null
    );
}
