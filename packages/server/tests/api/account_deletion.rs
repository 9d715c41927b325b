use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestClub, TestMember, TestSession, TestUser};

const PAGE_PATH: &str = "/account-deletion?lang=en";

/// A session in which `member` and three name-only members have played one scored game.
async fn create_played_session(club: &TestClub, member: &TestMember) -> TestSession {
    let session = club.create_session(json!({})).await;
    session.set_reply(member.membership_id, "attending").await;
    session.add_attendees(3).await;
    club.owner.app.set_time("2027-01-10 19:05");
    session.play_game().await;
    session
}

async fn list_members(club: &TestClub) -> Vec<Value> {
    club.owner.get(&club.build_path("/members")).await.json()
}

async fn request_code(app: &TestApp, email: &str) -> TestResponse {
    app.server.post(PAGE_PATH).form(&[("email", email)]).await
}

async fn submit_code(user: &TestUser, code: &str) -> TestResponse {
    user.app
        .server
        .post(PAGE_PATH)
        .form(&[("email", user.email.as_str()), ("code", code)])
        .await
}

async fn delete_on_page(user: &TestUser) -> TestResponse {
    request_code(&user.app, &user.email)
        .await
        .assert_status_success();
    submit_code(user, &user.app.fakes.mailer.find_code(&user.email).unwrap()).await
}

#[sqlx::test]
async fn revokes_the_token_of_a_deleted_account(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    user.delete("/me").await.assert_status_success();

    user.get("/me").await.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn starts_a_new_account_when_the_address_signs_in_again(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Misaki").await;
    user.delete("/me").await.assert_status_success();

    assert_ne!(app.sign_in(&user.email).await.id, user.id);
}

#[sqlx::test]
async fn refuses_to_delete_the_owner_of_a_club(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    club.owner
        .delete("/me")
        .await
        .assert_error(409, "account_owns_clubs");
}

#[sqlx::test]
async fn promotes_the_next_person_into_the_vacancy(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Misaki").await;
    let session = club.create_session(json!({ "capacity": 4 })).await;
    session.set_reply(member.membership_id, "attending").await;
    let waitlisted_id = session.add_attendees(4).await[3];

    member.delete("/me").await.assert_status_success();

    assert_eq!(session.get_reply(waitlisted_id).await["state"], "attending");
}

#[sqlx::test]
async fn closes_the_open_socket_of_a_deleted_account(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Misaki").await;
    let session = club.create_session(json!({})).await;
    let mut socket = member.open_socket(session.id).await;
    assert_eq!(socket.receive_event().await, "ready");

    member.delete("/me").await.assert_status_success();

    assert_eq!(socket.receive_event().await, "closed 4401");
}

#[sqlx::test]
async fn shows_past_games_without_the_deleted_name(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Misaki").await;
    let session = create_played_session(&club, &member).await;

    member.delete("/me").await.assert_status_success();

    let board = club.owner.get(&session.build_path("/board")).await.text();
    assert!(
        board.contains("Former member") && !board.contains("Misaki"),
        "board: {board}"
    );
}

#[sqlx::test]
async fn leaves_the_other_members_and_their_ratings_untouched(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Misaki").await;
    create_played_session(&club, &member).await;
    let mut expected_members = list_members(&club).await;
    expected_members.retain(|entry| entry["displayName"] != "Misaki");

    member.delete("/me").await.assert_status_success();

    assert_eq!(list_members(&club).await, expected_members);
}

#[sqlx::test]
async fn deletes_the_account_on_the_page_with_the_emailed_code(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    delete_on_page(&user)
        .await
        .assert_text_contains("Your account is deleted");

    user.get("/me").await.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn keeps_the_account_when_the_code_is_wrong(pool: PgPool) {
    let app = TestApp::new(pool);
    let user = app.create_user("Misaki").await;
    request_code(&app, &user.email)
        .await
        .assert_status_success();

    submit_code(&user, "1234")
        .await
        .assert_text_contains("That code is wrong or has expired.");

    user.get("/me").await.assert_status_success();
}

#[sqlx::test]
async fn tells_an_owner_on_the_page_to_transfer_the_club(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    delete_on_page(&club.owner)
        .await
        .assert_text_contains("First transfer or delete the club");
}

#[sqlx::test]
async fn answers_known_and_unknown_addresses_alike(pool: PgPool) {
    let app = TestApp::new(pool);
    app.sign_in("first@example.com").await;

    let known_page = request_code(&app, "first@example.com").await.text();
    let unknown_page = request_code(&app, "second@example.com").await.text();

    assert_eq!(known_page.replace("first@", "second@"), unknown_page);
}

#[sqlx::test]
async fn shows_an_invalid_address_as_text(pool: PgPool) {
    let page = request_code(&TestApp::new(pool), "<b>山田</b>")
        .await
        .text();

    assert!(page.contains("Enter a valid email address.") && page.contains("山田"));
    assert!(!page.contains("<b>"));
}
