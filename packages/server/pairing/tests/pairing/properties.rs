use hanewa_pairing::{Gender, Mode, PairKind, Player, Priority, Round};
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

use crate::support::{TestSession, count_partnerships};

const ROUND_COUNT: usize = 5;
const MAX_PLAYER_COUNT: usize = 26;

prop_compose! {
    fn generate_open_session()(
        attributes in prop::collection::vec(
            (select(vec![Gender::Male, Gender::Female, Gender::Unspecified]), 1000..2100),
            4..=MAX_PLAYER_COUNT,
        ),
        court_count in 1..=4_usize,
        priority in select(vec![Priority::Balanced, Priority::Variety, Priority::SimilarLevel]),
        seed in any::<u64>(),
    ) -> TestSession {
        let players = (attributes.into_iter().enumerate())
            .map(|(id, (gender, rating))| Player { id, gender, rating })
            .collect();
        TestSession { players, court_count, priority, seed, ..TestSession::default() }
    }
}

prop_compose! {
    fn generate_session()(
        mut session in generate_open_session(),
        mode in select(vec![Mode::Open, Mode::Mixed, Mode::GenderSplit]),
        away_ids in prop::collection::vec(0..MAX_PLAYER_COUNT, 0..5),
        pairs in prop::collection::btree_map((0..8_usize, 1..8_usize), any::<bool>(), 0..16),
    ) -> TestSession {
        for ((first, offset), is_preferred) in pairs {
            let kind = if is_preferred { PairKind::Prefer } else { PairKind::Avoid };
            session.add_rules(kind, &[[first, first + offset]]);
        }
        TestSession { mode, away_ids, ..session }
    }
}

/// Plays up to `ROUND_COUNT` rounds; a random roster may allow none.
fn play_legal_rounds(session: &mut TestSession) -> Vec<Round<usize>> {
    (0..ROUND_COUNT)
        .map_while(|_| {
            session
                .generate_round()
                .ok()
                .inspect(|round| session.record_round(round))
        })
        .collect()
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 48,
        rng_seed: RngSeed::Fixed(1),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn each_available_player_is_on_one_court_or_rests(mut session in generate_session()) {
        let expected_ids: Vec<usize> =
            (0..session.players.len()).filter(|id| !session.away_ids.contains(id)).collect();

        for round in play_legal_rounds(&mut session) {
            let mut ids = [round.games.as_flattened(), &round.resting_ids].concat();
            ids.sort();
            prop_assert_eq!(&ids, &expected_ids);
        }
    }

    #[test]
    fn no_avoid_pair_is_a_team(mut session in generate_session()) {
        for round in play_legal_rounds(&mut session) {
            for rule in session.rules.iter().filter(|rule| rule.kind == PairKind::Avoid) {
                prop_assert_eq!(count_partnerships(&round.games, rule.player_ids), 0);
            }
        }
    }

    #[test]
    fn game_counts_stay_within_one_in_open_mode(mut session in generate_open_session()) {
        let games = session.play_rounds(ROUND_COUNT);

        prop_assert!(session.calculate_game_count_range(&games) <= 1);
    }

    #[test]
    fn split_mode_fills_every_court_and_mixes_at_most_one(mut session in generate_open_session()) {
        session.mode = Mode::GenderSplit;

        for _ in 0..ROUND_COUNT {
            let games = session.play_rounds(1);
            prop_assert_eq!(games.len(), session.court_count.min(session.players.len() / 4));
            prop_assert!(session.count_mixed_courts(&games) <= 1);
        }
    }
}
