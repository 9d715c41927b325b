//! The `/dev` routes, through which the dev menu and the app's tests reach the fakes.

use axum::extract::{Query, State};
use axum::http::StatusCode;
use axum::routing::{get, put};
use axum::{Json, Router};
use chrono::{DateTime, Utc};
use hanewa_server::adapters::push::PushMessage;
use hanewa_server::error::{AppError, AppResult};
use hanewa_server::state::AppState;
use serde::Deserialize;
use serde_json::{Value, json};

use crate::fakes::Fakes;

#[derive(Clone)]
struct DevState {
    app: AppState,
    fakes: Fakes,
}

#[derive(Deserialize)]
struct EmailQuery {
    email: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct EntitlementRequest {
    email: String,
    expires_at: Option<DateTime<Utc>>,
}

/// The production router with the `/dev` routes added.
pub fn create_dev_router(app: AppState, fakes: Fakes) -> Router {
    Router::new()
        .route("/dev/sign-in-code", get(get_sign_in_code))
        .route("/dev/pushes", get(list_pushes))
        .route("/dev/entitlement", put(set_entitlement))
        .with_state(DevState {
            app: app.clone(),
            fakes,
        })
        .merge(hanewa_server::http::create_router(app))
}

async fn get_sign_in_code(
    State(state): State<DevState>,
    Query(query): Query<EmailQuery>,
) -> AppResult<Json<Value>> {
    let code = state.fakes.mailer.find_code(&query.email).ok_or_else(|| {
        AppError::not_found("not_found", format!("no code was sent to {}", query.email))
    })?;
    Ok(Json(json!({ "code": code })))
}

/// The pushes to the user's phones, oldest first.
async fn list_pushes(
    State(state): State<DevState>,
    Query(query): Query<EmailQuery>,
) -> AppResult<Json<Vec<PushMessage>>> {
    let push_tokens = sqlx::query_scalar!(
        r#"SELECT t.push_token AS "push_token!" FROM auth_tokens t JOIN users u ON u.id = t.user_id
           WHERE u.email = lower($1) AND t.push_token IS NOT NULL"#,
        query.email,
    )
    .fetch_all(&state.app.pool)
    .await?;
    Ok(Json(state.fakes.push_sender.find_messages(|push| {
        push_tokens.contains(&push.push_token)
    })))
}

async fn set_entitlement(
    State(state): State<DevState>,
    Json(request): Json<EntitlementRequest>,
) -> AppResult<StatusCode> {
    sqlx::query!(
        "UPDATE users SET pro_expires_at = $2 WHERE email = lower($1)",
        request.email,
        request.expires_at
    )
    .execute(&state.app.pool)
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
