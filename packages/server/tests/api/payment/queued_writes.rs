use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::{
    create_attended_session, get_counts, get_payment, post_action, update_payment,
};

const MINUTE_MS: i64 = 60_000;

#[sqlx::test]
async fn applies_a_write_id_once(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    let write = json!({ "isPaid": true, "writeId": Uuid::new_v4() });
    update_payment(&session, member_id, write.clone()).await;
    update_payment(&session, member_id, json!({ "isPaid": false })).await;

    update_payment(&session, member_id, write).await;

    assert_eq!(get_counts(&session).await, [0, 1]);
}

#[sqlx::test]
async fn a_repeated_mark_all_paid_does_not_reverse_its_undo(pool: PgPool) {
    let (session, member_ids) = create_attended_session::<2>(pool).await;
    let write = json!({ "membershipIds": member_ids, "writeId": Uuid::new_v4() });
    post_action(&session, "payments/mark-all-paid", write.clone()).await;
    post_action(
        &session,
        "payments/mark-all-unpaid",
        json!({ "membershipIds": member_ids }),
    )
    .await;

    post_action(&session, "payments/mark-all-paid", write).await;

    assert_eq!(get_counts(&session).await, [0, 2]);
}

#[sqlx::test]
async fn an_older_status_edit_loses_although_it_arrives_later(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(&session, member_id, json!({ "isPaid": true })).await;

    update_payment(
        &session,
        member_id,
        json!({ "isPaid": false, "queuedForMs": MINUTE_MS }),
    )
    .await;

    assert_eq!(get_counts(&session).await, [1, 0]);
}

#[sqlx::test]
async fn an_older_mark_all_paid_skips_rows_edited_since(pool: PgPool) {
    let (session, [edited_id, _]) = create_attended_session(pool).await;
    update_payment(&session, edited_id, json!({ "isPaid": false })).await;

    post_action(
        &session,
        "payments/mark-all-paid",
        json!({ "queuedForMs": MINUTE_MS }),
    )
    .await;

    assert_eq!(get_payment(&session, edited_id).await["isPaid"], false);
    assert_eq!(get_counts(&session).await, [1, 1]);
}

#[sqlx::test]
async fn an_older_amount_edit_loses_although_it_arrives_later(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(&session, member_id, json!({ "amount": 400 })).await;

    update_payment(
        &session,
        member_id,
        json!({ "amount": 200, "queuedForMs": MINUTE_MS }),
    )
    .await;

    assert_eq!(get_payment(&session, member_id).await["amount"], 400);
}

#[sqlx::test]
async fn an_older_payment_survives_a_newer_amount_edit(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(&session, member_id, json!({ "amount": 400 })).await;

    update_payment(
        &session,
        member_id,
        json!({ "isPaid": true, "queuedForMs": MINUTE_MS }),
    )
    .await;

    assert_eq!(get_counts(&session).await, [1, 0]);
}

#[sqlx::test]
async fn a_payment_made_before_the_close_applies_after_it(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    post_action(&session, "close", json!({})).await;

    update_payment(
        &session,
        member_id,
        json!({ "isPaid": true, "queuedForMs": MINUTE_MS }),
    )
    .await;

    assert_eq!(get_counts(&session).await, [1, 0]);
}

#[sqlx::test]
async fn records_a_payment_from_someone_who_has_since_declined(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    session.set_reply(member_id, "absent").await;

    update_payment(
        &session,
        member_id,
        json!({ "isPaid": true, "queuedForMs": MINUTE_MS }),
    )
    .await;

    assert_eq!(get_counts(&session).await, [1, 0]);
}

#[sqlx::test]
async fn mark_all_paid_records_someone_on_screen_who_has_since_declined(pool: PgPool) {
    let (session, member_ids) = create_attended_session::<2>(pool).await;
    session.set_reply(member_ids[0], "absent").await;

    let write = json!({ "membershipIds": member_ids, "queuedForMs": MINUTE_MS });
    post_action(&session, "payments/mark-all-paid", write).await;

    assert_eq!(get_counts(&session).await, [2, 0]);
}

#[sqlx::test]
async fn publishes_an_event_after_a_payment(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    let mut socket = session.club.owner.open_socket(session.id).await;
    assert_eq!(socket.receive_event().await, "ready");

    update_payment(&session, member_id, json!({ "isPaid": true })).await;

    assert_eq!(socket.receive_event().await, "payments");
}
