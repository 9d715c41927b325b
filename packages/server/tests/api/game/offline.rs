//! Scores that arrive from a phone's queue.

use chrono::TimeDelta;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, collect_values, get_id};

#[sqlx::test]
async fn applies_a_write_id_once(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let (owner, game_id) = (court.get_owner(), court.start_game().await);
    let request = json!({ "scoreA": 21, "scoreB": 15, "writeId": Uuid::new_v4() });
    owner
        .submit_score(game_id, request.clone())
        .await
        .assert_status_success();
    let correction = json!({ "scoreA": 21, "scoreB": 18 });
    owner
        .submit_score(game_id, correction)
        .await
        .assert_status_success();

    let game = owner.submit_score(game_id, request).await.expect_json();

    assert_eq!(game["scoreB"], 18);
}

#[sqlx::test]
async fn keeps_the_newer_score_when_an_older_edit_arrives(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.play_game(21, 15).await;

    let request = json!({ "scoreA": 21, "scoreB": 5, "queuedForMs": 600_000 });
    let game = court
        .get_owner()
        .submit_score(game_id, request)
        .await
        .expect_json();

    assert_eq!(game["scoreB"], 15);
}

#[sqlx::test]
async fn applies_a_queued_edit_that_is_newer_than_the_stored_score(pool: PgPool) {
    let app = TestApp::new(pool);
    let court = app.create_court().await;
    let game_id = court.play_game(21, 15).await;
    app.fakes.clock.advance(TimeDelta::minutes(10));

    let request = json!({ "scoreA": 21, "scoreB": 5, "queuedForMs": 60_000 });
    let game = court
        .get_owner()
        .submit_score(game_id, request)
        .await
        .expect_json();

    assert_eq!(game["scoreB"], 5);
}

#[sqlx::test]
async fn records_a_score_after_the_close_although_a_player_declined(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;
    court.session.set_reply(court.players[3], "absent").await;
    let close_path = court.session.build_path("/close");
    court
        .get_owner()
        .post(&close_path, json!({}))
        .await
        .assert_status_success();

    court
        .score_game(game_id, 21, 15)
        .await
        .assert_status_success();

    assert_eq!(court.get_ratings().await, [1520, 1520, 1480, 1480]);
}

#[sqlx::test]
async fn records_a_lineup_whose_round_was_replanned(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let (owner, rounds_path) = (court.get_owner(), court.session.build_path("/rounds"));
    let replaced_round = owner.post(&rounds_path, json!({})).await.expect_json();
    let regenerate_path = format!("/rounds/{}/regenerate", get_id(&replaced_round["id"]));
    owner
        .post(&regenerate_path, json!({}))
        .await
        .assert_status_success();

    let game_id = get_id(&replaced_round["games"][0]["id"]);
    court
        .score_game(game_id, 21, 15)
        .await
        .assert_status_success();

    assert_eq!(court.get_ratings().await, [1520, 1520, 1480, 1480]);
}

#[sqlx::test]
async fn accepts_a_players_queued_score_after_they_declined(pool: PgPool) {
    let mut court = TestApp::new(pool).create_court().await;
    let member = court.session.club.add_member("Aoi").await;
    court.session.set_reply(court.players[3], "absent").await;
    court
        .session
        .set_reply(member.membership_id, "attending")
        .await;
    court.players[3] = member.membership_id;
    let game_id = court.start_game().await;
    court
        .session
        .set_reply(member.membership_id, "absent")
        .await;

    let request = json!({ "scoreA": 21, "scoreB": 15, "membershipIds": court.players });
    let response = member.submit_score(game_id, request).await;

    assert_eq!(response.expect_json()["status"], "final");
}

#[sqlx::test]
async fn keeps_the_stored_players_when_a_member_sends_another_lineup(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;
    let expected_players = collect_values(&court.get_game(game_id).await["players"], "/player");
    let member = court.session.club.add_member("Aoi").await;
    court
        .session
        .set_reply(member.membership_id, "attending")
        .await;

    let lineup = [
        member.membership_id,
        court.players[1],
        court.players[2],
        court.players[3],
    ];
    let request = json!({ "scoreA": 21, "scoreB": 15, "membershipIds": lineup });
    let game = member.submit_score(game_id, request).await.expect_json();

    assert_eq!(
        collect_values(&game["players"], "/player"),
        expected_players
    );
}

#[sqlx::test]
async fn keeps_a_substitute_when_an_organiser_sends_the_earlier_lineup(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let (owner, game_id) = (court.get_owner(), court.start_game().await);
    let earlier_ids = collect_values(
        &court.get_game(game_id).await["players"],
        "/player/membershipId",
    );
    let substitute_id = court.session.add_attendees(1).await[0];
    let substitution =
        json!({ "outgoingMembershipId": earlier_ids[0], "incomingMembershipId": substitute_id });
    owner
        .post(&format!("/games/{game_id}/substitutions"), substitution)
        .await
        .assert_status_success();

    let request = json!({ "scoreA": 21, "scoreB": 15, "membershipIds": earlier_ids });
    let game = owner.submit_score(game_id, request).await.expect_json();

    assert_eq!(
        get_id(&game["players"][0]["player"]["membershipId"]),
        substitute_id
    );
}

#[sqlx::test]
async fn refuses_another_lineup_for_a_final_game(pool: PgPool) {
    let mut court = TestApp::new(pool).create_court().await;
    let game_id = court.play_game(21, 15).await;
    court.players.swap(0, 3);

    court
        .score_game(game_id, 21, 10)
        .await
        .assert_error(409, "lineup_conflict");
}

#[sqlx::test]
async fn refuses_a_members_score_for_other_teams_of_a_final_game(pool: PgPool) {
    let mut court = TestApp::new(pool).create_court().await;
    let game_id = court.play_game(21, 15).await;
    let member = court.session.club.add_member("Aoi").await;
    court
        .session
        .set_reply(member.membership_id, "attending")
        .await;
    court.players.reverse();

    let request = json!({ "scoreA": 15, "scoreB": 21, "membershipIds": court.players });
    let response = member.submit_score(game_id, request).await;

    response.assert_error(409, "lineup_conflict");
}

#[sqlx::test]
async fn refuses_a_lineup_that_repeats_a_player(pool: PgPool) {
    let mut court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;
    court.players[3] = court.players[0];

    court
        .score_game(game_id, 21, 15)
        .await
        .assert_error(422, "invalid_lineup");
}

#[sqlx::test]
async fn refuses_a_lineup_with_a_member_of_another_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut court = app.create_court().await;
    let game_id = court.start_game().await;
    court.players[3] = app.create_club().await.owner.membership_id;

    court
        .score_game(game_id, 21, 15)
        .await
        .assert_error(404, "member_not_found");
}
