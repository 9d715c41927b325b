use axum::Json;
use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::schema::MemberCard;
use super::service;
use crate::error::AppResult;
use crate::extractors::{AuthUser, Path};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_own_cards))
        .routes(routes!(get_member_card))
}

/// The caller's card in each of their clubs, then in each club where they have played as a visitor.
#[utoipa::path(get, path = "/me/member-cards", tag = "profile",
    responses((status = 200, body = Vec<MemberCard>)))]
async fn list_own_cards(
    State(state): State<AppState>,
    user: AuthUser,
) -> AppResult<Json<Vec<MemberCard>>> {
    Ok(Json(service::list_own_cards(&state, &user).await?))
}

/// A card in one of the caller's clubs.
#[utoipa::path(get, path = "/members/{membershipId}", tag = "profile",
    params(("membershipId" = Uuid, Path)), responses((status = 200, body = MemberCard)))]
async fn get_member_card(
    State(state): State<AppState>,
    user: AuthUser,
    Path(membership_id): Path<Uuid>,
) -> AppResult<Json<MemberCard>> {
    Ok(Json(
        service::get_member_card(&state, &user, membership_id).await?,
    ))
}
