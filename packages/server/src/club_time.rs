//! Dates and times in a club's time zone.

use anyhow::Context;
use chrono::{DateTime, Datelike, NaiveDate, NaiveTime, TimeZone, Utc, Weekday};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::enums::Language;
use crate::error::AppResult;

const TIME_FORMAT: &str = "%H:%M";

/// A club-local time of day, as `HH:MM`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, pattern = "^([01][0-9]|2[0-3]):[0-5][0-9]$")]
pub struct LocalTime(pub NaiveTime);

impl TryFrom<String> for LocalTime {
    type Error = chrono::ParseError;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        NaiveTime::parse_from_str(&value, TIME_FORMAT).map(Self)
    }
}

impl From<LocalTime> for String {
    fn from(time: LocalTime) -> Self {
        time.0.format(TIME_FORMAT).to_string()
    }
}

/// When a session takes place: club-local values, with the instants beside them.
#[derive(Clone, Copy, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Schedule {
    pub date: NaiveDate,
    pub start_time: LocalTime,
    pub end_time: LocalTime,
    pub starts_at: DateTime<Utc>,
    pub ends_at: DateTime<Utc>,
}

impl Schedule {
    pub fn new(starts_at: DateTime<Utc>, ends_at: DateTime<Utc>, time_zone: Tz) -> Self {
        let local_start = starts_at.with_timezone(&time_zone);
        Self {
            date: local_start.date_naive(),
            start_time: LocalTime(local_start.time()),
            end_time: LocalTime(ends_at.with_timezone(&time_zone).time()),
            starts_at,
            ends_at,
        }
    }
}

/// Parses the IANA name stored in `clubs.time_zone`.
pub fn parse_time_zone(name: &str) -> AppResult<Tz> {
    Ok(name
        .parse::<Tz>()
        .with_context(|| format!("unknown stored time zone {name:?}"))?)
}

/// Returns `None` for a local time that a daylight-saving change skips.
pub fn convert_to_instant(
    date: NaiveDate,
    time: NaiveTime,
    time_zone: Tz,
) -> Option<DateTime<Utc>> {
    time_zone
        .from_local_datetime(&date.and_time(time))
        .earliest()
        .map(|local| local.to_utc())
}

/// Formats `date` as `1月10日（日）` or `Sun, Jan 10`.
pub fn format_date(date: NaiveDate, language: Language) -> String {
    match language {
        Language::Ja => {
            let weekday = match date.weekday() {
                Weekday::Mon => '月',
                Weekday::Tue => '火',
                Weekday::Wed => '水',
                Weekday::Thu => '木',
                Weekday::Fri => '金',
                Weekday::Sat => '土',
                Weekday::Sun => '日',
            };
            format!("{}月{}日（{weekday}）", date.month(), date.day())
        }
        Language::En => date.format("%a, %b %-d").to_string(),
    }
}
