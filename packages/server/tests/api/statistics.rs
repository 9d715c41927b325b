use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestCourt, collect_values};

/// The owner (O) and two other men (A, B) play with two women (X, Y). Everyone has K = 40.
///
/// | Game | Teams     | Score               | Team means      | E of O | Delta | O    |
/// | ---- | --------- | ------------------- | --------------- | ------ | ----- | ---- |
/// | 1    | O X - A Y | 21-15               | 1500 - 1500     | 0.500  | +20   | 1520 |
/// | 2    | O Y - B X | 21-19, edited 19-21 | 1500 - 1510     | 0.486  | -19   | 1501 |
/// | 3    | O X - B Y | 21-0, voided        |                 |        |       | 1501 |
/// | 4    | A Y - O X | 20-22               | 1470.5 - 1520   | 0.571  | +17   | 1518 |
/// | 5    | O A - B X | 21-10               | 1490.5 - 1537.5 | 0.433  | +23   | 1541 |
async fn create_history(app: &TestApp) -> TestCourt {
    let court = app.create_court().await;
    let (club, owner) = (&court.session.club, court.get_owner());
    owner.grant_pro().await;
    owner
        .patch("/me", json!({ "gender": "male" }))
        .await
        .assert_status_success();
    let o = club.owner.membership_id;
    let a = club.add_name_only_member("A", "male").await;
    let b = club.add_name_only_member("B", "male").await;
    let x = club.add_name_only_member("X", "female").await;
    let y = club.add_name_only_member("Y", "female").await;

    court.play_lineup([o, x, a, y], 21, 15).await;
    let edited_id = court.play_lineup([o, y, b, x], 21, 19).await;
    let voided_id = court.play_lineup([o, x, b, y], 21, 0).await;
    let correction = json!({ "scoreA": 19, "scoreB": 21 });
    owner
        .submit_score(edited_id, correction)
        .await
        .assert_status_success();
    court.void_game(voided_id).await.assert_status_success();
    court.play_lineup([a, y, o, x], 20, 22).await;
    court.play_lineup([o, a, b, x], 21, 10).await;
    court
}

async fn request_statistics(court: &TestCourt) -> TestResponse {
    court
        .get_owner()
        .get(&court.session.club.build_path("/statistics"))
        .await
}

async fn get_statistics(court: &TestCourt) -> Value {
    request_statistics(court).await.expect_json()
}

async fn set_goal(court: &TestCourt, metric: &str, target: i32) -> TestResponse {
    let path = court.session.club.build_path("/monthly-goal");
    court
        .get_owner()
        .put(&path, json!({ "metric": metric, "target": target }))
        .await
}

fn build_record(game_count: i32, win_count: i32, points_for: i32, points_against: i32) -> Value {
    json!({
        "gameCount": game_count, "winCount": win_count,
        "pointsFor": points_for, "pointsAgainst": points_against,
    })
}

fn index_records_by_name(people: &Value) -> Value {
    let entries = people.as_array().unwrap().iter();
    entries
        .map(|person| {
            (
                person["player"]["displayName"].as_str().unwrap(),
                person["record"].clone(),
            )
        })
        .collect()
}

#[sqlx::test]
async fn totals_the_edited_score_and_skips_the_voided_game(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;

    assert_eq!(
        get_statistics(&court).await["total"],
        build_record(4, 3, 83, 66)
    );
}

#[sqlx::test]
async fn follows_the_rating_through_every_game(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;

    let expected = json!({
        "startingRating": 1500, "rating": 1541, "peakRating": 1541, "tier": "gold",
        "nextTier": { "tier": "platinum", "remainingPoints": 59, "progress": 0.41 },
        "history": [{ "date": "2027-01-10", "ratings": [1520, 1501, 1518, 1541] }],
    });
    assert_eq!(get_statistics(&court).await["rating"], expected);
}

#[sqlx::test]
async fn reports_the_record_and_standing_of_each_event(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;

    // Three players have three mixed games: X won 3, O won 2 and Y none.
    let expected = json!([
        {
            "event": "XD", "record": build_record(3, 2, 62, 56),
            "standing": { "rank": 2, "playerCount": 3 },
        },
        { "event": "OPEN", "record": build_record(1, 1, 21, 10), "standing": null },
    ]);
    assert_eq!(get_statistics(&court).await["events"], expected);
}

#[sqlx::test]
async fn reports_the_record_with_each_partner(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;

    let expected = json!({
        "X": build_record(2, 2, 43, 35),
        "A": build_record(1, 1, 21, 10),
        "Y": build_record(1, 0, 19, 21),
    });
    assert_eq!(
        index_records_by_name(&get_statistics(&court).await["partners"]),
        expected
    );
}

