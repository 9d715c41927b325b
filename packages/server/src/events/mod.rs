//! Change events for open sockets. Publish after the commit. An event carries only a kind and an
//! id, and clients refetch through authorised routes, so a socket cannot leak data.

pub mod relay;

use std::collections::HashMap;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};

use serde::{Deserialize, Serialize};
use tokio::sync::broadcast;
use tokio::sync::broadcast::error::RecvError;
use uuid::Uuid;

const TOPIC_CAPACITY: usize = 16;
const RELAY_CAPACITY: usize = 4096;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub enum Topic {
    Session(Uuid),
    Club(Uuid),
    User(Uuid),
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub enum EventKind {
    /// The session's details or status.
    Session,
    Replies,
    /// Rounds, line-ups, availability or scores.
    Board,
    Payments,
    /// Anything may have changed, the subscriber's access included.
    Resync,
}

type Channels = Arc<Mutex<HashMap<Topic, broadcast::Sender<EventKind>>>>;

pub struct EventHub {
    channels: Channels,
    /// This instance's events, on their way to the other instances.
    outgoing: broadcast::Sender<(Topic, EventKind)>,
}

pub struct Subscription {
    receiver: broadcast::Receiver<EventKind>,
    /// Fields drop in order, so the guard no longer counts this subscription's receiver.
    _guard: TopicGuard,
}

/// Removes its topic's channel when no subscriber is left.
struct TopicGuard {
    topic: Topic,
    channels: Channels,
}

impl Default for EventHub {
    fn default() -> Self {
        Self {
            channels: Channels::default(),
            outgoing: broadcast::Sender::new(RELAY_CAPACITY),
        }
    }
}

impl EventHub {
    pub fn publish(&self, session_id: Uuid, kind: EventKind) {
        self.publish_to_topic(Topic::Session(session_id), kind);
    }

    /// Makes every socket on the club's sessions check its access again and refetch: after a
    /// removal, a merge, a change of `hideRatings` or the club's deletion.
    pub fn publish_club_change(&self, club_id: Uuid) {
        self.publish_to_topic(Topic::Club(club_id), EventKind::Resync);
    }

    /// Makes the user's sockets check their access again: after a sign-out or account deletion.
    pub fn publish_user_change(&self, user_id: Uuid) {
        self.publish_to_topic(Topic::User(user_id), EventKind::Resync);
    }

    pub fn subscribe(&self, topic: Topic) -> Subscription {
        let receiver = lock_channels(&self.channels)
            .entry(topic)
            .or_insert_with(|| broadcast::Sender::new(TOPIC_CAPACITY))
            .subscribe();
        let channels = self.channels.clone();
        Subscription {
            receiver,
            _guard: TopicGuard { topic, channels },
        }
    }

    fn publish_to_topic(&self, topic: Topic, kind: EventKind) {
        self.deliver_locally(topic, kind);
        send_to_subscribers(&self.outgoing, (topic, kind));
    }

    fn deliver_locally(&self, topic: Topic, kind: EventKind) {
        if let Some(sender) = lock_channels(&self.channels).get(&topic) {
            send_to_subscribers(sender, kind);
        }
    }

    fn resync_all_sessions(&self) {
        for (topic, sender) in lock_channels(&self.channels).iter() {
            if matches!(topic, Topic::Session(_)) {
                send_to_subscribers(sender, EventKind::Resync);
            }
        }
    }
}

impl Subscription {
    /// The next event; `Resync` when the subscriber was too slow and missed some.
    pub async fn receive(&mut self) -> EventKind {
        match self.receiver.recv().await {
            Ok(kind) => kind,
            // The channel stays in the map while it has a subscriber, so it is never closed.
            Err(RecvError::Lagged(_) | RecvError::Closed) => EventKind::Resync,
        }
    }
}

impl Drop for TopicGuard {
    fn drop(&mut self) {
        let mut channels = lock_channels(&self.channels);
        if channels
            .get(&self.topic)
            .is_some_and(|sender| sender.receiver_count() == 0)
        {
            channels.remove(&self.topic);
        }
    }
}

#[expect(
    clippy::unused_result_ok,
    reason = "`send` fails only when nobody is subscribed"
)]
fn send_to_subscribers<T>(sender: &broadcast::Sender<T>, event: T) {
    sender.send(event).ok();
}

fn lock_channels(
    channels: &Channels,
) -> MutexGuard<'_, HashMap<Topic, broadcast::Sender<EventKind>>> {
    channels.lock().unwrap_or_else(PoisonError::into_inner)
}
