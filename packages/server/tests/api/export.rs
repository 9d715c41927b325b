use serde_json::json;
use sqlx::PgPool;

use crate::payment::helpers::{
    create_closed_session, create_pro_club, remove_member, set_due_settings, update_payment,
};
use crate::support::{ResponseExt, TestClub};

/// The file's lines, without the byte order mark.
async fn export_lines(club: &TestClub, file: &str) -> Vec<String> {
    let response = club
        .owner
        .get(&club.build_path(&format!("/exports/{file}")))
        .await;
    let text = response.assert_status_success().text();
    text.trim_start_matches('\u{feff}')
        .split_terminator("\r\n")
        .map(str::to_owned)
        .collect()
}

#[sqlx::test]
async fn every_file_is_utf8_csv_with_a_byte_order_mark(pool: PgPool) {
    let club = create_pro_club(pool).await;

    for file in ["roster", "attendance", "fees"] {
        let response = club
            .owner
            .get(&club.build_path(&format!("/exports/{file}")))
            .await;
        response.assert_header("content-type", "text/csv; charset=utf-8");
        assert!(response.as_bytes().starts_with(&[0xEF, 0xBB, 0xBF]));
    }
}

#[sqlx::test]
async fn the_roster_lists_members_with_their_ratings(pool: PgPool) {
    let club = create_pro_club(pool).await;
    club.add_name_only_member("山田, \"花\"", "female").await;

    let expected_lines = [
        "Name,Gender,Role,Uses the app,Joined,Left,Total games,Rating",
        "Owner,,Owner,Yes,2027-01-08,,0,1500",
        "\"山田, \"\"花\"\"\",Female,Member,No,2027-01-08,,0,1500",
    ];
    assert_eq!(export_lines(&club, "roster").await, expected_lines);
}

#[sqlx::test]
async fn the_roster_has_no_ratings_while_the_club_hides_them(pool: PgPool) {
    let club = create_pro_club(pool).await;

    club.owner
        .patch(&club.build_path(""), json!({ "hideRatings": true }))
        .await
        .assert_status_success();

    let text = export_lines(&club, "roster").await.concat();
    assert!(!text.contains("Rating") && !text.contains("1500"), "{text}");
}

#[sqlx::test]
async fn the_roster_omits_someone_who_left_before_the_period(pool: PgPool) {
    let club = create_pro_club(pool).await;
    remove_member(&club, club.add_name_only_member("Former", "male").await).await;

    assert!(
        export_lines(&club, "roster?from=2027-01-08")
            .await
            .concat()
            .contains("Former")
    );
    assert!(
        !export_lines(&club, "roster?from=2027-01-09")
            .await
            .concat()
            .contains("Former")
    );
}

#[sqlx::test]
async fn headers_follow_the_users_language(pool: PgPool) {
    let club = create_pro_club(pool).await;

    club.owner
        .patch("/me", json!({ "language": "ja" }))
        .await
        .assert_status_success();

    assert_eq!(
        export_lines(&club, "attendance").await,
        ["日付,開始時刻,会場,名前,役割,出欠"]
    );
}

#[sqlx::test]
async fn a_formula_stays_text_in_every_file(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let member_id = club.add_name_only_member("=1+1", "male").await;
    create_closed_session(&club, "2027-01-06", &[member_id]).await;

    for file in ["roster", "attendance", "fees"] {
        assert!(
            export_lines(&club, file).await.concat().contains("'=1+1,"),
            "{file}"
        );
    }
}

#[sqlx::test]
async fn attendance_lists_the_replies_of_the_period_in_club_time(pool: PgPool) {
    let club = create_pro_club(pool).await;
    for date in ["2026-12-31", "2027-01-06"] {
        create_closed_session(&club, date, &[club.owner.membership_id]).await;
    }

    let lines = export_lines(&club, "attendance?from=2027-01-01&to=2027-01-31").await;

    assert_eq!(
        lines[1..],
        ["2027-01-06,19:00,Central Gym,Owner,Owner,Attending"]
    );
}

#[sqlx::test]
async fn fees_list_session_fees_and_dues(pool: PgPool) {
    let club = create_pro_club(pool).await;
    let owner_id = club.owner.membership_id;
    set_due_settings(&club, 1000, false).await;
    let session = create_closed_session(&club, "2027-01-06", &[owner_id]).await;
    update_payment(
        &session,
        owner_id,
        json!({ "isPaid": true, "method": "paypay" }),
    )
    .await;

    let lines = export_lines(&club, "fees?from=2027-01-01&to=2027-01-31").await;

    let expected_rows = [
        "2027-01-01,Monthly dues,,Owner,1000,Unpaid,,",
        "2027-01-06,Session fee,Central Gym,Owner,600,Paid,PayPay,2027-01-08",
    ];
    assert_eq!(lines[1..], expected_rows);
}

#[sqlx::test]
async fn fees_omit_the_unpaid_attendees_of_an_open_session(pool: PgPool) {
    let club = create_pro_club(pool).await;
    club.create_session(json!({})).await.add_attendees(1).await;

    assert_eq!(export_lines(&club, "fees").await.len(), 1);
}

#[sqlx::test]
async fn a_lapse_locks_the_export(pool: PgPool) {
    let club = create_pro_club(pool).await;

    club.owner.expire_pro().await;

    let response = club.owner.get(&club.build_path("/exports/roster")).await;
    response.assert_error(403, "pro_required");
}
