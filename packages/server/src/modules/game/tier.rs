//! The eight rank tiers, which follow the rating.

use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, Eq, Ord, PartialEq, PartialOrd, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum Tier {
    Beginner,
    Bronze,
    Silver,
    Gold,
    Platinum,
    Diamond,
    Master,
    Legend,
}

/// The minimum rating of each tier above `Beginner`, in ascending order.
const MINIMUM_RATINGS: [(Tier, i32); 7] = [
    (Tier::Bronze, 1300),
    (Tier::Silver, 1400),
    (Tier::Gold, 1500),
    (Tier::Platinum, 1600),
    (Tier::Diamond, 1700),
    (Tier::Master, 1850),
    (Tier::Legend, 2000),
];

/// `Beginner` has no minimum, so its progress is measured from this rating.
const BEGINNER_PROGRESS_START: i32 = 1000;

impl Tier {
    pub fn from_rating(rating: i32) -> Self {
        find_reached_tier(rating).map_or(Self::Beginner, |(tier, _)| tier)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NextTier {
    pub tier: Tier,
    pub remaining_points: i32,
    /// The completed fraction of the current tier, from 0 to 1.
    pub progress: f64,
}

/// Returns the distance from `rating` to the next tier, or `None` for `Legend`.
pub fn find_next_tier(rating: i32) -> Option<NextTier> {
    let (tier, next_minimum) = MINIMUM_RATINGS
        .into_iter()
        .find(|&(_, minimum)| rating < minimum)?;
    let start = find_reached_tier(rating).map_or(BEGINNER_PROGRESS_START, |(_, minimum)| minimum);
    Some(NextTier {
        tier,
        remaining_points: next_minimum - rating,
        progress: (f64::from(rating - start) / f64::from(next_minimum - start)).max(0.0),
    })
}

fn find_reached_tier(rating: i32) -> Option<(Tier, i32)> {
    MINIMUM_RATINGS
        .into_iter()
        .rfind(|&(_, minimum)| rating >= minimum)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn changes_tier_exactly_at_each_boundary() {
        let boundaries = [
            (1300, Tier::Beginner, Tier::Bronze),
            (1400, Tier::Bronze, Tier::Silver),
            (1500, Tier::Silver, Tier::Gold),
            (1600, Tier::Gold, Tier::Platinum),
            (1700, Tier::Platinum, Tier::Diamond),
            (1850, Tier::Diamond, Tier::Master),
            (2000, Tier::Master, Tier::Legend),
        ];

        for (rating, expected_below, expected_at) in boundaries {
            assert_eq!(Tier::from_rating(rating - 1), expected_below);
            assert_eq!(Tier::from_rating(rating), expected_at);
        }
    }

    #[test]
    fn measures_the_distance_to_the_next_tier() {
        let expected = NextTier {
            tier: Tier::Platinum,
            remaining_points: 75,
            progress: 0.25,
        };

        assert_eq!(find_next_tier(1525), Some(expected));
    }

    #[test]
    fn clamps_beginner_progress_at_zero() {
        assert_eq!(find_next_tier(900).map(|next| next.progress), Some(0.0));
    }

    #[test]
    fn finds_no_tier_above_legend() {
        assert_eq!(find_next_tier(2000), None);
    }
}
