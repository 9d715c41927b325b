//! Times are minutes from the session's start, so that no time zone is involved.

pub const ROUND_DURATION_MINUTES: i64 = 15;

/// A player can be late, leave early and be on a break, all at once.
#[derive(Clone, Copy, Debug, Default)]
pub struct Availability {
    pub arrival_minute: Option<i64>,
    pub departure_minute: Option<i64>,
    pub is_on_break: bool,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Unavailability {
    NotArrived,
    Departed,
    OnBreak,
}

impl Availability {
    /// Returns why the player cannot join a round that starts at `start_minute`.
    pub fn get_unavailability(self, start_minute: i64) -> Option<Unavailability> {
        if self
            .departure_minute
            .is_some_and(|minute| minute <= start_minute)
        {
            Some(Unavailability::Departed)
        } else if self
            .arrival_minute
            .is_some_and(|minute| minute > start_minute)
        {
            Some(Unavailability::NotArrived)
        } else {
            self.is_on_break.then_some(Unavailability::OnBreak)
        }
    }
}

/// Estimates the start of the planned round at `planned_index` (0 is the next to start).
/// `current_minute` is negative before the session starts.
pub fn estimate_start_minute(current_minute: i64, planned_index: usize) -> i64 {
    current_minute.max(0) + ROUND_DURATION_MINUTES * planned_index as i64
}

#[cfg(test)]
mod tests {
    use super::*;

    const WINDOW: Availability = Availability {
        arrival_minute: Some(30),
        departure_minute: Some(90),
        is_on_break: false,
    };

    #[test]
    fn late_player_is_available_from_the_arrival_minute() {
        assert_eq!(
            WINDOW.get_unavailability(29),
            Some(Unavailability::NotArrived)
        );
        assert_eq!(WINDOW.get_unavailability(30), None);
    }

    #[test]
    fn early_leaver_is_unavailable_from_the_departure_minute() {
        assert_eq!(WINDOW.get_unavailability(89), None);
        assert_eq!(
            WINDOW.get_unavailability(90),
            Some(Unavailability::Departed)
        );
    }

    #[test]
    fn break_applies_inside_the_window() {
        let availability = Availability {
            is_on_break: true,
            ..WINDOW
        };

        assert_eq!(
            availability.get_unavailability(60),
            Some(Unavailability::OnBreak)
        );
    }

    #[test]
    fn estimate_counts_from_the_session_start_before_it() {
        assert_eq!(estimate_start_minute(-600, 2), 30);
    }

    #[test]
    fn estimate_counts_from_the_current_minute_during_the_session() {
        assert_eq!(estimate_start_minute(40, 1), 55);
    }
}
