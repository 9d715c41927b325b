use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestClub, TestSession, get_id};

/// A ¥600 session of a new club, and the membership ids of its attendees.
pub async fn create_attended_session<const COUNT: usize>(
    pool: PgPool,
) -> (TestSession, [Uuid; COUNT]) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({})).await;
    let attendee_ids = session.add_attendees(COUNT).await;
    (session, attendee_ids.try_into().unwrap())
}

/// A closed ¥600 session on `date` that `membership_ids` attended and have not paid for.
pub async fn create_closed_session(
    club: &TestClub,
    date: &str,
    membership_ids: &[Uuid],
) -> TestSession {
    let session = club.create_session(json!({ "date": date })).await;
    for &membership_id in membership_ids {
        session.set_reply(membership_id, "attending").await;
    }
    post_action(&session, "close", json!({})).await;
    session
}

/// The owner posts `body` to the session's sub-path `action`.
pub async fn post_action(session: &TestSession, action: &str, body: Value) {
    let path = session.build_path(&format!("/{action}"));
    session
        .club
        .owner
        .post(&path, body)
        .await
        .assert_status_success();
}

pub async fn update_session(session: &TestSession, body: Value) {
    session
        .club
        .owner
        .patch(&session.build_path(""), body)
        .await
        .assert_status_success();
}

pub async fn update_payment(session: &TestSession, membership_id: Uuid, body: Value) {
    let path = session.build_path(&format!("/payments/{membership_id}"));
    session
        .club
        .owner
        .patch(&path, body)
        .await
        .assert_status_success();
}

/// Adds a walk-in guest, and returns their membership id.
pub async fn add_guest(session: &TestSession) -> Uuid {
    let request = json!({ "displayName": "Guest" });
    let response = session
        .club
        .owner
        .post(&session.build_path("/guests"), request)
        .await;
    get_id(&response.expect_json()["membershipId"])
}

pub async fn get_payments(session: &TestSession) -> Value {
    session
        .club
        .owner
        .get(&session.build_path("/payments"))
        .await
        .expect_json()
}

/// Returns `paidCount` and `unpaidCount`.
pub async fn get_counts(session: &TestSession) -> [u64; 2] {
    let payments = get_payments(session).await;
    ["paidCount", "unpaidCount"].map(|field| payments[field].as_u64().unwrap())
}

/// The entry of `membership_id` in `payments`, or null.
pub async fn get_payment(session: &TestSession, membership_id: Uuid) -> Value {
    find_entry(&get_payments(session).await["payments"], membership_id)
}

pub async fn get_arrears(club: &TestClub) -> Value {
    club.owner
        .get(&club.build_path("/arrears"))
        .await
        .expect_json()
}

/// The element of `entries` whose `player` is `membership_id`, or null.
pub fn find_entry(entries: &Value, membership_id: Uuid) -> Value {
    let mut entries = entries.as_array().unwrap().iter();
    let entry = entries.find(|entry| get_id(&entry["player"]["membershipId"]) == membership_id);
    entry.cloned().unwrap_or_default()
}

pub async fn set_due_settings(club: &TestClub, amount: i32, replaces_fees: bool) {
    let request = json!({ "amount": amount, "replacesFees": replaces_fees });
    club.owner
        .put(&club.build_path("/due-settings"), request)
        .await
        .assert_status_success();
}

/// A new club that has the organiser tools.
pub async fn create_pro_club(pool: PgPool) -> TestClub {
    let club = TestApp::new(pool).create_club().await;
    club.enable_organiser_tools().await;
    club
}

pub async fn remove_member(club: &TestClub, membership_id: Uuid) {
    let path = club.build_path(&format!("/members/{membership_id}"));
    club.owner.delete(&path).await.assert_status_success();
}
