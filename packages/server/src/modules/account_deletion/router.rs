use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::service;
use crate::error::AppResult;
use crate::extractors::AuthUser;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(delete_account))
}

/// Deletes the account, withdraws its replies and anonymises its history. The owner of a club must
/// first transfer or delete it.
#[utoipa::path(delete, path = "/me", tag = "account", responses((status = 204)))]
async fn delete_account(State(state): State<AppState>, user: AuthUser) -> AppResult<StatusCode> {
    service::delete_account(&state, user.user_id, user.language).await?;
    Ok(StatusCode::NO_CONTENT)
}
