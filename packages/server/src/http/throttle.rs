//! The request rate limit per IP address. Each instance counts on its own.

use std::net::IpAddr;
use std::num::NonZeroU32;
use std::sync::Arc;

use axum::extract::{FromRequestParts, Request, State};
use axum::middleware::Next;
use axum::response::Response;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::error::{AppError, AppResult};
use crate::extractors::ClientIp;
use crate::state::AppState;

/// A whole club on one gym's Wi-Fi refetches at the same moment after each score.
const BURST_SECONDS: NonZeroU32 = NonZeroU32::new(5).unwrap();
/// About one request in this many drops the counters of idle addresses.
const PRUNE_INTERVAL: u32 = 10_000;

#[derive(Clone)]
pub struct Throttle {
    state: AppState,
    limiter: Arc<DefaultKeyedRateLimiter<IpAddr>>,
}

impl Throttle {
    pub fn new(state: &AppState) -> Self {
        let rate = state.config.request_rate_limit;
        let quota = Quota::per_second(rate).allow_burst(rate.saturating_mul(BURST_SECONDS));
        Self {
            state: state.clone(),
            limiter: Arc::new(RateLimiter::keyed(quota)),
        }
    }
}

pub async fn limit_request_rate(
    State(throttle): State<Throttle>,
    request: Request,
    next: Next,
) -> AppResult<Response> {
    let (mut parts, body) = request.into_parts();
    let ClientIp(client_ip) = ClientIp::from_request_parts(&mut parts, &throttle.state).await?;
    if rand::random_ratio(1, PRUNE_INTERVAL) {
        throttle.limiter.retain_recent();
    }
    if throttle.limiter.check_key(&client_ip).is_err() {
        let rate = throttle.state.config.request_rate_limit;
        return Err(AppError::rate_limited(format!(
            "an IP address may send {rate} requests per second"
        )));
    }
    Ok(next.run(Request::from_parts(parts, body)).await)
}
