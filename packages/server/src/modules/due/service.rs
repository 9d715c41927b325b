use sqlx::PgConnection;
use uuid::Uuid;

use super::charge::{Charge, StatusEdit};
use super::month::YearMonth;
use super::schema::{DueSettings, MarkDuesRequest, MonthlyDues};
use crate::db::{resolve_membership_id, resolve_membership_ids};
use crate::enums::PaymentMethod;
use crate::error::{AppError, AppResult};
use crate::extractors::ProOrganiser;
use crate::modules::membership::queries::lock_club;
use crate::state::AppState;

pub(super) async fn get_dues(
    state: &AppState,
    organiser: &ProOrganiser,
    month: Option<YearMonth>,
) -> AppResult<MonthlyDues> {
    let now = state.now();
    let current_month = YearMonth::from_instant(now, organiser.time_zone);
    let month = month.unwrap_or(current_month);
    let club = sqlx::query!(
        r#"SELECT monthly_due_amount, dues_replace_fees,
                  (SELECT min(month) FROM monthly_dues WHERE club_id = $1) AS first_month,
                  ARRAY (
                      SELECT id FROM memberships WHERE club_id = $1 AND is_current_member AND is_dues_exempt
                  ) AS "exempt_ids!"
           FROM clubs WHERE id = $1"#,
        organiser.club_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| AppError::not_found("not_found", "the club was deleted"))?;
    let rows = sqlx::query!(
        r#"SELECT m.player AS "player!", d.amount, d.paid_at, d.method
           FROM monthly_dues d
           JOIN membership_players m ON m.id = d.membership_id
           WHERE d.club_id = $1 AND d.month = $2
           ORDER BY m.display_name, m.id"#,
        organiser.club_id,
        month.get_first_day(),
    )
    .fetch_all(&state.pool)
    .await?;

    Ok(MonthlyDues {
        month,
        first_month: club.first_month.map_or(current_month, YearMonth::from_date),
        current_month,
        settings: DueSettings {
            amount: club.monthly_due_amount,
            replaces_fees: club.dues_replace_fees,
        },
        exempt_membership_ids: club.exempt_ids,
        dues: rows
            .into_iter()
            .map(|row| Charge {
                player: row.player.into_player(now),
                amount: row.amount,
                is_paid: row.paid_at.is_some(),
                method: row.method,
            })
            .collect(),
    })
}

pub(super) async fn update_settings(
    state: &AppState,
    organiser: &ProOrganiser,
    settings: DueSettings,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    sqlx::query!(
        "UPDATE clubs SET monthly_due_amount = $2, dues_replace_fees = $3 WHERE id = $1",
        organiser.club_id,
        settings.amount,
        settings.replaces_fees,
    )
    .execute(&mut *transaction)
    .await?;
    let month = YearMonth::from_instant(state.now(), organiser.time_zone);
    let membership_ids = sqlx::query_scalar!(
        "SELECT id FROM memberships WHERE club_id = $1",
        organiser.club_id
    )
    .fetch_all(&mut *transaction)
    .await?;
    sync_unpaid_dues(&mut transaction, &membership_ids, month).await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn set_exemption(
    state: &AppState,
    organiser: &ProOrganiser,
    membership_id: Uuid,
    is_exempt: bool,
) -> AppResult<()> {
    let club_id = organiser.club_id;
    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, club_id).await?;
    let membership_id = resolve_membership_id(&mut transaction, club_id, membership_id).await?;
    sqlx::query!(
        "UPDATE memberships SET is_dues_exempt = $2 WHERE id = $1",
        membership_id,
        is_exempt,
    )
    .execute(&mut *transaction)
    .await?;
    let month = YearMonth::from_instant(state.now(), organiser.time_zone);
    sync_unpaid_dues(&mut transaction, &[membership_id], month).await?;
    Ok(transaction.commit().await?)
}

pub(super) async fn mark_dues(
    state: &AppState,
    club_id: Uuid,
    request: MarkDuesRequest,
) -> AppResult<()> {
    let mut connection = state.pool.acquire().await?;
    let membership_ids =
        resolve_membership_ids(&mut connection, club_id, &request.membership_ids).await?;
    let edit = StatusEdit {
        is_paid: request.is_paid,
        method: request.method,
        edited_at: state.now(),
    };
    set_status(&mut connection, &[request.month], &membership_ids, &edit).await
}

/// The caller has checked that `membership_ids` belong to the organiser's club.
pub async fn set_status(
    connection: &mut PgConnection,
    months: &[YearMonth],
    membership_ids: &[Uuid],
    edit: &StatusEdit,
) -> AppResult<()> {
    let first_days: Vec<_> = months.iter().map(|month| month.get_first_day()).collect();
    sqlx::query!(
        "UPDATE monthly_dues SET
             paid_at = CASE WHEN $3 THEN coalesce(paid_at, $5) END,
             method = CASE WHEN $3 THEN coalesce($4, method, 'cash') END
         WHERE month = ANY ($1) AND membership_id = ANY ($2)",
        &first_days,
        membership_ids,
        edit.is_paid,
        edit.method as Option<PaymentMethod>,
        edit.edited_at,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Applies the club's amount and exemptions to the members' dues of `month`: creates the missing
/// rows, and updates or deletes the unpaid ones. The caller holds the club's lock.
async fn sync_unpaid_dues(
    connection: &mut PgConnection,
    membership_ids: &[Uuid],
    month: YearMonth,
) -> AppResult<()> {
    sqlx::query!(
        "MERGE INTO monthly_dues d
         USING (
             SELECT m.id, m.club_id, m.is_current_member,
                    CASE WHEN m.is_dues_exempt THEN 0 ELSE c.monthly_due_amount END AS amount
             FROM memberships m JOIN clubs c ON c.id = m.club_id
             WHERE m.id = ANY ($1)
         ) AS billed ON d.membership_id = billed.id AND d.month = $2
         WHEN MATCHED AND d.paid_at IS NOT NULL THEN DO NOTHING
         WHEN MATCHED AND billed.amount = 0 THEN DELETE
         WHEN MATCHED AND billed.amount <> d.amount THEN UPDATE SET amount = billed.amount
         WHEN NOT MATCHED AND billed.is_current_member AND billed.amount > 0 THEN
             INSERT (club_id, month, membership_id, amount)
             VALUES (billed.club_id, $2, billed.id, billed.amount)",
        membership_ids,
        month.get_first_day(),
    )
    .execute(connection)
    .await?;
    Ok(())
}
