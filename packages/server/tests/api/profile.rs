use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestSession, TestUser, collect_values};

async fn get_card(viewer: &TestUser, membership_id: Uuid) -> Value {
    viewer
        .get(&format!("/members/{membership_id}"))
        .await
        .expect_json()
}

/// A session of four name-only members, whose ids are returned with it.
async fn create_attended_session(pool: PgPool) -> (TestSession, Vec<Uuid>) {
    let session = TestApp::new(pool).create_public_session(json!({})).await;
    let membership_ids = session.add_attendees(4).await;
    (session, membership_ids)
}

/// The cards of a 21-15 game's players, winners first.
async fn get_cards_after_game(pool: PgPool) -> Vec<Value> {
    let (session, membership_ids) = create_attended_session(pool).await;
    session.play_game().await;
    let mut cards = Vec::new();
    for membership_id in membership_ids {
        cards.push(get_card(&session.club.owner, membership_id).await);
    }
    cards.sort_by_key(|card| card["winCount"] == 0);
    cards
}

#[sqlx::test]
async fn a_game_is_shown_from_the_side_of_the_player(pool: PgPool) {
    let cards = get_cards_after_game(pool).await;

    let game = &cards[3]["recentGames"][0];
    assert_eq!(
        [
            &game["pointsFor"],
            &game["pointsAgainst"],
            &game["ratingDelta"]
        ],
        [15, 21, -20]
    );
    assert_eq!(game["partnerName"], cards[2]["player"]["displayName"]);
    assert!(
        game["opponentNames"]
            .as_array()
            .unwrap()
            .contains(&cards[0]["player"]["displayName"])
    );
}

#[sqlx::test]
async fn tied_players_share_a_rank(pool: PgPool) {
    let cards = get_cards_after_game(pool).await;

    let ranks: Vec<_> = cards
        .iter()
        .map(|card| card["standing"]["rank"].clone())
        .collect();
    assert_eq!(ranks, [1, 1, 3, 3]);
}

#[sqlx::test]
async fn a_member_without_games_has_a_rating_but_no_rank(pool: PgPool) {
    let owner = TestApp::new(pool).create_club().await.owner;

    let card = get_card(&owner, owner.membership_id).await;

    assert_eq!(
        card["standing"],
        json!({ "rating": 1500, "tier": "gold", "rank": null, "nextTier": null })
    );
}

#[sqlx::test]
async fn a_voided_game_is_not_shown(pool: PgPool) {
    let (session, membership_ids) = create_attended_session(pool).await;
    let game_id = session.play_game().await;

    session
        .club
        .owner
        .post(&format!("/games/{game_id}/void"), json!({}))
        .await
        .assert_status_success();

    assert_eq!(
        get_card(&session.club.owner, membership_ids[0]).await["recentGames"],
        json!([])
    );
}

#[sqlx::test]
async fn lists_the_last_five_final_games_newest_first(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    for points_against in 1..=6 {
        court.play_game(21, points_against).await;
    }
    let voided_id = court.play_game(21, 7).await;
    court.void_game(voided_id).await.assert_status_success();
    court.start_game().await;

    let card = get_card(court.get_owner(), court.players[0]).await;

    assert_eq!(
        collect_values(&card["recentGames"], "/pointsAgainst"),
        json!([6, 5, 4, 3, 2])
    );
}

#[sqlx::test]
async fn a_corrected_winner_moves_the_win_to_the_other_team(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let game_id = court.play_game(21, 15).await;

    court
        .score_game(game_id, 15, 21)
        .await
        .assert_status_success();

    let (owner, [first_id, _, third_id, _]) = (court.get_owner(), court.players);
    assert_eq!(get_card(owner, first_id).await["winCount"], 0);
    assert_eq!(get_card(owner, third_id).await["winCount"], 1);
}

#[sqlx::test]
async fn a_void_removes_the_win(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    court.play_game(21, 15).await;
    let game_id = court.play_game(21, 15).await;

    court.void_game(game_id).await.assert_status_success();

    let card = get_card(court.get_owner(), court.players[0]).await;
    assert_eq!(card["winCount"], 1);
}

#[sqlx::test]
async fn a_merge_adds_up_the_wins_of_both_entries(pool: PgPool) {
    let court = TestApp::new(pool).create_court().await;
    let (club, [kept_id, second_id, third_id, fourth_id]) = (&court.session.club, court.players);
    let retired_id = club.add_name_only_member("Duplicate", "male").await;
    court.play_game(21, 15).await;
    let lineup = [retired_id, second_id, third_id, fourth_id];
    court.play_lineup(lineup, 21, 15).await;

    let request = json!({ "keptId": kept_id, "retiredId": retired_id });
    let response = club.owner.post(&club.build_path("/merges"), request).await;

    response.assert_status_success();
    assert_eq!(get_card(&club.owner, kept_id).await["winCount"], 2);
}

#[sqlx::test]
async fn hidden_ratings_remove_the_standing_and_the_deltas(pool: PgPool) {
    let (session, membership_ids) = create_attended_session(pool).await;
    session.play_game().await;

    session.club.update(json!({ "hideRatings": true })).await;

    let card = get_card(&session.club.owner, membership_ids[0]).await;
    assert!(card["standing"].is_null());
    assert_eq!(
        card["recentGames"][0].get("ratingDelta"),
        Some(&Value::Null)
    );
}

#[sqlx::test]
async fn the_distance_to_the_next_tier_is_on_the_own_card_of_a_pro_user_only(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let other_id = club.add_name_only_member("Other", "male").await;

    club.owner.grant_pro().await;

    let own_card = get_card(&club.owner, club.owner.membership_id).await;
    assert_eq!(own_card["standing"]["nextTier"]["remainingPoints"], 100);
    assert!(get_card(&club.owner, other_id).await["standing"]["nextTier"].is_null());
}

#[sqlx::test]
async fn own_cards_include_a_visited_club_only_after_a_game(pool: PgPool) {
    let session = TestApp::new(pool).create_public_session(json!({})).await;
    let visitor = session.add_approved_visitor().await;
    session.add_attendees(3).await;
    assert_eq!(
        visitor.get("/me/member-cards").await.expect_json(),
        json!([])
    );

    session.play_game().await;

    assert_eq!(
        visitor.get("/me/member-cards").await.expect_json()[0]["gamesPlayed"],
        1
    );
}

#[sqlx::test]
async fn a_user_of_another_club_cannot_read_a_card(pool: PgPool) {
    let app = TestApp::new(pool);
    let (club, other_club) = (app.create_club().await, app.create_club().await);

    let response = other_club
        .owner
        .get(&format!("/members/{}", club.owner.membership_id))
        .await;

    response.assert_error(404, "member_not_found");
}

#[sqlx::test]
async fn a_member_reads_the_card_of_an_applicant_only_after_approval(pool: PgPool) {
    let session = TestApp::new(pool).create_public_session(json!({})).await;
    let member = session.club.add_member("Member").await;
    let applicant = session.add_applicant().await;
    let path = format!("/members/{}", applicant.membership_id);
    member
        .get(&path)
        .await
        .assert_error(404, "member_not_found");

    session
        .review_application(&applicant, "approve")
        .await
        .assert_status_success();

    member.get(&path).await.assert_status_success();
}
