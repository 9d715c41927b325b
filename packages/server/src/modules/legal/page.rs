use askama::Template;
use axum::Router;
use axum::extract::State;
use axum::response::Response;
use axum::routing::get;

use crate::config::OperatorConfig;
use crate::enums::Language;
use crate::error::AppResult;
use crate::extractors::PreferredLanguage;
use crate::state::AppState;
use crate::web::render_page;

#[derive(Template)]
#[template(path = "legal/terms.html")]
struct TermsPage<'a> {
    language: Language,
    operator: &'a OperatorConfig,
}

#[derive(Template)]
#[template(path = "legal/privacy.html")]
struct PrivacyPage<'a> {
    language: Language,
    operator: &'a OperatorConfig,
}

pub fn create_router() -> Router<AppState> {
    Router::new()
        .route("/terms", get(render_terms))
        .route("/privacy", get(render_privacy))
}

async fn render_terms(
    State(state): State<AppState>,
    PreferredLanguage(language): PreferredLanguage,
) -> AppResult<Response> {
    render_page(&TermsPage {
        language,
        operator: &state.config.operator,
    })
}

async fn render_privacy(
    State(state): State<AppState>,
    PreferredLanguage(language): PreferredLanguage,
) -> AppResult<Response> {
    render_page(&PrivacyPage {
        language,
        operator: &state.config.operator,
    })
}
