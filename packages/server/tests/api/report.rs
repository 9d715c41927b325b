use serde_json::{Value, json};
use sqlx::PgPool;

use crate::payment::helpers::{
    add_guest, create_closed_session, create_pro_club, find_entry, post_action,
};
use crate::support::{ResponseExt, TestClub, collect_values};

async fn get_report(club: &TestClub, path: &str) -> Value {
    club.owner.get(&club.build_path(path)).await.expect_json()
}

#[sqlx::test]
async fn counts_each_members_sessions_in_the_period(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let member_id = club.add_name_only_member("Aoi", "female").await;
    for date in ["2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01"] {
        create_closed_session(&club, date, &[member_id]).await;
    }

    let totals = get_report(&club, "/attendance-totals?from=2026-12-01&to=2026-12-31").await;

    assert_eq!(totals["sessionCount"], 2);
    assert_eq!(totals["members"][0]["attendedCount"], 2);
    assert_eq!(totals["members"][0]["lastAttendedOn"], "2026-12-31");
}

#[sqlx::test]
async fn lists_a_member_who_never_attended(pool: PgPool) {
    let club = create_pro_club(pool).await;
    create_closed_session(&club, "2027-01-06", &[]).await;

    let totals = get_report(&club, "/attendance-totals").await;

    assert_eq!(
        find_entry(&totals["members"], club.owner.membership_id)["attendedCount"],
        0
    );
}

#[sqlx::test]
async fn does_not_count_cancelled_or_future_sessions(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let cancelled = club.create_session(json!({ "date": "2027-01-06" })).await;
    post_action(&cancelled, "cancel", json!({})).await;
    club.create_session(json!({ "date": "2027-01-10" })).await;

    assert_eq!(
        get_report(&club, "/attendance-totals").await["sessionCount"],
        0
    );
}

#[sqlx::test]
async fn a_period_starts_at_midnight_in_the_clubs_time_zone(pool: PgPool) {
    let club = create_pro_club(pool).await;
    club.create_session(json!({ "date": "2027-01-01", "startTime": "07:00", "endTime": "09:00" }))
        .await;

    assert_eq!(
        get_report(&club, "/attendance-totals?to=2026-12-31").await["sessionCount"],
        0
    );
    assert_eq!(
        get_report(&club, "/attendance-totals?from=2027-01-01").await["sessionCount"],
        1
    );
}

#[sqlx::test]
async fn refuses_a_period_that_ends_before_it_starts(pool: PgPool) {
    let club = create_pro_club(pool).await;

    let response = club
        .owner
        .get(&club.build_path("/attendance-totals?from=2027-01-02&to=2027-01-01"))
        .await;

    response.assert_field_error("to", "too_small");
}

#[sqlx::test]
async fn refuses_a_year_that_cannot_be_stored(pool: PgPool) {
    let club = create_pro_club(pool).await;

    let response = club
        .owner
        .get(&club.build_path("/activity-summary?from=-9999-01-01"))
        .await;

    response.assert_field_error("from", "invalid");
}

#[sqlx::test]
async fn the_summary_counts_each_player_once_and_ranks_only_members(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let member_id = club.add_name_only_member("Aoi", "female").await;
    create_closed_session(&club, "2027-01-05", &[member_id]).await;
    let session = club.create_session(json!({ "date": "2027-01-06" })).await;
    session.set_reply(member_id, "attending").await;
    add_guest(&session).await;

    let summary = get_report(&club, "/activity-summary").await;

    let expected_sessions = json!([
        { "date": "2027-01-05", "attendeeCount": 1 },
        { "date": "2027-01-06", "attendeeCount": 2 },
    ]);
    assert_eq!(summary["sessions"], expected_sessions);
    assert_eq!(summary["playerCount"], 2);
    assert_eq!(summary["topAttendees"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn the_summary_ranks_the_three_members_who_attended_most(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let mut member_ids = Vec::new();
    for name in ["Aoi", "Ben", "Chie", "Dai"] {
        member_ids.push(club.add_name_only_member(name, "female").await);
    }
    create_closed_session(&club, "2027-01-05", &member_ids).await;
    create_closed_session(&club, "2027-01-06", &member_ids[3..]).await;

    let summary = get_report(&club, "/activity-summary").await;

    assert_eq!(
        collect_values(&summary["topAttendees"], "/player/displayName"),
        json!(["Dai", "Aoi", "Ben"])
    );
}

#[sqlx::test]
async fn the_summary_leaves_out_voided_games(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let session = club.create_session(json!({})).await;
    session.add_attendees(8).await;
    club.owner.app.set_time("2027-01-10 19:00");
    let game_ids = session.start_round().await;
    for game_id in &game_ids {
        let score = json!({ "scoreA": 21, "scoreB": 15 });
        club.owner
            .put(&format!("/games/{game_id}/score"), score)
            .await
            .assert_status_success();
    }
    club.owner
        .post(&format!("/games/{}/void", game_ids[0]), json!({}))
        .await
        .assert_status_success();

    let summary = get_report(&club, "/activity-summary").await;

    assert_eq!(summary["gameCount"], 1);
    assert_eq!(summary["rallyCount"], 36);
}
