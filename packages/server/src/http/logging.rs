//! One log line per request, under a request id that the response repeats.

use std::time::Instant;

use axum::extract::{MatchedPath, Request};
use axum::http::HeaderValue;
use axum::middleware::Next;
use axum::response::Response;
use tracing::Instrument;

/// Logs the route's pattern and never the URL, which can hold a link's token, an invite code or a
/// searcher's position.
pub async fn log_request(request: Request, next: Next) -> Response {
    let started_at = Instant::now();
    let request_id = rand::random::<u64>();
    let route = request
        .extensions()
        .get::<MatchedPath>()
        .map_or("unmatched", MatchedPath::as_str);
    let span = tracing::info_span!("request", id = %request_id, method = %request.method(), route);

    let mut response = next.run(request).instrument(span.clone()).await;

    let duration_ms = started_at.elapsed().as_secs_f64() * 1000.0;
    tracing::info!(parent: &span, status = response.status().as_u16(), duration_ms, "answered");
    response
        .headers_mut()
        .insert("x-request-id", HeaderValue::from(request_id));
    response
}
