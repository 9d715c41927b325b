use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{TestBoard, build_queued_body, build_round_path, list_player_ids, swap_players};
use crate::support::{ResponseExt, TestApp, get_id};

async fn put_lineup(board: &TestBoard, round: &Value, body: Value) -> TestResponse {
    board
        .owner
        .put(&build_round_path(round, "/lineup"), body)
        .await
}

#[sqlx::test]
async fn swap_with_a_resting_player_is_stored(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let round = board.plan_rounds(1).await;
    let swapped = swap_players(
        &round,
        list_player_ids(&round)[0],
        board.list_resting_ids(&round)[0],
    );

    put_lineup(&board, &round, build_queued_body(&swapped, 0))
        .await
        .assert_status_success();

    assert_eq!(
        list_player_ids(&board.get_rounds().await[0]),
        list_player_ids(&swapped)
    );
}

#[sqlx::test]
async fn refuses_a_lineup_with_a_player_on_two_courts(pool: PgPool) {
    let board = TestBoard::create(pool, 8, 2).await;
    let mut round = board.plan_rounds(1).await;
    round["games"][0]["membershipIds"][0] = round["games"][1]["membershipIds"][0].clone();

    put_lineup(&board, &round, build_queued_body(&round, 0))
        .await
        .assert_error(422, "invalid_lineup");
}

#[sqlx::test]
async fn refuses_a_swap_in_a_started_round(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    let round = board.play_round().await;

    put_lineup(&board, &round, build_queued_body(&round, 0))
        .await
        .assert_error(409, "round_started");
}

#[sqlx::test]
async fn replayed_swap_does_not_undo_a_later_one(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    let round = board.plan_rounds(1).await;
    let ids = list_player_ids(&round);
    let first_body = build_queued_body(&swap_players(&round, ids[0], ids[2]), 0);
    put_lineup(&board, &round, first_body.clone())
        .await
        .assert_status_success();
    put_lineup(&board, &round, build_queued_body(&round, 0))
        .await
        .assert_status_success();

    put_lineup(&board, &round, first_body)
        .await
        .assert_status_success();

    assert_eq!(list_player_ids(&board.get_rounds().await[0]), ids);
}

#[sqlx::test]
async fn older_queued_swap_does_not_overwrite_another_organisers_newer_one(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    let admin = board.session.club.add_admin().await;
    let round = board.plan_rounds(1).await;
    let ids = list_player_ids(&round);
    put_lineup(&board, &round, build_queued_body(&round, 0))
        .await
        .assert_status_success();

    let older_body = build_queued_body(&swap_players(&round, ids[0], ids[2]), 60_000);
    admin
        .put(&build_round_path(&round, "/lineup"), older_body)
        .await
        .assert_status_success();

    assert_eq!(list_player_ids(&board.get_rounds().await[0]), ids);
}

#[sqlx::test]
async fn queued_start_is_recorded_with_its_lineup_after_a_decline_and_a_close(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let round = board.plan_rounds(1).await;
    let played = swap_players(
        &round,
        list_player_ids(&round)[0],
        board.list_resting_ids(&round)[0],
    );
    board
        .session
        .set_reply(list_player_ids(&played)[1], "absent")
        .await;
    board
        .owner
        .post(&board.session.build_path("/close"), json!({}))
        .await
        .assert_status_success();

    board
        .start_round(&round, build_queued_body(&played, 60_000))
        .await
        .assert_status_success();

    assert_eq!(board.list_on_court_ids().await, list_player_ids(&played));
}

#[sqlx::test]
async fn queued_start_restores_a_replanned_round_ahead_of_the_new_plan(pool: PgPool) {
    let board = TestBoard::create(pool, 8, 2).await;
    let round = board.plan_rounds(1).await;
    board.regenerate_round(&round).await.assert_status_success();

    board
        .start_round(&round, build_queued_body(&round, 60_000))
        .await
        .assert_status_success();

    let rounds = board.get_rounds().await;
    assert_eq!(
        (&rounds[0]["id"], &rounds[0]["isStarted"]),
        (&round["id"], &json!(true))
    );
    assert_eq!(rounds[1]["number"], 2);
}

