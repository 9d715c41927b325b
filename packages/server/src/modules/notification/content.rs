use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// What a notification says. It is stored as JSON, so a variant or a field is never renamed.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "camelCase")]
pub enum NotificationContent {
    /// The recipient moved from the waitlist to attending.
    Promotion,
    /// For organisers: a member without the app was promoted, and has to be told.
    MemberPromoted {
        name: String,
    },
    /// `count` sessions were created together; the notification points to the first.
    SessionCreated {
        count: usize,
    },
    SessionChanged,
    SessionCancelled,
    EveningBefore,
    MorningOf,
    Nudge,
    PaymentReminder {
        amount: i64,
    },
    /// For organisers.
    ApplicationReceived {
        name: String,
    },
    ApplicationApproved,
    /// Approved, but the session is full.
    ApplicationWaitlisted,
    ApplicationRejected,
    /// For organisers: a new member says that they are a name-only entry.
    ClaimRequested {
        name: String,
    },
    ClaimApproved,
}

impl NotificationContent {
    /// Whether it goes to many users at once, and so must not delay the others.
    pub(super) fn is_bulk(&self) -> bool {
        matches!(
            self,
            Self::SessionCreated { .. }
                | Self::EveningBefore
                | Self::MorningOf
                | Self::Nudge
                | Self::PaymentReminder { .. }
        )
    }

    /// Whether it is pointless once its session has started or been cancelled.
    pub(super) fn is_reminder(&self) -> bool {
        matches!(self, Self::EveningBefore | Self::MorningOf | Self::Nudge)
    }
}
