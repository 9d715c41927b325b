use std::time::Duration;

use axum_test::{TestWebSocket, WsMessage};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{TestApp, TestUser};

/// Only ends a test that would otherwise hang.
const RECEIVE_TIMEOUT: Duration = Duration::from_secs(30);

pub struct TestSocket(TestWebSocket);

impl TestApp {
    /// Connects without sending a token.
    pub async fn connect_socket(&self, session_id: Uuid) -> TestSocket {
        let path = format!("/api/v1/sessions/{session_id}/live");
        TestSocket(
            self.server
                .get_websocket(&path)
                .await
                .into_websocket()
                .await,
        )
    }
}

impl TestUser {
    /// Connects and sends the token. The first event is `ready` if the user has access.
    pub async fn open_socket(&self, session_id: Uuid) -> TestSocket {
        let mut socket = self.app.connect_socket(session_id).await;
        socket.send_token(&self.token).await;
        socket
    }
}

impl TestSocket {
    pub async fn send_token(&mut self, token: &str) {
        self.0.send_json(&json!({ "token": token })).await;
    }

    pub async fn send_message(&mut self, message: WsMessage) {
        self.0.send_message(message).await;
    }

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
