use serde_json::json;
use sqlx::PgPool;

use super::helpers::{
    create_attended_session, get_counts, get_payment, get_payments, post_action, update_payment,
};
use crate::support::{ResponseExt, TestApp};

#[sqlx::test]
async fn a_payment_defaults_to_cash(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;

    update_payment(&session, member_id, json!({ "isPaid": true })).await;

    assert_eq!(get_payment(&session, member_id).await["method"], "cash");
}

#[sqlx::test]
async fn undoing_a_payment_clears_its_method(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(
        &session,
        member_id,
        json!({ "isPaid": true, "method": "paypay" }),
    )
    .await;

    update_payment(&session, member_id, json!({ "isPaid": false })).await;

    let payment = get_payment(&session, member_id).await;
    assert_eq!(payment["isPaid"], false);
    assert!(payment["method"].is_null());
}

#[sqlx::test]
async fn correcting_a_paid_amount_keeps_it_paid(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(
        &session,
        member_id,
        json!({ "isPaid": true, "method": "paypay" }),
    )
    .await;

    update_payment(&session, member_id, json!({ "amount": 500 })).await;

    let payment = get_payment(&session, member_id).await;
    assert_eq!(payment["amount"], 500);
    assert_eq!(payment["isPaid"], true);
    assert_eq!(payment["method"], "paypay");
}

#[sqlx::test]
async fn a_waived_fee_is_neither_paid_nor_unpaid(pool: PgPool) {
    let (session, [waived_id, _]) = create_attended_session(pool).await;

    update_payment(&session, waived_id, json!({ "amount": 0 })).await;

    assert_eq!(get_counts(&session).await, [0, 1]);
}

#[sqlx::test]
async fn refuses_an_amount_outside_the_limits(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    let path = session.build_path(&format!("/payments/{member_id}"));

    for (amount, expected_code) in [
        (json!(-1), "too_small"),
        (json!(100_001), "too_large"),
        (json!(1.5), "invalid"),
    ] {
        let response = session
            .club
            .owner
            .patch(&path, json!({ "amount": amount }))
            .await;
        response.assert_field_error("amount", expected_code);
    }
}

#[sqlx::test]
async fn mark_all_paid_marks_every_unpaid_row(pool: PgPool) {
    let (session, _) = create_attended_session::<6>(pool).await;
    post_action(&session, "close", json!({})).await;

    post_action(&session, "payments/mark-all-paid", json!({})).await;

    assert_eq!(get_counts(&session).await, [6, 0]);
}

#[sqlx::test]
async fn mark_all_paid_keeps_the_method_of_a_paid_row(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(
        &session,
        member_id,
        json!({ "isPaid": true, "method": "paypay" }),
    )
    .await;

    post_action(&session, "payments/mark-all-paid", json!({})).await;

    assert_eq!(get_payment(&session, member_id).await["method"], "paypay");
}

#[sqlx::test]
async fn mark_all_paid_skips_an_attendee_who_was_not_on_screen(pool: PgPool) {
    let (session, [shown_id, late_id]) = create_attended_session(pool).await;

    post_action(
        &session,
        "payments/mark-all-paid",
        json!({ "membershipIds": [shown_id] }),
    )
    .await;

    assert_eq!(get_payment(&session, shown_id).await["isPaid"], true);
    assert_eq!(get_payment(&session, late_id).await["isPaid"], false);
}

#[sqlx::test]
async fn undoing_mark_all_paid_keeps_earlier_payments(pool: PgPool) {
    let (session, [earlier_id, marked_id]) = create_attended_session(pool).await;
    update_payment(&session, earlier_id, json!({ "isPaid": true })).await;
    let request = json!({ "membershipIds": [marked_id] });
    post_action(&session, "payments/mark-all-paid", request.clone()).await;

    post_action(&session, "payments/mark-all-unpaid", request).await;

    assert_eq!(get_payment(&session, earlier_id).await["isPaid"], true);
    assert_eq!(get_payment(&session, marked_id).await["isPaid"], false);
}

#[sqlx::test]
async fn refuses_a_member_of_another_club(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    let other_id = session
        .club
        .owner
        .app
        .create_club()
        .await
        .owner
        .membership_id;
    let request = json!({ "membershipIds": [member_id, other_id] });

    let response = session
        .club
        .owner
        .post(&session.build_path("/payments/mark-all-paid"), request)
        .await;

    response.assert_error(404, "member_not_found");
    assert_eq!(get_counts(&session).await, [0, 1]);
}

#[sqlx::test]
async fn a_member_sees_only_their_own_fee(pool: PgPool) {
    let (session, [other_id]) = create_attended_session(pool).await;
    update_payment(&session, other_id, json!({ "isPaid": true })).await;
    let member = session.club.add_member("Aoi").await;
    session.set_reply(member.membership_id, "attending").await;

    let body = member
        .get(&session.build_path("/payments"))
        .await
        .expect_json();

    assert_eq!(body["payments"].as_array().unwrap().len(), 1);
    assert_eq!(body["payments"][0]["player"]["displayName"], "Aoi");
    assert_eq!(body["paidCount"], 0);
}

#[sqlx::test]
async fn a_member_cannot_mark_their_own_fee(pool: PgPool) {
    let (session, []) = create_attended_session(pool).await;
    let member = session.club.add_member("Aoi").await;
    let path = session.build_path(&format!("/payments/{}", member.membership_id));

    let response = member.patch(&path, json!({ "isPaid": true })).await;

    response.assert_error(403, "organiser_required");
}

#[sqlx::test]
async fn the_fee_panel_carries_the_payment_instructions(pool: PgPool) {
    let (session, []) = create_attended_session(pool).await;
    let club = &session.club;
    let request = json!({ "paymentInstructions": " PayPay ID: hanewa " });

    club.owner
        .put(&club.build_path("/payment-settings"), request)
        .await
        .assert_status_success();

    assert_eq!(
        get_payments(&session).await["paymentInstructions"],
        "PayPay ID: hanewa"
    );
}

#[sqlx::test]
async fn refuses_payment_instructions_over_the_limit(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let request = json!({ "paymentInstructions": "あ".repeat(1001) });

    let response = club
        .owner
        .put(&club.build_path("/payment-settings"), request)
        .await;

    response.assert_field_error("paymentInstructions", "too_long");
}
