use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{ProStatus, SubmitReceiptRequest};
use super::service;
use crate::error::AppResult;
use crate::extractors::{AuthUser, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(submit_receipt))
}

/// Verifies a store receipt and mirrors its expiry into the user's entitlement.
#[utoipa::path(post, path = "/me/receipts", tag = "billing",
    request_body = SubmitReceiptRequest, responses((status = 200, body = ProStatus)))]
async fn submit_receipt(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(request): ValidJson<SubmitReceiptRequest>,
) -> AppResult<Json<ProStatus>> {
    Ok(Json(
        service::apply_receipt(&state, user.user_id, &request.receipt).await?,
    ))
}
