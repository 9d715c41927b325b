use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::{
    TestBoard, build_queued_body, build_round_path, count_distinct, list_player_ids, swap_players,
};

#[sqlx::test]
async fn simultaneous_generating_gives_everyone_the_same_round(pool: PgPool) {
    let board = TestBoard::create(pool, 9, 2).await;

    let rounds = join_all((0..6).map(|_| board.plan_rounds(1))).await;

    assert!(rounds.iter().all(|round| round["id"] == rounds[0]["id"]));
    assert_eq!(board.get_rounds().await.len(), 1);
}

#[sqlx::test]
async fn simultaneous_regenerating_leaves_one_planned_round(pool: PgPool) {
    let board = TestBoard::create(pool, 9, 2).await;
    let round = board.plan_rounds(1).await;

    join_all((0..6).map(|_| board.regenerate_round(&round))).await;

    assert_eq!(board.get_rounds().await.len(), 1);
}

#[sqlx::test]
async fn simultaneous_swaps_of_one_resting_player_put_them_on_one_court(pool: PgPool) {
    let board = TestBoard::create(pool, 9, 2).await;
    let admin = board.session.club.add_admin().await;
    let round = board.plan_rounds(1).await;
    let (ids, resting_id) = (list_player_ids(&round), board.list_resting_ids(&round)[0]);
    let swaps = [ids[0], ids[4]].map(|id| swap_players(&round, id, resting_id));
    let path = build_round_path(&round, "/lineup");

    tokio::join!(
        board.owner.put(&path, build_queued_body(&swaps[0], 0)),
        admin.put(&path, build_queued_body(&swaps[1], 0))
    );

    let stored_ids = list_player_ids(&board.get_rounds().await[0]);
    assert!(swaps.iter().any(|swap| list_player_ids(swap) == stored_ids));
}

#[sqlx::test]
async fn simultaneous_starts_start_one_round_once(pool: PgPool) {
    let board = TestBoard::create(pool, 9, 2).await;
    let round = board.plan_rounds(2).await;

    let responses = join_all((0..6).map(|_| board.start_round(&round, json!({})))).await;

    assert!(
        responses
            .iter()
            .all(|response| response.status_code().is_success())
    );
    let started: Vec<_> = board
        .get_rounds()
        .await
        .iter()
        .map(|round| round["isStarted"].clone())
        .collect();
    assert_eq!(started, [true, false]);
}

#[sqlx::test]
async fn simultaneous_refills_of_two_courts_share_no_player(pool: PgPool) {
    let board = TestBoard::create(pool, 10, 2).await;
    let round = board.play_round().await;
    let bodies = [0, 1, 0, 1].map(
        |index| json!({ "courtNumber": index + 1, "finishedGameId": round["games"][index]["id"] }),
    );

    join_all(bodies.map(|body| board.refill_court(body))).await;

    assert_eq!(board.get_rounds().await.len(), 3);
    assert_eq!(count_distinct(&board.list_on_court_ids().await), 8);
}
