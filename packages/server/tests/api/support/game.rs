use axum_test::TestResponse;
use chrono::TimeDelta;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ResponseExt, TestApp, TestClub, TestSession, TestUser, get_id};

/// A one-court session at 19:00, attended by the owner and three name-only members.
pub struct TestCourt {
    pub session: TestSession,
    /// The owner is first.
    pub players: [Uuid; 4],
}

impl TestApp {
    pub async fn create_court(&self) -> TestCourt {
        self.create_club().await.create_court(json!({})).await
    }
}

impl TestClub {
    pub async fn create_court(&self, mut session_overrides: Value) -> TestCourt {
        session_overrides["courtCount"] = json!(1);
        let session = self.create_session(session_overrides).await;
        session
            .set_reply(self.owner.membership_id, "attending")
            .await;
        let others = session.add_attendees(3).await;
        let players = [self.owner.membership_id, others[0], others[1], others[2]];
        self.owner.app.set_time("2027-01-10 19:00");
        TestCourt { session, players }
    }

    pub async fn hide_ratings(&self) {
        self.owner
            .patch(&self.build_path(""), json!({ "hideRatings": true }))
            .await
            .assert_status_success();
    }
}

impl TestUser {
    pub async fn submit_score(&self, game_id: Uuid, request: Value) -> TestResponse {
        self.put(&format!("/games/{game_id}/score"), request).await
    }
}

impl TestCourt {
    pub fn get_owner(&self) -> &TestUser {
        &self.session.club.owner
    }

    /// Starts the next round a minute later, and returns its game.
    pub async fn start_game(&self) -> Uuid {
        self.get_owner()
            .app
            .fakes
            .clock
            .advance(TimeDelta::minutes(1));
        self.session.start_round().await[0]
    }

    /// The owner scores `game_id` with `players` as its line-up.
    pub async fn score_game(&self, game_id: Uuid, score_a: i32, score_b: i32) -> TestResponse {
        let request =
            json!({ "scoreA": score_a, "scoreB": score_b, "membershipIds": self.players });
        self.get_owner().submit_score(game_id, request).await
    }

    pub async fn play_game(&self, score_a: i32, score_b: i32) -> Uuid {
        self.play_lineup(self.players, score_a, score_b).await
    }

    pub async fn play_lineup(&self, lineup: [Uuid; 4], score_a: i32, score_b: i32) -> Uuid {
        let game_id = self.start_game().await;
        let request = json!({ "scoreA": score_a, "scoreB": score_b, "membershipIds": lineup });
        self.get_owner()
            .submit_score(game_id, request)
            .await
            .assert_status_success();
        game_id
    }

    pub async fn void_game(&self, game_id: Uuid) -> TestResponse {
        self.get_owner()
            .post(&format!("/games/{game_id}/void"), json!({}))
            .await
    }

    pub async fn get_game(&self, game_id: Uuid) -> Value {
        self.get_owner()
            .get(&format!("/games/{game_id}"))
            .await
            .expect_json()
    }

    /// The roster's `field` for each of `players`.
    pub async fn get_roster_values(&self, field: &str) -> [i64; 4] {
        let path = self.session.club.build_path("/members");
        let members = self.get_owner().get(&path).await.expect_json();
        self.players.map(|membership_id| {
            let mut entries = members.as_array().unwrap().iter();
            let member = entries.find(|member| get_id(&member["id"]) == membership_id);
            member.unwrap()[field].as_i64().unwrap()
        })
    }

    pub async fn get_ratings(&self) -> [i64; 4] {
        self.get_roster_values("rating").await
    }
}

/// The value at the JSON `pointer` of each element of `array`.
pub fn collect_values(array: &Value, pointer: &str) -> Value {
    let elements = array.as_array().unwrap().iter();
    elements
        .map(|element| element.pointer(pointer).cloned().unwrap_or_default())
        .collect()
}
