//! Splits four players into two teams, and prices the resulting game.

use std::cmp::Reverse;

use crate::model::{Lineup, Mode, PairKind, get_opposing_pairs, get_teams};
use crate::roster::Roster;
use crate::weights;

#[derive(Clone, Copy, Debug)]
pub struct Game {
    pub lineup: Lineup<usize>,
    pub cost: f64,
    pub has_avoid_pair: bool,
}

/// Ordered field by field; the lowest rank satisfies the rules best.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct SplitRank {
    avoid_pair_count: u8,
    preferred_pair_count: Reverse<u8>,
    same_gender_team_count: u8,
    /// How often these four have already played with this split.
    use_count: u8,
}

#[derive(Clone, Copy)]
struct Split {
    lineup: Lineup<usize>,
    rank: SplitRank,
    /// The difference between the teams' mean ratings.
    gap: f64,
}

/// Of the best-ranked splits, takes the cheapest whose gap is within the priority's tolerance of
/// the smallest.
pub fn choose_game(roster: &Roster, foursome: Lineup<usize>) -> Game {
    let [a, b, c, d] = foursome;
    let splits =
        [[a, b, c, d], [a, c, b, d], [a, d, b, c]].map(|lineup| describe_split(roster, lineup));
    let closest = splits.into_iter().fold(splits[0], |best, split| {
        if (split.rank, split.gap) < (best.rank, best.gap) {
            split
        } else {
            best
        }
    });
    let (split, split_cost) = splits
        .into_iter()
        .filter(|split| split.rank == closest.rank)
        .filter(|split| split.gap <= closest.gap + roster.weights.gap_tolerance)
        .map(|split| (split, calculate_split_cost(roster, split)))
        .fold((closest, f64::INFINITY), |best, next| {
            if next.1 < best.1 { next } else { best }
        });
    Game {
        lineup: split.lineup,
        cost: split_cost + calculate_foursome_cost(roster, foursome),
        has_avoid_pair: split.rank.avoid_pair_count > 0,
    }
}

fn describe_split(roster: &Roster, lineup: Lineup<usize>) -> Split {
    let teams = get_teams(lineup);
    let rules = teams.map(|team| roster.get_relation(team).rule);
    let count_rules = |kind| rules.iter().filter(|&&rule| rule == Some(kind)).count() as u8;
    let is_same_gender =
        |team: &&[usize; 2]| matches!(roster.count_genders(*team), (2, 0) | (0, 2));
    let [a, b, c, d] = lineup.map(|player| roster.candidates[player].rating);
    Split {
        lineup,
        rank: SplitRank {
            avoid_pair_count: count_rules(PairKind::Avoid),
            preferred_pair_count: Reverse(count_rules(PairKind::Prefer)),
            same_gender_team_count: match roster.mode {
                Mode::Mixed => teams.iter().filter(is_same_gender).count() as u8,
                Mode::Open | Mode::GenderSplit => 0,
            },
            use_count: roster.count_identical_games(lineup) as u8,
        },
        gap: (a + b - c - d).abs() / 2.0,
    }
}

fn calculate_split_cost(roster: &Roster, split: Split) -> f64 {
    let team_costs = get_teams(split.lineup).map(|team| {
        let relation = roster.get_relation(team);
        match relation.rule {
            Some(PairKind::Avoid) => weights::AVOID_PAIR,
            Some(PairKind::Prefer) => weights::PREFERRED_PAIR,
            None => roster.weights.repeated_partnership * f64::from(relation.partnership_count),
        }
    });
    let opponent_costs = get_opposing_pairs(split.lineup).map(|pair| {
        weights::REPEATED_OPPONENT * f64::from(roster.get_relation(pair).opposition_count).powi(2)
    });
    split.gap
        + weights::SQUARED_GAP * split.gap.powi(2)
        + weights::SAME_GENDER_TEAM * f64::from(split.rank.same_gender_team_count)
        + team_costs.iter().sum::<f64>()
        + opponent_costs.iter().sum::<f64>()
}

/// The costs that are equal for all three splits.
fn calculate_foursome_cost(roster: &Roster, foursome: Lineup<usize>) -> f64 {
    let [a, b, c, d] = foursome.map(|player| roster.candidates[player].rating);
    let rating_range = a.max(b).max(c).max(d) - a.min(b).min(c).min(d);
    let is_three_and_one =
        roster.mode != Mode::Open && matches!(roster.count_genders(&foursome), (3, 1) | (1, 3));
    roster.weights.court_range * rating_range
        + weights::REPEATED_FOURSOME * roster.count_foursome_games(foursome) as f64
        + weights::THREE_AND_ONE_COURT * f64::from(is_three_and_one)
        + weights::REJECTED_FOURSOME * f64::from(roster.is_rejected(foursome))
}
