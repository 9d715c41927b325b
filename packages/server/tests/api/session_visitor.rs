//! What a visitor may read of a session, and which replies they may send.

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestMember, TestSession, get_id};

/// A session with one attendee and one absent member, and a visitor who has applied to it.
async fn create_application(pool: PgPool) -> (TestSession, TestMember) {
    let session = TestApp::new(pool)
        .create_public_session(json!({ "notes": "Door code 1234" }))
        .await;
    let member_ids = session.add_attendees(2).await;
    session.set_reply(member_ids[1], "absent").await;
    let visitor = session.add_applicant().await;
    (session, visitor)
}

async fn send_reply(session: &TestSession, visitor: &TestMember, state: &str) -> TestResponse {
    let path = session.build_path(&format!("/replies/{}", visitor.membership_id));
    visitor.put(&path, json!({ "state": state })).await
}

fn list_names(players: &Value) -> Vec<&Value> {
    let players = players.as_array().unwrap();
    players
        .iter()
        .map(|player| &player["displayName"])
        .collect()
}

#[sqlx::test]
async fn applicant_sees_no_names_or_notes(pool: PgPool) {
    let (session, visitor) = create_application(pool).await;

    let detail = visitor.get(&session.build_path("")).await.expect_json();

    assert_eq!(detail["myReply"]["state"], "pendingVisitor");
    assert_eq!(detail["notes"], "");
    assert!(list_names(&detail["replies"]).is_empty());
    assert!(list_names(&detail["unrepliedMembers"]).is_empty());
}

#[sqlx::test]
async fn approved_visitor_sees_only_the_attendees(pool: PgPool) {
    let (session, visitor) = create_application(pool).await;
    session
        .review_application(&visitor, "approve")
        .await
        .assert_status_success();

    let detail = visitor.get(&session.build_path("")).await.expect_json();

    assert_eq!(list_names(&detail["replies"]), ["Player 1", "Visitor"]);
    assert!(list_names(&detail["unrepliedMembers"]).is_empty());
}

#[sqlx::test]
async fn members_do_not_see_applicants(pool: PgPool) {
    let (session, _) = create_application(pool).await;
    let member = session.club.add_member("Misaki").await;

    let response = member.get(&session.build_path("")).await;

    assert!(!response.expect_json().to_string().contains("Visitor"));
}

#[sqlx::test]
async fn visitors_calendar_has_only_the_session_applied_to(pool: PgPool) {
    let (session, visitor) = create_application(pool).await;
    session
        .club
        .create_session(json!({ "date": "2027-01-17" }))
        .await;

    let sessions = visitor.get("/me/upcoming-sessions").await.expect_json();

    assert_eq!(sessions.as_array().unwrap().len(), 1);
    assert_eq!(get_id(&sessions[0]["id"]), session.id);
}

#[sqlx::test]
async fn applicant_cannot_admit_themselves(pool: PgPool) {
    let (session, visitor) = create_application(pool).await;

    send_reply(&session, &visitor, "attending")
        .await
        .assert_error(403, "approval_required");
}

#[sqlx::test]
async fn rejected_visitor_cannot_admit_themselves(pool: PgPool) {
    let (session, visitor) = create_application(pool).await;
    session
        .review_application(&visitor, "reject")
        .await
        .assert_status_success();

    send_reply(&session, &visitor, "attending")
        .await
        .assert_error(403, "approval_required");
}

#[sqlx::test]
async fn visitor_who_declined_cannot_readmit_themselves(pool: PgPool) {
    let (session, visitor) = create_application(pool).await;
    session
        .review_application(&visitor, "approve")
        .await
        .assert_status_success();
    send_reply(&session, &visitor, "absent")
        .await
        .assert_status_success();

    send_reply(&session, &visitor, "attending")
        .await
        .assert_error(403, "approval_required");
}
