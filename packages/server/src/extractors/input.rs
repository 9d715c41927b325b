//! axum's input extractors, with rejections in the API's error shape.

use std::collections::{BTreeMap, HashMap};
use std::error::Error;
use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::body::Bytes;
use axum::extract::rejection::{JsonRejection, PathRejection, QueryRejection};
use axum::extract::{ConnectInfo, FromRequest, FromRequestParts, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use garde::Validate;
use serde::de::DeserializeOwned;
use uuid::Uuid;

use crate::error::{AppError, AppResult};
use crate::state::AppState;

pub const MAX_BODY_BYTES: usize = 256 * 1024;

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(AppError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(AppError))]
pub struct Query<T>(pub T);

/// A JSON body that has passed its `garde` rules. An empty body counts as `{}`.
pub struct ValidJson<T>(pub T);

impl<T, S> FromRequest<S> for ValidJson<T>
where
    T: DeserializeOwned + Validate<Context = ()>,
    S: Send + Sync,
{
    type Rejection = AppError;

    async fn from_request(request: Request, state: &S) -> AppResult<Self> {
        let bytes = Bytes::from_request(request, state)
            .await
            .map_err(JsonRejection::from)?;
        let axum::Json(body) =
            axum::Json::<T>::from_bytes(if bytes.is_empty() { b"{}" } else { &bytes })?;
        body.validate()?;
        Ok(Self(body))
    }
}

/// The client's address, for rate limits. An IPv6 address is cut to its /64 network, all of which
/// one client usually holds.
pub struct ClientIp(pub IpAddr);

impl FromRequestParts<AppState> for ClientIp {
    type Rejection = AppError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> AppResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the router is served without ConnectInfo")?;
        let forwarded_ip = find_forwarded_ip(parts, state.config.trusted_proxy_count);
        Ok(Self(
            match forwarded_ip.unwrap_or(peer.ip()).to_canonical() {
                IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
                address => address,
            },
        ))
    }
}

/// Each trusted proxy appends one entry; whatever precedes those is the client's own claim.
fn find_forwarded_ip(parts: &Parts, trusted_proxy_count: usize) -> Option<IpAddr> {
    let index_from_end = trusted_proxy_count.checked_sub(1)?;
    let headers = parts.headers.get_all("x-forwarded-for").iter();
    let entries = headers.flat_map(|value| value.as_bytes().split(|byte| *byte == b','));
    str::from_utf8(entries.rev().nth(index_from_end)?)
        .ok()?
        .trim()
        .parse()
        .ok()
}

/// Reads the path parameter `name` as a UUID, if the route has it.
pub(super) async fn find_path_id(parts: &mut Parts, name: &str) -> AppResult<Option<Uuid>> {
    let Path(parameters) = Path::<HashMap<String, String>>::from_request_parts(parts, &()).await?;
    parameters
        .get(name)
        .map(|value| value.parse())
        .transpose()
        .map_err(|_| {
            let message = format!("path parameter {name} is not a UUID");
            AppError::new(StatusCode::BAD_REQUEST, "invalid_request", message)
        })
}

impl From<PathRejection> for AppError {
    fn from(rejection: PathRejection) -> Self {
        Self::new(rejection.status(), "invalid_request", rejection.body_text())
    }
}

impl From<QueryRejection> for AppError {
    fn from(rejection: QueryRejection) -> Self {
        Self::new(rejection.status(), "invalid_request", rejection.body_text())
    }
}

impl From<JsonRejection> for AppError {
    fn from(rejection: JsonRejection) -> Self {
        if rejection.status() == StatusCode::PAYLOAD_TOO_LARGE {
            let message = format!("the request body exceeds {MAX_BODY_BYTES} bytes");
            return Self::new(rejection.status(), "payload_too_large", message);
        }
        match find_rejected_field(&rejection) {
            Some(field) => Self::invalid_field(&field, "invalid", rejection.body_text()),
            None => Self::new(rejection.status(), "invalid_request", rejection.body_text()),
        }
    }
}

fn find_rejected_field(rejection: &JsonRejection) -> Option<String> {
    let JsonRejection::JsonDataError(error) = rejection else {
        return None;
    };
    let path = std::iter::successors(error.source(), |&error| error.source())
        .find_map(|error| error.downcast_ref::<serde_path_to_error::Error<serde_json::Error>>())?
        .path();
    path.iter().next().map(ToString::to_string)
}

impl From<garde::Report> for AppError {
    fn from(report: garde::Report) -> Self {
        let mut field_errors = BTreeMap::new();
        let mut messages = Vec::new();
        for (path, error) in report.iter() {
            let field = convert_to_camel_case(&path.to_string());
            messages.push(format!("{field}: {error}"));
            field_errors.insert(field, get_field_code(error.message()).to_owned());
        }
        Self::invalid_fields(field_errors, messages.join("; "))
    }
}

/// Maps garde's messages to field codes. A custom rule's message is its own snake_case code.
fn get_field_code(message: &str) -> &str {
    const CODES_BY_PREFIX: [(&str, &str); 4] = [
        ("length is lower than", "required"),
        ("length is greater than", "too_long"),
        ("lower than", "too_small"),
        ("greater than", "too_large"),
    ];
    match CODES_BY_PREFIX
        .iter()
        .find(|(prefix, _)| message.starts_with(prefix))
    {
        Some((_, code)) => code,
        None if message.contains(' ') => "invalid",
        None => message,
    }
}

fn convert_to_camel_case(snake_case: &str) -> String {
    let mut words = snake_case.split('_');
    let mut camel_case = words.next().unwrap_or_default().to_owned();
    for word in words {
        let mut characters = word.chars();
        camel_case.extend(characters.next().map(|first| first.to_ascii_uppercase()));
        camel_case.extend(characters);
    }
    camel_case
}
