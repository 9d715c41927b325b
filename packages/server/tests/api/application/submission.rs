use serde_json::json;
use sqlx::PgPool;

use super::create_session;
use crate::support::{ResponseExt, TestApp};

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
