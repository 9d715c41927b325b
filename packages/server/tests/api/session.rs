use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestClub, TestUser};

async fn create_club(pool: PgPool) -> (TestApp, TestClub) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    (app, club)
}

async fn list_dates(user: &TestUser, path: &str) -> Vec<Value> {
    let sessions = user.get(path).await.expect_json();
    let sessions = sessions.as_array().unwrap();
    sessions
        .iter()
        .map(|session| session["date"].clone())
        .collect()
}

#[sqlx::test]
async fn returns_local_times_with_their_instants(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let session = club.create_session(json!({ "startTime": "08:00" })).await;

    let detail = club.owner.get(&session.build_path("")).await.expect_json();

    assert_eq!(
        [&detail["date"], &detail["startTime"]],
        ["2027-01-10", "08:00"]
    );
    assert_eq!(detail["startsAt"], "2027-01-09T23:00:00Z");
}

#[sqlx::test]
async fn reads_times_in_the_clubs_time_zone(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let changes = json!({ "timeZone": "America/New_York" });
    club.owner
        .patch(&club.build_path(""), changes)
        .await
        .assert_status_success();
    let session = club.create_session(json!({})).await;

    let detail = club.owner.get(&session.build_path("")).await.expect_json();

    assert_eq!(detail["startsAt"], "2027-01-11T00:00:00Z");
}

#[sqlx::test]
async fn refuses_a_time_that_daylight_saving_skips(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let changes = json!({ "timeZone": "America/New_York" });
    club.owner
        .patch(&club.build_path(""), changes)
        .await
        .assert_status_success();
    let session = club.create_session(json!({})).await;

    let changes = json!({ "date": "2027-03-14", "startTime": "02:30" });
    let response = club.owner.patch(&session.build_path(""), changes).await;

    response.assert_field_error("startTime", "nonexistent_time");
}

#[sqlx::test]
async fn names_the_field_of_each_invalid_value(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let session = club.create_session(json!({})).await;

    for (field, value, expected_code) in [
        ("date", json!("2027-02-30"), "invalid"),
        ("date", json!("9999-12-31"), "invalid"),
        ("startTime", json!("25:00"), "invalid"),
        ("endTime", json!("19:00"), "not_after_start"),
        ("venue", json!("　"), "required"),
        ("venue", json!("体".repeat(101)), "too_long"),
        ("venue", json!("a\0b"), "invalid"),
        ("notes", json!("あ".repeat(1001)), "too_long"),
        ("courtCount", json!(0), "too_small"),
        ("courtCount", json!(11), "too_large"),
        ("capacity", json!(3), "too_small"),
        ("capacity", json!(201), "too_large"),
        ("fee", json!(-1), "too_small"),
        ("fee", json!(100_001), "too_large"),
        ("fee", json!(1.5), "invalid"),
        ("visitorFee", json!(100_001), "too_large"),
        ("targetPoints", json!(25), "invalid"),
    ] {
        let mut request = json!({
            "date": "2027-01-17", "startTime": "19:00", "endTime": "21:00", "venue": "Gym", "courtCount": 2,
        });
        request[field] = value;

        let creation = club
            .owner
            .post(&club.build_path("/sessions"), request.clone())
            .await;
        let update = club.owner.patch(&session.build_path(""), request).await;

        creation.assert_field_error(field, expected_code);
        update.assert_field_error(field, expected_code);
    }
    assert_eq!(
        list_dates(&club.owner, "/me/upcoming-sessions").await,
        ["2027-01-10"]
    );
}

#[sqlx::test]
async fn update_keeps_absent_fields_and_clears_null_ones(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let session = club
        .create_session(json!({ "capacity": 12, "visitorFee": 800 }))
        .await;

    let changes = json!({ "visitorFee": null });
    let detail = club
        .owner
        .patch(&session.build_path(""), changes)
        .await
        .expect_json();

    assert_eq!(detail["capacity"], 12);
    assert_eq!(detail["visitorFee"], Value::Null);
}

#[sqlx::test]
async fn creates_one_session_per_distinct_date(pool: PgPool) {
    let (_, club) = create_club(pool).await;

    let dates = ["2027-01-24", "2027-01-17", "2027-01-10"];
    club.create_session(json!({ "additionalDates": dates }))
        .await;

    assert_eq!(
        list_dates(&club.owner, "/me/upcoming-sessions").await,
        ["2027-01-10", "2027-01-17", "2027-01-24"]
    );
}

#[sqlx::test]
async fn sessions_created_together_make_one_notification(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let member = club.add_member("Misaki").await;

    club.create_session(json!({ "additionalDates": ["2027-01-17"] }))
        .await;

    assert_eq!(member.get_notification_types().await, ["sessionCreated"]);
    assert!(club.owner.get_notification_types().await.is_empty());
}

