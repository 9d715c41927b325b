//! Session fees: who has paid, how, and how much.

pub mod router;
pub mod service;
