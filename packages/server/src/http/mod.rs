//! The router, with the middleware that every route shares.

mod health;
mod logging;
pub mod openapi;
mod throttle;

use std::time::Duration;

use anyhow::Context;
use axum::Router;
use axum::extract::{DefaultBodyLimit, Request, State};
use axum::http::header::CACHE_CONTROL;
use axum::http::{HeaderValue, StatusCode};
use axum::middleware::{Next, from_fn, from_fn_with_state};
use axum::response::{IntoResponse, Response};
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::set_header::SetResponseHeaderLayer;
use tracing::Instrument;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::error::{AppError, AppResult};
use crate::extractors::MAX_BODY_BYTES;
use crate::modules;
use crate::state::AppState;

/// Below the app's own 10 seconds, so that the app gets an answer.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(9);

pub fn create_router(state: AppState) -> Router {
    // Outermost first. One tuple, because each `layer` call boxes every route again.
    let middleware = (
        from_fn(logging::log_request),
        from_fn_with_state(
            throttle::Throttle::new(&state),
            throttle::limit_request_rate,
        ),
        // Otherwise iOS keeps responses on disk after a sign-out.
        SetResponseHeaderLayer::if_not_present(CACHE_CONTROL, HeaderValue::from_static("no-store")),
        from_fn_with_state(state.clone(), finish_writes),
        from_fn(enforce_timeout),
        CatchPanicLayer::custom(|_| {
            AppError::Internal(anyhow::anyhow!("the handler panicked")).into_response()
        }),
        DefaultBodyLimit::max(MAX_BODY_BYTES),
    );
    Router::from(create_api_router())
        .merge(modules::create_page_router())
        .fallback(async || AppError::not_found("not_found", "no route matches the path"))
        .method_not_allowed_fallback(async || {
            let message = "the route does not accept the method";
            AppError::new(
                StatusCode::METHOD_NOT_ALLOWED,
                "method_not_allowed",
                message,
            )
        })
        .layer(middleware)
        .with_state(state)
}

fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().nest(
        "/api/v1",
        modules::create_api_router().routes(routes!(health::check_health)),
    )
}

async fn enforce_timeout(request: Request, next: Next) -> AppResult<Response> {
    tokio::time::timeout(REQUEST_TIMEOUT, next.run(request))
        .await
        .map_err(|_| {
            AppError::unavailable(
                "timeout",
                format!("the request took more than {REQUEST_TIMEOUT:?}"),
            )
        })
}

/// A handler is dropped when its client disconnects. A write gets its own task, so that a lost
/// signal cannot stop it between the commit and the event that tells the other phones.
async fn finish_writes(
    State(state): State<AppState>,
    request: Request,
    next: Next,
) -> AppResult<Response> {
    if request.method().is_safe() {
        return Ok(next.run(request).await);
    }
    let task = state.write_tasks.spawn(next.run(request).in_current_span());
    Ok(task.await.context("the handler's task failed")?)
}
