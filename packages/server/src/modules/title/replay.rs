//! Recomputes a member's progress from a checkpoint, so that a score reads only recent games.

use chrono::{DateTime, TimeDelta, Utc};
use serde::Serialize;

use super::progress::{TitleGame, TitleProgress};

/// Longer than the score edit window, so that an edit normally falls after the checkpoint.
const CHECKPOINT_AGE: TimeDelta = TimeDelta::hours(36);

#[derive(Debug, Default, Serialize)]
pub struct Replay {
    /// Over every game added.
    pub progress: TitleProgress,
    /// Over the games that started more than `CHECKPOINT_AGE` ago. The next replay resumes here.
    pub checkpoint: TitleProgress,
}

impl Replay {
    /// Resumes at `checkpoint`, or restarts from the first game if `checkpoint` covers the changed
    /// game, which started at `changed_game_started_at`.
    pub fn resume(checkpoint: TitleProgress, changed_game_started_at: DateTime<Utc>) -> Self {
        if changed_game_started_at <= checkpoint.get_last_started_at() {
            return Self::default();
        }
        Self {
            progress: checkpoint.clone(),
            checkpoint,
        }
    }

    /// Adds `game`, which must follow every game added so far in play order.
    pub fn add_game(&mut self, game: &TitleGame, now: DateTime<Utc>) {
        self.progress.add_game(game);
        if game.started_at < now - CHECKPOINT_AGE {
            self.checkpoint.add_game(game);
        }
    }
}
