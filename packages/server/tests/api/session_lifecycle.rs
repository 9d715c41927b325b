use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestSession};

async fn create_session(pool: PgPool) -> (TestApp, TestSession) {
    let app = TestApp::new(pool);
    let session = app.create_club().await.create_session(json!({})).await;
    (app, session)
}

async fn post_action(session: &TestSession, suffix: &str) -> TestResponse {
    session
        .club
        .owner
        .post(&session.build_path(suffix), json!({}))
        .await
}

async fn get_field(session: &TestSession, suffix: &str, field: &str) -> Value {
    let response = session.club.owner.get(&session.build_path(suffix)).await;
    response.expect_json()[field].take()
}

async fn get_status_at(app: &TestApp, session: &TestSession, tokyo_time: &str) -> Value {
    app.set_time(tokyo_time);
    app.run_jobs().await;
    get_field(session, "", "status").await
}

#[sqlx::test]
async fn closes_three_hours_after_the_end(pool: PgPool) {
    let (app, session) = create_session(pool).await;

    assert_eq!(
        get_status_at(&app, &session, "2027-01-10 23:50").await,
        "open"
    );
    assert_eq!(
        get_status_at(&app, &session, "2027-01-11 00:00").await,
        "closed"
    );
}

#[sqlx::test]
async fn reopened_session_stays_open_for_three_hours(pool: PgPool) {
    let (app, session) = create_session(pool).await;
    get_status_at(&app, &session, "2027-01-12 09:00").await;

    post_action(&session, "/reopen")
        .await
        .assert_status_success();

    assert_eq!(
        get_status_at(&app, &session, "2027-01-12 11:50").await,
        "open"
    );
    assert_eq!(
        get_status_at(&app, &session, "2027-01-12 12:10").await,
        "closed"
    );
}

#[sqlx::test]
async fn closing_twice_bills_each_attendee_once(pool: PgPool) {
    let (_, session) = create_session(pool).await;
    session.add_attendees(3).await;

    post_action(&session, "/close")
        .await
        .assert_status_success();
    post_action(&session, "/close")
        .await
        .assert_status_success();

    assert_eq!(get_field(&session, "/payments", "unpaidCount").await, 3);
}

#[sqlx::test]
async fn cancelled_session_bills_nobody(pool: PgPool) {
    let (app, session) = create_session(pool).await;
    session.add_attendees(3).await;

    post_action(&session, "/cancel")
        .await
        .assert_status_success();

    assert_eq!(
        get_status_at(&app, &session, "2027-01-11 09:00").await,
        "cancelled"
    );
    assert_eq!(get_field(&session, "/payments", "unpaidCount").await, 0);
}

#[sqlx::test]
async fn cancelled_session_cannot_be_closed_or_edited(pool: PgPool) {
    let (_, session) = create_session(pool).await;
    post_action(&session, "/cancel")
        .await
        .assert_status_success();

    let close = post_action(&session, "/close").await;
    let edit = session
        .club
        .owner
        .patch(&session.build_path(""), json!({ "fee": 0 }))
        .await;

    close.assert_error(409, "session_cancelled");
    edit.assert_error(409, "session_cancelled");
}

#[sqlx::test]
async fn cancelling_notifies_everyone_who_has_not_declined_once(pool: PgPool) {
    let (_, session) = create_session(pool).await;
    let (attendee, absent) = (
        session.club.add_member("A").await,
        session.club.add_member("B").await,
    );
    session.set_reply(attendee.membership_id, "attending").await;
    session.set_reply(absent.membership_id, "absent").await;

    post_action(&session, "/cancel")
        .await
        .assert_status_success();
    post_action(&session, "/cancel")
        .await
        .assert_status_success();

    assert_eq!(
        attendee.get_notification_types().await,
        ["sessionCancelled"]
    );
    assert!(absent.get_notification_types().await.is_empty());
}

#[sqlx::test]
async fn reopening_a_cancelled_session_keeps_replies_and_notifies(pool: PgPool) {
    let (_, session) = create_session(pool).await;
    let member = session.club.add_member("Misaki").await;
    session.set_reply(member.membership_id, "attending").await;
    post_action(&session, "/cancel")
        .await
        .assert_status_success();

    let detail = post_action(&session, "/reopen").await.expect_json();

    assert_eq!(detail["attendingCount"], 1);
    assert_eq!(member.get_notification_types().await[0], "sessionChanged");
}
