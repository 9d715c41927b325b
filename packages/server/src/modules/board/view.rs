//! The board as one viewer sees it.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::load_snapshot;
use super::schema::{Board, BoardGame, BoardPlayer, BoardRound, UnavailablePlayer};
use super::snapshot::{Snapshot, StoredGame, StoredRound};
use crate::club_time::LocalTime;
use crate::enums::ReplyState;
use crate::error::AppResult;
use crate::extractors::SessionViewer;
use crate::modules::game::rating::calculate_win_probability;

pub async fn get_board(
    connection: &mut PgConnection,
    viewer: &SessionViewer,
    now: DateTime<Utc>,
) -> AppResult<Board> {
    let snapshot = load_snapshot(connection, viewer, now).await?;
    Ok(create_board(snapshot, viewer))
}

pub fn create_board(snapshot: Snapshot, viewer: &SessionViewer) -> Board {
    let rounds = list_rounds(&snapshot, viewer.hide_ratings);
    let unavailable_players = list_unavailable_players(&snapshot, snapshot.estimate_minute(0));
    let mut players: Vec<BoardPlayer> = (snapshot.players.into_iter())
        .map(|entry| BoardPlayer {
            player: entry.player.into_player(snapshot.now),
            rating: (!viewer.hide_ratings).then_some(entry.rating),
            is_attending: entry.is_attending,
            arrival_time: entry.arrival_time.map(LocalTime),
            departure_time: entry.departure_time.map(LocalTime),
            is_on_break: entry.is_on_break,
        })
        .collect();
    players.sort_by(|left, right| left.player.display_name.cmp(&right.player.display_name));
    Board {
        club_id: snapshot.club_id,
        status: snapshot.status,
        start_time: snapshot.schedule.start_time,
        end_time: snapshot.schedule.end_time,
        court_count: snapshot.court_count,
        format: snapshot.format,
        mode: snapshot.mode,
        priority: snapshot.priority,
        has_organiser_tools: snapshot.has_organiser_tools,
        membership_id: viewer.membership_id,
        is_organiser: viewer.role.is_organiser(),
        can_score: viewer.role.is_organiser() || viewer.reply_state == Some(ReplyState::Attending),
        players,
        unavailable_players,
        rounds,
    }
}

fn list_rounds(snapshot: &Snapshot, hide_ratings: bool) -> Vec<BoardRound> {
    let current_game_ids: Vec<Uuid> = snapshot
        .list_current_games()
        .iter()
        .map(|game| game.id)
        .collect();
    let create_game = |game: &StoredGame| BoardGame {
        id: game.id,
        court_number: game.court_number,
        status: game.status,
        event: game.event,
        is_current: current_game_ids.contains(&game.id),
        membership_ids: game.membership_ids,
        win_probability_a: predict_game(snapshot, game).filter(|_| !hide_ratings),
        score_a: game.score_a,
        score_b: game.score_b,
    };
    let create_round = |round: &StoredRound| BoardRound {
        id: round.id,
        number: round.number,
        is_started: round.started_at.is_some(),
        is_refill: round.is_refill,
        is_stale: false,
        unavailable_players: Vec::new(),
        games: round.games.iter().map(create_game).collect(),
    };
    let planned_rounds = snapshot
        .planned_rounds
        .iter()
        .enumerate()
        .map(|(index, round)| {
            let minute = snapshot.estimate_minute(index);
            BoardRound {
                is_stale: round.available_ids != snapshot.get_attendance(minute).available_ids
                    || round.court_count != snapshot.court_count
                    || round.mode != snapshot.mode,
                unavailable_players: list_unavailable_players(snapshot, minute),
                ..create_round(round)
            }
        });
    snapshot
        .started_rounds
        .iter()
        .map(create_round)
        .chain(planned_rounds)
        .collect()
}

fn list_unavailable_players(snapshot: &Snapshot, minute: i64) -> Vec<UnavailablePlayer> {
    (snapshot.players.iter())
        .filter_map(|entry| {
            let reason = snapshot.get_unavailability(entry, minute)?;
            Some(UnavailablePlayer {
                membership_id: entry.player.membership_id,
                reason,
            })
        })
        .collect()
}

/// Team A's win probability: for a final game, as it was before the result.
fn predict_game(snapshot: &Snapshot, game: &StoredGame) -> Option<f64> {
    let [a, b, c, d] = match game.ratings_before {
        Some(ratings) => ratings.map(Some),
        None => game
            .membership_ids
            .map(|id| snapshot.find_player(id).map(|entry| entry.rating)),
    };
    Some(calculate_win_probability([a?, b?], [c?, d?]))
}
