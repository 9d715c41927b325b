//! The range of dates that a report or an export covers.

use std::ops::RangeInclusive;

use chrono::{DateTime, Datelike, NaiveDate, NaiveTime, TimeDelta, Utc};
use chrono_tz::Tz;
use serde::Deserialize;
use utoipa::IntoParams;

use crate::club_time::convert_to_instant;
use crate::error::{AppError, AppResult};

const SUPPORTED_YEARS: RangeInclusive<i32> = 1970..=9999;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PeriodQuery {
    /// The first club-local date; absent means no lower bound.
    from: Option<NaiveDate>,
    /// The last club-local date, inclusive; absent means no upper bound.
    to: Option<NaiveDate>,
}

/// The instants from `start` up to but excluding `end`.
#[derive(Clone, Copy)]
pub struct Period {
    pub start: DateTime<Utc>,
    pub end: DateTime<Utc>,
}

impl PeriodQuery {
    pub fn resolve(&self, time_zone: Tz) -> AppResult<Period> {
        let start = match self.from {
            Some(date) => find_start_of_day(validate_year("from", date)?, time_zone),
            None => DateTime::UNIX_EPOCH,
        };
        let end = match self.to {
            Some(date) => {
                find_start_of_day(validate_year("to", date)? + TimeDelta::days(1), time_zone)
            }
            None => DateTime::<Utc>::MAX_UTC,
        };
        if end <= start {
            return Err(AppError::invalid_field(
                "to",
                "too_small",
                "to is before from",
            ));
        }
        Ok(Period { start, end })
    }
}

fn validate_year(field: &str, date: NaiveDate) -> AppResult<NaiveDate> {
    if !SUPPORTED_YEARS.contains(&date.year()) {
        let message = format!("the year of {field} is outside {SUPPORTED_YEARS:?}");
        return Err(AppError::invalid_field(field, "invalid", message));
    }
    Ok(date)
}

/// Midnight, or the first hour that exists where a daylight-saving change skips midnight.
fn find_start_of_day(date: NaiveDate, time_zone: Tz) -> DateTime<Utc> {
    (0..24)
        .map(|hour| NaiveTime::MIN + TimeDelta::hours(hour))
        .find_map(|time| convert_to_instant(date, time, time_zone))
        .unwrap_or_else(|| date.and_time(NaiveTime::MIN).and_utc())
}
