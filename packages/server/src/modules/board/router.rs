use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::schema::{
    AvailabilityPath, Board, BoardRound, PairPath, PairRule, PlanRoundsRequest, RefillCourtRequest,
    ReplaceLineupRequest, SetAvailabilityRequest, SetPairRuleRequest, StartRoundRequest,
    SubstitutePlayerRequest, UpdatePairingSettingsRequest,
};
use super::{lineup, live_game, pair_rule, plan, settings, start, view};
use crate::error::AppResult;
use crate::extractors::{
    ClubOrganiser, Connected, Path, SessionOrganiser, SessionParticipant, ValidJson,
};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_board, update_pairing_settings))
        .routes(routes!(set_availability))
        .routes(routes!(plan_rounds))
        .routes(routes!(regenerate_round))
        .routes(routes!(discard_round))
        .routes(routes!(replace_round_lineup))
        .routes(routes!(start_round))
        .routes(routes!(refill_court))
        .routes(routes!(substitute_player))
        .routes(routes!(list_pair_rules))
        .routes(routes!(set_pair_rule, delete_pair_rule))
}

/// The session's players, rounds and results.
#[utoipa::path(get, path = "/sessions/{sessionId}/board", tag = "board",
    params(("sessionId" = Uuid, Path)),
    responses((status = 200, body = Board)))]
async fn get_board(
    State(state): State<AppState>,
    Connected(participant, mut connection): Connected<SessionParticipant>,
) -> AppResult<Json<Board>> {
    Ok(Json(
        view::get_board(&mut connection, &participant, state.now()).await?,
    ))
}

/// Changes the mode, or the club's priority.
#[utoipa::path(patch, path = "/sessions/{sessionId}/board", tag = "board",
    params(("sessionId" = Uuid, Path)),
    request_body = UpdatePairingSettingsRequest, responses((status = 204)))]
async fn update_pairing_settings(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    ValidJson(request): ValidJson<UpdatePairingSettingsRequest>,
) -> AppResult<StatusCode> {
    settings::update_pairing_settings(&state, &organiser, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Marks an attendee as late, leaving early or on a break.
#[utoipa::path(put, path = "/sessions/{sessionId}/availability/{membershipId}", tag = "board",
    params(("sessionId" = Uuid, Path), ("membershipId" = Uuid, Path)),
    request_body = SetAvailabilityRequest, responses((status = 204)))]
async fn set_availability(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path(path): Path<AvailabilityPath>,
    ValidJson(request): ValidJson<SetAvailabilityRequest>,
) -> AppResult<StatusCode> {
    settings::set_availability(&state, &organiser, path.membership_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Generates rounds until `roundCount` are planned, and returns the next one to start.
#[utoipa::path(post, path = "/sessions/{sessionId}/rounds", tag = "board",
    params(("sessionId" = Uuid, Path)),
    request_body = PlanRoundsRequest, responses((status = 200, body = BoardRound)))]
async fn plan_rounds(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    ValidJson(request): ValidJson<PlanRoundsRequest>,
) -> AppResult<Json<BoardRound>> {
    Ok(Json(
        plan::plan_rounds(&state, &organiser, request.round_count.unwrap_or(1)).await?,
    ))
}

/// Replaces a planned round and those planned after it.
#[utoipa::path(post, path = "/rounds/{roundId}/regenerate", tag = "board",
    params(("roundId" = Uuid, Path)),
    responses((status = 204)))]
async fn regenerate_round(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path(round_id): Path<Uuid>,
) -> AppResult<StatusCode> {
    plan::regenerate_round(&state, &organiser, round_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes a planned round and those planned after it.
#[utoipa::path(delete, path = "/rounds/{roundId}", tag = "board",
    params(("roundId" = Uuid, Path)),
    responses((status = 204)))]
