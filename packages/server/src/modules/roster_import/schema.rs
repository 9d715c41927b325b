use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::parser::SkippedRow;
use crate::enums::Gender;
use crate::modules::membership::schema::NewMember;

pub const MAX_ROW_COUNT: usize = 500;

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct RosterPreviewRequest {
    /// Cells copied from a spreadsheet, or a list copied from a chat.
    pub text: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterPreview {
    pub rows: Vec<RosterPreviewRow>,
    pub skipped_rows: Vec<SkippedRow>,
    /// The table has no name header and several text columns, of which one was read.
    pub has_ignored_columns: bool,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterPreviewRow {
    /// The 1-based line of the pasted text.
    pub row_number: usize,
    pub display_name: String,
    pub gender: Gender,
    /// The gender cell's text, when it could not be read.
    #[schema(required)]
    pub unknown_gender: Option<String>,
    /// A current member has this name.
    pub is_on_roster: bool,
    /// The earlier row that has this name.
    #[schema(required)]
    pub duplicate_of_row: Option<usize>,
}

#[derive(Deserialize, Validate, ToSchema)]
pub struct RosterImportRequest {
    #[garde(length(min = 1, max = MAX_ROW_COUNT), dive)]
    #[schema(min_items = 1, max_items = 500)]
    pub members: Vec<NewMember>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RosterImport {
    pub added_count: usize,
}
