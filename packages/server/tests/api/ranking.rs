use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestCourt, collect_values};

async fn get_ranking(court: &TestCourt) -> Value {
    let path = court.session.club.build_path("/ranking");
    court.get_owner().get(&path).await.expect_json()
}

async fn get_standings(court: &TestCourt) -> Value {
    let path = court.session.build_path("/standings");
    court.get_owner().get(&path).await.expect_json()
}

#[sqlx::test]
async fn gives_equal_ratings_the_same_rank(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;

    court.play_game(21, 15).await;

    assert_eq!(
        collect_values(&get_ranking(&court).await, "/rank"),
        json!([1, 1, 3, 3])
    );
}

#[sqlx::test]
async fn omits_members_without_a_game(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;

    assert_eq!(get_ranking(&court).await, json!([]));
}

#[sqlx::test]
async fn omits_a_removed_member(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.play_game(21, 15).await;

    let path = court
        .session
        .club
        .build_path(&format!("/members/{}", court.players[1]));
    court
        .get_owner()
        .delete(&path)
        .await
        .assert_status_success();

    assert_eq!(
        collect_values(&get_ranking(&court).await, "/rank"),
        json!([1, 2, 2])
    );
}

#[sqlx::test]
async fn ranks_each_gender_separately(pool: PgPool) {
    let mut court = TestApp::new(pool).create_court().await;
    for slot in [2, 3] {
        let name = format!("Woman {slot}");
        court.players[slot] = court
            .session
            .club
            .add_name_only_member(&name, "female")
            .await;
    }

    court.play_game(21, 15).await;

    assert_eq!(
        collect_values(&get_ranking(&court).await, "/genderRank"),
        json!([1, 1, 1, 1])
    );
}

#[sqlx::test]
async fn reports_the_change_in_the_latest_session(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;

    court.play_game(21, 15).await;

    let deltas = collect_values(&get_ranking(&court).await, "/recentDelta");
    assert_eq!(deltas, json!([20, 20, -20, -20]));
}

#[sqlx::test]
async fn refuses_the_ranking_while_ratings_are_hidden(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    club.hide_ratings().await;

    let response = club.owner.get(&club.build_path("/ranking")).await;

    response.assert_error(403, "ratings_hidden");
}

#[sqlx::test]
async fn orders_standings_by_wins_then_point_difference(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let [first, second, third, fourth] = court.players;

    court
        .play_lineup([first, second, third, fourth], 21, 19)
        .await;
    court
        .play_lineup([first, third, second, fourth], 21, 10)
        .await;

    let standings = get_standings(&court).await;
    let expected_order = json!([first, third, second, fourth]);
    assert_eq!(
        collect_values(&standings, "/player/membershipId"),
        expected_order
    );
    assert_eq!(
        collect_values(&standings, "/pointDifference"),
        json!([13, 9, -9, -13])
    );
}

#[sqlx::test]
async fn sends_no_standings_while_ratings_are_hidden(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.play_game(21, 15).await;

    court.session.club.hide_ratings().await;

    assert_eq!(get_standings(&court).await, json!([]));
}
