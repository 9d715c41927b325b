use hanewa_pairing::{History, RestCount, RoundRecord};

fn record_rounds(
    history: &mut History<u8>,
    round_count: usize,
    resting_ids: &[u8],
    away_ids: &[u8],
) {
    for _ in 0..round_count {
        let games = &[[0, 1, 2, 3]];
        history.record_round(RoundRecord {
            games,
            resting_ids,
            away_ids,
            rest_increment: RestCount::ROUND,
        });
    }
}

fn get_rest_counts(history: &History<u8>, present_ids: &[u8]) -> Vec<f64> {
    history
        .get_rest_counts(present_ids)
        .into_iter()
        .map(RestCount::to_f64)
        .collect()
}

#[test]
fn resting_adds_one_rest_per_round() {
    let mut history = History::default();

    record_rounds(&mut history, 2, &[4], &[]);

    assert_eq!(get_rest_counts(&history, &[0, 4]), [0.0, 2.0]);
}

#[test]
fn late_arrival_starts_at_the_highest_count_present() {
    let mut history = History::default();
    record_rounds(&mut history, 2, &[4, 5], &[9]);
    record_rounds(&mut history, 3, &[5], &[9]);

    assert_eq!(get_rest_counts(&history, &[0, 4, 9]), [0.0, 2.0, 2.0]);
}

#[test]
fn break_adds_the_rounds_missed() {
    let mut history = History::default();
    record_rounds(&mut history, 4, &[4], &[]);

    let games = &[[4, 1, 2, 3]];
    history.record_round(RoundRecord {
        games,
        resting_ids: &[],
        away_ids: &[0],
        rest_increment: RestCount::ROUND,
    });

    assert_eq!(get_rest_counts(&history, &[0, 4]), [1.0, 4.0]);
}

#[test]
fn break_adds_no_more_than_the_highest_count_present() {
    let mut history = History::default();
    record_rounds(&mut history, 1, &[4, 5], &[]);
    record_rounds(&mut history, 1, &[4], &[5]);

    record_rounds(&mut history, 3, &[], &[5]);

    assert_eq!(get_rest_counts(&history, &[4, 5]), [2.0, 2.0]);
}

#[test]
fn being_passed_over_for_every_court_adds_exactly_one_rest() {
    for court_count in 1..=10 {
        let mut history = History::default();
        let rest_increment = RestCount::for_refill(court_count);

        for _ in 0..court_count {
            history.record_round(RoundRecord {
                games: &[[0, 1, 2, 3]],
                resting_ids: &[4],
                away_ids: &[],
                rest_increment,
            });
        }

        assert_eq!(
            get_rest_counts(&history, &[4]),
            [1.0],
            "court_count {court_count}"
        );
    }
}
