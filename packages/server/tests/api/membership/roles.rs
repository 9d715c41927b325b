use serde_json::json;
use sqlx::PgPool;

use super::{find_member, remove_member, set_role};
use crate::support::{ResponseExt, TestApp};

#[sqlx::test]
async fn transfer_makes_previous_owner_an_admin(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let member = club.add_member("Ren").await;

    set_role(&club, &club.owner, member.membership_id, "owner")
        .await
        .assert_status_success();

    assert_eq!(
        find_member(&club, member.membership_id).await["role"],
        "owner"
    );
    assert_eq!(
        find_member(&club, club.owner.membership_id).await["role"],
        "admin"
    );
}

#[sqlx::test]
async fn one_of_two_simultaneous_transfers_succeeds(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let (first, second) = (club.add_member("Ren").await, club.add_member("Yui").await);

    let responses = tokio::join!(
        set_role(&club, &club.owner, first.membership_id, "owner"),
        set_role(&club, &club.owner, second.membership_id, "owner"),
    );

    let mut statuses = [responses.0.status_code(), responses.1.status_code()];
    statuses.sort();
    assert_eq!(statuses, [204, 403]);
}

#[sqlx::test]
async fn club_never_loses_its_owner(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let admin = club.add_admin().await;
    let owner_id = club.owner.membership_id;

    let responses = [
        club.owner.post(&club.build_path("/leave"), json!({})).await,
        set_role(&club, &club.owner, owner_id, "member").await,
        remove_member(&club, &admin, owner_id).await,
    ];

    for response in responses {
        response.assert_error(409, "ownership_transfer_required");
    }
}

#[sqlx::test]
async fn name_only_member_cannot_be_organiser(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let membership_id = club.add_name_only_member("Sato", "female").await;

    set_role(&club, &club.owner, membership_id, "owner")
        .await
        .assert_error(409, "account_required");
}

#[sqlx::test]
async fn admin_cannot_remove_another_admin(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let (admin, other_admin) = (club.add_admin().await, club.add_admin().await);

    remove_member(&club, &admin, other_admin.membership_id)
        .await
        .assert_error(403, "owner_required");
}
