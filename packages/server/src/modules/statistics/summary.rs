//! The figures of the yearly summary image.

use std::cmp::Reverse;

use chrono::Datelike;

use super::history::{self, PlayedGame};
use super::queries::{EarnedTitle, PlayersById};
use super::schema::{PersonRecord, YearlyRating, YearlySummary};
use crate::modules::game::tier::Tier;

/// `starting_rating` is `None` while the club hides ratings.
pub fn summarise_years(
    games: &[PlayedGame],
    starting_rating: Option<i32>,
    players: &PlayersById,
    titles: &[EarnedTitle],
) -> Vec<YearlySummary> {
    let mut start = starting_rating;
    games
        .chunk_by(|first, second| first.date.year() == second.date.year())
        .filter_map(|games| {
            let year = games.first()?.date.year();
            let rating = start.map(|start| summarise_rating(start, games));
            start = rating.as_ref().map(|rating| rating.end);
            Some(YearlySummary {
                year,
                record: history::sum_games(games),
                day_count: games
                    .chunk_by(|first, second| first.date == second.date)
                    .count(),
                longest_win_streak: history::find_longest_win_streak(games),
                monthly_game_counts: history::count_games_by_month(games),
                rating,
                best_partner: find_best_partner(games, players),
                title_keys: titles
                    .iter()
                    .filter(|title| title.year == year)
                    .map(|title| title.key.clone())
                    .collect(),
            })
        })
        .collect()
}

fn summarise_rating(start: i32, games: &[PlayedGame]) -> YearlyRating {
    let end = start + history::sum_rating_deltas(games);
    YearlyRating {
        start,
        end,
        peak: history::find_peak_rating(start, games),
        tier: Tier::from_rating(end),
    }
}

fn find_best_partner(games: &[PlayedGame], players: &PlayersById) -> Option<PersonRecord> {
    let (membership_id, record) = history::sum_games_by_person(games, PlayedGame::get_partner_ids)
        .into_iter()
        .filter(|(_, record)| record.win_count > 0)
        .max_by_key(|(_, record)| (record.win_count, Reverse(record.game_count)))?;
    let player = players.get(&membership_id)?.clone();
    Some(PersonRecord { player, record })
}
