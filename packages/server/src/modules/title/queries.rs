use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::progress::{TitleGame, TitleProgress};
use crate::error::AppResult;

pub type ProgressByMembership = BTreeMap<Uuid, TitleProgress>;

/// Pairs of membership id and title key, as the parallel arrays that `unnest` takes.
pub type MemberTitles = (Vec<Uuid>, Vec<String>);

/// Returns the stored progress of a game's players, each with whether the game can be appended.
pub async fn load_game_progress(
    connection: &mut PgConnection,
    game_id: Uuid,
) -> AppResult<Vec<(Uuid, TitleProgress, bool)>> {
    let rows = sqlx::query!(
        r#"SELECT m.id, m.games_played, g.started_at AS "started_at!", g.status = 'final' AS "is_final!",
                  t.progress AS "progress?: Json<TitleProgress>"
           FROM games g
           JOIN game_players p ON p.game_id = g.id
           JOIN memberships m ON m.id = p.membership_id
           LEFT JOIN title_progress t ON t.membership_id = m.id
           WHERE g.id = $1"#,
        game_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| {
            let progress = row.progress.unwrap_or_default().0;
            let can_append = row.is_final && progress.can_append(row.games_played, row.started_at);
            (row.id, progress, can_append)
        })
        .collect())
}

/// Returns, in play order, every final game of `membership_ids` and all four sides of `game_id`.
pub async fn load_title_games(
    connection: &mut PgConnection,
    membership_ids: &[Uuid],
    game_id: Option<Uuid>,
) -> AppResult<Vec<TitleGame>> {
    Ok(sqlx::query_as!(
        TitleGame,
        r#"SELECT r.membership_id AS "membership_id!", r.started_at AS "started_at!",
                  r.session_id AS "session_id!", r.event = 'XD' AS "is_mixed_doubles!",
                  r.points_for AS "points_for!", r.points_against AS "points_against!",
                  s.target_points, r.partner_id AS "partner_id!",
                  r.opponent_rating_gap AS "opponent_rating_gap!"
           FROM player_results r
           JOIN club_sessions s ON s.id = r.session_id
           WHERE r.membership_id = ANY($1) OR r.game_id = $2
           ORDER BY r.started_at, r.finished_at, r.game_id"#,
        membership_ids,
        game_id,
    )
    .fetch_all(connection)
    .await?)
}

/// Saves `progress`, and awards each title that it earns and the member does not hold yet.
pub async fn save_progress(
    connection: &mut PgConnection,
    progress: &ProgressByMembership,
    game_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let (membership_ids, title_keys): MemberTitles = progress
        .iter()
        .flat_map(|(id, progress)| {
            let keys = progress.list_title_keys().into_iter();
            keys.map(|key| (*id, key.to_owned()))
        })
        .unzip();
    sqlx::query!(
        "WITH saved AS (
             INSERT INTO title_progress (membership_id, progress)
             SELECT key::uuid, value FROM jsonb_each($1)
             ON CONFLICT (membership_id) DO UPDATE SET progress = excluded.progress
         )
         INSERT INTO title_awards (membership_id, title_key, game_id, earned_at)
         SELECT membership_id, title_key, $4, $5
         FROM unnest($2::uuid[], $3::text[]) AS earned (membership_id, title_key)
         ON CONFLICT DO NOTHING",
        Json(progress) as _,
        &membership_ids,
        &title_keys,
        game_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the awards, and stops displaying a title that its user holds in no other club.
pub async fn withdraw_titles(
    connection: &mut PgConnection,
    (membership_ids, title_keys): &MemberTitles,
) -> AppResult<()> {
    sqlx::query!(
        "WITH withdrawn AS (
             DELETE FROM title_awards
             WHERE (membership_id, title_key) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))
             RETURNING membership_id, title_key
         )
         UPDATE users u SET displayed_title_key = NULL
         FROM withdrawn w JOIN memberships m ON m.id = w.membership_id
         WHERE u.id = m.user_id AND u.displayed_title_key = w.title_key AND NOT EXISTS (
             SELECT FROM memberships other JOIN title_awards a ON a.membership_id = other.id
             WHERE other.user_id = u.id AND other.id <> m.id AND a.title_key = w.title_key
         )",
        membership_ids,
        title_keys,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Moves the retired entry's awards, deletes its progress, and returns its partners.
pub async fn move_awards(
    connection: &mut PgConnection,
    kept_id: Uuid,
    retired_id: Uuid,
) -> AppResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        r#"WITH removed AS (
               DELETE FROM title_awards WHERE membership_id = $2 RETURNING title_key, game_id, earned_at
           ), moved AS (
               INSERT INTO title_awards (membership_id, title_key, game_id, earned_at)
               SELECT $1, title_key, game_id, earned_at FROM removed
               ON CONFLICT (membership_id, title_key) DO UPDATE
               SET game_id = excluded.game_id, earned_at = excluded.earned_at
               WHERE excluded.earned_at < title_awards.earned_at
           )
           DELETE FROM title_progress WHERE membership_id = $2
           RETURNING ARRAY(SELECT jsonb_object_keys(progress -> 'win_count_by_partner')::uuid)
               AS "partner_ids!""#,
        kept_id,
        retired_id,
    )
    .fetch_optional(connection)
    .await?
    .unwrap_or_default())
}
