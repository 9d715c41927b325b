//! Rest counts of one session.

use std::collections::HashMap;
use std::ops::{Add, AddAssign};

use crate::model::PlayerId;

/// Divisible by every court count from 1 to 10, so that fractions of a rest add up exactly.
const UNITS_PER_REST: u32 = 2520;

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord)]
pub struct RestCount(u32);

impl RestCount {
    /// What sitting out a whole round adds.
    pub const ROUND: Self = Self(UNITS_PER_REST);

    /// What being passed over for one of `court_count` courts adds.
    pub fn for_refill(court_count: usize) -> Self {
        Self(UNITS_PER_REST / court_count.max(1) as u32)
    }

    pub fn to_f64(self) -> f64 {
        f64::from(self.0) / f64::from(UNITS_PER_REST)
    }
}

impl Add for RestCount {
    type Output = Self;

    fn add(self, other: Self) -> Self {
        Self(self.0 + other.0)
    }
}

impl AddAssign for RestCount {
    fn add_assign(&mut self, other: Self) {
        *self = *self + other;
    }
}

#[derive(Clone, Copy, Debug, Default)]
struct RestEntry {
    rest_count: RestCount,
    /// Rounds missed since the player was last present.
    missed_count: RestCount,
}

/// Holds an entry for each player who has been present in at least one round.
#[derive(Clone, Debug)]
pub(crate) struct RestLedger<Id> {
    entries: HashMap<Id, RestEntry>,
}

impl<Id: PlayerId> RestLedger<Id> {
    pub fn new() -> Self {
        Self {
            entries: HashMap::new(),
        }
    }

    /// Returns the count of each of `present_ids`. A late arrival takes the highest count present,
    /// and a player back from a break adds the rounds missed, up to that count.
    pub fn get_rest_counts(&self, present_ids: &[Id]) -> Vec<RestCount> {
        let entries = present_ids.iter().map(|id| self.entries.get(id));
        let highest_count = entries
            .clone()
            .flatten()
            .map(|entry| entry.rest_count)
            .max()
            .unwrap_or_default();
        entries
            .map(|entry| match entry {
                Some(entry) => highest_count.min(entry.rest_count + entry.missed_count),
                None => highest_count,
            })
            .collect()
    }

    pub fn record_presence(&mut self, present_ids: &[Id]) {
        for (&id, rest_count) in present_ids.iter().zip(self.get_rest_counts(present_ids)) {
            self.entries.insert(
                id,
                RestEntry {
                    rest_count,
                    ..RestEntry::default()
                },
            );
        }
    }

    pub fn record_rest(&mut self, id: Id, increment: RestCount) {
        self.entries.entry(id).or_default().rest_count += increment;
    }

    pub fn record_absence(&mut self, id: Id, increment: RestCount) {
        if let Some(entry) = self.entries.get_mut(&id) {
            entry.missed_count += increment;
        }
    }
}
