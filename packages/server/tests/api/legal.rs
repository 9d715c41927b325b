use sqlx::PgPool;

use crate::support::TestApp;

#[sqlx::test]
async fn shows_each_page_in_the_requested_language(pool: PgPool) {
    let app = TestApp::new(pool);

    for (path, expected_heading) in [
        ("/terms?lang=ja", "<h1>利用規約</h1>"),
        ("/terms?lang=en", "<h1>Terms of use</h1>"),
        ("/privacy?lang=ja", "<h1>プライバシーポリシー</h1>"),
        ("/privacy?lang=en", "<h1>Privacy policy</h1>"),
    ] {
        app.server
            .get(path)
            .await
            .assert_text_contains(expected_heading);
    }
}

#[sqlx::test]
async fn names_the_configured_operator(pool: PgPool) {
    let app = TestApp::with_setup(pool, |config, _| {
        config.operator.operator_name = "Shuttle Works LLC".to_owned();
        config.operator.operator_address = "1-2-3 Jinnan, Shibuya".to_owned();
    });

    for path in ["/terms", "/privacy"] {
        let page = app.server.get(path).await;

        page.assert_text_contains("Shuttle Works LLC");
        page.assert_text_contains("1-2-3 Jinnan, Shibuya");
    }
}
