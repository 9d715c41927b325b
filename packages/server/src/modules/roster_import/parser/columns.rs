//! Finds the name and gender columns of a table, from its header or else from its cells.

use std::collections::HashSet;

use super::labels::{Label, is_detail_label, is_heading, parse_gender, parse_label};
use super::name::is_name_like;
use super::records::Record;
use crate::enums::Gender;

/// Bounds the work of inferring columns, which reads every row once per column.
const MAX_INFERRED_COLUMN_COUNT: usize = 30;
/// A row of group labels, or Excel's `sep=,`, may precede the column labels.
const MAX_HEADER_ROW_COUNT: usize = 2;

#[derive(Debug)]
pub struct Layout {
    /// More than one when the sheet has several blocks side by side.
    pub name_columns: Vec<NameColumn>,
    pub has_ignored_columns: bool,
}

#[derive(Debug)]
pub struct NameColumn {
    /// One index, or those of the family and given name.
    indexes: Vec<usize>,
    pub gender: GenderSource,
}

#[derive(Debug, Clone, Copy)]
pub enum GenderSource {
    Cell(usize),
    Fixed(Gender),
    Absent,
}

impl NameColumn {
    pub fn get_name(&self, record: &Record) -> String {
        let parts: Vec<_> = self
            .indexes
            .iter()
            .map(|&index| record.get_cell(index))
            .collect();
        parts.join(" ").trim().to_owned()
    }
}

/// Returns the index of the record that labels the columns, if there is one.
pub fn find_header_index(records: &[Record]) -> Option<usize> {
    records
        .iter()
        .position(is_header)
        .or_else(|| find_header_without_name_label(records))
}

/// Recognises `あだ名, 電話番号` or `No., プレイヤー` by the label of another column. A row that has only
/// unknown words stays a member, since a name can be any word.
fn find_header_without_name_label(records: &[Record]) -> Option<usize> {
    let is_number = |cell: &str| cell.chars().all(char::is_numeric);
    let is_value = |cell: &String| parse_gender(cell).is_some() || cell.contains(char::is_numeric);
    let is_label = |(index, cell): (usize, &String)| {
        is_detail_label(cell) || (is_heading(cell) && is_column_of(records, index, is_number))
    };
    records
        .iter()
        .enumerate()
        .skip(count_title_rows(records))
        .take(MAX_HEADER_ROW_COUNT)
        .take_while(|(_, record)| !record.cells.iter().any(is_value))
        .filter(|(_, record)| {
            record.cells.len() > 1 && record.cells.iter().enumerate().any(is_label)
        })
        .map(|(index, _)| index)
        .last()
}

/// Whether `record` labels the columns of a table. A single label above a list is a heading.
pub fn is_header(record: &Record) -> bool {
    let has_gender_value = record.cells.iter().any(|cell| parse_gender(cell).is_some());
    let has_label = record
        .cells
        .iter()
        .filter_map(|cell| parse_label(cell))
        .any(|label| {
            // `メンバー` and `Player` are also values of a role column.
            label != Label::AlternativeName || (!has_gender_value && record.row_number == 1)
        });
    record.cells.len() > 1 && (has_label || !find_gender_headers(record).is_empty())
}

/// Counts the rows above a table without a header: they have no delimiter, or are lone cells that
/// a blank row sets apart.
pub fn count_title_rows(records: &[Record]) -> usize {
    let count_filled_cells =
        |record: &Record| record.cells.iter().filter(|cell| !cell.is_empty()).count();
    let Some(first_row_index) = records
        .iter()
        .position(|record| count_filled_cells(record) > 1)
    else {
        return 0;
    };
    records
        .array_windows()
        .take(first_row_index)
        .rposition(|[record, next_record]| {
            record.cells.len() == 1 || next_record.row_number > record.row_number + 1
        })
        .map_or(0, |index| index + 1)
}

pub fn find_layout(header: Option<&Record>, body: &[Record]) -> Layout {
    let name_columns = header.map_or_else(Vec::new, |header| read_header(header, body));
    if name_columns.is_empty() {
        return infer_layout(body);
    }
    Layout {
        name_columns,
        has_ignored_columns: false,
    }
}

