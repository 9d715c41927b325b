use std::time::Duration;

use axum_test::{TestWebSocket, WsMessage};
use serde_json::{Value, json};
use uuid::Uuid;

use super::TestUser;

/// Only ends a test that would otherwise hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct TestSocket(TestWebSocket);

impl TestUser {
    /// Connects and sends the token. The first event is `ready` if the user has access.
    pub async fn open_socket(&self, session_id: Uuid) -> TestSocket {
        let path = format!("/api/v1/sessions/{session_id}/live");
        let mut socket = self
            .app
            .server
            .get_websocket(&path)
            .await
            .into_websocket()
            .await;
        socket.send_json(&json!({ "token": self.token })).await;
        TestSocket(socket)
    }
}

impl TestSocket {
    /// The next event's `type`, or `closed CODE`.
    pub async fn receive_event(&mut self) -> String {
        match tokio::time::timeout(RECEIVE_TIMEOUT, self.0.receive_message())
            .await
            .unwrap()
        {
            WsMessage::Close(frame) => format!("closed {}", frame.unwrap().code),
            message => {
                let event: Value = serde_json::from_slice(&message.into_data()).unwrap();
                event["type"].as_str().unwrap().to_owned()
            }
        }
    }
}
