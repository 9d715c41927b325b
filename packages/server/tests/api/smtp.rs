use std::sync::Arc;

use hanewa_server::adapters::mailer::{Email, Mailer};
use hanewa_server::adapters::smtp::SmtpMailer;
use serde_json::json;
use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

use crate::support::TestApp;

const SENDER: &str = "Hanewa <no-reply@hanewa.test>";

async fn create_mailer() -> (SmtpMailer, TcpListener) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let smtp_url = format!("smtp://{}", listener.local_addr().unwrap());
    (SmtpMailer::new(&smtp_url, SENDER).unwrap(), listener)
}

fn create_email() -> Email {
    Email {
        to: "misaki@example.com".to_owned(),
        subject: "Subject".to_owned(),
        body: "Body".to_owned(),
    }
}

/// Accepts a connection and reads one message, without acknowledging it. Returns every line that
/// the client sent.
async fn receive_message(listener: &TcpListener) -> (TcpStream, Vec<String>) {
    let (mut stream, _) = listener.accept().await.unwrap();
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    let mut transcript: Vec<String> = Vec::new();
    writer.write_all(b"220 ready\r\n").await.unwrap();
    while let Some(line) = lines.next_line().await.unwrap() {
        let is_in_message = transcript.iter().any(|earlier| earlier == "DATA");
        match line.as_str() {
            "." => break,
            _ if is_in_message => {}
            "DATA" => writer.write_all(b"354 continue\r\n").await.unwrap(),
            _ => writer.write_all(b"250 ok\r\n").await.unwrap(),
        }
        transcript.push(line);
    }
    (stream, transcript)
}

async fn receive_smtp_transcript(listener: TcpListener) -> Vec<String> {
    let (mut stream, transcript) = receive_message(&listener).await;
    stream.write_all(b"250 queued\r\n").await.unwrap();
    transcript
}

#[sqlx::test]
async fn delivers_a_working_code_to_an_smtp_listener(pool: PgPool) {
    let (mailer, listener) = create_mailer().await;
    let app = TestApp::with_setup(pool, |_, adapters| adapters.mailer = Arc::new(mailer));
    let transcript = tokio::spawn(receive_smtp_transcript(listener));

    let request = json!({ "email": "misaki@example.com", "language": "en" });
    app.server
        .post("/api/v1/auth/request-code")
        .json(&request)
        .await
        .assert_status_success();

    let transcript = transcript.await.unwrap();
    assert!(transcript.contains(&"RCPT TO:<misaki@example.com>".to_owned()));
    let code = transcript
        .iter()
        .find_map(|line| line.strip_prefix("Your code: "))
        .unwrap();
    let request = json!({ "email": "misaki@example.com", "code": code });
    app.server
        .post("/api/v1/auth/verify-code")
        .json(&request)
        .await
        .assert_status_ok();
}

#[tokio::test]
async fn send_after_a_cancelled_send_uses_a_new_connection() {
    let (mailer, listener) = create_mailer().await;
    let (_unacknowledged_stream, _) = tokio::select! {
        result = mailer.send(create_email()) => panic!("the send ended early: {result:?}"),
        received = receive_message(&listener) => received,
    };
    // lettre returns a connection to its pool in a spawned task.
    tokio::task::yield_now().await;
    tokio::spawn(receive_smtp_transcript(listener));

    let result = mailer.send(create_email()).await;

    assert!(result.is_ok(), "{result:?}");
}

#[test]
fn refuses_a_remote_smtp_url_without_tls() {
    let error = SmtpMailer::new("smtp://mail.hanewa.test:587", SENDER)
        .err()
        .unwrap();

    assert!(error.to_string().contains("tls=required"));
}
