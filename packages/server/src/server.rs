//! Serving, background work and graceful shutdown.

use std::net::SocketAddr;

use anyhow::Context;
use axum::Router;
use axum::serve::ListenerExt;
use tokio::net::TcpListener;
use tokio::signal::unix::{SignalKind, signal};
use tokio_util::sync::CancellationToken;

use crate::events::relay::relay_events;
use crate::jobs;
use crate::modules::notification::outbox;
use crate::state::AppState;

/// Serves `router` until SIGINT or SIGTERM, then finishes the requests and deliveries in progress.
pub async fn serve(state: AppState, router: Router) -> anyhow::Result<()> {
    let address = state.config.listen_address;
    let listener = TcpListener::bind(address)
        .await
        .with_context(|| format!("cannot listen on {address}"))?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::warn!(%error, "cannot set TCP_NODELAY");
        }
    });

    let shutdown = CancellationToken::new();
    let mut scheduler = jobs::start_scheduler(state.clone()).await?;
    let outbox_worker = tokio::spawn(outbox::run_workers(state.clone(), shutdown.clone()));
    let write_tasks = state.write_tasks.clone();
    let relay = tokio::spawn(async move { relay_events(&state.events, &state.pool).await });

    let mut interrupt = signal(SignalKind::interrupt())?;
    let mut terminate = signal(SignalKind::terminate())?;
    axum::serve(
        listener,
        router.into_make_service_with_connect_info::<SocketAddr>(),
    )
    .with_graceful_shutdown(async move {
        tokio::select! {
            _ = interrupt.recv() => {}
            _ = terminate.recv() => {}
        }
        tracing::info!("shutting down");
    })
    .await?;

    write_tasks.close();
    write_tasks.wait().await;
    shutdown.cancel();
    scheduler.shutdown().await?;
    outbox_worker.await?;
    relay.abort();
    Ok(())
}
