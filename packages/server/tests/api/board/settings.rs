use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{TestBoard, list_player_ids};
use crate::support::ResponseExt;

async fn set_rule(board: &TestBoard, first_id: Uuid, second_id: Uuid, kind: &str) -> TestResponse {
    let path = board
        .session
        .club
        .build_path(&format!("/pair-rules/{first_id}/{second_id}"));
    board.owner.put(&path, json!({ "kind": kind })).await
}

async fn list_rules(board: &TestBoard) -> Vec<Value> {
    let rules = board
        .owner
        .get(&board.session.club.build_path("/pair-rules"))
        .await
        .expect_json();
    rules.as_array().unwrap().clone()
}

async fn update_settings(board: &TestBoard, body: Value) -> TestResponse {
    board
        .owner
        .patch(&board.session.build_path("/board"), body)
        .await
}

#[sqlx::test]
async fn court_count_can_change_mid_session(pool: PgPool) {
    let board = TestBoard::create(pool, 12, 2).await;
    board.play_round().await;

    board
        .owner
        .patch(&board.session.build_path(""), json!({ "courtCount": 3 }))
        .await
        .assert_status_success();

    assert_eq!(list_player_ids(&board.plan_rounds(1).await).len(), 12);
}

#[sqlx::test]
async fn gender_split_mode_gives_mens_and_womens_doubles(pool: PgPool) {
    let board = TestBoard::create(pool, 0, 2).await;
    for gender in ["male", "female"].repeat(4) {
        let membership_id = board
            .session
            .club
            .add_name_only_member("Player", gender)
            .await;
        board.session.set_reply(membership_id, "attending").await;
    }
    update_settings(&board, json!({ "mode": "genderSplit" }))
        .await
        .assert_status_success();

    let round = board.plan_rounds(1).await;

    let mut events = [0, 1].map(|index| round["games"][index]["event"].as_str().unwrap());
    events.sort();
    assert_eq!(events, ["MD", "WD"]);
}

#[sqlx::test]
async fn priority_needs_the_organiser_tools(pool: PgPool) {
    let board = TestBoard::create(pool, 0, 1).await;

    update_settings(&board, json!({ "priority": "variety" }))
        .await
        .assert_error(403, "pro_required");
}

#[sqlx::test]
async fn priority_pauses_during_a_lapse_and_returns_with_a_renewal(pool: PgPool) {
    let board = TestBoard::create(pool, 0, 1).await;
    board.session.club.enable_organiser_tools().await;
    update_settings(&board, json!({ "priority": "variety" }))
        .await
        .assert_status_success();

    board.owner.expire_pro().await;
    let lapsed = board.get_board().await;
    board.owner.grant_pro().await;

    assert_eq!(lapsed["priority"], "balanced");
    assert_eq!(board.get_board().await["priority"], "variety");
}

#[sqlx::test]
async fn pair_has_one_rule_whichever_way_it_is_named(pool: PgPool) {
    let board = TestBoard::create(pool, 2, 1).await;
    let ids = &board.attendee_ids;
    set_rule(&board, ids[0], ids[1], "prefer")
        .await
        .assert_status_success();

    set_rule(&board, ids[1], ids[0], "avoid")
        .await
        .assert_status_success();

    let rules = list_rules(&board).await;
    assert_eq!((rules.len(), &rules[0]["kind"]), (1, &json!("avoid")));
}

#[sqlx::test]
async fn deletes_a_pair_rule(pool: PgPool) {
    let board = TestBoard::create(pool, 2, 1).await;
    let ids = &board.attendee_ids;
    set_rule(&board, ids[0], ids[1], "prefer")
        .await
        .assert_status_success();

    let path = board
        .session
        .club
        .build_path(&format!("/pair-rules/{}/{}", ids[1], ids[0]));
    board.owner.delete(&path).await.assert_status_success();

    assert!(list_rules(&board).await.is_empty());
}

#[sqlx::test]
async fn refuses_a_rule_with_a_member_of_another_club(pool: PgPool) {
    let board = TestBoard::create(pool, 1, 1).await;
    let outsider_id = board.app.create_club().await.owner.membership_id;

    set_rule(&board, board.attendee_ids[0], outsider_id, "avoid")
        .await
        .assert_error(404, "member_not_found");
}

#[sqlx::test]
async fn refuses_a_rule_of_one_member(pool: PgPool) {
    let board = TestBoard::create(pool, 1, 1).await;

    set_rule(
        &board,
        board.attendee_ids[0],
        board.attendee_ids[0],
        "avoid",
    )
    .await
    .assert_error(422, "invalid_pair");
}

#[sqlx::test]
async fn refuses_a_round_when_avoid_pairs_leave_no_legal_game(pool: PgPool) {
    let board = TestBoard::create(pool, 4, 1).await;
    for &other_id in &board.attendee_ids[1..] {
        set_rule(&board, board.attendee_ids[0], other_id, "avoid")
            .await
            .assert_status_success();
    }

    board
        .request_plan(1)
        .await
        .assert_error(409, "avoid_pairs_conflict");
}
