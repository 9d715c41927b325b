//! Game formats and score validity. `packages/shared/score-vectors.json` pins the app to this rule.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;
use utoipa::ToSchema;

const EDIT_WINDOW: TimeDelta = TimeDelta::hours(24);

#[derive(Clone, Copy, Debug, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GameFormat {
    pub target_points: i32,
    /// Equal to `targetPoints` in a game without deuce.
    pub point_cap: i32,
}

impl GameFormat {
    pub fn new(target_points: i32, has_deuce: bool) -> Self {
        let point_cap = match (target_points, has_deuce) {
            (21, true) => 30,
            (15, true) => 21,
            (11, true) => 15,
            _ => target_points,
        };
        Self {
            target_points,
            point_cap,
        }
    }

    /// The winner has from `target_points` to `point_cap`, and leads by two or is at the cap.
    pub fn is_valid_score(self, score_a: i32, score_b: i32) -> bool {
        let (winner_points, loser_points) = (score_a.max(score_b), score_a.min(score_b));
        let minimum_lead = if winner_points == self.point_cap {
            1
        } else {
            2
        };
        (self.target_points..=self.point_cap).contains(&winner_points)
            && (0..=winner_points - minimum_lead).contains(&loser_points)
    }
}

/// Returns the end of the edit window that opened at `finished_at`, unless it has passed.
pub fn find_edit_deadline(
    finished_at: Option<DateTime<Utc>>,
    now: DateTime<Utc>,
) -> Option<DateTime<Utc>> {
    Some(finished_at? + EDIT_WINDOW).filter(|deadline| now <= *deadline)
}

#[cfg(test)]
mod tests {
    use serde::Deserialize;

    use super::*;

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct ScoreVector {
        target_points: i32,
        point_cap: i32,
        valid: Vec<[i32; 2]>,
        invalid: Vec<[i32; 2]>,
    }

    impl ScoreVector {
        fn build_format(&self) -> GameFormat {
            GameFormat::new(self.target_points, self.point_cap > self.target_points)
        }
    }

    fn load_vectors() -> Vec<ScoreVector> {
        serde_json::from_str(include_str!("../../../../shared/score-vectors.json")).unwrap()
    }

    #[test]
    fn derives_the_cap_of_each_shared_vector() {
        for vector in load_vectors() {
            assert_eq!(vector.build_format().point_cap, vector.point_cap);
        }
    }

    #[test]
    fn accepts_each_valid_shared_vector_for_either_team() {
        for vector in load_vectors() {
            let format = vector.build_format();
            for [high, low] in vector.valid {
                assert!(
                    format.is_valid_score(high, low),
                    "{high}-{low} in {format:?}"
                );
                assert!(
                    format.is_valid_score(low, high),
                    "{low}-{high} in {format:?}"
                );
            }
        }
    }

    #[test]
    fn rejects_each_invalid_shared_vector_for_either_team() {
        for vector in load_vectors() {
            let format = vector.build_format();
            for [high, low] in vector.invalid {
                assert!(
                    !format.is_valid_score(high, low),
                    "{high}-{low} in {format:?}"
                );
                assert!(
                    !format.is_valid_score(low, high),
                    "{low}-{high} in {format:?}"
                );
            }
        }
    }

    #[test]
    fn keeps_the_edit_window_open_for_exactly_24_hours() {
        let finished_at = DateTime::UNIX_EPOCH;
        let deadline = finished_at + TimeDelta::hours(24);
        let after_deadline = deadline + TimeDelta::milliseconds(1);

        assert_eq!(
            find_edit_deadline(Some(finished_at), deadline),
            Some(deadline)
        );
        assert_eq!(find_edit_deadline(Some(finished_at), after_deadline), None);
    }

    #[test]
    fn rejects_extreme_integers_without_overflow() {
        assert!(!GameFormat::new(21, true).is_valid_score(i32::MAX, i32::MIN));
    }
}
