use anyhow::Context;
use chrono_tz::Tz;
use sqlx::PgConnection;
use uuid::Uuid;

use super::settings::SessionSettings;
use crate::club_time::Schedule;
use crate::error::{AppError, AppResult};
use crate::text::Text;

pub(super) async fn read_settings(
    connection: &mut PgConnection,
    session_id: Uuid,
    time_zone: Tz,
) -> AppResult<SessionSettings> {
    let row = sqlx::query!(
        "SELECT starts_at, ends_at, venue, notes, court_count, capacity, fee, visitor_fee,
                target_points, has_deuce
         FROM club_sessions WHERE id = $1",
        session_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or_else(|| AppError::not_found("not_found", "the session was deleted"))?;
    let schedule = Schedule::new(row.starts_at, row.ends_at, time_zone);
    Ok(SessionSettings {
        start_time: schedule.start_time,
        end_time: schedule.end_time,
        venue: Text::try_from(row.venue).context("the stored venue is invalid")?,
        court_count: row.court_count,
        capacity: row.capacity,
        fee: row.fee,
        visitor_fee: row.visitor_fee,
        notes: Text::try_from(row.notes).context("the stored notes are invalid")?,
        target_points: row.target_points,
        has_deuce: row.has_deuce,
    })
}

pub(super) async fn write_settings(
    connection: &mut PgConnection,
    session_id: Uuid,
    schedule: Schedule,
    settings: &SessionSettings,
) -> AppResult<()> {
    sqlx::query!(
        "UPDATE club_sessions SET starts_at = $2, ends_at = $3, venue = $4, notes = $5,
             court_count = $6, capacity = $7, fee = $8, visitor_fee = $9, target_points = $10,
             has_deuce = $11
         WHERE id = $1",
        session_id,
        schedule.starts_at,
        schedule.ends_at,
        settings.venue.as_str(),
        settings.notes.as_str(),
        settings.court_count,
        settings.capacity,
        settings.fee,
        settings.visitor_fee,
        settings.target_points,
        settings.has_deuce,
    )
    .execute(connection)
    .await?;
    Ok(())
}
