//! CSV files of the roster, attendance and fees: a PRO organiser tool.

mod csv_file;
mod labels;
pub mod router;
mod service;
