use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

#[sqlx::test]
async fn creator_owns_new_club_with_eight_character_code(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Aoi").await;

    let club = user
        .post(
            "/clubs",
            json!({ "name": " Sunday Shuttle ", "isPublic": false }),
        )
        .await
        .expect_json();

    assert_eq!(
        (&club["name"], &club["role"]),
        (&json!("Sunday Shuttle"), &json!("owner"))
    );
    assert_eq!(club["inviteCode"].as_str().unwrap().len(), 8);
    assert_eq!(user.get("/clubs").await.expect_json(), json!([club]));
}

#[sqlx::test]
async fn user_without_display_name_can_create_club(pool: PgPool) {
    let user = TestApp::new(pool).sign_in("new@example.com").await;

    user.post("/clubs", json!({ "name": "Club" }))
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn name_length_counts_unicode_scalar_values(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Aoi").await;

    let response = user
        .post("/clubs", json!({ "name": "🏸".repeat(40) }))
        .await;

    response.assert_status_success();
}

#[sqlx::test]
async fn refuses_name_of_41_characters(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Aoi").await;

    let response = user
        .post("/clubs", json!({ "name": "🏸".repeat(41) }))
        .await;

    response.assert_field_error("name", "too_long");
}

#[sqlx::test]
async fn refuses_blank_name(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Aoi").await;

    let response = user.post("/clubs", json!({ "name": "　" })).await;

    response.assert_field_error("name", "required");
}

#[sqlx::test]
async fn rounds_coordinates_to_two_decimals(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Aoi").await;

    let request = json!({ "name": "Club", "latitude": 35.681236, "longitude": 139.767125 });
    let club = user.post("/clubs", request).await.expect_json();

    assert_eq!(
        (&club["latitude"], &club["longitude"]),
        (&json!(35.68), &json!(139.77))
    );
}

#[sqlx::test]
async fn refuses_latitude_without_longitude(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let changes = json!({ "latitude": 35 });

    let response = club.owner.patch(&club.build_path(""), changes).await;

    response.assert_field_error("longitude", "required");
}

#[sqlx::test]
async fn refuses_latitude_over_90_degrees(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let changes = json!({ "latitude": 91, "longitude": 0 });

    let response = club.owner.patch(&club.build_path(""), changes).await;

    response.assert_field_error("latitude", "too_large");
}

#[sqlx::test]
async fn refuses_unknown_time_zone(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    let response = club
        .owner
        .patch(&club.build_path(""), json!({ "timeZone": "Asia/Osaka" }))
        .await;

    response.assert_field_error("timeZone", "invalid");
}

#[sqlx::test]
async fn null_clears_only_the_coordinates(pool: PgPool) {
    let club = TestApp::new(pool).create_public_club().await;

    club.update(json!({ "latitude": null, "longitude": null }))
        .await;

    let updated = club.owner.get(&club.build_path("")).await.expect_json();
    assert_eq!(updated["latitude"], Value::Null);
    assert_eq!(updated["prefecture"], "tokyo");
}

#[sqlx::test]
async fn null_clears_only_the_prefecture(pool: PgPool) {
    let club = TestApp::new(pool).create_public_club().await;

    club.update(json!({ "prefecture": null })).await;

    let updated = club.owner.get(&club.build_path("")).await.expect_json();
    assert_eq!(updated["prefecture"], Value::Null);
    assert_eq!(updated["latitude"], 35.68);
}

#[sqlx::test]
async fn joins_with_full_width_lower_case_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    let convert_to_full_width =
        |character: char| char::from_u32(u32::from(character) + 0xFEE0).unwrap();
    let code: String = club
        .invite_code
        .to_lowercase()
        .chars()
        .map(convert_to_full_width)
        .collect();

    let joined = app
        .create_user("Ren")
        .await
        .post("/clubs/join", json!({ "inviteCode": format!(" {code}-") }))
        .await
        .expect_json();

    assert_eq!(
        (&joined["id"], &joined["role"]),
        (&json!(club.id), &json!("member"))
    );
}

#[sqlx::test]
async fn joining_again_keeps_role(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    let joined = club
        .owner
        .post("/clubs/join", json!({ "inviteCode": club.invite_code }))
        .await
        .expect_json();

    assert_eq!(
        (&joined["role"], &joined["memberCount"]),
        (&json!("owner"), &json!(1))
    );
}

#[sqlx::test]
async fn limits_wrong_codes_to_twenty_per_hour(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    let user = app.create_user("Ren").await;
    for _ in 0..20 {
        user.post("/clubs/join", json!({ "inviteCode": "00000000" }))
            .await
            .assert_error(404, "invite_code_not_found");
    }

    let response = user
        .post("/clubs/join", json!({ "inviteCode": club.invite_code }))
        .await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn regenerated_code_replaces_previous_code(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    let user = app.create_user("Ren").await;

    let updated = club
        .owner
        .post(&club.build_path("/invite-code"), json!({}))
        .await
        .expect_json();

    user.post("/clubs/join", json!({ "inviteCode": club.invite_code }))
        .await
        .assert_error(404, "invite_code_not_found");
    user.post(
        "/clubs/join",
        json!({ "inviteCode": updated["inviteCode"] }),
    )
    .await
    .assert_status_success();
}

#[sqlx::test]
async fn refuses_101st_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let other_club = app.create_club().await;
    let user = app.create_user("Ren").await;
    for _ in 0..100 {
        user.post("/clubs", json!({ "name": "Club" }))
            .await
            .assert_status_success();
    }

    user.post("/clubs", json!({ "name": "Club" }))
        .await
        .assert_error(409, "club_limit_reached");
    user.post(
        "/clubs/join",
        json!({ "inviteCode": other_club.invite_code }),
    )
    .await
    .assert_error(409, "club_limit_reached");
}

#[sqlx::test]
async fn organiser_tools_follow_pro_entitlement(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    club.enable_organiser_tools().await;
    let during = club.owner.get(&club.build_path("")).await.expect_json();
    club.owner.expire_pro().await;
    let after = club.owner.get(&club.build_path("")).await.expect_json();

    assert_eq!(
        (&during["hasOrganiserTools"], &after["hasOrganiserTools"]),
        (&json!(true), &json!(false))
    );
}

#[sqlx::test]
async fn deletes_club_with_played_games(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({})).await;
    session.add_attendees(4).await;
    let game_id = session.start_round().await[0];
    club.owner
        .put(
            &format!("/games/{game_id}/score"),
            json!({ "scoreA": 21, "scoreB": 10 }),
        )
        .await
        .assert_status_success();

    club.owner
        .delete(&club.build_path(""))
        .await
        .assert_status_success();

    assert_eq!(club.owner.get("/clubs").await.expect_json(), json!([]));
}

#[sqlx::test]
async fn reports_the_present_offset_of_the_time_zone(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Aoi").await;

    let request = json!({ "name": "Club", "timeZone": "America/New_York" });
    let club = user.post("/clubs", request).await.expect_json();

    assert_eq!(club["utcOffsetMinutes"], -300);
}
