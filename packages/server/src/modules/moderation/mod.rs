//! Reports of public listings, blocks in both directions, and the operator's tools.

pub mod block;
pub mod report;
pub mod router;
pub mod schema;
