//! The costs that the search minimises. One unit is about one rating point of gap between teams.

use crate::model::Priority;

/// Far above every other cost together, so that it acts as a rule.
pub const AVOID_PAIR: f64 = 1e12;
/// Per rest already taken by a resting player. Only avoid pairs outweigh it.
pub const REST_COUNT: f64 = 1e8;
/// Negative, and larger than any priority's `repeated_partnership`.
pub const PREFERRED_PAIR: f64 = -20_000.0;
/// Resting before one's first game, so that a late arrival wins ties.
pub const REST_BEFORE_FIRST_GAME: f64 = 2_000.0;
/// The same four as in a round that the organiser asked to regenerate.
pub const REJECTED_FOURSOME: f64 = 2_000.0;
/// Mixed mode: a team of two men or two women.
pub const SAME_GENDER_TEAM: f64 = 400.0;
/// Mixed and gender-split modes: three of one gender and one of the other on a court.
pub const THREE_AND_ONE_COURT: f64 = 400.0;
/// Per earlier game of the same four.
pub const REPEATED_FOURSOME: f64 = 600.0;
/// A cost and not a rule: as a rule it locks 16 players on 2 courts into two fixed groups.
pub const CONSECUTIVE_REST: f64 = 150.0;
/// Times the square of an opposing pair's earlier meetings.
pub const REPEATED_OPPONENT: f64 = 25.0;
/// Times the square of the gap, so that two close games beat one even and one lopsided game.
pub const SQUARED_GAP: f64 = 0.01;

#[derive(Clone, Copy, Debug)]
pub struct PriorityWeights {
    /// Per earlier partnership of a team that is not a preferred pair.
    pub repeated_partnership: f64,
    /// Per rating point between a court's strongest and weakest player.
    pub court_range: f64,
    /// How far a split's gap may exceed the smallest gap that its four players allow.
    pub gap_tolerance: f64,
}

pub fn get_priority_weights(priority: Priority) -> PriorityWeights {
    let balanced = PriorityWeights {
        repeated_partnership: 400.0,
        court_range: 0.0,
        gap_tolerance: 0.0,
    };
    match priority {
        Priority::Balanced => balanced,
        Priority::Variety => PriorityWeights {
            repeated_partnership: 5_000.0,
            gap_tolerance: f64::INFINITY,
            ..balanced
        },
        Priority::SimilarLevel => PriorityWeights {
            court_range: 1.0,
            gap_tolerance: 50.0,
            ..balanced
        },
    }
}
