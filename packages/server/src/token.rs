//! Secrets that a client holds and the database stores only as a hash: auth tokens and the tokens
//! of personal links.

use chrono::TimeDelta;
use sha2::{Digest, Sha256};

/// An auth token expires this long after the app was last opened.
pub const AUTH_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(365);

/// A secret in clear. It has no `Debug` or `Display`, so it cannot reach a log by accident.
pub struct PlainToken(String);

#[derive(Clone, Copy, Debug)]
pub struct TokenHash([u8; 32]);

impl PlainToken {
    pub fn generate() -> Self {
        Self(hex::encode(rand::random::<[u8; 32]>()))
    }

    pub fn hash(&self) -> TokenHash {
        TokenHash::from_plain(&self.0)
    }

    pub fn expose(self) -> String {
        self.0
    }
}

impl TokenHash {
    pub fn from_plain(token: &str) -> Self {
        Self(Sha256::digest(token).into())
    }

    pub fn as_bytes(&self) -> &[u8] {
        &self.0
    }
}
