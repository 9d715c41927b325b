use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{ResponseExt, TestApp, TestClub, TestMember, TestSession, TestUser, get_id};

impl TestApp {
    /// A public club in Tokyo, at 35.68 N, 139.77 E.
    pub async fn create_public_club(&self) -> TestClub {
        let club = self.create_club().await;
        club.update(json!({ "isPublic": true, "latitude": 35.68, "longitude": 139.77, "prefecture": "tokyo" })).await;
        club
    }

    pub async fn create_public_session(&self, overrides: Value) -> TestSession {
        self.create_public_club()
            .await
            .create_session(overrides)
            .await
    }
}

impl TestClub {
    pub async fn update(&self, changes: Value) {
        self.owner
            .patch(&self.build_path(""), changes)
            .await
            .assert_status_success();
    }
}

impl TestUser {
    pub async fn search_listings(&self, area: Value) -> Vec<Value> {
        let result = self.post("/listings/search", area).await.expect_json();
        result["items"].as_array().unwrap().clone()
    }

    pub async fn search_tokyo(&self) -> Vec<Value> {
        self.search_listings(json!({ "prefecture": "tokyo" })).await
    }

    pub async fn apply_to(&self, session: &TestSession) -> TestResponse {
        self.post(&session.build_path("/applications"), json!({}))
            .await
    }
}

impl TestSession {
    /// A new user named "Visitor", with a pending application.
    pub async fn add_applicant(&self) -> TestMember {
        let user = self.club.owner.app.create_user("Visitor").await;
        let membership_id = get_id(&user.apply_to(self).await.expect_json()["membershipId"]);
        TestMember {
            user,
            membership_id,
        }
    }

    pub async fn add_approved_visitor(&self) -> TestMember {
        let visitor = self.add_applicant().await;
        self.review_application(&visitor, "approve")
            .await
            .assert_status_success();
        visitor
    }

    pub async fn add_rejected_visitor(&self) -> TestMember {
        let visitor = self.add_applicant().await;
        self.review_application(&visitor, "reject")
            .await
            .assert_status_success();
        visitor
    }

    /// The owner sends `decision`: `approve` or `reject`.
    pub async fn review_application(&self, applicant: &TestMember, decision: &str) -> TestResponse {
        let path = self.build_path(&format!(
            "/applications/{}/{decision}",
            applicant.membership_id
        ));
        self.club.owner.post(&path, json!({})).await
    }

    pub async fn list_applications(&self) -> Value {
        self.club
            .owner
            .get(&self.build_path("/applications"))
            .await
            .expect_json()
    }

    /// Plays one game among the four attendees, which team A wins 21-15, and returns its id.
    pub async fn play_game(&self) -> Uuid {
        let game_id = self.start_round().await[0];
        let score = json!({ "scoreA": 21, "scoreB": 15 });
        self.club
            .owner
            .put(&format!("/games/{game_id}/score"), score)
            .await
            .assert_status_success();
        game_id
    }
}
