use chrono::{DateTime, Utc};
use garde::Validate;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::schema::{SaveTemplateRequest, SavedTemplate, SessionTemplate};
use super::weekly::extend_series;
use crate::error::{AppError, AppResult};
use crate::extractors::{ClubOrganiser, require_organiser_tools};
use crate::modules::membership::queries::lock_club;
use crate::modules::session::schema::CreatedSessions;
use crate::modules::session::service::CreatedBatch;
use crate::modules::session::settings::{SessionSettings, validate_date};
use crate::state::AppState;

const FREE_TEMPLATE_COUNT: usize = 1;
const MAX_TEMPLATE_COUNT: usize = 30;

/// Oldest first.
pub(super) async fn list_templates(
    executor: impl PgExecutor<'_>,
    club_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<Vec<SessionTemplate>> {
    let rows = sqlx::query!(
        r#"SELECT id, name, weekday, repeat_weekly, scheduled_through,
                  settings AS "settings: Json<SessionSettings>",
                  EXISTS (SELECT FROM club_entitlements WHERE club_id = $1 AND expires_at > $2) AS "has_tools!"
           FROM session_templates WHERE club_id = $1 ORDER BY created_at, id"#,
        club_id,
        now,
    )
    .fetch_all(executor)
    .await?;
    let templates = rows
        .into_iter()
        .enumerate()
        .map(|(index, row)| SessionTemplate {
            id: row.id,
            name: row.name,
            weekday: row.weekday,
            repeat_weekly: row.repeat_weekly,
            scheduled_through: row.scheduled_through,
            is_locked: index >= FREE_TEMPLATE_COUNT && !row.has_tools,
            settings: row.settings.0,
        });
    Ok(templates.collect())
}

/// Replaces the template `existing_id`, or creates one, and publishes its due weekly sessions.
pub(super) async fn save_template(
    state: &AppState,
    organiser: &ClubOrganiser,
    existing_id: Option<Uuid>,
    request: SaveTemplateRequest,
) -> AppResult<SavedTemplate> {
    validate_request(&request)?;
    let (club_id, now) = (organiser.club_id, state.now());
    let mut transaction = state.pool.begin().await?;
    lock_club(&mut transaction, club_id).await?;
    let templates = list_templates(&mut *transaction, club_id, now).await?;
    let index = match existing_id {
        Some(id) => templates
            .iter()
            .position(|template| template.id == id)
            .ok_or_else(|| create_not_found_error(id))?,
        None => templates.len(),
    };
    if index >= FREE_TEMPLATE_COUNT || request.repeat_weekly {
        require_organiser_tools(&mut *transaction, club_id, now).await?;
    }
    if index >= MAX_TEMPLATE_COUNT {
        let message = format!("a club has at most {MAX_TEMPLATE_COUNT} templates");
        return Err(AppError::conflict("template_limit_reached", message));
    }

    let id = existing_id.unwrap_or_else(Uuid::new_v4);
    store_template(&mut transaction, id, club_id, &request, now).await?;
    let created = if request.repeat_weekly {
        let organiser_id = Some(organiser.membership_id);
        extend_series(&mut transaction, id, request.start_date, organiser_id, now).await?
    } else {
        CreatedBatch::default()
    };
    transaction.commit().await?;
    Ok(SavedTemplate {
        id,
        created_sessions: CreatedSessions::from_batch(&state.config, created),
    })
}

/// The sessions that the template has created stay.
pub(super) async fn delete_template(
    state: &AppState,
    club_id: Uuid,
    template_id: Uuid,
) -> AppResult<()> {
    let result = sqlx::query!(
        "DELETE FROM session_templates WHERE id = $1 AND club_id = $2",
        template_id,
        club_id,
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(create_not_found_error(template_id));
    }
    Ok(())
}

fn validate_request(request: &SaveTemplateRequest) -> AppResult<()> {
    request.settings.validate()?;
    if let Some(start_date) = request.start_date {
        validate_date("startDate", start_date)?;
    }
    if request.repeat_weekly && request.weekday.is_none() {
        let message = "weekday is required when repeatWeekly is true";
        return Err(AppError::invalid_field("weekday", "required", message));
    }
    Ok(())
}

async fn store_template(
    connection: &mut PgConnection,
    template_id: Uuid,
    club_id: Uuid,
    request: &SaveTemplateRequest,
    now: DateTime<Utc>,
) -> AppResult<()> {
    sqlx::query!(
        "INSERT INTO session_templates (id, club_id, name, weekday, repeat_weekly, settings, created_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (id) DO UPDATE SET name = $3, weekday = $4, repeat_weekly = $5, settings = $6",
        template_id,
        club_id,
        request.name.as_str(),
        request.weekday,
        request.repeat_weekly,
        Json(&request.settings) as Json<&SessionSettings>,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn create_not_found_error(template_id: Uuid) -> AppError {
    AppError::not_found(
        "not_found",
        format!("the club has no template {template_id}"),
    )
}
