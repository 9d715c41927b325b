//! A session's board as it is stored, and what follows from it without a query.

use std::collections::HashSet;

use chrono::{DateTime, NaiveTime, Utc};
use hanewa_pairing::{Availability, Unavailability, estimate_start_minute};
use uuid::Uuid;

use super::schema::{PairingMode, PairingPriority, UnavailabilityReason};
use crate::club_time::Schedule;
use crate::enums::{GameEvent, GameStatus, SessionStatus};
use crate::error::{AppError, AppResult};
use crate::modules::game::lineup::Lineup;
use crate::modules::game::score::GameFormat;
use crate::player::PlayerRow;

pub struct Snapshot {
    pub session_id: Uuid,
    pub club_id: Uuid,
    pub now: DateTime<Utc>,
    pub status: SessionStatus,
    pub schedule: Schedule,
    pub court_count: i32,
    pub format: GameFormat,
    pub mode: PairingMode,
    pub priority: PairingPriority,
    pub has_organiser_tools: bool,
    /// Ordered by membership id.
    pub players: Vec<StoredPlayer>,
    /// In play order.
    pub started_rounds: Vec<StoredRound>,
    pub planned_rounds: Vec<StoredRound>,
}

pub struct StoredPlayer {
    pub player: PlayerRow,
    pub rating: i32,
    pub is_attending: bool,
    pub arrival_time: Option<NaiveTime>,
    pub departure_time: Option<NaiveTime>,
    pub is_on_break: bool,
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "board_round")]
pub struct StoredRound {
    pub id: Uuid,
    pub number: i32,
    pub is_refill: bool,
    pub court_count: i32,
    pub mode: PairingMode,
    pub available_ids: Vec<Uuid>,
    pub started_at: Option<DateTime<Utc>>,
    pub games: Vec<StoredGame>,
}

#[derive(Debug, sqlx::Type)]
#[sqlx(type_name = "board_game")]
pub struct StoredGame {
    pub id: Uuid,
    pub court_number: i32,
    pub status: GameStatus,
    pub event: GameEvent,
    pub score_a: Option<i32>,
    pub score_b: Option<i32>,
    pub membership_ids: Lineup,
    /// Present while the game is final.
    pub ratings_before: Option<[i32; 4]>,
}

/// The attendees at one moment. Both lists are ordered by membership id.
pub struct Attendance {
    pub available_ids: Vec<Uuid>,
    pub away_ids: Vec<Uuid>,
}

impl Attendance {
    pub fn exclude_players(mut self, membership_ids: &[Uuid]) -> Self {
        self.available_ids.retain(|id| !membership_ids.contains(id));
        self.away_ids.retain(|id| !membership_ids.contains(id));
        self
    }
}

impl StoredRound {
    pub fn list_lineups(&self) -> Vec<Lineup> {
        self.games.iter().map(|game| game.membership_ids).collect()
    }
}

impl Snapshot {
    pub fn find_player(&self, membership_id: Uuid) -> Option<&StoredPlayer> {
        let index = self
            .players
            .binary_search_by_key(&membership_id, |entry| entry.player.membership_id);
        self.players.get(index.ok()?)
    }

    /// Returns the position of `round_id` among the planned rounds.
    pub fn get_planned_index(&self, round_id: Uuid) -> AppResult<usize> {
        if self.started_rounds.iter().any(|round| round.id == round_id) {
            return Err(create_round_started_error(round_id));
        }
        (self
            .planned_rounds
            .iter()
            .position(|round| round.id == round_id))
        .ok_or_else(|| {
            AppError::conflict("round_replaced", format!("round {round_id} was replanned"))
        })
    }

    pub fn get_last_started_number(&self) -> i32 {
        self.started_rounds.last().map_or(0, |round| round.number)
    }

    /// Minutes from the session's start to `instant`, or 0 before the start.
    pub fn get_minute_at(&self, instant: DateTime<Utc>) -> i64 {
        (instant - self.schedule.starts_at).num_minutes().max(0)
    }

    /// The estimated start of the planned round at `planned_index`; index 0 starts now.
    pub fn estimate_minute(&self, planned_index: usize) -> i64 {
        estimate_start_minute(self.get_minute_at(self.now), planned_index)
    }

    pub fn get_unavailability(
        &self,
        entry: &StoredPlayer,
        minute: i64,
    ) -> Option<UnavailabilityReason> {
        if !entry.is_attending {
            return Some(UnavailabilityReason::NotAttending);
        }
        let convert_to_minute = |time: NaiveTime| (time - self.schedule.start_time.0).num_minutes();
        let availability = Availability {
            arrival_minute: entry.arrival_time.map(convert_to_minute),
            departure_minute: entry.departure_time.map(convert_to_minute),
            is_on_break: entry.is_on_break,
        };
        availability
            .get_unavailability(minute)
            .map(|reason| match reason {
                Unavailability::NotArrived => UnavailabilityReason::NotArrived,
                Unavailability::Departed => UnavailabilityReason::Departed,
                Unavailability::OnBreak => UnavailabilityReason::OnBreak,
            })
    }

    pub fn get_attendance(&self, minute: i64) -> Attendance {
        let mut attendance = Attendance {
            available_ids: Vec::new(),
            away_ids: Vec::new(),
        };
        for entry in self.players.iter().filter(|entry| entry.is_attending) {
            match self.get_unavailability(entry, minute) {
                None => attendance.available_ids.push(entry.player.membership_id),
                Some(_) => attendance.away_ids.push(entry.player.membership_id),
            }
        }
        attendance
    }

    /// The latest game of each court. A round frees every court and a refill frees its own. An
    /// unscored game also ends when one of its players appears in a later game, which a queued
    /// start can cause: so nobody is ever on two courts.
    pub fn list_current_games(&self) -> Vec<&StoredGame> {
        let mut current_games: Vec<&StoredGame> = Vec::new();
        for round in &self.started_rounds {
            if !round.is_refill {
                current_games.clear();
            }
            for game in &round.games {
                current_games.retain(|earlier| {
                    let has_shared_player = earlier
                        .membership_ids
                        .iter()
                        .any(|id| game.membership_ids.contains(id));
                    earlier.court_number != game.court_number
                        && !(earlier.status == GameStatus::Live && has_shared_player)
                });
                current_games.push(game);
            }
        }
        current_games
    }

    /// The current games that are still being played.
    pub fn list_running_games(&self) -> Vec<&StoredGame> {
        let mut games = self.list_current_games();
        games.retain(|game| game.status == GameStatus::Live);
        games
    }
}

pub fn create_round_started_error(round_id: Uuid) -> AppError {
    AppError::conflict(
        "round_started",
        format!("round {round_id} has already started"),
    )
}

pub fn collect_player_ids(rounds: &[StoredRound]) -> Vec<Uuid> {
    let games = rounds.iter().flat_map(|round| &round.games);
    games
        .flat_map(|game| game.membership_ids)
        .collect::<HashSet<_>>()
        .into_iter()
        .collect()
}
