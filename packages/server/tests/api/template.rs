use axum_test::TestResponse;
use hanewa_server::http::openapi::create_document;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestClub, get_id};

const FIRST_SUNDAYS: [&str; 4] = ["2027-01-10", "2027-01-17", "2027-01-24", "2027-01-31"];

fn build_template(repeat_weekly: bool) -> Value {
    json!({
        "name": "Sunday night", "weekday": 0, "repeatWeekly": repeat_weekly,
        "settings": {
            "startTime": "19:00", "endTime": "21:00", "venue": "Central Gym", "courtCount": 2,
            "capacity": 12, "fee": 600, "notes": "", "targetPoints": 21, "hasDeuce": true,
        },
    })
}

async fn create_pro_club(pool: PgPool) -> (TestApp, TestClub) {
    let app = TestApp::new(pool);
    let club = app.create_club().await;
    club.enable_organiser_tools().await;
    (app, club)
}

async fn post_template(club: &TestClub, request: Value) -> TestResponse {
    club.owner
        .post(&club.build_path("/templates"), request)
        .await
}

fn build_template_path(club: &TestClub, saved: &Value) -> String {
    club.build_path(&format!("/templates/{}", get_id(&saved["id"])))
}

async fn list_field(club: &TestClub, path: &str, field: &str) -> Vec<Value> {
    let items = club.owner.get(path).await.expect_json();
    items
        .as_array()
        .unwrap()
        .iter()
        .map(|item| item[field].clone())
        .collect()
}

async fn list_dates(club: &TestClub) -> Vec<Value> {
    list_field(club, "/me/sessions?from=2027-01-01&to=2027-03-01", "date").await
}

#[sqlx::test]
async fn only_the_first_template_is_free(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    post_template(&club, build_template(false))
        .await
        .assert_status_success();
    post_template(&club, build_template(false))
        .await
        .assert_error(403, "pro_required");
}

#[sqlx::test]
async fn weekly_repeat_needs_the_organiser_tools(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    post_template(&club, build_template(true))
        .await
        .assert_error(403, "pro_required");
}

#[sqlx::test]
async fn weekly_repeat_needs_a_weekday(pool: PgPool) {
    let (_, club) = create_pro_club(pool).await;
    let mut request = build_template(true);
    request["weekday"] = Value::Null;

    post_template(&club, request)
        .await
        .assert_field_error("weekday", "required");
}

#[sqlx::test]
async fn settings_have_the_limits_of_a_session(pool: PgPool) {
    let (_, club) = create_pro_club(pool).await;
    let mut request = build_template(false);
    request["settings"]["capacity"] = json!(3);

    post_template(&club, request)
        .await
        .assert_field_error("capacity", "too_small");
}

#[sqlx::test]
async fn settings_have_the_defaults_of_a_session(pool: PgPool) {
    let (_, club) = create_pro_club(pool).await;
    let mut request = build_template(false);
    request["settings"] =
        json!({ "startTime": "19:00", "endTime": "21:00", "venue": "Gym", "courtCount": 2 });

    post_template(&club, request).await.assert_status_success();

    assert_eq!(
        list_field(&club, &club.build_path("/templates"), "settings").await,
        [json!({
            "startTime": "19:00", "endTime": "21:00", "venue": "Gym", "courtCount": 2,
            "capacity": null, "fee": 0, "visitorFee": null, "notes": "", "targetPoints": 21,
            "hasDeuce": true,
        })]
    );
}

#[sqlx::test]
async fn lapse_keeps_but_locks_the_extra_templates(pool: PgPool) {
    let (_, club) = create_pro_club(pool).await;
    post_template(&club, build_template(false))
        .await
        .assert_status_success();
    let second = post_template(&club, build_template(false))
        .await
        .expect_json();

    club.owner.expire_pro().await;

    assert_eq!(
        list_field(&club, &club.build_path("/templates"), "isLocked").await,
        [false, true]
    );
    let edit = club
        .owner
        .put(&build_template_path(&club, &second), build_template(false))
        .await;
    edit.assert_error(403, "pro_required");
}

