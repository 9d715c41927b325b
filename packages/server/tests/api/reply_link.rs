use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{ResponseExt, TestApp, TestClub, TestSession};

/// A name-only member with a personal link, and a session for four.
struct LinkedMember {
    app: TestApp,
    club: TestClub,
    session: TestSession,
    membership_id: Uuid,
    page_path: String,
}

impl LinkedMember {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        let club = app.create_club().await;
        let session = club.create_session(json!({ "capacity": 4 })).await;
        let membership_id = club.add_name_only_member("<b>山田</b>", "male").await;
        let link = club
            .owner
            .post(&build_links_path(&club, membership_id), json!({}))
            .await
            .expect_json();
        let page_path = link["url"]
            .as_str()
            .unwrap()
            .replace("https://hanewa.test", "");
        Self {
            app,
            club,
            session,
            membership_id,
            page_path,
        }
    }

    async fn open_page(&self) -> TestResponse {
        self.app
            .server
            .get(&self.page_path)
            .add_query_param("lang", "en")
            .await
    }

    /// Posts the form and returns the page that it redirects to.
    async fn submit_form(&self, state: &str, is_confirmed: bool) -> String {
        let form =
            json!({ "session_id": self.session.id, "state": state, "is_confirmed": is_confirmed });
        let response = self
            .app
            .server
            .post(&self.page_path)
            .add_query_param("lang", "en")
            .form(&form)
            .await;
        let location = response.header("location");
        let (path, _fragment) = location.to_str().unwrap().split_once('#').unwrap();
        self.app.server.get(path).await.text()
    }

    async fn get_reply_state(&self) -> Value {
        self.session.get_reply(self.membership_id).await["state"].clone()
    }
}

fn build_links_path(club: &TestClub, membership_id: Uuid) -> String {
    club.build_path(&format!("/members/{membership_id}/reply-links"))
}

#[sqlx::test]
async fn page_shows_markup_in_name_as_text(pool: PgPool) {
    let page = LinkedMember::create(pool).await.open_page().await.text();

    assert!(page.contains("山田") && !page.contains("<b>"));
}

#[sqlx::test]
async fn page_sends_no_referrer_and_is_not_cached(pool: PgPool) {
    let response = LinkedMember::create(pool).await.open_page().await;

    response.assert_header("referrer-policy", "no-referrer");
    response.assert_header("cache-control", "no-store");
}

#[sqlx::test]
async fn page_reveals_no_other_member_or_invite_code(pool: PgPool) {
    let member = LinkedMember::create(pool).await;
    member.session.add_attendees(1).await;

    let page = member.open_page().await.text();

    assert!(!page.contains("Player 1") && !page.contains(&member.club.invite_code));
}

#[sqlx::test]
async fn opening_page_with_form_values_changes_nothing(pool: PgPool) {
    let member = LinkedMember::create(pool).await;

    let query = format!("?session_id={}&state=attending", member.session.id);
    member
        .app
        .server
        .get(&format!("{}{query}", member.page_path))
        .await
        .assert_status_ok();

    assert_eq!(member.get_reply_state().await, Value::Null);
}

#[sqlx::test]
async fn reply_to_full_session_shows_waitlist_position(pool: PgPool) {
    let member = LinkedMember::create(pool).await;
    member.session.add_attendees(5).await;

    let page = member.submit_form("attending", false).await;

    assert!(page.contains("Waitlisted #2"));
}

#[sqlx::test]
async fn declining_while_others_are_waitlisted_needs_confirmation(pool: PgPool) {
    let member = LinkedMember::create(pool).await;
    member.submit_form("attending", false).await;
    member.session.add_attendees(4).await;

    let page = member.submit_form("absent", false).await;
    assert!(page.contains("Give up my place"));
    assert_eq!(member.get_reply_state().await, "attending");

    member.submit_form("absent", true).await;
    assert_eq!(member.get_reply_state().await, "absent");
}

#[sqlx::test]
async fn reply_after_start_is_refused_with_reason(pool: PgPool) {
    let member = LinkedMember::create(pool).await;
    member.app.set_time("2027-01-10 19:00");

    let page = member.submit_form("attending", false).await;

    assert!(page.contains("nothing was changed"));
    assert_eq!(member.get_reply_state().await, Value::Null);
}

#[sqlx::test]
async fn refuses_session_of_another_club(pool: PgPool) {
    let member = LinkedMember::create(pool).await;
    let foreign_session = member
        .app
        .create_club()
        .await
        .create_session(json!({}))
        .await;

    let form = json!({ "session_id": foreign_session.id, "state": "attending" });

    member
        .app
        .server
        .post(&member.page_path)
        .form(&form)
        .await
        .assert_status_not_found();
}

#[sqlx::test]
async fn token_is_not_an_api_credential(pool: PgPool) {
    let member = LinkedMember::create(pool).await;
    let token = member.page_path.trim_start_matches("/reply/");

    member
        .app
        .server
        .get("/api/v1/clubs")
        .authorization_bearer(token)
        .await
        .assert_status_unauthorized();
}

#[sqlx::test]
async fn sharing_again_keeps_earlier_link_working(pool: PgPool) {
    let member = LinkedMember::create(pool).await;

    member
        .club
        .owner
        .post(
            &build_links_path(&member.club, member.membership_id),
            json!({}),
        )
        .await
        .assert_status_success();

    member.open_page().await.assert_status_ok();
}

#[sqlx::test]
async fn revoked_link_stops_working(pool: PgPool) {
    let member = LinkedMember::create(pool).await;

    member
        .club
        .owner
        .delete(&build_links_path(&member.club, member.membership_id))
        .await
        .assert_status_success();

    member.open_page().await.assert_status_not_found();
}

#[sqlx::test]
async fn link_stays_revoked_when_removed_member_returns(pool: PgPool) {
    let member = LinkedMember::create(pool).await;
    let club = &member.club;

    club.owner
        .delete(&club.build_path(&format!("/members/{}", member.membership_id)))
        .await
        .assert_status_success();
    club.add_name_only_member("<b>山田</b>", "male").await;

    member.open_page().await.assert_status_not_found();
}

#[sqlx::test]
async fn member_with_account_gets_no_link(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Ren").await;

    club.owner
        .post(&build_links_path(&club, member.membership_id), json!({}))
        .await
        .assert_error(409, "member_has_account");
}
