//! Turns the text of a cell or list item into a display name.

use unicode_normalization::UnicodeNormalization;

use super::{SkipCause, labels};

const MAX_NAME_LENGTH: usize = 40;
const DATE_AND_COUNT_UNITS: &str = "年月日時分円人名";
const BULLETS: &str = "・･•●○〇◯◎■□◆◇▶▷►-－*＊@＠";
const NUMBER_TERMINATORS: &str = ".．)）]:：、";

pub fn read_name(text: &str) -> Result<String, SkipCause> {
    let words: Vec<_> = strip_list_marker(text)
        .trim_end_matches('*')
        .split_whitespace()
        .collect();
    let name = compose_characters(&words.join(" "));
    let is_invalid =
        |character: char| character.is_control() || character == char::REPLACEMENT_CHARACTER;

    if name.contains(is_invalid) {
        Err(SkipCause::InvalidCharacters)
    } else if !is_name_like(&name) {
        Err(SkipCause::MissingName)
    } else if labels::is_heading(&name) {
        Err(SkipCause::Heading)
    } else if name.chars().count() > MAX_NAME_LENGTH {
        Err(SkipCause::NameTooLong)
    } else {
        Ok(name)
    }
}

/// Rejects numbers, dates, member ids such as `A001`, addresses and spreadsheet errors.
pub fn is_name_like(text: &str) -> bool {
    let text = strip_list_marker(text);
    let digit_count = text.chars().filter(|c| c.is_numeric()).count();
    let is_unit = |c: char| digit_count > 0 && DATE_AND_COUNT_UNITS.contains(c);
    let letters: String = text
        .chars()
        .filter(|&c| c.is_alphabetic() && !is_unit(c))
        .collect();
    let is_id = letters.is_ascii() && letters.len() < digit_count;
    let is_address = text.contains("://") || (text.contains('@') && text.contains('.'));
    !letters.is_empty() && !is_id && !is_address && !text.starts_with('#')
}

/// Removes a leading bullet or number: `・`, `1.`, `３．`, `(4)`, `5 `, `⑥`.
pub fn strip_list_marker(text: &str) -> &str {
    let is_circled_number =
        |c: char| matches!(c, '①'..='⒛' | '❶'..='➓' | '㉑'..='㉟' | '㊱'..='㊿');
    let is_digit = |c: char| matches!(c, '0'..='9' | '０'..='９');
    let is_terminator = |c: char| c.is_whitespace() || NUMBER_TERMINATORS.contains(c);

    let text = text.trim_start_matches(|c: char| {
        c.is_whitespace() || BULLETS.contains(c) || is_circled_number(c)
    });
    let number = text.trim_start_matches(['(', '（', '[']);
    let rest = number.trim_start_matches(is_digit);
    if rest.len() < number.len() && rest.starts_with(is_terminator) {
        rest.trim_start_matches(is_terminator)
    } else {
        text
    }
}

/// Applies NFC, which joins the separate voicing marks that macOS writes. Compatibility
/// ideographs are excluded: NFC would replace a family's own form of 神 or 福 with the common one.
fn compose_characters(text: &str) -> String {
    let is_compatibility_ideograph =
        |c: char| matches!(c, '\u{F900}'..='\u{FAFF}' | '\u{2F800}'..='\u{2FA1F}');
    let mut composed = String::new();
    for segment in text.split_inclusive(is_compatibility_ideograph) {
        let prefix = segment.trim_end_matches(is_compatibility_ideograph);
        composed.extend(prefix.nfc());
        composed.extend(segment.strip_prefix(prefix));
    }
    composed
}
