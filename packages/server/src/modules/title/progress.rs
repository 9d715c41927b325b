//! Title metrics as a fold over one player's games in play order.

use std::collections::BTreeMap;

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::catalogue::{TITLES, TitleMetric};

const UPSET_RATING_GAP: f64 = 150.0;
const CLOSE_MARGIN: i32 = 2;
/// A win has a wide margin when the opponents score at most the target divided by this.
const WIDE_MARGIN_DIVISOR: i32 = 4;

/// A finished game as one of its players saw it.
#[derive(Clone, Debug)]
pub struct TitleGame {
    pub membership_id: Uuid,
    pub started_at: DateTime<Utc>,
    pub session_id: Uuid,
    pub partner_id: Uuid,
    pub is_mixed_doubles: bool,
    pub points_for: i32,
    pub points_against: i32,
    pub target_points: i32,
    /// The opponents' mean rating minus the team's, before the game.
    pub opponent_rating_gap: f64,
}

/// The state of the fold. It is stored, so that a new game need not replay the earlier ones.
#[derive(Clone, Debug, Default, Deserialize, Serialize)]
pub struct TitleProgress {
    last_started_at: DateTime<Utc>,
    game_count: i32,
    win_count: i32,
    upset_win_count: i32,
    mixed_win_count: i32,
    deuce_win_count: i32,
    wide_margin_win_count: i32,
    cap_point_win_count: i32,
    close_loss_count: i32,
    win_streak: i32,
    longest_win_streak: i32,
    loss_streak: i32,
    longest_ended_loss_streak: i32,
    alternating_streak: i32,
    longest_alternating_streak: i32,
    last_session_id: Option<Uuid>,
    session_count: i32,
    games_in_last_session: i32,
    max_games_in_session: i32,
    win_count_by_partner: BTreeMap<Uuid, i32>,
}

impl TitleProgress {
    /// The start of the latest game added; the Unix epoch before the first.
    pub fn get_last_started_at(&self) -> DateTime<Utc> {
        self.last_started_at
    }

    /// Adds `game`, which must follow every game added so far in play order.
    pub fn add_game(&mut self, game: &TitleGame) {
        let is_win = game.points_for > game.points_against;
        self.last_started_at = game.started_at;
        self.game_count += 1;
        *self
            .win_count_by_partner
            .entry(game.partner_id)
            .or_default() += i32::from(is_win);
        self.count_session(game.session_id);
        self.update_streaks(is_win);
        if is_win {
            self.count_win(game);
        } else if game.points_against - game.points_for <= CLOSE_MARGIN {
            self.close_loss_count += 1;
        }
    }

    pub fn get_value(&self, metric: TitleMetric) -> i32 {
        match metric {
            TitleMetric::GameCount => self.game_count,
            TitleMetric::WinCount => self.win_count,
            TitleMetric::LongestWinStreak => self.longest_win_streak,
            TitleMetric::UpsetWinCount => self.upset_win_count,
            TitleMetric::SessionCount => self.session_count,
            TitleMetric::PartnerCount => self.win_count_by_partner.len() as i32,
            TitleMetric::MixedWinCount => self.mixed_win_count,
            TitleMetric::DeuceWinCount => self.deuce_win_count,
            TitleMetric::MaxGamesInSession => self.max_games_in_session,
            TitleMetric::WideMarginWinCount => self.wide_margin_win_count,
            TitleMetric::CapPointWinCount => self.cap_point_win_count,
            TitleMetric::LongestEndedLossStreak => self.longest_ended_loss_streak,
            TitleMetric::MaxWinsWithPartner => self
                .win_count_by_partner
                .values()
                .copied()
                .max()
                .unwrap_or(0),
            TitleMetric::CloseLossCount => self.close_loss_count,
            TitleMetric::LongestAlternatingStreak => self.longest_alternating_streak,
        }
    }

    /// Returns the keys of the titles whose conditions hold, in catalogue order.
    pub fn list_title_keys(&self) -> Vec<&'static str> {
        TITLES
            .iter()
            .filter(|title| self.get_value(title.metric) >= title.threshold)
            .map(|title| title.key)
            .collect()
    }

    fn count_session(&mut self, session_id: Uuid) {
        if self.last_session_id.replace(session_id) != Some(session_id) {
            self.session_count += 1;
            self.games_in_last_session = 0;
        }
        self.games_in_last_session += 1;
        self.max_games_in_session = self.max_games_in_session.max(self.games_in_last_session);
    }

    fn update_streaks(&mut self, is_win: bool) {
        let repeats_previous_outcome = if is_win {
            self.longest_ended_loss_streak = self.longest_ended_loss_streak.max(self.loss_streak);
            self.loss_streak = 0;
            self.win_streak += 1;
            self.win_streak > 1
        } else {
            self.win_streak = 0;
            self.loss_streak += 1;
            self.loss_streak > 1
        };
        if repeats_previous_outcome {
            self.alternating_streak = 0;
        }
        self.alternating_streak += 1;
        self.longest_win_streak = self.longest_win_streak.max(self.win_streak);
        self.longest_alternating_streak =
            self.longest_alternating_streak.max(self.alternating_streak);
    }

    fn count_win(&mut self, game: &TitleGame) {
        let is_deuce =
            game.points_for > game.target_points && game.points_against >= game.target_points - 1;
        // After deuce, a one-point lead only wins at the cap.
        let is_cap_point = is_deuce && game.points_for - game.points_against == 1;
        let is_wide_margin = game.points_against <= game.target_points / WIDE_MARGIN_DIVISOR;

        self.win_count += 1;
        self.upset_win_count += i32::from(game.opponent_rating_gap >= UPSET_RATING_GAP);
        self.mixed_win_count += i32::from(game.is_mixed_doubles);
        self.deuce_win_count += i32::from(is_deuce);
        self.cap_point_win_count += i32::from(is_cap_point);
        self.wide_margin_win_count += i32::from(is_wide_margin);
    }
}

#[cfg(test)]
mod tests;
