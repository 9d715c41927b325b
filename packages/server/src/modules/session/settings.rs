//! What an organiser chooses for a session, apart from its date. Templates store the same.

use std::ops::RangeInclusive;

use chrono::{Datelike, NaiveDate};
use chrono_tz::Tz;
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::openapi::{RefOr, Schema};
use utoipa::{PartialSchema, ToSchema};

use crate::club_time::{LocalTime, Schedule, convert_to_instant};
use crate::error::{AppError, AppResult};
use crate::text::Text;

const SUPPORTED_YEARS: RangeInclusive<i32> = 2000..=2100;
const TARGET_POINTS: [i32; 3] = [11, 15, 21];

/// The settings of a session or a template.
// Templates store it as JSON, so a field is never renamed, and a new one needs a default.
#[derive(Clone, Debug, Serialize, Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct SessionSettings {
    pub start_time: LocalTime,
    #[garde(custom(|end_time: &LocalTime, _| validate_end_time(self.start_time, *end_time)))]
    pub end_time: LocalTime,
    #[garde(length(chars, min = 1, max = 100))]
    #[schema(value_type = String, min_length = 1, max_length = 100)]
    pub venue: Text,
    #[garde(range(min = 1, max = 10))]
    #[schema(minimum = 1, maximum = 10)]
    pub court_count: i32,
    /// Null for no limit.
    #[garde(range(min = 4, max = 200))]
    #[schema(required, minimum = 4, maximum = 200)]
    pub capacity: Option<i32>,
    #[serde(default)]
    #[garde(range(min = 0, max = 100_000))]
    #[schema(required, minimum = 0, maximum = 100_000)]
    pub fee: i32,
    /// Null when visitors pay `fee`.
    #[garde(range(min = 0, max = 100_000))]
    #[schema(required, minimum = 0, maximum = 100_000)]
    pub visitor_fee: Option<i32>,
    #[serde(default)]
    #[garde(length(chars, max = 1000))]
    #[schema(required, value_type = String, max_length = 1000)]
    pub notes: Text,
    /// 11, 15 or 21.
    #[serde(default = "get_default_target_points")]
    #[garde(custom(validate_target_points))]
    #[schema(required)]
    pub target_points: i32,
    #[serde(default = "get_default_has_deuce")]
    #[schema(required)]
    pub has_deuce: bool,
}

/// The derived schema describes a response, which has every field. This one describes a request,
/// which may omit the fields that have a default.
pub fn build_settings_request_schema() -> RefOr<Schema> {
    let mut schema = SessionSettings::schema();
    if let RefOr::T(Schema::Object(object)) = &mut schema {
        object.required = ["startTime", "endTime", "venue", "courtCount"]
            .map(String::from)
            .into();
    }
    schema
}

pub(super) fn get_default_target_points() -> i32 {
    21
}

pub(super) fn get_default_has_deuce() -> bool {
    true
}

impl SessionSettings {
    pub fn create_schedule(&self, date: NaiveDate, time_zone: Tz) -> AppResult<Schedule> {
        validate_date("date", date)?;
        let convert_time = |field, time: LocalTime| {
            convert_to_instant(date, time.0, time_zone).ok_or_else(|| {
                let message = format!("{field} {} does not exist on {date} in {time_zone}", time.0);
                AppError::invalid_field(field, "nonexistent_time", message)
            })
        };
        Ok(Schedule::new(
            convert_time("startTime", self.start_time)?,
            convert_time("endTime", self.end_time)?,
            time_zone,
        ))
    }
}

pub fn validate_date(field: &str, date: NaiveDate) -> AppResult<()> {
    if !SUPPORTED_YEARS.contains(&date.year()) {
        let message = format!("the year of {field} must be in {SUPPORTED_YEARS:?}");
        return Err(AppError::invalid_field(field, "invalid", message));
    }
    Ok(())
}

fn validate_end_time(start_time: LocalTime, end_time: LocalTime) -> garde::Result {
    if end_time <= start_time {
        return Err(garde::Error::new("not_after_start"));
    }
    Ok(())
}

fn validate_target_points(target_points: &i32, _: &()) -> garde::Result {
    if !TARGET_POINTS.contains(target_points) {
        return Err(garde::Error::new(format!(
            "must be one of {TARGET_POINTS:?}"
        )));
    }
    Ok(())
}
