//! Who plays in a game. Slots 0 and 1 are team A; 2 and 3 are team B.

use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::db::resolve_membership_ids;
use crate::error::{AppError, AppResult};

pub type Lineup = [Uuid; 4];

/// Writes the players of each unscored game, and derives its event from their genders.
pub async fn replace_lineups(
    connection: &mut PgConnection,
    lineups: &[(Uuid, Lineup)],
) -> AppResult<()> {
    let game_ids: Vec<Uuid> = lineups.iter().flat_map(|(id, _)| [*id; 4]).collect();
    let membership_ids: Vec<Uuid> = lineups.iter().flat_map(|(_, lineup)| *lineup).collect();
    sqlx::query!(
        "WITH written AS (
            INSERT INTO game_players (game_id, slot, membership_id)
            SELECT game_id, (ordinal - 1) % 4, membership_id
            FROM unnest($1::uuid[], $2::uuid[]) WITH ORDINALITY AS t (game_id, membership_id, ordinal)
            ON CONFLICT (game_id, slot) DO UPDATE SET membership_id = excluded.membership_id
            RETURNING game_id, slot, membership_id
        ), events AS (
            SELECT w.game_id, CASE
                WHEN bool_or(m.gender = 'unspecified') THEN 'OPEN'
                WHEN bool_and(m.gender = 'male') THEN 'MD'
                WHEN bool_and(m.gender = 'female') THEN 'WD'
                WHEN count(DISTINCT (w.slot / 2, m.gender)) = 4 THEN 'XD'
                ELSE 'OPEN'
            END::game_event AS event
            FROM written w
            JOIN memberships m ON m.id = w.membership_id
            GROUP BY w.game_id
        )
        UPDATE games g SET event = e.event FROM events e WHERE g.id = e.game_id",
        &game_ids,
        &membership_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Checks a line-up from a request, and follows merges.
pub async fn resolve_lineup(
    connection: &mut PgConnection,
    club_id: Uuid,
    membership_ids: &[Uuid],
) -> AppResult<Lineup> {
    let resolved_ids = resolve_membership_ids(connection, club_id, membership_ids).await?;
    Lineup::try_from(resolved_ids)
        .ok()
        .filter(|lineup| HashSet::from(*lineup).len() == lineup.len())
        .ok_or_else(|| {
            AppError::unprocessable(
                "invalid_lineup",
                "membershipIds must name 4 distinct players",
            )
        })
}
