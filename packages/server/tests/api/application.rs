use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestMember, TestSession};

async fn create_session(pool: PgPool) -> TestSession {
    TestApp::new(pool)
        .create_public_session(json!({ "capacity": 4, "visitorFee": 800 }))
        .await
}

async fn withdraw_application(visitor: &TestMember, session: &TestSession) -> TestResponse {
    visitor
        .delete(&session.build_path("/applications/mine"))
        .await
}

async fn get_own_state(visitor: &TestMember, session: &TestSession) -> Value {
    visitor.get(&session.build_path("")).await.expect_json()["myReply"]["state"].clone()
}

#[sqlx::test]
async fn organisers_see_an_application_with_its_message(pool: PgPool) {
    let session = create_session(pool).await;
    let user = session.club.owner.app.create_user("Rin").await;

    user.post(
        &session.build_path("/applications"),
        json!({ "message": "初参加です" }),
    )
    .await
    .assert_status_success();

    let application = &session.list_applications().await[0];
    assert_eq!(
        [
            &application["player"]["displayName"],
            &application["message"]
        ],
        ["Rin", "初参加です"]
    );
}

#[sqlx::test]
async fn a_repeated_application_notifies_the_organisers_once(pool: PgPool) {
    let session = create_session(pool).await;
    let applicant = session.add_applicant().await;

    applicant.apply_to(&session).await.assert_status_success();

    assert_eq!(
        session.club.owner.get_notification_types().await,
        ["applicationReceived"]
    );
}

#[sqlx::test]
async fn the_calendar_shows_a_pending_application(pool: PgPool) {
    let session = create_session(pool).await;
    let applicant = session.add_applicant().await;

    let calendar = applicant
        .get("/me/sessions?from=2027-01-01&to=2027-01-31")
        .await
        .expect_json();

    assert_eq!(calendar[0]["myReply"]["state"], "pendingVisitor");
}

#[sqlx::test]
async fn refuses_a_message_over_1000_characters(pool: PgPool) {
    let session = create_session(pool).await;
    let user = session.club.owner.app.create_user("Rin").await;

    let response = user
        .post(
            &session.build_path("/applications"),
            json!({ "message": "あ".repeat(1001) }),
        )
        .await;

    response.assert_field_error("message", "too_long");
}

#[sqlx::test]
async fn refuses_an_application_to_a_private_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = app.create_club().await.create_session(json!({})).await;

    let response = app.create_user("Rin").await.apply_to(&session).await;

    response.assert_error(404, "listing_not_found");
}

#[sqlx::test]
async fn refuses_an_application_from_the_start(pool: PgPool) {
    let session = create_session(pool).await;
    let app = &session.club.owner.app;
    app.set_time("2027-01-10 19:00");

    let response = app.create_user("Rin").await.apply_to(&session).await;

    response.assert_error(409, "applications_closed");
}

#[sqlx::test]
async fn refuses_an_application_from_a_member(pool: PgPool) {
    let session = create_session(pool).await;

    session
        .club
        .owner
        .apply_to(&session)
        .await
        .assert_error(409, "already_club_member");
}

#[sqlx::test]
async fn refuses_a_21st_pending_application(pool: PgPool) {
    let session = create_session(pool).await;
    let applicant = session.add_applicant().await;
    for _ in 1..20 {
        applicant
            .apply_to(&session.club.create_session(json!({})).await)
            .await
            .assert_status_success();
    }

    let response = applicant
        .apply_to(&session.club.create_session(json!({})).await)
        .await;

    response.assert_error(409, "too_many_applications");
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
async fn simultaneous_approvals_fill_the_last_place_once(pool: PgPool) {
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
async fn a_rejected_visitor_cannot_withdraw(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_rejected_visitor().await;

    let response = withdraw_application(&visitor, &session).await;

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

#[sqlx::test]
async fn an_approved_visitor_is_billed_the_visitor_fee(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_approved_visitor().await;
    session.add_applicant().await;
    visitor.app.set_time("2027-01-10 21:00");

    session
        .club
        .owner
        .post(&session.build_path("/close"), json!({}))
        .await
        .assert_status_success();

    let payments = session
        .club
        .owner
        .get(&session.build_path("/payments"))
        .await
        .expect_json();
    assert_eq!(
        [&payments["unpaidCount"], &payments["payments"][0]["amount"]],
        [1, 800]
    );
}

#[sqlx::test]
async fn a_visitor_keeps_their_games_and_rating_on_joining(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_approved_visitor().await;
    session.add_attendees(3).await;
    session.play_game().await;

    let member = session.club.join(visitor.user).await;

    let card = member
        .get(&format!("/members/{}", member.membership_id))
        .await
        .expect_json();
    assert_eq!(member.membership_id, visitor.membership_id);
    assert_eq!(card["gamesPlayed"], 1);
    assert_eq!(
        card["standing"]["rating"].as_i64().unwrap().abs_diff(1500),
        20
    );
}

#[sqlx::test]
async fn joining_the_club_ends_a_pending_application(pool: PgPool) {
    let session = create_session(pool).await;
    let applicant = session.add_applicant().await;

    session.club.join(applicant.user).await;

    assert_eq!(session.list_applications().await, json!([]));
}
