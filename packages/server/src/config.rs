//! Settings, read from the environment and checked at start.

use std::net::SocketAddr;
use std::num::NonZeroU32;

use url::Url;

const MIN_SECRET_KEY_LENGTH: usize = 32;

// A whole club shares one IP address on a gym's Wi-Fi.
pub const DEFAULT_REQUEST_RATE_LIMIT: NonZeroU32 = NonZeroU32::new(200).unwrap();
pub const DEFAULT_SIGN_IN_RATE_LIMIT: u32 = 600;

#[derive(Clone, clap::Args)]
pub struct Config {
    /// The address to listen on
    #[arg(long, env, default_value = "0.0.0.0:3100")]
    pub listen_address: SocketAddr,

    /// The HTTPS origin that links in messages point to
    #[arg(long, env, value_parser = parse_origin)]
    pub public_url: Url,

    /// The key of the sign-in codes' HMAC, at least 32 characters
    #[arg(long, env, hide_env_values = true)]
    pub secret_key: String,

    /// How many reverse proxies append to X-Forwarded-For in front of the server
    #[arg(long, env, default_value_t = 0)]
    pub trusted_proxy_count: usize,

    /// Requests per second from one IP address, on each instance
    #[arg(long, env, default_value_t = DEFAULT_REQUEST_RATE_LIMIT)]
    pub request_rate_limit: NonZeroU32,

    /// Sign-in codes, and separately failed attempts, per hour from one IP address
    #[arg(long, env, default_value_t = DEFAULT_SIGN_IN_RATE_LIMIT)]
    pub sign_in_rate_limit: u32,

    #[command(flatten)]
    pub operator: OperatorConfig,

    #[command(flatten)]
    pub app_links: AppLinkConfig,
}

/// Who runs the service, for the terms and privacy pages.
#[derive(Clone, clap::Args)]
pub struct OperatorConfig {
    /// The operator's legal name
    #[arg(long, env)]
    pub operator_name: String,

    /// The operator's postal address
    #[arg(long, env)]
    pub operator_address: String,

    /// The operator's contact email address
    #[arg(long, env)]
    pub operator_email: String,
}

/// What the link pages and the app-link association files need.
#[derive(Clone, Default, clap::Args)]
pub struct AppLinkConfig {
    /// The iOS app as TEAM_ID.BUNDLE_ID
    #[arg(long, env)]
    pub ios_app_id: Option<String>,

    /// The Android application id
    #[arg(long, env, requires = "android_certificate_fingerprints")]
    pub android_package: Option<String>,

    /// The comma-separated SHA-256 fingerprints of the Android signing certificates
    #[arg(long, env, value_delimiter = ',')]
    pub android_certificate_fingerprints: Vec<String>,

    /// The app's App Store page
    #[arg(long, env)]
    pub app_store_url: Option<Url>,

    /// The app's Google Play page
    #[arg(long, env)]
    pub play_store_url: Option<Url>,
}

impl Config {
    /// Checks what clap cannot check without printing a secret value.
    pub fn validate(&self) -> anyhow::Result<()> {
        anyhow::ensure!(
            self.secret_key.len() >= MIN_SECRET_KEY_LENGTH,
            "SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters",
        );
        Ok(())
    }

    /// The public address of `path`, which starts with a slash.
    pub fn build_url(&self, path: &str) -> String {
        format!("{}{path}", self.public_url.as_str().trim_end_matches('/'))
    }
}

fn parse_origin(value: &str) -> anyhow::Result<Url> {
    let url = Url::parse(value)?;
    anyhow::ensure!(
        url.scheme() == "https" || is_loopback(&url),
        "the scheme must be https"
    );
    anyhow::ensure!(
        url.path() == "/" && url.query().is_none(),
        "it must have no path or query"
    );
    Ok(url)
}

pub fn is_loopback(url: &Url) -> bool {
    matches!(url.host_str(), Some("localhost" | "127.0.0.1" | "[::1]"))
}
