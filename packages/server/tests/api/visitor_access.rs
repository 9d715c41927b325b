//! What pending, rejected and approved visitors can read, over HTTP and the socket.

use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestMember, TestSession};

const ATTENDEE_NAME: &str = "Player 1";
const NOTES: &str = "The door code is 4821";

async fn create_attended_session(pool: PgPool) -> TestSession {
    let session = TestApp::new(pool)
        .create_public_session(json!({ "notes": NOTES }))
        .await;
    session.add_attendees(4).await;
    session
}

async fn add_unapproved_visitors(session: &TestSession) -> [TestMember; 2] {
    [
        session.add_applicant().await,
        session.add_rejected_visitor().await,
    ]
}

async fn add_visitor_of_each_state(session: &TestSession) -> [TestMember; 3] {
    let [pending, rejected] = add_unapproved_visitors(session).await;
    [pending, rejected, session.add_approved_visitor().await]
}

/// The bodies of every route that shows `session` to `visitor`.
async fn read_session_views(visitor: &TestMember, session: &TestSession) -> String {
    let mut bodies = json!(visitor.search_tokyo().await).to_string();
    for path in [
        &session.build_path(""),
        "/me/sessions?from=2027-01-01&to=2027-01-31",
        "/me/upcoming-sessions",
        "/me/notifications",
        "/me/member-cards",
        "/clubs",
    ] {
        bodies += &visitor.get(path).await.expect_json().to_string();
    }
    bodies
}

#[sqlx::test]
async fn no_visitor_reads_the_club_its_roster_or_its_ranking(pool: PgPool) {
    let session = create_attended_session(pool).await;

    for visitor in add_visitor_of_each_state(&session).await {
        for suffix in ["", "/members", "/ranking", "/blocked-applicants"] {
            visitor
                .get(&session.club.build_path(suffix))
                .await
                .assert_error(403, "not_a_member");
        }
    }
}

#[sqlx::test]
async fn no_visitor_reads_the_invite_code_an_email_address_or_a_member_who_does_not_attend(
    pool: PgPool,
) {
    let session = create_attended_session(pool).await;
    let absent_id = session.club.add_name_only_member("Absentee", "male").await;
    session.set_reply(absent_id, "absent").await;

    for visitor in add_visitor_of_each_state(&session).await {
        let bodies = read_session_views(&visitor, &session).await;

        for secret in [
            &session.club.invite_code,
            &session.club.owner.email,
            "Absentee",
            "Owner",
        ] {
            assert!(!bodies.contains(secret), "{secret} in {bodies}");
        }
    }
}

#[sqlx::test]
async fn no_visitor_reads_applications_or_payments(pool: PgPool) {
    let session = create_attended_session(pool).await;

    for visitor in add_visitor_of_each_state(&session).await {
        visitor
            .get(&session.build_path("/applications"))
            .await
            .assert_error(403, "organiser_required");
        assert!(
            !visitor
                .get(&session.build_path("/payments"))
                .await
                .text()
                .contains(ATTENDEE_NAME)
        );
    }
}

#[sqlx::test]
async fn no_visitor_reads_a_member_card(pool: PgPool) {
    let session = create_attended_session(pool).await;
    let path = format!("/members/{}", session.club.owner.membership_id);

    for visitor in add_visitor_of_each_state(&session).await {
        visitor
            .get(&path)
            .await
            .assert_error(404, "member_not_found");
    }
}

#[sqlx::test]
async fn no_visitor_reads_another_session_of_the_club(pool: PgPool) {
    let session = create_attended_session(pool).await;
    let other_session = session.club.create_session(json!({})).await;

    for visitor in add_visitor_of_each_state(&session).await {
        visitor
            .get(&other_session.build_path(""))
            .await
            .assert_error(403, "not_a_member");
        assert_eq!(
            visitor
                .open_socket(other_session.id)
                .await
                .receive_event()
                .await,
            "closed 4403"
        );
    }
}

