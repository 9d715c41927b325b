mod availability;
mod concurrency;
mod live_game;
mod plan;
mod queued;
mod settings;

use std::collections::HashSet;

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestMember, TestSession, get_id};

/// A session that started at 19:00, as its owner drives it.
#[derive(Clone)]
struct TestBoard {
    app: TestApp,
    session: TestSession,
    owner: TestMember,
    attendee_ids: Vec<Uuid>,
}

impl TestBoard {
    async fn create(pool: PgPool, attendee_count: usize, court_count: usize) -> Self {
        let app = TestApp::new(pool);
        let club = app.create_club().await;
        let session = club
            .create_session(json!({ "courtCount": court_count }))
            .await;
        let attendee_ids = session.add_attendees(attendee_count).await;
        app.set_time("2027-01-10 19:00");
        Self {
            app,
            session,
            owner: club.owner,
            attendee_ids,
        }
    }

    async fn get_board(&self) -> Value {
        self.owner
            .get(&self.session.build_path("/board"))
            .await
            .expect_json()
    }

    async fn get_rounds(&self) -> Vec<Value> {
        self.get_board().await["rounds"].as_array().unwrap().clone()
    }

    async fn request_plan(&self, round_count: usize) -> TestResponse {
        self.owner
            .post(
                &self.session.build_path("/rounds"),
                json!({ "roundCount": round_count }),
            )
            .await
    }

    /// Returns the next round to start.
    async fn plan_rounds(&self, round_count: usize) -> Value {
        self.request_plan(round_count).await.expect_json()
    }

    async fn start_round(&self, round: &Value, body: Value) -> TestResponse {
        self.owner
            .post(&build_round_path(round, "/start"), body)
            .await
    }

    async fn play_round(&self) -> Value {
        let round = self.plan_rounds(1).await;
        self.start_round(&round, json!({}))
            .await
            .assert_status_success();
        round
    }

    async fn regenerate_round(&self, round: &Value) -> TestResponse {
        self.owner
            .post(&build_round_path(round, "/regenerate"), json!({}))
            .await
    }

    async fn refill_court(&self, body: Value) -> TestResponse {
        self.owner
            .post(&self.session.build_path("/refills"), body)
            .await
    }

    async fn set_availability(&self, membership_id: Uuid, body: Value) -> TestResponse {
        self.owner
            .put(
                &self
                    .session
                    .build_path(&format!("/availability/{membership_id}")),
                body,
            )
            .await
    }

    async fn score_game(&self, game: &Value) {
        let path = format!("/games/{}/score", get_id(&game["id"]));
        self.owner
            .put(&path, json!({ "scoreA": 21, "scoreB": 15 }))
            .await
            .assert_status_success();
    }

    fn list_resting_ids(&self, round: &Value) -> Vec<Uuid> {
        let playing_ids = list_player_ids(round);
        self.attendee_ids
            .iter()
            .copied()
            .filter(|id| !playing_ids.contains(id))
            .collect()
    }

    /// The players of the live games that still hold their court.
    async fn list_on_court_ids(&self) -> Vec<Uuid> {
        let rounds = self.get_rounds().await;
        let games = rounds
            .iter()
            .flat_map(|round| round["games"].as_array().unwrap());
        games
            .filter(|game| game["isCurrent"] == true && game["status"] == "live")
            .flat_map(list_game_player_ids)
            .collect()
    }
}

fn build_round_path(round: &Value, suffix: &str) -> String {
    format!("/rounds/{}{suffix}", get_id(&round["id"]))
}

fn list_game_player_ids(game: &Value) -> Vec<Uuid> {
    game["membershipIds"]
        .as_array()
        .unwrap()
        .iter()
        .map(get_id)
        .collect()
}

fn list_player_ids(round: &Value) -> Vec<Uuid> {
    round["games"]
        .as_array()
        .unwrap()
        .iter()
        .flat_map(list_game_player_ids)
        .collect()
}

/// Returns `round` with the two players exchanged. Either may be resting.
fn swap_players(round: &Value, first_id: Uuid, second_id: Uuid) -> Value {
    let mut round = round.clone();
    for game in round["games"].as_array_mut().unwrap() {
        for slot in game["membershipIds"].as_array_mut().unwrap() {
            if get_id(slot) == first_id {
                *slot = json!(second_id);
            } else if get_id(slot) == second_id {
                *slot = json!(first_id);
            }
        }
    }
    round
}

/// The body of a swap or a start from the write queue.
fn build_queued_body(round: &Value, queued_for_ms: i64) -> Value {
    json!({ "games": round["games"], "writeId": Uuid::new_v4(), "queuedForMs": queued_for_ms })
}

fn count_distinct(ids: &[Uuid]) -> usize {
    ids.iter().collect::<HashSet<_>>().len()
}
