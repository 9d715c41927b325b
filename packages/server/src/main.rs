//! The production binary: configuration, the real adapters and the operator's subcommands.

use std::sync::Arc;

use chrono::{DateTime, Utc};
use clap::{Args, Parser};
use hanewa_server::adapters::Adapters;
use hanewa_server::adapters::clock::SystemClock;
use hanewa_server::adapters::smtp::SmtpMailer;
use hanewa_server::config::Config;
use hanewa_server::operator::{grant_pro, list_reports, set_club_unlisted};
use hanewa_server::state::AppState;
use hanewa_server::{db, http, server};
use sqlx::PgPool;
use tracing_subscriber::EnvFilter;
use uuid::Uuid;

#[derive(Parser)]
#[command(version, about)]
enum Command {
    /// Serve the API and run the scheduled jobs
    Serve(Box<ServeArgs>),
    /// Apply the pending migrations
    Migrate(DatabaseArgs),
    /// Print the OpenAPI document
    PrintOpenapi,
    /// Give a user PRO until a time; a past time revokes it
    GrantPro {
        email: String,
        /// As 2027-12-31T23:59:59+09:00
        expires_at: DateTime<Utc>,
        #[command(flatten)]
        database: DatabaseArgs,
    },
    /// Print the newest reports of public listings, one JSON object per line
    ListReports {
        #[arg(long, default_value_t = 100)]
        limit: u32,
        #[command(flatten)]
        database: DatabaseArgs,
    },
    /// Remove a club's sessions from the search, whatever its own setting
    UnlistClub {
        club_id: Uuid,
        /// Allow the club to be listed again
        #[arg(long)]
        undo: bool,
        #[command(flatten)]
        database: DatabaseArgs,
    },
}

#[derive(Args)]
struct DatabaseArgs {
    /// PostgreSQL's address
    #[arg(long, env, hide_env_values = true)]
    database_url: String,

    /// The most connections that this instance opens
    #[arg(long, env, default_value_t = 12, value_parser = clap::value_parser!(u32).range(4..))]
    database_pool_size: u32,
}

#[derive(Args)]
struct ServeArgs {
    #[command(flatten)]
    database: DatabaseArgs,

    /// The mail server, as smtps://USER:PASSWORD@HOST or smtp://USER:PASSWORD@HOST:587?tls=required
    #[arg(long, env, hide_env_values = true)]
    smtp_url: String,

    /// The sender of emails, as "Hanewa <no-reply@example.com>"
    #[arg(long, env)]
    mail_from: String,

    #[command(flatten)]
    config: Config,
}

impl DatabaseArgs {
    async fn create_pool(&self) -> anyhow::Result<PgPool> {
        db::create_pool(&self.database_url, self.database_pool_size).await
    }
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    match Command::parse() {
        Command::Serve(args) => serve(*args).await?,
        Command::Migrate(database) => {
            let mut connection = db::open_connection(&database.database_url).await?;
            db::MIGRATOR.run(&mut connection).await?;
        }
        Command::PrintOpenapi => println!("{}", http::openapi::create_document().to_pretty_json()?),
        Command::GrantPro {
            email,
            expires_at,
            database,
        } => {
            grant_pro(&database.create_pool().await?, &email, expires_at).await?;
        }
        Command::ListReports { limit, database } => {
            for report in list_reports(&database.create_pool().await?, limit).await? {
                println!("{}", serde_json::to_string(&report)?);
            }
        }
        Command::UnlistClub {
            club_id,
            undo,
            database,
        } => {
            set_club_unlisted(&database.create_pool().await?, club_id, !undo).await?;
        }
    }
    Ok(())
}

async fn serve(args: ServeArgs) -> anyhow::Result<()> {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new("info"));
    tracing_subscriber::fmt()
        .json()
        .with_span_list(false)
        .with_env_filter(filter)
        .init();

    args.config.validate()?;
    let adapters = Adapters {
        clock: Arc::new(SystemClock),
        mailer: Arc::new(SmtpMailer::new(&args.smtp_url, &args.mail_from)?),
        push_sender: None,
        entitlement_verifier: None,
    };
    let pool = args.database.create_pool().await?;
    db::check_migrations(&pool).await?;
    let state = AppState::new(pool, args.config, adapters);
    server::serve(state.clone(), http::create_router(state)).await
}
