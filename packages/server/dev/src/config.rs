use std::net::SocketAddr;
use std::num::NonZeroU32;

use hanewa_server::config::{AppLinkConfig, Config, OperatorConfig};
use url::Url;

const UNREACHABLE_RATE: NonZeroU32 = NonZeroU32::new(1_000_000).unwrap();

/// Tests and benchmarks all come from one IP address, so the per-IP limits are out of reach.
pub fn create_dev_config(listen_address: SocketAddr, public_url: Url) -> Config {
    Config {
        listen_address,
        public_url,
        secret_key: "a key for development, which protects nothing".to_owned(),
        trusted_proxy_count: 0,
        request_rate_limit: UNREACHABLE_RATE,
        sign_in_rate_limit: UNREACHABLE_RATE.get(),
        operator: OperatorConfig {
            operator_name: "Hanewa (development)".to_owned(),
            operator_address: "Tokyo, Japan".to_owned(),
            operator_email: "support@example.com".to_owned(),
        },
        app_links: AppLinkConfig::default(),
    }
}
