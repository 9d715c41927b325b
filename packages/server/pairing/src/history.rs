use std::collections::HashSet;

use crate::model::{Lineup, PlayerId};
use crate::rest::{RestCount, RestLedger};

/// One started round or refill, or a planned round that later ones are projected through.
/// Players who are on another court during a refill are in none of the lists.
#[derive(Clone, Copy, Debug)]
pub struct RoundRecord<'a, Id> {
    pub games: &'a [Lineup<Id>],
    /// Available, but passed over.
    pub resting_ids: &'a [Id],
    /// On a break, not yet arrived or departed.
    pub away_ids: &'a [Id],
    /// [`RestCount::ROUND`] or [`RestCount::for_refill`].
    pub rest_increment: RestCount,
}

/// The rounds of one session so far. It is rebuilt from the stored rounds for each request, so
/// there is no counter for a regenerated or discarded round to corrupt.
#[derive(Clone, Debug)]
pub struct History<Id> {
    pub(crate) games: Vec<Lineup<Id>>,
    /// Players who were passed over the last time they were available.
    pub(crate) last_rested_ids: HashSet<Id>,
    rest_ledger: RestLedger<Id>,
}

impl<Id: PlayerId> Default for History<Id> {
    fn default() -> Self {
        Self {
            games: Vec::new(),
            last_rested_ids: HashSet::new(),
            rest_ledger: RestLedger::new(),
        }
    }
}

impl<Id: PlayerId> History<Id> {
    /// Rounds must be recorded in play order.
    pub fn record_round(&mut self, round: RoundRecord<'_, Id>) {
        let playing_ids = round.games.as_flattened();
        self.games.extend(round.games);
        self.rest_ledger
            .record_presence(&[playing_ids, round.resting_ids].concat());
        for id in playing_ids {
            self.last_rested_ids.remove(id);
        }
        for &id in round.resting_ids {
            self.rest_ledger.record_rest(id, round.rest_increment);
            self.last_rested_ids.insert(id);
        }
        for &id in round.away_ids {
            self.rest_ledger.record_absence(id, round.rest_increment);
        }
    }

    /// Returns the rest count that each of `present_ids` brings to the next round.
    pub fn get_rest_counts(&self, present_ids: &[Id]) -> Vec<RestCount> {
        self.rest_ledger.get_rest_counts(present_ids)
    }
}
