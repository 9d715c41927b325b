use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestMember};

/// A member with one notification, about a new session.
async fn create_notified_member(pool: PgPool) -> TestMember {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Kenta").await;
    club.create_session(json!({})).await;
    member
}

#[sqlx::test]
async fn inbox_shows_the_club_local_time_in_the_users_language(pool: PgPool) {
    let member = create_notified_member(pool).await;
    member
        .patch("/me", json!({ "language": "ja" }))
        .await
        .assert_status_ok();

    let inbox = member.get("/me/notifications").await.expect_json();

    assert_eq!(
        inbox["items"][0]["body"],
        "Sunday Shuttle · 1月10日（日） 19:00\nCentral Gym"
    );
}

#[sqlx::test]
async fn new_notification_is_unread(pool: PgPool) {
    let member = create_notified_member(pool).await;

    member
        .get("/me")
        .await
        .assert_json_contains(&json!({ "unreadNotificationCount": 1 }));
}

#[sqlx::test]
async fn reading_the_inbox_clears_the_unread_count(pool: PgPool) {
    let member = create_notified_member(pool).await;

    member
        .post("/me/notifications/read", json!({}))
        .await
        .assert_status_success();

    member
        .get("/me")
        .await
        .assert_json_contains(&json!({ "unreadNotificationCount": 0 }));
}

#[sqlx::test]
async fn sign_out_stops_pushes(pool: PgPool) {
    let member = create_notified_member(pool).await;
    member.register_push_token().await;

    member
        .post("/auth/sign-out", json!({}))
        .await
        .assert_status_success();

    member.app.drain_outbox().await;
    assert!(member.find_pushes("sessionCreated").is_empty());
}

#[sqlx::test]
async fn second_account_on_a_phone_takes_over_its_push_token(pool: PgPool) {
    let member = create_notified_member(pool).await;
    member.register_push_token().await;
    let second_user = member.app.create_user("Yui").await;

    second_user
        .put("/me/push-token", json!({ "token": member.id }))
        .await
        .assert_status_success();

    member.app.drain_outbox().await;
    assert!(member.find_pushes("sessionCreated").is_empty());
}

#[sqlx::test]
async fn removed_member_does_not_learn_a_later_venue(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Kenta").await;
    let session = club.create_session(json!({})).await;
    let member_path = club.build_path(&format!("/members/{}", member.membership_id));
    club.owner
        .delete(&member_path)
        .await
        .assert_status_success();

    club.owner
        .patch(&session.build_path(""), json!({ "venue": "East Gym" }))
        .await
        .assert_status_success();

    assert!(
        !member
            .get("/me/notifications")
            .await
            .text()
            .contains("East Gym")
    );
}
