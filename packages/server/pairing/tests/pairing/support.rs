use hanewa_pairing::{
    Gender, History, Lineup, Mode, PairKind, PairRule, PairingError, Player, Priority, RestCount,
    Round, RoundRecord, RoundRequest, generate_round,
};

/// A session whose players are numbered from 0, men first.
#[derive(Clone, Debug, Default)]
pub struct TestSession {
    pub players: Vec<Player<usize>>,
    pub away_ids: Vec<usize>,
    pub court_count: usize,
    pub mode: Mode,
    pub priority: Priority,
    pub rules: Vec<PairRule<usize>>,
    pub rejected_games: Vec<Lineup<usize>>,
    pub history: History<usize>,
    pub seed: u64,
}

impl TestSession {
    pub fn new(player_count: usize, court_count: usize) -> Self {
        Self::with_genders(player_count, 0, court_count, Mode::Open)
    }

    pub fn with_genders(
        male_count: usize,
        female_count: usize,
        court_count: usize,
        mode: Mode,
    ) -> Self {
        let players = (0..male_count + female_count)
            .map(|id| Player {
                id,
                gender: if id < male_count {
                    Gender::Male
                } else {
                    Gender::Female
                },
                rating: 1300 + (id as i32 * 137) % 400,
            })
            .collect();
        Self {
            players,
            court_count,
            mode,
            ..Self::default()
        }
    }

    pub fn with_ratings(ratings: &[i32], court_count: usize) -> Self {
        let mut session = Self::new(ratings.len(), court_count);
        for (player, &rating) in session.players.iter_mut().zip(ratings) {
            player.rating = rating;
        }
        session
    }

    pub fn add_rules(&mut self, kind: PairKind, pairs: &[[usize; 2]]) {
        self.rules.extend(
            pairs
                .iter()
                .map(|&player_ids| PairRule { player_ids, kind }),
        );
    }

    pub fn generate_round(&self) -> Result<Round<usize>, PairingError<usize>> {
        let mut players = self.players.clone();
        players.retain(|player| !self.away_ids.contains(&player.id));
        generate_round(&RoundRequest {
            players: &players,
            court_count: self.court_count,
            mode: self.mode,
            priority: self.priority,
            rules: &self.rules,
            history: &self.history,
            rejected_games: &self.rejected_games,
            seed: self.seed,
        })
    }

    pub fn record_round(&mut self, round: &Round<usize>) {
        self.history.record_round(RoundRecord {
            games: &round.games,
            resting_ids: &round.resting_ids,
            away_ids: &self.away_ids,
            rest_increment: RestCount::ROUND,
        });
        self.seed = self.seed.wrapping_add(1);
    }

    /// Returns the games of all rounds, in play order.
    pub fn play_rounds(&mut self, round_count: usize) -> Vec<Lineup<usize>> {
        let mut games = Vec::new();
        for _ in 0..round_count {
            let round = self.generate_round().unwrap();
            self.record_round(&round);
            games.extend(round.games);
        }
        games
    }

    /// The difference between the most and the fewest games of any player.
    pub fn calculate_game_count_range(&self, games: &[Lineup<usize>]) -> usize {
        let counts = self
            .players
            .iter()
            .map(|player| count_games(games, player.id));
        counts.clone().max().unwrap() - counts.min().unwrap()
    }

    pub fn count_mixed_courts(&self, games: &[Lineup<usize>]) -> usize {
        let has_gender =
            |game: &Lineup<usize>, gender| game.iter().any(|&id| self.players[id].gender == gender);
        games
            .iter()
            .filter(|game| has_gender(game, Gender::Male) && has_gender(game, Gender::Female))
            .count()
    }
}

pub fn count_games(games: &[Lineup<usize>], player_id: usize) -> usize {
    games
        .iter()
        .filter(|game| game.contains(&player_id))
        .count()
}

pub fn count_partnerships(games: &[Lineup<usize>], [first, second]: [usize; 2]) -> usize {
    let teams = games.as_flattened().chunks(2);
    teams
        .filter(|team| team.contains(&first) && team.contains(&second))
        .count()
}

pub fn sort_foursome(mut game: Lineup<usize>) -> Lineup<usize> {
    game.sort();
    game
}
