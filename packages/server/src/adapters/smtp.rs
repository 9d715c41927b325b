//! The production mailer.

use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::transport::smtp::AsyncSmtpTransportBuilder;
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::Mutex;
use url::Url;

use super::mailer::{Email, Mailer};
use crate::config::is_loopback;

/// lettre's own timeout covers only the connect.
const SEND_TIMEOUT: Duration = Duration::from_secs(7);

pub struct SmtpMailer {
    transport_builder: AsyncSmtpTransportBuilder,
    /// lettre reuses the connection of a cancelled send, and then reads that send's late reply as
    /// the answer to the next command. So each send takes a transport for itself, and returns it only
    /// on success.
    idle_transports: Mutex<Vec<AsyncSmtpTransport<Tokio1Executor>>>,
    sender: Mailbox,
}

impl SmtpMailer {
    pub fn new(smtp_url: &str, sender: &str) -> anyhow::Result<Self> {
        let url = Url::parse(smtp_url).context("SMTP_URL is not a URL")?;
        let requires_tls = url.scheme() == "smtps"
            || url
                .query_pairs()
                .any(|(key, value)| key == "tls" && value == "required");
        anyhow::ensure!(
            requires_tls || is_loopback(&url),
            "SMTP_URL must use smtps:// or ?tls=required, unless its host is loopback",
        );
        Ok(Self {
            transport_builder: AsyncSmtpTransport::<Tokio1Executor>::from_url(smtp_url)
                .context("SMTP_URL is not an SMTP URL")?,
            idle_transports: Mutex::default(),
            sender: sender
                .parse()
                .context("MAIL_FROM is not an email address")?,
        })
    }
}

#[async_trait]
impl Mailer for SmtpMailer {
    async fn send(&self, email: Email) -> anyhow::Result<()> {
        let message = Message::builder()
            .from(self.sender.clone())
            .to(Mailbox::new(None, email.to.parse()?))
            .subject(email.subject)
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(email.body)?;
        let idle_transport = self.idle_transports.lock().await.pop();
        let transport = idle_transport.unwrap_or_else(|| self.transport_builder.clone().build());
        tokio::time::timeout(SEND_TIMEOUT, transport.send(message))
            .await
            .with_context(|| format!("the SMTP server did not answer within {SEND_TIMEOUT:?}"))??;
        self.idle_transports.lock().await.push(transport);
        Ok(())
    }
}
