use serde_json::{Value, json};
use sqlx::PgPool;

use crate::payment::helpers::{
    add_guest, create_pro_club, get_arrears, get_payment, remove_member, set_due_settings,
};
use crate::support::{ResponseExt, TestClub};

/// A club whose only member, the owner, owes ¥1,000 for January 2027.
async fn create_club_with_dues(pool: PgPool) -> TestClub {
    let club = create_pro_club(pool).await;
    set_due_settings(&club, 1000, false).await;
    club
}

async fn get_dues(club: &TestClub, month: &str) -> Value {
    let response = club
        .owner
        .get(&club.build_path(&format!("/dues?month={month}")))
        .await;
    response.expect_json()["dues"].clone()
}

async fn get_amounts(club: &TestClub, month: &str) -> Vec<i64> {
    let dues = get_dues(club, month).await;
    dues.as_array()
        .unwrap()
        .iter()
        .map(|due| due["amount"].as_i64().unwrap())
        .collect()
}

async fn mark_owner(club: &TestClub, month: &str, is_paid: bool) {
    let request =
        json!({ "month": month, "membershipIds": [club.owner.membership_id], "isPaid": is_paid });
    club.owner
        .patch(&club.build_path("/dues"), request)
        .await
        .assert_status_success();
}

async fn set_owner_exemption(club: &TestClub, is_exempt: bool) {
    let path = club.build_path(&format!("/due-exemptions/{}", club.owner.membership_id));
    club.owner
        .put(&path, json!({ "isExempt": is_exempt }))
        .await
        .assert_status_success();
}

async fn run_jobs_at(club: &TestClub, tokyo_time: &str) {
    club.owner.app.set_time(tokyo_time);
    club.owner.app.run_jobs().await;
}

async fn get_owner_fee(club: &TestClub, date: &str) -> Value {
    let session = club.create_session(json!({ "date": date })).await;
    session
        .set_reply(club.owner.membership_id, "attending")
        .await;
    get_payment(&session, club.owner.membership_id).await["amount"].clone()
}

#[sqlx::test]
async fn setting_an_amount_bills_current_members_for_this_month(pool: PgPool) {
    let club = create_pro_club(pool).await;
    club.add_name_only_member("Aoi", "female").await;
    remove_member(&club, club.add_name_only_member("Former", "male").await).await;
    add_guest(&club.create_session(json!({})).await).await;

    set_due_settings(&club, 1000, false).await;

    assert_eq!(get_amounts(&club, "2027-01").await, [1000, 1000]);
}

#[sqlx::test]
async fn bills_a_month_from_midnight_in_the_clubs_time_zone(pool: PgPool) {
    let club = create_club_with_dues(pool).await;

    run_jobs_at(&club, "2027-01-31 23:30").await;
    assert!(get_amounts(&club, "2027-02").await.is_empty());

    run_jobs_at(&club, "2027-02-01 00:00").await;
    assert_eq!(get_amounts(&club, "2027-02").await, [1000]);
}

#[sqlx::test]
async fn a_later_run_keeps_paid_dues(pool: PgPool) {
    let club = create_club_with_dues(pool).await;
    mark_owner(&club, "2027-01", true).await;

    run_jobs_at(&club, "2027-01-09 00:00").await;

    let dues = get_dues(&club, "2027-01").await;
    assert_eq!(dues.as_array().unwrap().len(), 1);
    assert_eq!(dues[0]["isPaid"], true);
}

#[sqlx::test]
async fn bills_a_member_who_joins_during_the_month(pool: PgPool) {
    let club = create_club_with_dues(pool).await;
    club.add_member("Aoi").await;

    club.owner.app.run_jobs().await;

    assert_eq!(get_amounts(&club, "2027-01").await, [1000, 1000]);
}

#[sqlx::test]
async fn a_payment_can_be_undone(pool: PgPool) {
    let club = create_club_with_dues(pool).await;
    mark_owner(&club, "2027-01", true).await;

    mark_owner(&club, "2027-01", false).await;

    assert_eq!(get_arrears(&club).await["totalAmount"], 1000);
}

