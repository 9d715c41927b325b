use chrono::{DateTime, Datelike, Days, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A calendar month, as `YYYY-MM`.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String, pattern = "^[0-9]{4}-(0[1-9]|1[0-2])$")]
pub struct YearMonth(NaiveDate);

#[derive(Debug, thiserror::Error)]
#[error("month {0:?} is not in the format YYYY-MM")]
pub struct MonthFormatError(String);

impl YearMonth {
    pub fn from_date(date: NaiveDate) -> Self {
        Self(date - Days::new(date.day0().into()))
    }

    pub fn from_instant(instant: DateTime<Utc>, time_zone: Tz) -> Self {
        Self::from_date(instant.with_timezone(&time_zone).date_naive())
    }

    pub fn get_first_day(self) -> NaiveDate {
        self.0
    }
}

impl TryFrom<String> for YearMonth {
    type Error = MonthFormatError;

    fn try_from(value: String) -> Result<Self, Self::Error> {
        // chrono also parses signed years, some of which PostgreSQL cannot store.
        match NaiveDate::parse_from_str(&format!("{value}-01"), "%Y-%m-%d") {
            Ok(date) if (1000..=9999).contains(&date.year()) => Ok(Self(date)),
            _ => Err(MonthFormatError(value)),
        }
    }
}

impl From<YearMonth> for String {
    fn from(month: YearMonth) -> Self {
        month.0.format("%Y-%m").to_string()
    }
}
