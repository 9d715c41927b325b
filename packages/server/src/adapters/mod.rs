//! The server's interfaces to the outside. Each binary hands in its own implementations.

pub mod clock;
pub mod entitlement;
pub mod mailer;
pub mod push;
pub mod smtp;

use std::sync::Arc;

pub struct Adapters {
    pub clock: Arc<dyn clock::Clock>,
    pub mailer: Arc<dyn mailer::Mailer>,
    /// Without one, notifications go by email.
    pub push_sender: Option<Arc<dyn push::PushSender>>,
    /// Without one, receipts are refused.
    pub entitlement_verifier: Option<Arc<dyn entitlement::EntitlementVerifier>>,
}