fn read_header(header: &Record, body: &[Record]) -> Vec<NameColumn> {
    let labels: Vec<_> = header.cells.iter().map(|cell| parse_label(cell)).collect();
    let find_indexes = |expected: Label| -> Vec<usize> {
        (0..labels.len())
            .filter(|&index| labels.get(index) == Some(&Some(expected)))
            .collect()
    };
    let name_indexes = find_name_indexes(header, find_indexes);
    if name_indexes.is_empty() {
        return find_gender_headers(header);
    }

    let mut gender_indexes = find_indexes(Label::Gender);
    if gender_indexes.is_empty() && name_indexes.len() == 1 {
        gender_indexes.extend(infer_gender_index(body));
    }
    let mut gender_sources = gender_indexes.into_iter().map(GenderSource::Cell);
    name_indexes
        .into_iter()
        .map(|indexes| NameColumn {
            indexes,
            gender: gender_sources.next().unwrap_or(GenderSource::Absent),
        })
        .collect()
}

fn find_name_indexes(
    header: &Record,
    find_indexes: impl Fn(Label) -> Vec<usize>,
) -> Vec<Vec<usize>> {
    let full_names = find_indexes(Label::FullName);
    let family_name = find_indexes(Label::FamilyName).first().copied();
    // Beside `名字`, `名前` is the given name.
    let given_name = find_indexes(Label::GivenName)
        .first()
        .or(full_names.first())
        .copied();
    if let (Some(family), Some(given)) = (family_name, given_name) {
        return vec![vec![family.min(given), family.max(given)]];
    }

    let candidates = [
        Label::FullName,
        Label::FamilyName,
        Label::GivenName,
        Label::AlternativeName,
    ]
    .into_iter()
    .map(find_indexes)
    .find(|indexes| !indexes.is_empty())
    .unwrap_or_default();
    // Only a repeated label is another block: `氏名` and `表示名` describe one person.
    let first_label = candidates.first().map(|&index| header.get_cell(index));
    candidates
        .iter()
        .filter(|&&index| Some(header.get_cell(index)) == first_label)
        .map(|&index| vec![index])
        .collect()
}

/// Reads a header such as `男性, 女性`, which has the names of one gender under each cell.
fn find_gender_headers(header: &Record) -> Vec<NameColumn> {
    let genders: Vec<_> = header.cells.iter().map(|cell| parse_gender(cell)).collect();
    let has_name = header
        .cells
        .iter()
        .any(|cell| is_name_like(cell) && parse_gender(cell).is_none() && !is_heading(cell));
    if has_name
        || !genders.contains(&Some(Gender::Male))
        || !genders.contains(&Some(Gender::Female))
    {
        return Vec::new();
    }
    genders
        .into_iter()
        .enumerate()
        .filter_map(|(index, gender)| {
            Some(NameColumn {
                indexes: vec![index],
                gender: GenderSource::Fixed(gender?),
            })
        })
        .collect()
}

fn infer_layout(body: &[Record]) -> Layout {
    let gender_index = infer_gender_index(body);
    let text_indexes: Vec<_> = (0..MAX_INFERRED_COLUMN_COUNT)
        .filter(|&index| Some(index) != gender_index && is_column_of(body, index, is_name_like))
        .collect();
    // Names are distinct, whereas a title or a grade column fills few rows or repeats its values.
    let count_values = |&&index: &&usize| {
        let cells = body.iter().map(|record| record.get_cell(index));
        cells
            .filter(|cell| !cell.is_empty())
            .collect::<HashSet<_>>()
            .len()
    };
    let name_index = text_indexes
        .iter()
        .find(|index| count_values(index) * 2 > body.len())
        .or(text_indexes.first());
    Layout {
        name_columns: vec![NameColumn {
            indexes: vec![name_index.copied().unwrap_or(0)],
            gender: gender_index.map_or(GenderSource::Absent, GenderSource::Cell),
        }],
        has_ignored_columns: text_indexes.len() > 1,
    }
}

fn infer_gender_index(body: &[Record]) -> Option<usize> {
    let is_gender =
        |cell: &str| parse_gender(cell).is_some_and(|gender| gender != Gender::Unspecified);
    (0..MAX_INFERRED_COLUMN_COUNT).find(|&index| is_column_of(body, index, is_gender))
}

/// Whether at least half of the filled cells at `index`, and at least one, satisfy `predicate`.
fn is_column_of(body: &[Record], index: usize, predicate: impl Fn(&str) -> bool) -> bool {
    let (matching, other): (Vec<_>, Vec<_>) = body
        .iter()
        .map(|record| record.get_cell(index))
        .filter(|cell| !cell.is_empty())
        .partition(|cell| predicate(cell));
    !matching.is_empty() && matching.len() >= other.len()
}