#[sqlx::test]
async fn reports_the_record_against_each_opponent(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;

    let expected = json!({
        "A": build_record(2, 2, 43, 35),
        "Y": build_record(2, 2, 43, 35),
        "B": build_record(2, 1, 40, 31),
        "X": build_record(2, 1, 40, 31),
    });
    assert_eq!(
        index_records_by_name(&get_statistics(&court).await["opponents"]),
        expected
    );
}

#[sqlx::test]
async fn summarises_the_year(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;

    let summary = &get_statistics(&court).await["yearlySummaries"][0];

    assert_eq!(summary["dayCount"], 1);
    assert_eq!(summary["longestWinStreak"], 2);
    assert_eq!(
        summary["monthlyGameCounts"],
        json!([4, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0])
    );
    assert_eq!(summary["bestPartner"]["player"]["displayName"], "X");
    assert_eq!(summary["titleKeys"], json!(["first_game", "first_win"]));
}

#[sqlx::test]
async fn splits_years_at_midnight_in_the_clubs_time_zone(pool: PgPool) {
    let app = TestApp::new(pool);
    let court = app.create_court().await;
    court.get_owner().grant_pro().await;

    app.set_time("2026-12-31 23:30");
    court.play_game(21, 15).await;
    app.set_time("2027-01-01 00:00");
    court.play_game(21, 15).await;

    let summaries = &get_statistics(&court).await["yearlySummaries"];
    assert_eq!(collect_values(summaries, "/year"), json!([2026, 2027]));
    assert_eq!(
        collect_values(summaries, "/rating/start"),
        json!([1500, 1520])
    );
}

#[sqlx::test]
async fn returns_empty_statistics_before_the_first_game(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.get_owner().grant_pro().await;

    let statistics = get_statistics(&court).await;

    assert_eq!(statistics["total"], build_record(0, 0, 0, 0));
    assert_eq!(statistics["yearlySummaries"], json!([]));
}

#[sqlx::test]
async fn measures_each_kind_of_goal(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;

    for (metric, target, current, progress) in [
        ("games", 16, 4, 0.25),
        ("wins", 2, 3, 1.0),
        ("rating", 1582, 1541, 0.5),
    ] {
        set_goal(&court, metric, target)
            .await
            .assert_status_success();

        let expected =
            json!({ "metric": metric, "target": target, "current": current, "progress": progress });
        assert_eq!(get_statistics(&court).await["goal"], expected);
    }
}

#[sqlx::test]
async fn starts_a_new_month_without_a_goal(pool: PgPool) {
    let app = TestApp::new(pool);
    let court = create_history(&app).await;
    set_goal(&court, "games", 10).await.assert_status_success();

    app.set_time("2027-02-01 00:00");

    assert!(get_statistics(&court).await["goal"].is_null());
}

#[sqlx::test]
async fn counts_only_this_months_games_towards_the_goal(pool: PgPool) {
    let app = TestApp::new(pool);
    let court = create_history(&app).await;
    app.set_time("2027-02-01 00:00");

    set_goal(&court, "games", 10).await.assert_status_success();

    assert_eq!(get_statistics(&court).await["goal"]["current"], 0);
}

#[sqlx::test]
async fn refuses_a_goal_target_of_zero(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.get_owner().grant_pro().await;

    set_goal(&court, "wins", 0)
        .await
        .assert_field_error("target", "too_small");
}

#[sqlx::test]
async fn omits_ratings_standings_and_the_rating_goal_while_ratings_are_hidden(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;
    set_goal(&court, "rating", 1600)
        .await
        .assert_status_success();

    court.session.club.hide_ratings().await;

    let statistics = get_statistics(&court).await;
    for pointer in [
        "/rating",
        "/goal",
        "/events/0/standing",
        "/yearlySummaries/0/rating",
    ] {
        assert_eq!(statistics.pointer(pointer), Some(&Value::Null), "{pointer}");
    }
}

#[sqlx::test]
async fn refuses_a_rating_goal_while_ratings_are_hidden(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.get_owner().grant_pro().await;
    court.session.club.hide_ratings().await;

    set_goal(&court, "rating", 1600)
        .await
        .assert_error(403, "ratings_hidden");
}

#[sqlx::test]
async fn restores_the_same_statistics_when_lapsed_pro_is_renewed(pool: PgPool) {
    let court = create_history(&TestApp::new(pool)).await;
    set_goal(&court, "games", 10).await.assert_status_success();
    let expected = get_statistics(&court).await;

    court.get_owner().expire_pro().await;
    request_statistics(&court)
        .await
        .assert_error(403, "pro_required");
    court.get_owner().grant_pro().await;

    assert_eq!(get_statistics(&court).await, expected);
}
