mod roles;

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestClub, TestMember, get_id};

/// The roster entry of `membership_id`, or null.
pub async fn find_member(club: &TestClub, membership_id: Uuid) -> Value {
    let members = club
        .owner
        .get(&club.build_path("/members"))
        .await
        .expect_json();
    let mut members = members.as_array().unwrap().iter();
    members
        .find(|member| get_id(&member["id"]) == membership_id)
        .cloned()
        .unwrap_or_default()
}

async fn set_role(
    club: &TestClub,
    caller: &TestMember,
    membership_id: Uuid,
    role: &str,
) -> TestResponse {
    caller
        .put(
            &club.build_path(&format!("/members/{membership_id}/role")),
            json!({ "role": role }),
        )
        .await
}

async fn update_member(club: &TestClub, membership_id: Uuid, request: Value) -> TestResponse {
    club.owner
        .patch(
            &club.build_path(&format!("/members/{membership_id}")),
            request,
        )
        .await
}

async fn remove_member(club: &TestClub, caller: &TestMember, membership_id: Uuid) -> TestResponse {
    caller
        .delete(&club.build_path(&format!("/members/{membership_id}")))
        .await
}

#[sqlx::test]
async fn name_only_member_starts_at_1500_without_account(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    let member = find_member(&club, club.add_name_only_member("髙橋 健", "male").await).await;

    assert_eq!(member["displayName"], "髙橋 健");
    assert_eq!(
        (&member["userId"], &member["rating"]),
        (&Value::Null, &json!(1500))
    );
}

#[sqlx::test]
async fn roster_omits_ratings_when_club_hides_them(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    club.owner
        .patch(&club.build_path(""), json!({ "hideRatings": true }))
        .await
        .assert_status_success();

    let member = find_member(&club, club.owner.membership_id).await;
    assert_eq!(
        (&member["rating"], &member["tier"]),
        (&Value::Null, &Value::Null)
    );
}

#[sqlx::test]
async fn edits_name_and_gender_of_name_only_member(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let membership_id = club.add_name_only_member("Sato", "unspecified").await;

    let member = update_member(
        &club,
        membership_id,
        json!({ "displayName": "Hanako", "gender": "female" }),
    )
    .await
    .expect_json();

    assert_eq!(
        (&member["displayName"], &member["gender"]),
        (&json!("Hanako"), &json!("female"))
    );
}

#[sqlx::test]
async fn refuses_to_rename_member_with_account(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Ren").await;

    update_member(
        &club,
        member.membership_id,
        json!({ "displayName": "Other" }),
    )
    .await
    .assert_error(409, "member_has_account");
}

#[sqlx::test]
async fn sets_starting_rating_before_first_game(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Ren").await;

    let updated = update_member(
        &club,
        member.membership_id,
        json!({ "startingRating": 1700 }),
    )
    .await
    .expect_json();

    assert_eq!(updated["rating"], 1700);
}

#[sqlx::test]
async fn refuses_starting_rating_after_first_game(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({})).await;
    let player_ids = session.add_attendees(4).await;
    session.play_game().await;

    update_member(&club, player_ids[0], json!({ "startingRating": 1700 }))
        .await
        .assert_error(409, "member_has_games");
}

#[sqlx::test]
async fn refuses_member_of_another_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    let foreign_id = app
        .create_club()
        .await
        .add_name_only_member("Sato", "female")
        .await;

    update_member(&club, foreign_id, json!({ "gender": "male" }))
        .await
        .assert_error(404, "member_not_found");
    set_role(&club, &club.owner, foreign_id, "member")
        .await
        .assert_error(404, "member_not_found");
    remove_member(&club, &club.owner, foreign_id)
        .await
        .assert_error(404, "member_not_found");
}

#[sqlx::test]
async fn removing_attendee_promotes_first_waitlisted_member(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({ "capacity": 4 })).await;
    let player_ids = session.add_attendees(5).await;

    remove_member(&club, &club.owner, player_ids[0])
        .await
        .assert_status_success();

    assert_eq!(session.get_reply(player_ids[4]).await["state"], "attending");
}

#[sqlx::test]
async fn removal_closes_open_socket(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Ren").await;
    let mut socket = member
        .open_socket(club.create_session(json!({})).await.id)
        .await;
    assert_eq!(socket.receive_event().await, "ready");

    remove_member(&club, &club.owner, member.membership_id)
        .await
        .assert_status_success();

    assert_eq!(socket.receive_event().await, "closed 4403");
}

#[sqlx::test]
async fn removed_member_stays_in_past_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    let session = club.create_session(json!({})).await;
    let player_id = session.add_attendees(1).await[0];
    app.set_time("2027-01-11 12:00");

    remove_member(&club, &club.owner, player_id)
        .await
        .assert_status_success();

    assert_eq!(find_member(&club, player_id).await, Value::Null);
    assert_eq!(session.get_reply(player_id).await["state"], "attending");
}

#[sqlx::test]
async fn returning_member_gets_record_back_without_admin_role(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let admin = club.add_admin().await;
    let session = club.create_session(json!({})).await;
    session.set_reply(admin.membership_id, "attending").await;
    session.add_attendees(3).await;
    session.play_game().await;
    let mut expected = find_member(&club, admin.membership_id).await;
    expected["role"] = json!("member");
    admin
        .post(&club.build_path("/leave"), json!({}))
        .await
        .assert_status_success();

    let returned = club.join(admin.user).await;

    assert_eq!(find_member(&club, returned.membership_id).await, expected);
}

#[sqlx::test]
async fn removed_name_only_member_gets_record_back_when_added_again(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({})).await;
    let player_id = session.add_attendees(4).await[0];
    session.play_game().await;
    let expected = find_member(&club, player_id).await;
    remove_member(&club, &club.owner, player_id)
        .await
        .assert_status_success();

    let returned_id = club.add_name_only_member("Player 1", "unspecified").await;

    assert_eq!(find_member(&club, returned_id).await, expected);
}

#[sqlx::test]
async fn visitor_who_joins_keeps_entry_and_reply(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    club.owner
        .patch(&club.build_path(""), json!({ "isPublic": true }))
        .await
        .assert_status_success();
    let session = club.create_session(json!({})).await;
    let visitor = app.create_user("Rin").await;
    let application = visitor
        .post(&session.build_path("/applications"), json!({}))
        .await
        .expect_json();
    let visitor_id = get_id(&application["membershipId"]);
    club.owner
        .post(
            &session.build_path(&format!("/applications/{visitor_id}/approve")),
            json!({}),
        )
        .await
        .assert_status_success();

    let member = club.join(visitor).await;

    assert_eq!(member.membership_id, visitor_id);
    assert_eq!(session.get_reply(visitor_id).await["state"], "attending");
}

#[sqlx::test]
async fn leaving_releases_pro_club_lock(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let admin = club.add_admin().await;
    admin.grant_pro().await;
    admin
        .patch("/me", json!({ "proClubId": club.id }))
        .await
        .assert_status_success();
    let other_club = admin
        .post("/clubs", json!({ "name": "Other" }))
        .await
        .expect_json();

    admin
        .post(&club.build_path("/leave"), json!({}))
        .await
        .assert_status_success();

    admin
        .patch("/me", json!({ "proClubId": other_club["id"] }))
        .await
        .assert_status_success();
}
