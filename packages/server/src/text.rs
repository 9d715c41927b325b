//! Text as people type it.

use std::ops::Deref;

use serde::{Deserialize, Serialize};
use unicode_normalization::UnicodeNormalization;
use utoipa::ToSchema;

/// A request's text field: trimmed, and free of control characters other than tabs and line
/// breaks. PostgreSQL cannot store NUL.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String")]
pub struct Text(String);

#[derive(Debug, thiserror::Error)]
#[error("text contains the control character {0:?}")]
pub struct ControlCharacterError(char);

impl Text {
    pub fn as_str(&self) -> &str {
        &self.0
    }
}

impl TryFrom<String> for Text {
    type Error = ControlCharacterError;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        let is_forbidden =
            |character: &char| character.is_control() && !"\t\r\n".contains(*character);
        match value.chars().find(is_forbidden) {
            Some(character) => Err(ControlCharacterError(character)),
            None => Ok(Self(value.trim().to_owned())),
        }
    }
}

impl Deref for Text {
    type Target = str;

    fn deref(&self) -> &str {
        &self.0
    }
}

impl garde::rules::length::HasChars for Text {
    fn num_chars(&self) -> usize {
        self.0.chars().count()
    }
}

/// Reduces a typed sign-in or invite code to upper-case ASCII, without spaces or hyphens.
pub fn normalize_code(input: &str) -> String {
    input
        .nfkc()
        .filter(char::is_ascii_alphanumeric)
        .collect::<String>()
        .to_ascii_uppercase()
}

/// Formats `amount` as `¥1,200`.
pub fn format_yen(amount: i64) -> String {
    let mut digits = amount.to_string();
    for index in (1..digits.len()).rev().skip(2).step_by(3) {
        digits.insert(index, ',');
    }
    format!("¥{digits}")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn trims_full_width_spaces() {
        assert_eq!(
            Text::try_from("　山田 太郎 ".to_owned()).unwrap().as_str(),
            "山田 太郎"
        );
    }

    #[test]
    fn rejects_nul() {
        assert!(Text::try_from("a\0b".to_owned()).is_err());
    }

    #[test]
    fn normalizes_width_case_and_separators_of_a_code() {
        assert_eq!(normalize_code(" ａｂ２３ー cd-45"), "AB23CD45");
    }

    #[test]
    fn groups_yen_by_thousands() {
        assert_eq!(
            [600, 1200, 100_000, 1_234_567].map(format_yen),
            ["¥600", "¥1,200", "¥100,000", "¥1,234,567"]
        );
    }
}
