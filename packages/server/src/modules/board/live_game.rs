//! Changes to the courts while a round is being played.

use anyhow::Context;
use uuid::Uuid;

use super::generator::{RoundInput, generate_rounds};
use super::plan::list_round_inputs;
use super::queries::{
    discard_rounds, insert_rounds, lock_open_snapshot, lock_snapshot, mark_round_started,
};
use super::schema::{RefillCourtRequest, SubstitutePlayerRequest};
use super::snapshot::Snapshot;
use crate::db::resolve_membership_id;
use crate::enums::GameStatus;
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::extractors::SessionOrganiser;
use crate::modules::game::lineup::replace_lineups;
use crate::state::AppState;

/// Starts the next game on one court, from everyone who is not playing on another, and replans the
/// planned rounds after it.
pub async fn refill_court(
    state: &AppState,
    organiser: &SessionOrganiser,
    request: RefillCourtRequest,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let mut snapshot = lock_open_snapshot(&mut transaction, organiser, state.now()).await?;
    require_free_court(&snapshot, &request)?;

    let busy_ids: Vec<Uuid> = (snapshot.list_running_games().into_iter())
        .filter(|game| game.court_number != request.court_number)
        .flat_map(|game| game.membership_ids)
        .collect();
    let mut inputs = vec![RoundInput {
        number: snapshot.get_last_started_number(),
        attendance: snapshot
            .get_attendance(snapshot.estimate_minute(0))
            .exclude_players(&busy_ids),
        refilled_court_number: Some(request.court_number),
        rejected_games: Vec::new(),
    }];
    inputs.extend(list_round_inputs(
        &snapshot,
        0..snapshot.planned_rounds.len(),
    ));
    discard_rounds(&mut transaction, &mut snapshot, 0).await?;

    let rounds = generate_rounds(&mut transaction, &snapshot, inputs).await?;
    insert_rounds(&mut transaction, &snapshot, &rounds).await?;
    let refill = rounds
        .first()
        .context("no round was generated for the refill")?;
    mark_round_started(
        &mut transaction,
        refill.id,
        &refill.attendance,
        snapshot.now,
    )
    .await?;
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    Ok(())
}

fn require_free_court(snapshot: &Snapshot, request: &RefillCourtRequest) -> AppResult<()> {
    if request.court_number > snapshot.court_count {
        let message = format!(
            "courtNumber exceeds the session's courtCount of {}",
            snapshot.court_count
        );
        return Err(AppError::invalid_field("courtNumber", "too_large", message));
    }
    if snapshot.started_rounds.is_empty() {
        return Err(AppError::conflict(
            "no_round_started",
            "a refill needs a started round",
        ));
    }
    let is_occupied = (snapshot.list_running_games().iter()).any(|game| {
        game.court_number == request.court_number && Some(game.id) != request.finished_game_id
    });
    if is_occupied {
        let message = format!("a game is being played on court {}", request.court_number);
        return Err(AppError::conflict("court_occupied", message));
    }
    Ok(())
}

/// Replaces one player of a game that has started and has no score.
pub async fn substitute_player(
    state: &AppState,
    organiser: &SessionOrganiser,
    game_id: Uuid,
    request: SubstitutePlayerRequest,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let snapshot = lock_snapshot(&mut transaction, organiser, state.now()).await?;
    let outgoing_id = resolve_membership_id(
        &mut transaction,
        organiser.club_id,
        request.outgoing_membership_id,
    )
    .await?;
    let incoming_id = resolve_membership_id(
        &mut transaction,
        organiser.club_id,
        request.incoming_membership_id,
    )
    .await?;

    let (round, game) = (snapshot.started_rounds.iter())
        .flat_map(|round| round.games.iter().map(move |game| (round, game)))
        .find(|(_, game)| {
            game.id == game_id
                && game.status == GameStatus::Live
                && game.membership_ids.contains(&outgoing_id)
        })
        .ok_or_else(|| {
            let message = format!("game {game_id} is not live with outgoingMembershipId in it");
            AppError::conflict("lineup_changed", message)
        })?;
    let is_attending = snapshot
        .find_player(incoming_id)
        .is_some_and(|entry| entry.is_attending);
    let is_playing = (snapshot.list_running_games().into_iter().chain([game]))
        .any(|game| game.membership_ids.contains(&incoming_id));
    if !is_attending || is_playing {
        let message = "incomingMembershipId is not attending, or is already on a court";
        return Err(AppError::conflict("player_unavailable", message));
    }

    let lineup = game
        .membership_ids
        .map(|id| if id == outgoing_id { incoming_id } else { id });
    replace_lineups(&mut transaction, &[(game_id, lineup)]).await?;
    // The outgoing player missed the game. The history ignores the incoming player's rest row.
    sqlx::query!(
        "WITH rest AS (
             INSERT INTO round_rests (round_id, membership_id, is_away) VALUES ($1, $2, true)
             ON CONFLICT DO NOTHING
         )
         UPDATE games SET substituted_ids = substituted_ids || $2 WHERE id = $3",
        round.id,
        outgoing_id,
        game_id,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    Ok(())
}
