//! The club's payment instructions.

use uuid::Uuid;

use crate::error::AppResult;
use crate::state::AppState;

pub async fn get_instructions(state: &AppState, club_id: Uuid) -> AppResult<String> {
    let instructions = sqlx::query_scalar!(
        "SELECT payment_instructions FROM clubs WHERE id = $1",
        club_id
    )
    .fetch_optional(&state.pool)
    .await?;
    Ok(instructions.unwrap_or_default())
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
