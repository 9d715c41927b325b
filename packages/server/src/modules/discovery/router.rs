use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{ListingSearchRequest, ListingSearchResult};
use super::service;
use crate::error::AppResult;
use crate::extractors::{AuthUser, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(search_listings))
}

/// The upcoming sessions of public clubs near a position or in a prefecture.
///
/// It changes nothing. It is a POST so that the position stays out of URLs, which proxies log.
#[utoipa::path(post, path = "/listings/search", tag = "discovery",
    request_body = ListingSearchRequest, responses((status = 200, body = ListingSearchResult)))]
async fn search_listings(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(request): ValidJson<ListingSearchRequest>,
) -> AppResult<Json<ListingSearchResult>> {
    Ok(Json(
        service::search_listings(&state, user.user_id, request).await?,
    ))
}
