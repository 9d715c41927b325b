use std::convert::Infallible;

use axum::extract::{FromRequestParts, Query};
use axum::http::header::ACCEPT_LANGUAGE;
use axum::http::request::Parts;
use serde::Deserialize;

use crate::enums::Language;

/// The language of a caller who is not signed in: `?lang=`, else the first choice in
/// `Accept-Language`, else Japanese.
pub struct PreferredLanguage(pub Language);

#[derive(Deserialize)]
struct LanguageQuery {
    lang: Language,
}

impl<S: Sync> FromRequestParts<S> for PreferredLanguage {
    type Rejection = Infallible;

    async fn from_request_parts(parts: &mut Parts, _: &S) -> Result<Self, Infallible> {
        if let Ok(Query(query)) = Query::<LanguageQuery>::try_from_uri(&parts.uri) {
            return Ok(Self(query.lang));
        }
        let header = parts
            .headers
            .get(ACCEPT_LANGUAGE)
            .map(|value| value.as_bytes());
        Ok(Self(match header {
            None | Some(b"*" | [b'j', b'a', ..]) => Language::Ja,
            Some(_) => Language::En,
        }))
    }
}
