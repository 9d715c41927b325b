use super::month::YearMonth;
use super::service::create_missing_dues;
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
