use chrono_tz::Tz;
use uuid::Uuid;

use super::invite_code::generate_invite_code;
use super::schema::{CreateClubRequest, UpdateClubRequest};
use crate::enums::MemberRole;
use crate::error::{AppError, AppResult};
use crate::extractors::AuthUser;
use crate::modules::membership::admission::{admit_user, check_club_limit};
use crate::prefecture::Prefecture;
use crate::state::AppState;

const DEFAULT_TIME_ZONE: Tz = Tz::Asia__Tokyo;

pub async fn create_club(
    state: &AppState,
    user: &AuthUser,
    request: CreateClubRequest,
) -> AppResult<Uuid> {
    let (latitude, longitude) = round_coordinates(request.latitude, request.longitude)?;
    check_time_zone(state, request.time_zone).await?;
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    check_club_limit(&mut transaction, user.user_id, None).await?;
    let club_id = sqlx::query_scalar!(
        "INSERT INTO clubs
             (name, invite_code, time_zone, is_public, latitude, longitude, prefecture, created_by, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
         ON CONFLICT (invite_code) DO NOTHING
         RETURNING id",
        request.name.as_str(),
        generate_invite_code(),
        request.time_zone.unwrap_or(DEFAULT_TIME_ZONE).name(),
        request.is_public,
        latitude,
        longitude,
        request.prefecture.as_ref().map(Prefecture::as_str),
        user.user_id,
        now,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or_else(create_code_collision_error)?;
    admit_user(&mut transaction, club_id, user, MemberRole::Owner, now).await?;
    transaction.commit().await?;
    Ok(club_id)
}

pub async fn update_club(
    state: &AppState,
    club_id: Uuid,
    request: UpdateClubRequest,
) -> AppResult<()> {
    let has_coordinates = request.latitude.is_some() || request.longitude.is_some();
    let (latitude, longitude) =
        round_coordinates(request.latitude.flatten(), request.longitude.flatten())?;
    check_time_zone(state, request.time_zone).await?;
    let has_prefecture = request.prefecture.is_some();
    let prefecture = request.prefecture.flatten();
    sqlx::query!(
        "UPDATE clubs SET
             name = coalesce($2, name),
             is_public = coalesce($3, is_public),
             hide_ratings = coalesce($4, hide_ratings),
             time_zone = coalesce($5, time_zone),
             latitude = CASE WHEN $6 THEN $7 ELSE latitude END,
             longitude = CASE WHEN $6 THEN $8 ELSE longitude END,
             prefecture = CASE WHEN $9 THEN $10 ELSE prefecture END
         WHERE id = $1",
        club_id,
        request.name.as_deref(),
        request.is_public,
        request.hide_ratings,
        request.time_zone.map(Tz::name),
        has_coordinates,
        latitude,
        longitude,
        has_prefecture,
        prefecture.as_ref().map(Prefecture::as_str),
    )
    .execute(&state.pool)
    .await?;
    state.events.publish_club_change(club_id);
    Ok(())
}

pub async fn regenerate_invite_code(state: &AppState, club_id: Uuid) -> AppResult<()> {
    sqlx::query_scalar!(
        "UPDATE clubs SET invite_code = $2
         WHERE id = $1 AND NOT EXISTS (SELECT FROM clubs WHERE invite_code = $2)
         RETURNING id",
        club_id,
        generate_invite_code(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(create_code_collision_error)?;
    Ok(())
}

/// Deletes the club with everything in it, and frees the users who had chosen it as their PRO club.
pub async fn delete_club(state: &AppState, club_id: Uuid) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE users SET pro_club_id = NULL, pro_club_chosen_at = NULL WHERE pro_club_id = $1",
        club_id
    )
    .execute(&mut *transaction)
    .await?;
    sqlx::query!("DELETE FROM clubs WHERE id = $1", club_id)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    state.events.publish_club_change(club_id);
    Ok(())
}

/// Reports convert times in SQL, and PostgreSQL's list of zones can differ from that of `chrono-tz`.
async fn check_time_zone(state: &AppState, time_zone: Option<Tz>) -> AppResult<()> {
    const INVALID_PARAMETER_VALUE: &str = "22023";
    let Some(name) = time_zone.map(Tz::name) else {
        return Ok(());
    };
    let conversion = sqlx::query_scalar!("SELECT timestamptz 'epoch' AT TIME ZONE $1", name);
    match conversion.fetch_one(&state.pool).await {
        Err(sqlx::Error::Database(error))
            if error.code().as_deref() == Some(INVALID_PARAMETER_VALUE) =>
        {
            Err(AppError::invalid_field(
                "timeZone",
                "invalid",
                format!("timeZone {name} is not supported"),
            ))
        }
        result => Ok(result.map(drop)?),
    }
}

/// Two decimals are about 1 km. The position may be the organiser's home, so no more is stored.
fn round_coordinates(
    latitude: Option<f64>,
    longitude: Option<f64>,
) -> AppResult<(Option<f64>, Option<f64>)> {
    if latitude.is_some() != longitude.is_some() {
        let field = if latitude.is_none() {
            "latitude"
        } else {
            "longitude"
        };
        return Err(AppError::invalid_field(
            field,
            "required",
            "latitude and longitude must be given together",
        ));
    }
    let round_degrees = |degrees: f64| (degrees * 100.0).round() / 100.0;
    Ok((latitude.map(round_degrees), longitude.map(round_degrees)))
}

/// There are 31^8 codes, so a collision is left to the client's retry.
fn create_code_collision_error() -> AppError {
    AppError::unavailable("unavailable", "the generated invite code is in use; retry")
}
