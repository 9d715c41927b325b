//! A roster entry holds a copy of its user's profile.

use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestClub, TestUser};

async fn set_avatar_part(user: &TestUser, part: &str) {
    let avatar = json!({ "hair": "bob", "hairColor": "black", "skin": "light", "outfit": "tealJersey", "parts": [part] });
    user.patch("/me", json!({ "avatar": avatar }))
        .await
        .assert_status_ok();
}

async fn get_roster_parts(club: &TestClub, index: usize) -> Value {
    let roster = club.owner.get(&club.build_path("/members")).await;
    roster.expect_json()[index]["avatar"]["parts"].clone()
}

#[sqlx::test]
async fn avatar_change_shows_in_every_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let (own_club, other_club) = (app.create_club().await, app.create_club().await);
    other_club.join(own_club.owner.user.clone()).await;

    set_avatar_part(&own_club.owner, "towel").await;

    assert_eq!(get_roster_parts(&own_club, 0).await, json!(["towel"]));
    assert_eq!(get_roster_parts(&other_club, 1).await, json!(["towel"]));
}

#[sqlx::test]
async fn new_entry_starts_with_the_current_avatar(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    let user = app.create_user("Misaki").await;
    set_avatar_part(&user, "towel").await;

    club.join(user).await;

    assert_eq!(get_roster_parts(&club, 1).await, json!(["towel"]));
}

#[sqlx::test]
async fn revoking_pro_hides_pro_parts_in_the_roster(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    club.owner.grant_pro().await;
    set_avatar_part(&club.owner, "crown").await;

    club.owner.expire_pro().await;

    assert_eq!(get_roster_parts(&club, 0).await, json!([]));
}

#[sqlx::test]
async fn profile_change_does_not_wait_for_a_foreign_key_check(pool: PgPool) {
    let club = TestApp::new(pool.clone()).create_club().await;
    let mut lock_holder = pool.begin().await.unwrap();
    sqlx::query("SELECT FROM memberships FOR KEY SHARE")
        .execute(&mut *lock_holder)
        .await
        .unwrap();

    set_avatar_part(&club.owner, "towel").await;

    assert_eq!(get_roster_parts(&club, 0).await, json!(["towel"]));
}
