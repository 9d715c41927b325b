use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{RankingEntry, Standing};
use super::service;
use crate::error::AppResult;
use crate::extractors::{ClubMember, SessionParticipant};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_ranking))
        .routes(routes!(get_standings))
}

/// The current members with at least one game, by rating. Refused while the club hides ratings.
#[utoipa::path(get, path = "/clubs/{clubId}/ranking", tag = "ranking",
    params(("clubId" = Uuid, Path)), responses((status = 200, body = [RankingEntry])))]
async fn get_ranking(
    State(state): State<AppState>,
    member: ClubMember,
) -> AppResult<Json<Vec<RankingEntry>>> {
    Ok(Json(service::get_ranking(&state, &member).await?))
}

/// Each player's results in the session. Empty while the club hides ratings.
#[utoipa::path(get, path = "/sessions/{sessionId}/standings", tag = "ranking",
    params(("sessionId" = Uuid, Path)), responses((status = 200, body = [Standing])))]
async fn get_standings(
    State(state): State<AppState>,
    participant: SessionParticipant,
) -> AppResult<Json<Vec<Standing>>> {
    Ok(Json(service::get_standings(&state, &participant).await?))
}
