//! Session fees, what people owe across sessions and dues, and reminders to pay.

mod arrears;
mod debt_schema;
mod ledger;
mod reminder;
pub mod router;
mod schema;
pub mod service;
mod settings;
