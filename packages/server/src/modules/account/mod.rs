//! The signed-in user's own profile and preferences.

pub mod router;
pub mod schema;
pub mod service;
