//! Planning, regenerating and discarding the rounds that have not started.

use std::ops::Range;

use anyhow::Context;
use sqlx::PgConnection;
use uuid::Uuid;

use super::generator::{RoundInput, generate_rounds};
use super::queries::{
    discard_rounds, insert_rounds, load_snapshot, lock_open_snapshot, lock_snapshot,
};
use super::schema::BoardRound;
use super::snapshot::Snapshot;
use super::view::create_board;
use crate::error::AppResult;
use crate::events::EventKind;
use crate::extractors::SessionOrganiser;
use crate::modules::game::lineup::Lineup;
use crate::state::AppState;

/// Regenerating steers away from this many of the round's earlier versions.
const REJECTED_ROUND_LIMIT: i64 = 5;

/// Adds rounds until `round_count` are planned, and returns the next to start. Two organisers who
/// ask at once therefore get the same round.
pub async fn plan_rounds(
    state: &AppState,
    organiser: &SessionOrganiser,
    round_count: usize,
) -> AppResult<BoardRound> {
    let mut transaction = state.pool.begin().await?;
    let snapshot = lock_open_snapshot(&mut transaction, organiser, state.now()).await?;

    let inputs = list_round_inputs(&snapshot, snapshot.planned_rounds.len()..round_count);
    let rounds = generate_rounds(&mut transaction, &snapshot, inputs).await?;
    insert_rounds(&mut transaction, &snapshot, &rounds).await?;
    let snapshot = load_snapshot(&mut transaction, organiser, snapshot.now).await?;
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);

    let next_round = create_board(snapshot, organiser)
        .rounds
        .into_iter()
        .find(|round| !round.is_started);
    Ok(next_round.context("no round is planned after planning")?)
}

/// Replaces the round, and the later ones, whose rests and partnerships were projected through it.
pub async fn regenerate_round(
    state: &AppState,
    organiser: &SessionOrganiser,
    round_id: Uuid,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let mut snapshot = lock_open_snapshot(&mut transaction, organiser, state.now()).await?;
    let planned_index = snapshot.get_planned_index(round_id)?;

    let mut inputs = list_round_inputs(&snapshot, planned_index..snapshot.planned_rounds.len());
    discard_rounds(&mut transaction, &mut snapshot, planned_index).await?;
    if let Some(input) = inputs.first_mut() {
        input.rejected_games =
            load_rejected_games(&mut transaction, snapshot.session_id, input.number).await?;
    }
    let rounds = generate_rounds(&mut transaction, &snapshot, inputs).await?;
    insert_rounds(&mut transaction, &snapshot, &rounds).await?;
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    Ok(())
}

/// Takes the round and the later ones off the plan.
pub async fn discard_round(
    state: &AppState,
    organiser: &SessionOrganiser,
    round_id: Uuid,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let mut snapshot = lock_snapshot(&mut transaction, organiser, state.now()).await?;
    let planned_index = snapshot.get_planned_index(round_id)?;
    discard_rounds(&mut transaction, &mut snapshot, planned_index).await?;
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    Ok(())
}

pub fn list_round_inputs(snapshot: &Snapshot, planned_indices: Range<usize>) -> Vec<RoundInput> {
    planned_indices
        .map(|index| RoundInput {
            number: snapshot.get_last_started_number() + 1 + index as i32,
            attendance: snapshot.get_attendance(snapshot.estimate_minute(index)),
            refilled_court_number: None,
            rejected_games: Vec::new(),
        })
        .collect()
}

async fn load_rejected_games(
    connection: &mut PgConnection,
    session_id: Uuid,
    number: i32,
) -> AppResult<Vec<Lineup>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT array_agg(p.membership_id) AS "lineup!: Lineup"
           FROM (
               SELECT id FROM rounds
               WHERE session_id = $1 AND number = $2 AND started_at IS NULL AND discarded_at IS NOT NULL
               ORDER BY sequence DESC LIMIT $3
           ) r
           JOIN games g ON g.round_id = r.id
           JOIN game_players p ON p.game_id = g.id
           GROUP BY g.id"#,
        session_id,
        number,
        REJECTED_ROUND_LIMIT,
    )
    .fetch_all(connection)
    .await?)
}
