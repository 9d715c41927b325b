//! Periodic work. Each job reads what is due from the database, so it catches up after downtime
//! and runs once with several instances.

mod cleanup;

use std::sync::Arc;

use tokio::sync::Mutex;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::error::AppError;
pub use crate::modules::notification::outbox::drain_outbox;
use crate::modules::{board, due, notification, session, template};
use crate::state::AppState;

const EVERY_MINUTE: &str = "0 * * * * *";

pub async fn start_scheduler(state: AppState) -> anyhow::Result<JobScheduler> {
    let running = Arc::new(Mutex::new(()));
    let job = Job::new_async(EVERY_MINUTE, move |_, _| {
        let (state, running) = (state.clone(), running.clone());
        Box::pin(async move {
            // The scheduler lets runs overlap; a tick during a long run is skipped.
            if let Ok(_guard) = running.try_lock() {
                for (job, error) in run_due_jobs(&state).await {
                    tracing::error!(job, %error, "job failed");
                }
            }
        })
    })?;
    let scheduler = JobScheduler::new().await?;
    scheduler.add(job).await?;
    scheduler.start().await?;
    Ok(scheduler)
}

/// Runs every job, also after one has failed, and returns the failures by job name.
pub async fn run_due_jobs(state: &AppState) -> Vec<(&'static str, AppError)> {
    #[rustfmt::skip]
    let results = [
        ("reminders", notification::reminder::enqueue_due_reminders(state).await),
        ("auto_close", session::job::close_ended_sessions(state).await),
        ("weekly_sessions", template::job::create_weekly_sessions(state).await),
        ("monthly_dues", due::job::create_monthly_dues(state).await),
        ("discarded_rounds", board::job::delete_discarded_rounds(state).await),
        ("cleanup", cleanup::delete_expired_rows(state).await),
    ];
    results
        .into_iter()
        .filter_map(|(job, result)| Some((job, result.err()?)))
        .collect()
}
