use std::ops::Deref;

use serde_json::{Value, json};
use uuid::Uuid;

use super::{ResponseExt, TestApp, TestUser, get_id};

#[derive(Clone)]
pub struct TestClub {
    pub id: Uuid,
    pub invite_code: String,
    pub owner: TestMember,
}

/// A user, with their entry in one club.
#[derive(Clone)]
pub struct TestMember {
    pub user: TestUser,
    pub membership_id: Uuid,
}

#[derive(Clone)]
pub struct TestSession {
    pub id: Uuid,
    pub club: TestClub,
}

impl Deref for TestMember {
    type Target = TestUser;

    fn deref(&self) -> &TestUser {
        &self.user
    }
}

impl TestApp {
    /// The private club "Sunday Shuttle", with a new user as its owner.
    pub async fn create_club(&self) -> TestClub {
        let user = self.create_user("Owner").await;
        let club = user
            .post(
                "/clubs",
                json!({ "name": "Sunday Shuttle", "isPublic": false }),
            )
            .await
            .expect_json();
        let id = get_id(&club["id"]);
        TestClub {
            id,
            invite_code: club["inviteCode"].as_str().unwrap().to_owned(),
            owner: find_member(user, id).await,
        }
    }
}

impl TestClub {
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/clubs/{}{suffix}", self.id)
    }

    pub async fn add_member(&self, display_name: &str) -> TestMember {
        self.join(self.owner.app.create_user(display_name).await)
            .await
    }

    pub async fn add_admin(&self) -> TestMember {
        let admin = self.add_member("Admin").await;
        let path = self.build_path(&format!("/members/{}/role", admin.membership_id));
        self.owner
            .put(&path, json!({ "role": "admin" }))
            .await
            .assert_status_success();
        admin
    }

    pub async fn join(&self, user: TestUser) -> TestMember {
        user.post("/clubs/join", json!({ "inviteCode": self.invite_code }))
            .await
            .assert_status_success();
        find_member(user, self.id).await
    }

    /// Returns the membership id.
    pub async fn add_name_only_member(&self, display_name: &str, gender: &str) -> Uuid {
        let request = json!({ "displayName": display_name, "gender": gender });
        get_id(
            &self
                .owner
                .post(&self.build_path("/members"), request)
                .await
                .expect_json()["id"],
        )
    }

    /// Gives the owner PRO, and makes this their PRO club.
    pub async fn enable_organiser_tools(&self) {
        self.owner.grant_pro().await;
        self.owner
            .patch("/me", json!({ "proClubId": self.id }))
            .await
            .assert_status_success();
    }

    /// Sunday 2027-01-10, 19:00 to 21:00, on 2 courts for ¥600, with the fields of `overrides`.
    pub async fn create_session(&self, overrides: Value) -> TestSession {
        let mut request = json!({
            "date": "2027-01-10", "startTime": "19:00", "endTime": "21:00",
            "venue": "Central Gym", "courtCount": 2, "fee": 600,
        });
        request
            .as_object_mut()
            .unwrap()
            .extend(overrides.as_object().unwrap().clone());
        let session = self
            .owner
            .post(&self.build_path("/sessions"), request)
            .await
            .expect_json();
        TestSession {
            id: get_id(&session["id"]),
            club: self.clone(),
        }
    }
}

impl TestSession {
    pub fn build_path(&self, suffix: &str) -> String {
        format!("/sessions/{}{suffix}", self.id)
    }

    /// The owner replies for `membership_id`.
    pub async fn set_reply(&self, membership_id: Uuid, state: &str) {
        let path = self.build_path(&format!("/replies/{membership_id}"));
        self.club
            .owner
            .put(&path, json!({ "state": state }))
            .await
            .assert_status_success();
    }

    /// The entry of `membership_id` in `replies`, or null.
    pub async fn get_reply(&self, membership_id: Uuid) -> Value {
        let session = self
            .club
            .owner
            .get(&self.build_path(""))
            .await
            .expect_json();
        let mut replies = session["replies"].as_array().unwrap().iter();
        replies
            .find(|reply| get_id(&reply["membershipId"]) == membership_id)
            .cloned()
            .unwrap_or_default()
    }

    /// Adds `count` name-only members who reply "attending", and returns their membership ids.
    pub async fn add_attendees(&self, count: usize) -> Vec<Uuid> {
        let mut membership_ids = Vec::new();
        for number in 1..=count {
            let membership_id = self
                .club
                .add_name_only_member(&format!("Player {number}"), "unspecified")
                .await;
            self.set_reply(membership_id, "attending").await;
            membership_ids.push(membership_id);
        }
        membership_ids
    }

    /// Generates and starts a round, and returns its game ids.
    pub async fn start_round(&self) -> Vec<Uuid> {
        let owner = &self.club.owner;
        let round = owner
            .post(&self.build_path("/rounds"), json!({}))
            .await
            .expect_json();
        owner
            .post(
                &format!("/rounds/{}/start", get_id(&round["id"])),
                json!({}),
            )
            .await
            .assert_status_success();
        round["games"]
            .as_array()
            .unwrap()
            .iter()
            .map(|game| get_id(&game["id"]))
            .collect()
    }
}

async fn find_member(user: TestUser, club_id: Uuid) -> TestMember {
    let members = user
        .get(&format!("/clubs/{club_id}/members"))
        .await
        .expect_json();
    let entry = members
        .as_array()
        .unwrap()
        .iter()
        .find(|member| member["userId"] == json!(user.id));
    TestMember {
        membership_id: get_id(&entry.unwrap()["id"]),
        user,
    }
}
