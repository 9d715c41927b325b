use async_trait::async_trait;
use serde::Serialize;
use uuid::Uuid;

#[derive(Clone, Debug, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub push_token: String,
    #[serde(rename = "type")]
    pub notification_type: String,
    pub title: String,
    pub body: String,
    pub club_id: Uuid,
    /// The session that a tap opens.
    pub session_id: Option<Uuid>,
}

#[derive(Debug, thiserror::Error)]
pub enum PushError {
    /// The app was uninstalled, so the token will never work again.
    #[error("the push token is no longer registered")]
    Unregistered,
    #[error(transparent)]
    Failed(#[from] anyhow::Error),
}

#[async_trait]
pub trait PushSender: Send + Sync {
    async fn send(&self, message: PushMessage) -> Result<(), PushError>;
}
