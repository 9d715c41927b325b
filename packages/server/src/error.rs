//! The one error type of requests and jobs, and its JSON form.

use std::collections::BTreeMap;

use axum::Json;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use utoipa::ToSchema;

pub type AppResult<T> = Result<T, AppError>;

/// The body of every response with a 4xx or 5xx status.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ErrorBody {
    /// Stable and in snake_case; the app translates it.
    pub code: &'static str,
    /// For developers.
    pub message: String,
    /// A snake_case code for each invalid field.
    #[serde(skip_serializing_if = "BTreeMap::is_empty")]
    pub field_errors: BTreeMap<String, String>,
}

#[derive(Debug, thiserror::Error)]
pub enum AppError {
    /// The request cannot be served, for a reason that the client may know.
    #[error("{}: {}", .1.code, .1.message)]
    Refused(StatusCode, ErrorBody),
    /// A fault of the server. It is logged, and the client learns no detail.
    #[error("{0:#}")]
    Internal(#[from] anyhow::Error),
}

impl AppError {
    pub fn new(status: StatusCode, code: &'static str, message: impl Into<String>) -> Self {
        let body = ErrorBody {
            code,
            message: message.into(),
            field_errors: BTreeMap::new(),
        };
        Self::Refused(status, body)
    }

    pub fn unauthorized(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNAUTHORIZED, code, message)
    }

    pub fn forbidden(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::FORBIDDEN, code, message)
    }

    pub fn not_found(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::NOT_FOUND, code, message)
    }

    /// The request is valid, but the current state does not allow it.
    pub fn conflict(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::CONFLICT, code, message)
    }

    pub fn unprocessable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
    }

    pub fn rate_limited(message: impl Into<String>) -> Self {
        Self::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message)
    }

    /// The same request may succeed later.
    pub fn unavailable(code: &'static str, message: impl Into<String>) -> Self {
        Self::new(StatusCode::SERVICE_UNAVAILABLE, code, message)
    }

    /// A validation error of the camelCase request field `field`.
    pub fn invalid_field(field: &str, field_code: &str, message: impl Into<String>) -> Self {
        Self::invalid_fields(
            BTreeMap::from([(field.to_owned(), field_code.to_owned())]),
            message,
        )
    }

    pub fn invalid_fields(
        field_errors: BTreeMap<String, String>,
        message: impl Into<String>,
    ) -> Self {
        let body = ErrorBody {
            code: "validation_failed",
            message: message.into(),
            field_errors,
        };
        Self::Refused(StatusCode::UNPROCESSABLE_ENTITY, body)
    }
}

impl From<sqlx::Error> for AppError {
    fn from(error: sqlx::Error) -> Self {
        if is_transient(&error) {
            tracing::warn!(%error, "the database is unavailable");
            return Self::unavailable("unavailable", "the database is unavailable; retry later");
        }
        Self::Internal(error.into())
    }
}

/// Whether `error` is a lost connection, a deadlock or a shutdown, which a retry can get past.
fn is_transient(error: &sqlx::Error) -> bool {
    const TRANSIENT_SQLSTATE_CLASSES: [&str; 4] = ["08", "40", "53", "57"];
    match error {
        sqlx::Error::Io(_) | sqlx::Error::Tls(_) | sqlx::Error::PoolTimedOut => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            TRANSIENT_SQLSTATE_CLASSES
                .iter()
                .any(|class| code.starts_with(class))
        }),
        _ => false,
    }
}

impl IntoResponse for AppError {
    fn into_response(self) -> Response {
        match self {
            Self::Refused(status, body) => (status, Json(body)).into_response(),
            Self::Internal(error) => {
                tracing::error!(error = format!("{error:#}"), "request failed");
                let status = StatusCode::INTERNAL_SERVER_ERROR;
                Self::new(status, "internal_error", "internal server error").into_response()
            }
        }
    }
}
