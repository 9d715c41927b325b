use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::schema::Member;
use crate::enums::MemberRole;
use crate::error::{AppError, AppResult};
use crate::extractors::ClubMember;
use crate::modules::game::tier::Tier;
use crate::player::PlayerRow;
use crate::state::AppState;

/// What the administration rules need to know about a current member.
pub struct MemberStatus {
    pub user_id: Option<Uuid>,
    pub display_name: String,
    pub role: MemberRole,
}

struct MemberRow {
    player: PlayerRow,
    rating: i32,
    games_played: i32,
}

impl MemberRow {
    fn into_member(self, hide_ratings: bool, now: DateTime<Utc>) -> Member {
        let rating = (!hide_ratings).then_some(self.rating);
        Member {
            id: self.player.membership_id,
            player: self.player.into_player(now),
            rating,
            tier: rating.map(Tier::from_rating),
            games_played: self.games_played,
        }
    }
}

/// Organisers first, then in the order of joining.
pub async fn list_members(
    connection: &mut PgConnection,
    viewer: &ClubMember,
    now: DateTime<Utc>,
) -> AppResult<Vec<Member>> {
    let rows = sqlx::query_as!(
        MemberRow,
        r#"SELECT player AS "player!", rating AS "rating!", games_played AS "games_played!"
           FROM membership_players WHERE club_id = $1 AND is_current_member
           ORDER BY role, joined_at, id"#,
        viewer.club_id,
    )
    .fetch_all(connection)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| row.into_member(viewer.hide_ratings, now))
        .collect())
}

pub async fn get_member(
    state: &AppState,
    viewer: &ClubMember,
    membership_id: Uuid,
) -> AppResult<Member> {
    let row = sqlx::query_as!(
        MemberRow,
        r#"SELECT player AS "player!", rating AS "rating!", games_played AS "games_played!"
           FROM membership_players WHERE club_id = $1 AND id = $2 AND is_current_member"#,
        viewer.club_id,
        membership_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| create_member_not_found_error(membership_id))?;
    Ok(row.into_member(viewer.hide_ratings, state.now()))
}

pub async fn get_member_status(
    executor: impl PgExecutor<'_>,
    club_id: Uuid,
    membership_id: Uuid,
) -> AppResult<MemberStatus> {
    sqlx::query_as!(
        MemberStatus,
        "SELECT user_id, display_name, role FROM memberships
         WHERE club_id = $1 AND id = $2 AND is_current_member",
        club_id,
        membership_id,
    )
    .fetch_optional(executor)
    .await?
    .ok_or_else(|| create_member_not_found_error(membership_id))
}

pub async fn require_name_only_member(
    executor: impl PgExecutor<'_>,
    club_id: Uuid,
    membership_id: Uuid,
) -> AppResult<()> {
    match get_member_status(executor, club_id, membership_id)
        .await?
        .user_id
    {
        Some(_) => Err(create_has_account_error(membership_id)),
        None => Ok(()),
    }
}

/// Serialises the changes to who is on a club's roster, and in which role.
pub async fn lock_club(connection: &mut PgConnection, club_id: Uuid) -> AppResult<()> {
    sqlx::query_scalar!(
        "SELECT id FROM clubs WHERE id = $1 FOR NO KEY UPDATE",
        club_id
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| AppError::not_found("not_found", format!("club {club_id} does not exist")))?;
    Ok(())
}

pub fn create_member_not_found_error(membership_id: Uuid) -> AppError {
    AppError::not_found(
        "member_not_found",
        format!("membership {membership_id} is not on the club's roster"),
    )
}

pub fn create_has_account_error(membership_id: Uuid) -> AppError {
    AppError::conflict(
        "member_has_account",
        format!("membership {membership_id} is not a name-only member"),
    )
}
