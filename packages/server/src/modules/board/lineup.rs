//! Swaps. A swap arrives as the round's whole line-up, so that a replay or two organisers' swaps
//! can never put a player on two courts.

use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::schema::{GameLineup, ReplaceLineupRequest};
use super::snapshot::create_round_started_error;
use crate::db::{lock_session, resolve_membership_ids};
use crate::enums::GameStatus;
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::extractors::SessionOrganiser;
use crate::modules::game::lineup::{Lineup, replace_lineups};
use crate::state::AppState;

/// Also accepted after a close or a replan, since a queued start of this round may follow.
pub async fn replace_round_lineup(
    state: &AppState,
    organiser: &SessionOrganiser,
    round_id: Uuid,
    request: ReplaceLineupRequest,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    lock_session(&mut transaction, organiser.session_id).await?;
    if !request
        .write
        .claim(&mut transaction, organiser.user_id, now)
        .await?
    {
        return Ok(());
    }
    let lineups = resolve_planned_lineups(
        &mut transaction,
        organiser.club_id,
        round_id,
        &request.games,
    )
    .await?;
    if lineups.len() < request.games.len() {
        return Err(create_round_started_error(round_id));
    }

    // One user's swaps arrive in order, whatever the network's delay did to their edit times.
    let result = sqlx::query!(
        "UPDATE rounds SET lineup_edited_at = $2, lineup_edited_by = $3
         WHERE id = $1 AND (lineup_edited_at IS NULL OR lineup_edited_at <= $2 OR lineup_edited_by = $3)",
        round_id,
        request.write.calculate_edit_time(now),
        organiser.user_id,
    )
    .execute(&mut *transaction)
    .await?;
    if result.rows_affected() == 1 {
        replace_lineups(&mut transaction, &lineups).await?;
    }
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    Ok(())
}

/// Checks that `games` are exactly the round's games, with no player twice. Returns the line-ups of
/// those that are still planned.
pub async fn resolve_planned_lineups(
    connection: &mut PgConnection,
    club_id: Uuid,
    round_id: Uuid,
    games: &[GameLineup],
) -> AppResult<Vec<(Uuid, Lineup)>> {
    let stored_games = sqlx::query!("SELECT id, status FROM games WHERE round_id = $1", round_id)
        .fetch_all(&mut *connection)
        .await?;
    let has_every_game = stored_games
        .iter()
        .all(|stored| games.iter().any(|game| game.id == stored.id));
    if !has_every_game || stored_games.len() != games.len() {
        let message = format!("games must list each game of round {round_id} once");
        return Err(AppError::unprocessable("invalid_lineup", message));
    }

    let requested_ids: Vec<Uuid> = games.iter().flat_map(|game| game.membership_ids).collect();
    let membership_ids = resolve_membership_ids(connection, club_id, &requested_ids).await?;
    if membership_ids.iter().collect::<HashSet<_>>().len() != membership_ids.len() {
        return Err(AppError::unprocessable(
            "invalid_lineup",
            "a membershipId appears twice in games",
        ));
    }

    let is_planned = |id: Uuid| {
        stored_games
            .iter()
            .any(|game| game.id == id && game.status == GameStatus::Planned)
    };
    let lineups = games
        .iter()
        .zip(membership_ids.as_chunks().0)
        .map(|(game, &lineup)| (game.id, lineup));
    Ok(lineups.filter(|(id, _)| is_planned(*id)).collect())
}