#[sqlx::test]
async fn a_changed_amount_updates_only_this_months_unpaid_dues(pool: PgPool) {
    let club = create_club_with_dues(pool).await;
    club.add_name_only_member("Aoi", "female").await;
    run_jobs_at(&club, "2027-02-01 00:00").await;
    mark_owner(&club, "2027-02", true).await;

    set_due_settings(&club, 1500, false).await;

    assert_eq!(get_amounts(&club, "2027-01").await, [1000]);
    assert_eq!(get_amounts(&club, "2027-02").await, [1500, 1000]);
}

#[sqlx::test]
async fn turning_dues_off_deletes_this_months_unpaid_dues(pool: PgPool) {
    let club = create_club_with_dues(pool).await;

    set_due_settings(&club, 0, false).await;
    club.owner.app.run_jobs().await;

    assert!(get_amounts(&club, "2027-01").await.is_empty());
}

#[sqlx::test]
async fn an_exempt_member_is_not_billed_from_this_month(pool: PgPool) {
    let club = create_club_with_dues(pool).await;

    set_owner_exemption(&club, true).await;
    run_jobs_at(&club, "2027-02-01 00:00").await;

    assert_eq!(get_arrears(&club).await["totalAmount"], 0);
}

#[sqlx::test]
async fn an_exemption_keeps_paid_dues(pool: PgPool) {
    let club = create_club_with_dues(pool).await;
    mark_owner(&club, "2027-01", true).await;

    set_owner_exemption(&club, true).await;

    assert_eq!(get_amounts(&club, "2027-01").await, [1000]);
}

#[sqlx::test]
async fn ending_an_exemption_bills_this_month(pool: PgPool) {
    let club = create_club_with_dues(pool).await;
    set_owner_exemption(&club, true).await;

    set_owner_exemption(&club, false).await;

    assert_eq!(get_amounts(&club, "2027-01").await, [1000]);
}

#[sqlx::test]
async fn a_lapse_stops_new_dues_and_keeps_existing_ones(pool: PgPool) {
    let club = create_club_with_dues(pool).await;

    club.owner.expire_pro().await;
    run_jobs_at(&club, "2027-02-01 00:00").await;

    club.owner.grant_pro().await;
    assert_eq!(get_amounts(&club, "2027-01").await, [1000]);
    assert!(get_amounts(&club, "2027-02").await.is_empty());
}

#[sqlx::test]
async fn members_pay_session_fees_beside_dues_by_default(pool: PgPool) {
    let club = create_club_with_dues(pool).await;

    assert_eq!(get_owner_fee(&club, "2027-01-10").await, 600);
}

#[sqlx::test]
async fn dues_replace_members_fees_from_the_first_billed_month(pool: PgPool) {
    let club = create_pro_club(pool).await;

    set_due_settings(&club, 1000, true).await;

    assert_eq!(get_owner_fee(&club, "2026-12-31").await, 600);
    assert_eq!(get_owner_fee(&club, "2027-01-10").await, 0);
    assert_eq!(get_owner_fee(&club, "2027-02-10").await, 0);
}

#[sqlx::test]
async fn dues_do_not_replace_a_visitors_fee(pool: PgPool) {
    let club = create_pro_club(pool).await;
    set_due_settings(&club, 1000, true).await;
    let session = club.create_session(json!({})).await;

    let guest_id = add_guest(&session).await;

    assert_eq!(get_payment(&session, guest_id).await["amount"], 600);
}

#[sqlx::test]
async fn session_fees_resume_in_the_month_after_a_lapse(pool: PgPool) {
    let club = create_pro_club(pool).await;
    set_due_settings(&club, 1000, true).await;

    club.owner.expire_pro().await;

    assert_eq!(get_owner_fee(&club, "2027-01-31").await, 0);
    assert_eq!(get_owner_fee(&club, "2027-02-01").await, 600);
}

#[sqlx::test]
async fn refuses_a_malformed_month(pool: PgPool) {
    let club = create_pro_club(pool).await;

    for month in ["2027-13", "2027", "-9999-01", "2027-01-01"] {
        let response = club
            .owner
            .get(&club.build_path(&format!("/dues?month={month}")))
            .await;
        response.assert_error(400, "invalid_request");
    }
}
