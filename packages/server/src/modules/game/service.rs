//! Recording, correcting and voiding a score. Lock order: the session, then its four players.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::lineup::{replace_lineups, resolve_lineup};
use super::queries::{self, RatedPlayer, StoredGame};
use super::rating::{Team, calculate_game_deltas, get_k_factor};
use super::schema::ScoreRequest;
use super::score::{GameFormat, find_edit_deadline};
use crate::db::lock_session;
use crate::enums::{GameStatus, ReplyState};
use crate::error::{AppError, AppResult};
use crate::extractors::SessionViewer;
use crate::modules::title::service::sync_titles;

/// The session's status is not checked: a game that was played is recorded even after the close.
pub async fn record_score(
    connection: &mut PgConnection,
    scorer: &SessionViewer,
    game_id: Uuid,
    request: &ScoreRequest,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let session = lock_session(connection, scorer.session_id).await?;
    if !request
        .queued_write
        .claim(connection, scorer.user_id, now)
        .await?
    {
        return Ok(());
    }
    let game = queries::load_game(connection, game_id).await?;
    require_scorer(scorer, &game, request)?;
    validate_score(
        request,
        GameFormat::new(session.target_points, session.has_deuce),
    )?;
    apply_lineup(connection, scorer, &game, request).await?;

    let edited_at = request.queued_write.calculate_edit_time(now);
    if game.status == GameStatus::Final {
        if game.score_edited_at > Some(edited_at) {
            return Ok(());
        }
        if (game.score_a, game.score_b) == (Some(request.score_a), Some(request.score_b)) {
            // The repeat is still the latest edit, so an older queued correction must lose to it.
            return queries::save_edit_time(connection, game_id, edited_at).await;
        }
        if find_edit_deadline(game.finished_at, now).is_none() {
            let message = "a score can be edited for 24 hours after it was first recorded";
            return Err(AppError::conflict("edit_window_closed", message));
        }
    }

    let winner = if request.score_a > request.score_b {
        Team::A
    } else {
        Team::B
    };
    let players = queries::lock_players(connection, game_id).await?;
    queries::save_score(
        connection,
        game_id,
        request,
        scorer.membership_id,
        edited_at,
        now,
    )
    .await?;
    apply_ratings(connection, game_id, &players, winner).await?;
    sync_titles(connection, game_id, now).await
}

/// Voiding a void game changes nothing.
pub async fn void_game(
    connection: &mut PgConnection,
    session_id: Uuid,
    game_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<()> {
    lock_session(connection, session_id).await?;
    match queries::load_game(connection, game_id).await?.status {
        GameStatus::Planned => Err(create_not_started_error()),
        GameStatus::Void => Ok(()),
        GameStatus::Live => queries::mark_void(connection, game_id).await,
        GameStatus::Final => {
            queries::lock_players(connection, game_id).await?;
            queries::mark_void(connection, game_id).await?;
            queries::replace_ratings(connection, game_id, &[], &[], &[]).await?;
            sync_titles(connection, game_id, now).await
        }
    }
}

/// A player's queued score is accepted even if they have declined the session since the game.
fn require_scorer(
    scorer: &SessionViewer,
    game: &StoredGame,
    request: &ScoreRequest,
) -> AppResult<()> {
    let is_own_queued_game =
        request.membership_ids.is_some() && game.membership_ids.contains(&scorer.membership_id);
    if scorer.role.is_organiser()
        || scorer.reply_state == Some(ReplyState::Attending)
        || is_own_queued_game
    {
        return Ok(());
    }
    let message = "only organisers and the session's attendees enter scores";
    Err(AppError::forbidden("attendee_required", message))
}

fn validate_score(request: &ScoreRequest, format: GameFormat) -> AppResult<()> {
    if format.is_valid_score(request.score_a, request.score_b) {
        return Ok(());
    }
    let message = format!(
        "Invalid score {}-{}: the winner needs {} to {cap} points, and a lead of 2 below {cap}",
        request.score_a,
        request.score_b,
        format.target_points,
        cap = format.point_cap,
    );
    Err(AppError::unprocessable("invalid_score", message))
}

/// Refuses a game that cannot take a score, and stores the line-up that an organiser's phone
/// played. Nobody else can swap or start, so another phone's line-up differs only when it is stale.
async fn apply_lineup(
    connection: &mut PgConnection,
    scorer: &SessionViewer,
    game: &StoredGame,
    request: &ScoreRequest,
) -> AppResult<()> {
    let lineup = match &request.membership_ids {
        Some(ids) => Some(resolve_lineup(connection, scorer.club_id, ids).await?),
        None => None,
    };
    let can_replace_lineup = lineup.is_some() && scorer.role.is_organiser();
    let changed_lineup = lineup.filter(|lineup| !is_same_lineup(lineup, game));
    match (game.status, changed_lineup) {
        (GameStatus::Void, _) => Err(AppError::conflict("game_voided", "the game was voided")),
        (GameStatus::Planned, _) if !can_replace_lineup => Err(create_not_started_error()),
        (GameStatus::Final, Some(_)) => Err(AppError::conflict(
            "lineup_conflict",
            "the game already has a score with other membershipIds",
        )),
        (_, Some(lineup)) if can_replace_lineup => {
            replace_lineups(connection, &[(game.id, lineup)]).await
        }
        _ => Ok(()),
    }
}

/// A phone that missed a substitution still names the replaced player in the substitute's slot.
fn is_same_lineup(lineup: &[Uuid], game: &StoredGame) -> bool {
    let mut slots = lineup.iter().zip(&game.membership_ids);
    slots.all(|(sent_id, stored_id)| sent_id == stored_id || game.substituted_ids.contains(sent_id))
}

/// A first score uses the current ratings and K; an edit reuses the ones stored with the game.
async fn apply_ratings(
    connection: &mut PgConnection,
    game_id: Uuid,
    players: &[RatedPlayer; 4],
    winner: Team,
) -> AppResult<()> {
    let ratings = players.map(|player| player.rating_before.unwrap_or(player.rating));
    let k_factors =
        players.map(|player| player.k_factor.unwrap_or(get_k_factor(player.games_played)));
    let deltas = calculate_game_deltas(ratings, k_factors, winner);
    queries::replace_ratings(connection, game_id, &ratings, &k_factors, &deltas).await
}

fn create_not_started_error() -> AppError {
    AppError::conflict("game_not_started", "the game's round has not started")
}
