//! Keeps payment rows in step with their session. The caller holds the session's lock, and has
//! already changed the session or its replies in the same transaction.

use sqlx::PgConnection;
use uuid::Uuid;

use crate::error::AppResult;

/// For a close: leaves one row for each attendee, and the paid rows of everyone else.
pub async fn bill_attendees(connection: &mut PgConnection, session_id: Uuid) -> AppResult<()> {
    sync_unpaid_rows(connection, session_id).await?;
    sqlx::query!(
        "INSERT INTO payments (session_id, membership_id, amount)
         SELECT session_id, membership_id, amount
         FROM billable_attendees JOIN session_fees USING (session_id, membership_id)
         WHERE session_id = $1
         ON CONFLICT DO NOTHING",
        session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// For a cancellation or a changed fee: deletes the unpaid rows of anyone who is no longer
/// billable, and gives the other unpaid rows the current fee unless their amount was set by hand.
pub async fn sync_unpaid_rows(connection: &mut PgConnection, session_id: Uuid) -> AppResult<()> {
    sqlx::query!(
        "DELETE FROM payments
         WHERE session_id = $1 AND paid_at IS NULL
           AND membership_id NOT IN (SELECT membership_id FROM billable_attendees WHERE session_id = $1)",
        session_id,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "UPDATE payments p SET amount = f.amount
         FROM session_fees f
         WHERE p.session_id = $1 AND f.session_id = $1 AND f.membership_id = p.membership_id
           AND p.paid_at IS NULL AND NOT p.is_custom_amount",
        session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
