//! The development server: the production library with fakes handed in.

use std::net::{IpAddr, SocketAddr};

use anyhow::Context;
use clap::Parser;
use hanewa_dev::config::create_dev_config;
use hanewa_dev::fakes::Fakes;
use hanewa_dev::routes::create_dev_router;
use hanewa_dev::seed::seed_empty_database;
use hanewa_server::state::AppState;
use hanewa_server::{db, server};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use tower_http::cors::CorsLayer;
use tracing_subscriber::EnvFilter;

const POOL_SIZE: u32 = 12;

#[derive(Parser)]
#[command(about)]
struct Args {
    /// PostgreSQL's address; the database is created when it is missing
    #[arg(long, env, default_value = "postgres://localhost/hanewa_dev")]
    database_url: String,

    /// The address to listen on. Anyone who reaches it can sign in as any user
    #[arg(long, env = "LISTEN_HOST", default_value = "127.0.0.1")]
    host: IpAddr,

    #[arg(long, env, default_value_t = 3100)]
    port: u16,

    /// Drop the database first
    #[arg(long)]
    reset: bool,

    /// Leave an empty database empty
    #[arg(long)]
    no_seed: bool,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let args = Args::parse();
    let default_filter = "warn,hanewa_server::server=info,hanewa_dev=info";
    let filter =
        EnvFilter::try_from_default_env().unwrap_or_else(|_| EnvFilter::new(default_filter));
    tracing_subscriber::fmt().with_env_filter(filter).init();

    prepare_database(&args)
        .await
        .context("cannot create the database; check that PostgreSQL runs at DATABASE_URL")?;
    let pool = db::create_pool(&args.database_url, POOL_SIZE).await?;
    db::MIGRATOR
        .run(&pool)
        .await
        .context("cannot migrate the database; --reset recreates it")?;

    let address = SocketAddr::new(args.host, args.port);
    let config = create_dev_config(address, format!("http://{address}").parse()?);
    let fakes = Fakes::default();
    let state = AppState::new(pool, config, fakes.create_adapters());

    let router = create_dev_router(state.clone(), fakes.clone());
    if !args.no_seed {
        seed_empty_database(&state, router.clone(), &fakes.clock)
            .await
            .context("cannot seed the database; --reset recreates it")?;
    }

    // The browser preview is served from another origin.
    server::serve(state, router.layer(CorsLayer::very_permissive())).await
}

async fn prepare_database(args: &Args) -> sqlx::Result<()> {
    if args.reset {
        Postgres::force_drop_database(&args.database_url).await?;
    }
    if !Postgres::database_exists(&args.database_url).await? {
        Postgres::create_database(&args.database_url).await?;
    }
    Ok(())
}
