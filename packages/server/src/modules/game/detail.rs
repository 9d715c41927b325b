//! One game as the scoring screen and the result sheet show it.

use uuid::Uuid;

use super::rating::{Team, calculate_game_deltas, get_k_factor};
use super::schema::{GameDetail, GameDetailPlayer, RatingChange, Stake};
use super::score::find_edit_deadline;
use crate::enums::GameStatus;
use crate::error::{AppError, AppResult};
use crate::extractors::SessionViewer;
use crate::state::AppState;

pub async fn get_game_detail(
    state: &AppState,
    viewer: &SessionViewer,
    game_id: Uuid,
) -> AppResult<GameDetail> {
    let now = state.now();
    let rows = sqlx::query!(
        r#"SELECT g.status, g.score_a, g.score_b, g.finished_at, scorer.display_name AS "scored_by?",
                  m.player AS "player!", m.rating AS "rating!", m.games_played AS "games_played!",
                  p.rating_before, p.rating_delta,
                  ARRAY(SELECT a.title_key FROM title_awards a
                        WHERE a.game_id = g.id AND a.membership_id = m.id
                        ORDER BY a.title_key) AS "new_title_keys!"
           FROM games g
           JOIN game_players p ON p.game_id = g.id
           JOIN membership_players m ON m.id = p.membership_id
           LEFT JOIN memberships scorer ON scorer.id = g.scored_by
           WHERE g.id = $1
           ORDER BY p.slot"#,
        game_id,
    )
    .fetch_all(&state.pool)
    .await?;
    let rows: [_; 4] = rows
        .try_into()
        .map_err(|_| AppError::not_found("not_found", format!("game {game_id} does not exist")))?;

    let game = &rows[0];
    let is_unscored = matches!(game.status, GameStatus::Planned | GameStatus::Live);
    let stakes = (is_unscored && viewer.is_pro && !viewer.hide_ratings).then(|| {
        calculate_stakes(
            rows.each_ref().map(|row| row.rating),
            rows.each_ref().map(|row| get_k_factor(row.games_played)),
        )
    });
    Ok(GameDetail {
        id: game_id,
        status: game.status,
        score_a: game.score_a,
        score_b: game.score_b,
        scored_by: game.scored_by.clone(),
        editable_until: find_edit_deadline(game.finished_at, now)
            .filter(|_| game.status == GameStatus::Final),
        players: rows
            .into_iter()
            .enumerate()
            .map(|(slot, row)| GameDetailPlayer {
                player: row.player.into_player(now),
                rating_change: (row.rating_before.zip(row.rating_delta))
                    .filter(|_| !viewer.hide_ratings)
                    .map(|(before, delta)| RatingChange::new(before, delta)),
                stake: stakes.and_then(|stakes| stakes.get(slot).copied()),
                new_title_keys: row.new_title_keys,
            })
            .collect(),
    })
}

fn calculate_stakes(ratings: [i32; 4], k_factors: [i32; 4]) -> [Stake; 4] {
    let [a1_win, a2_win, b1_loss, b2_loss] = calculate_game_deltas(ratings, k_factors, Team::A);
    let [a1_loss, a2_loss, b1_win, b2_win] = calculate_game_deltas(ratings, k_factors, Team::B);
    [
        (a1_win, a1_loss),
        (a2_win, a2_loss),
        (b1_win, b1_loss),
        (b2_win, b2_loss),
    ]
    .map(|(win, loss)| Stake { win, loss })
}
