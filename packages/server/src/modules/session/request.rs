//! Request bodies. Each resolves to `SessionSettings`, which declares the limits.

use chrono::NaiveDate;
use garde::Validate;
use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

use super::settings::{SessionSettings, get_default_has_deuce, get_default_target_points};
use crate::club_time::LocalTime;
use crate::text::Text;

/// Dates and times are club-local. The limits are those of `SessionSettings`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct CreateSessionRequest {
    pub date: NaiveDate,
    /// Further dates that each get a session with the same settings.
    #[serde(default)]
    #[garde(length(max = 59))]
    #[schema(max_items = 59)]
    pub additional_dates: Vec<NaiveDate>,
    pub start_time: LocalTime,
    pub end_time: LocalTime,
    #[schema(value_type = String, min_length = 1, max_length = 100)]
    pub venue: Text,
    #[schema(minimum = 1, maximum = 10)]
    pub court_count: i32,
    #[schema(minimum = 4, maximum = 200)]
    pub capacity: Option<i32>,
    /// 0 by default.
    #[schema(minimum = 0, maximum = 100_000)]
    pub fee: Option<i32>,
    #[schema(minimum = 0, maximum = 100_000)]
    pub visitor_fee: Option<i32>,
    #[schema(value_type = Option<String>, max_length = 1000)]
    pub notes: Option<Text>,
    /// 21 by default.
    pub target_points: Option<i32>,
    /// True by default.
    pub has_deuce: Option<bool>,
}

impl CreateSessionRequest {
    /// The distinct dates in ascending order, and the settings that they share.
    pub fn into_parts(self) -> (Vec<NaiveDate>, SessionSettings) {
        let mut dates = self.additional_dates;
        dates.push(self.date);
        dates.sort_unstable();
        dates.dedup();
        let settings = SessionSettings {
            start_time: self.start_time,
            end_time: self.end_time,
            venue: self.venue,
            court_count: self.court_count,
            capacity: self.capacity,
            fee: self.fee.unwrap_or_default(),
            visitor_fee: self.visitor_fee,
            notes: self.notes.unwrap_or_default(),
            target_points: self.target_points.unwrap_or_else(get_default_target_points),
            has_deuce: self.has_deuce.unwrap_or_else(get_default_has_deuce),
        };
        (dates, settings)
    }
}

/// An absent field keeps its value; null clears `capacity` or `visitorFee`.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateSessionRequest {
    pub date: Option<NaiveDate>,
    pub start_time: Option<LocalTime>,
    pub end_time: Option<LocalTime>,
    #[schema(value_type = Option<String>)]
    pub venue: Option<Text>,
    pub court_count: Option<i32>,
    #[serde(default, with = "serde_with::rust::double_option")]
    #[schema(value_type = Option<i32>)]
    pub capacity: Option<Option<i32>>,
    pub fee: Option<i32>,
    #[serde(default, with = "serde_with::rust::double_option")]
    #[schema(value_type = Option<i32>)]
    pub visitor_fee: Option<Option<i32>>,
    #[schema(value_type = Option<String>)]
    pub notes: Option<Text>,
    pub target_points: Option<i32>,
    pub has_deuce: Option<bool>,
}

impl UpdateSessionRequest {
    pub fn apply_to(self, current: SessionSettings) -> SessionSettings {
        SessionSettings {
            start_time: self.start_time.unwrap_or(current.start_time),
            end_time: self.end_time.unwrap_or(current.end_time),
            venue: self.venue.unwrap_or(current.venue),
            court_count: self.court_count.unwrap_or(current.court_count),
            capacity: self.capacity.unwrap_or(current.capacity),
            fee: self.fee.unwrap_or(current.fee),
            visitor_fee: self.visitor_fee.unwrap_or(current.visitor_fee),
            notes: self.notes.unwrap_or(current.notes),
            target_points: self.target_points.unwrap_or(current.target_points),
            has_deuce: self.has_deuce.unwrap_or(current.has_deuce),
        }
    }
}

/// Club-local dates, both included, at most 62 days apart.
#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct CalendarRange {
    pub from: NaiveDate,
    pub to: NaiveDate,
}
