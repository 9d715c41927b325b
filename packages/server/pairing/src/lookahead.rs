//! A group of five to seven players shares one court, and its rest order often dictates the next
//! game. Without looking one game ahead, the search walks such a group into repeating itself.

use std::cmp::Reverse;

use crate::court::{Game, choose_game};
use crate::model::{Lineup, PLAYERS_PER_COURT};
use crate::rest::RestCount;
use crate::roster::Roster;

/// Chooses the game of `foursome`, and adds the cost of the game that it forces next, if any.
pub fn choose_game_with_lookahead(roster: &Roster, foursome: Lineup<usize>) -> Game {
    let game = choose_game(roster, foursome);
    let forced_cost = find_forced_foursome(roster, foursome)
        .map(|forced_foursome| choose_game(roster, forced_foursome))
        .filter(|forced_game| !forced_game.has_avoid_pair)
        .map_or(0.0, |forced_game| forced_game.cost);
    Game {
        cost: game.cost + forced_cost,
        ..game
    }
}

/// Returns the four who must play next if `foursome` plays now, when the rest order leaves no choice.
fn find_forced_foursome(roster: &Roster, foursome: Lineup<usize>) -> Option<Lineup<usize>> {
    let is_own_group = |group: &&Vec<usize>| foursome.iter().all(|player| group.contains(player));
    let mut queue = roster
        .single_court_groups
        .iter()
        .find(is_own_group)?
        .clone();
    let get_next_rest_count = |player: usize| {
        let rest_count = roster.candidates[player].rest_count;
        if foursome.contains(&player) {
            rest_count
        } else {
            rest_count + RestCount::ROUND
        }
    };
    queue.sort_by_key(|&player| Reverse(get_next_rest_count(player)));
    let (&playing, resting) = queue.split_first_chunk::<PLAYERS_PER_COURT>()?;
    (get_next_rest_count(playing[PLAYERS_PER_COURT - 1]) > get_next_rest_count(resting[0]))
        .then_some(playing)
}
