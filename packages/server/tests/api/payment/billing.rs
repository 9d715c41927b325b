use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    add_guest, create_attended_session, get_counts, get_payment, post_action, remove_member,
    update_payment, update_session,
};
use crate::support::{TestApp, TestSession};

async fn count_rows(session: &TestSession) -> i64 {
    sqlx::query_scalar("SELECT count(*) FROM payments")
        .fetch_one(&session.club.owner.app.state.pool)
        .await
        .unwrap()
}

#[sqlx::test]
async fn counts_an_attendee_without_a_row_as_unpaid(pool: PgPool) {
    let (session, [_, _]) = create_attended_session(pool).await;

    assert_eq!(count_rows(&session).await, 0);
    assert_eq!(get_counts(&session).await, [0, 2]);
}

#[sqlx::test]
async fn closing_creates_an_unpaid_row_for_each_attendee_who_has_none(pool: PgPool) {
    let (session, [paid_id, _, absent_id]) = create_attended_session(pool).await;
    update_payment(&session, paid_id, json!({ "isPaid": true })).await;
    session.set_reply(absent_id, "absent").await;

    post_action(&session, "close", json!({})).await;

    assert_eq!(count_rows(&session).await, 2);
    assert_eq!(get_counts(&session).await, [1, 1]);
}

#[sqlx::test]
async fn does_not_bill_the_waitlist(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let session = club.create_session(json!({ "capacity": 4 })).await;
    session.add_attendees(5).await;

    post_action(&session, "close", json!({})).await;

    assert_eq!(get_counts(&session).await, [0, 4]);
}

#[sqlx::test]
async fn closing_again_deletes_the_unpaid_row_of_a_no_show(pool: PgPool) {
    let (session, [no_show_id]) = create_attended_session(pool).await;
    post_action(&session, "close", json!({})).await;
    post_action(&session, "reopen", json!({})).await;
    session.set_reply(no_show_id, "absent").await;

    post_action(&session, "close", json!({})).await;

    assert_eq!(count_rows(&session).await, 0);
}

#[sqlx::test]
async fn cancelling_deletes_unpaid_rows_and_keeps_paid_ones(pool: PgPool) {
    let (session, [paid_id, unpaid_id, _]) = create_attended_session(pool).await;
    update_payment(&session, paid_id, json!({ "isPaid": true })).await;
    update_payment(&session, unpaid_id, json!({ "amount": 300 })).await;

    post_action(&session, "cancel", json!({})).await;

    assert_eq!(count_rows(&session).await, 1);
    assert_eq!(get_counts(&session).await, [1, 0]);
}

#[sqlx::test]
async fn keeps_a_paid_row_after_its_member_declines(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(&session, member_id, json!({ "isPaid": true })).await;

    session.set_reply(member_id, "absent").await;
    post_action(&session, "close", json!({})).await;

    assert_eq!(get_payment(&session, member_id).await["isPaid"], true);
}

#[sqlx::test]
async fn keeps_a_paid_row_after_its_member_is_removed(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(&session, member_id, json!({ "isPaid": true })).await;

    remove_member(&session.club, member_id).await;

    assert_eq!(get_payment(&session, member_id).await["isPaid"], true);
}

#[sqlx::test]
async fn a_changed_fee_updates_unpaid_rows(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    post_action(&session, "close", json!({})).await;
    post_action(&session, "reopen", json!({})).await;

    update_session(&session, json!({ "fee": 800 })).await;

    assert_eq!(get_payment(&session, member_id).await["amount"], 800);
}

#[sqlx::test]
async fn a_changed_fee_keeps_paid_and_custom_amounts(pool: PgPool) {
    let (session, [paid_id, custom_id]) = create_attended_session(pool).await;
    update_payment(&session, paid_id, json!({ "isPaid": true })).await;
    update_payment(&session, custom_id, json!({ "amount": 300 })).await;

    update_session(&session, json!({ "fee": 800 })).await;

    assert_eq!(get_payment(&session, paid_id).await["amount"], 600);
    assert_eq!(get_payment(&session, custom_id).await["amount"], 300);
}

#[sqlx::test]
async fn an_amount_restored_to_the_fee_follows_the_fee_again(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(&session, member_id, json!({ "amount": 300 })).await;
    update_payment(&session, member_id, json!({ "amount": 600 })).await;

    update_session(&session, json!({ "fee": 800 })).await;

    assert_eq!(get_payment(&session, member_id).await["amount"], 800);
}

#[sqlx::test]
async fn only_visitors_pay_the_visitor_fee(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    let guest_id = add_guest(&session).await;

    update_session(&session, json!({ "visitorFee": 900 })).await;

    assert_eq!(get_payment(&session, guest_id).await["amount"], 900);
    assert_eq!(get_payment(&session, member_id).await["amount"], 600);
}

#[sqlx::test]
async fn visitors_pay_the_ordinary_fee_without_a_visitor_fee(pool: PgPool) {
    let (session, []) = create_attended_session(pool).await;

    let guest_id = add_guest(&session).await;

    assert_eq!(get_payment(&session, guest_id).await["amount"], 600);
}
