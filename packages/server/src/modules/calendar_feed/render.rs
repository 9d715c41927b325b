use chrono::{DateTime, TimeDelta, Utc};
use icalendar::{Calendar, Component, Event, EventLike, EventStatus};

use crate::config::Config;
use crate::enums::{Language, ReplyState, SessionStatus};
use crate::modules::session::schema::{SessionSummary, build_session_url};

const REFRESH_INTERVAL: TimeDelta = TimeDelta::hours(1);

pub(super) fn render_calendar(
    config: &Config,
    sessions: &[SessionSummary],
    language: Language,
    now: DateTime<Utc>,
) -> String {
    let mut calendar = Calendar::new();
    calendar
        .name(language.select("はねわ", "Hanewa"))
        .ttl(&REFRESH_INTERVAL);
    for session in sessions {
        let Some((status, label)) = describe_attendance(session, language) else {
            continue;
        };
        let url = build_session_url(config, session.id);
        // A stable UID makes a calendar client update the event instead of adding another.
        let event = Event::with_uid(&session.id.to_string())
            .timestamp(now)
            .starts(session.schedule.starts_at)
            .ends(session.schedule.ends_at)
            .summary(&flatten_lines(&format!("[{label}] {}", session.club_name)))
            .location(&flatten_lines(&session.venue))
            .description(&url)
            .url(&url)
            .status(status)
            .done();
        calendar.push(event);
    }
    calendar.to_string()
}

/// Returns `None` for a session that the user does not go to.
fn describe_attendance(
    session: &SessionSummary,
    language: Language,
) -> Option<(EventStatus, &'static str)> {
    use EventStatus::{Cancelled, Confirmed, Tentative};
    let (status, japanese, english) =
        match (session.status, session.my_reply.map(|reply| reply.state)) {
            (_, Some(ReplyState::Absent | ReplyState::Rejected)) => return None,
            (SessionStatus::Cancelled, _) => (Cancelled, "中止", "Cancelled"),
            (_, Some(ReplyState::Attending)) => (Confirmed, "参加", "Attending"),
            (SessionStatus::Closed, _) => return None,
            (_, Some(ReplyState::Undecided)) => (Tentative, "未定", "Undecided"),
            (_, Some(ReplyState::Waitlisted)) => (Tentative, "キャンセル待ち", "Waitlisted"),
            (_, Some(ReplyState::PendingVisitor)) => (Tentative, "承認待ち", "Awaiting approval"),
            (_, None) => (Tentative, "未回答", "Not replied"),
        };
    Some((status, language.select(japanese, english)))
}

/// iCalendar has no escape for a carriage return, which some clients read as the end of a property.
fn flatten_lines(text: &str) -> String {
    text.replace(['\r', '\n'], " ")
}
