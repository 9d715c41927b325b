use uuid::Uuid;

use super::recent_games::list_recent_games;
use super::schema::{MemberCard, MemberStanding};
use crate::club_time::parse_time_zone;
use crate::error::{AppError, AppResult};
use crate::extractors::AuthUser;
use crate::modules::game::tier::{Tier, find_next_tier};
use crate::state::AppState;

pub async fn list_own_cards(state: &AppState, user: &AuthUser) -> AppResult<Vec<MemberCard>> {
    let membership_ids = sqlx::query_scalar!(
        "SELECT id FROM memberships
         WHERE user_id = $1 AND left_at IS NULL AND (is_current_member OR games_played > 0)",
        user.user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    load_cards(state, user, &membership_ids).await
}

/// Members read the cards of their club, and a visitor reads their own. Someone who has only applied
/// has no card for other members, because applications are for organisers alone.
pub async fn get_member_card(
    state: &AppState,
    user: &AuthUser,
    membership_id: Uuid,
) -> AppResult<MemberCard> {
    let readable_ids = sqlx::query_scalar!(
        r#"SELECT coalesce(m.merged_into_id, m.id) AS "id!"
           FROM memberships m
           JOIN memberships viewer ON viewer.club_id = m.club_id AND viewer.user_id = $2
           WHERE m.id = $1 AND viewer.left_at IS NULL AND (
               viewer.id = m.id
               OR viewer.role IN ('owner', 'admin')
               OR viewer.is_current_member AND (m.role <> 'visitor' OR m.games_played > 0 OR EXISTS (
                   SELECT FROM replies r
                   WHERE r.membership_id = m.id AND r.state NOT IN ('pending_visitor', 'rejected')
               ))
           )"#,
        membership_id,
        user.user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    load_cards(state, user, &readable_ids)
        .await?
        .pop()
        .ok_or_else(|| {
            let message = format!("membership {membership_id} is not in one of the user's clubs");
            AppError::not_found("member_not_found", message)
        })
}

async fn load_cards(
    state: &AppState,
    viewer: &AuthUser,
    membership_ids: &[Uuid],
) -> AppResult<Vec<MemberCard>> {
    let rows = sqlx::query!(
        r#"SELECT m.player AS "player!", m.rating AS "rating!", m.games_played AS "games_played!",
                  m.joined_at AS "joined_at!", m.is_current_member AS "is_current_member!",
                  c.id AS club_id, c.name, c.time_zone, c.hide_ratings,
                  (SELECT coalesce(sum(win_count), 0)::int FROM event_records
                   WHERE membership_id = m.id) AS "win_count!",
                  CASE WHEN m.is_current_member AND m.games_played > 0 THEN (
                      SELECT count(*) + 1 FROM memberships other
                      WHERE other.club_id = m.club_id AND other.is_current_member
                        AND other.games_played > 0 AND other.rating > m.rating
                  ) END AS rank
           FROM membership_players m JOIN clubs c ON c.id = m.club_id
           WHERE m.id = ANY($1)
           ORDER BY m.is_current_member DESC, m.joined_at, m.id"#,
        membership_ids,
    )
    .fetch_all(&state.pool)
    .await?;
    let mut recent_games = list_recent_games(&state.pool, membership_ids).await?;
    let now = state.now();

    rows.into_iter()
        .map(|row| {
            let is_own_pro_card = viewer.is_pro && row.player.user_id == Some(viewer.user_id);
            let standing = MemberStanding {
                rating: row.rating,
                tier: Tier::from_rating(row.rating),
                rank: row.rank,
                next_tier: find_next_tier(row.rating).filter(|_| is_own_pro_card),
            };
            Ok(MemberCard {
                club_id: row.club_id,
                club_name: row.name,
                joined_on: row
                    .joined_at
                    .with_timezone(&parse_time_zone(&row.time_zone)?)
                    .date_naive(),
                is_current_member: row.is_current_member,
                games_played: row.games_played,
                win_count: row.win_count,
                standing: (!row.hide_ratings).then_some(standing),
                recent_games: recent_games
                    .remove(&row.player.membership_id)
                    .unwrap_or_default(),
                player: row.player.into_player(now),
            })
        })
        .collect()
}
