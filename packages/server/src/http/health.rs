use axum::extract::State;

use crate::error::AppResult;
use crate::state::AppState;

/// Answers 200 when the database answers.
#[utoipa::path(get, path = "/health", tag = "health", security(()), responses((status = 200)))]
pub async fn check_health(State(state): State<AppState>) -> AppResult<()> {
    sqlx::query!("SELECT").execute(&state.pool).await?;
    Ok(())
}
