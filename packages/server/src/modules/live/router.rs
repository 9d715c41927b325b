use axum::extract::ws::rejection::WebSocketUpgradeRejection;
use axum::extract::{State, WebSocketUpgrade};
use axum::response::Response;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use super::socket::serve_socket;
use crate::error::{AppError, AppResult};
use crate::extractors::Path;
use crate::state::AppState;

const MAX_MESSAGE_BYTES: usize = 4 * 1024;
/// The default of 128 KiB per socket would dominate the server's memory.
const READ_BUFFER_BYTES: usize = 512;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(open_live_socket))
}

/// Opens the session's WebSocket.
///
/// The client sends `{"token"}` within 5 seconds. The server then sends `{"type"}`: `ready` once,
/// then `session`, `replies`, `board`, `payments` or `resync` for what to refetch. It closes with
/// 4401 when the token is invalid and with 4403 when the user has no access.
#[utoipa::path(get, path = "/sessions/{sessionId}/live", tag = "live", security(()),
    params(("sessionId" = Uuid, Path)), responses((status = 101)))]
async fn open_live_socket(
    State(state): State<AppState>,
    Path(session_id): Path<Uuid>,
    upgrade: Result<WebSocketUpgrade, WebSocketUpgradeRejection>,
) -> AppResult<Response> {
    let upgrade = upgrade.map_err(|rejection| {
        AppError::new(rejection.status(), "invalid_request", rejection.body_text())
    })?;
    Ok(upgrade
        .read_buffer_size(READ_BUFFER_BYTES)
        .write_buffer_size(0)
        .max_message_size(MAX_MESSAGE_BYTES)
        .max_frame_size(MAX_MESSAGE_BYTES)
        .on_upgrade(move |socket| serve_socket(state, session_id, socket)))
}
