use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::progress::{TitleGame, TitleProgress};
use super::replay::Replay;
use crate::error::AppResult;

pub type ReplaysByMembership = BTreeMap<Uuid, Replay>;

/// Pairs of membership id and title key, as the parallel arrays that `unnest` takes.
pub type MemberTitles = (Vec<Uuid>, Vec<String>);

/// The stored state of one of a game's players. Both folds are empty before their first game.
pub struct StoredProgress {
    pub membership_id: Uuid,
    pub game_started_at: DateTime<Utc>,
    pub progress: TitleProgress,
    pub checkpoint: TitleProgress,
}

pub async fn load_game_progress(
    connection: &mut PgConnection,
    game_id: Uuid,
) -> AppResult<Vec<StoredProgress>> {
    let rows = sqlx::query!(
        r#"SELECT p.membership_id, g.started_at AS "started_at!",
                  t.progress AS "progress?: Json<TitleProgress>",
                  t.checkpoint AS "checkpoint?: Json<TitleProgress>"
           FROM games g
           JOIN game_players p ON p.game_id = g.id
           LEFT JOIN title_progress t ON t.membership_id = p.membership_id
           WHERE g.id = $1"#,
        game_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| StoredProgress {
            membership_id: row.membership_id,
            game_started_at: row.started_at,
            progress: row.progress.unwrap_or_default().0,
            checkpoint: row.checkpoint.unwrap_or_default().0,
        })
        .collect())
}

/// Returns, in play order, the final games of each member that follow their replay's checkpoint.
pub async fn load_title_games(
    connection: &mut PgConnection,
    replays: &ReplaysByMembership,
) -> AppResult<Vec<TitleGame>> {
    let (membership_ids, checkpoint_times): (Vec<Uuid>, Vec<DateTime<Utc>>) = replays
        .iter()
        .map(|(id, replay)| (*id, replay.checkpoint.get_last_started_at()))
        .unzip();
    Ok(sqlx::query_as!(
        TitleGame,
        r#"SELECT r.membership_id AS "membership_id!", r.started_at AS "started_at!",
                  r.session_id AS "session_id!", r.event = 'XD' AS "is_mixed_doubles!",
                  r.points_for AS "points_for!", r.points_against AS "points_against!",
                  s.target_points, r.partner_id AS "partner_id!",
                  r.opponent_rating_gap AS "opponent_rating_gap!"
           FROM unnest($1::uuid[], $2::timestamptz[]) AS replayed (membership_id, checkpoint_at)
           JOIN player_results r
               ON r.membership_id = replayed.membership_id AND r.started_at > replayed.checkpoint_at
           JOIN club_sessions s ON s.id = r.session_id
           ORDER BY r.started_at, r.finished_at, r.game_id"#,
        &membership_ids,
        &checkpoint_times,
    )
    .fetch_all(connection)
    .await?)
}

/// Saves `replays`, awards each title that they earn and the member does not hold yet, and
/// withdraws `lost_titles`.
pub async fn save_progress(
    connection: &mut PgConnection,
    replays: &ReplaysByMembership,
    (lost_membership_ids, lost_title_keys): &MemberTitles,
    game_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let (membership_ids, title_keys): MemberTitles = replays
        .iter()
        .flat_map(|(id, replay)| {
            let keys = replay.progress.list_title_keys().into_iter();
            keys.map(|key| (*id, key.to_owned()))
        })
        .unzip();
    sqlx::query!(
        "WITH saved AS (
             INSERT INTO title_progress (membership_id, progress, checkpoint)
             SELECT key::uuid, value -> 'progress', value -> 'checkpoint' FROM jsonb_each($1)
             ON CONFLICT (membership_id) DO UPDATE
             SET progress = excluded.progress, checkpoint = excluded.checkpoint
         ), awarded AS (
             INSERT INTO title_awards (membership_id, title_key, game_id, earned_at)
             SELECT membership_id, title_key, $4, $5
             FROM unnest($2::uuid[], $3::text[]) AS earned (membership_id, title_key)
             ON CONFLICT DO NOTHING
         )
         DELETE FROM title_awards
         WHERE (membership_id, title_key) IN (SELECT * FROM unnest($6::uuid[], $7::text[]))",
        Json(replays) as _,
        &membership_ids,
        &title_keys,
        game_id,
        now,
        lost_membership_ids,
        lost_title_keys,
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
