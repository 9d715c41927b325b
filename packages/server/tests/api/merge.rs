mod claims;
mod payments;

use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::membership::find_member;
use crate::support::{ResponseExt, TestApp, TestClub, TestMember, TestSession};

/// A club with one person on its roster twice: by name since 10:00, and with an account since 12:00.
struct Duplicate {
    app: TestApp,
    club: TestClub,
    name_only_id: Uuid,
    member: TestMember,
}

impl Duplicate {
    async fn create(pool: PgPool) -> Self {
        let app = TestApp::new(pool);
        app.set_time("2027-01-08 10:00");
        let club = app.create_club().await;
        let name_only_id = club.add_name_only_member("山田 太郎", "male").await;
        app.set_time("2027-01-08 12:00");
        let member = club.add_member("Taro").await;
        Self {
            app,
            club,
            name_only_id,
            member,
        }
    }

    async fn merge_entries(&self) -> TestResponse {
        merge_members(&self.club, self.member.membership_id, self.name_only_id).await
    }

    async fn submit_claim(&self) {
        let request = json!({ "claimedId": self.name_only_id });
        self.member
            .post(&self.club.build_path("/claims"), request)
            .await
            .assert_status_success();
    }

    async fn approve_claim(&self) -> TestResponse {
        let path = self
            .club
            .build_path(&format!("/claims/{}/approve", self.member.membership_id));
        self.club
            .owner
            .post(&path, json!({ "claimedId": self.name_only_id }))
            .await
    }

    async fn play_games(&self, membership_id: Uuid, game_count: usize) -> TestSession {
        let session = self.club.create_session(json!({})).await;
        session.set_reply(membership_id, "attending").await;
        session.add_attendees(3).await;
        for _ in 0..game_count {
            session.play_game().await;
        }
        session
    }

    async fn get_rating(&self, membership_id: Uuid) -> i64 {
        find_member(&self.club, membership_id).await["rating"]
            .as_i64()
            .unwrap()
    }

    async fn list_claims(&self, viewer: &TestMember) -> Value {
        viewer
            .get(&self.club.build_path("/claims"))
            .await
            .expect_json()
    }
}

async fn merge_members(club: &TestClub, kept_id: Uuid, retired_id: Uuid) -> TestResponse {
    club.owner
        .post(
            &club.build_path("/merges"),
            json!({ "keptId": kept_id, "retiredId": retired_id }),
        )
        .await
}

#[sqlx::test]
async fn rating_is_older_starting_rating_plus_deltas_of_both(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let (club, kept_id, retired_id) = (
        &duplicate.club,
        duplicate.member.membership_id,
        duplicate.name_only_id,
    );
    club.owner
        .patch(
            &club.build_path(&format!("/members/{retired_id}")),
            json!({ "startingRating": 1700 }),
        )
        .await
        .assert_status_success();
    duplicate.play_games(retired_id, 1).await;
    duplicate.play_games(kept_id, 1).await;
    let total_delta =
        duplicate.get_rating(retired_id).await - 1700 + duplicate.get_rating(kept_id).await - 1500;

    duplicate.merge_entries().await.assert_status_success();

    assert_eq!(duplicate.get_rating(kept_id).await, 1700 + total_delta);
}

#[sqlx::test]
async fn keeps_title_that_both_entries_earned_once(pool: PgPool) {
    let duplicate = Duplicate::create(pool.clone()).await;
    duplicate.play_games(duplicate.name_only_id, 1).await;
    duplicate
        .play_games(duplicate.member.membership_id, 1)
        .await;
    let list_title_keys = async |membership_ids: &[Uuid]| -> Vec<String> {
        sqlx::query_scalar(
            "SELECT DISTINCT title_key FROM title_awards WHERE membership_id = ANY ($1)",
        )
        .bind(membership_ids)
        .fetch_all(&pool)
        .await
        .unwrap()
    };
    let expected_keys =
        list_title_keys(&[duplicate.name_only_id, duplicate.member.membership_id]).await;

    duplicate.merge_entries().await.assert_status_success();

    let keys = list_title_keys(&[duplicate.member.membership_id]).await;
    assert!(!expected_keys.is_empty() && expected_keys.iter().all(|key| keys.contains(key)));
}

#[sqlx::test]
async fn newer_reply_wins_and_promotes_the_waitlist(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let session = duplicate
        .club
        .create_session(json!({ "capacity": 4 }))
        .await;
    session.set_reply(duplicate.name_only_id, "attending").await;
    let waitlisted_id = session.add_attendees(4).await[3];
    duplicate.app.set_time("2027-01-08 13:00");
    session
        .set_reply(duplicate.member.membership_id, "absent")
        .await;

    duplicate.merge_entries().await.assert_status_success();

    assert_eq!(
        session.get_reply(duplicate.member.membership_id).await["state"],
        "absent"
    );
    assert_eq!(session.get_reply(waitlisted_id).await["state"], "attending");
}

