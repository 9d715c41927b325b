use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{
    ResponseExt, TestApp, TestCourt, collect_values, wait_until_statement_is_blocked,
};

async fn get_titles(court: &TestCourt, membership_id: Uuid) -> Value {
    let path = court
        .session
        .club
        .build_path(&format!("/members/{membership_id}/titles"));
    court.get_owner().get(&path).await.expect_json()
}

async fn get_title(court: &TestCourt, membership_id: Uuid, key: &str) -> Value {
    let collection = get_titles(court, membership_id).await;
    let mut titles = collection["titles"].as_array().unwrap().iter();
    titles.find(|title| title["key"] == key).unwrap().clone()
}

async fn has_title(court: &TestCourt, slot: usize, key: &str) -> bool {
    !get_title(court, court.players[slot], key).await["earnedAt"].is_null()
}

async fn display_title(court: &TestCourt, key: &str) -> axum_test::TestResponse {
    court
        .get_owner()
        .put("/me/displayed-title", json!({ "titleKey": key }))
        .await
}

async fn get_displayed_title(court: &TestCourt) -> Value {
    get_titles(court, court.players[0]).await["displayedTitleKey"].clone()
}

#[sqlx::test]
async fn awards_titles_with_the_score_also_to_name_only_members(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.start_game().await;

    let game = court.score_game(game_id, 21, 15).await.expect_json();

    let (winner_keys, loser_keys) = (json!(["first_game", "first_win"]), json!(["first_game"]));
    assert_eq!(
        collect_values(&game["players"], "/newTitleKeys"),
        json!([winner_keys, winner_keys, loser_keys, loser_keys]),
    );
}

#[sqlx::test]
async fn awards_each_title_once(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.play_game(21, 15).await;

    let game_id = court.play_game(21, 15).await;

    assert_eq!(
        court.get_game(game_id).await["players"][0]["newTitleKeys"],
        json!([])
    );
}

#[sqlx::test]
async fn awards_an_upset_from_the_team_means_before_the_game(pool: PgPool) {
    let court = TestApp::new(pool.clone()).create_court().await;
    sqlx::query("UPDATE memberships SET starting_rating = 1800, rating = 1800 WHERE id = $1")
        .bind(court.players[0])
        .execute(&pool)
        .await
        .unwrap();

    court.play_game(15, 21).await;

    assert!(has_title(&court, 3, "first_upset").await);
}

#[sqlx::test]
async fn moves_a_title_to_the_other_team_when_the_winner_is_corrected(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.play_game(21, 15).await;

    court
        .score_game(game_id, 15, 21)
        .await
        .assert_status_success();

    assert!(!has_title(&court, 0, "first_win").await);
    assert!(has_title(&court, 2, "first_win").await);
}

#[sqlx::test]
async fn withdraws_a_streak_when_one_of_its_games_is_voided(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let first_game_id = court.play_game(21, 15).await;
    court.play_game(21, 15).await;
    court.play_game(21, 15).await;
    assert!(has_title(&court, 0, "win_streak_3").await);

    court.void_game(first_game_id).await.assert_status_success();

    assert!(!has_title(&court, 0, "win_streak_3").await);
}

#[sqlx::test]
async fn keeps_a_title_that_another_game_still_earns(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let first_game_id = court.play_game(21, 15).await;
    court.play_game(21, 15).await;

    court.void_game(first_game_id).await.assert_status_success();

    assert!(has_title(&court, 0, "first_win").await);
}

#[sqlx::test]
async fn counts_streaks_in_play_order_when_a_score_arrives_late(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.play_game(21, 15).await;
    let late_game_id = court.start_game().await;
    court.play_game(21, 15).await;
    court.play_game(21, 15).await;

    court
        .score_game(late_game_id, 15, 21)
        .await
        .assert_status_success();

    assert!(!has_title(&court, 0, "win_streak_3").await);
}

/// Wins twice, then a third time a week later, which moves the first two into the checkpoint.
async fn play_streak_across_checkpoint(court: &TestCourt) -> [Uuid; 3] {
    let first_game_id = court.play_game(21, 15).await;
    let second_game_id = court.play_game(21, 15).await;
    court.get_owner().app.set_time("2027-01-17 19:00");
    [first_game_id, second_game_id, court.play_game(21, 15).await]
}

#[sqlx::test]
async fn continues_a_streak_from_the_checkpoint(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    play_streak_across_checkpoint(&court).await;

    court.play_game(21, 15).await;

    let title = get_title(&court, court.players[0], "win_streak_5").await;
    assert_eq!(title["value"], 4);
}

