use hanewa_server::operator::{ReportReason, list_reports, set_club_unlisted};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestMember, TestSession, TestUser};

async fn create_session(pool: &PgPool) -> TestSession {
    TestApp::new(pool.clone())
        .create_public_session(json!({}))
        .await
}

async fn report_listing(user: &TestUser, session: &TestSession, reason: &str) {
    let path = format!("/listings/{}/reports", session.id);
    user.post(&path, json!({ "reason": reason }))
        .await
        .assert_status_success();
}

async fn block_club(user: &TestUser, session: &TestSession) -> String {
    let path = format!("/me/blocked-clubs/{}", session.club.id);
    user.put(&path, json!({})).await.assert_status_success();
    path
}

async fn block_applicant(session: &TestSession, applicant: &TestMember) -> String {
    let path = session
        .club
        .build_path(&format!("/blocked-applicants/{}", applicant.membership_id));
    session
        .club
        .owner
        .put(&path, json!({}))
        .await
        .assert_status_success();
    path
}

#[sqlx::test]
async fn a_report_keeps_the_text_that_was_reported(pool: PgPool) {
    let session = create_session(&pool).await;
    report_listing(&session.add_applicant().await.user, &session, "spam").await;

    session.club.update(json!({ "name": "Renamed" })).await;

    assert_eq!(
        list_reports(&pool, 10).await.unwrap()[0].club_name,
        "Sunday Shuttle"
    );
}

#[sqlx::test]
async fn a_second_report_by_one_user_replaces_the_first(pool: PgPool) {
    let session = create_session(&pool).await;
    let reporter = session.club.owner.app.create_user("Reporter").await;
    report_listing(&reporter, &session, "spam").await;

    report_listing(&reporter, &session, "misleading").await;

    let reasons: Vec<_> = list_reports(&pool, 10)
        .await
        .unwrap()
        .iter()
        .map(|report| report.reason)
        .collect();
    assert_eq!(reasons, [ReportReason::Misleading]);
}

#[sqlx::test]
async fn a_private_club_can_be_neither_reported_nor_blocked(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = app.create_club().await.create_session(json!({})).await;
    let user = app.create_user("Stranger").await;

    let report = user
        .post(
            &format!("/listings/{}/reports", session.id),
            json!({ "reason": "spam" }),
        )
        .await;
    let block = user
        .put(&format!("/me/blocked-clubs/{}", session.club.id), json!({}))
        .await;

    report.assert_error(404, "listing_not_found");
    block.assert_error(404, "listing_not_found");
}

#[sqlx::test]
async fn an_unlisted_club_stays_hidden_when_its_owner_makes_it_public_again(pool: PgPool) {
    let session = create_session(&pool).await;
    let user = session.club.owner.app.create_user("Searcher").await;

    set_club_unlisted(&pool, session.club.id, true)
        .await
        .unwrap();
    session.club.update(json!({ "isPublic": true })).await;

    assert!(user.search_tokyo().await.is_empty());
    user.apply_to(&session)
        .await
        .assert_error(404, "listing_not_found");
}

#[sqlx::test]
async fn the_operator_can_relist_a_club(pool: PgPool) {
    let session = create_session(&pool).await;
    set_club_unlisted(&pool, session.club.id, true)
        .await
        .unwrap();

    set_club_unlisted(&pool, session.club.id, false)
        .await
        .unwrap();

    assert_eq!(session.club.owner.search_tokyo().await.len(), 1);
}

#[sqlx::test]
async fn unlisting_an_unknown_club_fails(pool: PgPool) {
    assert!(set_club_unlisted(&pool, Uuid::nil(), true).await.is_err());
}

#[sqlx::test]
async fn blocking_a_club_hides_its_listings_from_that_user_only(pool: PgPool) {
    let session = create_session(&pool).await;
    let user = session.club.owner.app.create_user("Searcher").await;

    block_club(&user, &session).await;

    assert!(user.search_tokyo().await.is_empty());
    assert_eq!(session.club.owner.search_tokyo().await.len(), 1);
}

#[sqlx::test]
async fn blocking_a_club_withdraws_pending_applications(pool: PgPool) {
    let session = create_session(&pool).await;

    block_club(&session.add_applicant().await.user, &session).await;

    assert_eq!(session.list_applications().await, json!([]));
}

#[sqlx::test]
async fn unblocking_a_club_restores_its_listings(pool: PgPool) {
    let session = create_session(&pool).await;
    let user = session.club.owner.app.create_user("Searcher").await;
    let block_path = block_club(&user, &session).await;

    user.delete(&block_path).await.assert_status_success();

    assert_eq!(user.search_tokyo().await.len(), 1);
}

#[sqlx::test]
async fn blocking_an_applicant_rejects_their_pending_application(pool: PgPool) {
    let session = create_session(&pool).await;
    let applicant = session.add_applicant().await;

    block_applicant(&session, &applicant).await;

    assert_eq!(
        applicant.get_notification_types().await,
        ["applicationRejected"]
    );
    session
        .review_application(&applicant, "approve")
        .await
        .assert_error(409, "applicant_blocked");
}

#[sqlx::test]
async fn a_blocked_applicant_can_neither_find_nor_apply_to_the_club(pool: PgPool) {
    let session = create_session(&pool).await;
    let applicant = session.add_applicant().await;
    let next_session = session.club.create_session(json!({})).await;

    block_applicant(&session, &applicant).await;

    assert!(applicant.search_tokyo().await.is_empty());
    applicant
        .apply_to(&next_session)
        .await
        .assert_error(404, "listing_not_found");
}

#[sqlx::test]
async fn an_unblocked_applicant_can_apply_again(pool: PgPool) {
    let session = create_session(&pool).await;
    let applicant = session.add_applicant().await;
    let block_path = block_applicant(&session, &applicant).await;

    session
        .club
        .owner
        .delete(&block_path)
        .await
        .assert_status_success();

    let next_session = session.club.create_session(json!({})).await;
    applicant
        .apply_to(&next_session)
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn an_organiser_cannot_block_the_applicant_of_another_club(pool: PgPool) {
    let applicant = create_session(&pool).await.add_applicant().await;
    let other_club = applicant.app.create_public_club().await;
    let path = other_club.build_path(&format!("/blocked-applicants/{}", applicant.membership_id));

    other_club
        .owner
        .put(&path, json!({}))
        .await
        .assert_error(404, "member_not_found");
}