#[sqlx::test]
async fn keeps_better_waitlist_position(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let session = duplicate
        .club
        .create_session(json!({ "capacity": 4 }))
        .await;
    session.add_attendees(4).await;
    session.set_reply(duplicate.name_only_id, "attending").await;
    session.add_attendees(1).await;
    session
        .set_reply(duplicate.member.membership_id, "attending")
        .await;
    let last_id = session.add_attendees(1).await[0];

    duplicate.merge_entries().await.assert_status_success();

    assert_eq!(
        session.get_reply(duplicate.member.membership_id).await["waitPosition"],
        1
    );
    assert_eq!(session.get_reply(last_id).await["waitPosition"], 3);
}

#[sqlx::test]
async fn keeps_attendance_at_past_session_despite_newer_reply(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let session = duplicate.club.create_session(json!({})).await;
    session.set_reply(duplicate.name_only_id, "attending").await;
    duplicate.app.set_time("2027-01-08 13:00");
    session
        .set_reply(duplicate.member.membership_id, "undecided")
        .await;
    duplicate.app.set_time("2027-01-11 12:00");

    duplicate.merge_entries().await.assert_status_success();

    assert_eq!(
        session.get_reply(duplicate.member.membership_id).await["state"],
        "attending"
    );
}

#[sqlx::test]
async fn moves_pair_rules_and_prefers_those_of_kept_entry(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let club = &duplicate.club;
    let (kept_id, retired_id) = (duplicate.member.membership_id, duplicate.name_only_id);
    let sato_id = club.add_name_only_member("Sato", "male").await;
    let ito_id = club.add_name_only_member("Ito", "male").await;
    for (first_id, second_id, kind) in [
        (retired_id, kept_id, "avoid"),
        (retired_id, sato_id, "avoid"),
        (retired_id, ito_id, "avoid"),
        (kept_id, ito_id, "prefer"),
    ] {
        let path = club.build_path(&format!("/pair-rules/{first_id}/{second_id}"));
        club.owner
            .put(&path, json!({ "kind": kind }))
            .await
            .assert_status_success();
    }

    duplicate.merge_entries().await.assert_status_success();

    let rules: Vec<Value> = club.owner.get(&club.build_path("/pair-rules")).await.json();
    let find_kind = |partner_id: Uuid| {
        let rule = rules.iter().find(|rule| {
            [kept_id, partner_id]
                .iter()
                .all(|id| rule.to_string().contains(&id.to_string()))
        });
        rule.unwrap()["kind"].clone()
    };
    assert_eq!(rules.len(), 2);
    assert_eq!([sato_id, ito_id].map(find_kind), ["avoid", "prefer"]);
}

#[sqlx::test]
async fn refuses_entries_that_played_in_same_game(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({})).await;
    let player_ids = session.add_attendees(4).await;
    session.play_game().await;

    merge_members(&club, player_ids[0], player_ids[1])
        .await
        .assert_error(409, "members_share_game");
}

#[sqlx::test]
async fn merges_entries_that_share_only_a_planned_game(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({})).await;
    let player_ids = session.add_attendees(4).await;
    club.owner
        .post(&session.build_path("/rounds"), json!({}))
        .await
        .assert_status_success();

    merge_members(&club, player_ids[0], player_ids[1])
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn refuses_to_retire_entry_with_account(pool: PgPool) {
    let Duplicate {
        club,
        member,
        name_only_id,
        ..
    } = Duplicate::create(pool).await;

    merge_members(&club, name_only_id, member.membership_id)
        .await
        .assert_error(409, "member_has_account");
}

#[sqlx::test]
async fn queued_write_for_twice_merged_entry_applies_to_kept_entry(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let oldest_id = duplicate.club.add_name_only_member("山田", "male").await;
    let session = duplicate.club.create_session(json!({})).await;
    merge_members(&duplicate.club, duplicate.name_only_id, oldest_id)
        .await
        .assert_status_success();
    duplicate.merge_entries().await.assert_status_success();

    session.set_reply(oldest_id, "attending").await;

    assert_eq!(
        session.get_reply(duplicate.member.membership_id).await["state"],
        "attending"
    );
}

/// When this fails, decide what a merge does with the new table, and list it here.
#[sqlx::test]
async fn merge_accounts_for_every_table_that_references_memberships(pool: PgPool) {
    let moved_tables = [
        "event_records",
        "game_players",
        "games",
        "memberships",
        "monthly_dues",
        "pair_rules",
        "payments",
        "replies",
        "round_rests",
        "title_awards",
        "title_progress",
    ];
    let discarded_tables = ["membership_claims", "payment_reminders", "reply_links"];
    let account_only_tables = ["monthly_goals"];
    let mut expected_tables = [&moved_tables[..], &discarded_tables, &account_only_tables].concat();
    expected_tables.sort_unstable();

    let mut tables: Vec<String> = sqlx::query_scalar("SELECT DISTINCT conrelid::regclass::text FROM pg_constraint WHERE confrelid = 'memberships'::regclass")
        .fetch_all(&pool)
        .await
        .unwrap();

    tables.sort_unstable();
    assert_eq!(tables, expected_tables);
}
