use std::ops::Deref;

use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestMember, TestSession};

/// Four attendees at capacity 4, with `first` and then `second` waitlisted.
struct FullSession {
    app: TestApp,
    session: TestSession,
    attendee_ids: Vec<Uuid>,
    first: TestMember,
    second: TestMember,
}

impl Deref for FullSession {
    type Target = TestSession;

    fn deref(&self) -> &TestSession {
        &self.session
    }
}

impl FullSession {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let club = app.create_club().await;
        let session = club.create_session(json!({ "capacity": 4 })).await;
        let attendee_ids = session.add_attendees(4).await;
        let (first, second) = (
            club.add_member("First").await,
            club.add_member("Second").await,
        );
        session.set_reply(first.membership_id, "attending").await;
        session.set_reply(second.membership_id, "attending").await;
        Self {
            app,
            session,
            attendee_ids,
            first,
            second,
        }
    }

    /// The states of `first` and `second`, with a waitlisted one as `#1` or `#2`.
    async fn get_states(&self) -> Vec<String> {
        let mut states = Vec::new();
        for member in [&self.first, &self.second] {
            let reply = self.get_reply(member.membership_id).await;
            states.push(match reply["waitPosition"].as_i64() {
                Some(position) => format!("#{position}"),
                None => reply["state"].as_str().unwrap().to_owned(),
            });
        }
        states
    }

    async fn update_settings(&self, changes: Value) -> Value {
        self.club
            .owner
            .patch(&self.build_path(""), changes)
            .await
            .expect_json()
    }
}

#[sqlx::test]
async fn waitlists_in_arrival_order_when_full(pool: PgPool) {
    let session = FullSession::create(pool).await;

    assert_eq!(session.get_states().await, ["#1", "#2"]);
}

#[sqlx::test]
async fn promotes_first_waitlisted_member_when_attendee_declines(pool: PgPool) {
    let session = FullSession::create(pool).await;

    session.set_reply(session.attendee_ids[0], "absent").await;

    assert_eq!(session.get_states().await, ["attending", "#1"]);
}

#[sqlx::test]
async fn promotes_when_attendee_becomes_undecided(pool: PgPool) {
    let session = FullSession::create(pool).await;

    session
        .set_reply(session.attendee_ids[0], "undecided")
        .await;

    assert_eq!(session.get_states().await, ["attending", "#1"]);
}

#[sqlx::test]
async fn notifies_only_the_promoted_member(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.first.register_push_token().await;

    session.set_reply(session.attendee_ids[0], "absent").await;
    session.app.drain_outbox().await;

    assert_eq!(session.first.get_notification_types().await, ["promotion"]);
    assert_eq!(session.first.find_pushes("promotion").len(), 1);
    assert!(session.second.get_notification_types().await.is_empty());
}

#[sqlx::test]
async fn tells_organisers_when_a_name_only_member_is_promoted(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.add_attendees(1).await;

    session.update_settings(json!({ "capacity": 7 })).await;

    assert_eq!(
        session.club.owner.get_notification_types().await,
        ["memberPromoted"]
    );
}

#[sqlx::test]
async fn repeated_attending_keeps_the_position(pool: PgPool) {
    let session = FullSession::create(pool).await;

    session
        .set_reply(session.first.membership_id, "attending")
        .await;

    assert_eq!(session.get_states().await, ["#1", "#2"]);
}

#[sqlx::test]
async fn repeated_attending_keeps_the_attending_state(pool: PgPool) {
    let session = FullSession::create(pool).await;

    session
        .set_reply(session.attendee_ids[0], "attending")
        .await;

    assert_eq!(
        session.get_reply(session.attendee_ids[0]).await["state"],
        "attending"
    );
    assert_eq!(session.get_states().await, ["#1", "#2"]);
}

#[sqlx::test]
async fn leaving_the_waitlist_renumbers_and_promotes_nobody(pool: PgPool) {
    let session = FullSession::create(pool).await;

    session
        .set_reply(session.first.membership_id, "absent")
        .await;

    assert_eq!(session.get_states().await, ["absent", "#1"]);
}

#[sqlx::test]
async fn rejoining_the_waitlist_goes_to_its_end(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session
        .set_reply(session.first.membership_id, "undecided")
        .await;

    session
        .set_reply(session.first.membership_id, "attending")
        .await;

    assert_eq!(session.get_states().await, ["#2", "#1"]);
}

