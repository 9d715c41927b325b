//! The club's payment instructions.

use uuid::Uuid;

use crate::error::{AppError, AppResult};
use crate::state::AppState;

pub async fn get_instructions(state: &AppState, club_id: Uuid) -> AppResult<String> {
    sqlx::query_scalar!(
        "SELECT payment_instructions FROM clubs WHERE id = $1",
        club_id
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| AppError::not_found("not_found", format!("club {club_id} does not exist")))
}

pub async fn set_instructions(
    state: &AppState,
    club_id: Uuid,
    instructions: &str,
) -> AppResult<()> {
    sqlx::query!(
        "UPDATE clubs SET payment_instructions = $2 WHERE id = $1",
        club_id,
        instructions,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