async fn discard_round(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path(round_id): Path<Uuid>,
) -> AppResult<StatusCode> {
    plan::discard_round(&state, &organiser, round_id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Stores a planned round's line-up after a swap. The last edit wins.
#[utoipa::path(put, path = "/rounds/{roundId}/lineup", tag = "board",
    params(("roundId" = Uuid, Path)),
    request_body = ReplaceLineupRequest, responses((status = 204)))]
async fn replace_round_lineup(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path(round_id): Path<Uuid>,
    ValidJson(request): ValidJson<ReplaceLineupRequest>,
) -> AppResult<StatusCode> {
    lineup::replace_round_lineup(&state, &organiser, round_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Locks the round, and frees the courts of earlier games, which stay open for a score.
#[utoipa::path(post, path = "/rounds/{roundId}/start", tag = "board",
    params(("roundId" = Uuid, Path)),
    request_body = StartRoundRequest, responses((status = 204)))]
async fn start_round(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path(round_id): Path<Uuid>,
    ValidJson(request): ValidJson<StartRoundRequest>,
) -> AppResult<StatusCode> {
    start::start_round(&state, &organiser, round_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Starts the next game on one free court.
#[utoipa::path(post, path = "/sessions/{sessionId}/refills", tag = "board",
    params(("sessionId" = Uuid, Path)),
    request_body = RefillCourtRequest, responses((status = 204)))]
async fn refill_court(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    ValidJson(request): ValidJson<RefillCourtRequest>,
) -> AppResult<StatusCode> {
    live_game::refill_court(&state, &organiser, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Replaces a player in a live game with an attendee who is not on a court.
#[utoipa::path(post, path = "/games/{gameId}/substitutions", tag = "board",
    params(("gameId" = Uuid, Path)),
    request_body = SubstitutePlayerRequest, responses((status = 204)))]
async fn substitute_player(
    State(state): State<AppState>,
    organiser: SessionOrganiser,
    Path(game_id): Path<Uuid>,
    ValidJson(request): ValidJson<SubstitutePlayerRequest>,
) -> AppResult<StatusCode> {
    live_game::substitute_player(&state, &organiser, game_id, request).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// The club's preferred and avoid pairs.
#[utoipa::path(get, path = "/clubs/{clubId}/pair-rules", tag = "board",
    params(("clubId" = Uuid, Path)),
    responses((status = 200, body = Vec<PairRule>)))]
async fn list_pair_rules(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
) -> AppResult<Json<Vec<PairRule>>> {
    Ok(Json(
        pair_rule::list_pair_rules(&state, organiser.club_id).await?,
    ))
}

/// Sets the rule of two members, named in either order.
#[utoipa::path(put, path = "/clubs/{clubId}/pair-rules/{firstMembershipId}/{secondMembershipId}", tag = "board",
    params(("clubId" = Uuid, Path), ("firstMembershipId" = Uuid, Path), ("secondMembershipId" = Uuid, Path)),
    request_body = SetPairRuleRequest, responses((status = 204)))]
async fn set_pair_rule(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path(path): Path<PairPath>,
    ValidJson(request): ValidJson<SetPairRuleRequest>,
) -> AppResult<StatusCode> {
    pair_rule::set_pair_rule(
        &state,
        organiser.club_id,
        [path.first_membership_id, path.second_membership_id],
        request.kind,
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Removes the rule of two members, if they have one.
#[utoipa::path(delete, path = "/clubs/{clubId}/pair-rules/{firstMembershipId}/{secondMembershipId}", tag = "board",
    params(("clubId" = Uuid, Path), ("firstMembershipId" = Uuid, Path), ("secondMembershipId" = Uuid, Path)),
    responses((status = 204)))]
async fn delete_pair_rule(
    State(state): State<AppState>,
    organiser: ClubOrganiser,
    Path(path): Path<PairPath>,
) -> AppResult<StatusCode> {
    pair_rule::delete_pair_rule(
        &state,
        organiser.club_id,
        [path.first_membership_id, path.second_membership_id],
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}
