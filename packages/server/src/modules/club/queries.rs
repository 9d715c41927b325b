use uuid::Uuid;

use super::schema::Club;
use crate::error::{AppError, AppResult};
use crate::prefecture::Prefecture;
use crate::state::AppState;

/// The user's clubs in the order of joining; only `club_id`, if it is given.
pub async fn list_clubs(
    state: &AppState,
    user_id: Uuid,
    club_id: Option<Uuid>,
) -> AppResult<Vec<Club>> {
    Ok(sqlx::query_as!(
        Club,
        r#"SELECT c.id, c.name, c.invite_code, $4 || c.invite_code AS "invite_url!", c.time_zone,
                  (extract(epoch FROM timezone(c.time_zone, $3::timestamptz) - timezone('UTC', $3)) / 60)::int
                      AS "utc_offset_minutes!",
                  c.is_public, c.latitude, c.longitude, c.prefecture AS "prefecture: Prefecture",
                  c.hide_ratings, m.role, m.id AS membership_id,
                  EXISTS (SELECT FROM club_entitlements e WHERE e.club_id = c.id AND e.expires_at > $3)
                      AS "has_organiser_tools!",
                  roster.member_count AS "member_count!", roster.name_only_count AS "name_only_count!"
           FROM memberships m
           JOIN clubs c ON c.id = m.club_id
           CROSS JOIN LATERAL (
               SELECT count(*) AS member_count, count(*) - count(user_id) AS name_only_count
               FROM memberships WHERE club_id = c.id AND is_current_member
           ) roster
           WHERE m.user_id = $1 AND m.is_current_member AND ($2::uuid IS NULL OR m.club_id = $2)
           ORDER BY m.joined_at, c.name, c.id"#,
        user_id,
        club_id,
        state.now(),
        state.config.build_url("/join/"),
    )
    .fetch_all(&state.pool)
    .await?)
}

pub async fn get_club(state: &AppState, user_id: Uuid, club_id: Uuid) -> AppResult<Club> {
    let club = list_clubs(state, user_id, Some(club_id)).await?.pop();
    club.ok_or_else(|| AppError::not_found("not_found", format!("club {club_id} does not exist")))
}
