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
    // The peer may be gone already, and then there is nobody to tell.
    send_message(&mut socket, Message::Close(Some(frame)))
        .await
        .ok();
}

async fn forward_events(
    state: &AppState,
    session_id: Uuid,
    socket: &mut WebSocket,
) -> Result<Infallible, CloseCode> {
    let token_hash = receive_token(socket).await.ok_or(CloseCode::UNAUTHORIZED)?;
    let mut viewer = authorize(state, token_hash, session_id).await?;
    let mut session_events = state.events.subscribe(Topic::Session(session_id));
    let mut club_events = state.events.subscribe(Topic::Club(viewer.club_id));
    let mut user_events = state.events.subscribe(Topic::User(viewer.user_id));
    // Access that was revoked between the first check and the subscriptions sent no event here.
    viewer = authorize(state, token_hash, session_id).await?;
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
            viewer = authorize(state, token_hash, session_id).await?;
        }
        send_event(socket, kind).await?;
    }
}

/// Boxed, so that the query's large future is not part of every idle socket's memory.
async fn authorize(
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

async fn receive_token(socket: &mut WebSocket) -> Option<TokenHash> {
    let message = timeout(AUTHENTICATION_TIMEOUT, socket.recv())
        .await
        .ok()??
        .ok()?;
    let credentials: Credentials = serde_json::from_slice(&message.into_data()).ok()?;
    Some(TokenHash::from_plain(&credentials.token))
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