#[sqlx::test]
async fn raised_capacity_promotes_into_the_vacancies(pool: PgPool) {
    let session = FullSession::create(pool).await;

    session.update_settings(json!({ "capacity": 5 })).await;

    assert_eq!(session.get_states().await, ["attending", "#1"]);
}

#[sqlx::test]
async fn cleared_capacity_promotes_everyone(pool: PgPool) {
    let session = FullSession::create(pool).await;

    session.update_settings(json!({ "capacity": null })).await;

    assert_eq!(session.get_states().await, ["attending", "attending"]);
}

#[sqlx::test]
async fn lowered_capacity_demotes_nobody(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.update_settings(json!({ "capacity": 6 })).await;

    let detail = session.update_settings(json!({ "capacity": 4 })).await;

    assert_eq!(detail["attendingCount"], 6);
}

#[sqlx::test]
async fn promotes_nobody_while_attendance_is_at_the_lowered_capacity(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.update_settings(json!({ "capacity": 5 })).await;
    session.update_settings(json!({ "capacity": 4 })).await;

    session.set_reply(session.attendee_ids[0], "absent").await;

    assert_eq!(session.get_states().await, ["attending", "#1"]);
}

#[sqlx::test]
async fn promotes_nobody_from_the_start(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.app.set_time("2027-01-10 19:00");

    session.set_reply(session.attendee_ids[0], "absent").await;

    assert_eq!(session.get_states().await, ["#1", "#2"]);
}

#[sqlx::test]
async fn organiser_admits_past_the_capacity_from_the_start(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.app.set_time("2027-01-10 19:00");

    session
        .set_reply(session.first.membership_id, "attending")
        .await;

    assert_eq!(session.get_states().await, ["attending", "#1"]);
}

#[sqlx::test]
async fn postponing_a_started_session_resumes_promotion(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.app.set_time("2027-01-10 19:00");
    session.set_reply(session.attendee_ids[0], "absent").await;

    session
        .update_settings(json!({ "date": "2027-01-17" }))
        .await;

    assert_eq!(session.get_states().await, ["attending", "#1"]);
}

#[sqlx::test]
async fn promotion_does_not_outrank_an_earlier_queued_reply(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.app.set_time("2027-01-09 12:00");
    session.set_reply(session.attendee_ids[0], "absent").await;
    let path = session.build_path(&format!("/replies/{}", session.first.membership_id));

    let queued_before_promotion = json!({ "state": "absent", "queuedForMs": 3_600_000 });
    session
        .first
        .put(&path, queued_before_promotion)
        .await
        .assert_status_success();

    assert_eq!(session.get_states().await, ["absent", "attending"]);
}

#[sqlx::test]
async fn queued_reply_joins_the_waitlist_by_arrival(pool: PgPool) {
    let session = FullSession::create(pool).await;
    let owner = &session.club.owner;
    let path = session.build_path(&format!("/replies/{}", owner.membership_id));

    let reply = owner
        .put(
            &path,
            json!({ "state": "attending", "queuedForMs": 3_600_000 }),
        )
        .await;

    assert_eq!(reply.expect_json()["waitPosition"], 3);
}

#[sqlx::test]
async fn waitlists_a_guest_before_the_start(pool: PgPool) {
    let session = FullSession::create(pool).await;

    let request = json!({ "displayName": "Rin" });
    let reply = session
        .club
        .owner
        .post(&session.build_path("/guests"), request)
        .await;

    assert_eq!(reply.expect_json()["waitPosition"], 3);
}

#[sqlx::test]
async fn promotion_toggle_does_not_stop_the_notice_about_a_name_only_member(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.add_attendees(1).await;
    let owner = &session.club.owner;
    owner.register_push_token().await;
    let changes = json!({ "notificationPreferences": { "promotion": false } });
    owner.patch("/me", changes).await.assert_status_ok();

    session.update_settings(json!({ "capacity": 7 })).await;
    session.app.drain_outbox().await;

    assert_eq!(owner.find_pushes("memberPromoted").len(), 1);
}

#[sqlx::test]
async fn waitlisted_member_gets_the_reminder(pool: PgPool) {
    let session = FullSession::create(pool).await;
    session.app.set_time("2027-01-09 19:00");

    session.app.run_jobs().await;

    assert_eq!(
        session.first.get_notification_types().await,
        ["eveningBefore"]
    );
}
