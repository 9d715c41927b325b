use async_trait::async_trait;
use chrono::{DateTime, Utc};

/// A subscription, as its store reports it.
#[derive(Clone, Debug)]
pub struct Entitlement {
    /// The store's id of the subscription, which stays the same across renewals.
    pub subscription_id: String,
    pub expires_at: DateTime<Utc>,
}

#[async_trait]
pub trait EntitlementVerifier: Send + Sync {
    /// Returns `None` when the store does not recognise `receipt`.
    async fn verify_receipt(&self, receipt: &str) -> anyhow::Result<Option<Entitlement>>;
}