#[sqlx::test]
async fn a_former_member_who_applies_reads_no_session_from_their_membership(pool: PgPool) {
    let past_session = create_attended_session(pool).await;
    let club = &past_session.club;
    let member = club.add_member("Ren").await;
    past_session
        .set_reply(member.membership_id, "attending")
        .await;
    member.app.set_time("2027-01-11 12:00");
    member
        .post(&club.build_path("/leave"), json!({}))
        .await
        .assert_status_success();
    let session = club.create_session(json!({ "date": "2027-01-17" })).await;

    member.apply_to(&session).await.assert_status_success();

    member
        .get(&past_session.build_path(""))
        .await
        .assert_error(403, "not_a_member");
    let bodies = read_session_views(&member, &session).await;
    assert!(!bodies.contains(&past_session.id.to_string()), "{bodies}");
}

#[sqlx::test]
async fn an_unapproved_visitor_reads_neither_attendees_nor_notes(pool: PgPool) {
    let session = create_attended_session(pool).await;

    for visitor in add_unapproved_visitors(&session).await {
        let bodies = read_session_views(&visitor, &session).await;

        assert!(
            !bodies.contains(ATTENDEE_NAME) && !bodies.contains(NOTES),
            "{bodies}"
        );
    }
}

#[sqlx::test]
async fn an_unapproved_visitor_reads_neither_the_board_nor_a_game(pool: PgPool) {
    let session = create_attended_session(pool).await;
    let game_path = format!("/games/{}", session.play_game().await);

    for visitor in add_unapproved_visitors(&session).await {
        for path in [
            &session.build_path("/board"),
            &session.build_path("/standings"),
            &game_path,
        ] {
            visitor.get(path).await.assert_status_forbidden();
        }
    }
}

#[sqlx::test]
async fn an_unapproved_visitor_cannot_open_the_socket(pool: PgPool) {
    let session = create_attended_session(pool).await;

    for visitor in add_unapproved_visitors(&session).await {
        assert_eq!(
            visitor.open_socket(session.id).await.receive_event().await,
            "closed 4403"
        );
    }
}

#[sqlx::test]
async fn an_unapproved_visitor_cannot_reply_attending(pool: PgPool) {
    let session = create_attended_session(pool).await;

    for visitor in add_unapproved_visitors(&session).await {
        let path = session.build_path(&format!("/replies/{}", visitor.membership_id));
        visitor
            .put(&path, json!({ "state": "attending" }))
            .await
            .assert_error(403, "approval_required");
    }
}

#[sqlx::test]
async fn an_approved_visitor_reads_the_attendees_and_the_board(pool: PgPool) {
    let session = create_attended_session(pool).await;
    let visitor = session.add_approved_visitor().await;

    for suffix in ["", "/board"] {
        let body = visitor.get(&session.build_path(suffix)).await.expect_json();
        assert!(body.to_string().contains(ATTENDEE_NAME));
    }
}

#[sqlx::test]
async fn the_socket_of_an_approved_visitor_closes_on_withdrawal(pool: PgPool) {
    let session = create_attended_session(pool).await;
    let visitor = session.add_approved_visitor().await;
    let mut socket = visitor.open_socket(session.id).await;
    assert_eq!(socket.receive_event().await, "ready");

    visitor
        .delete(&session.build_path("/applications/mine"))
        .await
        .assert_status_success();

    assert_eq!(socket.receive_event().await, "closed 4403");
}

#[sqlx::test]
async fn a_member_sees_no_applicant(pool: PgPool) {
    let session = create_attended_session(pool).await;
    let member = session.club.add_member("Member").await;
    add_unapproved_visitors(&session).await;

    for path in [
        session.build_path(""),
        session.build_path("/board"),
        session.club.build_path("/members"),
    ] {
        let body = member.get(&path).await.expect_json().to_string();
        assert!(!body.contains("\"Visitor\""), "{body}");
    }
}
