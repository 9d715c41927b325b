use askama::Template;
use axum::extract::State;
use axum::extract::rejection::FormRejection;
use axum::http::StatusCode;
use axum::http::header::REFERRER_POLICY;
use axum::response::{IntoResponse, Redirect, Response};
use axum::routing::get;
use axum::{Form, Router};
use chrono::{DateTime, Utc};
use chrono_tz::Tz;
use serde::Deserialize;
use uuid::Uuid;

use super::queries::{LinkHolder, UpcomingSession, find_link_holder, list_upcoming_sessions};
use super::schema::ReplyForm;
use super::service::{ReplyOutcome, submit_reply};
use crate::club_time::{Schedule, format_date, parse_time_zone};
use crate::enums::{Language, ReplyState, SessionStatus};
use crate::error::{AppError, AppResult};
use crate::extractors::{Path, PreferredLanguage, Query};
use crate::modules::reply::schema::ReplyChoice;
use crate::state::AppState;
use crate::text::format_yen;
use crate::token::TokenHash;
use crate::web::render_page;

/// The result of the previous form post. It is in the URL, so that a reload posts nothing.
#[derive(Deserialize)]
struct Notice {
    /// The session that the notice is about.
    session: Option<Uuid>,
    /// The reply that awaits confirmation. Without it, the notice is that replies have closed.
    confirm: Option<ReplyChoice>,
}

#[derive(Template)]
#[template(path = "reply.html")]
struct ReplyPage {
    language: Language,
    holder: LinkHolder,
    cards: Vec<SessionCard>,
    notice: Notice,
}

#[derive(Template)]
#[template(path = "reply_link_invalid.html")]
struct InvalidLinkPage {
    language: Language,
}

struct SessionCard {
    session: UpcomingSession,
    date: String,
    time_range: String,
    fee: Option<String>,
    is_full: bool,
    accepts_replies: bool,
}

impl SessionCard {
    fn new(
        session: UpcomingSession,
        time_zone: Tz,
        language: Language,
        now: DateTime<Utc>,
    ) -> Self {
        let schedule = Schedule::new(session.starts_at, session.ends_at, time_zone);
        Self {
            date: format_date(schedule.date, language),
            time_range: format!(
                "{} – {}",
                String::from(schedule.start_time),
                String::from(schedule.end_time)
            ),
            fee: (session.fee > 0).then(|| format_yen(session.fee.into())),
            is_full: session
                .capacity
                .is_some_and(|capacity| session.attending_count >= capacity.into()),
            accepts_replies: session.status == SessionStatus::Open && now < session.starts_at,
            session,
        }
    }

    fn has_reply(&self, state: ReplyState) -> bool {
        self.session.reply_state == Some(state)
    }
}

pub fn create_router() -> Router<AppState> {
    Router::new().route(
        "/reply/{token}",
        get(render_reply_page).post(handle_reply_form),
    )
}

async fn render_reply_page(
    State(state): State<AppState>,
    PreferredLanguage(language): PreferredLanguage,
    Path(token): Path<String>,
    Query(notice): Query<Notice>,
) -> AppResult<Response> {
    let Some(holder) = find_link_holder(&state.pool, TokenHash::from_plain(&token)).await? else {
        return render_invalid_link_page(language);
    };
    let now = state.now();
    let time_zone = parse_time_zone(&holder.time_zone)?;
    let sessions = list_upcoming_sessions(&state.pool, &holder, now).await?;
    let cards = sessions
        .into_iter()
        .map(|session| SessionCard::new(session, time_zone, language, now))
        .collect();
    render_page(&ReplyPage {
        language,
        holder,
        cards,
        notice,
    })
}

async fn handle_reply_form(
    State(state): State<AppState>,
    PreferredLanguage(language): PreferredLanguage,
    Path(token): Path<String>,
    form: Result<Form<ReplyForm>, FormRejection>,
) -> AppResult<Response> {
    let Some(holder) = find_link_holder(&state.pool, TokenHash::from_plain(&token)).await? else {
        return render_invalid_link_page(language);
    };
    let Form(form) = form.map_err(|rejection| {
        AppError::new(rejection.status(), "invalid_request", rejection.body_text())
    })?;
    let session_id = form.session_id;
    let notice = match (submit_reply(&state, &holder, form).await?, form.state) {
        (ReplyOutcome::Saved, _) => String::new(),
        (ReplyOutcome::Closed, _) => format!("&session={session_id}"),
        (ReplyOutcome::NeedsConfirmation, ReplyChoice::Undecided) => {
            format!("&session={session_id}&confirm=undecided")
        }
        (ReplyOutcome::NeedsConfirmation, _) => format!("&session={session_id}&confirm=absent"),
    };
    let location = format!(
        "/reply/{token}?lang={}{notice}#{session_id}",
        language.select("ja", "en")
    );
    Ok(([(REFERRER_POLICY, "no-referrer")], Redirect::to(&location)).into_response())
}

fn render_invalid_link_page(language: Language) -> AppResult<Response> {
    Ok((
        StatusCode::NOT_FOUND,
        render_page(&InvalidLinkPage { language })?,
    )
        .into_response())
}
