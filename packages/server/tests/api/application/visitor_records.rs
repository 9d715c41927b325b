use serde_json::json;
use sqlx::PgPool;

use super::create_session;
use crate::support::ResponseExt;

#[sqlx::test]
async fn an_approved_visitor_is_billed_the_visitor_fee(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_approved_visitor().await;
    session.add_applicant().await;
    visitor.app.set_time("2027-01-10 21:00");

    session
        .club
        .owner
        .post(&session.build_path("/close"), json!({}))
        .await
        .assert_status_success();

    let payments = session
        .club
        .owner
        .get(&session.build_path("/payments"))
        .await
        .expect_json();
    assert_eq!(
        [&payments["unpaidCount"], &payments["payments"][0]["amount"]],
        [1, 800]
    );
}

#[sqlx::test]
async fn a_visitor_keeps_their_games_and_rating_on_joining(pool: PgPool) {
    let session = create_session(pool).await;
    let visitor = session.add_approved_visitor().await;
    session.add_attendees(3).await;
    session.play_game().await;

    let member = session.club.join(visitor.user).await;

    let card = member
        .get(&format!("/members/{}", member.membership_id))
        .await
        .expect_json();
    assert_eq!(member.membership_id, visitor.membership_id);
    assert_eq!(card["gamesPlayed"], 1);
    assert_eq!(
        card["standing"]["rating"].as_i64().unwrap().abs_diff(1500),
        20
    );
}

#[sqlx::test]
async fn joining_the_club_ends_a_pending_application(pool: PgPool) {
    let session = create_session(pool).await;
    let applicant = session.add_applicant().await;

    session.club.join(applicant.user).await;

    assert_eq!(session.list_applications().await, json!([]));
}
