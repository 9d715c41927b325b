use chrono::TimeDelta;
use hanewa_dev::fakes::UNREGISTERED_PUSH_TOKEN;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, TestMember};

const TITLE: &str = "New session";

/// A member with one undelivered notification, about a new session.
async fn create_recipient(app: &TestApp) -> TestMember {
    let club = app.create_club().await;
    let member = club.add_member("Kenta").await;
    club.create_session(json!({})).await;
    member
}

async fn drain_after(app: &TestApp, delay: TimeDelta) {
    app.fakes.clock.advance(delay);
    app.drain_outbox().await;
}

#[sqlx::test]
async fn user_with_a_push_token_gets_a_push_and_no_email(pool: PgPool) {
    let app = TestApp::new(pool);
    let member = create_recipient(&app).await;
    member.register_push_token().await;

    app.drain_outbox().await;

    assert_eq!(
        (
            member.find_pushes("sessionCreated").len(),
            member.find_emails(TITLE).len()
        ),
        (1, 0)
    );
}

#[sqlx::test]
async fn emails_when_the_server_has_no_push_sender(pool: PgPool) {
    let app = TestApp::with_setup(pool, |_, adapters| adapters.push_sender = None);
    let member = create_recipient(&app).await;
    member.register_push_token().await;

    app.drain_outbox().await;

    assert_eq!(member.find_emails(TITLE).len(), 1);
}

#[sqlx::test]
async fn emails_when_the_push_token_is_unregistered(pool: PgPool) {
    let app = TestApp::new(pool);
    let member = create_recipient(&app).await;
    member
        .put(
            "/me/push-token",
            json!({ "token": UNREGISTERED_PUSH_TOKEN }),
        )
        .await
        .assert_status_success();

    app.drain_outbox().await;

    assert_eq!(member.find_emails(TITLE).len(), 1);
}

#[sqlx::test]
async fn email_says_how_to_turn_emails_off(pool: PgPool) {
    let app = TestApp::new(pool);
    let member = create_recipient(&app).await;

    app.drain_outbox().await;

    assert!(
        member.find_emails(TITLE)[0]
            .body
            .contains("To stop these emails")
    );
}

#[sqlx::test]
async fn sends_no_email_when_email_is_off(pool: PgPool) {
    let app = TestApp::new(pool);
    let member = create_recipient(&app).await;
    member
        .patch(
            "/me",
            json!({ "notificationPreferences": { "email": false } }),
        )
        .await
        .assert_status_ok();

    app.drain_outbox().await;

    assert!(member.find_emails(TITLE).is_empty());
}

#[sqlx::test]
async fn promotion_toggle_stops_the_delivery_and_keeps_the_inbox_row(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = app
        .create_club()
        .await
        .create_session(json!({ "capacity": 4 }))
        .await;
    let attendee_ids = session.add_attendees(4).await;
    let member = session.club.add_member("Kenta").await;
    member.register_push_token().await;
    member
        .patch(
            "/me",
            json!({ "notificationPreferences": { "promotion": false } }),
        )
        .await
        .assert_status_ok();
    session.set_reply(member.membership_id, "attending").await;

    session.set_reply(attendee_ids[0], "absent").await;
    app.drain_outbox().await;

    assert!(member.find_pushes("promotion").is_empty());
    assert_eq!(member.get_notification_types().await, ["promotion"]);
}

#[sqlx::test]
async fn request_succeeds_while_both_senders_fail(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    let member = club.add_member("Kenta").await;
    app.fakes.mailer.set_failing(true);
    app.fakes.push_sender.set_failing(true);

    club.create_session(json!({})).await;

    assert_eq!(member.get_notification_types().await, ["sessionCreated"]);
}

#[sqlx::test]
async fn retries_a_failed_push(pool: PgPool) {
    let app = TestApp::new(pool);
    let member = create_recipient(&app).await;
    member.register_push_token().await;
    app.fakes.push_sender.set_failing(true);
    app.drain_outbox().await;
    app.fakes.push_sender.set_failing(false);

    drain_after(&app, TimeDelta::seconds(10)).await;

    assert_eq!(member.find_pushes("sessionCreated").len(), 1);
}

#[sqlx::test]
async fn retry_delay_doubles_with_each_failed_email(pool: PgPool) {
    let app = TestApp::new(pool);
    let member = create_recipient(&app).await;
    app.fakes.mailer.set_failing(true);
    for _ in 0..7 {
        drain_after(&app, TimeDelta::hours(1)).await;
    }
    app.fakes.mailer.set_failing(false);

    drain_after(&app, TimeDelta::seconds(320)).await;
    assert_eq!(member.find_emails(TITLE).len(), 0);

    drain_after(&app, TimeDelta::seconds(320)).await;
    assert_eq!(member.find_emails(TITLE).len(), 1);
}

#[sqlx::test]
async fn emails_when_pushes_keep_failing(pool: PgPool) {
    let app = TestApp::new(pool);
    let member = create_recipient(&app).await;
    member.register_push_token().await;
    app.fakes.push_sender.set_failing(true);

    for _ in 0..4 {
        drain_after(&app, TimeDelta::hours(1)).await;
    }

    assert_eq!(member.find_emails(TITLE).len(), 1);
}

#[sqlx::test]
async fn two_workers_deliver_a_notification_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let member = create_recipient(&app).await;

    tokio::join!(app.drain_outbox(), app.drain_outbox());
    drain_after(&app, TimeDelta::hours(1)).await;

    assert_eq!(member.find_emails(TITLE).len(), 1);
}
