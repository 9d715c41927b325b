//! Statistics over one player's games. Every function expects the games in play order.

use std::collections::BTreeMap;

use chrono::{Datelike, NaiveDate};
use uuid::Uuid;

use super::schema::{DailyRatings, GameRecord, GoalMetric, MonthlyGoal};
use crate::enums::GameEvent;

/// A final game as one of its players saw it.
pub struct PlayedGame {
    /// The date of the game's start in the club's time zone.
    pub date: NaiveDate,
    pub event: GameEvent,
    pub points_for: i32,
    pub points_against: i32,
    pub rating_delta: i32,
    pub partner_id: Uuid,
    pub opponent_ids: Vec<Uuid>,
}

impl PlayedGame {
    pub fn is_win(&self) -> bool {
        self.points_for > self.points_against
    }

    pub fn get_partner_ids(&self) -> &[Uuid] {
        std::slice::from_ref(&self.partner_id)
    }

    pub fn get_opponent_ids(&self) -> &[Uuid] {
        &self.opponent_ids
    }
}

impl GameRecord {
    fn add_game(&mut self, game: &PlayedGame) {
        self.game_count += 1;
        self.win_count += i32::from(game.is_win());
        self.points_for += game.points_for;
        self.points_against += game.points_against;
    }
}

pub fn sum_games<'a>(games: impl IntoIterator<Item = &'a PlayedGame>) -> GameRecord {
    let mut record = GameRecord::default();
    for game in games {
        record.add_game(game);
    }
    record
}

/// Returns the record with each person whom `get_membership_ids` selects from a game.
pub fn sum_games_by_person(
    games: &[PlayedGame],
    get_membership_ids: fn(&PlayedGame) -> &[Uuid],
) -> BTreeMap<Uuid, GameRecord> {
    let mut records = BTreeMap::<Uuid, GameRecord>::new();
    for game in games {
        for membership_id in get_membership_ids(game) {
            records.entry(*membership_id).or_default().add_game(game);
        }
    }
    records
}

pub fn sum_rating_deltas<'a>(games: impl IntoIterator<Item = &'a PlayedGame>) -> i32 {
    games.into_iter().map(|game| game.rating_delta).sum()
}

/// Accumulates the deltas rather than reading `rating_before`, which an edit or a void of an
/// earlier game leaves unchanged. The last value therefore equals the current rating.
pub fn build_rating_history(starting_rating: i32, games: &[PlayedGame]) -> Vec<DailyRatings> {
    let mut rating = starting_rating;
    games
        .chunk_by(|first, second| first.date == second.date)
        .filter_map(|daily_games| {
            let date = daily_games.first()?.date;
            let ratings = daily_games.iter().map(|game| {
                rating += game.rating_delta;
                rating
            });
            let ratings = ratings.collect();
            Some(DailyRatings { date, ratings })
        })
        .collect()
}

pub fn find_peak_rating(starting_rating: i32, games: &[PlayedGame]) -> i32 {
    let ratings = games.iter().scan(starting_rating, |rating, game| {
        *rating += game.rating_delta;
        Some(*rating)
    });
    ratings.fold(starting_rating, i32::max)
}

pub fn find_longest_win_streak(games: &[PlayedGame]) -> i32 {
    let streaks = games.split(|game| !game.is_win());
    streaks.map(<[_]>::len).max().unwrap_or(0) as i32
}

pub fn count_games_by_month(games: &[PlayedGame]) -> Vec<i32> {
    let count_games = |month| {
        games
            .iter()
            .filter(|game| game.date.month() == month)
            .count()
    };
    (1..=12).map(|month| count_games(month) as i32).collect()
}

/// Measures a goal for the month that starts on `month`. A rating goal runs from the rating at
/// the start of that month to `target`; the other goals run from zero.
pub fn measure_goal(
    metric: GoalMetric,
    target: i32,
    month: NaiveDate,
    rating: i32,
    games: &[PlayedGame],
) -> MonthlyGoal {
    let monthly_games = || {
        games
            .iter()
            .filter(|game| game.date.with_day(1) == Some(month))
    };
    let (start, current) = match metric {
        GoalMetric::Games => (0, sum_games(monthly_games()).game_count),
        GoalMetric::Wins => (0, sum_games(monthly_games()).win_count),
        GoalMetric::Rating => (rating - sum_rating_deltas(monthly_games()), rating),
    };
    let progress = if current >= target {
        1.0
    } else if current <= start {
        0.0
    } else {
        f64::from(current - start) / f64::from(target - start)
    };
    MonthlyGoal {
        metric,
        target,
        current,
        progress,
    }
}
