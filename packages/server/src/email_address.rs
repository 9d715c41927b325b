use unicode_normalization::UnicodeNormalization;

use crate::error::{AppError, AppResult};

const MAX_LENGTH: usize = 254;

/// An address in the one spelling that the database stores: trimmed, half-width and lower-case.
#[derive(Clone, Debug)]
pub struct EmailAddress(String);

impl EmailAddress {
    pub fn parse(input: &str) -> AppResult<Self> {
        let address = input.nfkc().collect::<String>().trim().to_lowercase();
        let is_valid = address.len() <= MAX_LENGTH
            && address
                .chars()
                .all(|character| character.is_ascii_graphic())
            && address
                .parse::<lettre::Address>()
                .is_ok_and(|parsed| parsed.domain().contains('.'));
        if !is_valid {
            let message =
                format!("email must be an email address of at most {MAX_LENGTH} characters");
            return Err(AppError::invalid_field("email", "invalid", message));
        }
        Ok(Self(address))
    }

    pub fn as_str(&self) -> &str {
        &self.0
    }
}
