//! Splits pasted text into rows of trimmed cells.

use csv::{ReaderBuilder, StringRecord};

/// In order of preference: a spreadsheet's clipboard uses tabs, and its cells may contain commas.
const DELIMITERS: [char; 4] = ['\t', ';', ',', '|'];

#[derive(Debug)]
pub struct Record {
    /// The 1-based line of the pasted text on which the record starts.
    pub row_number: usize,
    pub cells: Vec<String>,
    /// The record has consumed the following lines, because a quote is never closed.
    pub has_unclosed_quote: bool,
}

impl Record {
    pub fn get_cell(&self, index: usize) -> &str {
        self.cells.get(index).map_or("", String::as_str)
    }
}

/// Returns the records that contain a letter or a digit.
pub fn read_records(text: &str) -> Result<Vec<Record>, csv::Error> {
    let text = normalize_text(text);
    let mut reader = ReaderBuilder::new()
        .has_headers(false)
        .flexible(true)
        .delimiter(detect_delimiter(&text) as u8)
        .from_reader(text.as_bytes());

    let mut records = Vec::new();
    let mut fields = StringRecord::new();
    let mut start = reader.position().clone();
    while reader.read_record(&mut fields)? {
        let end = reader.position().clone();
        // The reader's position precedes the empty lines that it skips.
        let consumed = text
            .get(start.byte() as usize..end.byte() as usize)
            .unwrap_or_default();
        let source = consumed.trim_start_matches('\n');
        if source.chars().any(char::is_alphanumeric) {
            records.push(Record {
                row_number: start.line() as usize + consumed.len() - source.len(),
                cells: fields.iter().map(clean_cell).collect(),
                has_unclosed_quote: source.trim_end().contains('\n')
                    && source.matches('"').count() % 2 == 1,
            });
        }
        start = end;
    }
    Ok(records)
}

fn normalize_text(text: &str) -> String {
    text.replace("\r\n", "\n")
        .chars()
        .filter_map(|character| match character {
            '\r' | '\u{2028}' | '\u{2029}' => Some('\n'),
            '，' => Some(','),
            '；' => Some(';'),
            // The byte order mark, the zero-width space and the direction marks of chat apps.
            '\u{FEFF}' | '\u{200B}' | '\u{200E}' | '\u{200F}' => None,
            '\u{202A}'..='\u{202E}' | '\u{2060}'..='\u{2069}' => None,
            _ => Some(character),
        })
        .collect()
}

/// Returns the delimiter that occurs on the most lines.
fn detect_delimiter(text: &str) -> char {
    let count_lines = |delimiter: &char| {
        text.lines()
            .filter(|line| line.contains(*delimiter))
            .count()
    };
    // `max_by_key` returns the last of equal elements.
    DELIMITERS
        .into_iter()
        .rev()
        .max_by_key(count_lines)
        .unwrap_or(DELIMITERS[0])
}

/// Trims `cell` and removes quotes that follow a space, which the CSV reader keeps.
fn clean_cell(cell: &str) -> String {
    let cell = cell.trim();
    let unquoted = cell
        .strip_prefix('"')
        .and_then(|rest| rest.strip_suffix('"'));
    unquoted.unwrap_or(cell).trim().to_owned()
}
