//! What a lapse refuses, what it keeps, and what a renewal brings back.

use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestClub, TestSession};

const PRO_READ_PATHS: [&str; 7] = [
    "/statistics",
    "/dues",
    "/attendance-totals",
    "/activity-summary",
    "/exports/roster",
    "/exports/attendance",
    "/exports/fees",
];

struct ProRequest {
    method: Method,
    path: String,
    body: Value,
}

fn create_template_request() -> Value {
    json!({
        "name": "Sunday evening",
        "settings": {
            "startTime": "19:00", "endTime": "21:00", "venue": "Central Gym", "courtCount": 2,
            "capacity": null, "fee": 600, "visitorFee": null, "notes": "", "targetPoints": 21, "hasDeuce": true,
        },
    })
}

fn list_pro_requests(session: &TestSession) -> Vec<ProRequest> {
    let club = &session.club;
    let membership_id = club.owner.membership_id;
    let due_mark = json!({ "month": "2027-01", "membershipIds": [membership_id], "isPaid": true });
    let writes = [
        (
            Method::PUT,
            "/me/displayed-title".to_owned(),
            json!({ "titleKey": null }),
        ),
        (
            Method::PUT,
            club.build_path("/monthly-goal"),
            json!({ "metric": "games", "target": 10 }),
        ),
        (Method::DELETE, club.build_path("/monthly-goal"), json!({})),
        (
            Method::PUT,
            club.build_path("/due-settings"),
            json!({ "amount": 2000, "replacesFees": false }),
        ),
        (Method::PATCH, club.build_path("/dues"), due_mark),
        (
            Method::PUT,
            club.build_path(&format!("/due-exemptions/{membership_id}")),
            json!({ "isExempt": false }),
        ),
        (
            Method::POST,
            club.build_path("/payment-reminders"),
            json!({}),
        ),
        (
            Method::POST,
            club.build_path("/templates"),
            create_template_request(),
        ),
        (
            Method::PATCH,
            session.build_path("/board"),
            json!({ "priority": "variety" }),
        ),
    ];
    PRO_READ_PATHS
        .map(|path| (Method::GET, club.build_path(path), json!({})))
        .into_iter()
        .chain(writes)
        .map(|(method, path, body)| ProRequest { method, path, body })
        .collect()
}

/// A PRO club with its free template taken, monthly dues, and one scored game of its owner.
async fn create_pro_history(app: &TestApp) -> TestSession {
    let club = app.create_club().await;
    let owner = &club.owner;
    club.enable_organiser_tools().await;
    owner
        .post(&club.build_path("/templates"), create_template_request())
        .await
        .assert_status_success();
    let due_settings = json!({ "amount": 1500, "replacesFees": false });
    owner
        .put(&club.build_path("/due-settings"), due_settings)
        .await
        .assert_status_success();

    let session = club.create_session(json!({})).await;
    session.set_reply(owner.membership_id, "attending").await;
    session.add_attendees(3).await;
    app.set_time("2027-01-10 19:05");
    let game_id = session.start_round().await[0];
    let score = json!({ "scoreA": 21, "scoreB": 15 });
    owner
        .put(&format!("/games/{game_id}/score"), score)
        .await
        .assert_status_success();
    session
}

async fn read_club_paths(club: &TestClub, paths: &[&str]) -> Vec<String> {
    let mut bodies = Vec::new();
    for path in paths {
        bodies.push(
            club.owner
                .get(&club.build_path(path))
                .await
                .assert_status_success()
                .text(),
        );
    }
    bodies
}

#[sqlx::test]
async fn refuses_every_pro_route_after_a_lapse(pool: PgPool) {
    let session = create_pro_history(&TestApp::new(pool)).await;
    let owner = &session.club.owner;

    owner.expire_pro().await;

    for ProRequest { method, path, body } in list_pro_requests(&session) {
        let response = owner.request(method, &path).json(&body).await;
        response.assert_error(403, "pro_required");
    }
}

#[sqlx::test]
async fn serves_every_pro_route_after_a_renewal(pool: PgPool) {
    let session = create_pro_history(&TestApp::new(pool)).await;
    let owner = &session.club.owner;
    owner.expire_pro().await;

    owner.grant_pro().await;

    for ProRequest { method, path, body } in list_pro_requests(&session) {
        owner
            .request(method, &path)
            .json(&body)
            .await
            .assert_status_success();
    }
}

#[sqlx::test]
async fn keeps_ratings_and_the_ranking_readable_after_a_lapse(pool: PgPool) {
    let club = create_pro_history(&TestApp::new(pool)).await.club;
    let expected_bodies = read_club_paths(&club, &["/members", "/ranking"]).await;

    club.owner.expire_pro().await;

    assert_eq!(
        read_club_paths(&club, &["/members", "/ranking"]).await,
        expected_bodies
    );
}

#[sqlx::test]
async fn returns_the_same_pro_data_after_a_renewal(pool: PgPool) {
    let app = TestApp::new(pool);
    let club = create_pro_history(&app).await.club;
    let expected_bodies = read_club_paths(&club, &PRO_READ_PATHS).await;
    club.owner.expire_pro().await;
    app.run_jobs().await;

    club.owner.grant_pro().await;

    assert_eq!(
        read_club_paths(&club, &PRO_READ_PATHS).await,
        expected_bodies
    );
}
