//! Reads lists as people type them in a chat: `1. 山田(男)` or `女性: 佐藤、鈴木`.

use super::labels::{is_heading, parse_gender};
use super::name::{is_name_like, strip_list_marker};
use super::records::Record;
use crate::enums::Gender;

#[derive(Debug, Default)]
pub struct ListLine<'a> {
    /// The gender that a heading such as `【男性】` gives to the names from this line on.
    pub section_gender: Option<Gender>,
    pub items: Vec<(&'a str, Option<Gender>)>,
}

/// Whether `records` are a list: most lines have one cell, or the only line has nothing but names.
pub fn is_list(records: &[Record]) -> bool {
    if let [record] = records {
        let is_name = |cell: &String| is_name_like(cell) && parse_gender(cell).is_none();
        return record
            .cells
            .iter()
            .all(|cell| cell.is_empty() || is_name(cell))
            || record.cells.len() == 1;
    }
    let single_cell_count = records
        .iter()
        .filter(|record| record.cells.len() == 1)
        .count();
    single_cell_count * 2 > records.len()
}

pub fn read_line(cells: &[String]) -> ListLine<'_> {
    let mut line = ListLine::default();
    let pieces = cells
        .iter()
        .flat_map(|cell| strip_list_marker(cell).split(['、', '､']))
        .map(str::trim)
        .filter(|piece| !piece.is_empty());

    for piece in pieces {
        if let Some(gender) = parse_section_heading(piece) {
            match line.items.last_mut() {
                Some((_, item_gender)) => *item_gender = Some(gender),
                None => line.section_gender = Some(gender),
            }
        } else if let Some((label, name)) = split_label(piece) {
            line.section_gender = parse_section_heading(label).or(line.section_gender);
            line.items.push(split_gender_suffix(name));
        } else {
            line.items.push(split_gender_suffix(piece));
        }
    }
    line
}

/// Splits `山田 太郎（男）`, `山田 太郎 男` or `山田♂` into the name and the gender.
pub fn split_gender_suffix(text: &str) -> (&str, Option<Gender>) {
    let is_separator = |c: char| c.is_whitespace() || "(（[【/／:：-".contains(c);
    let suffix_index = text.rfind(['♂', '♀']).or_else(|| text.rfind(is_separator));
    let (name, suffix) = text.split_at(suffix_index.unwrap_or(0));
    // Outside brackets, the short words that end `John M.` and `Ha Na` belong to the name.
    let last_word = suffix.trim_start().trim_end_matches('.');
    let is_name_part =
        last_word.len() <= 3 && last_word.bytes().all(|byte| byte.is_ascii_alphabetic());

    match parse_gender(suffix) {
        Some(gender) if !name.is_empty() && !is_name_part => {
            (name.trim_end_matches(is_separator), Some(gender))
        }
        _ => (text, None),
    }
}

/// Reads `男性`, `【女子】` or `男性（12名）`.
fn parse_section_heading(text: &str) -> Option<Gender> {
    let label: String = text
        .chars()
        .filter(|c| !c.is_numeric() && !matches!(c, '名' | '人' | '陣'))
        .collect();
    parse_gender(&label)
}

/// Splits `男性: 山田` or `参加者: 山田` at the colon.
fn split_label(text: &str) -> Option<(&str, &str)> {
    let (label, name) = text.split_once([':', '：'])?;
    let is_label = parse_section_heading(label).is_some() || is_heading(label);
    (is_label && name.chars().filter(|c| c.is_alphabetic()).count() > 1)
        .then(|| (label, name.trim()))
}
