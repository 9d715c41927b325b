//! A session's fee panel, and the organiser's edits to it.

use sqlx::{PgConnection, Postgres, Transaction};
use uuid::Uuid;

use super::schema::{SessionPayments, UpdatePaymentRequest};
use super::settings::get_instructions;
use crate::db::{lock_session, resolve_membership_id, resolve_membership_ids};
use crate::enums::PaymentMethod;
use crate::error::AppResult;
use crate::events::EventKind;
use crate::extractors::{SessionOrganiser, SessionParticipant};
use crate::modules::due::charge::{Charge, StatusEdit};
use crate::queued_write::QueuedWrite;
use crate::state::AppState;

pub async fn get_session_payments(
    state: &AppState,
    viewer: &SessionParticipant,
) -> AppResult<SessionPayments> {
    let rows = sqlx::query!(
        r#"SELECT m.player AS "player!", c.amount AS "amount!", c.paid_at, c.method
           FROM session_charges c
           JOIN membership_players m ON m.id = c.membership_id
           WHERE c.session_id = $1 AND ($2 OR c.membership_id = $3)
           ORDER BY m.display_name, m.id"#,
        viewer.session_id,
        viewer.role.is_organiser(),
        viewer.membership_id,
    )
    .fetch_all(&state.pool)
    .await?;

    let now = state.now();
    let payments: Vec<_> = rows
        .into_iter()
        .map(|row| Charge {
            player: row.player.into_player(now),
            amount: row.amount,
            is_paid: row.paid_at.is_some(),
            method: row.method,
        })
        .collect();
    let payable = || payments.iter().filter(|payment| payment.amount > 0);
    Ok(SessionPayments {
        paid_count: payable().filter(|payment| payment.is_paid).count(),
        unpaid_count: payable().filter(|payment| !payment.is_paid).count(),
        payment_instructions: get_instructions(state, viewer.club_id).await?,
        payments,
    })
}

/// Accepts any roster entry and any session status: a write may arrive long after the money did.
pub async fn update_payment(
    state: &AppState,
    organiser: &SessionOrganiser,
    membership_id: Uuid,
    request: UpdatePaymentRequest,
) -> AppResult<()> {
    let Some(mut transaction) = begin_write(state, organiser, request.write).await? else {
        return Ok(());
    };
    let session_id = organiser.session_id;
    let edited_at = request.write.calculate_edit_time(state.now());
    let membership_id =
        resolve_membership_id(&mut transaction, organiser.club_id, membership_id).await?;

    create_missing_rows(&mut transaction, session_id, &[membership_id]).await?;
    if let Some(amount) = request.amount {
        sqlx::query!(
            "UPDATE payments p SET amount = $3, is_custom_amount = $3 <> f.amount, amount_edited_at = $4
             FROM session_fees f
             WHERE p.session_id = $1 AND p.membership_id = $2 AND f.session_id = $1 AND f.membership_id = $2
               AND (p.amount_edited_at IS NULL OR p.amount_edited_at <= $4)",
            session_id,
            membership_id,
            amount,
            edited_at,
        )
        .execute(&mut *transaction)
        .await?;
    }
    if let Some(is_paid) = request.is_paid {
        let edit = StatusEdit {
            is_paid,
            method: request.method,
            edited_at,
        };
        set_status(&mut transaction, &[session_id], &[membership_id], &edit).await?;
    }
    transaction.commit().await?;
    state.events.publish(session_id, EventKind::Payments);
    Ok(())
}

/// Sets the status of `membership_ids`, also of one who has declined since the organiser saw them
/// listed. `None` means everyone who has a fee to pay.
pub async fn mark_all_payments(
    state: &AppState,
    organiser: &SessionOrganiser,
    membership_ids: Option<Vec<Uuid>>,
    is_paid: bool,
    write: QueuedWrite,
) -> AppResult<()> {
    let Some(mut transaction) = begin_write(state, organiser, write).await? else {
        return Ok(());
    };
    let session_id = organiser.session_id;
    let charged_ids = match membership_ids {
        Some(ids) => resolve_membership_ids(&mut transaction, organiser.club_id, &ids).await?,
        None => list_charged_ids(&mut transaction, session_id).await?,
    };

    let edit = StatusEdit {
        is_paid,
        method: None,
        edited_at: write.calculate_edit_time(state.now()),
    };
    create_missing_rows(&mut transaction, session_id, &charged_ids).await?;
    set_status(&mut transaction, &[session_id], &charged_ids, &edit).await?;
    transaction.commit().await?;
    state.events.publish(session_id, EventKind::Payments);
    Ok(())
}

/// Applies `edit` to each existing row that has no later edit.
pub async fn set_status(
    connection: &mut PgConnection,
    session_ids: &[Uuid],
    membership_ids: &[Uuid],
    edit: &StatusEdit,
) -> AppResult<()> {
    sqlx::query!(
        "UPDATE payments SET
             paid_at = CASE WHEN $3 THEN coalesce(paid_at, $5) END,
             method = CASE WHEN $3 THEN coalesce($4, method, 'cash') END,
             status_edited_at = $5
         WHERE session_id = ANY ($1) AND membership_id = ANY ($2)
           AND (status_edited_at IS NULL OR status_edited_at <= $5)",
        session_ids,
        membership_ids,
        edit.is_paid,
        edit.method as Option<PaymentMethod>,
        edit.edited_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Opens a transaction that holds the session's lock, or returns `None` for a repeated `write`.
async fn begin_write(
    state: &AppState,
    organiser: &SessionOrganiser,
    write: QueuedWrite,
) -> AppResult<Option<Transaction<'static, Postgres>>> {
    let mut transaction = state.pool.begin().await?;
    lock_session(&mut transaction, organiser.session_id).await?;
    let is_new = write
        .claim(&mut transaction, organiser.user_id, state.now())
        .await?;
    Ok(is_new.then_some(transaction))
}

async fn list_charged_ids(connection: &mut PgConnection, session_id: Uuid) -> AppResult<Vec<Uuid>> {
    Ok(sqlx::query_scalar!(
        r#"SELECT membership_id AS "id!" FROM session_charges WHERE session_id = $1 AND amount > 0"#,
        session_id,
    )
    .fetch_all(connection)
    .await?)
}

async fn create_missing_rows(
    connection: &mut PgConnection,
    session_id: Uuid,
    membership_ids: &[Uuid],
) -> AppResult<()> {
    sqlx::query!(
        "INSERT INTO payments (session_id, membership_id, amount)
         SELECT session_id, membership_id, amount FROM session_fees
         WHERE session_id = $1 AND membership_id = ANY ($2)
         ON CONFLICT DO NOTHING",
        session_id,
        membership_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
