//! The pages are built from the address alone. They never read the database, so a stranger, or a
//! chat app that fetches a preview, learns nothing about the club.

use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::response::Response;
use axum::routing::get;
use uuid::Uuid;

use super::association::{get_android_association, get_apple_association};
use crate::config::AppLinkConfig;
use crate::enums::Language;
use crate::error::AppResult;
use crate::extractors::{Path, PreferredLanguage};
use crate::state::AppState;
use crate::text::normalize_code;
use crate::web::render_page;

#[derive(Template)]
#[template(path = "open_app.html")]
struct OpenAppPage<'a> {
    language: Language,
    heading: &'a str,
    explanation: &'a str,
    app_path: String,
    invite_code: Option<String>,
    stores: &'a AppLinkConfig,
}

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/join/{inviteCode}", get(render_invite_page))
        .route("/sessions/{sessionId}", get(render_session_page))
        .route(
            "/.well-known/apple-app-site-association",
            get(get_apple_association),
        )
        .route("/.well-known/assetlinks.json", get(get_android_association))
}

async fn render_invite_page(
    State(state): State<AppState>,
    PreferredLanguage(language): PreferredLanguage,
    Path(invite_code): Path<String>,
) -> AppResult<Response> {
    let invite_code = normalize_code(&invite_code);
    render_page(&OpenAppPage {
        language,
        heading: language.select("クラブへの招待が届いています", "You're invited to a club"),
        explanation: language.select(
            "アプリで開くか、アプリにこの招待コードを入力してください。",
            "Open this in the app, or enter this invite code there.",
        ),
        app_path: format!("join/{invite_code}"),
        invite_code: Some(invite_code),
        stores: &state.config.app_links,
    })
}

async fn render_session_page(
    State(state): State<AppState>,
    PreferredLanguage(language): PreferredLanguage,
    Path(session_id): Path<Uuid>,
) -> AppResult<Response> {
    render_page(&OpenAppPage {
        language,
        heading: language.select("練習のお知らせです", "A session is waiting for your reply"),
        explanation: language.select(
            "アプリで日時と場所を確認して、ワンタップで出欠を回答できます。",
            "See when and where in the app, and reply with one tap.",
        ),
        app_path: format!("sessions/{session_id}"),
        invite_code: None,
        stores: &state.config.app_links,
    })
}
