use serde_json::json;
use sqlx::PgPool;

use super::{TestBoard, list_player_ids};
use crate::support::ResponseExt;

#[sqlx::test]
async fn player_on_a_break_is_not_picked(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let absent_id = board.attendee_ids[0];
    board
        .set_availability(absent_id, json!({ "isOnBreak": true }))
        .await
        .assert_status_success();

    board.plan_rounds(3).await;

    assert!(
        board
            .get_rounds()
            .await
            .iter()
            .all(|round| board.list_resting_ids(round) == [absent_id])
    );
}

#[sqlx::test]
async fn planned_rounds_are_fifteen_minutes_apart_for_late_and_early_players(pool: PgPool) {
    let board = TestBoard::create(pool, 8, 2).await;
    let window = json!({ "arrivalTime": "19:15", "departureTime": "19:45" });
    board
        .set_availability(board.attendee_ids[0], window)
        .await
        .assert_status_success();

    board.plan_rounds(4).await;

    let rounds = board.get_rounds().await;
    let is_playing: Vec<bool> = rounds
        .iter()
        .map(|round| list_player_ids(round).contains(&board.attendee_ids[0]))
        .collect();
    assert_eq!(is_playing, [false, true, true, false]);
}

#[sqlx::test]
async fn plan_ends_when_too_few_players_remain(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    board
        .set_availability(board.attendee_ids[0], json!({ "departureTime": "19:30" }))
        .await
        .assert_status_success();

    board.plan_rounds(6).await;

    assert_eq!(board.get_rounds().await.len(), 2);
}

#[sqlx::test]
async fn refuses_a_departure_before_the_arrival(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;

    let response = board
        .set_availability(
            board.attendee_ids[0],
            json!({ "arrivalTime": "20:00", "departureTime": "19:30" }),
        )
        .await;

    response.assert_field_error("departureTime", "before_arrival");
}

#[sqlx::test]
async fn player_who_declines_is_flagged_and_blocks_the_start(pool: PgPool) {
    let board = TestBoard::create(pool, 5, 1).await;
    let round = board.plan_rounds(1).await;
    let declining_id = list_player_ids(&round)[0];

    board.session.set_reply(declining_id, "absent").await;

    let expected = json!([{ "membershipId": declining_id, "reason": "notAttending" }]);
    assert_eq!(board.get_rounds().await[0]["unavailablePlayers"], expected);
    board
        .start_round(&round, json!({}))
        .await
        .assert_error(409, "player_unavailable");
}

#[sqlx::test]
async fn new_attendee_makes_the_plan_stale(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    assert_eq!(board.plan_rounds(1).await["isStale"], false);

    board.session.add_attendees(1).await;

    assert_eq!(board.get_rounds().await[0]["isStale"], true);
}

#[sqlx::test]
async fn late_arrival_plays_in_their_first_round(pool: PgPool) {
    let board = TestBoard::create(pool, 9, 1).await;
    board
        .set_availability(board.attendee_ids[0], json!({ "arrivalTime": "19:30" }))
        .await
        .assert_status_success();
    board.play_round().await;
    board.play_round().await;
    board.app.set_time("2027-01-10 19:30");

    let round = board.plan_rounds(1).await;

    assert!(list_player_ids(&round).contains(&board.attendee_ids[0]));
}