#[sqlx::test]
async fn withdraws_a_streak_when_a_game_after_the_checkpoint_is_voided(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let [_, _, game_id] = play_streak_across_checkpoint(&court).await;

    court.void_game(game_id).await.assert_status_success();

    let title = get_title(&court, court.players[0], "win_streak_3").await;
    assert_eq!(
        (&title["value"], &title["earnedAt"]),
        (&json!(2), &json!(null))
    );
}

#[sqlx::test]
async fn withdraws_a_streak_when_the_last_game_of_the_checkpoint_is_voided(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let [_, game_id, _] = play_streak_across_checkpoint(&court).await;

    court.void_game(game_id).await.assert_status_success();

    let title = get_title(&court, court.players[0], "win_streak_3").await;
    assert_eq!(
        (&title["value"], &title["earnedAt"]),
        (&json!(2), &json!(null))
    );
}

#[sqlx::test]
async fn a_score_does_not_read_the_games_in_the_checkpoint(pool: PgPool) {
    let court = TestApp::new(pool.clone()).create_court().await;
    let [game_id, _, _] = play_streak_across_checkpoint(&court).await;
    sqlx::query("DELETE FROM games WHERE id = $1")
        .bind(game_id)
        .execute(&pool)
        .await
        .unwrap();

    court.play_game(21, 15).await;

    let title = get_title(&court, court.players[0], "games_10").await;
    assert_eq!(title["value"], 4);
}

#[sqlx::test]
async fn reports_progress_for_visible_titles_only(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;

    court.play_game(21, 15).await;
    court.play_game(21, 15).await;

    assert_eq!(
        get_title(&court, court.players[0], "wins_10").await["value"],
        2
    );
    assert!(get_title(&court, court.players[0], "partner_wins_10").await["value"].is_null());
}

#[sqlx::test]
async fn refuses_the_titles_of_another_clubs_member(pool: PgPool) {
    let app = TestApp::new(pool);
    let (club, other_club) = (app.create_club().await, app.create_club().await);

    let suffix = format!("/members/{}/titles", other_club.owner.membership_id);
    let response = club.owner.get(&club.build_path(&suffix)).await;

    response.assert_error(404, "member_not_found");
}

#[sqlx::test]
async fn refuses_to_display_a_title_that_is_not_earned(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.get_owner().grant_pro().await;

    display_title(&court, "first_win")
        .await
        .assert_error(422, "title_not_earned");
}

#[sqlx::test]
async fn refuses_to_display_a_title_without_pro(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.play_game(21, 15).await;

    display_title(&court, "first_win")
        .await
        .assert_error(403, "pro_required");
}

#[sqlx::test]
async fn hides_the_displayed_title_until_pro_is_renewed(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.play_game(21, 15).await;
    court.get_owner().grant_pro().await;
    display_title(&court, "first_win")
        .await
        .assert_status_success();

    court.get_owner().expire_pro().await;
    assert!(get_displayed_title(&court).await.is_null());

    court.get_owner().grant_pro().await;
    assert_eq!(get_displayed_title(&court).await, "first_win");
}

#[sqlx::test]
async fn stops_displaying_a_withdrawn_title(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.play_game(21, 15).await;
    court.get_owner().grant_pro().await;
    display_title(&court, "first_win")
        .await
        .assert_status_success();

    court.void_game(game_id).await.assert_status_success();

    assert!(get_displayed_title(&court).await.is_null());
}

#[sqlx::test]
async fn withdraws_a_displayed_title_during_a_profile_change(pool: PgPool) {
    let court = TestApp::new(pool.clone()).create_court().await;
    let game_id = court.play_game(21, 15).await;
    court.get_owner().grant_pro().await;
    display_title(&court, "first_win")
        .await
        .assert_status_success();
    // A profile change has locked the user, and its trigger has not reached the memberships yet.
    let mut profile_change = pool.begin().await.unwrap();
    sqlx::query("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE")
        .bind(court.get_owner().id)
        .execute(&mut *profile_change)
        .await
        .unwrap();

    let (response, ()) = tokio::join!(court.void_game(game_id), async {
        wait_until_statement_is_blocked(&pool).await;
        sqlx::query("UPDATE users SET display_name = 'Renamed' WHERE id = $1")
            .bind(court.get_owner().id)
            .execute(&mut *profile_change)
            .await
            .unwrap();
        profile_change.commit().await.unwrap();
    });

    response.assert_status_success();
    assert!(get_displayed_title(&court).await.is_null());
}
