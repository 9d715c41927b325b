use std::collections::HashMap;

use chrono::{DateTime, Datelike, NaiveDate, Utc};
use sqlx::PgPool;
use uuid::Uuid;

use super::history::PlayedGame;
use super::schema::{EventStanding, GoalMetric};
use crate::enums::GameEvent;
use crate::error::AppResult;
use crate::extractors::ClubMember;
use crate::player::{Player, PlayerRow};

const MIN_STANDING_GAME_COUNT: i32 = 3;

pub type PlayersById = HashMap<Uuid, Player>;

pub struct MemberRow {
    pub player: PlayerRow,
    pub starting_rating: i32,
    pub goal_metric: Option<GoalMetric>,
    pub goal_target: Option<i32>,
}

pub struct EarnedTitle {
    pub year: i32,
    pub key: String,
}

pub async fn load_member(
    pool: &PgPool,
    member: &ClubMember,
    month: NaiveDate,
) -> AppResult<MemberRow> {
    Ok(sqlx::query_as!(
        MemberRow,
        r#"SELECT m.player AS "player!", m.starting_rating AS "starting_rating!",
                  g.metric AS "goal_metric?: GoalMetric", g.target AS "goal_target?"
           FROM membership_players m
           LEFT JOIN monthly_goals g ON g.membership_id = m.id AND g.month = $2
           WHERE m.id = $1"#,
        member.membership_id,
        month,
    )
    .fetch_one(pool)
    .await?)
}

/// Returns the member's final games in play order.
pub async fn load_games(pool: &PgPool, member: &ClubMember) -> AppResult<Vec<PlayedGame>> {
    let rows = sqlx::query!(
        r#"SELECT r.started_at AS "started_at!", r.event AS "event!", r.points_for AS "points_for!",
                  r.points_against AS "points_against!", r.rating_delta AS "rating_delta!",
                  r.partner_id AS "partner_id!", r.opponent_ids AS "opponent_ids!"
           FROM player_results r
           WHERE r.membership_id = $1
           ORDER BY r.started_at, r.finished_at, r.game_id"#,
        member.membership_id,
    )
    .fetch_all(pool)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| PlayedGame {
            date: row.started_at.with_timezone(&member.time_zone).date_naive(),
            event: row.event,
            points_for: row.points_for,
            points_against: row.points_against,
            rating_delta: row.rating_delta,
            partner_id: row.partner_id,
            opponent_ids: row.opponent_ids,
        })
        .collect())
}

pub async fn load_players(
    pool: &PgPool,
    membership_ids: &[Uuid],
    now: DateTime<Utc>,
) -> AppResult<PlayersById> {
    let rows = sqlx::query_scalar!(
        r#"SELECT player AS "player!" FROM membership_players WHERE id = ANY($1)"#,
        membership_ids,
    )
    .fetch_all(pool)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| (row.membership_id, row.into_player(now)))
        .collect())
}

pub async fn load_standings(
    pool: &PgPool,
    member: &ClubMember,
) -> AppResult<HashMap<GameEvent, EventStanding>> {
    let rows = sqlx::query!(
        r#"SELECT event AS "event!", rank AS "rank!", player_count AS "player_count!"
           FROM (
               SELECT r.membership_id, r.event, count(*) OVER (PARTITION BY r.event) AS player_count,
                      rank() OVER (
                          PARTITION BY r.event ORDER BY r.win_count::float8 / r.game_count DESC
                      ) AS rank
               FROM memberships m JOIN event_records r ON r.membership_id = m.id
               WHERE m.club_id = $1 AND m.is_current_member AND r.game_count >= $3
           ) ranked
           WHERE membership_id = $2"#,
        member.club_id,
        member.membership_id,
        MIN_STANDING_GAME_COUNT,
    )
    .fetch_all(pool)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| {
            let standing = EventStanding {
                rank: row.rank,
                player_count: row.player_count,
            };
            (row.event, standing)
        })
        .collect())
}

/// Returns the member's titles, newest first.
pub async fn load_titles(pool: &PgPool, member: &ClubMember) -> AppResult<Vec<EarnedTitle>> {
    let rows = sqlx::query!(
        "SELECT title_key, earned_at FROM title_awards WHERE membership_id = $1
         ORDER BY earned_at DESC, title_key",
        member.membership_id,
    )
    .fetch_all(pool)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| EarnedTitle {
            year: row.earned_at.with_timezone(&member.time_zone).year(),
            key: row.title_key,
        })
        .collect())
}
