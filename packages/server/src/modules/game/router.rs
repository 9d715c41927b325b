use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::detail::get_game_detail;
use super::schema::{GameDetail, ScoreRequest};
use super::service;
use crate::error::AppResult;
use crate::events::EventKind;
use crate::extractors::{Path, SessionOrganiser, SessionParticipant, ValidJson};
use crate::modules::title::service::clear_withdrawn_displayed_titles;
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_game))
        .routes(routes!(submit_score))
        .routes(routes!(void_game))
}

/// A game with its stakes before the score, and its rating changes and new titles after it.
#[utoipa::path(get, path = "/games/{gameId}", tag = "game",
    params(("gameId" = Uuid, Path)), responses((status = 200, body = GameDetail)))]
async fn get_game(
    State(state): State<AppState>,
    participant: SessionParticipant,
    Path(game_id): Path<Uuid>,
) -> AppResult<Json<GameDetail>> {
    Ok(Json(get_game_detail(&state, &participant, game_id).await?))
}

/// Records a score, or corrects it within 24 hours. For organisers and the session's attendees.
#[utoipa::path(put, path = "/games/{gameId}/score", tag = "game", params(("gameId" = Uuid, Path)),
    request_body = ScoreRequest, responses((status = 200, body = GameDetail)))]
async fn submit_score(
    State(state): State<AppState>,
    participant: SessionParticipant,
    Path(game_id): Path<Uuid>,
    ValidJson(request): ValidJson<ScoreRequest>,
) -> AppResult<Json<GameDetail>> {
    let mut transaction = state.pool.begin().await?;
    service::record_score(
        &mut transaction,
        &participant,
        game_id,
        &request,
        state.now(),
    )
    .await?;
    transaction.commit().await?;
    state
        .events
        .publish(participant.session_id, EventKind::Board);
    clear_withdrawn_displayed_titles(&state.pool, game_id).await?;
    Ok(Json(get_game_detail(&state, &participant, game_id).await?))
}

/// Cancels a started game, and reverses its rating changes, game counts and titles.
#[utoipa::path(post, path = "/games/{gameId}/void", tag = "game",
    params(("gameId" = Uuid, Path)), responses((status = 204)))]
async fn void_game(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path(game_id): Path<Uuid>,
) -> AppResult<StatusCode> {
    let mut transaction = state.pool.begin().await?;
    service::void_game(&mut transaction, organiser.session_id, game_id, state.now()).await?;
    transaction.commit().await?;
    state.events.publish(organiser.session_id, EventKind::Board);
    clear_withdrawn_displayed_titles(&state.pool, game_id).await?;
    Ok(StatusCode::NO_CONTENT)
}
