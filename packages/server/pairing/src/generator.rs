use rand::rngs::Xoshiro256PlusPlus;
use rand::{Rng, SeedableRng};

use crate::history::History;
use crate::model::{
    Lineup, Mode, PLAYERS_PER_COURT, PairKind, PairRule, Player, PlayerId, Priority, Round,
};
use crate::roster::Roster;
use crate::search::{Arrangement, Replacement, search_arrangement};
use crate::selection::{Selection, list_selections};

#[derive(Clone, Copy, Debug)]
pub struct RoundRequest<'a, Id> {
    /// The available players, each once. For a refill, only those who are not on another court.
    pub players: &'a [Player<Id>],
    /// The courts to fill: at least 1, and exactly 1 for a refill.
    pub court_count: usize,
    pub mode: Mode,
    pub priority: Priority,
    pub rules: &'a [PairRule<Id>],
    pub history: &'a History<Id>,
    /// Games that the organiser has asked to regenerate. Their foursomes are avoided if possible.
    pub rejected_games: &'a [Lineup<Id>],
    pub seed: u64,
}

#[derive(Clone, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PairingError<Id> {
    #[error("a game needs {PLAYERS_PER_COURT} available players, got {available_count}")]
    NotEnoughPlayers { available_count: usize },
    #[error("{} avoid pairs leave no legal game", pairs.len())]
    ConflictingAvoidPairs { pairs: Vec<[Id; 2]> },
}

/// Fills as many courts as the players and the avoid pairs allow.
pub fn generate_round<Id: PlayerId>(
    request: &RoundRequest<'_, Id>,
) -> Result<Round<Id>, PairingError<Id>> {
    let available_count = request.players.len();
    if available_count < PLAYERS_PER_COURT {
        return Err(PairingError::NotEnoughPlayers { available_count });
    }
    let roster = Roster::new(request);
    let mut rng = Xoshiro256PlusPlus::seed_from_u64(request.seed);
    let get_id = |player: usize| request.players[player].id;

    let max_court_count = request.court_count.min(available_count / PLAYERS_PER_COURT);
    for court_count in (1..=max_court_count).rev() {
        let cheapest = list_selections(&roster, court_count, &mut rng)
            .into_iter()
            .filter_map(|selection| find_legal_arrangement(&roster, selection, &mut rng))
            .min_by(|left, right| left.cost.total_cmp(&right.cost));
        if let Some(arrangement) = cheapest {
            return Ok(Round {
                games: arrangement
                    .games
                    .iter()
                    .map(|game| game.lineup.map(get_id))
                    .collect(),
                resting_ids: arrangement
                    .get_resting_players()
                    .iter()
                    .copied()
                    .map(get_id)
                    .collect(),
            });
        }
    }
    Err(PairingError::ConflictingAvoidPairs {
        pairs: list_avoid_pairs(request),
    })
}

/// Avoid pairs outrank every other rule, so each further attempt relaxes one: first the rest order,
/// then single-gender courts.
fn find_legal_arrangement(
    roster: &Roster,
    mut selection: Selection,
    rng: &mut impl Rng,
) -> Option<Arrangement> {
    let attempts = [
        (Replacement::EqualRest, selection.mixed_court_limit),
        (Replacement::AnyRest, selection.mixed_court_limit),
        (Replacement::AnyRest, selection.mixed_court_limit.max(1)),
    ];
    attempts
        .into_iter()
        .find_map(|(replacement, mixed_court_limit)| {
            selection.mixed_court_limit = mixed_court_limit;
            let arrangement = search_arrangement(roster, &selection, replacement, rng);
            arrangement
                .games
                .iter()
                .all(|game| !game.has_avoid_pair)
                .then_some(arrangement)
        })
}

/// Lists the avoid pairs whose players are both available.
fn list_avoid_pairs<Id: PlayerId>(request: &RoundRequest<'_, Id>) -> Vec<[Id; 2]> {
    let is_available = |id: &Id| request.players.iter().any(|player| player.id == *id);
    (request.rules.iter())
        .filter(|rule| rule.kind == PairKind::Avoid && rule.player_ids.iter().all(is_available))
        .map(|rule| rule.player_ids)
        .collect()
}
