use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

const KM_PER_LATITUDE_DEGREE: f64 = 111.195;

/// A position `distance_km` north of the club of `create_public_club`.
fn build_position_north(distance_km: f64) -> Value {
    json!({ "latitude": 35.68 + distance_km / KM_PER_LATITUDE_DEGREE, "longitude": 139.77 })
}

async fn count_listings(app: &TestApp, area: Value) -> usize {
    app.create_user("Searcher")
        .await
        .search_listings(area)
        .await
        .len()
}

#[sqlx::test]
async fn lists_a_session_29_9_km_away_with_its_distance(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_public_session(json!({})).await;
    let searcher = app.create_user("Searcher").await;

    let listings = searcher.search_listings(build_position_north(29.9)).await;

    assert!((listings[0]["distanceKm"].as_f64().unwrap() - 29.9).abs() < 0.01);
}

#[sqlx::test]
async fn omits_a_session_30_1_km_away(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_public_session(json!({})).await;

    assert_eq!(count_listings(&app, build_position_north(30.1)).await, 0);
}

#[sqlx::test]
async fn omits_a_session_in_the_corner_of_the_bounding_box(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_public_session(json!({})).await;

    assert_eq!(
        count_listings(&app, json!({ "latitude": 35.92, "longitude": 140.07 })).await,
        0
    );
}

#[sqlx::test]
async fn lists_a_session_at_the_position_of_the_searcher(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_public_session(json!({})).await;

    assert_eq!(count_listings(&app, build_position_north(0.0)).await, 1);
}

#[sqlx::test]
async fn omits_the_sessions_of_a_private_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = app.create_public_session(json!({})).await;

    session.club.update(json!({ "isPublic": false })).await;

    assert_eq!(count_listings(&app, build_position_north(1.0)).await, 0);
    assert_eq!(
        count_listings(&app, json!({ "prefecture": "tokyo" })).await,
        0
    );
}

#[sqlx::test]
async fn omits_a_cancelled_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = app.create_public_session(json!({})).await;

    session
        .club
        .owner
        .post(&session.build_path("/cancel"), json!({}))
        .await
        .assert_status_success();

    assert_eq!(count_listings(&app, build_position_north(1.0)).await, 0);
}

#[sqlx::test]
async fn omits_a_session_from_its_start(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_public_session(json!({})).await;

    app.set_time("2027-01-10 19:00");

    assert_eq!(count_listings(&app, build_position_north(1.0)).await, 0);
}

#[sqlx::test]
async fn orders_listings_by_date(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_public_session(json!({ "date": "2027-01-20" }))
        .await;
    app.create_public_session(json!({ "date": "2027-01-12" }))
        .await;

    let listings = app.create_user("Searcher").await.search_tokyo().await;

    assert_eq!(
        [&listings[0]["date"], &listings[1]["date"]],
        ["2027-01-12", "2027-01-20"]
    );
}

#[sqlx::test]
async fn shows_the_visitor_fee_and_the_vacancy_count(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = app
        .create_public_session(json!({ "capacity": 6, "visitorFee": 800 }))
        .await;
    session.add_attendees(2).await;

    let listings = app.create_user("Searcher").await.search_tokyo().await;

    assert_eq!(
        [&listings[0]["fee"], &listings[0]["vacancyCount"]],
        [800, 4]
    );
}

#[sqlx::test]
async fn shows_the_application_of_the_searcher(pool: PgPool) {
    let session = TestApp::new(pool).create_public_session(json!({})).await;

    let applicant = session.add_applicant().await;

    assert_eq!(
        applicant.search_tokyo().await[0]["replyState"],
        "pendingVisitor"
    );
}

#[sqlx::test]
async fn finds_a_prefecture_by_any_spelling(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_public_session(json!({})).await;

    for spelling in ["東京", "東京都", "とうきょう", "Tokyo"] {
        assert_eq!(
            count_listings(&app, json!({ "prefecture": spelling })).await,
            1,
            "{spelling}"
        );
    }
}

#[sqlx::test]
async fn omits_the_sessions_of_another_prefecture(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_public_session(json!({})).await;

    assert_eq!(
        count_listings(&app, json!({ "prefecture": "京都" })).await,
        0
    );
}

#[sqlx::test]
async fn refuses_a_search_without_exactly_one_valid_area(pool: PgPool) {
    let searcher = TestApp::new(pool).create_user("Searcher").await;
    let areas = [
        json!({}),
        json!({ "latitude": 35.0 }),
        json!({ "latitude": 91.0, "longitude": 139.0 }),
        json!({ "latitude": 35.0, "longitude": 139.0, "prefecture": "tokyo" }),
        json!({ "prefecture": "横浜" }),
    ];

    for area in areas {
        searcher
            .post("/listings/search", area)
            .await
            .assert_error(422, "validation_failed");
    }
}

#[sqlx::test]
async fn accepts_a_distance_whose_square_underflows(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = app.create_public_session(json!({})).await;
    session
        .club
        .update(json!({ "latitude": 0.0, "longitude": 0.0 }))
        .await;

    assert_eq!(
        count_listings(&app, json!({ "latitude": 1e-200, "longitude": 0.0 })).await,
        1
    );
}
