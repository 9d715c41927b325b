//! The WebSocket that tells a session's screens what to refetch.

pub mod router;
mod socket;
