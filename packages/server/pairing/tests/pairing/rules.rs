use std::collections::HashSet;

use hanewa_pairing::{Gender, Mode, PairKind, PairingError, Priority};

use crate::support::{TestSession, count_games, count_partnerships, sort_foursome};

#[test]
fn refuses_fewer_than_four_players() {
    let result = TestSession::new(3, 1).generate_round();

    assert_eq!(
        result,
        Err(PairingError::NotEnoughPlayers { available_count: 3 })
    );
}

#[test]
fn same_seed_gives_the_same_round() {
    let session = TestSession::new(22, 4);

    assert_eq!(session.generate_round(), session.generate_round());
}

#[test]
fn court_takes_the_split_with_the_smallest_gap() {
    let games = TestSession::with_ratings(&[1800, 1700, 1400, 1300], 1).play_rounds(1);

    assert_eq!(count_partnerships(&games, [0, 3]), 1);
}

#[test]
fn foursome_that_meets_again_rotates_partners() {
    let games = TestSession::with_ratings(&[1800, 1700, 1400, 1300], 1).play_rounds(6);

    assert_eq!(
        [1, 2, 3].map(|partner| count_partnerships(&games, [0, partner])),
        [2, 2, 2]
    );
}

#[test]
fn six_players_on_one_court_do_not_repeat_a_foursome_in_two_rotations() {
    let games = TestSession::new(6, 1).play_rounds(6);

    assert_eq!(
        games
            .into_iter()
            .map(sort_foursome)
            .collect::<HashSet<_>>()
            .len(),
        6
    );
}

#[test]
fn preferred_pair_stays_together_under_every_priority() {
    for priority in [
        Priority::Balanced,
        Priority::Variety,
        Priority::SimilarLevel,
    ] {
        let mut session = TestSession {
            priority,
            ..TestSession::new(12, 3)
        };
        session.add_rules(PairKind::Prefer, &[[0, 1]]);

        let games = session.play_rounds(6);

        assert_eq!(count_partnerships(&games, [0, 1]), 6, "{priority:?}");
    }
}

#[test]
fn avoid_pairs_outrank_the_rest_order() {
    let mut session = TestSession::new(5, 1);
    session.add_rules(PairKind::Avoid, &[[0, 1], [0, 2], [0, 3], [0, 4]]);

    let games = session.play_rounds(3);

    assert_eq!(count_games(&games, 0), 0);
}

#[test]
fn leaves_a_court_empty_when_avoid_pairs_allow_only_one_game() {
    let mut session = TestSession::new(8, 2);
    session.add_rules(
        PairKind::Avoid,
        &[1, 2, 3, 4, 5, 6, 7].map(|other| [0, other]),
    );

    assert_eq!(session.play_rounds(1).len(), 1);
}

#[test]
fn names_the_avoid_pairs_that_leave_no_legal_game() {
    let mut session = TestSession::new(4, 1);
    session.add_rules(PairKind::Avoid, &[[0, 1], [0, 2], [0, 3], [1, 99]]);

    let expected = PairingError::ConflictingAvoidPairs {
        pairs: vec![[0, 1], [0, 2], [0, 3]],
    };
    assert_eq!(session.generate_round(), Err(expected));
}

#[test]
fn mixed_mode_teams_a_man_with_a_woman() {
    let games = TestSession::with_genders(4, 4, 2, Mode::Mixed).play_rounds(4);

    assert!(
        games
            .as_flattened()
            .chunks(2)
            .all(|team| (team[0] < 4) != (team[1] < 4))
    );
}

#[test]
fn split_mode_keeps_the_genders_apart() {
    let mut session = TestSession::with_genders(9, 5, 3, Mode::GenderSplit);

    let games = session.play_rounds(6);

    assert_eq!(session.count_mixed_courts(&games), 0);
}

#[test]
fn split_mode_uses_one_mixed_court_instead_of_leaving_one_empty() {
    let mut session = TestSession::with_genders(7, 5, 3, Mode::GenderSplit);

    let games = session.play_rounds(1);

    assert_eq!((games.len(), session.count_mixed_courts(&games)), (3, 1));
}

#[test]
fn unspecified_player_completes_either_gender_in_split_mode() {
    let mut session = TestSession::with_genders(5, 3, 2, Mode::GenderSplit);
    session.players[0].gender = Gender::Unspecified;

    let games = session.play_rounds(1);

    assert_eq!((games.len(), session.count_mixed_courts(&games)), (2, 0));
}

#[test]
fn similar_level_priority_groups_players_by_rating() {
    let mut session =
        TestSession::with_ratings(&[1800, 1790, 1780, 1770, 1230, 1220, 1210, 1200], 2);
    session.priority = Priority::SimilarLevel;

    let games = session.play_rounds(1);

    assert!(
        games
            .into_iter()
            .any(|game| sort_foursome(game) == [0, 1, 2, 3])
    );
}

#[test]
fn variety_priority_repeats_no_partnership_while_there_are_new_ones() {
    let mut session = TestSession {
        priority: Priority::Variety,
        ..TestSession::new(8, 2)
    };

    let games = session.play_rounds(5);

    assert!(
        (0..8)
            .all(|first| (0..first).all(|second| count_partnerships(&games, [first, second]) <= 1))
    );
}

#[test]
fn regenerating_avoids_the_rejected_foursomes() {
    let mut session = TestSession::new(8, 2);
    session.rejected_games = session.generate_round().unwrap().games;

    let games = session.generate_round().unwrap().games;

    assert!(
        session
            .rejected_games
            .iter()
            .all(|&game| sort_foursome(game) != sort_foursome(games[0]))
    );
}

#[test]
fn preferred_pair_outranks_mixed_teams() {
    let mut session = TestSession::with_genders(2, 2, 1, Mode::Mixed);
    session.add_rules(PairKind::Prefer, &[[0, 1]]);

    let games = session.play_rounds(1);

    assert_eq!(count_partnerships(&games, [0, 1]), 1);
}

#[test]
fn seed_breaks_a_tie_for_the_first_rest() {
    let get_resting_ids = |seed| {
        let session = TestSession {
            seed,
            ..TestSession::with_ratings(&[1500; 5], 1)
        };
        session.generate_round().unwrap().resting_ids
    };

    let resting_ids: HashSet<_> = (0..50).flat_map(get_resting_ids).collect();

    assert_eq!(resting_ids.len(), 5);
}
