use chrono::{DateTime, Utc};
use chrono_tz::Tz;

use super::csv_file::{CsvBuilder, CsvFile, escape_text};
use super::labels::{format_gender, format_method, format_presence, format_reply, format_role};
use crate::error::AppResult;
use crate::extractors::ProOrganiser;
use crate::modules::report::period::Period;
use crate::state::AppState;

/// One row for each person who was a member at some time in `period`.
pub async fn export_roster(
    state: &AppState,
    organiser: &ProOrganiser,
    period: Period,
) -> AppResult<CsvFile> {
    let rows = sqlx::query!(
        r#"SELECT display_name, gender, role, user_id IS NOT NULL AS "has_account!", joined_at, left_at,
                  games_played, rating
           FROM memberships
           WHERE club_id = $1 AND role <> 'visitor' AND merged_into_id IS NULL
             AND joined_at < $3 AND (left_at IS NULL OR left_at >= $2)
           ORDER BY left_at NULLS FIRST, role, joined_at, display_name"#,
        organiser.club_id,
        period.start,
        period.end,
    )
    .fetch_all(&state.pool)
    .await?;

    let (language, time_zone) = (organiser.language, organiser.time_zone);
    let mut builder = CsvBuilder::new(&rows, language)
        .add_column("名前", "Name", |row| escape_text(&row.display_name))
        .add_column("性別", "Gender", |row| {
            format_gender(row.gender, language)
        })
        .add_column("役割", "Role", |row| format_role(row.role, language))
        .add_column("アプリ利用", "Uses the app", |row| {
            format_presence(row.has_account, language)
        })
        .add_column("入会日", "Joined", |row| {
            format_local_date(Some(row.joined_at), time_zone)
        })
        .add_column("退会日", "Left", |row| {
            format_local_date(row.left_at, time_zone)
        })
        .add_column("通算試合数", "Total games", |row| row.games_played);
    if !organiser.hide_ratings {
        builder = builder.add_column("レート", "Rating", |row| row.rating);
    }
    builder.build("roster")
}

/// One row for each reply to a session in `period` that was not cancelled.
pub async fn export_attendance(
    state: &AppState,
    organiser: &ProOrganiser,
    period: Period,
) -> AppResult<CsvFile> {
    // `OFFSET 0` makes the planner read the replies per session instead of the club's whole history.
    let rows = sqlx::query!(
        "SELECT s.starts_at, s.venue, r.display_name, r.role, r.state
         FROM club_sessions s
         CROSS JOIN LATERAL (
             SELECT m.display_name, m.role, r.state
             FROM replies r JOIN memberships m ON m.id = r.membership_id
             WHERE r.session_id = s.id AND r.state NOT IN ('pending_visitor', 'rejected')
             OFFSET 0
         ) r
         WHERE s.club_id = $1 AND s.starts_at >= $2 AND s.starts_at < $3 AND s.status <> 'cancelled'
         ORDER BY s.starts_at, s.id, r.state, r.display_name",
        organiser.club_id,
        period.start,
        period.end,
    )
    .fetch_all(&state.pool)
    .await?;

    let (language, time_zone) = (organiser.language, organiser.time_zone);
    CsvBuilder::new(&rows, language)
        .add_column("日付", "Date", |row| {
            format_local_date(Some(row.starts_at), time_zone)
        })
        .add_column("開始時刻", "Start", |row| {
            row.starts_at.with_timezone(&time_zone).format("%H:%M")
        })
        .add_column("会場", "Venue", |row| escape_text(&row.venue))
        .add_column("名前", "Name", |row| escape_text(&row.display_name))
        .add_column("役割", "Role", |row| format_role(row.role, language))
        .add_column("出欠", "Reply", |row| format_reply(row.state, language))
        .build("attendance")
}

/// One row for each fee that is paid or owed, and for the dues of each month that starts in `period`.
pub async fn export_fees(
    state: &AppState,
    organiser: &ProOrganiser,
    period: Period,
) -> AppResult<CsvFile> {
    // `OFFSET 0` makes the planner evaluate the view per session instead of for every club.
    let rows = sqlx::query!(
        r#"SELECT (billed_at AT TIME ZONE $4)::date AS "date!", venue, m.display_name,
                  amount AS "amount!", paid_at, method
           FROM (
               SELECT s.starts_at AS billed_at, s.venue, c.membership_id, c.amount, c.paid_at, c.method
               FROM club_sessions s
               CROSS JOIN LATERAL (SELECT * FROM session_charges WHERE session_id = s.id OFFSET 0) c
               WHERE s.club_id = $1 AND (c.paid_at IS NOT NULL OR s.status = 'closed')
               UNION ALL
               SELECT month::timestamp AT TIME ZONE $4, NULL, membership_id, amount, paid_at, method
               FROM monthly_dues WHERE club_id = $1
           ) AS charges
           JOIN memberships m ON m.id = charges.membership_id AND m.club_id = $1
           WHERE billed_at >= $2 AND billed_at < $3 AND amount > 0
           ORDER BY billed_at, venue, m.display_name"#,
        organiser.club_id,
        period.start,
        period.end,
        organiser.time_zone.name(),
    )
    .fetch_all(&state.pool)
    .await?;

    let (language, time_zone) = (organiser.language, organiser.time_zone);
    CsvBuilder::new(&rows, language)
        .add_column("日付", "Date", |row| row.date)
        .add_column("種類", "Type", |row| match row.venue {
            Some(_) => language.select("参加費", "Session fee"),
            None => language.select("月会費", "Monthly dues"),
        })
        .add_column("会場", "Venue", |row| {
            escape_text(row.venue.as_deref().unwrap_or_default())
        })
        .add_column("名前", "Name", |row| escape_text(&row.display_name))
        .add_column("金額（円）", "Amount (JPY)", |row| row.amount)
        .add_column("状態", "Status", |row| match row.paid_at {
            Some(_) => language.select("支払い済み", "Paid"),
            None => language.select("未払い", "Unpaid"),
        })
        .add_column("支払い方法", "Method", |row| {
            format_method(row.method, language)
        })
        .add_column("支払い日", "Paid on", |row| {
            format_local_date(row.paid_at, time_zone)
        })
        .build("fees")
}

/// Formats `instant` as `YYYY-MM-DD`, which Excel reads as a date in every locale.
fn format_local_date(instant: Option<DateTime<Utc>>, time_zone: Tz) -> String {
    instant
        .map(|instant| instant.with_timezone(&time_zone).date_naive().to_string())
        .unwrap_or_default()
}
