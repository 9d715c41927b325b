//! In-memory implementations of the server's adapters.

use std::collections::VecDeque;
use std::sync::atomic::{AtomicBool, AtomicI64, Ordering};
use std::sync::{Arc, Mutex, PoisonError};

use async_trait::async_trait;
use chrono::{DateTime, TimeDelta, Utc};
use hanewa_server::adapters::Adapters;
use hanewa_server::adapters::clock::{Clock, SystemClock};
use hanewa_server::adapters::entitlement::{Entitlement, EntitlementVerifier};
use hanewa_server::adapters::mailer::{Email, Mailer};
use hanewa_server::adapters::push::{PushError, PushMessage, PushSender};
use serde::Deserialize;

const MAX_RECORDED_COUNT: usize = 5000;
/// A push token that [`FakePushSender`] reports as unregistered.
pub const UNREGISTERED_PUSH_TOKEN: &str = "unregistered";

#[derive(Clone, Default)]
pub struct Fakes {
    pub clock: Arc<FakeClock>,
    pub mailer: Arc<FakeMailer>,
    pub push_sender: Arc<FakePushSender>,
}

impl Fakes {
    pub fn create_adapters(&self) -> Adapters {
        Adapters {
            clock: self.clock.clone(),
            mailer: self.mailer.clone(),
            push_sender: Some(self.push_sender.clone()),
            entitlement_verifier: Some(Arc::new(FakeEntitlementVerifier)),
        }
    }
}

/// A running clock that can be moved. It starts at the system's time.
#[derive(Default)]
pub struct FakeClock {
    offset_ms: AtomicI64,
}

impl FakeClock {
    pub fn set(&self, time: DateTime<Utc>) {
        let offset_ms = time.timestamp_millis() - SystemClock.now().timestamp_millis() + 1;
        self.offset_ms.store(offset_ms, Ordering::Relaxed);
    }

    pub fn reset(&self) {
        self.offset_ms.store(0, Ordering::Relaxed);
    }

    pub fn advance(&self, duration: TimeDelta) {
        self.offset_ms
            .fetch_add(duration.num_milliseconds(), Ordering::Relaxed);
    }
}

impl Clock for FakeClock {
    fn now(&self) -> DateTime<Utc> {
        SystemClock.now() + TimeDelta::milliseconds(self.offset_ms.load(Ordering::Relaxed))
    }
}

/// Keeps the latest messages, or refuses them while it is set to fail.
pub struct Recorder<T> {
    messages: Mutex<VecDeque<T>>,
    is_failing: AtomicBool,
}

pub type FakeMailer = Recorder<Email>;
pub type FakePushSender = Recorder<PushMessage>;

impl<T> Default for Recorder<T> {
    fn default() -> Self {
        Self {
            messages: Mutex::default(),
            is_failing: AtomicBool::default(),
        }
    }
}

impl<T: Clone> Recorder<T> {
    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }

    /// The recorded messages that match `predicate`, oldest first.
    pub fn find_messages(&self, predicate: impl Fn(&T) -> bool) -> Vec<T> {
        let messages = self.messages.lock().unwrap_or_else(PoisonError::into_inner);
        messages
            .iter()
            .filter(|message| predicate(message))
            .cloned()
            .collect()
    }

    fn record(&self, message: T) -> anyhow::Result<()> {
        anyhow::ensure!(
            !self.is_failing.load(Ordering::Relaxed),
            "the fake is set to fail"
        );
        let mut messages = self.messages.lock().unwrap_or_else(PoisonError::into_inner);
        if messages.len() == MAX_RECORDED_COUNT {
            messages.pop_front();
        }
        messages.push_back(message);
        Ok(())
    }
}

impl FakeMailer {
    /// The latest 8-digit code that was sent to `address`.
    pub fn find_code(&self, address: &str) -> Option<String> {
        let emails = self.find_messages(|email| email.to.eq_ignore_ascii_case(address.trim()));
        let mut words = emails
            .iter()
            .rev()
            .flat_map(|email| email.body.split_whitespace());
        words
            .find(|word| word.len() == 8 && word.bytes().all(|byte| byte.is_ascii_digit()))
            .map(str::to_owned)
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, email: Email) -> anyhow::Result<()> {
        tracing::debug!(
            to = email.to,
            subject = email.subject,
            body = email.body,
            "email"
        );
        self.record(email)
    }
}

#[async_trait]
impl PushSender for FakePushSender {
    async fn send(&self, message: PushMessage) -> Result<(), PushError> {
        if message.push_token == UNREGISTERED_PUSH_TOKEN {
            return Err(PushError::Unregistered);
        }
        Ok(self.record(message)?)
    }
}

/// Accepts the receipts of the app's fake store: `{"subscriptionId", "expiresAt"}` as JSON text.
struct FakeEntitlementVerifier;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct FakeReceipt {
    subscription_id: uuid::Uuid,
    expires_at: DateTime<Utc>,
}

#[async_trait]
impl EntitlementVerifier for FakeEntitlementVerifier {
    async fn verify_receipt(&self, receipt: &str) -> anyhow::Result<Option<Entitlement>> {
        Ok(serde_json::from_str::<FakeReceipt>(receipt)
            .ok()
            .map(|receipt| Entitlement {
                subscription_id: receipt.subscription_id.to_string(),
                expires_at: receipt.expires_at,
            }))
    }
}
