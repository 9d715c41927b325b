//! The text of notifications, which the inbox, pushes and emails share.

use chrono::{DateTime, Utc};

use super::content::NotificationContent;
use crate::club_time::{format_date, parse_time_zone};
use crate::enums::Language;
use crate::error::AppResult;
use crate::text::format_yen;

/// The club and session that a notification is about.
pub struct NotificationContext<'a> {
    pub club_name: &'a str,
    pub time_zone: &'a str,
    pub starts_at: Option<DateTime<Utc>>,
    pub venue: Option<&'a str>,
}

pub fn format_title(content: &NotificationContent, language: Language) -> String {
    use NotificationContent as Content;
    let select = |japanese: &str, english: &str| language.select(japanese, english).to_owned();
    match content {
        Content::Promotion => select(
            "くり上げで参加が決まりました",
            "A place opened up: you're in",
        ),
        Content::MemberPromoted { name } => select(
            &format!("{name}さんがくり上がりました。ご本人に伝えてください"),
            &format!("{name} moved up from the waitlist. Please let them know"),
        ),
        Content::SessionCreated { count: 1 } => select("練習が追加されました", "New session"),
        Content::SessionCreated { count } => select(
            &format!("練習が{count}件追加されました"),
            &format!("{count} new sessions"),
        ),
        Content::SessionChanged => select(
            "練習の日時・場所が変わりました",
            "The time or venue has changed",
        ),
        Content::SessionCancelled => select("練習が中止になりました", "Session cancelled"),
        Content::EveningBefore => select("練習日が近づいています", "Your session is coming up"),
        Content::MorningOf => select("今日は練習です", "You have a session today"),
        Content::Nudge => select("出欠がまだ未回答です", "Are you coming? Please reply"),
        Content::PaymentReminder { amount } => {
            let amount = format_yen(*amount);
            select(
                &format!("{amount}のお支払いをお願いします"),
                &format!("You have {amount} to pay"),
            )
        }
        Content::ApplicationReceived { name } => select(
            &format!("{name}さんからビジター申請が届きました"),
            &format!("{name} applied to visit"),
        ),
        Content::ApplicationApproved => {
            select("ビジター参加が承認されました", "Your visit is approved")
        }
        Content::ApplicationWaitlisted => select(
            "承認されました。満員のためキャンセル待ちです",
            "Approved: you're on the waitlist",
        ),
        Content::ApplicationRejected => select(
            "ビジター申請は見送りになりました",
            "Your application was declined",
        ),
        Content::ClaimRequested { name } => select(
            &format!("{name}さんが名簿の記録の引き継ぎを申請しました"),
            &format!("{name} says they are already on the roster"),
        ),
        Content::ClaimApproved => select(
            "これまでの記録を引き継ぎました",
            "Your record is now linked to your account",
        ),
    }
}

/// Formats `context` as `Sunday Shuttle · Sun, Jan 10 at 19:00`, with the venue on a second line.
pub fn format_body(context: &NotificationContext, language: Language) -> AppResult<String> {
    let mut body = context.club_name.to_owned();
    if let Some(starts_at) = context.starts_at {
        let start = starts_at.with_timezone(&parse_time_zone(context.time_zone)?);
        let date = format_date(start.date_naive(), language);
        let time = start.format(language.select("%-H:%M", "at %-H:%M"));
        body = format!("{body} · {date} {time}");
    }
    if let Some(venue) = context.venue.filter(|venue| !venue.is_empty()) {
        body = format!("{body}\n{venue}");
    }
    Ok(body)
}

pub fn format_email_footer(language: Language) -> &'static str {
    language.select(
        "このメールは、はねわアプリの「マイページ > 設定 > 通知」で停止できます。",
        "To stop these emails, open Profile > Settings > Notifications in the Hanewa app.",
    )
}
