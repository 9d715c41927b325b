//! Visitors' applications to the sessions of public clubs. An application is the visitor's reply.

pub mod review;
pub mod router;
pub mod schema;
pub mod service;
