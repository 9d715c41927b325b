use serde_json::json;
use sqlx::PgPool;

use crate::support::{ResponseExt, TestApp};

#[sqlx::test]
async fn invite_page_opens_the_app_with_the_code(pool: PgPool) {
    let app = TestApp::new(pool);

    app.server
        .get("/join/ab23cd45")
        .await
        .assert_text_contains(r#"href="hanewa://join/AB23CD45""#);
}

#[sqlx::test]
async fn session_page_shows_an_outsider_nothing_about_the_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let session = app.create_club().await.create_session(json!({})).await;
    let unknown_id = uuid::Uuid::new_v4().to_string();

    let page = app.server.get(&session.build_path("")).await.text();

    let unknown_page = app
        .server
        .get(&format!("/sessions/{unknown_id}"))
        .await
        .text();
    assert_eq!(
        page.replace(&session.id.to_string(), &unknown_id),
        unknown_page
    );
}

#[sqlx::test]
async fn page_follows_the_browser_language(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = app
        .server
        .get("/join/AB23CD45")
        .add_header("accept-language", "en-GB,en")
        .await;

    response.assert_text_contains("Open in Hanewa");
}

#[sqlx::test]
async fn apple_association_names_the_configured_app(pool: PgPool) {
    let app = TestApp::with_setup(pool, |config, _| {
        config.app_links.ios_app_id = Some("TEAM.app.hanewa".to_owned())
    });

    let response = app
        .server
        .get("/.well-known/apple-app-site-association")
        .await;

    response.assert_json_contains(
        &json!({ "applinks": { "details": [{ "appIDs": ["TEAM.app.hanewa"] }] } }),
    );
}

#[sqlx::test]
async fn android_association_names_the_configured_certificate(pool: PgPool) {
    let app = TestApp::with_setup(pool, |config, _| {
        config.app_links.android_package = Some("app.hanewa".to_owned());
        config.app_links.android_certificate_fingerprints = vec!["AB:CD".to_owned()];
    });

    let response = app.server.get("/.well-known/assetlinks.json").await;

    let target = &response.expect_json()[0]["target"];
    assert_eq!(target["sha256_cert_fingerprints"], json!(["AB:CD"]));
}
