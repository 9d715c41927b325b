use serde_json::{Value, json};
use sqlx::PgPool;

use super::Duplicate;
use crate::membership::find_member;
use crate::support::ResponseExt;

#[sqlx::test]
async fn approved_claim_leaves_one_entry_with_12_games_and_600_yen_owing(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let Duplicate {
        club,
        member,
        name_only_id,
        ..
    } = &duplicate;
    let session = duplicate.play_games(*name_only_id, 12).await;
    club.owner
        .post(&session.build_path("/close"), json!({}))
        .await
        .assert_status_success();
    let expected_rating = duplicate.get_rating(*name_only_id).await;

    duplicate.submit_claim().await;
    duplicate.approve_claim().await.assert_status_success();

    let entry = find_member(club, member.membership_id).await;
    assert_eq!(
        (&entry["gamesPlayed"], &entry["rating"]),
        (&json!(12), &json!(expected_rating))
    );
    assert_eq!(find_member(club, *name_only_id).await, Value::Null);
    let arrears = club
        .owner
        .get(&club.build_path("/arrears"))
        .await
        .expect_json();
    let mut debtors = arrears["members"].as_array().unwrap().iter();
    let debtor = debtors.find(|debtor| debtor["player"]["userId"] == json!(member.id));
    assert_eq!(debtor.unwrap()["totalAmount"], 600);
}

#[sqlx::test]
async fn repeated_claim_notifies_organiser_once(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    duplicate.submit_claim().await;

    duplicate.submit_claim().await;

    assert_eq!(
        duplicate.club.owner.get_notification_types().await,
        ["claimRequested"]
    );
}

#[sqlx::test]
async fn approval_notifies_claimant(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    duplicate.submit_claim().await;

    duplicate.approve_claim().await.assert_status_success();

    assert_eq!(
        duplicate.member.get_notification_types().await,
        ["claimApproved"]
    );
}

#[sqlx::test]
async fn other_member_cannot_see_or_decline_claim(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let other_member = duplicate.club.add_member("Yui").await;

    duplicate.submit_claim().await;

    assert_eq!(duplicate.list_claims(&other_member).await, json!([]));
    let path = duplicate
        .club
        .build_path(&format!("/claims/{}", duplicate.member.membership_id));
    other_member
        .delete(&path)
        .await
        .assert_error(403, "organiser_required");
}

#[sqlx::test]
async fn refuses_approval_when_claimant_has_picked_another_entry(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    let other_id = duplicate.club.add_name_only_member("佐藤", "male").await;
    duplicate.submit_claim().await;
    duplicate
        .member
        .post(
            &duplicate.club.build_path("/claims"),
            json!({ "claimedId": other_id }),
        )
        .await
        .assert_status_success();

    duplicate
        .approve_claim()
        .await
        .assert_error(404, "claim_not_found");
}

#[sqlx::test]
async fn merge_settles_open_claims_on_retired_entry(pool: PgPool) {
    let duplicate = Duplicate::create(pool).await;
    duplicate.submit_claim().await;

    duplicate.merge_entries().await.assert_status_success();

    assert_eq!(
        duplicate.list_claims(&duplicate.club.owner).await,
        json!([])
    );
}
