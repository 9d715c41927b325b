//! The request, re-keyed by player index so that the search's lookups are array reads.

use std::collections::HashMap;

use crate::generator::RoundRequest;
use crate::model::{
    Gender, Lineup, Mode, PLAYERS_PER_COURT, PairKind, PlayerId, get_opposing_pairs, get_teams,
};
use crate::rest::RestCount;
use crate::weights::{PriorityWeights, get_priority_weights};

#[derive(Clone, Copy, Debug)]
pub struct Candidate {
    pub gender: Gender,
    pub rating: f64,
    pub rest_count: RestCount,
    pub has_played: bool,
    pub has_just_rested: bool,
}

#[derive(Clone, Copy, Debug, Default)]
pub struct Relation {
    pub partnership_count: u16,
    pub opposition_count: u16,
    pub rule: Option<PairKind>,
}

#[derive(Debug)]
pub struct Roster {
    pub candidates: Vec<Candidate>,
    pub mode: Mode,
    pub weights: PriorityWeights,
    pub single_court_groups: Vec<Vec<usize>>,
    /// A square matrix in row-major order, filled where the row is less than the column.
    relations: Vec<Relation>,
    /// Earlier games, listed under the lowest player index of each.
    earlier_games: Vec<Vec<Lineup<usize>>>,
    /// Rejected games, listed under the lowest player index of each.
    rejected_games: Vec<Vec<Lineup<usize>>>,
}

impl Roster {
    pub fn new<Id: PlayerId>(request: &RoundRequest<'_, Id>) -> Self {
        let ids: Vec<Id> = request.players.iter().map(|player| player.id).collect();
        let index_by_id: HashMap<Id, usize> = ids.iter().copied().zip(0..).collect();
        let history = request.history;
        let candidates: Vec<Candidate> =
            (request.players.iter().zip(history.get_rest_counts(&ids)))
                .map(|(player, rest_count)| Candidate {
                    gender: player.gender,
                    rating: f64::from(player.rating),
                    rest_count,
                    has_played: history.games.as_flattened().contains(&player.id),
                    has_just_rested: history.last_rested_ids.contains(&player.id),
                })
                .collect();
        let mut roster = Self {
            single_court_groups: list_single_court_groups(&candidates, request.mode),
            candidates,
            mode: request.mode,
            weights: get_priority_weights(request.priority),
            relations: vec![Relation::default(); ids.len() * ids.len()],
            earlier_games: index_games(&history.games, &index_by_id),
            rejected_games: index_games(request.rejected_games, &index_by_id),
        };

        let find_pair = |pair: [Id; 2]| find_indices(pair, &index_by_id);
        for &game in &history.games {
            for pair in get_teams(game).into_iter().filter_map(find_pair) {
                roster.get_relation_mut(pair).partnership_count += 1;
            }
            for pair in get_opposing_pairs(game).into_iter().filter_map(find_pair) {
                roster.get_relation_mut(pair).opposition_count += 1;
            }
        }
        for rule in request.rules {
            if let Some(pair) = find_pair(rule.player_ids) {
                roster.get_relation_mut(pair).rule = Some(rule.kind);
            }
        }
        roster
    }

    pub fn get_relation(&self, pair: [usize; 2]) -> Relation {
        self.relations[self.get_relation_index(pair)]
    }

    /// Counts the session's earlier games between these four players, however they were split.
    pub fn count_foursome_games(&self, foursome: Lineup<usize>) -> usize {
        find_games(&self.earlier_games, foursome).count()
    }

    /// Counts the session's earlier games between these two teams.
    pub fn count_identical_games(&self, lineup: Lineup<usize>) -> usize {
        let teams = get_teams(lineup);
        if teams
            .iter()
            .any(|&team| self.get_relation(team).partnership_count == 0)
        {
            return 0;
        }
        let is_first_team = |team: &[usize; 2]| teams[0].iter().all(|player| team.contains(player));
        find_games(&self.earlier_games, lineup)
            .filter(|game| get_teams(**game).iter().any(is_first_team))
            .count()
    }

    pub fn is_rejected(&self, foursome: Lineup<usize>) -> bool {
        find_games(&self.rejected_games, foursome).next().is_some()
    }

    /// Returns the numbers of men and of women among `players`.
    pub fn count_genders(&self, players: &[usize]) -> (usize, usize) {
        let count_gender = |gender| {
            players
                .iter()
                .filter(|&&player| self.candidates[player].gender == gender)
                .count()
        };
        (count_gender(Gender::Male), count_gender(Gender::Female))
    }

    fn get_relation_mut(&mut self, pair: [usize; 2]) -> &mut Relation {
        let index = self.get_relation_index(pair);
        &mut self.relations[index]
    }

    fn get_relation_index(&self, [first, second]: [usize; 2]) -> usize {
        first.min(second) * self.candidates.len() + first.max(second)
    }
}

/// Lists the groups that rotate on a single court: everyone, or one gender in gender-split mode.
fn list_single_court_groups(candidates: &[Candidate], mode: Mode) -> Vec<Vec<usize>> {
    let players = 0..candidates.len();
    let mut groups: Vec<Vec<usize>> = match mode {
        Mode::Open | Mode::Mixed => vec![players.collect()],
        Mode::GenderSplit => [Gender::Male, Gender::Female]
            .map(|gender| {
                players
                    .clone()
                    .filter(|&player| candidates[player].gender == gender)
                    .collect()
            })
            .into(),
    };
    groups.retain(|group| (PLAYERS_PER_COURT + 1..2 * PLAYERS_PER_COURT).contains(&group.len()));
    groups
}

/// Returns `None` when one of `ids` is not available for this round.
fn find_indices<Id: PlayerId, const N: usize>(
    ids: [Id; N],
    index_by_id: &HashMap<Id, usize>,
) -> Option<[usize; N]> {
    let mut indices = [0; N];
    for (index, id) in indices.iter_mut().zip(ids) {
        *index = *index_by_id.get(&id)?;
    }
    Some(indices)
}

fn index_games<Id: PlayerId>(
    games: &[Lineup<Id>],
    index_by_id: &HashMap<Id, usize>,
) -> Vec<Vec<Lineup<usize>>> {
    let mut games_by_player = vec![Vec::new(); index_by_id.len()];
    for game in games
        .iter()
        .filter_map(|&game| find_indices(game, index_by_id))
    {
        games_by_player[get_lowest_index(game)].push(game);
    }
    games_by_player
}

fn find_games(
    games_by_player: &[Vec<Lineup<usize>>],
    foursome: Lineup<usize>,
) -> impl Iterator<Item = &Lineup<usize>> {
    games_by_player[get_lowest_index(foursome)]
        .iter()
        .filter(move |game| game.iter().all(|player| foursome.contains(player)))
}

fn get_lowest_index([a, b, c, d]: Lineup<usize>) -> usize {
    a.min(b).min(c).min(d)
}
