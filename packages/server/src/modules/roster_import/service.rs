use std::collections::{HashMap, HashSet};

use anyhow::Context;
use uuid::Uuid;

use super::parser::{RosterEntry, get_comparison_key, parse_roster};
use super::schema::{MAX_ROW_COUNT, RosterPreview, RosterPreviewRow};
use crate::error::{AppError, AppResult};
use crate::state::AppState;

/// Leaves room for the title, header and blank rows of a full paste, and bounds the parser's work.
const MAX_LINE_COUNT: usize = MAX_ROW_COUNT * 4;

pub async fn preview_roster(
    state: &AppState,
    club_id: Uuid,
    text: String,
) -> AppResult<RosterPreview> {
    if text.lines().count() > MAX_LINE_COUNT {
        return Err(create_row_limit_error());
    }
    let roster = tokio::task::spawn_blocking(move || parse_roster(&text))
        .await
        .context("the roster parser panicked")?
        .map_err(|error| AppError::invalid_field("text", "invalid", error.to_string()))?;
    if roster.entries.len() > MAX_ROW_COUNT || roster.skipped_rows.len() > MAX_ROW_COUNT {
        return Err(create_row_limit_error());
    }

    let member_names = sqlx::query_scalar!(
        "SELECT display_name FROM memberships WHERE club_id = $1 AND is_current_member",
        club_id
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(RosterPreview {
        rows: mark_duplicates(roster.entries, &member_names),
        skipped_rows: roster.skipped_rows,
        has_ignored_columns: roster.has_ignored_columns,
    })
}

fn mark_duplicates(entries: Vec<RosterEntry>, member_names: &[String]) -> Vec<RosterPreviewRow> {
    let member_keys: HashSet<_> = member_names
        .iter()
        .map(|name| get_comparison_key(name))
        .collect();
    let mut first_rows_by_key = HashMap::new();
    entries
        .into_iter()
        .map(|entry| {
            let key = get_comparison_key(&entry.display_name);
            let is_on_roster = member_keys.contains(&key);
            let duplicate_of_row = first_rows_by_key.get(&key).copied();
            first_rows_by_key.entry(key).or_insert(entry.row_number);
            RosterPreviewRow {
                row_number: entry.row_number,
                display_name: entry.display_name,
                gender: entry.gender,
                unknown_gender: entry.unknown_gender,
                is_on_roster,
                duplicate_of_row,
            }
        })
        .collect()
}

fn create_row_limit_error() -> AppError {
    AppError::invalid_field(
        "text",
        "too_many_rows",
        format!("text has more than {MAX_ROW_COUNT} rows"),
    )
}
