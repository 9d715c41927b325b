use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::helpers::{
    create_attended_session, create_closed_session, create_pro_club, find_entry, get_arrears,
    get_payment, post_action, remove_member, set_due_settings, update_payment,
};
use crate::support::{ResponseExt, TestApp, TestClub};

async fn settle_debts(club: &TestClub, membership_id: Uuid, request: Value) {
    let path = club.build_path(&format!("/arrears/{membership_id}"));
    club.owner
        .patch(&path, request)
        .await
        .assert_status_success();
}

#[sqlx::test]
async fn sums_each_members_debts_with_the_largest_first(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let aoi_id = club.add_name_only_member("Aoi", "female").await;
    let ren_id = club.add_name_only_member("Ren", "male").await;
    let later = create_closed_session(&club, "2027-01-06", &[aoi_id, ren_id]).await;
    let earlier = create_closed_session(&club, "2026-12-20", &[ren_id]).await;

    let arrears = get_arrears(&club).await;

    assert_eq!(arrears["totalAmount"], 1800);
    assert_eq!(arrears["members"][0]["totalAmount"], 1200);
    let expected_items = json!([
        { "sessionId": earlier.id, "date": "2026-12-20", "amount": 600 },
        { "sessionId": later.id, "date": "2027-01-06", "amount": 600 },
    ]);
    assert_eq!(arrears["members"][0]["items"], expected_items);
}

#[sqlx::test]
async fn an_open_session_creates_no_arrears(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;

    update_payment(&session, member_id, json!({ "amount": 300 })).await;

    assert_eq!(get_arrears(&session.club).await["members"], json!([]));
}

#[sqlx::test]
async fn a_refund_to_someone_who_declined_creates_no_debt(pool: PgPool) {
    let (session, [member_id]) = create_attended_session(pool).await;
    update_payment(&session, member_id, json!({ "isPaid": true })).await;
    session.set_reply(member_id, "absent").await;
    post_action(&session, "close", json!({})).await;

    update_payment(&session, member_id, json!({ "isPaid": false })).await;

    assert_eq!(get_arrears(&session.club).await["totalAmount"], 0);
}

#[sqlx::test]
async fn keeps_the_debts_of_a_removed_member(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member_id = club.add_name_only_member("Aoi", "female").await;
    create_closed_session(&club, "2027-01-06", &[member_id]).await;

    remove_member(&club, member_id).await;

    let entry = find_entry(&get_arrears(&club).await["members"], member_id);
    assert_eq!(entry["totalAmount"], 600);
    assert_eq!(entry["hasLeft"], true);
}

#[sqlx::test]
async fn settles_only_the_named_debts(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let owner_id = club.owner.membership_id;
    set_due_settings(&club, 1000, false).await;
    let settled = create_closed_session(&club, "2027-01-05", &[owner_id]).await;
    create_closed_session(&club, "2027-01-06", &[owner_id]).await;

    let request = json!({ "sessionIds": [settled.id], "months": ["2027-01"], "isPaid": true, "method": "paypay" });
    settle_debts(&club, owner_id, request).await;

    assert_eq!(get_arrears(&club).await["totalAmount"], 600);
    assert_eq!(get_payment(&settled, owner_id).await["method"], "paypay");
}

#[sqlx::test]
async fn undoing_a_settlement_restores_the_debts(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let owner_id = club.owner.membership_id;
    let session = create_closed_session(&club, "2027-01-06", &[owner_id]).await;
    let create_request =
        |is_paid| json!({ "sessionIds": [session.id], "months": [], "isPaid": is_paid });
    settle_debts(&club, owner_id, create_request(true)).await;

    settle_debts(&club, owner_id, create_request(false)).await;

    assert_eq!(get_arrears(&club).await["totalAmount"], 600);
}

#[sqlx::test]
async fn a_member_sees_what_they_owe_each_club(pool: PgPool) {
    let app = TestApp::new(pool);
    let (owed_club, other_club) = (app.create_club().await, app.create_club().await);
    let member = owed_club.add_member("Aoi").await;
    other_club.join(member.user.clone()).await;
    let attendee_ids = [member.membership_id, owed_club.owner.membership_id];
    create_closed_session(&owed_club, "2027-01-06", &attendee_ids).await;

    let balances = member.get("/me/balances").await.expect_json();

    assert_eq!(balances.as_array().unwrap().len(), 1);
    assert_eq!(balances[0]["clubId"], json!(owed_club.id));
    assert_eq!(balances[0]["totalAmount"], 600);
}