#[sqlx::test]
async fn refuses_the_template_of_another_club(pool: PgPool) {
    let (app, club) = create_pro_club(pool).await;
    let foreign = post_template(&app.create_club().await, build_template(false))
        .await
        .expect_json();
    let path = build_template_path(&club, &foreign);

    club.owner
        .put(&path, build_template(false))
        .await
        .assert_error(404, "not_found");
    club.owner
        .delete(&path)
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn saving_publishes_four_weeks_with_one_notification(pool: PgPool) {
    let (_, club) = create_pro_club(pool).await;
    let member = club.add_member("Misaki").await;

    post_template(&club, build_template(true))
        .await
        .assert_status_success();

    assert_eq!(list_dates(&club).await, FIRST_SUNDAYS);
    assert_eq!(member.get_notification_types().await, ["sessionCreated"]);
}

#[sqlx::test]
async fn series_begins_at_a_start_date_beyond_the_horizon(pool: PgPool) {
    let (app, club) = create_pro_club(pool).await;
    let mut request = build_template(true);
    request["startDate"] = json!("2027-02-21");

    post_template(&club, request).await.assert_status_success();
    app.run_jobs().await;

    assert_eq!(list_dates(&club).await, ["2027-02-21"]);
}

#[sqlx::test]
async fn series_omits_a_started_date_from_its_upcoming_dates(pool: PgPool) {
    let (app, club) = create_pro_club(pool).await;
    app.set_time("2027-01-10 19:30");
    let mut request = build_template(true);
    request["startDate"] = json!("2027-01-10");

    let saved = post_template(&club, request).await.expect_json();

    assert_eq!(
        saved["createdSessions"]["upcomingDates"],
        json!(["2027-01-17", "2027-01-24", "2027-01-31", "2027-02-07"])
    );
}

#[sqlx::test]
async fn simultaneous_jobs_create_the_next_week_once(pool: PgPool) {
    let (app, club) = create_pro_club(pool).await;
    post_template(&club, build_template(true))
        .await
        .assert_status_success();
    app.set_time("2027-01-10 09:00");

    tokio::join!(app.run_jobs(), app.run_jobs());
    app.run_jobs().await;

    assert_eq!(list_dates(&club).await[4..], ["2027-02-07"]);
}

#[sqlx::test]
async fn job_publishes_nothing_at_night(pool: PgPool) {
    let (app, club) = create_pro_club(pool).await;
    post_template(&club, build_template(true))
        .await
        .assert_status_success();
    app.set_time("2027-01-09 12:00");
    app.run_jobs().await;

    app.set_time("2027-01-10 00:05");
    app.run_jobs().await;

    assert_eq!(list_dates(&club).await, FIRST_SUNDAYS);
}

#[sqlx::test]
async fn cancelled_or_moved_session_is_not_created_again(pool: PgPool) {
    let (app, club) = create_pro_club(pool).await;
    let saved = post_template(&club, build_template(true))
        .await
        .expect_json();
    let build_path = |index: usize| {
        format!(
            "/sessions/{}",
            get_id(&saved["createdSessions"]["ids"][index])
        )
    };
    let owner = &club.owner;
    owner
        .post(&format!("{}/cancel", build_path(1)), json!({}))
        .await
        .assert_status_success();
    owner
        .patch(&build_path(2), json!({ "date": "2027-01-25" }))
        .await
        .assert_status_success();

    owner
        .put(&build_template_path(&club, &saved), build_template(true))
        .await
        .assert_status_success();
    app.set_time("2027-01-09 12:00");
    app.run_jobs().await;

    assert_eq!(
        list_dates(&club).await,
        ["2027-01-10", "2027-01-17", "2027-01-25", "2027-01-31"]
    );
}

#[sqlx::test]
async fn skips_a_date_that_already_has_the_same_session(pool: PgPool) {
    let (_, club) = create_pro_club(pool).await;
    club.create_session(json!({})).await;

    post_template(&club, build_template(true))
        .await
        .assert_status_success();

    assert_eq!(list_dates(&club).await, FIRST_SUNDAYS);
}

#[sqlx::test]
async fn lapse_stops_weekly_creation_until_renewal(pool: PgPool) {
    let (app, club) = create_pro_club(pool).await;
    post_template(&club, build_template(true))
        .await
        .assert_status_success();
    club.owner.expire_pro().await;
    app.set_time("2027-01-17 12:00");

    app.run_jobs().await;
    assert_eq!(list_dates(&club).await, FIRST_SUNDAYS);

    club.owner.grant_pro().await;
    app.run_jobs().await;
    assert_eq!(list_dates(&club).await[4..], ["2027-02-07", "2027-02-14"]);
}

#[sqlx::test]
async fn deleting_a_template_keeps_its_sessions(pool: PgPool) {
    let (_, club) = create_pro_club(pool).await;
    let saved = post_template(&club, build_template(true))
        .await
        .expect_json();

    club.owner
        .delete(&build_template_path(&club, &saved))
        .await
        .assert_status_success();

    assert_eq!(list_dates(&club).await, FIRST_SUNDAYS);
}

#[test]
fn request_schema_requires_only_the_settings_without_a_default() {
    let document = serde_json::to_value(create_document()).unwrap();

    let request = &document["components"]["schemas"]["SaveTemplateRequest"];

    assert_eq!(
        request["properties"]["settings"]["required"],
        json!(["startTime", "endTime", "venue", "courtCount"])
    );
}
