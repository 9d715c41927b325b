use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

fn create_avatar(hair: &str, parts: &[&str]) -> Value {
    json!({ "hair": hair, "hairColor": "black", "skin": "light", "outfit": "tealJersey", "parts": parts })
}

#[sqlx::test]
async fn profile_change_shows_in_every_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let clubs = [app.create_club().await, app.create_club().await];
    let user = clubs[1].join(clubs[0].owner.user.clone()).await;
    let avatar = create_avatar("bob", &[]);

    let changes = json!({ "displayName": " 美咲 ", "gender": "female", "avatar": avatar });
    user.patch("/me", changes).await.assert_status_ok();

    for (club, index) in clubs.iter().zip([0, 1]) {
        let roster = user.get(&club.build_path("/members")).await.expect_json();
        assert_eq!(roster[index]["displayName"], "美咲");
        assert_eq!(roster[index]["gender"], "female");
        assert_eq!(roster[index]["avatar"], avatar);
    }
}

#[sqlx::test]
async fn counts_a_name_in_unicode_scalar_values(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    user.patch("/me", json!({ "displayName": "𠮷".repeat(40) }))
        .await
        .assert_status_ok();
}

#[sqlx::test]
async fn refuses_a_name_of_41_characters(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    let response = user
        .patch("/me", json!({ "displayName": "あ".repeat(41) }))
        .await;

    response.assert_field_error("displayName", "too_long");
}

#[sqlx::test]
async fn refuses_a_blank_name(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    user.patch("/me", json!({ "displayName": "　" }))
        .await
        .assert_field_error("displayName", "required");
}

#[sqlx::test]
async fn refuses_a_name_with_nul(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    user.patch("/me", json!({ "displayName": "a\0b" }))
        .await
        .assert_field_error("displayName", "invalid");
}

#[sqlx::test]
async fn client_cannot_set_is_pro(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    let response = user
        .patch(
            "/me",
            json!({ "isPro": true, "proExpiresAt": "2099-01-01T00:00:00Z" }),
        )
        .await;

    response.assert_json_contains(&json!({ "isPro": false }));
}

#[sqlx::test]
async fn refuses_an_unknown_avatar_key(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    let response = user
        .patch("/me", json!({ "avatar": create_avatar("mohawk", &[]) }))
        .await;

    response.assert_field_error("avatar", "invalid");
}

#[sqlx::test]
async fn refuses_a_pro_avatar_part_without_the_entitlement(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;

    let response = user
        .patch("/me", json!({ "avatar": create_avatar("bob", &["crown"]) }))
        .await;

    response.assert_error(403, "pro_required");
}

#[sqlx::test]
async fn lapse_hides_pro_avatar_parts(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;
    user.grant_pro().await;
    user.patch(
        "/me",
        json!({ "avatar": create_avatar("braid", &["crown", "towel"]) }),
    )
    .await
    .assert_status_ok();

    user.expire_pro().await;

    assert_eq!(
        user.get("/me").await.expect_json()["avatar"],
        create_avatar("short", &["towel"])
    );
}

#[sqlx::test]
async fn renewal_restores_pro_avatar_parts(pool: PgPool) {
    let user = TestApp::new(pool).create_user("Misaki").await;
    user.grant_pro().await;
    user.patch(
        "/me",
        json!({ "avatar": create_avatar("braid", &["crown"]) }),
    )
    .await
    .assert_status_ok();
    user.expire_pro().await;

    user.grant_pro().await;

    assert_eq!(
        user.get("/me").await.expect_json()["avatar"],
        create_avatar("braid", &["crown"])
    );
}

#[sqlx::test]
async fn organiser_never_sees_the_email_address_of_a_member(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    club.enable_organiser_tools().await;
    let member = club.add_member("Misaki").await;
    let session = club.create_session(json!({})).await;
    session.set_reply(member.membership_id, "attending").await;

    for path in [
        club.build_path("/members"),
        club.build_path("/exports/roster"),
        session.build_path(""),
        session.build_path("/board"),
        session.build_path("/payments"),
        format!("/members/{}", member.membership_id),
    ] {
        let body = club.owner.get(&path).await.text();
        assert!(
            body.contains("Misaki") && !body.contains(&member.email),
            "{path}: {body}"
        );
    }
}
