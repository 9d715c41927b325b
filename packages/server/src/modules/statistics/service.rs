use std::cmp::Reverse;
use std::collections::{BTreeMap, HashMap};

use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::history::{self, PlayedGame};
use super::queries::{self, PlayersById};
use super::schema::{
    EventStanding, EventStatistics, GameRecord, GoalMetric, MonthlyGoalRequest, PersonRecord,
    PlayerStatistics, RatingStatistics,
};
use super::summary::summarise_years;
use crate::enums::GameEvent;
use crate::error::AppResult;
use crate::extractors::ClubMember;
use crate::modules::due::month::YearMonth;
use crate::modules::game::tier::{Tier, find_next_tier};
use crate::modules::ranking::service::require_visible_ratings;
use crate::state::AppState;

pub async fn get_statistics(state: &AppState, member: &ClubMember) -> AppResult<PlayerStatistics> {
    let (pool, now) = (&state.pool, state.now());
    let month = get_current_month(member, now);
    let row = queries::load_member(pool, member, month).await?;
    let games = queries::load_games(pool, member).await?;
    let titles = queries::load_titles(pool, member).await?;
    let standings = if member.hide_ratings {
        HashMap::new()
    } else {
        queries::load_standings(pool, member).await?
    };

    let partners = history::sum_games_by_person(&games, PlayedGame::get_partner_ids);
    let opponents = history::sum_games_by_person(&games, PlayedGame::get_opponent_ids);
    let membership_ids: Vec<Uuid> = partners.keys().chain(opponents.keys()).copied().collect();
    let players = queries::load_players(pool, &membership_ids, now).await?;

    let rating = row.starting_rating + history::sum_rating_deltas(&games);
    let visible_starting_rating = Some(row.starting_rating).filter(|_| !member.hide_ratings);
    let goal = (row.goal_metric.zip(row.goal_target))
        .filter(|(metric, _)| *metric != GoalMetric::Rating || !member.hide_ratings)
        .map(|(metric, target)| history::measure_goal(metric, target, month, rating, &games));

    Ok(PlayerStatistics {
        player: row.player.into_player(now),
        total: history::sum_games(&games),
        rating: visible_starting_rating.map(|starting_rating| RatingStatistics {
            starting_rating,
            rating,
            peak_rating: history::find_peak_rating(starting_rating, &games),
            tier: Tier::from_rating(rating),
            next_tier: find_next_tier(rating),
            history: history::build_rating_history(starting_rating, &games),
        }),
        events: list_events(&games, &standings),
        partners: list_people(partners, &players),
        opponents: list_people(opponents, &players),
        month,
        goal,
        yearly_summaries: summarise_years(&games, visible_starting_rating, &players, &titles),
    })
}

pub async fn set_monthly_goal(
    state: &AppState,
    member: &ClubMember,
    request: &MonthlyGoalRequest,
) -> AppResult<()> {
    if request.metric == GoalMetric::Rating {
        require_visible_ratings(member)?;
    }
    sqlx::query!(
        "INSERT INTO monthly_goals (membership_id, month, metric, target) VALUES ($1, $2, $3, $4)
         ON CONFLICT (membership_id, month)
         DO UPDATE SET metric = excluded.metric, target = excluded.target",
        member.membership_id,
        get_current_month(member, state.now()),
        request.metric as GoalMetric,
        request.target,
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

pub async fn delete_monthly_goal(state: &AppState, member: &ClubMember) -> AppResult<()> {
    sqlx::query!(
        "DELETE FROM monthly_goals WHERE membership_id = $1 AND month = $2",
        member.membership_id,
        get_current_month(member, state.now()),
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}

fn get_current_month(member: &ClubMember, now: DateTime<Utc>) -> NaiveDate {
    YearMonth::from_instant(now, member.time_zone).get_first_day()
}

fn list_events(
    games: &[PlayedGame],
    standings: &HashMap<GameEvent, EventStanding>,
) -> Vec<EventStatistics> {
    let mut events: Vec<_> = [GameEvent::Md, GameEvent::Wd, GameEvent::Xd, GameEvent::Open]
        .into_iter()
        .map(|event| EventStatistics {
            event,
            record: history::sum_games(games.iter().filter(|game| game.event == event)),
            standing: standings.get(&event).copied(),
        })
        .filter(|statistics| statistics.record.game_count > 0)
        .collect();
    events.sort_by_key(|entry| {
        (
            entry.event == GameEvent::Open,
            Reverse(entry.record.game_count),
        )
    });
    events
}

fn list_people(records: BTreeMap<Uuid, GameRecord>, players: &PlayersById) -> Vec<PersonRecord> {
    let mut people: Vec<_> = records
        .into_iter()
        .filter_map(|(membership_id, record)| {
            let player = players.get(&membership_id)?.clone();
            Some(PersonRecord { player, record })
        })
        .collect();
    people.sort_by_key(|person| Reverse((person.record.game_count, person.record.win_count)));
    people
}
