use std::collections::HashMap;

use sqlx::PgPool;
use uuid::Uuid;

use super::schema::RecentGame;
use crate::club_time::parse_time_zone;
use crate::error::AppResult;

const RECENT_GAME_COUNT: i64 = 5;

/// The last games of each of `membership_ids`, in reverse play order.
pub async fn list_recent_games(
    pool: &PgPool,
    membership_ids: &[Uuid],
) -> AppResult<HashMap<Uuid, Vec<RecentGame>>> {
    // Slots 0 and 1 are team A, so `slot / 2` is the team and `slot # 1` is the partner's slot.
    // The bound on `started_at` limits the index range; the planner assumes a short history, and
    // would otherwise sort all of it.
    let rows = sqlx::query!(
        r#"SELECT requested.id AS "membership_id!", g.game_id AS "game_id!",
                  g.session_id AS "session_id!", g.event AS "event!", s.starts_at, c.time_zone,
                  g.points_for AS "points_for!", g.points_against AS "points_against!",
                  CASE WHEN NOT c.hide_ratings THEN g.rating_delta END AS rating_delta,
                  lineup.partner_name AS "partner_name!", lineup.opponent_names AS "opponent_names!"
           FROM unnest($1::uuid[]) AS requested (id)
           CROSS JOIN LATERAL (
               SELECT * FROM player_results
               WHERE membership_id = requested.id AND started_at >= coalesce((
                   SELECT started_at FROM game_players
                   WHERE membership_id = requested.id AND started_at IS NOT NULL
                   ORDER BY started_at DESC OFFSET $2::bigint - 1 LIMIT 1
               ), '-infinity')
               ORDER BY started_at DESC, finished_at DESC LIMIT $2
           ) g
           CROSS JOIN LATERAL (
               SELECT min(m.display_name) FILTER (WHERE p.slot = g.slot # 1) AS partner_name,
                      array_agg(m.display_name ORDER BY p.slot)
                          FILTER (WHERE p.slot / 2 <> g.slot / 2) AS opponent_names
               FROM game_players p JOIN memberships m ON m.id = p.membership_id
               WHERE p.game_id = g.game_id
           ) lineup
           JOIN club_sessions s ON s.id = g.session_id
           JOIN clubs c ON c.id = s.club_id
           ORDER BY g.started_at DESC, g.finished_at DESC"#,
        membership_ids,
        RECENT_GAME_COUNT,
    )
    .fetch_all(pool)
    .await?;

    let mut games_by_membership_id: HashMap<Uuid, Vec<RecentGame>> = HashMap::new();
    for row in rows {
        let time_zone = parse_time_zone(&row.time_zone)?;
        games_by_membership_id
            .entry(row.membership_id)
            .or_default()
            .push(RecentGame {
                game_id: row.game_id,
                session_id: row.session_id,
                date: row.starts_at.with_timezone(&time_zone).date_naive(),
                event: row.event,
                points_for: row.points_for,
                points_against: row.points_against,
                partner_name: row.partner_name,
                opponent_names: row.opponent_names,
                rating_delta: row.rating_delta,
            });
    }
    Ok(games_by_membership_id)
}
