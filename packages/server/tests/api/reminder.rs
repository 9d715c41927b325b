use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, TestMember, TestSession};

const NONE: [&str; 0] = [];

struct Fixture {
    app: TestApp,
    session: TestSession,
    member: TestMember,
}

impl Fixture {
    /// A member who has not replied to a session on 2027-01-10 at `start_time` in Tokyo.
    async fn without_reply(pool: PgPool, start_time: &str) -> Self {
        let app = TestApp::new(pool);
        let club = app.create_club().await;
        let session = club
            .create_session(json!({ "startTime": start_time }))
            .await;
        Self {
            app,
            session,
            member: club.add_member("Kenta").await,
        }
    }

    async fn with_reply(pool: PgPool, start_time: &str, state: &str) -> Self {
        let fixture = Self::without_reply(pool, start_time).await;
        fixture
            .session
            .set_reply(fixture.member.membership_id, state)
            .await;
        fixture
    }

    /// Runs the scheduler at `tokyo_time`, and returns the member's reminders, newest first.
    async fn run_jobs_at(&self, tokyo_time: &str) -> Vec<String> {
        self.app.set_time(tokyo_time);
        self.app.run_jobs().await;
        let mut types = self.member.get_notification_types().await;
        types.retain(|name| ["eveningBefore", "morningOf", "nudge"].contains(&name.as_str()));
        types
    }

    async fn disable_preference(&self, preference: &str) {
        let request = json!({ "notificationPreferences": { preference: false } });
        self.member.patch("/me", request).await.assert_status_ok();
    }
}

#[sqlx::test]
async fn reminds_at_19_00_the_evening_before(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "attending").await;

    assert_eq!(fixture.run_jobs_at("2027-01-09 18:59").await, NONE);
    assert_eq!(
        fixture.run_jobs_at("2027-01-09 19:00").await,
        ["eveningBefore"]
    );
}

#[sqlx::test]
async fn reminds_at_07_00_on_the_day(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "undecided").await;

    assert_eq!(
        fixture.run_jobs_at("2027-01-10 06:59").await,
        ["eveningBefore"]
    );
    assert_eq!(
        fixture.run_jobs_at("2027-01-10 07:00").await,
        ["morningOf", "eveningBefore"]
    );
}

#[sqlx::test]
async fn reminds_an_hour_before_an_early_session(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "06:30", "attending").await;

    assert_eq!(fixture.run_jobs_at("2027-01-10 05:30").await, ["morningOf"]);
}

#[sqlx::test]
async fn delivers_the_reminder(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "attending").await;
    fixture.member.register_push_token().await;

    fixture.run_jobs_at("2027-01-09 19:00").await;

    assert_eq!(
        fixture.member.find_pushes("eveningBefore")[0].session_id,
        Some(fixture.session.id)
    );
}

#[sqlx::test]
async fn does_not_repeat_a_reminder_after_a_restart(pool: PgPool) {
    let fixture = Fixture::with_reply(pool.clone(), "08:00", "attending").await;
    fixture.run_jobs_at("2027-01-09 19:00").await;

    let restarted = Fixture {
        app: TestApp::new(pool),
        ..fixture
    };

    assert_eq!(
        restarted.run_jobs_at("2027-01-09 19:01").await,
        ["eveningBefore"]
    );
}

#[sqlx::test]
async fn two_instances_send_one_reminder(pool: PgPool) {
    let fixture = Fixture::with_reply(pool.clone(), "08:00", "attending").await;
    let second_app = TestApp::new(pool);
    second_app.set_time("2027-01-09 19:00");

    tokio::join!(
        fixture.run_jobs_at("2027-01-09 19:00"),
        second_app.run_jobs()
    );

    assert_eq!(
        fixture.run_jobs_at("2027-01-09 19:01").await,
        ["eveningBefore"]
    );
}

#[sqlx::test]
async fn reminds_again_after_the_session_moves(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "attending").await;
    fixture.run_jobs_at("2027-01-09 19:00").await;
    let session = &fixture.session;

    session
        .club
        .owner
        .patch(&session.build_path(""), json!({ "date": "2027-01-11" }))
        .await
        .assert_status_success();

    assert_eq!(
        fixture.run_jobs_at("2027-01-10 19:00").await,
        ["eveningBefore", "eveningBefore"]
    );
}

#[sqlx::test]
async fn sends_a_missed_reminder_late(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "attending").await;
    fixture.disable_preference("morningOf").await;

    assert_eq!(
        fixture.run_jobs_at("2027-01-10 07:30").await,
        ["eveningBefore"]
    );
}

#[sqlx::test]
async fn sends_no_reminder_once_the_session_has_started(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "attending").await;

    assert_eq!(fixture.run_jobs_at("2027-01-10 08:00").await, NONE);
}

#[sqlx::test]
async fn sends_no_reminder_that_is_toggled_off(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "attending").await;
    fixture.disable_preference("eveningBefore").await;

    assert_eq!(fixture.run_jobs_at("2027-01-09 19:00").await, NONE);
}

#[sqlx::test]
async fn sends_no_reminder_to_an_absent_member(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "absent").await;

    assert_eq!(fixture.run_jobs_at("2027-01-09 19:00").await, NONE);
}

#[sqlx::test]
async fn sends_no_reminder_for_a_cancelled_session(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "08:00", "attending").await;
    let session = &fixture.session;

    session
        .club
        .owner
        .post(&session.build_path("/cancel"), json!({}))
        .await
        .assert_status_success();

    assert_eq!(fixture.run_jobs_at("2027-01-09 19:00").await, NONE);
}

#[sqlx::test]
async fn nudges_a_member_without_a_reply_two_days_before(pool: PgPool) {
    let fixture = Fixture::without_reply(pool, "19:00").await;
    fixture.session.club.enable_organiser_tools().await;

    assert_eq!(fixture.run_jobs_at("2027-01-08 18:59").await, NONE);
    assert_eq!(fixture.run_jobs_at("2027-01-08 19:00").await, ["nudge"]);
}

#[sqlx::test]
async fn does_not_nudge_a_member_who_replied(pool: PgPool) {
    let fixture = Fixture::with_reply(pool, "19:00", "undecided").await;
    fixture.session.club.enable_organiser_tools().await;

    assert_eq!(fixture.run_jobs_at("2027-01-08 19:00").await, NONE);
}

#[sqlx::test]
async fn does_not_nudge_after_pro_lapses(pool: PgPool) {
    let fixture = Fixture::without_reply(pool, "19:00").await;
    fixture.session.club.enable_organiser_tools().await;
    fixture.session.club.owner.expire_pro().await;

    assert_eq!(fixture.run_jobs_at("2027-01-08 19:00").await, NONE);
}
