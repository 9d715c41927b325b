use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::Duplicate;
use crate::payment::helpers::{
    create_closed_session, find_entry, get_arrears, get_counts, get_payment, post_action,
    set_due_settings,
};
use crate::support::ResponseExt;

/// Both entries owe ¥1,000 for January 2027.
async fn create_duplicate_with_dues(pool: PgPool) -> Duplicate {
    let duplicate = Duplicate::create(pool).await;
    duplicate.club.enable_organiser_tools().await;
    set_due_settings(&duplicate.club, 1000, false).await;
    duplicate
}

async fn mark_dues_paid(Duplicate { club, .. }: &Duplicate, membership_ids: &[Uuid]) {
    let request = json!({ "month": "2027-01", "membershipIds": membership_ids, "isPaid": true });
    club.owner
        .patch(&club.build_path("/dues"), request)
        .await
        .assert_status_success();
}

async fn get_kept_due(Duplicate { club, member, .. }: &Duplicate) -> Value {
    let dues = club
        .owner
        .get(&club.build_path("/dues"))
        .await
        .expect_json();
    find_entry(&dues["dues"], member.membership_id)
}

#[sqlx::test]
async fn paid_row_outranks_unpaid_row_of_same_session(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let owner = &duplicate.club.owner;
    let session = duplicate.club.create_session(json!({})).await;
    session.set_reply(duplicate.name_only_id, "attending").await;
    owner
        .post(&session.build_path("/payments/mark-all-paid"), json!({}))
        .await
        .assert_status_success();
    session
        .set_reply(duplicate.member.membership_id, "attending")
        .await;
    owner
        .post(&session.build_path("/close"), json!({}))
        .await
        .assert_status_success();

    duplicate.merge_entries().await.assert_status_success();

    let payments = owner
        .get(&session.build_path("/payments"))
        .await
        .expect_json();
    assert_eq!(
        (&payments["paidCount"], &payments["unpaidCount"]),
        (&json!(1), &json!(0))
    );
}

#[sqlx::test]
async fn adds_up_two_paid_rows_of_same_session(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let kept_id = duplicate.member.membership_id;
    let session = create_closed_session(
        &duplicate.club,
        "2027-01-10",
        &[kept_id, duplicate.name_only_id],
    )
    .await;
    post_action(&session, "payments/mark-all-paid", json!({})).await;

    duplicate.merge_entries().await.assert_status_success();

    assert_eq!(get_counts(&session).await, [1, 0]);
    assert_eq!(get_payment(&session, kept_id).await["amount"], 1200);
}

#[sqlx::test]
async fn two_unpaid_dues_of_same_month_are_owed_once(pool: PgPool) {
    let duplicate = create_duplicate_with_dues(pool).await;

    duplicate.merge_entries().await.assert_status_success();

    let debtors = &get_arrears(&duplicate.club).await["members"];
    assert_eq!(
        find_entry(debtors, duplicate.member.membership_id)["totalAmount"],
        1000
    );
    assert_eq!(find_entry(debtors, duplicate.name_only_id), Value::Null);
}

#[sqlx::test]
async fn paid_due_outranks_unpaid_due_of_same_month(pool: PgPool) {
    let duplicate = create_duplicate_with_dues(pool).await;
    mark_dues_paid(&duplicate, &[duplicate.name_only_id]).await;

    duplicate.merge_entries().await.assert_status_success();

    let debtors = &get_arrears(&duplicate.club).await["members"];
    assert_eq!(
        find_entry(debtors, duplicate.member.membership_id),
        Value::Null
    );
    assert_eq!(get_kept_due(&duplicate).await["amount"], 1000);
}

#[sqlx::test]
async fn adds_up_two_paid_dues_of_same_month(pool: PgPool) {
    let duplicate = create_duplicate_with_dues(pool).await;
    mark_dues_paid(
        &duplicate,
        &[duplicate.name_only_id, duplicate.member.membership_id],
    )
    .await;

    duplicate.merge_entries().await.assert_status_success();

    assert_eq!(get_kept_due(&duplicate).await["amount"], 2000);
}
