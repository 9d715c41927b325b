use axum_test::TestResponse;
use chrono::TimeDelta;
use hanewa_server::operator::grant_pro;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestUser, get_id};

const SUBSCRIPTION_ID: Uuid = Uuid::from_u128(1);

async fn submit_receipt(user: &TestUser, remaining_days: i64) -> TestResponse {
    let expires_at = user.app.state.now() + TimeDelta::days(remaining_days);
    let receipt = json!({ "subscriptionId": SUBSCRIPTION_ID, "expiresAt": expires_at });
    user.post("/me/receipts", json!({ "receipt": receipt.to_string() }))
        .await
}

async fn get_account(user: &TestUser) -> Value {
    user.get("/me").await.expect_json()
}

async fn choose_pro_club(user: &TestUser, club_id: Uuid) -> TestResponse {
    user.patch("/me", json!({ "proClubId": club_id })).await
}

async fn create_second_club(user: &TestUser) -> Uuid {
    let request = json!({ "name": "Morning Drills", "isPublic": false });
    get_id(&user.post("/clubs", request).await.expect_json()["id"])
}

#[sqlx::test]
async fn makes_the_user_pro_with_a_verified_receipt(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    submit_receipt(&user, 30).await.assert_status_success();

    assert_eq!(get_account(&user).await["isPro"], true);
}

#[sqlx::test]
async fn ends_pro_when_the_stored_expiry_passes(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Misaki").await;
    submit_receipt(&user, 1).await.assert_status_success();

    app.fakes.clock.advance(TimeDelta::days(2));

    assert_eq!(get_account(&user).await["isPro"], false);
}

#[sqlx::test]
async fn ends_pro_when_the_store_shortens_the_subscription(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;
    submit_receipt(&user, 30).await.assert_status_success();

    let status = submit_receipt(&user, -1).await.expect_json();

    assert_eq!(status["isPro"], false);
}

#[sqlx::test]
async fn keeps_an_operator_grant_after_an_expired_receipt(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let user = app.create_user("Misaki").await;
    grant_pro(&pool, &user.email, app.state.now() + TimeDelta::days(90))
        .await
        .unwrap();

    let status = submit_receipt(&user, -1).await.expect_json();

    assert_eq!(status["isPro"], true);
}

#[sqlx::test]
async fn refuses_a_grant_to_an_unknown_address(pool: PgPool) {
    let now = TestApp::new(pool.clone()).state.now();

    assert!(grant_pro(&pool, "nobody@example.com", now).await.is_err());
}

#[sqlx::test]
async fn refuses_a_receipt_that_the_store_does_not_recognise(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    let response = user
        .post("/me/receipts", json!({ "receipt": "unknown" }))
        .await;

    response.assert_error(422, "invalid_receipt");
}

#[sqlx::test]
async fn refuses_receipts_without_a_verifier(pool: PgPool) {
    let app = TestApp::with_setup(pool, |_, adapters| adapters.entitlement_verifier = None);
    let user = app.create_user("Misaki").await;

    submit_receipt(&user, 30)
        .await
        .assert_error(409, "billing_unavailable");
}

#[sqlx::test]
async fn refuses_the_receipt_of_another_account(pool: PgPool) {
    let app = TestApp::new(pool);
    submit_receipt(&app.create_user("Misaki").await, 30)
        .await
        .assert_status_success();

    let response = submit_receipt(&app.create_user("Kenta").await, 30).await;

    response.assert_error(409, "receipt_in_use");
}

#[sqlx::test]
async fn refuses_a_pro_club_without_pro(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    choose_pro_club(&club.owner, club.id)
        .await
        .assert_error(403, "pro_required");
}

#[sqlx::test]
async fn refuses_a_pro_club_that_the_user_does_not_organise(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Kenta").await;
    member.grant_pro().await;

    choose_pro_club(&member, club.id)
        .await
        .assert_error(403, "pro_club_not_organised");
}

#[sqlx::test]
async fn reports_when_the_pro_club_can_change(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    club.enable_organiser_tools().await;

    let account = get_account(&club.owner).await;
    assert!(
        account["proClubChangeableAt"]
            .as_str()
            .unwrap()
            .starts_with("2027-02-07T03:")
    );
}

#[sqlx::test]
async fn refuses_another_pro_club_within_30_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    club.enable_organiser_tools().await;
    let second_club_id = create_second_club(&club.owner).await;

    app.set_time("2027-02-07 11:59");

    choose_pro_club(&club.owner, second_club_id)
        .await
        .assert_error(409, "pro_club_locked");
}

#[sqlx::test]
async fn allows_another_pro_club_after_30_days(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    club.enable_organiser_tools().await;
    let second_club_id = create_second_club(&club.owner).await;

    app.set_time("2027-02-07 12:10");

    let account = choose_pro_club(&club.owner, second_club_id)
        .await
        .expect_json();
    assert_eq!(get_id(&account["proClubId"]), second_club_id);
}

#[sqlx::test]
async fn keeps_the_lock_date_when_the_same_club_is_chosen_again(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    club.enable_organiser_tools().await;
    let expected_date = get_account(&club.owner).await["proClubChangeableAt"].clone();
    app.fakes.clock.advance(TimeDelta::days(10));

    let account = choose_pro_club(&club.owner, club.id).await.expect_json();

    assert_eq!(account["proClubChangeableAt"], expected_date);
}

#[sqlx::test]
async fn releases_the_lock_when_the_pro_club_is_deleted(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    club.enable_organiser_tools().await;
    let second_club_id = create_second_club(&club.owner).await;

    club.owner
        .delete(&club.build_path(""))
        .await
        .assert_status_success();

    choose_pro_club(&club.owner, second_club_id)
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn gives_the_tools_to_every_organiser_of_the_pro_club(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let admin = club.add_admin().await;

    club.enable_organiser_tools().await;

    admin
        .get(&club.build_path("/exports/roster"))
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn ends_the_tools_when_the_subscriber_is_no_longer_an_organiser(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let admin = club.add_admin().await;
    admin.grant_pro().await;
    choose_pro_club(&admin, club.id)
        .await
        .assert_status_success();

    let role_path = club.build_path(&format!("/members/{}/role", admin.membership_id));
    club.owner
        .put(&role_path, json!({ "role": "member" }))
        .await
        .assert_status_success();

    club.owner
        .get(&club.build_path("/exports/roster"))
        .await
        .assert_error(403, "pro_required");
}
