use axum::Router;
use axum::extract::State;
use axum::http::header::{CACHE_CONTROL, CONTENT_TYPE, X_CONTENT_TYPE_OPTIONS};
use axum::response::IntoResponse;
use axum::routing::get;

use super::service;
use crate::error::AppResult;
use crate::extractors::Path;
use crate::state::AppState;
use crate::token::TokenHash;

pub fn create_router() -> Router<AppState> {
    Router::new().route("/calendar/{token}/hanewa.ics", get(get_calendar))
}

async fn get_calendar(
    State(state): State<AppState>,
    Path(token): Path<String>,
) -> AppResult<impl IntoResponse> {
    let headers = [
        (CONTENT_TYPE, "text/calendar; charset=utf-8"),
        (CACHE_CONTROL, "no-store"),
        (X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    let calendar = service::render_feed(&state, TokenHash::from_plain(&token)).await?;
    Ok((headers, calendar))
}
