use chrono::{DateTime, Datelike, Days, NaiveDate, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use crate::club_time::parse_time_zone;
use crate::error::AppResult;
use crate::modules::session::service::{CreatedBatch, SessionBatch, create_sessions};
use crate::modules::session::settings::SessionSettings;

pub(super) const HORIZON_DAYS: u16 = 28;

/// Creates the sessions of a locked, repeating template that lie after its `scheduled_through` and
/// within the horizon, which extends to a later `start_date`.
pub(super) async fn extend_series(
    connection: &mut PgConnection,
    template_id: Uuid,
    start_date: Option<NaiveDate>,
    organiser_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> AppResult<CreatedBatch> {
    let template = sqlx::query!(
        r#"SELECT t.club_id, t.settings AS "settings: Json<SessionSettings>", t.weekday,
                  t.scheduled_through, c.time_zone,
                  ARRAY(
                      SELECT starts_at FROM club_sessions
                      WHERE club_id = t.club_id AND starts_at > $2 AND venue = t.settings ->> 'venue'
                  ) AS "taken_starts!"
           FROM session_templates t JOIN clubs c ON c.id = t.club_id WHERE t.id = $1"#,
        template_id,
        now,
    )
    .fetch_one(&mut *connection)
    .await?;
    let time_zone = parse_time_zone(&template.time_zone)?;
    let today = now.with_timezone(&time_zone).date_naive();
    let first_date = start_date.unwrap_or(today).max(today);
    let last_date = first_date.max(today + Days::new(HORIZON_DAYS.into()));

    let schedules: Vec<_> = first_date
        .iter_days()
        .take_while(|date| *date <= last_date)
        .filter(|date| Some(*date) > template.scheduled_through)
        .filter(|date| Some(date.weekday().num_days_from_sunday() as i32) == template.weekday)
        // A time that a daylight-saving change skips has no session in that week.
        .filter_map(|date| template.settings.create_schedule(date, time_zone).ok())
        .filter(|item| item.starts_at > now && !template.taken_starts.contains(&item.starts_at))
        .collect();

    sqlx::query!(
        "UPDATE session_templates SET scheduled_through = greatest(scheduled_through, $2) WHERE id = $1",
        template_id,
        last_date,
    )
    .execute(&mut *connection)
    .await?;
    let batch = SessionBatch {
        club_id: template.club_id,
        schedules: &schedules,
        settings: &template.settings,
        template_id: Some(template_id),
        organiser_id,
    };
    create_sessions(connection, batch, now).await
}
