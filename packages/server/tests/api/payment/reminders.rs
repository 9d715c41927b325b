use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::helpers::{create_closed_session, create_pro_club, get_arrears};
use crate::support::{ResponseExt, TestClub, TestMember};

/// A club with the organiser tools, and a member with an account who owes it ¥600.
async fn create_debtor(pool: PgPool) -> (TestClub, TestMember) {
    let club = create_pro_club(pool).await;
    let member = club.add_member("Aoi").await;
    create_closed_session(&club, "2027-01-06", &[member.membership_id]).await;
    (club, member)
}

/// Returns `sentCount`.
async fn send_reminders(club: &TestClub, request: Value) -> u64 {
    let response = club
        .owner
        .post(&club.build_path("/payment-reminders"), request)
        .await;
    response.expect_json()["sentCount"].as_u64().unwrap()
}

#[sqlx::test]
async fn tells_a_member_their_total_in_one_push(pool: PgPool) {
    let (club, member) = create_debtor(pool).await;
    create_closed_session(&club, "2027-01-07", &[member.membership_id]).await;
    member.register_push_token().await;

    send_reminders(&club, json!({})).await;
    member.app.drain_outbox().await;

    let pushes = member.find_pushes("paymentReminder");
    assert_eq!(pushes.len(), 1);
    assert!(pushes[0].title.contains("¥1,200"));
}

#[sqlx::test]
async fn skips_members_who_owe_nothing_or_have_no_account(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let name_only_id = club.add_name_only_member("Sato", "male").await;
    create_closed_session(&club, "2027-01-06", &[name_only_id]).await;

    assert_eq!(send_reminders(&club, json!({})).await, 0);
}

#[sqlx::test]
async fn reminds_only_the_named_members(pool: PgPool) {
    let (club, member) = create_debtor(pool).await;
    create_closed_session(&club, "2027-01-07", &[club.owner.membership_id]).await;

    let sent_count =
        send_reminders(&club, json!({ "membershipIds": [member.membership_id] })).await;

    assert_eq!(sent_count, 1);
}

#[sqlx::test]
async fn sends_no_second_reminder_within_a_day(pool: PgPool) {
    let (club, member) = create_debtor(pool).await;
    send_reminders(&club, json!({})).await;

    member.app.set_time("2027-01-09 11:30");

    assert_eq!(
        get_arrears(&club).await["members"][0]["canBeReminded"],
        false
    );
    assert_eq!(send_reminders(&club, json!({})).await, 0);
}

#[sqlx::test]
async fn reminds_again_after_a_day(pool: PgPool) {
    let (club, member) = create_debtor(pool).await;
    send_reminders(&club, json!({})).await;

    member.app.set_time("2027-01-09 12:30");

    assert_eq!(
        get_arrears(&club).await["members"][0]["canBeReminded"],
        true
    );
    assert_eq!(send_reminders(&club, json!({})).await, 1);
}

#[sqlx::test]
async fn simultaneous_requests_send_one_reminder(pool: PgPool) {
    let (club, _) = create_debtor(pool).await;

    let sent_counts = join_all((0..5).map(|_| send_reminders(&club, json!({})))).await;

    assert_eq!(sent_counts.iter().sum::<u64>(), 1);
}

#[sqlx::test]
async fn a_lapse_stops_reminders_and_keeps_arrears_readable(pool: PgPool) {
    let (club, _) = create_debtor(pool).await;

    club.owner.expire_pro().await;

    let response = club
        .owner
        .post(&club.build_path("/payment-reminders"), json!({}))
        .await;
    response.assert_error(403, "pro_required");
    assert_eq!(get_arrears(&club).await["totalAmount"], 600);
}
