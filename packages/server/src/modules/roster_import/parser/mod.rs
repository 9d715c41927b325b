//! Reads a roster pasted from a spreadsheet or a chat.
//!
//! Every row with content becomes an entry, a skipped row with its cause, or a column header.

mod columns;
mod labels;
mod list;
mod name;
mod records;
#[cfg(test)]
mod tests;

use serde::Serialize;
use utoipa::ToSchema;

use crate::enums::Gender;
use columns::{GenderSource, NameColumn};
pub use labels::get_comparison_key;
use records::Record;

const MAX_EXCERPT_LENGTH: usize = 60;

#[derive(Debug, Default, PartialEq)]
pub struct ParsedRoster {
    pub entries: Vec<RosterEntry>,
    pub skipped_rows: Vec<SkippedRow>,
    /// A table without a name header had several text columns, and only the first was read.
    pub has_ignored_columns: bool,
}

#[derive(Debug, PartialEq)]
pub struct RosterEntry {
    pub row_number: usize,
    pub display_name: String,
    pub gender: Gender,
    /// The gender cell's text, when it is no known spelling.
    pub unknown_gender: Option<String>,
}

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
#[schema(as = SkippedRosterRow)]
pub struct SkippedRow {
    pub row_number: usize,
    pub excerpt: String,
    pub cause: SkipCause,
}

#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[schema(as = RosterSkipCause)]
pub enum SkipCause {
    /// A title, note or total.
    Heading,
    MissingName,
    NameTooLong,
    InvalidCharacters,
    UnclosedQuote,
}

pub fn parse_roster(text: &str) -> Result<ParsedRoster, csv::Error> {
    let records = records::read_records(text)?;
    let header_index = columns::find_header_index(&records);
    let mut roster = ParsedRoster::default();
    if header_index.is_none() && list::is_list(&records) {
        roster.read_list(&records);
        return Ok(roster);
    }

    let title_length = header_index.unwrap_or_else(|| columns::count_title_rows(&records));
    let (title, table) = records.split_at(title_length);
    let (header, body) = match table {
        [header, body @ ..] if header_index.is_some() => (Some(header), body),
        body => (None, body),
    };
    let layout = columns::find_layout(header, body);
    for record in title {
        roster.skip_record(record, SkipCause::Heading);
    }
    for record in body.iter().filter(|record| !columns::is_header(record)) {
        roster.read_table_row(record, &layout.name_columns);
    }
    roster.has_ignored_columns = layout.has_ignored_columns;
    Ok(roster)
}

impl ParsedRoster {
    fn read_list(&mut self, records: &[Record]) {
        let mut section_gender = Gender::Unspecified;
        for record in records {
            let line = list::read_line(&record.cells);
            if record.has_unclosed_quote {
                self.skip_record(record, SkipCause::UnclosedQuote);
                continue;
            }
            section_gender = line.section_gender.unwrap_or(section_gender);
            for (text, gender) in line.items {
                self.add_entry(record, text, gender.unwrap_or(section_gender), None);
            }
        }
    }

    fn read_table_row(&mut self, record: &Record, name_columns: &[NameColumn]) {
        if record.has_unclosed_quote {
            return self.skip_record(record, SkipCause::UnclosedQuote);
        }
        let named_columns: Vec<_> = name_columns
            .iter()
            .map(|column| (column, column.get_name(record)))
            .filter(|(_, text)| !text.is_empty())
            .collect();
        if named_columns.is_empty() {
            let is_heading = labels::is_heading(record.get_cell(0));
            self.skip_record(
                record,
                if is_heading {
                    SkipCause::Heading
                } else {
                    SkipCause::MissingName
                },
            );
        }
        for (column, text) in named_columns {
            let (text, suffix_gender) = list::split_gender_suffix(&text);
            let (gender, unknown_gender) = match column.gender {
                GenderSource::Fixed(gender) => (Some(gender), None),
                GenderSource::Cell(index) => read_gender_cell(record.get_cell(index)),
                GenderSource::Absent => (None, None),
            };
            let gender = gender.or(suffix_gender).unwrap_or(Gender::Unspecified);
            self.add_entry(record, text, gender, unknown_gender);
        }
    }

    fn add_entry(
        &mut self,
        record: &Record,
        text: &str,
        gender: Gender,
        unknown_gender: Option<String>,
    ) {
        match name::read_name(text) {
            Ok(display_name) => self.entries.push(RosterEntry {
                row_number: record.row_number,
                display_name,
                gender,
                unknown_gender,
            }),
            Err(cause) => self.skip_text(record.row_number, text, cause),
        }
    }

    fn skip_record(&mut self, record: &Record, cause: SkipCause) {
        self.skip_text(record.row_number, &record.cells.join(" "), cause);
    }

    fn skip_text(&mut self, row_number: usize, text: &str, cause: SkipCause) {
        self.skipped_rows.push(SkippedRow {
            row_number,
            excerpt: get_excerpt(text),
            cause,
        });
    }
}

fn read_gender_cell(cell: &str) -> (Option<Gender>, Option<String>) {
    let gender = labels::parse_gender(cell);
    let is_unknown = gender.is_none() && cell.chars().any(char::is_alphanumeric);
    (gender, is_unknown.then(|| get_excerpt(cell)))
}

fn get_excerpt(text: &str) -> String {
    text.trim().chars().take(MAX_EXCERPT_LENGTH).collect()
}
