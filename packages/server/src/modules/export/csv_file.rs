//! CSV as Japanese Excel reads it.

use anyhow::Context;
use axum::http::header::{CONTENT_DISPOSITION, CONTENT_TYPE};
use axum::response::{IntoResponse, Response};
use csv::{Terminator, WriterBuilder};
use unicode_normalization::UnicodeNormalization;

use crate::enums::Language;
use crate::error::AppResult;

/// Without it, Japanese Excel decodes the file as Shift_JIS.
const BYTE_ORDER_MARK: &str = "\u{feff}";

pub struct CsvFile {
    name: &'static str,
    bytes: Vec<u8>,
}

/// Builds a file column by column, with one record for each of `rows`.
pub struct CsvBuilder<'a, Row> {
    rows: &'a [Row],
    language: Language,
    header: Vec<&'static str>,
    records: Vec<Vec<String>>,
}

impl<'a, Row> CsvBuilder<'a, Row> {
    pub fn new(rows: &'a [Row], language: Language) -> Self {
        Self {
            rows,
            language,
            header: Vec::new(),
            records: vec![Vec::new(); rows.len()],
        }
    }

    pub fn add_column<Cell: ToString>(
        mut self,
        japanese_label: &'static str,
        english_label: &'static str,
        get_cell: impl Fn(&Row) -> Cell,
    ) -> Self {
        self.header
            .push(self.language.select(japanese_label, english_label));
        for (record, row) in self.records.iter_mut().zip(self.rows) {
            record.push(get_cell(row).to_string());
        }
        self
    }

    pub fn build(self, name: &'static str) -> AppResult<CsvFile> {
        let mut writer = WriterBuilder::new()
            .terminator(Terminator::CRLF)
            .from_writer(Vec::from(BYTE_ORDER_MARK));
        writer
            .write_record(self.header)
            .context("cannot write the CSV header")?;
        for record in self.records {
            writer
                .write_record(record)
                .context("cannot write a CSV record")?;
        }
        let bytes = writer.into_inner().context("cannot flush the CSV writer")?;
        Ok(CsvFile { name, bytes })
    }
}

impl IntoResponse for CsvFile {
    fn into_response(self) -> Response {
        let disposition = format!("attachment; filename=\"{}.csv\"", self.name);
        let headers = [
            (CONTENT_TYPE, "text/csv; charset=utf-8"),
            (CONTENT_DISPOSITION, &disposition),
        ];
        (headers, self.bytes).into_response()
    }
}

/// Prefixes an apostrophe to a user's `text` that a spreadsheet would evaluate as a formula or
/// convert to a number or a date. Japanese Excel does both with full-width characters too.
pub fn escape_text(text: &str) -> String {
    let normalized: String = text.nfkc().collect();
    let is_formula = normalized.trim_start().starts_with(['=', '+', '-', '@']);
    let is_numeric = normalized.starts_with(|character: char| character.is_ascii_digit())
        && normalized
            .chars()
            .all(|character| character.is_ascii_digit() || "-/.,:%eE".contains(character));
    if is_formula || is_numeric {
        format!("'{text}")
    } else {
        text.to_owned()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn escapes_formulas_in_either_width() {
        for text in ["=1+1", "+81", "-A1", "@SUM(A1)", "＝1+1", "\t=1"] {
            assert_eq!(escape_text(text), format!("'{text}"));
        }
    }

    #[test]
    fn escapes_text_that_reads_as_a_number_or_a_date() {
        for text in ["007", "1-2", "３/４", "1e5"] {
            assert_eq!(escape_text(text), format!("'{text}"));
        }
    }

    #[test]
    fn leaves_ordinary_text_unchanged() {
        for text in ["山田 太郎", "Anne-Marie", "2号体育館", ""] {
            assert_eq!(escape_text(text), text);
        }
    }
}
