use sqlx::PgConnection;
use uuid::Uuid;

use super::lineup::resolve_planned_lineups;
use super::queries::{load_snapshot, mark_round_started};
use super::schema::StartRoundRequest;
use super::snapshot::Snapshot;
use crate::db::lock_session;
use crate::error::{AppError, AppResult};
use crate::events::EventKind;
use crate::extractors::SessionOrganiser;
use crate::modules::game::lineup::replace_lineups;
use crate::modules::reply::service::require_open_session;
use crate::state::AppState;

/// A start that carries its line-up reports games that were played, so it is always recorded.
/// Starting a round again changes nothing.
pub async fn start_round(
    state: &AppState,
    organiser: &SessionOrganiser,
    round_id: Uuid,
    request: StartRoundRequest,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let session = lock_session(&mut transaction, organiser.session_id).await?;
    let snapshot = load_snapshot(&mut transaction, organiser, state.now()).await?;
    if !request
        .write
        .claim(&mut transaction, organiser.user_id, snapshot.now)
        .await?
    {
        return Ok(());
    }

    if let Some(games) = &request.games {
        let lineups =
            resolve_planned_lineups(&mut transaction, organiser.club_id, round_id, games).await?;
        if lineups.is_empty() {
            return Ok(());
        }
        replace_lineups(&mut transaction, &lineups).await?;
    } else if snapshot
        .started_rounds
        .iter()
        .any(|round| round.id == round_id)
    {
        return Ok(());
    } else {
        require_open_session(&session)?;
        require_startable(&snapshot, round_id)?;
    }

    let started_at = request.write.calculate_edit_time(snapshot.now);
    let attendance = snapshot.get_attendance(snapshot.get_minute_at(started_at));
    mark_round_started(&mut transaction, round_id, &attendance, started_at).await?;
    renumber_rounds(&mut transaction, snapshot.session_id).await?;
    mark_replacement_plan_stale(&mut transaction, round_id).await?;
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    Ok(())
}

fn require_startable(snapshot: &Snapshot, round_id: Uuid) -> AppResult<()> {
    if snapshot.get_planned_index(round_id)? > 0 {
        let message = format!("an earlier planned round must start before round {round_id}");
        return Err(AppError::conflict("round_out_of_order", message));
    }
    let available_ids = snapshot
        .get_attendance(snapshot.estimate_minute(0))
        .available_ids;
    let next_round = snapshot.planned_rounds.iter().take(1);
    let unavailable_id = next_round
        .flat_map(|round| &round.games)
        .flat_map(|game| game.membership_ids)
        .find(|id| !available_ids.contains(id));
    match unavailable_id {
        Some(id) => Err(AppError::conflict(
            "player_unavailable",
            format!("membership {id} is unavailable"),
        )),
        None => Ok(()),
    }
}

/// A queued start can bring a discarded round back between others.
async fn renumber_rounds(connection: &mut PgConnection, session_id: Uuid) -> AppResult<()> {
    sqlx::query!(
        "UPDATE rounds r SET number = ordered.number
         FROM (
             SELECT id, count(*) FILTER (WHERE NOT is_refill) OVER (ORDER BY started_at, sequence) AS number
             FROM rounds
             WHERE session_id = $1 AND (started_at IS NOT NULL OR discarded_at IS NULL)
         ) ordered
         WHERE r.id = ordered.id AND r.number <> ordered.number",
        session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// If `started_round_id` had been discarded, the current plan was generated without its rests and
/// partnerships. A round is stale while its `available_ids` differ from the attendance, so clearing
/// them keeps it stale until it is regenerated.
async fn mark_replacement_plan_stale(
    connection: &mut PgConnection,
    started_round_id: Uuid,
) -> AppResult<()> {
    sqlx::query!(
        "UPDATE rounds SET available_ids = '{}'
         WHERE session_id = (SELECT session_id FROM rounds WHERE id = $1 AND discarded_at IS NOT NULL)
           AND started_at IS NULL AND discarded_at IS NULL",
        started_round_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
