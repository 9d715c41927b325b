use super::schema::{RankingEntry, Standing};
use crate::error::{AppError, AppResult};
use crate::extractors::{ClubMember, SessionViewer};
use crate::modules::game::tier::Tier;
use crate::state::AppState;

pub fn require_visible_ratings(member: &ClubMember) -> AppResult<()> {
    if member.hide_ratings {
        let message = format!("club {} has hideRatings on", member.club_id);
        return Err(AppError::forbidden("ratings_hidden", message));
    }
    Ok(())
}

pub async fn get_ranking(state: &AppState, member: &ClubMember) -> AppResult<Vec<RankingEntry>> {
    require_visible_ratings(member)?;
    let rows = sqlx::query!(
        r#"WITH recent AS (
               SELECT membership_id, sum(rating_delta) AS delta
               FROM player_results
               WHERE session_id = (
                   SELECT s.id FROM club_sessions s
                   WHERE s.club_id = $1
                     AND EXISTS (SELECT FROM games g WHERE g.session_id = s.id AND g.status = 'final')
                   ORDER BY s.starts_at DESC LIMIT 1
               )
               GROUP BY membership_id
           )
           SELECT m.player AS "player!", m.rating AS "rating!", m.games_played AS "games_played!",
                  rank() OVER (ORDER BY m.rating DESC) AS "rank!",
                  rank() OVER (PARTITION BY m.gender ORDER BY m.rating DESC) AS "gender_rank!",
                  coalesce(recent.delta, 0) AS "recent_delta!"
           FROM membership_players m
           LEFT JOIN recent ON recent.membership_id = m.id
           WHERE m.club_id = $1 AND m.is_current_member AND m.games_played > 0
           ORDER BY m.rating DESC, m.games_played DESC, m.id"#,
        member.club_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let now = state.now();
    Ok(rows
        .into_iter()
        .map(|row| RankingEntry {
            player: row.player.into_player(now),
            rank: row.rank,
            gender_rank: row.gender_rank,
            rating: row.rating,
            tier: Tier::from_rating(row.rating),
            games_played: row.games_played,
            recent_delta: row.recent_delta,
        })
        .collect())
}

pub async fn get_standings(state: &AppState, viewer: &SessionViewer) -> AppResult<Vec<Standing>> {
    if viewer.hide_ratings {
        return Ok(Vec::new());
    }
    let rows = sqlx::query!(
        r#"WITH totals AS (
               SELECT membership_id,
                      count(*) FILTER (WHERE points_for > points_against) AS win_count,
                      count(*) FILTER (WHERE points_for < points_against) AS loss_count,
                      sum(points_for - points_against) AS point_difference,
                      sum(rating_delta) AS rating_delta
               FROM player_results WHERE session_id = $1 GROUP BY membership_id
           )
           SELECT m.player AS "player!", win_count AS "win_count!", loss_count AS "loss_count!",
                  point_difference AS "point_difference!", rating_delta AS "rating_delta!",
                  rank() OVER (ORDER BY win_count DESC, loss_count, point_difference DESC) AS "rank!"
           FROM totals JOIN membership_players m ON m.id = totals.membership_id
           ORDER BY "rank!", m.display_name, m.id"#,
        viewer.session_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let now = state.now();
    Ok(rows
        .into_iter()
        .map(|row| Standing {
            player: row.player.into_player(now),
            rank: row.rank,
            win_count: row.win_count,
            loss_count: row.loss_count,
            point_difference: row.point_difference,
            rating_delta: row.rating_delta,
        })
        .collect())
}
