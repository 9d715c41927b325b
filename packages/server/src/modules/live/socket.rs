use std::convert::Infallible;
use std::time::Duration;

use axum::extract::ws::{CloseFrame, Message, WebSocket, close_code};
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use serde_json::json;
use tokio::time::{Instant, interval_at, timeout};
use uuid::Uuid;

use crate::enums::MemberRole;
use crate::error::AppError;
use crate::events::{EventKind, Topic};
use crate::extractors::SessionViewer;
use crate::state::AppState;
use crate::token::TokenHash;

const AUTHENTICATION_TIMEOUT: Duration = Duration::from_secs(5);
const SEND_TIMEOUT: Duration = Duration::from_secs(10);
/// Keeps proxies from closing an idle socket, and finds phones that have lost their signal.
const PING_INTERVAL: Duration = Duration::from_secs(30);

#[derive(Deserialize)]
struct Credentials {
    token: String,
}

/// Why a socket ends, as its close code.
struct CloseCode(u16);

impl CloseCode {
    /// Also for a token that arrives late: after a refusal, the app would delay its reconnect.
    const DISCONNECTED: Self = Self(close_code::AWAY);
    const UNAUTHORIZED: Self = Self(4401);
    const FORBIDDEN: Self = Self(4403);
}

impl From<AppError> for CloseCode {
    fn from(error: AppError) -> Self {
        match error {
            AppError::Refused(StatusCode::UNAUTHORIZED, _) => Self::UNAUTHORIZED,
            AppError::Refused(status, _) if status.is_client_error() => Self::FORBIDDEN,
            error => {
                tracing::warn!(%error, "cannot authorise a socket");
                Self(close_code::AGAIN)
            }
        }
    }
}

pub async fn serve_socket(state: AppState, session_id: Uuid, mut socket: WebSocket) {
    let Err(CloseCode(code)) = forward_events(&state, session_id, &mut socket).await;
    let frame = CloseFrame {
        code,
        reason: "".into(),
    };
    if send_message(&mut socket, Message::Close(Some(frame)))
        .await
        .is_err()
    {
        tracing::debug!(code, "the peer disconnected before the close frame");
    }
}

async fn forward_events(
    state: &AppState,
    session_id: Uuid,
    socket: &mut WebSocket,
) -> Result<Infallible, CloseCode> {
    let token_hash = timeout(AUTHENTICATION_TIMEOUT, receive_token(socket))
        .await
        .map_err(|_elapsed| CloseCode::DISCONNECTED)??;
    let mut viewer = authorize_viewer(state, token_hash, session_id).await?;
    let mut session_events = state.events.subscribe(Topic::Session(session_id));
    let mut club_events = state.events.subscribe(Topic::Club(viewer.club_id));
    let mut user_events = state.events.subscribe(Topic::User(viewer.user_id));
    // Access that was revoked between the first check and the subscriptions sent no event here.
    viewer = authorize_viewer(state, token_hash, session_id).await?;
    send_event(socket, "ready").await?;

    let mut pings = interval_at(Instant::now() + PING_INTERVAL, PING_INTERVAL);
    let mut is_awaiting_pong = false;
    loop {
        let kind = tokio::select! {
            kind = session_events.receive() => kind,
            kind = club_events.receive() => kind,
            kind = user_events.receive() => kind,
            message = socket.recv() => {
                message.and_then(Result::ok).ok_or(CloseCode::DISCONNECTED)?;
                is_awaiting_pong = false;
                continue;
            }
            _ = pings.tick() => {
                if is_awaiting_pong {
                    return Err(CloseCode::DISCONNECTED);
                }
                is_awaiting_pong = true;
                send_message(socket, Message::Ping(Default::default())).await?;
                continue;
            }
        };
        // A visitor's access follows their reply, so it can change with any reply.
        let is_visitor = viewer.role == MemberRole::Visitor;
        if kind == EventKind::Resync || (is_visitor && kind == EventKind::Replies) {
            viewer = authorize_viewer(state, token_hash, session_id).await?;
        }
        send_event(socket, kind).await?;
    }
}

/// Boxed, so that the query's large future is not part of every idle socket's memory.
async fn authorize_viewer(
    state: &AppState,
    token_hash: TokenHash,
    session_id: Uuid,
) -> Result<SessionViewer, CloseCode> {
    let viewer = Box::pin(SessionViewer::authorize(
        &state.pool,
        token_hash,
        session_id,
        state.now(),
    ))
    .await?;
    Ok(viewer.into_participant()?.0)
}

/// axum also yields control frames, which a client or a proxy may send before the token.
async fn receive_token(socket: &mut WebSocket) -> Result<TokenHash, CloseCode> {
    while let Some(Ok(message)) = socket.recv().await {
        if let Message::Text(text) = message {
            let credentials: Credentials =
                serde_json::from_str(&text).map_err(|_malformed| CloseCode::UNAUTHORIZED)?;
            return Ok(TokenHash::from_plain(&credentials.token));
        }
    }
    Err(CloseCode::DISCONNECTED)
}

async fn send_event(socket: &mut WebSocket, event_type: impl Serialize) -> Result<(), CloseCode> {
    send_message(
        socket,
        Message::text(json!({ "type": event_type }).to_string()),
    )
    .await
}

async fn send_message(socket: &mut WebSocket, message: Message) -> Result<(), CloseCode> {
    match timeout(SEND_TIMEOUT, socket.send(message)).await {
        Ok(Ok(())) => Ok(()),
        Ok(Err(_)) | Err(_) => Err(CloseCode::DISCONNECTED),
    }
}
