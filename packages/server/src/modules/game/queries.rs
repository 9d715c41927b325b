use anyhow::anyhow;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schema::ScoreRequest;
use crate::enums::GameStatus;
use crate::error::AppResult;

pub struct StoredGame {
    pub id: Uuid,
    pub status: GameStatus,
    pub score_a: Option<i32>,
    pub score_b: Option<i32>,
    pub finished_at: Option<DateTime<Utc>>,
    pub score_edited_at: Option<DateTime<Utc>>,
    pub membership_ids: Vec<Uuid>,
    pub substituted_ids: Vec<Uuid>,
}

#[derive(Clone, Copy)]
pub struct RatedPlayer {
    pub rating: i32,
    pub games_played: i32,
    pub rating_before: Option<i32>,
    pub k_factor: Option<i32>,
}

/// As on the board, a game reads as live once another game's score has started its round.
pub async fn load_game(connection: &mut PgConnection, game_id: Uuid) -> AppResult<StoredGame> {
    Ok(sqlx::query_as!(
        StoredGame,
        r#"SELECT g.id, score_a, score_b, finished_at, score_edited_at, substituted_ids,
                  CASE WHEN g.status = 'planned' AND r.started_at IS NOT NULL
                       THEN 'live' ELSE g.status END AS "status!",
                  membership_ids
           FROM games g JOIN rounds r ON r.id = g.round_id WHERE g.id = $1"#,
        game_id,
    )
    .fetch_one(connection)
    .await?)
}

/// Locks the four memberships in id order, and returns them in slot order.
pub async fn lock_players(
    connection: &mut PgConnection,
    game_id: Uuid,
) -> AppResult<[RatedPlayer; 4]> {
    let players = sqlx::query_as!(
        RatedPlayer,
        "SELECT rating, games_played, rating_before, k_factor
         FROM (
             SELECT m.rating, m.games_played, p.rating_before, p.k_factor, p.slot
             FROM game_players p JOIN memberships m ON m.id = p.membership_id
             WHERE p.game_id = $1 ORDER BY m.id FOR NO KEY UPDATE OF m
         ) locked
         ORDER BY slot",
        game_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(players
        .try_into()
        .map_err(|_| anyhow!("game {game_id} does not have 4 players"))?)
}

/// A game that never started on the server starts, with its round, at `edited_at`.
pub async fn save_score(
    connection: &mut PgConnection,
    game_id: Uuid,
    request: &ScoreRequest,
    scored_by: Uuid,
    edited_at: DateTime<Utc>,
    now: DateTime<Utc>,
) -> AppResult<()> {
    sqlx::query!(
        "WITH scored AS (
             UPDATE games
             SET status = 'final', score_a = $2, score_b = $3, scored_by = $4, score_edited_at = $5,
                 started_at = coalesce(started_at, $5), finished_at = coalesce(finished_at, $6)
             WHERE id = $1
             RETURNING round_id
         )
         UPDATE rounds SET started_at = $5
         WHERE id = (SELECT round_id FROM scored) AND started_at IS NULL",
        game_id,
        request.score_a,
        request.score_b,
        scored_by,
        edited_at,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn save_edit_time(
    connection: &mut PgConnection,
    game_id: Uuid,
    edited_at: DateTime<Utc>,
) -> AppResult<()> {
    sqlx::query!(
        "UPDATE games SET score_edited_at = $2 WHERE id = $1",
        game_id,
        edited_at
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_void(connection: &mut PgConnection, game_id: Uuid) -> AppResult<()> {
    sqlx::query!(
        "UPDATE games SET status = 'void', score_a = NULL, score_b = NULL WHERE id = $1",
        game_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Stores a game's rating values, in slot order, and applies the difference from the previous
/// ones to the memberships. Empty slices clear the values, which reverses the game. Call it after
/// the game's score or void is stored, since it also copies the result to the players' rows.
pub async fn replace_ratings(
    connection: &mut PgConnection,
    game_id: Uuid,
    ratings_before: &[i32],
    k_factors: &[i32],
    deltas: &[i32],
) -> AppResult<()> {
    sqlx::query!(
        "WITH replaced AS (
             UPDATE game_players p
             SET rating_before = ($2::int[])[p.slot + 1], k_factor = ($3::int[])[p.slot + 1],
                 rating_delta = ($4::int[])[p.slot + 1],
                 started_at = CASE WHEN g.status = 'final' THEN g.started_at END,
                 is_win = (p.slot < 2) = (g.score_a > g.score_b)
             FROM games g, game_players previous
             WHERE g.id = $1 AND p.game_id = $1 AND previous.game_id = $1 AND previous.slot = p.slot
             RETURNING p.membership_id, previous.rating_delta AS old_delta, p.rating_delta AS new_delta
         )
         UPDATE memberships m
         SET rating = m.rating + coalesce(new_delta, 0) - coalesce(old_delta, 0),
             games_played = m.games_played + num_nonnulls(new_delta) - num_nonnulls(old_delta)
         FROM replaced WHERE m.id = replaced.membership_id",
        game_id,
        ratings_before,
        k_factors,
        deltas,
    )
    .execute(connection)
    .await?;
    Ok(())
}
