use axum_test::TestResponse;
use serde_json::json;
use sqlx::PgPool;

use super::create_session;
use crate::support::{ResponseExt, TestMember, TestSession};

async fn withdraw_application(visitor: &TestMember, session: &TestSession) -> TestResponse {
    visitor
        .delete(&session.build_path("/applications/mine"))
        .await
}

#[sqlx::test]
async fn a_rejected_visitor_cannot_withdraw(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_rejected_visitor().await;

    let response = withdraw_application(&visitor, &session).await;

    response.assert_error(409, "application_rejected");
}

#[sqlx::test]
async fn withdrawal_removes_a_pending_application(pool: PgPool) {
    let session = create_session(pool).await;
    let applicant = session.add_applicant().await;

    withdraw_application(&applicant, &session)
        .await
        .assert_status_success();

    assert_eq!(session.list_applications().await, json!([]));
}

#[sqlx::test]
async fn withdrawal_of_an_attending_visitor_promotes_the_waitlist(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_approved_visitor().await;
    let waitlisted_id = session.add_attendees(4).await[3];

    withdraw_application(&visitor, &session)
        .await
        .assert_status_success();

    assert_eq!(session.get_reply(waitlisted_id).await["state"], "attending");
}

#[sqlx::test]
async fn an_attending_visitor_cannot_withdraw_after_the_start(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_approved_visitor().await;
    visitor.app.set_time("2027-01-10 19:30");

    withdraw_application(&visitor, &session)
        .await
        .assert_error(409, "applications_closed");
}
