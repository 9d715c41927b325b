use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{TestBoard, count_distinct, list_game_player_ids, list_player_ids};
use crate::support::{ResponseExt, get_id};

async fn substitute_player(board: &TestBoard, game: &Value, incoming_id: Uuid) -> TestResponse {
    let body = json!({ "outgoingMembershipId": game["membershipIds"][0], "incomingMembershipId": incoming_id });
    board
        .owner
        .post(
            &format!("/games/{}/substitutions", get_id(&game["id"])),
            body,
        )
        .await
}

#[sqlx::test]
async fn refill_takes_those_waiting_and_leaves_the_other_court_alone(pool: PgPool) {
    let board = TestBoard::create(pool, 12, 2).await;
    let round = board.play_round().await;
    board.score_game(&round["games"][0]).await;

    board
        .refill_court(json!({ "courtNumber": 1 }))
        .await
        .assert_status_success();

    let mut expected_ids = [
        list_game_player_ids(&round["games"][1]),
        board.list_resting_ids(&round),
    ]
    .concat();
    let mut on_court_ids = board.list_on_court_ids().await;
    expected_ids.sort();
    on_court_ids.sort();
    assert_eq!(on_court_ids, expected_ids);
}

#[sqlx::test]
async fn refill_draws_on_the_four_who_just_finished(pool: PgPool) {
    let board = TestBoard::create(pool, 9, 2).await;
    let round = board.play_round().await;

    board
        .refill_court(json!({ "courtNumber": 2, "finishedGameId": round["games"][1]["id"] }))
        .await
        .assert_status_success();

    assert_eq!(count_distinct(&board.list_on_court_ids().await), 8);
}

#[sqlx::test]
async fn refill_refuses_a_court_whose_game_is_running(pool: PgPool) {
    let board = TestBoard::create(pool, 12, 2).await;
    board.play_round().await;

    board
        .refill_court(json!({ "courtNumber": 1 }))
        .await
        .assert_error(409, "court_occupied");
}

#[sqlx::test]
async fn refill_replans_the_planned_rounds(pool: PgPool) {
    let board = TestBoard::create(pool, 12, 2).await;
    board
        .score_game(&board.play_round().await["games"][0])
        .await;
    let planned_round = board.plan_rounds(2).await;

    board
        .refill_court(json!({ "courtNumber": 1 }))
        .await
        .assert_status_success();

    let rounds = board.get_rounds().await;
    assert_eq!(
        rounds
            .iter()
            .map(|round| round["number"].clone())
            .collect::<Vec<_>>(),
        [1, 1, 2, 3]
    );
    assert_ne!(rounds[2]["id"], planned_round["id"]);
}

#[sqlx::test]
async fn evening_of_refills_keeps_game_counts_close(pool: PgPool) {
    let board = TestBoard::create(pool, 11, 2).await;
    board.play_round().await;

    for court_index in [0, 1].repeat(8) {
        let rounds = board.get_rounds().await;
        let mut games = rounds
            .iter()
            .flat_map(|round| round["games"].as_array().unwrap());
        let game = games
            .rfind(|game| game["courtNumber"] == court_index + 1)
            .unwrap();
        board
            .refill_court(json!({ "courtNumber": court_index + 1, "finishedGameId": game["id"] }))
            .await
            .assert_status_success();
    }

    let player_ids: Vec<Uuid> = board
        .get_rounds()
        .await
        .iter()
        .flat_map(list_player_ids)
        .collect();
    let game_counts = board
        .attendee_ids
        .iter()
        .map(|id| player_ids.iter().filter(|other| *other == id).count());
    assert!(game_counts.clone().max().unwrap() - game_counts.min().unwrap() <= 2);
}

#[sqlx::test]
async fn substitute_takes_the_outgoing_players_slot(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let round = board.play_round().await;
    let resting_id = board.list_resting_ids(&round)[0];

    substitute_player(&board, &round["games"][0], resting_id)
        .await
        .assert_status_success();

    assert_eq!(list_player_ids(&board.get_rounds().await[0])[0], resting_id);
}

#[sqlx::test]
async fn refuses_a_substitute_who_is_on_another_court(pool: PgPool) {
    let board = TestBoard::create(pool, 8, 2).await;
    let round = board.play_round().await;

    let response = substitute_player(
        &board,
        &round["games"][0],
        list_game_player_ids(&round["games"][1])[0],
    )
    .await;

    response.assert_error(409, "player_unavailable");
}

#[sqlx::test]
async fn refuses_a_substitute_in_a_scored_game(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let round = board.play_round().await;
    board.score_game(&round["games"][0]).await;

    let response = substitute_player(
        &board,
        &round["games"][0],
        board.list_resting_ids(&round)[0],
    )
    .await;

    response.assert_error(409, "lineup_changed");
}
