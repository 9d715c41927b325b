use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;

use super::csv_file::{Column, CsvFile, escape_text};
use super::labels::{format_gender, format_method, format_reply, format_role};
use crate::enums::{Gender, MemberRole, PaymentMethod, ReplyState};
use crate::error::AppResult;
use crate::extractors::ProOrganiser;
use crate::modules::report::period::Period;
use crate::state::AppState;

struct RosterRow {
    display_name: String,
    gender: Gender,
    role: MemberRole,
    has_account: bool,
    joined_at: DateTime<Utc>,
    left_at: Option<DateTime<Utc>>,
    games_played: i32,
    rating: i32,
}

struct AttendanceRow {
    starts_at: DateTime<Utc>,
    venue: String,
    display_name: String,
    role: MemberRole,
    state: ReplyState,
}

struct FeeRow {
    date: NaiveDate,
    /// `None` for monthly dues.
    venue: Option<String>,
    display_name: String,
    amount: i32,
    paid_at: Option<DateTime<Utc>>,
    method: Option<PaymentMethod>,
}

/// One row for each person who was a member at some time in `period`.
pub async fn export_roster(
    state: &AppState,
    organiser: &ProOrganiser,
    period: Period,
) -> AppResult<CsvFile> {
    let rows = sqlx::query_as!(
        RosterRow,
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
    let select = |japanese, english| language.select(japanese, english);
    let mut columns = vec![
        Column::new(select("名前", "Name"), |row: &RosterRow| {
            escape_text(&row.display_name)
        }),
        Column::new(select("性別", "Gender"), |row: &RosterRow| {
            format_gender(row.gender, language)
        }),
        Column::new(select("役割", "Role"), |row: &RosterRow| {
            format_role(row.role, language)
        }),
        Column::new(
            select("アプリ利用", "Uses the app"),
            |row: &RosterRow| {
                if row.has_account {
                    select("あり", "Yes")
                } else {
                    select("なし", "No")
                }
            },
        ),
        Column::new(select("入会日", "Joined"), |row: &RosterRow| {
            format_local_date(Some(row.joined_at), time_zone)
        }),
        Column::new(select("退会日", "Left"), |row: &RosterRow| {
            format_local_date(row.left_at, time_zone)
        }),
        Column::new(
            select("通算試合数", "Total games"),
            |row: &RosterRow| row.games_played,
        ),
    ];
    if !organiser.hide_ratings {
        columns.push(Column::new(
            select("レート", "Rating"),
            |row: &RosterRow| row.rating,
        ));
    }
    CsvFile::build("roster", &columns, &rows)
}

/// One row for each reply to a session in `period` that was not cancelled.
pub async fn export_attendance(
    state: &AppState,
    organiser: &ProOrganiser,
    period: Period,
) -> AppResult<CsvFile> {
    let rows = sqlx::query_as!(
        AttendanceRow,
        "SELECT s.starts_at, s.venue, m.display_name, m.role, r.state
         FROM club_sessions s
         JOIN replies r ON r.session_id = s.id AND r.state NOT IN ('pending_visitor', 'rejected')
         JOIN memberships m ON m.id = r.membership_id
         WHERE s.club_id = $1 AND s.starts_at >= $2 AND s.starts_at < $3 AND s.status <> 'cancelled'
         ORDER BY s.starts_at, s.id, r.state, m.display_name",
        organiser.club_id,
        period.start,
        period.end,
    )
    .fetch_all(&state.pool)
    .await?;

    let (language, time_zone) = (organiser.language, organiser.time_zone);
    let select = |japanese, english| language.select(japanese, english);
    let columns = [
        Column::new(select("日付", "Date"), |row: &AttendanceRow| {
            format_local_date(Some(row.starts_at), time_zone)
        }),
        Column::new(select("開始時刻", "Start"), |row: &AttendanceRow| {
            row.starts_at.with_timezone(&time_zone).format("%H:%M")
        }),
        Column::new(select("会場", "Venue"), |row: &AttendanceRow| {
            escape_text(&row.venue)
        }),
        Column::new(select("名前", "Name"), |row: &AttendanceRow| {
            escape_text(&row.display_name)
        }),
        Column::new(select("役割", "Role"), |row: &AttendanceRow| {
            format_role(row.role, language)
        }),
        Column::new(select("出欠", "Reply"), |row: &AttendanceRow| {
            format_reply(row.state, language)
        }),
    ];
    CsvFile::build("attendance", &columns, &rows)
}

/// One row for each fee that is paid or owed, and for the dues of each month that starts in `period`.
pub async fn export_fees(
    state: &AppState,
    organiser: &ProOrganiser,
    period: Period,
) -> AppResult<CsvFile> {
    // `OFFSET 0` makes the planner evaluate the view per session instead of for every club.
    let rows = sqlx::query_as!(
        FeeRow,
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
           JOIN memberships m ON m.id = charges.membership_id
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
    let select = |japanese, english| language.select(japanese, english);
    let columns = [
        Column::new(select("日付", "Date"), |row: &FeeRow| row.date),
        Column::new(select("種類", "Type"), |row: &FeeRow| match row.venue {
            Some(_) => select("参加費", "Session fee"),
            None => select("月会費", "Monthly dues"),
        }),
        Column::new(select("会場", "Venue"), |row: &FeeRow| {
            escape_text(row.venue.as_deref().unwrap_or_default())
        }),
        Column::new(select("名前", "Name"), |row: &FeeRow| {
            escape_text(&row.display_name)
        }),
        Column::new(select("金額（円）", "Amount (JPY)"), |row: &FeeRow| {
            row.amount
        }),
        Column::new(select("状態", "Status"), |row: &FeeRow| {
            match row.paid_at {
                Some(_) => select("支払い済み", "Paid"),
                None => select("未払い", "Unpaid"),
            }
        }),
        Column::new(select("支払い方法", "Method"), |row: &FeeRow| {
            format_method(row.method, language)
        }),
        Column::new(select("支払い日", "Paid on"), |row: &FeeRow| {
            format_local_date(row.paid_at, time_zone)
        }),
    ];
    CsvFile::build("fees", &columns, &rows)
}

/// Formats `instant` as `YYYY-MM-DD`, which Excel reads as a date in every locale.
fn format_local_date(instant: Option<DateTime<Utc>>, time_zone: Tz) -> String {
    instant
        .map(|instant| instant.with_timezone(&time_zone).date_naive().to_string())
        .unwrap_or_default()
}
