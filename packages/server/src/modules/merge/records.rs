//! Moves each table's rows from the retired entry (`$2`) to the kept one (`$1`). Where both have a
//! row for the same key, one row is left.

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::schema::MergeRequest;
use crate::error::AppResult;

/// The newer reply wins, with the lower of the two `wait_position` values. Attendance at a session
/// that has started is history, and always stays. Returns the sessions that both had answered.
pub async fn move_replies(
    connection: &mut PgConnection,
    entries: MergeRequest,
    now: DateTime<Utc>,
) -> AppResult<Vec<Uuid>> {
    let session_ids = sqlx::query_scalar!(
        "WITH pairs AS (
             SELECT session_id, (array_agg(state ORDER BY edited_at DESC, membership_id = $2))[1] AS state,
                    bool_or(state = 'attending') AS is_attending, min(wait_position) AS wait_position,
                    max(edited_at) AS edited_at
             FROM replies WHERE membership_id IN ($1, $2)
             GROUP BY session_id HAVING count(*) = 2
         ), resolved AS (
             SELECT p.session_id, p.wait_position, p.edited_at,
                    CASE WHEN p.is_attending AND (p.state = 'waitlisted' OR s.starts_at <= $3)
                         THEN 'attending' ELSE p.state END AS state
             FROM pairs p JOIN club_sessions s ON s.id = p.session_id
         ), deleted AS (
             DELETE FROM replies WHERE membership_id = $2 AND session_id IN (SELECT session_id FROM pairs)
         )
         UPDATE replies r SET
             state = resolved.state, edited_at = resolved.edited_at,
             wait_position = CASE WHEN resolved.state = 'waitlisted' THEN resolved.wait_position END
         FROM resolved WHERE r.membership_id = $1 AND r.session_id = resolved.session_id
         RETURNING r.session_id",
        entries.kept_id,
        entries.retired_id,
        now,
    )
    .fetch_all(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE replies SET membership_id = $1 WHERE membership_id = $2",
        entries.kept_id,
        entries.retired_id
    )
    .execute(connection)
    .await?;
    Ok(session_ids)
}

/// A discarded game that holds both entries keeps them, until a queued write brings its line-up.
pub async fn move_games(connection: &mut PgConnection, entries: MergeRequest) -> AppResult<()> {
    sqlx::query!(
        "WITH scorers AS (
             UPDATE games SET scored_by = $1 WHERE scored_by = $2
         )
         UPDATE game_players SET membership_id = $1
         WHERE membership_id = $2
           AND game_id NOT IN (SELECT game_id FROM game_players WHERE membership_id = $1)",
        entries.kept_id,
        entries.retired_id,
    )
    .execute(&mut *connection)
    .await?;
    // A round in which either entry played is no rest for the merged player.
    sqlx::query!(
        "DELETE FROM round_rests r
         WHERE r.membership_id IN ($1, $2) AND (
             r.round_id IN (
                 SELECT g.round_id FROM game_players p JOIN games g ON g.id = p.game_id
                 WHERE p.membership_id = $1
             )
             OR (r.membership_id = $2
                 AND r.round_id IN (SELECT round_id FROM round_rests WHERE membership_id = $1))
         )",
        entries.kept_id,
        entries.retired_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE round_rests SET membership_id = $1 WHERE membership_id = $2",
        entries.kept_id,
        entries.retired_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// The kept entry's own rule for a partner takes precedence.
pub async fn move_pair_rules(
    connection: &mut PgConnection,
    entries: MergeRequest,
) -> AppResult<()> {
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM pair_rules WHERE first_membership_id = $2 OR second_membership_id = $2
             RETURNING club_id, kind,
                 CASE WHEN first_membership_id = $2 THEN second_membership_id ELSE first_membership_id END
                     AS partner_id
         )
         INSERT INTO pair_rules (club_id, first_membership_id, second_membership_id, kind)
         SELECT club_id, least($1, partner_id), greatest($1, partner_id), kind
         FROM deleted WHERE partner_id <> $1
         ON CONFLICT DO NOTHING",
        entries.kept_id,
        entries.retired_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// A paid row outranks an unpaid one. Two paid rows are added up, since both sums were collected.
pub async fn move_payments(connection: &mut PgConnection, entries: MergeRequest) -> AppResult<()> {
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM payments p USING payments other
             WHERE p.membership_id IN ($1, $2) AND other.membership_id IN ($1, $2)
               AND other.session_id = p.session_id
               AND (p.paid_at IS NOT NULL, p.membership_id = $1)
                   < (other.paid_at IS NOT NULL, other.membership_id = $1)
             RETURNING p.session_id, p.amount, p.paid_at
         )
         UPDATE payments p SET amount = least(p.amount + d.amount, 100000), is_custom_amount = true
         FROM deleted d WHERE p.membership_id = $1 AND p.session_id = d.session_id AND d.paid_at IS NOT NULL",
        entries.kept_id,
        entries.retired_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE payments SET membership_id = $1 WHERE membership_id = $2",
        entries.kept_id,
        entries.retired_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Follows the rules of [`move_payments`].
pub async fn move_dues(connection: &mut PgConnection, entries: MergeRequest) -> AppResult<()> {
    sqlx::query!(
        "WITH deleted AS (
             DELETE FROM monthly_dues p USING monthly_dues other
             WHERE p.membership_id IN ($1, $2) AND other.membership_id IN ($1, $2)
               AND other.month = p.month
               AND (p.paid_at IS NOT NULL, p.membership_id = $1)
                   < (other.paid_at IS NOT NULL, other.membership_id = $1)
             RETURNING p.month, p.amount, p.paid_at
         )
         UPDATE monthly_dues p SET amount = least(p.amount + d.amount, 100000)
         FROM deleted d WHERE p.membership_id = $1 AND p.month = d.month AND d.paid_at IS NOT NULL",
        entries.kept_id,
        entries.retired_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE monthly_dues SET membership_id = $1 WHERE membership_id = $2",
        entries.kept_id,
        entries.retired_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