#[sqlx::test]
async fn old_queued_start_becomes_history_and_takes_no_court(pool: PgPool) {
    let board = TestBoard::create(pool, 8, 2).await;
    let offline_round = board.plan_rounds(1).await;
    board
        .regenerate_round(&offline_round)
        .await
        .assert_status_success();
    let online_round = board.play_round().await;

    board
        .start_round(&offline_round, build_queued_body(&offline_round, 60_000))
        .await
        .assert_status_success();

    assert_eq!(
        board.list_on_court_ids().await,
        list_player_ids(&online_round)
    );
}

#[sqlx::test]
async fn queued_starts_keep_their_order_when_a_delay_inverts_their_ages(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    board.plan_rounds(2).await;
    let planned = board.get_rounds().await;

    board
        .start_round(&planned[0], build_queued_body(&planned[0], 1_000))
        .await
        .assert_status_success();
    board
        .start_round(&planned[1], build_queued_body(&planned[1], 3_000))
        .await
        .assert_status_success();

    assert_eq!(board.get_rounds().await[1]["id"], planned[1]["id"]);
}

#[sqlx::test]
async fn discarded_round_is_deleted_once_no_queue_can_name_it(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    let round = board.plan_rounds(1).await;
    board.regenerate_round(&round).await.assert_status_success();
    board.app.set_time("2027-04-11 19:00");

    board.app.run_jobs().await;

    let owner = board.app.sign_in(&board.owner.email).await;
    owner
        .post(
            &build_round_path(&round, "/start"),
            build_queued_body(&round, 0),
        )
        .await
        .assert_error(404, "not_found");
}

#[sqlx::test]
async fn queued_start_is_recorded_after_a_merge_discards_its_round(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let round = board.plan_rounds(1).await;
    let planned_ids = list_player_ids(&round);
    let played = swap_players(&round, planned_ids[0], board.list_resting_ids(&round)[0]);
    let merge = json!({ "keptId": planned_ids[0], "retiredId": planned_ids[1] });
    board
        .owner
        .post(&board.session.club.build_path("/merges"), merge)
        .await
        .assert_status_success();

    board
        .start_round(&round, build_queued_body(&played, 60_000))
        .await
        .assert_status_success();

    let mut expected_ids = list_player_ids(&played);
    expected_ids[1] = planned_ids[0];
    assert_eq!(board.list_on_court_ids().await, expected_ids);
}

#[sqlx::test]
async fn round_that_a_queued_score_started_takes_its_other_scores(pool: PgPool) {
    let board = TestBoard::create(pool, 8, 2).await;
    let games = &board.plan_rounds(1).await["games"];
    let request = json!({ "scoreA": 21, "scoreB": 15, "membershipIds": games[0]["membershipIds"] });
    board
        .owner
        .submit_score(get_id(&games[0]["id"]), request)
        .await
        .assert_status_success();

    board.score_game(&games[1]).await;

    assert_eq!(board.get_rounds().await[0]["games"][1]["status"], "final");
}

#[sqlx::test]
async fn restored_round_makes_the_new_plan_stale(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let round = board.plan_rounds(1).await;
    board.regenerate_round(&round).await.assert_status_success();

    board
        .start_round(&round, build_queued_body(&round, 60_000))
        .await
        .assert_status_success();

    assert_eq!(board.get_rounds().await[1]["isStale"], true);
}

#[sqlx::test]
async fn queued_start_of_the_current_plan_keeps_the_later_rounds_valid(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let round = board.plan_rounds(2).await;

    board
        .start_round(&round, build_queued_body(&round, 0))
        .await
        .assert_status_success();

    assert_eq!(board.get_rounds().await[1]["isStale"], false);
}

#[sqlx::test]
async fn late_score_uses_the_ratings_at_its_arrival(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let late_game_id = court.start_game().await;
    court.play_game(21, 15).await;

    court
        .score_game(late_game_id, 21, 15)
        .await
        .assert_status_success();

    // 1520 against 1480: E = 0.557, so the late game moves each player by 18 instead of 20.
    assert_eq!(court.get_ratings().await, [1538, 1538, 1462, 1462]);
}
