use axum_test::TestResponse;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp, TestClub};

async fn preview_roster(club: &TestClub, text: &str) -> TestResponse {
    club.owner
        .post(
            &club.build_path("/roster-imports/preview"),
            json!({ "text": text }),
        )
        .await
}

async fn import_names(club: &TestClub, names: &[&str]) -> TestResponse {
    let members: Vec<_> = names
        .iter()
        .map(|name| json!({ "displayName": name }))
        .collect();
    club.owner
        .post(
            &club.build_path("/roster-imports"),
            json!({ "members": members }),
        )
        .await
}

async fn list_member_names(club: &TestClub) -> Vec<Value> {
    let members = club
        .owner
        .get(&club.build_path("/members"))
        .await
        .expect_json();
    members
        .as_array()
        .unwrap()
        .iter()
        .map(|member| member["displayName"].clone())
        .collect()
}

#[sqlx::test]
async fn preview_returns_rows_and_adds_nobody(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    let preview = preview_roster(&club, "名前\t性別\n髙橋　健\t男")
        .await
        .expect_json();

    assert_eq!(
        (
            &preview["rows"][0]["displayName"],
            &preview["rows"][0]["gender"]
        ),
        (&json!("髙橋 健"), &json!("male"))
    );
    assert_eq!(list_member_names(&club).await, ["Owner"]);
}

#[sqlx::test]
async fn preview_marks_name_that_is_on_roster(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    club.add_name_only_member("山田太郎", "male").await;

    let preview = preview_roster(&club, "山田　太郎\n佐藤")
        .await
        .expect_json();

    assert_eq!(
        (
            &preview["rows"][0]["isOnRoster"],
            &preview["rows"][1]["isOnRoster"]
        ),
        (&json!(true), &json!(false))
    );
}

#[sqlx::test]
async fn preview_marks_repeated_name_with_earlier_row(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    let preview = preview_roster(&club, "\nKen\nＫＥＮ").await.expect_json();

    assert_eq!(preview["rows"][1]["duplicateOfRow"], 2);
}

#[sqlx::test]
async fn preview_reports_unreadable_row_with_number_and_cause(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    let preview = preview_roster(&club, "名前,性別\n山田,男\n,女")
        .await
        .expect_json();

    assert_eq!(
        preview["skippedRows"],
        json!([{ "rowNumber": 3, "excerpt": "女", "cause": "missing_name" }])
    );
}

#[sqlx::test]
async fn preview_accepts_500_rows_below_a_header(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    let text = format!("名前,性別\n{}", "山田,男\n".repeat(500));

    preview_roster(&club, &text).await.assert_status_success();
}

#[sqlx::test]
async fn preview_refuses_501_rows(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    let response = preview_roster(&club, &"山田\n".repeat(501)).await;

    response.assert_field_error("text", "too_many_rows");
}

#[sqlx::test]
async fn import_appends_members_in_pasted_order(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    import_names(&club, &["山田", "佐藤", "髙橋", "Aoki"])
        .await
        .assert_status_success();

    assert_eq!(
        list_member_names(&club).await,
        ["Owner", "山田", "佐藤", "髙橋", "Aoki"]
    );
}

#[sqlx::test]
async fn import_with_one_invalid_row_adds_nobody(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;

    import_names(&club, &["山田", ""])
        .await
        .assert_field_error("members[1].displayName", "required");

    assert_eq!(list_member_names(&club).await, ["Owner"]);
}

#[sqlx::test]
async fn import_past_2000_members_adds_nobody(pool: PgPool) {
    let club = TestApp::new(pool).create_club().await;
    for _ in 0..3 {
        import_names(&club, &["山田"; 500])
            .await
            .assert_status_success();
    }

    import_names(&club, &["山田"; 500])
        .await
        .assert_error(409, "member_limit_reached");

    assert_eq!(list_member_names(&club).await.len(), 1501);
}
