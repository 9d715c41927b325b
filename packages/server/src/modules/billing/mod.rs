//! The PRO entitlement, and the club that a subscriber applies it to.

pub mod pro_club;
pub mod router;
pub mod schema;
pub mod service;
