use hanewa_pairing::{Gender, Mode, Player};

use crate::support::{TestSession, count_games};

#[test]
fn three_women_among_nine_men_get_their_share_in_split_mode() {
    for court_count in 1..=3 {
        let mut session = TestSession::with_genders(9, 3, court_count, Mode::GenderSplit);

        let games = session.play_rounds(9);

        assert!(
            session.calculate_game_count_range(&games) <= 1,
            "court_count {court_count}"
        );
    }
}

#[test]
fn one_woman_among_eight_men_gets_her_share_in_mixed_mode() {
    let mut session = TestSession::with_genders(8, 1, 2, Mode::Mixed);

    let games = session.play_rounds(9);

    assert_eq!(session.calculate_game_count_range(&games), 0);
}

#[test]
fn genders_share_a_single_court_in_split_mode() {
    let mut session = TestSession::with_genders(8, 4, 1, Mode::GenderSplit);

    let games = session.play_rounds(9);

    assert_eq!(session.calculate_game_count_range(&games), 0);
}

#[test]
fn first_time_visitor_plays_as_much_as_the_regulars() {
    let mut session = TestSession::with_ratings(&[1900; 11], 2);
    session.players.push(Player {
        id: 11,
        gender: Gender::Unspecified,
        rating: 1500,
    });

    let games = session.play_rounds(9);

    assert_eq!(count_games(&games, 11), 6);
}

#[test]
fn late_arrival_plays_in_their_first_or_second_round() {
    for missed_round_count in 1..=6 {
        let mut session = TestSession::new(19, 2);
        session.away_ids = vec![0];
        session.play_rounds(missed_round_count);
        session.away_ids.clear();

        let games = session.play_rounds(2);

        assert!(
            count_games(&games, 0) > 0,
            "missed_round_count {missed_round_count}"
        );
    }
}

#[test]
fn late_arrival_does_not_make_up_the_missed_games() {
    let mut session = TestSession::new(12, 2);
    session.away_ids = vec![0];
    session.play_rounds(6);
    session.away_ids.clear();

    let games = session.play_rounds(6);

    assert!((4..=5).contains(&count_games(&games, 0)));
}
