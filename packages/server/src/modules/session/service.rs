//! Publishing and editing sessions.

use anyhow::Context;
use chrono::{DateTime, NaiveDate, Utc};
use garde::Validate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::announcement::announce_session;
use super::queries::{read_settings, write_settings};
use super::request::{CreateSessionRequest, UpdateSessionRequest};
use super::schema::{CreatedSessions, SessionDefaults};
use super::settings::SessionSettings;
use crate::club_time::Schedule;
use crate::db::lock_session;
use crate::enums::SessionStatus;
use crate::error::AppResult;
use crate::events::EventKind;
use crate::extractors::{ClubOrganiser, SessionOrganiser};
use crate::modules::notification::content::NotificationContent;
use crate::modules::payment::service::sync_unpaid_rows;
use crate::modules::reply::service::require_open_session;
use crate::modules::reply::waitlist::rebalance_waitlists;
use crate::state::AppState;
use crate::text::Text;

const RECENT_VENUE_COUNT: i64 = 4;

/// Sessions with the same valid `settings`, on `schedules` in ascending order.
pub struct SessionBatch<'a> {
    pub club_id: Uuid,
    pub schedules: &'a [Schedule],
    pub settings: &'a SessionSettings,
    pub template_id: Option<Uuid>,
    /// The organiser who publishes them, and needs no notification.
    pub organiser_id: Option<Uuid>,
}

#[derive(Default)]
pub struct CreatedBatch {
    /// In the order of the batch's `schedules`.
    pub ids: Vec<Uuid>,
    /// The dates of the sessions that have not ended, which are the last ones of `ids`.
    pub upcoming_dates: Vec<NaiveDate>,
}

pub(super) async fn publish_sessions(
    state: &AppState,
    organiser: &ClubOrganiser,
    request: CreateSessionRequest,
) -> AppResult<CreatedSessions> {
    let (dates, settings) = request.into_parts();
    settings.validate()?;
    let schedules = dates
        .into_iter()
        .map(|date| settings.create_schedule(date, organiser.time_zone))
        .collect::<AppResult<Vec<_>>>()?;
    let batch = SessionBatch {
        club_id: organiser.club_id,
        schedules: &schedules,
        settings: &settings,
        template_id: None,
        organiser_id: Some(organiser.membership_id),
    };

    let mut transaction = state.pool.begin().await?;
    let created = create_sessions(&mut transaction, batch, state.now()).await?;
    transaction.commit().await?;
    Ok(CreatedSessions::from_batch(&state.config, created).context("no session was created")?)
}

/// Members get one notification for the whole batch.
pub async fn create_sessions(
    connection: &mut PgConnection,
    batch: SessionBatch<'_>,
    now: DateTime<Utc>,
) -> AppResult<CreatedBatch> {
    let (settings, schedules) = (batch.settings, batch.schedules);
    let ids: Vec<_> = schedules.iter().map(|_| Uuid::new_v4()).collect();
    let starts: Vec<_> = schedules.iter().map(|item| item.starts_at).collect();
    let ends: Vec<_> = schedules.iter().map(|item| item.ends_at).collect();
    sqlx::query!(
        "INSERT INTO club_sessions (id, starts_at, ends_at, club_id, template_id, venue, notes,
             court_count, capacity, fee, visitor_fee, target_points, has_deuce, created_at)
         SELECT item.*, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14
         FROM unnest($1::uuid[], $2::timestamptz[], $3::timestamptz[]) AS item",
        &ids,
        &starts,
        &ends,
        batch.club_id,
        batch.template_id,
        settings.venue.as_str(),
        settings.notes.as_str(),
        settings.court_count,
        settings.capacity,
        settings.fee,
        settings.visitor_fee,
        settings.target_points,
        settings.has_deuce,
        now,
    )
    .execute(&mut *connection)
    .await?;

    let ended_count = ends.partition_point(|&ends_at| ends_at <= now);
    if let Some(&first_id) = ids.get(ended_count) {
        let count = ids.len() - ended_count;
        let content = NotificationContent::SessionCreated { count };
        announce_session(connection, first_id, batch.organiser_id, content, now).await?;
    }
    let upcoming_schedules = schedules.iter().skip(ended_count);
    Ok(CreatedBatch {
        ids,
        upcoming_dates: upcoming_schedules.map(|item| item.date).collect(),
    })
}

/// A closed session stays editable, so that a wrong fee can be corrected afterwards.
pub(super) async fn update_session(
    state: &AppState,
    organiser: &SessionOrganiser,
    request: UpdateSessionRequest,
) -> AppResult<()> {
    let now = state.now();
    let mut transaction = state.pool.begin().await?;
    let session = lock_session(&mut transaction, organiser.session_id).await?;
    if session.status == SessionStatus::Cancelled {
        require_open_session(&session)?;
    }
    let old_schedule = Schedule::new(session.starts_at, session.ends_at, organiser.time_zone);
    let old_settings = read_settings(&mut transaction, session.id, organiser.time_zone).await?;
    let date = request.date.unwrap_or(old_schedule.date);
    let settings = request.apply_to(old_settings.clone());
    settings.validate()?;
    let schedule = settings.create_schedule(date, organiser.time_zone)?;

    write_settings(&mut transaction, session.id, schedule, &settings).await?;
    rebalance_waitlists(&mut transaction, &[session.id], now).await?;
    // Any other edit keeps the stored amounts, although roles or dues may have changed since.
    if (settings.fee, settings.visitor_fee) != (old_settings.fee, old_settings.visitor_fee) {
        sync_unpaid_rows(&mut transaction, session.id).await?;
    }
    let is_moved = (schedule.starts_at, schedule.ends_at) != (session.starts_at, session.ends_at)
        || settings.venue != old_settings.venue;
    if is_moved && session.status == SessionStatus::Open {
        let (editor_id, content) = (organiser.membership_id, NotificationContent::SessionChanged);
        announce_session(&mut transaction, session.id, Some(editor_id), content, now).await?;
    }
    transaction.commit().await?;
    state.events.publish(session.id, EventKind::Session);
    Ok(())
}

/// The organisers' last choices. Notes are left out, since they are about one date.
pub(super) async fn get_session_defaults(
    state: &AppState,
    organiser: &ClubOrganiser,
) -> AppResult<SessionDefaults> {
    let mut connection = state.pool.acquire().await?;
    let latest_sessions = sqlx::query!(
        "SELECT id, venue FROM (
             SELECT DISTINCT ON (venue) id, venue, created_at FROM club_sessions
             WHERE club_id = $1 ORDER BY venue, created_at DESC
         ) AS latest_by_venue
         ORDER BY created_at DESC LIMIT $2",
        organiser.club_id,
        RECENT_VENUE_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    let settings = match latest_sessions.first() {
        Some(latest) => Some(SessionSettings {
            notes: Text::default(),
            ..read_settings(&mut connection, latest.id, organiser.time_zone).await?
        }),
        None => None,
    };
    Ok(SessionDefaults {
        settings,
        recent_venues: latest_sessions.into_iter().map(|row| row.venue).collect(),
    })
}
