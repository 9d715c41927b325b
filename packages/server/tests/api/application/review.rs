use serde_json::{Value, json};
use sqlx::PgPool;

use super::create_session;
use crate::support::{ResponseExt, TestMember, TestSession};

async fn get_own_state(visitor: &TestMember, session: &TestSession) -> Value {
    visitor.get(&session.build_path("")).await.expect_json()["myReply"]["state"].clone()
}

#[sqlx::test]
async fn approval_makes_the_visitor_attend(pool: PgPool) {
    let session = create_session(pool).await;

    let visitor = session.add_approved_visitor().await;

    assert_eq!(get_own_state(&visitor, &session).await, "attending");
}

#[sqlx::test]
async fn approval_notifies_the_visitor(pool: PgPool) {
    let session = create_session(pool).await;

    let visitor = session.add_approved_visitor().await;

    assert_eq!(
        visitor.get_notification_types().await,
        ["applicationApproved"]
    );
}

#[sqlx::test]
async fn approval_to_a_full_session_waitlists_the_visitor(pool: PgPool) {
    let session = create_session(pool).await;
    session.add_attendees(4).await;

    let visitor = session.add_approved_visitor().await;

    assert_eq!(
        session.get_reply(visitor.membership_id).await["waitPosition"],
        1
    );
    assert_eq!(
        visitor.get_notification_types().await,
        ["applicationWaitlisted"]
    );
}

#[sqlx::test]
async fn simultaneous_approvals_fill_the_last_vacancy_once(pool: PgPool) {
    let session = create_session(pool).await;
    session.add_attendees(3).await;
    let (first, second) = (session.add_applicant().await, session.add_applicant().await);

    let responses = tokio::join!(
        session.review_application(&first, "approve"),
        session.review_application(&second, "approve")
    );

    let mut states = [responses.0, responses.1]
        .map(|response| response.expect_json()["state"].as_str().unwrap().to_owned());
    states.sort();
    assert_eq!(states, ["attending", "waitlisted"]);
}

#[sqlx::test]
async fn a_repeated_approval_notifies_the_visitor_once(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_approved_visitor().await;

    session
        .review_application(&visitor, "approve")
        .await
        .assert_status_success();

    assert_eq!(visitor.get_notification_types().await.len(), 1);
}

#[sqlx::test]
async fn approval_needs_an_application_to_that_session(pool: PgPool) {
    let session = create_session(pool).await;
    let applicant = session.add_applicant().await;
    let other_session = session.club.create_session(json!({})).await;

    let response = other_session
        .review_application(&applicant, "approve")
        .await;

    response.assert_error(404, "application_not_found");
}

#[sqlx::test]
async fn rejection_notifies_the_visitor(pool: PgPool) {
    let visitor = create_session(pool).await.add_rejected_visitor().await;

    assert_eq!(
        visitor.get_notification_types().await,
        ["applicationRejected"]
    );
}

#[sqlx::test]
async fn a_rejected_visitor_cannot_reapply(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_rejected_visitor().await;

    let response = visitor.apply_to(&session).await;

    response.assert_error(409, "application_rejected");
}

#[sqlx::test]
async fn an_organiser_can_overturn_a_rejection(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_rejected_visitor().await;

    session
        .review_application(&visitor, "approve")
        .await
        .assert_status_success();

    assert_eq!(get_own_state(&visitor, &session).await, "attending");
}

#[sqlx::test]
async fn a_late_rejection_does_not_undo_an_approval(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_approved_visitor().await;

    session
        .review_application(&visitor, "reject")
        .await
        .assert_error(409, "application_already_approved");
}
