//! The functions behind the operator's subcommands.

pub use crate::modules::billing::service::grant_pro;
pub use crate::modules::moderation::report::{ListingReport, list_reports, set_club_unlisted};
pub use crate::modules::moderation::schema::ReportReason;
