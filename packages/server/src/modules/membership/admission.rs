//! Adds people to a roster, within the limits on members and clubs.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::lock_club;
use super::schema::NewMember;
use crate::enums::{Gender, MemberRole};
use crate::error::{AppError, AppResult};
use crate::extractors::AuthUser;
use crate::state::AppState;

const MAX_MEMBER_COUNT: i64 = 2000;
const MAX_CLUB_COUNT: i64 = 100;
const DEFAULT_RATING: i32 = 1500;

/// Makes `user` a current member, in their existing entry if they were a visitor or member before.
/// Returns `None` if they already are one.
pub async fn admit_user(
    connection: &mut PgConnection,
    club_id: Uuid,
    user: &AuthUser,
    role: MemberRole,
    now: DateTime<Utc>,
) -> AppResult<Option<Uuid>> {
    Ok(sqlx::query_scalar!(
        "INSERT INTO memberships AS m (club_id, user_id, display_name, gender, role, joined_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (club_id, user_id) DO UPDATE
             SET role = $5, left_at = NULL
             WHERE NOT m.is_current_member
         RETURNING id",
        club_id,
        user.user_id,
        user.get_roster_name(),
        user.gender as Gender,
        role as MemberRole,
        now,
    )
    .fetch_optional(connection)
    .await?)
}

/// Adds all of `members` or none, and returns their membership ids. A removed name-only member
/// with the same name and gender gets their entry back.
pub async fn add_name_only_members(
    state: &AppState,
    club_id: Uuid,
    members: &[NewMember],
) -> AppResult<Vec<Uuid>> {
    let names: Vec<_> = members
        .iter()
        .map(|member| member.display_name.as_str())
        .collect();
    let genders: Vec<_> = members
        .iter()
        .map(|member| member.gender.unwrap_or(Gender::Unspecified))
        .collect();
    let ratings: Vec<_> = members
        .iter()
        .map(|member| member.starting_rating.unwrap_or(DEFAULT_RATING))
        .collect();

    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, club_id).await?;
    let membership_ids = assign_membership_ids(&mut transaction, club_id, &names, &genders).await?;
    sqlx::query!(
        "INSERT INTO memberships AS m
             (id, club_id, display_name, gender, role, starting_rating, rating, joined_at)
         SELECT id, $1, display_name, gender, 'member', rating, rating, $6
         FROM unnest($2::uuid[], $3::text[], $4::gender[], $5::integer[])
             AS added (id, display_name, gender, rating)
         ON CONFLICT (id) DO UPDATE SET
             left_at = NULL,
             starting_rating = CASE WHEN m.games_played = 0 THEN excluded.rating ELSE m.starting_rating END,
             rating = CASE WHEN m.games_played = 0 THEN excluded.rating ELSE m.rating END",
        club_id,
        &membership_ids,
        &names as &[&str],
        &genders as &[Gender],
        &ratings,
        state.now(),
    )
    .execute(&mut *transaction)
    .await?;
    check_member_limit(&mut transaction, club_id).await?;
    transaction.commit().await?;
    Ok(membership_ids)
}

/// New ids are time-ordered, so that the roster keeps the order of a pasted list.
async fn assign_membership_ids(
    connection: &mut PgConnection,
    club_id: Uuid,
    names: &[&str],
    genders: &[Gender],
) -> AppResult<Vec<Uuid>> {
    let mut removed_entries = sqlx::query!(
        "SELECT id, display_name, gender FROM memberships
         WHERE club_id = $1 AND display_name = ANY($2) AND role = 'member'
           AND user_id IS NULL AND left_at IS NOT NULL AND merged_into_id IS NULL
         ORDER BY left_at DESC",
        club_id,
        names as &[&str],
    )
    .fetch_all(connection)
    .await?;
    let assign_id = |(name, gender): (&&str, &Gender)| {
        let index = removed_entries
            .iter()
            .position(|entry| entry.display_name == *name && entry.gender == *gender);
        index.map_or_else(Uuid::now_v7, |index| removed_entries.remove(index).id)
    };
    Ok(names.iter().zip(genders).map(assign_id).collect())
}

/// Call it after adding members, with the club locked.
pub async fn check_member_limit(connection: &mut PgConnection, club_id: Uuid) -> AppResult<()> {
    let member_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM memberships WHERE club_id = $1 AND is_current_member"#,
        club_id,
    )
    .fetch_one(connection)
    .await?;
    if member_count > MAX_MEMBER_COUNT {
        let message = format!("a club has at most {MAX_MEMBER_COUNT} members");
        return Err(AppError::conflict("member_limit_reached", message));
    }
    Ok(())
}

/// Refuses a user who already belongs to `MAX_CLUB_COUNT` clubs other than `club_id`. It locks the
/// user, so call it before locking the club.
pub async fn check_club_limit(
    connection: &mut PgConnection,
    user_id: Uuid,
    club_id: Option<Uuid>,
) -> AppResult<()> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE id = $1 FOR NO KEY UPDATE",
        user_id
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| AppError::unauthorized("unauthorized", "the account has been deleted"))?;
    let club_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM memberships
           WHERE user_id = $1 AND is_current_member AND club_id IS DISTINCT FROM $2"#,
        user_id,
        club_id,
    )
    .fetch_one(connection)
    .await?;
    if club_count >= MAX_CLUB_COUNT {
        let message = format!("a user belongs to at most {MAX_CLUB_COUNT} clubs");
        return Err(AppError::conflict("club_limit_reached", message));
    }
    Ok(())
}
