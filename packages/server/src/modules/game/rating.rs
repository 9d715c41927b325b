//! Elo ratings for doubles.

const NEW_PLAYER_GAME_COUNT: i32 = 10;
const NEW_PLAYER_K_FACTOR: i32 = 40;
const REGULAR_K_FACTOR: i32 = 32;
/// The rating gap at which the stronger team is ten times as likely to win.
const ELO_SCALE: f64 = 400.0;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Team {
    A,
    B,
}

/// Returns K for the next game of a player who has finished `games_played` games.
pub fn get_k_factor(games_played: i32) -> i32 {
    if games_played < NEW_PLAYER_GAME_COUNT {
        NEW_PLAYER_K_FACTOR
    } else {
        REGULAR_K_FACTOR
    }
}

/// Returns the probability, from 0 to 1, that `team_ratings` beat `opponent_ratings`.
pub fn calculate_win_probability(team_ratings: [i32; 2], opponent_ratings: [i32; 2]) -> f64 {
    let rating_gap = calculate_team_rating(opponent_ratings) - calculate_team_rating(team_ratings);
    1.0 / (1.0 + 10_f64.powf(rating_gap / ELO_SCALE))
}

/// Returns one player's rating change. This is the only rounding step: half away from zero.
fn calculate_rating_delta(k_factor: i32, win_probability: f64, is_win: bool) -> i32 {
    let outcome = if is_win { 1.0 } else { 0.0 };
    (f64::from(k_factor) * (outcome - win_probability)).round() as i32
}

/// Returns each player's rating change for a win of `winner`. Arrays are in slot order.
pub fn calculate_game_deltas(ratings: [i32; 4], k_factors: [i32; 4], winner: Team) -> [i32; 4] {
    let [a1, a2, b1, b2] = ratings;
    let [k_a1, k_a2, k_b1, k_b2] = k_factors;
    let probability_a = calculate_win_probability([a1, a2], [b1, b2]);
    let probability_b = calculate_win_probability([b1, b2], [a1, a2]);
    [
        calculate_rating_delta(k_a1, probability_a, winner == Team::A),
        calculate_rating_delta(k_a2, probability_a, winner == Team::A),
        calculate_rating_delta(k_b1, probability_b, winner == Team::B),
        calculate_rating_delta(k_b2, probability_b, winner == Team::B),
    ]
}

fn calculate_team_rating(ratings: [i32; 2]) -> f64 {
    f64::from(ratings[0]).midpoint(f64::from(ratings[1]))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    fn calculate_win_delta(team_ratings: [i32; 2], opponent_ratings: [i32; 2]) -> i32 {
        let win_probability = calculate_win_probability(team_ratings, opponent_ratings);
        calculate_rating_delta(REGULAR_K_FACTOR, win_probability, true)
    }

    #[test]
    fn uses_k_40_for_the_tenth_game() {
        assert_eq!(get_k_factor(9), 40);
    }

    #[test]
    fn uses_k_32_for_the_eleventh_game() {
        assert_eq!(get_k_factor(10), 32);
    }

    #[test]
    fn gives_half_of_k_for_a_win_between_equal_teams() {
        assert_eq!(calculate_win_delta([1500, 1500], [1400, 1600]), 16);
    }

    #[test]
    fn does_not_round_the_team_mean() {
        assert_eq!(calculate_win_delta([1624, 1625], [1500, 1500]), 10);
        assert_eq!(calculate_win_delta([1510, 1511], [1500, 1500]), 16);
    }

    #[test]
    fn gives_partners_different_deltas_for_different_k() {
        let deltas = calculate_game_deltas([1500; 4], [40, 32, 32, 40], Team::B);

        assert_eq!(deltas, [-20, -16, 16, 20]);
    }

    #[test]
    fn rounds_a_half_away_from_zero() {
        let win_probability = 0.5 - 1.0 / 64.0;

        assert_eq!(calculate_rating_delta(32, win_probability, true), 17);
        assert_eq!(calculate_rating_delta(32, win_probability, false), -16);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn win_probabilities_of_both_teams_sum_to_one(
            team_a in [0..3000, 0..3000],
            team_b in [0..3000, 0..3000],
        ) {
            let sum = calculate_win_probability(team_a, team_b)
                + calculate_win_probability(team_b, team_a);

            prop_assert!((sum - 1.0).abs() < 1e-9);
        }

        #[test]
        fn win_against_stronger_opponents_gains_at_least_as_much(
            team in [0..3000, 0..3000],
            opponent_rating in 0..3000,
            rating_increase in 0..500,
        ) {
            let weaker_delta = calculate_win_delta(team, [opponent_rating; 2]);
            let stronger_delta = calculate_win_delta(team, [opponent_rating + rating_increase; 2]);

            prop_assert!(stronger_delta >= weaker_delta);
        }
    }
}
