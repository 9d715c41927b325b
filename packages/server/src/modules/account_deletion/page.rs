//! The web page for someone who no longer has the app: an address, then its emailed code.

use std::net::IpAddr;

use askama::Template;
use axum::extract::State;
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use axum::{Form, Router};
use serde::Deserialize;

use super::service::delete_account_by_email;
use crate::email_address::EmailAddress;
use crate::enums::Language;
use crate::error::{AppError, AppResult};
use crate::extractors::{ClientIp, PreferredLanguage};
use crate::modules::auth::code::{consume_code, send_code};
use crate::state::AppState;
use crate::web::render_page;

enum Step {
    EnterEmail,
    EnterCode,
    Deleted,
}

#[derive(Template)]
#[template(path = "account_deletion.html")]
struct AccountDeletionPage<'a> {
    language: Language,
    step: Step,
    email: &'a str,
    error_message: Option<&'a str>,
    operator_email: &'a str,
}

#[derive(Deserialize)]
struct DeletionForm {
    #[serde(default)]
    email: String,
    /// Absent in the first step.
    code: Option<String>,
}

pub fn create_router() -> Router<AppState> {
    Router::new().route(
        "/account-deletion",
        get(render_first_step).post(submit_step),
    )
}

async fn render_first_step(
    State(state): State<AppState>,
    PreferredLanguage(language): PreferredLanguage,
) -> AppResult<Response> {
    render_page(&AccountDeletionPage {
        language,
        step: Step::EnterEmail,
        email: "",
        error_message: None,
        operator_email: &state.config.operator.operator_email,
    })
}

async fn submit_step(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    PreferredLanguage(language): PreferredLanguage,
    Form(form): Form<DeletionForm>,
) -> AppResult<Response> {
    let (status, step, error_message) = match process_form(&state, &form, client_ip, language).await
    {
        Ok(next_step) => (StatusCode::OK, next_step, None),
        Err(AppError::Refused(status, body)) => {
            let step = if body.code == "invalid_code" {
                Step::EnterCode
            } else {
                Step::EnterEmail
            };
            (status, step, Some(translate_refusal(body.code, language)))
        }
        Err(error) => return Err(error),
    };
    let page = render_page(&AccountDeletionPage {
        language,
        step,
        email: &form.email,
        error_message,
        operator_email: &state.config.operator.operator_email,
    })?;
    Ok((status, page).into_response())
}

async fn process_form(
    state: &AppState,
    form: &DeletionForm,
    client_ip: IpAddr,
    language: Language,
) -> AppResult<Step> {
    let email = EmailAddress::parse(&form.email)?;
    let Some(code) = &form.code else {
        send_code(state, &email, client_ip, language).await?;
        return Ok(Step::EnterCode);
    };
    consume_code(state, &email, code, client_ip).await?;
    delete_account_by_email(state, &email).await?;
    Ok(Step::Deleted)
}

fn translate_refusal(code: &str, language: Language) -> &'static str {
    let (japanese, english) = match code {
        "validation_failed" => (
            "メールアドレスの形式を確認してください。",
            "Enter a valid email address.",
        ),
        "invalid_code" => (
            "コードが違うか、有効期限が切れています。",
            "That code is wrong or has expired.",
        ),
        "rate_limited" => (
            "操作が続いています。1時間ほど待ってからお試しください。",
            "Too many attempts. Please try again in an hour.",
        ),
        "account_owns_clubs" => (
            "クラブの代表のため、まだ削除できません。先にアプリで代表を引き継ぐか、クラブを削除してください。",
            "You own a club, so your account was not deleted. First transfer or delete the club in the app.",
        ),
        _ => (
            "ただいまご利用いただけません。しばらくしてからお試しください。",
            "This is unavailable right now. Please try again in a moment.",
        ),
    };
    language.select(japanese, english)
}
