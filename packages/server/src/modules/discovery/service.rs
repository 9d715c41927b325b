use std::collections::HashMap;

use uuid::Uuid;

use super::geography::{EARTH_RADIUS_KM, calculate_bounding_box};
use super::schema::{Listing, ListingSearchRequest, ListingSearchResult};
use crate::club_time::{Schedule, parse_time_zone};
use crate::error::{AppError, AppResult};
use crate::prefecture::Prefecture;
use crate::state::AppState;

const SEARCH_RADIUS_KM: f64 = 30.0;
const MAX_LISTING_COUNT: usize = 200;

/// Each club's distance from the searcher in kilometres, or `None` in a search by prefecture.
type DistancesByClubId = HashMap<Uuid, Option<f64>>;

pub async fn search_listings(
    state: &AppState,
    user_id: Uuid,
    request: ListingSearchRequest,
) -> AppResult<ListingSearchResult> {
    let clubs = match (request.latitude, request.longitude, request.prefecture) {
        (Some(latitude), Some(longitude), None) => {
            find_nearby_clubs(state, user_id, latitude, longitude).await?
        }
        (None, None, Some(prefecture)) => {
            find_prefecture_clubs(state, user_id, &prefecture).await?
        }
        _ => {
            let message = "expected either latitude and longitude, or prefecture";
            return Err(AppError::invalid_field("prefecture", "invalid", message));
        }
    };
    let mut items = list_upcoming_sessions(state, user_id, &clubs).await?;
    let is_truncated = items.len() > MAX_LISTING_COUNT;
    items.truncate(MAX_LISTING_COUNT);
    Ok(ListingSearchResult {
        items,
        is_truncated,
        radius_km: SEARCH_RADIUS_KM,
    })
}

/// The bounding box uses the index; the haversine distance then cuts off its corners.
async fn find_nearby_clubs(
    state: &AppState,
    user_id: Uuid,
    latitude: f64,
    longitude: f64,
) -> AppResult<DistancesByClubId> {
    let bounds = calculate_bounding_box(latitude, longitude, SEARCH_RADIUS_KM);
    let rows = sqlx::query!(
        r#"SELECT c.id, distance.km
           FROM clubs c,
           LATERAL (SELECT 2 * $4::float8 * asin(least(1, sqrt(
               sind((c.latitude - $2) / 2) ^ 2
               + cosd($2) * cosd(c.latitude) * sind((c.longitude - $3) / 2) ^ 2
           ))) AS km) AS distance
           WHERE c.is_public AND c.latitude BETWEEN $6 AND $7 AND c.longitude BETWEEN $8 AND $9
             AND distance.km <= $5 AND is_club_listed_for(c, $1)"#,
        user_id,
        round_coordinate(latitude),
        round_coordinate(longitude),
        EARTH_RADIUS_KM,
        SEARCH_RADIUS_KM,
        bounds.latitudes.start(),
        bounds.latitudes.end(),
        bounds.longitudes.start(),
        bounds.longitudes.end(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.km)).collect())
}

/// Rounds to about 10 cm. PostgreSQL raises an underflow error when it squares a value like 1e-200.
fn round_coordinate(degrees: f64) -> f64 {
    (degrees * 1e6).round() / 1e6
}

async fn find_prefecture_clubs(
    state: &AppState,
    user_id: Uuid,
    prefecture: &Prefecture,
) -> AppResult<DistancesByClubId> {
    let club_ids = sqlx::query_scalar!(
        "SELECT c.id FROM clubs c WHERE c.is_public AND c.prefecture = $2 AND is_club_listed_for(c, $1)",
        user_id,
        prefecture.as_str(),
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(club_ids
        .into_iter()
        .map(|club_id| (club_id, None))
        .collect())
}

/// Returns one listing more than `MAX_LISTING_COUNT`, if there is one, to detect truncation.
async fn list_upcoming_sessions(
    state: &AppState,
    user_id: Uuid,
    clubs: &DistancesByClubId,
) -> AppResult<Vec<Listing>> {
    let club_ids: Vec<Uuid> = clubs.keys().copied().collect();
    let rows = sqlx::query!(
        r#"WITH upcoming AS (
               SELECT * FROM club_sessions
               WHERE club_id = ANY($2) AND status = 'open' AND starts_at > $3
               ORDER BY starts_at, id LIMIT $4
           )
           SELECT s.id, s.club_id, s.starts_at, s.ends_at, s.venue, s.court_count, s.capacity,
                  coalesce(s.visitor_fee, s.fee) AS "fee!", c.name, c.time_zone, c.latitude, c.longitude,
                  coalesce(m.is_current_member, false) AS "is_member!", own.state AS "reply_state?",
                  (SELECT count(*)::int FROM replies r
                   WHERE r.session_id = s.id AND r.state = 'attending') AS "attending_count!"
           FROM upcoming s
           JOIN clubs c ON c.id = s.club_id
           LEFT JOIN memberships m ON m.club_id = s.club_id AND m.user_id = $1 AND m.left_at IS NULL
           LEFT JOIN replies own ON own.session_id = s.id AND own.membership_id = m.id
           ORDER BY s.starts_at, s.id"#,
        user_id,
        &club_ids,
        state.now(),
        MAX_LISTING_COUNT as i64 + 1,
    )
    .fetch_all(&state.pool)
    .await?;

    rows.into_iter()
        .map(|row| {
            Ok(Listing {
                session_id: row.id,
                club_id: row.club_id,
                club_name: row.name,
                schedule: Schedule::new(
                    row.starts_at,
                    row.ends_at,
                    parse_time_zone(&row.time_zone)?,
                ),
                venue: row.venue,
                court_count: row.court_count,
                fee: row.fee,
                attending_count: row.attending_count,
                vacancy_count: row
                    .capacity
                    .map(|capacity| (capacity - row.attending_count).max(0)),
                distance_km: clubs.get(&row.club_id).copied().flatten(),
                latitude: row.latitude,
                longitude: row.longitude,
                is_member: row.is_member,
                reply_state: row.reply_state,
            })
        })
        .collect()
}
