mod arrears;
mod billing;
mod edits;
pub mod helpers;
mod queued_writes;
mod reminders;
mod session_fees;
