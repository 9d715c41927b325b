//! Server-rendered pages. Their templates extend `templates/base.html`.

use anyhow::Context;
use askama::Template;
use axum::http::header::{CONTENT_SECURITY_POLICY, REFERRER_POLICY, X_CONTENT_TYPE_OPTIONS};
use axum::response::{Html, IntoResponse, Response};

use crate::error::AppResult;

/// A page runs no script and loads nothing, and its address may be a secret.
pub fn render_page(page: &impl Template) -> AppResult<Response> {
    let headers = [
        (
            CONTENT_SECURITY_POLICY,
            "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; frame-ancestors 'none'",
        ),
        (REFERRER_POLICY, "no-referrer"),
        (X_CONTENT_TYPE_OPTIONS, "nosniff"),
    ];
    Ok((
        headers,
        Html(page.render().context("cannot render the page")?),
    )
        .into_response())
}
