use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::records;
use super::schema::MergeRequest;
use crate::error::{AppError, AppResult};
use crate::modules::membership::queries::{
    create_has_account_error, create_member_not_found_error, lock_club,
};
use crate::modules::reply::waitlist::rebalance_waitlists;
use crate::modules::title::service::merge_titles;
use crate::state::AppState;

pub async fn merge_members(
    state: &AppState,
    club_id: Uuid,
    request: MergeRequest,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, club_id).await?;
    merge_entries(&mut transaction, club_id, request, state.now()).await?;
    transaction.commit().await?;
    state.events.publish_club_change(club_id);
    Ok(())
}

/// Moves the retired entry's record to the kept one. The caller holds the club's lock.
pub async fn merge_entries(
    connection: &mut PgConnection,
    club_id: Uuid,
    entries: MergeRequest,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let MergeRequest {
        kept_id,
        retired_id,
    } = entries;
    if kept_id == retired_id {
        return Err(AppError::invalid_field(
            "retiredId",
            "invalid",
            "retiredId equals keptId",
        ));
    }
    lock_affected_sessions(connection, club_id, retired_id).await?;
    lock_and_check_entries(connection, club_id, entries).await?;
    discard_shared_plans(connection, entries, now).await?;
    check_no_shared_game(connection, entries).await?;

    let doubly_answered_session_ids = records::move_replies(connection, entries, now).await?;
    records::move_games(connection, entries).await?;
    records::move_pair_rules(connection, entries).await?;
    records::move_payments(connection, entries).await?;
    records::move_dues(connection, entries).await?;
    retire_entry(connection, entries, now).await?;
    merge_titles(connection, kept_id, retired_id, now).await?;
    rebalance_waitlists(connection, &doubly_answered_session_ids, now).await
}

/// Open sessions are included, so that no first reply of `retired_id` is added before the commit.
async fn lock_affected_sessions(
    connection: &mut PgConnection,
    club_id: Uuid,
    retired_id: Uuid,
) -> AppResult<()> {
    sqlx::query!(
        "SELECT FROM club_sessions
         WHERE club_id = $1
           AND (status = 'open' OR id IN (SELECT session_id FROM replies WHERE membership_id = $2))
         ORDER BY id FOR NO KEY UPDATE",
        club_id,
        retired_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn lock_and_check_entries(
    connection: &mut PgConnection,
    club_id: Uuid,
    MergeRequest {
        kept_id,
        retired_id,
    }: MergeRequest,
) -> AppResult<()> {
    let rows = sqlx::query!(
        "SELECT id, user_id, is_current_member FROM memberships
         WHERE club_id = $1 AND id IN ($2, $3) AND left_at IS NULL
         ORDER BY id FOR NO KEY UPDATE",
        club_id,
        kept_id,
        retired_id,
    )
    .fetch_all(connection)
    .await?;
    if !rows
        .iter()
        .any(|row| row.id == kept_id && row.is_current_member)
    {
        return Err(create_member_not_found_error(kept_id));
    }
    match rows.iter().find(|row| row.id == retired_id) {
        None => Err(create_member_not_found_error(retired_id)),
        Some(row) if row.user_id.is_some() => Err(create_has_account_error(retired_id)),
        Some(_) => Ok(()),
    }
}

/// A planned round that holds both entries cannot be played by one person, so it is discarded with
/// the later ones. They are not deleted, because a queued start or score may still name them.
async fn discard_shared_plans(
    connection: &mut PgConnection,
    entries: MergeRequest,
    now: DateTime<Utc>,
) -> AppResult<()> {
    sqlx::query!(
        "UPDATE rounds r SET discarded_at = $3
         FROM (
             SELECT r.session_id, r.sequence
             FROM game_players p JOIN games g ON g.id = p.game_id JOIN rounds r ON r.id = g.round_id
             WHERE p.membership_id IN ($1, $2) AND r.started_at IS NULL AND r.discarded_at IS NULL
             GROUP BY r.id HAVING count(*) > 1
         ) shared
         WHERE r.session_id = shared.session_id AND r.sequence >= shared.sequence
           AND r.started_at IS NULL AND r.discarded_at IS NULL",
        entries.kept_id,
        entries.retired_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Live games of one round count too: the merged player would be on two courts at once.
async fn check_no_shared_game(
    connection: &mut PgConnection,
    entries: MergeRequest,
) -> AppResult<()> {
    let has_shared_game = sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM game_players kept
               JOIN games kept_game ON kept_game.id = kept.game_id
               JOIN rounds r ON r.id = kept_game.round_id AND r.started_at IS NOT NULL
               JOIN club_sessions s ON s.id = kept_game.session_id
               JOIN games retired_game ON retired_game.round_id = kept_game.round_id
               JOIN game_players retired ON retired.game_id = retired_game.id AND retired.membership_id = $2
               WHERE kept.membership_id = $1 AND (
                   kept_game.id = retired_game.id
                   OR (s.status = 'open' AND kept_game.status = 'live' AND retired_game.status = 'live')
               )
           ) AS "has_shared_game!""#,
        entries.kept_id,
        entries.retired_id,
    )
    .fetch_one(connection)
    .await?;
    if has_shared_game {
        return Err(AppError::conflict(
            "members_share_game",
            "keptId and retiredId are in the same game or round",
        ));
    }
    Ok(())
}

/// The rating becomes the older entry's starting rating plus the deltas of both.
async fn retire_entry(
    connection: &mut PgConnection,
    entries: MergeRequest,
    now: DateTime<Utc>,
) -> AppResult<()> {
    sqlx::query!(
        "WITH combined AS (
             SELECT (array_agg(starting_rating ORDER BY joined_at, id = $1))[1] AS starting_rating,
                    sum(rating - starting_rating) AS total_delta, sum(games_played) AS games_played,
                    min(joined_at) AS joined_at, bool_or(is_dues_exempt) AS is_dues_exempt
             FROM memberships WHERE id IN ($1, $2)
         ), kept AS (
             UPDATE memberships SET
                 starting_rating = c.starting_rating, rating = c.starting_rating + c.total_delta,
                 games_played = c.games_played, joined_at = c.joined_at, is_dues_exempt = c.is_dues_exempt
             FROM combined c WHERE id = $1
         ), revoked_links AS (
             DELETE FROM reply_links WHERE membership_id = $2
         ), settled_claims AS (
             DELETE FROM membership_claims WHERE claimed_id = $2
         )
         UPDATE memberships SET merged_into_id = $1, left_at = $3, rating = starting_rating, games_played = 0
         WHERE id = $2 OR merged_into_id = $2",
        entries.kept_id,
        entries.retired_id,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}
