use std::collections::BTreeSet;

use super::*;

fn build_game(points_for: i32, points_against: i32) -> TitleGame {
    TitleGame {
        membership_id: Uuid::nil(),
        started_at: DateTime::UNIX_EPOCH,
        session_id: Uuid::nil(),
        partner_id: Uuid::nil(),
        is_mixed_doubles: false,
        points_for,
        points_against,
        target_points: 21,
        opponent_rating_gap: 0.0,
    }
}

fn build_scores(game_count: usize, points_for: i32, points_against: i32) -> Vec<TitleGame> {
    vec![build_game(points_for, points_against); game_count]
}

/// Builds one game per character of `outcomes`: `W` is a win and `L` a loss.
fn build_outcomes(outcomes: &str) -> Vec<TitleGame> {
    outcomes
        .chars()
        .map(|outcome| match outcome {
            'W' => build_game(21, 15),
            _ => build_game(15, 21),
        })
        .collect()
}

/// Builds `win_count` wins, and passes each to `customise` with its index.
fn build_wins(win_count: u128, customise: fn(&mut TitleGame, u128)) -> Vec<TitleGame> {
    (0..win_count)
        .map(|index| {
            let mut game = build_game(21, 15);
            customise(&mut game, index);
            game
        })
        .collect()
}

fn set_upset_gap(game: &mut TitleGame, _index: u128) {
    game.opponent_rating_gap = 150.0;
}

fn set_unique_session(game: &mut TitleGame, index: u128) {
    game.session_id = Uuid::from_u128(index);
}

fn has_title(key: &str, games: &[TitleGame]) -> bool {
    let mut progress = TitleProgress::default();
    for game in games {
        progress.add_game(game);
    }
    progress.list_title_keys().contains(&key)
}

/// Defines two tests per title: one history that earns it, and one that falls just short.
macro_rules! define_title_tests {
    ($($key:ident { sufficient: $sufficient:expr, insufficient: $insufficient:expr $(,)? })*) => {
        const TESTED_KEYS: &[&str] = &[$(stringify!($key)),*];

        $(mod $key {
            use super::*;

            #[test]
            fn is_earned_at_the_threshold() {
                assert!(has_title(stringify!($key), &$sufficient));
            }

            #[test]
            fn is_not_earned_just_below_the_threshold() {
                assert!(!has_title(stringify!($key), &$insufficient));
            }
        })*
    };
}

define_title_tests! {
    first_game { sufficient: build_outcomes("L"), insufficient: [] }
    games_10 { sufficient: build_scores(10, 15, 21), insufficient: build_scores(9, 15, 21) }
    games_50 { sufficient: build_scores(50, 15, 21), insufficient: build_scores(49, 15, 21) }
    games_100 { sufficient: build_scores(100, 15, 21), insufficient: build_scores(99, 15, 21) }
    games_500 { sufficient: build_scores(500, 15, 21), insufficient: build_scores(499, 15, 21) }
    first_win { sufficient: build_outcomes("W"), insufficient: [build_game(29, 30)] }
    wins_10 { sufficient: build_scores(10, 21, 15), insufficient: build_outcomes("WWWWWWWWWL") }
    wins_50 { sufficient: build_scores(50, 21, 15), insufficient: build_scores(49, 21, 15) }
    wins_200 { sufficient: build_scores(200, 21, 15), insufficient: build_scores(199, 21, 15) }
    win_streak_3 { sufficient: build_outcomes("WWWL"), insufficient: build_outcomes("WWLWW") }
    win_streak_5 { sufficient: build_outcomes("WWWWW"), insufficient: build_outcomes("WWWWLW") }
    win_streak_10 {
        sufficient: build_outcomes("WWWWWWWWWW"),
        insufficient: build_outcomes("WWWWWWWWWLW"),
    }
    first_upset {
        sufficient: build_wins(1, set_upset_gap),
        insufficient: build_wins(1, |game, _| game.opponent_rating_gap = 149.5),
    }
    upsets_5 {
        sufficient: build_wins(5, set_upset_gap),
        insufficient: build_wins(4, set_upset_gap),
    }
    sessions_10 {
        sufficient: build_wins(10, set_unique_session),
        insufficient: build_wins(18, |game, index| game.session_id = Uuid::from_u128(index / 2)),
    }
    sessions_50 {
        sufficient: build_wins(50, set_unique_session),
        insufficient: build_wins(49, set_unique_session),
    }
    partners_10 {
        sufficient: build_wins(10, |game, index| game.partner_id = Uuid::from_u128(index)),
        insufficient: build_wins(10, |game, index| game.partner_id = Uuid::from_u128(index % 9)),
    }
    mixed_wins_10 {
        sufficient: build_wins(10, |game, _| game.is_mixed_doubles = true),
        insufficient: build_wins(10, |game, index| game.is_mixed_doubles = index > 0),
    }
    deuce_wins_3 {
        sufficient: build_scores(3, 22, 20),
        insufficient: [build_game(22, 20), build_game(22, 20), build_game(21, 19)],
    }
    session_games_8 {
        sufficient: build_scores(8, 15, 21),
        insufficient: build_wins(8, |game, index| game.session_id = Uuid::from_u128(index / 7)),
    }
    wide_margin_win { sufficient: [build_game(21, 5)], insufficient: [build_game(21, 6)] }
    cap_point_win {
        sufficient: [build_game(30, 29)],
        insufficient: [build_game(30, 28), build_game(21, 20)],
    }
    loss_streak_ended {
        sufficient: build_outcomes("LLLLLW"),
        insufficient: build_outcomes("LLLLWLLLLL"),
    }
    partner_wins_10 {
        sufficient: build_scores(10, 21, 15),
        insufficient: build_wins(10, |game, index| game.partner_id = Uuid::from_u128(index / 9)),
    }
    close_losses_5 {
        sufficient: build_scores(5, 19, 21),
        insufficient: [build_scores(4, 19, 21), build_scores(1, 18, 21)].concat(),
    }
    alternating_6 { sufficient: build_outcomes("WLWLWL"), insufficient: build_outcomes("WLWLWWL") }
}

#[test]
fn catalogue_has_26_distinct_keys() {
    let keys: BTreeSet<_> = TITLES.iter().map(|title| title.key).collect();

    assert_eq!((TITLES.len(), keys.len()), (26, 26));
}

#[test]
fn catalogue_hides_six_titles() {
    assert_eq!(TITLES.iter().filter(|title| title.hidden).count(), 6);
}

#[test]
fn every_title_has_threshold_tests() {
    let keys: Vec<_> = TITLES.iter().map(|title| title.key).collect();

    assert_eq!(keys, TESTED_KEYS);
}
