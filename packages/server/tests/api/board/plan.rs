use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{TestBoard, build_round_path, count_distinct, list_player_ids};
use crate::support::ResponseExt;

#[sqlx::test]
async fn fills_every_court_with_distinct_attendees(pool: PgPool) {
    let board = TestBoard::create(pool, 9, 2).await;

    let round = board.plan_rounds(1).await;

    assert_eq!(count_distinct(&list_player_ids(&round)), 8);
}

#[sqlx::test]
async fn planned_game_of_equal_teams_has_an_even_win_probability(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;

    let round = board.plan_rounds(1).await;

    assert_eq!(round["games"][0]["winProbabilityA"], 0.5);
}

#[sqlx::test]
async fn refuses_a_round_with_fewer_than_four_players(pool: PgPool) {
    let board = TestBoard::create(pool, 3, 1).await;

    board
        .request_plan(1)
        .await
        .assert_error(409, "not_enough_players");
}

#[sqlx::test]
async fn refuses_a_round_in_a_closed_session(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    board
        .owner
        .post(&board.session.build_path("/close"), json!({}))
        .await
        .assert_status_success();

    board
        .request_plan(1)
        .await
        .assert_error(409, "session_closed");
}

#[sqlx::test]
async fn refuses_more_than_twenty_planned_rounds(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;

    board
        .request_plan(21)
        .await
        .assert_field_error("roundCount", "too_large");
}

#[sqlx::test]
async fn everyone_rests_once_in_five_rounds_despite_regenerating(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let mut resting_ids = Vec::new();

    for _ in 0..5 {
        board
            .regenerate_round(&board.plan_rounds(1).await)
            .await
            .assert_status_success();
        resting_ids.extend(board.list_resting_ids(&board.play_round().await));
    }

    assert_eq!(count_distinct(&resting_ids), 5);
}

#[sqlx::test]
async fn planning_ahead_projects_rests_through_earlier_planned_rounds(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    board.plan_rounds(2).await;

    board.plan_rounds(5).await;

    let resting_ids: Vec<Uuid> = board
        .get_rounds()
        .await
        .iter()
        .flat_map(|round| board.list_resting_ids(round))
        .collect();
    assert_eq!(count_distinct(&resting_ids), 5);
}

#[sqlx::test]
async fn regenerating_replaces_the_round_and_later_ones_only(pool: PgPool) {
    let board = TestBoard::create(pool, 8, 2).await;
    board.plan_rounds(3).await;
    let before = board.get_rounds().await;

    board
        .regenerate_round(&before[1])
        .await
        .assert_status_success();

    let after = board.get_rounds().await;
    let kept: Vec<_> = after
        .iter()
        .zip(&before)
        .map(|(new, old)| (new["number"].clone(), new["id"] == old["id"]))
        .collect();
    assert_eq!(
        kept,
        [(json!(1), true), (json!(2), false), (json!(3), false)]
    );
}

#[sqlx::test]
async fn refuses_to_regenerate_a_started_round(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    let round = board.play_round().await;

    board
        .regenerate_round(&round)
        .await
        .assert_error(409, "round_started");
}

#[sqlx::test]
async fn discarding_removes_the_round_and_later_ones(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    board.plan_rounds(3).await;
    let second_round = board.get_rounds().await.remove(1);

    board
        .owner
        .delete(&build_round_path(&second_round, ""))
        .await
        .assert_status_success();

    assert_eq!(board.get_rounds().await.len(), 1);
}

#[sqlx::test]
async fn refuses_to_start_rounds_out_of_order(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    board.plan_rounds(2).await;
    let second_round = board.get_rounds().await.remove(1);

    board
        .start_round(&second_round, json!({}))
        .await
        .assert_error(409, "round_out_of_order");
}

#[sqlx::test]
async fn next_round_frees_the_court_of_an_unscored_game_which_still_takes_a_score(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    board.play_round().await;

    board.play_round().await;

    let game = &board.get_rounds().await[0]["games"][0];
    assert_eq!(
        (&game["status"], &game["isCurrent"]),
        (&json!("live"), &json!(false))
    );
    board.score_game(game).await;
}

#[sqlx::test]
async fn scored_game_keeps_the_win_probability_from_before_the_result(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    let round = board.play_round().await;

    board.score_game(&round["games"][0]).await;

    let game = &board.get_rounds().await[0]["games"][0];
    assert_eq!(
        (&game["scoreA"], &game["winProbabilityA"]),
        (&json!(21), &json!(0.5))
    );
}

#[sqlx::test]
async fn hidden_ratings_leave_no_rating_or_probability_on_the_board(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    let club_path = board.session.club.build_path("");
    board
        .owner
        .patch(&club_path, json!({ "hideRatings": true }))
        .await
        .assert_status_success();

    let round = board.plan_rounds(1).await;

    assert!(round["games"][0]["winProbabilityA"].is_null());
    assert!(board.get_board().await["players"][0]["rating"].is_null());
}

#[sqlx::test]
async fn pairing_balances_teams_by_hidden_ratings(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    let club = &board.session.club;
    for (id, rating) in board.attendee_ids.iter().zip([2000, 1600, 1400, 1000]) {
        let path = club.build_path(&format!("/members/{id}"));
        board
            .owner
            .patch(&path, json!({ "startingRating": rating }))
            .await
            .assert_status_success();
    }
    club.hide_ratings().await;

    let lineup = list_player_ids(&board.plan_rounds(1).await);

    let (strongest_id, weakest_id) = (board.attendee_ids[0], board.attendee_ids[3]);
    assert!(
        lineup
            .chunks(2)
            .any(|team| team.contains(&strongest_id) && team.contains(&weakest_id))
    );
}
