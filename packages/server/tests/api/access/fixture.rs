use axum::http::Method;
use axum_test::TestResponse;
use serde_json::{Value, json};
use uuid::Uuid;

use super::rules::Caller;
use crate::support::{ResponseExt, TestApp, TestUser, get_id};

/// A public club with a session in play, and one PRO user for each kind of caller.
pub struct Fixture {
    app: TestApp,
    users: Vec<(Caller, TestUser)>,
    path_parameters: [(&'static str, Uuid); 8],
}

impl Fixture {
    pub async fn create(app: &TestApp) -> Self {
        let club = app.create_public_club().await;
        let owner = &club.owner;
        club.enable_organiser_tools().await;
        let session = club.create_session(json!({})).await;
        let attendee_ids = session.add_attendees(4).await;
        let round = owner
            .post(&session.build_path("/rounds"), json!({}))
            .await
            .expect_json();
        let round_id = get_id(&round["id"]);
        owner
            .post(&format!("/rounds/{round_id}/start"), json!({}))
            .await
            .assert_status_success();

        let member = club.add_member("Member").await;
        let organiser = club.add_admin().await;
        session.set_reply(member.membership_id, "attending").await;
        session
            .set_reply(organiser.membership_id, "attending")
            .await;

        let applicant = session.add_applicant().await;
        let visitor = session.add_approved_visitor().await;

        let users = vec![
            (Caller::Outsider, app.create_club().await.owner.user),
            (Caller::Applicant, applicant.user),
            (Caller::Visitor, visitor.user),
            (Caller::Member, member.user),
            (Caller::Organiser, organiser.user),
            (Caller::Owner, owner.user.clone()),
        ];
        for (_, user) in &users {
            user.grant_pro().await;
        }
        let path_parameters = [
            ("{clubId}", club.id),
            ("{sessionId}", session.id),
            ("{roundId}", round_id),
            ("{gameId}", get_id(&round["games"][0]["id"])),
            ("{membershipId}", attendee_ids[0]),
            ("{firstMembershipId}", attendee_ids[0]),
            ("{secondMembershipId}", attendee_ids[1]),
            ("{templateId}", Uuid::new_v4()),
        ];
        Self {
            app: app.clone(),
            users,
            path_parameters,
        }
    }

    /// Calls `route`, written as `METHOD /path/{parameter}`.
    pub async fn call_route(&self, caller: Caller, route: &str) -> TestResponse {
        let (method, template) = route.split_once(' ').unwrap();
        let path = (self.path_parameters.iter()).fold(template.to_owned(), |path, (name, id)| {
            path.replace(name, &id.to_string())
        });
        assert!(!path.contains('{'), "the fixture has no id for {path}");

        let method: Method = method.parse().unwrap();
        let request = match self.users.iter().find(|(kind, _)| *kind == caller) {
            Some((_, user)) => user.request(method, &path),
            None => self.app.server.method(method, &format!("/api/v1{path}")),
        };
        request.json(&create_body()).await
    }
}

/// Valid for the routes that check access in their service, after the body has been read.
fn create_body() -> Value {
    json!({ "state": "absent", "scoreA": 21, "scoreB": 15 })
}
