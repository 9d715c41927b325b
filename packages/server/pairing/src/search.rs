//! Simulated annealing over the whole round.

use rand::{Rng, RngExt};

use crate::court::Game;
use crate::lookahead::choose_game_with_lookahead;
use crate::model::{Lineup, PLAYERS_PER_COURT};
use crate::roster::Roster;
use crate::selection::Selection;
use crate::weights;

const STEPS_PER_COURT: usize = 3_000;
/// Large rounds have many good arrangements, so they need no more steps than five courts do.
const MAX_STEP_COUNT: usize = 15_000;
const INITIAL_TEMPERATURE: f64 = 80.0;
const FINAL_TEMPERATURE: f64 = 3.0;
/// Two swaps in one step cross barriers that one swap cannot.
const MAX_SWAPS_PER_STEP: usize = 2;

/// Which resting players may take a playing slot.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Replacement {
    /// Only those tied with the least rested player on court, which keeps the rest order.
    EqualRest,
    /// Anyone, at the cost of `weights::REST_COUNT`. For avoid pairs that leave no other way.
    AnyRest,
}

#[derive(Clone, Debug)]
pub struct Arrangement {
    /// Every player index: four for each court, then those who rest.
    slots: Vec<usize>,
    pub games: Vec<Game>,
    pub cost: f64,
}

impl Arrangement {
    fn new(roster: &Roster, selection: &Selection) -> Self {
        let (playing, resting) = selection
            .slots
            .split_at(selection.court_count * PLAYERS_PER_COURT);
        let games: Vec<Game> = playing
            .as_chunks()
            .0
            .iter()
            .map(|&foursome| choose_game_with_lookahead(roster, foursome))
            .collect();
        let resting_costs = resting
            .iter()
            .map(|&player| calculate_resting_cost(roster, player));
        let cost = games
            .iter()
            .map(|game| game.cost)
            .chain(resting_costs)
            .sum();
        Self {
            slots: selection.slots.clone(),
            games,
            cost,
        }
    }

    pub fn get_resting_players(&self) -> &[usize] {
        &self.slots[self.games.len() * PLAYERS_PER_COURT..]
    }

    fn get_foursomes(&self) -> &[Lineup<usize>] {
        &self.slots.as_chunks().0[..self.games.len()]
    }

    /// Exchanges two slots, of which `playing_slot` is on a court, and updates the games and cost.
    fn swap_slots(&mut self, roster: &Roster, playing_slot: usize, other_slot: usize) {
        if playing_slot / PLAYERS_PER_COURT == other_slot / PLAYERS_PER_COURT {
            return;
        }
        self.slots.swap(playing_slot, other_slot);
        self.update_game(roster, playing_slot / PLAYERS_PER_COURT);
        if other_slot / PLAYERS_PER_COURT < self.games.len() {
            self.update_game(roster, other_slot / PLAYERS_PER_COURT);
        } else {
            self.cost += calculate_resting_cost(roster, self.slots[other_slot])
                - calculate_resting_cost(roster, self.slots[playing_slot]);
        }
    }

    fn update_game(&mut self, roster: &Roster, court_index: usize) {
        let game = choose_game_with_lookahead(roster, self.get_foursomes()[court_index]);
        self.cost += game.cost - self.games[court_index].cost;
        self.games[court_index] = game;
    }

    fn count_mixed_courts(&self, roster: &Roster) -> usize {
        let is_mixed =
            |foursome: &&Lineup<usize>| matches!(roster.count_genders(*foursome), (1.., 1..));
        self.get_foursomes().iter().filter(is_mixed).count()
    }

    /// Like `clone_from`, whose derived form would allocate on every step.
    fn copy_from(&mut self, other: &Self) {
        self.slots.copy_from_slice(&other.slots);
        self.games.copy_from_slice(&other.games);
        self.cost = other.cost;
    }
}

fn calculate_resting_cost(roster: &Roster, player: usize) -> f64 {
    let candidate = roster.candidates[player];
    weights::REST_COUNT * candidate.rest_count.to_f64()
        + weights::REST_BEFORE_FIRST_GAME * f64::from(!candidate.has_played)
        + weights::CONSECUTIVE_REST * f64::from(candidate.has_just_rested)
}

/// Returns the cheapest arrangement that the search visits.
pub fn search_arrangement(
    roster: &Roster,
    selection: &Selection,
    replacement: Replacement,
    rng: &mut impl Rng,
) -> Arrangement {
    let playing_slot_count = selection.court_count * PLAYERS_PER_COURT;
    let movable_slots = list_movable_slots(roster, selection, replacement);
    let has_mixed_court_limit = selection.mixed_court_limit < selection.court_count;
    let mut current = Arrangement::new(roster, selection);
    let mut proposal = current.clone();
    let mut best = current.clone();

    let step_count = MAX_STEP_COUNT.min(STEPS_PER_COURT * selection.court_count);
    let cooling_rate = (FINAL_TEMPERATURE / INITIAL_TEMPERATURE).powf(1.0 / step_count as f64);
    let mut temperature = INITIAL_TEMPERATURE;
    for _ in 0..step_count {
        temperature *= cooling_rate;
        proposal.copy_from(&current);
        for _ in 0..rng.random_range(1..=MAX_SWAPS_PER_STEP) {
            let playing_slot = rng.random_range(0..playing_slot_count);
            let other_slot = movable_slots[rng.random_range(0..movable_slots.len())];
            proposal.swap_slots(roster, playing_slot, other_slot);
        }
        let is_accepted = rng.random::<f64>()
            < ((current.cost - proposal.cost) / temperature).exp()
            && (!has_mixed_court_limit
                || proposal.count_mixed_courts(roster) <= selection.mixed_court_limit);
        if is_accepted {
            current.copy_from(&proposal);
            if current.cost < best.cost {
                best.copy_from(&current);
            }
        }
    }
    best
}

/// Lists the playing slots, and the resting slots whose player may replace someone on court.
fn list_movable_slots(
    roster: &Roster,
    selection: &Selection,
    replacement: Replacement,
) -> Vec<usize> {
    let playing_slot_count = selection.court_count * PLAYERS_PER_COURT;
    let get_rest_count = |slot: usize| roster.candidates[selection.slots[slot]].rest_count;
    let lowest_playing_count = (0..playing_slot_count)
        .map(get_rest_count)
        .min()
        .unwrap_or_default();
    (0..selection.slots.len())
        .filter(|&slot| {
            replacement == Replacement::AnyRest || get_rest_count(slot) >= lowest_playing_count
        })
        .collect()
}
