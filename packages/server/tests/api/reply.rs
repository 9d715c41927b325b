use axum_test::TestResponse;
use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestMember, TestSession, get_id};

async fn create_session(pool: PgPool) -> (TestApp, TestSession, TestMember) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    let member = club.add_member("Misaki").await;
    (app, club.create_session(json!({})).await, member)
}

async fn send_reply(session: &TestSession, member: &TestMember, body: Value) -> TestResponse {
    let path = session.build_path(&format!("/replies/{}", member.membership_id));
    member.put(&path, body).await
}

#[sqlx::test]
async fn stores_a_members_own_reply(pool: PgPool) {
    let (_, session, member) = create_session(pool).await;

    let reply = send_reply(&session, &member, json!({ "state": "undecided" })).await;

    assert_eq!(reply.expect_json()["state"], "undecided");
    assert_eq!(
        session.get_reply(member.membership_id).await["state"],
        "undecided"
    );
}

#[sqlx::test]
async fn refuses_a_members_reply_for_someone_else(pool: PgPool) {
    let (_, session, member) = create_session(pool).await;
    let path = session.build_path(&format!("/replies/{}", session.club.owner.membership_id));

    let response = member.put(&path, json!({ "state": "absent" })).await;

    response.assert_error(403, "organiser_required");
}

#[sqlx::test]
async fn refuses_a_membership_of_another_club(pool: PgPool) {
    let (app, session, _) = create_session(pool).await;
    let outsider_id = app.create_club().await.owner.membership_id;
    let path = session.build_path(&format!("/replies/{outsider_id}"));

    let response = session
        .club
        .owner
        .put(&path, json!({ "state": "attending" }))
        .await;

    response.assert_error(404, "member_not_found");
}

#[sqlx::test]
async fn refuses_a_state_that_only_the_server_assigns(pool: PgPool) {
    let (_, session, member) = create_session(pool).await;

    let response = send_reply(&session, &member, json!({ "state": "waitlisted" })).await;

    response.assert_field_error("state", "invalid");
}

#[sqlx::test]
async fn closes_replies_for_members_by_arrival_time(pool: PgPool) {
    let (app, session, member) = create_session(pool).await;
    app.set_time("2027-01-10 19:00");

    let queued_before_start = json!({ "state": "attending", "queuedForMs": 3_600_000 });
    let response = send_reply(&session, &member, queued_before_start).await;

    response.assert_error(409, "replies_closed");
}

#[sqlx::test]
async fn lets_an_organiser_reply_after_the_start(pool: PgPool) {
    let (app, session, member) = create_session(pool).await;
    app.set_time("2027-01-10 21:30");

    session.set_reply(member.membership_id, "attending").await;

    assert_eq!(
        session.get_reply(member.membership_id).await["state"],
        "attending"
    );
}

#[sqlx::test]
async fn refuses_an_organisers_reply_after_the_close(pool: PgPool) {
    let (_, session, _) = create_session(pool).await;
    let owner = &session.club.owner;
    owner
        .post(&session.build_path("/close"), json!({}))
        .await
        .assert_status_success();

    let response = send_reply(&session, owner, json!({ "state": "attending" })).await;

    response.assert_error(409, "session_closed");
}

#[sqlx::test]
async fn refuses_a_reply_to_a_cancelled_session(pool: PgPool) {
    let (_, session, member) = create_session(pool).await;
    let owner = &session.club.owner;
    owner
        .post(&session.build_path("/cancel"), json!({}))
        .await
        .assert_status_success();

    let response = send_reply(&session, &member, json!({ "state": "attending" })).await;

    response.assert_error(409, "session_cancelled");
}

#[sqlx::test]
async fn ignores_a_queued_reply_older_than_the_stored_one(pool: PgPool) {
    let (_, session, member) = create_session(pool).await;
    session.set_reply(member.membership_id, "absent").await;

    let older = json!({ "state": "attending", "queuedForMs": 3_600_000 });
    let reply = send_reply(&session, &member, older).await;

    assert_eq!(reply.expect_json()["state"], "absent");
}

#[sqlx::test]
async fn applies_a_queued_reply_newer_than_the_stored_one(pool: PgPool) {
    let (app, session, member) = create_session(pool).await;
    session.set_reply(member.membership_id, "absent").await;
    app.fakes.clock.advance(TimeDelta::hours(2));

    let newer = json!({ "state": "attending", "queuedForMs": 3_600_000 });
    let reply = send_reply(&session, &member, newer).await;

    assert_eq!(reply.expect_json()["state"], "attending");
}

#[sqlx::test]
async fn applies_a_write_id_once(pool: PgPool) {
    let (_, session, member) = create_session(pool).await;
    let write = json!({ "state": "attending", "writeId": Uuid::new_v4() });
    send_reply(&session, &member, write.clone())
        .await
        .assert_status_success();
    session.set_reply(member.membership_id, "absent").await;

    let reply = send_reply(&session, &member, write).await;

    assert_eq!(reply.expect_json()["state"], "absent");
}

#[sqlx::test]
async fn acknowledges_a_repeated_write_after_replies_closed(pool: PgPool) {
    let (app, session, member) = create_session(pool).await;
    let write = json!({ "state": "attending", "writeId": Uuid::new_v4() });
    send_reply(&session, &member, write.clone())
        .await
        .assert_status_success();
    app.set_time("2027-01-10 19:30");

    send_reply(&session, &member, write)
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn fifty_simultaneous_replies_fill_the_capacity_and_waitlist_the_rest(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({ "capacity": 12 })).await;
    let mut members = Vec::new();
    for number in 1..=50 {
        members.push(club.add_member(&format!("Player {number}")).await);
    }

    let attend = |member| send_reply(&session, member, json!({ "state": "attending" }));
    let responses = join_all(members.iter().map(attend)).await;

    for response in responses {
        response.assert_status_success();
    }
    let detail = club.owner.get(&session.build_path("")).await.expect_json();
    let replies = detail["replies"].as_array().unwrap();
    let positions: Vec<_> = replies
        .iter()
        .filter_map(|reply| reply["waitPosition"].as_i64())
        .collect();
    assert_eq!(detail["attendingCount"], 12);
    assert_eq!(positions, (1..=38).collect::<Vec<_>>());
}

async fn add_guest(session: &TestSession) -> Uuid {
    let request = json!({ "displayName": "Rin", "gender": "female" });
    let response = session
        .club
        .owner
        .post(&session.build_path("/guests"), request)
        .await;
    get_id(&response.expect_json()["membershipId"])
}

#[sqlx::test]
async fn adds_a_walk_in_guest_to_the_session_but_not_the_roster(pool: PgPool) {
    let (_, session, member) = create_session(pool).await;

    let guest_id = add_guest(&session).await;

    let reply = session.get_reply(guest_id).await;
    assert_eq!([&reply["state"], &reply["role"]], ["attending", "visitor"]);
    assert!(
        !member
            .get(&session.club.build_path("/members"))
            .await
            .text()
            .contains("Rin")
    );
}

#[sqlx::test]
async fn refuses_a_guests_reply_to_another_session(pool: PgPool) {
    let (_, session, _) = create_session(pool).await;
    let guest_id = add_guest(&session).await;
    let other_session = session
        .club
        .create_session(json!({ "date": "2027-01-17" }))
        .await;
    let path = other_session.build_path(&format!("/replies/{guest_id}"));

    let response = session
        .club
        .owner
        .put(&path, json!({ "state": "attending" }))
        .await;

    response.assert_error(403, "approval_required");
}
