use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::month::YearMonth;
use crate::club_time::parse_time_zone;
use crate::error::AppResult;
use crate::state::AppState;

/// Bills the current month in each club that has dues and the organiser tools. A member who joins
/// during the month is billed on the next run.
pub async fn create_monthly_dues(state: &AppState) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    // The share lock keeps a run from billing by settings or exemptions that are being changed.
    let clubs = sqlx::query!(
        "SELECT id, time_zone FROM clubs
         WHERE monthly_due_amount > 0 AND id IN (SELECT club_id FROM club_entitlements WHERE expires_at > $1)
         FOR SHARE SKIP LOCKED",
        now,
    )
    .fetch_all(&mut *transaction)
    .await?;

    let club_months = clubs
        .into_iter()
        .map(|club| {
            let time_zone = parse_time_zone(&club.time_zone)?;
            Ok((club.id, YearMonth::from_instant(now, time_zone)))
        })
        .collect::<AppResult<Vec<_>>>()?;
    create_missing_dues(&mut transaction, &club_months).await?;
    Ok(transaction.commit().await?)
}

/// Gives each current member who is not exempt a row for their club's month.
async fn create_missing_dues(
    connection: &mut PgConnection,
    club_months: &[(Uuid, YearMonth)],
) -> AppResult<()> {
    let (club_ids, first_days): (Vec<Uuid>, Vec<NaiveDate>) = club_months
        .iter()
        .map(|&(club_id, month)| (club_id, month.get_first_day()))
        .unzip();
    sqlx::query!(
        "INSERT INTO monthly_dues (club_id, month, membership_id, amount)
         SELECT c.id, billed.month, m.id, c.monthly_due_amount
         FROM unnest($1::uuid[], $2::date[]) AS billed (club_id, month)
         JOIN clubs c ON c.id = billed.club_id AND c.monthly_due_amount > 0
         JOIN memberships m ON m.club_id = c.id AND m.is_current_member AND NOT m.is_dues_exempt
         ON CONFLICT DO NOTHING",
        &club_ids,
        &first_days,
    )
    .execute(connection)
    .await?;
    Ok(())
}