#[sqlx::test]
async fn batch_with_a_past_date_leads_to_its_first_upcoming_session(pool: PgPool) {
    let (_, club) = create_club(pool).await;

    let dates = json!({ "date": "2027-01-03", "additionalDates": ["2027-01-10", "2027-01-17"] });
    let session = club.create_session(dates).await;

    let detail = club.owner.get(&session.build_path("")).await.expect_json();
    assert_eq!(detail["date"], "2027-01-10");
}

#[sqlx::test]
async fn past_session_makes_no_notification(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let member = club.add_member("Misaki").await;

    club.create_session(json!({ "date": "2027-01-03" })).await;

    assert!(member.get_notification_types().await.is_empty());
}

#[sqlx::test]
async fn new_time_or_venue_notifies_everyone_who_has_not_declined(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let session = club.create_session(json!({})).await;
    let (unreplied, absent) = (club.add_member("A").await, club.add_member("B").await);
    session.set_reply(absent.membership_id, "absent").await;

    for changes in [
        json!({ "endTime": "20:30" }),
        json!({ "venue": "North Gym" }),
    ] {
        club.owner
            .patch(&session.build_path(""), changes)
            .await
            .assert_status_success();
    }

    assert_eq!(
        unreplied.get_notification_types().await,
        ["sessionChanged"; 2]
    );
    assert!(absent.get_notification_types().await.is_empty());
}

#[sqlx::test]
async fn other_edits_notify_nobody(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let session = club.create_session(json!({})).await;
    let member = club.add_member("Misaki").await;

    let changes = json!({ "courtCount": 3, "venue": "Central Gym", "startTime": "19:00" });
    club.owner
        .patch(&session.build_path(""), changes)
        .await
        .assert_status_success();

    assert!(member.get_notification_types().await.is_empty());
}

#[sqlx::test]
async fn lists_members_who_have_not_replied(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let session = club.create_session(json!({})).await;
    let member = club.add_member("Misaki").await;
    session
        .set_reply(club.owner.membership_id, "attending")
        .await;

    let detail = member.get(&session.build_path("")).await.expect_json();

    assert_eq!(detail["unrepliedMembers"].as_array().unwrap().len(), 1);
    assert_eq!(detail["unrepliedMembers"][0]["displayName"], "Misaki");
}

#[sqlx::test]
async fn calendar_merges_the_users_clubs_and_no_others(pool: PgPool) {
    let (app, club) = create_club(pool).await;
    let (second_club, foreign_club) = (app.create_club().await, app.create_club().await);
    second_club.join(club.owner.user.clone()).await;
    club.create_session(json!({ "date": "2027-01-20" })).await;
    second_club
        .create_session(json!({ "date": "2027-01-12" }))
        .await;
    foreign_club.create_session(json!({})).await;

    let dates = list_dates(&club.owner, "/me/sessions?from=2027-01-01&to=2027-01-31").await;

    assert_eq!(dates, ["2027-01-12", "2027-01-20"]);
}

#[sqlx::test]
async fn calendar_range_follows_club_local_dates(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    let dates = ["2027-01-31", "2027-02-01", "2027-02-28", "2027-03-01"];
    club.create_session(json!({ "startTime": "06:00", "additionalDates": dates }))
        .await;

    let dates = list_dates(&club.owner, "/me/sessions?from=2027-02-01&to=2027-02-28").await;

    assert_eq!(dates, ["2027-02-01", "2027-02-28"]);
}

#[sqlx::test]
async fn calendar_refuses_a_range_over_62_days(pool: PgPool) {
    let (_, club) = create_club(pool).await;

    let response = club
        .owner
        .get("/me/sessions?from=2027-01-01&to=2027-12-31")
        .await;

    response.assert_field_error("to", "invalid");
}

#[sqlx::test]
async fn upcoming_list_keeps_an_ended_session_until_it_closes(pool: PgPool) {
    let (app, club) = create_club(pool).await;
    club.create_session(json!({ "additionalDates": ["2027-01-09"] }))
        .await;

    app.set_time("2027-01-10 22:00");

    assert_eq!(
        list_dates(&club.owner, "/me/upcoming-sessions").await,
        ["2027-01-10"]
    );
}

#[sqlx::test]
async fn defaults_are_the_last_choices_without_notes(pool: PgPool) {
    let (_, club) = create_club(pool).await;
    club.create_session(json!({ "date": "2027-02-07" })).await;
    club.create_session(
        json!({ "venue": "North Gym", "targetPoints": 15, "notes": "Bring shoes" }),
    )
    .await;

    let defaults = club
        .owner
        .get(&club.build_path("/session-defaults"))
        .await
        .expect_json();

    assert_eq!(defaults["settings"]["targetPoints"], 15);
    assert_eq!(defaults["settings"]["notes"], "");
    assert_eq!(
        defaults["recentVenues"],
        json!(["North Gym", "Central Gym"])
    );
}
