use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{Account, UpdateAccountRequest};
use super::service;
use crate::error::AppResult;
use crate::extractors::{AuthUser, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_account, update_account))
}

/// The signed-in user. Reading it extends the token's lifetime.
#[utoipa::path(get, path = "/me", tag = "account", responses((status = 200, body = Account)))]
async fn get_account(State(state): State<AppState>, user: AuthUser) -> AppResult<Json<Account>> {
    service::renew_token(&state, &user).await?;
    Ok(Json(service::get_account(&state, user.user_id).await?))
}

/// Changes the profile, which shows in all of the user's clubs, or the preferences.
#[utoipa::path(patch, path = "/me", tag = "account",
    request_body = UpdateAccountRequest, responses((status = 200, body = Account)))]
async fn update_account(
    State(state): State<AppState>,
    user: AuthUser,
    ValidJson(request): ValidJson<UpdateAccountRequest>,
) -> AppResult<Json<Account>> {
    service::update_account(&state, &user, request).await?;
    Ok(Json(service::get_account(&state, user.user_id).await?))
}
