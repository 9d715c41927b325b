//! What a session says about its fees, and what editing it does to them.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{
    add_guest, create_closed_session, create_pro_club, get_payment, set_due_settings,
    update_session,
};
use crate::support::{ResponseExt, TestApp, TestSession};

async fn get_detail(session: &TestSession) -> Value {
    let owner = &session.club.owner;
    owner.get(&session.build_path("")).await.expect_json()
}

#[sqlx::test]
async fn a_visitor_fee_makes_fees_only_once_a_visitor_attends(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let settings = json!({ "fee": 0, "visitorFee": 800 });
    let session = club.create_session(settings).await;
    session.add_attendees(1).await;
    assert_eq!(get_detail(&session).await["hasFees"], false);

    add_guest(&session).await;

    assert_eq!(get_detail(&session).await["hasFees"], true);
}

#[sqlx::test]
async fn a_session_that_dues_cover_has_no_fees(pool: PgPool) {
    let club = create_pro_club(pool).await;
    set_due_settings(&club, 1000, true).await;

    let session = club.create_session(json!({})).await;

    assert_eq!(get_detail(&session).await["hasFees"], false);
}

#[sqlx::test]
async fn detail_and_list_say_that_dues_cover_a_session(pool: PgPool) {
    let club = create_pro_club(pool).await;
    set_due_settings(&club, 1000, true).await;

    let session = club.create_session(json!({})).await;

    let sessions = club.owner.get("/me/upcoming-sessions").await.expect_json();
    assert_eq!(sessions[0]["isCoveredByDues"], true);
    assert_eq!(get_detail(&session).await["isCoveredByDues"], true);
}

#[sqlx::test]
async fn editing_the_notes_keeps_a_debt_that_dues_would_now_cover(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let owner_id = club.owner.membership_id;
    let session = create_closed_session(&club, "2027-01-10", &[owner_id]).await;
    set_due_settings(&club, 1000, true).await;

    update_session(&session, json!({ "notes": "Lost towel" })).await;

    assert_eq!(get_payment(&session, owner_id).await["amount"], 600);
}
