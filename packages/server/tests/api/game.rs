mod offline;

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, collect_values, get_id};

#[sqlx::test]
async fn moves_new_players_by_20(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;

    court.play_game(21, 15).await;

    assert_eq!(court.get_ratings().await, [1520, 1520, 1480, 1480]);
}

#[sqlx::test]
async fn applies_each_players_own_k_factor(pool: PgPool) {
    let court = TestApp::new(pool.clone()).create_court().await;
    sqlx::query("UPDATE memberships SET games_played = 10 WHERE id = ANY($1)")
        .bind([court.players[0], court.players[2]])
        .execute(&pool)
        .await
        .unwrap();

    let game_id = court.play_game(21, 15).await;

    let deltas = collect_values(
        &court.get_game(game_id).await["players"],
        "/ratingChange/delta",
    );
    assert_eq!(deltas, json!([16, 20, -16, -20]));
}

#[sqlx::test]
async fn reports_a_tier_change(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;

    let game_id = court.play_game(15, 21).await;

    let expected = json!({
        "before": 1500, "after": 1480, "delta": -20, "tierBefore": "gold", "tierAfter": "silver",
    });
    assert_eq!(
        court.get_game(game_id).await["players"][0]["ratingChange"],
        expected
    );
}

#[sqlx::test]
async fn refuses_an_invalid_score_and_saves_nothing(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;

    let response = court.score_game(game_id, 21, 20).await;

    response.assert_error(422, "invalid_score");
    assert_eq!(court.get_game(game_id).await["status"], "live");
}

#[sqlx::test]
async fn validates_against_the_sessions_format(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let court = club
        .create_court(json!({ "targetPoints": 15, "hasDeuce": false }))
        .await;
    let game_id = court.start_game().await;

    court
        .score_game(game_id, 21, 15)
        .await
        .assert_error(422, "invalid_score");
    court
        .score_game(game_id, 15, 14)
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn refuses_a_score_before_the_round_starts(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let owner = court.get_owner();
    let round = owner
        .post(&court.session.build_path("/rounds"), json!({}))
        .await
        .expect_json();

    let request = json!({ "scoreA": 21, "scoreB": 15 });
    let response = owner
        .submit_score(get_id(&round["games"][0]["id"]), request)
        .await;

    response.assert_error(409, "game_not_started");
}

#[sqlx::test]
async fn records_which_attendee_entered_the_score(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;
    let member = court.session.club.add_member("Aoi").await;
    court
        .session
        .set_reply(member.membership_id, "attending")
        .await;

    let response = member
        .submit_score(game_id, json!({ "scoreA": 21, "scoreB": 15 }))
        .await;

    assert_eq!(response.expect_json()["scoredBy"], "Aoi");
}

#[sqlx::test]
async fn refuses_a_member_who_is_not_attending(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;
    let member = court.session.club.add_member("Aoi").await;

    let response = member
        .submit_score(game_id, json!({ "scoreA": 21, "scoreB": 15 }))
        .await;

    response.assert_error(403, "attendee_required");
}

#[sqlx::test]
async fn recomputes_an_edited_game_from_its_stored_ratings(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let first_game_id = court.play_game(21, 15).await;
    // 1520 against 1480: E = 0.557, so the second game moves each player by 18.
    court.play_game(21, 15).await;

    court
        .score_game(first_game_id, 15, 21)
        .await
        .assert_status_success();

    assert_eq!(court.get_ratings().await, [1498, 1498, 1502, 1502]);
}

#[sqlx::test]
async fn counts_an_edited_game_once(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.play_game(21, 15).await;

    court
        .score_game(game_id, 15, 21)
        .await
        .assert_status_success();

    assert_eq!(court.get_roster_values("gamesPlayed").await, [1; 4]);
}

#[sqlx::test]
async fn closes_the_edit_window_24_hours_after_the_first_score(pool: PgPool) {
    let app = TestApp::new(pool);
    let court = app.create_court().await;
    let game_id = court.play_game(21, 15).await;
    app.fakes.clock.advance(TimeDelta::hours(23));
    court
        .score_game(game_id, 21, 16)
        .await
        .assert_status_success();
    app.fakes.clock.advance(TimeDelta::minutes(61));

    let response = court.score_game(game_id, 21, 17).await;

    response.assert_error(409, "edit_window_closed");
}

#[sqlx::test]
async fn accepts_the_same_score_again_after_the_edit_window(pool: PgPool) {
    let app = TestApp::new(pool);
    let court = app.create_court().await;
    let game_id = court.play_game(21, 15).await;
    app.fakes.clock.advance(TimeDelta::hours(25));

    court
        .score_game(game_id, 21, 15)
        .await
        .assert_status_success();

    assert_eq!(court.get_ratings().await, [1520, 1520, 1480, 1480]);
}

#[sqlx::test]
async fn applies_one_score_from_simultaneous_phones_once(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;

    let requests = (0..6).map(|_| court.score_game(game_id, 21, 15));
    for response in futures_util::future::join_all(requests).await {
        response.assert_status_success();
    }

    assert_eq!(court.get_ratings().await, [1520, 1520, 1480, 1480]);
}

#[sqlx::test]
async fn reverses_ratings_and_game_counts_of_a_voided_game_once(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.play_game(21, 15).await;

    court.void_game(game_id).await.assert_status_success();
    court.void_game(game_id).await.assert_status_success();

    assert_eq!(court.get_ratings().await, [1500; 4]);
    assert_eq!(court.get_roster_values("gamesPlayed").await, [0; 4]);
}

#[sqlx::test]
async fn refuses_a_score_for_a_voided_game(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;
    court.void_game(game_id).await.assert_status_success();

    let response = court.score_game(game_id, 21, 15).await;

    response.assert_error(409, "game_voided");
}

#[sqlx::test]
async fn sends_the_stake_to_a_pro_user(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.get_owner().grant_pro().await;
    let game_id = court.start_game().await;

    let game = court.get_game(game_id).await;

    assert_eq!(
        game["players"][3]["stake"],
        json!({ "win": 20, "loss": -20 })
    );
}

#[sqlx::test]
async fn omits_the_stake_without_pro(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;

    assert!(court.get_game(game_id).await["players"][0]["stake"].is_null());
}

#[sqlx::test]
async fn omits_stakes_and_rating_changes_while_ratings_are_hidden(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.get_owner().grant_pro().await;
    court.session.club.hide_ratings().await;
    let game_id = court.start_game().await;

    let unscored_game = court.get_game(game_id).await;
    let scored_game = court.score_game(game_id, 21, 15).await.expect_json();

    assert!(unscored_game["players"][0]["stake"].is_null());
    assert!(scored_game["players"][0]["ratingChange"].is_null());
}

#[sqlx::test]
async fn derives_the_event_from_the_lineup(pool: PgPool) {
    let court = TestApp::new(pool.clone()).create_court().await;
    let mut ids = Vec::new();
    for gender in ["male", "female"].repeat(4) {
        ids.push(
            court
                .session
                .club
                .add_name_only_member(&format!("P{}", ids.len()), gender)
                .await,
        );
    }

    for indexes in [[0, 2, 4, 6], [1, 3, 5, 7], [0, 1, 3, 2], [0, 2, 1, 3]] {
        court
            .play_lineup(indexes.map(|index| ids[index]), 21, 15)
            .await;
    }

    let events: Vec<String> =
        sqlx::query_scalar("SELECT event::text FROM games ORDER BY started_at")
            .fetch_all(&pool)
            .await
            .unwrap();
    assert_eq!(events, ["MD", "WD", "XD", "OPEN"]);
}
