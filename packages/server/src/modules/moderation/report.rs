use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgPool;
use uuid::Uuid;

use super::schema::{ReportListingRequest, ReportReason};
use crate::error::{AppError, AppResult};
use crate::modules::application::service::create_listing_not_found_error;
use crate::state::AppState;

/// A report as the operator reads it. `club_name` and `venue` are as they were when reported.
#[derive(Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct ListingReport {
    pub created_at: DateTime<Utc>,
    pub club_id: Uuid,
    pub club_name: String,
    pub is_unlisted: bool,
    pub session_id: Uuid,
    pub venue: String,
    pub reporter_id: Uuid,
    pub reason: ReportReason,
    pub comment: String,
}

/// A user has one report per session: a second one replaces the first.
pub async fn report_listing(
    state: &AppState,
    reporter_id: Uuid,
    session_id: Uuid,
    request: ReportListingRequest,
) -> AppResult<()> {
    let result = sqlx::query!(
        "INSERT INTO listing_reports (session_id, reporter_id, reason, comment, club_name, venue, created_at)
         SELECT s.id, $2, $3, $4, c.name, s.venue, $5
         FROM club_sessions s JOIN clubs c ON c.id = s.club_id
         WHERE s.id = $1 AND c.is_public
         ON CONFLICT (session_id, reporter_id) DO UPDATE
         SET reason = excluded.reason, comment = excluded.comment, club_name = excluded.club_name,
             venue = excluded.venue, created_at = excluded.created_at",
        session_id,
        reporter_id,
        request.reason as ReportReason,
        request.comment.as_str(),
        state.now(),
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(create_listing_not_found_error(session_id));
    }
    Ok(())
}

/// For the operator: the newest `limit` reports, newest first.
pub async fn list_reports(pool: &PgPool, limit: u32) -> AppResult<Vec<ListingReport>> {
    Ok(sqlx::query_as!(
        ListingReport,
        r#"SELECT r.created_at, s.club_id, r.club_name, c.is_unlisted, r.session_id, r.venue,
                  r.reporter_id, r.reason AS "reason: ReportReason", r.comment
           FROM listing_reports r
           JOIN club_sessions s ON s.id = r.session_id
           JOIN clubs c ON c.id = s.club_id
           ORDER BY r.created_at DESC LIMIT $1"#,
        i64::from(limit),
    )
    .fetch_all(pool)
    .await?)
}

/// For the operator. An unlisted club works as a private one, and its organisers cannot relist it.
pub async fn set_club_unlisted(pool: &PgPool, club_id: Uuid, is_unlisted: bool) -> AppResult<()> {
    let result = sqlx::query!(
        "UPDATE clubs SET is_unlisted = $2 WHERE id = $1",
        club_id,
        is_unlisted
    )
    .execute(pool)
    .await?;
    if result.rows_affected() == 0 {
        return Err(AppError::not_found(
            "not_found",
            format!("club {club_id} does not exist"),
        ));
    }
    Ok(())
}
