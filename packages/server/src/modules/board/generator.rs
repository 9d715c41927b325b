//! Feeds a session's stored rounds to `hanewa_pairing`, and runs it off the async executor.

use std::collections::HashMap;

use anyhow::Context;
use hanewa_pairing::{
    self as pairing, History, PairingError, RestCount, RoundRecord, RoundRequest,
};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schema::{PairingMode, PairingPriority};
use super::snapshot::{Attendance, Snapshot};
use crate::enums::{Gender, PairRuleKind};
use crate::error::{AppError, AppResult};
use crate::modules::game::lineup::Lineup;

/// A round to generate.
pub struct RoundInput {
    pub number: i32,
    pub attendance: Attendance,
    /// Set for a refill.
    pub refilled_court_number: Option<i32>,
    pub rejected_games: Vec<Lineup>,
}

pub struct GeneratedRound {
    pub id: Uuid,
    pub number: i32,
    pub attendance: Attendance,
    pub refilled_court_number: Option<i32>,
    pub games: Vec<Lineup>,
}

struct Generator {
    player_by_id: HashMap<Uuid, pairing::Player<Uuid>>,
    court_count: usize,
    mode: pairing::Mode,
    priority: pairing::Priority,
    rules: Vec<pairing::PairRule<Uuid>>,
    history: History<Uuid>,
}

/// Generates `inputs` in order, after the snapshot's started and planned rounds. It stops at a
/// round that has no legal game, such as after most players have left, and fails if that is the first.
pub async fn generate_rounds(
    connection: &mut PgConnection,
    snapshot: &Snapshot,
    inputs: Vec<RoundInput>,
) -> AppResult<Vec<GeneratedRound>> {
    let mut generator = Generator {
        player_by_id: index_players(snapshot),
        court_count: snapshot.court_count as usize,
        mode: snapshot.mode.into(),
        priority: snapshot.priority.into(),
        rules: load_rules(connection, snapshot.club_id).await?,
        history: load_history(connection, snapshot).await?,
    };
    let task = tokio::task::spawn_blocking(move || {
        let mut rounds = Vec::new();
        for input in inputs {
            match generator.generate_round(input) {
                Ok(round) => rounds.push(round),
                Err(error) if rounds.is_empty() => return Err(convert_pairing_error(error)),
                Err(_) => break,
            }
        }
        Ok(rounds)
    });
    task.await.context("the pairing task panicked")?
}

impl Generator {
    fn generate_round(&mut self, input: RoundInput) -> Result<GeneratedRound, PairingError<Uuid>> {
        let RoundInput {
            number,
            attendance,
            refilled_court_number,
            rejected_games,
        } = input;
        let is_refill = refilled_court_number.is_some();
        let players: Vec<_> = attendance
            .available_ids
            .iter()
            .filter_map(|id| self.player_by_id.get(id).copied())
            .collect();
        let round = pairing::generate_round(&RoundRequest {
            players: &players,
            court_count: if is_refill { 1 } else { self.court_count },
            mode: self.mode,
            priority: self.priority,
            rules: &self.rules,
            history: &self.history,
            rejected_games: &rejected_games,
            seed: rand::random(),
        })?;
        self.history.record_round(RoundRecord {
            games: &round.games,
            resting_ids: &round.resting_ids,
            away_ids: &attendance.away_ids,
            rest_increment: get_rest_increment(is_refill, self.court_count),
        });
        Ok(GeneratedRound {
            id: Uuid::now_v7(),
            number,
            attendance,
            refilled_court_number,
            games: round.games,
        })
    }
}

/// Replays the started rounds, then projects through the planned ones.
async fn load_history(
    connection: &mut PgConnection,
    snapshot: &Snapshot,
) -> AppResult<History<Uuid>> {
    let rests = sqlx::query!(
        "SELECT rest.round_id, rest.membership_id, rest.is_away
         FROM rounds r JOIN round_rests rest ON rest.round_id = r.id
         WHERE r.session_id = $1",
        snapshot.session_id,
    )
    .fetch_all(connection)
    .await?;

    let mut history = History::default();
    for round in &snapshot.started_rounds {
        let games = round.list_lineups();
        // A score may have corrected the line-up since the start.
        let list_ids = |is_away: bool| -> Vec<Uuid> {
            (rests.iter())
                .filter(|rest| rest.round_id == round.id && rest.is_away == is_away)
                .map(|rest| rest.membership_id)
                .filter(|id| !games.as_flattened().contains(id))
                .collect()
        };
        history.record_round(RoundRecord {
            games: &games,
            resting_ids: &list_ids(false),
            away_ids: &list_ids(true),
            rest_increment: get_rest_increment(round.is_refill, round.court_count as usize),
        });
    }
    for (index, round) in snapshot.planned_rounds.iter().enumerate() {
        let games = round.list_lineups();
        let left_out = snapshot
            .get_attendance(snapshot.estimate_minute(index))
            .exclude_players(games.as_flattened());
        history.record_round(RoundRecord {
            games: &games,
            resting_ids: &left_out.available_ids,
            away_ids: &left_out.away_ids,
            rest_increment: RestCount::ROUND,
        });
    }
    Ok(history)
}

async fn load_rules(
    connection: &mut PgConnection,
    club_id: Uuid,
) -> AppResult<Vec<pairing::PairRule<Uuid>>> {
    let rules = sqlx::query!(
        "SELECT first_membership_id, second_membership_id, kind FROM pair_rules WHERE club_id = $1",
        club_id
    )
    .map(|row| pairing::PairRule {
        player_ids: [row.first_membership_id, row.second_membership_id],
        kind: match row.kind {
            PairRuleKind::Prefer => pairing::PairKind::Prefer,
            PairRuleKind::Avoid => pairing::PairKind::Avoid,
        },
    })
    .fetch_all(connection)
    .await?;
    Ok(rules)
}

fn index_players(snapshot: &Snapshot) -> HashMap<Uuid, pairing::Player<Uuid>> {
    (snapshot.players.iter())
        .map(|entry| {
            let id = entry.player.membership_id;
            let gender = match entry.player.gender {
                Gender::Male => pairing::Gender::Male,
                Gender::Female => pairing::Gender::Female,
                Gender::Unspecified => pairing::Gender::Unspecified,
            };
            (
                id,
                pairing::Player {
                    id,
                    gender,
                    rating: entry.rating,
                },
            )
        })
        .collect()
}

fn get_rest_increment(is_refill: bool, court_count: usize) -> RestCount {
    if is_refill {
        RestCount::for_refill(court_count)
    } else {
        RestCount::ROUND
    }
}

fn convert_pairing_error(error: PairingError<Uuid>) -> AppError {
    match &error {
        PairingError::NotEnoughPlayers { .. } => {
            AppError::conflict("not_enough_players", error.to_string())
        }
        PairingError::ConflictingAvoidPairs { pairs } => {
            AppError::conflict("avoid_pairs_conflict", format!("{error}: {pairs:?}"))
        }
    }
}

impl From<PairingMode> for pairing::Mode {
    fn from(mode: PairingMode) -> Self {
        match mode {
            PairingMode::Open => Self::Open,
            PairingMode::Mixed => Self::Mixed,
            PairingMode::GenderSplit => Self::GenderSplit,
        }
    }
}

impl From<PairingPriority> for pairing::Priority {
    fn from(priority: PairingPriority) -> Self {
        match priority {
            PairingPriority::Balanced => Self::Balanced,
            PairingPriority::Variety => Self::Variety,
            PairingPriority::SimilarLevel => Self::SimilarLevel,
        }
    }
}
