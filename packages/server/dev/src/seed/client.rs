//! Calls the API in process, so the seed goes through the same rules as the app.

use std::net::SocketAddr;

use axum::Router;
use axum::body::{Body, to_bytes};
use axum::extract::ConnectInfo;
use axum::http::{Method, Request, header};
use serde_json::{Value, json};
use tower::ServiceExt;

#[derive(Clone)]
pub struct Client {
    router: Router,
    token: String,
}

impl Client {
    pub fn new(router: Router) -> Self {
        Self {
            router,
            token: String::new(),
        }
    }

    pub async fn sign_in(&self, email: &str) -> anyhow::Result<Self> {
        self.post("/auth/request-code", json!({ "email": email }))
            .await?;
        let sent = self
            .send(
                Method::GET,
                &format!("/dev/sign-in-code?email={email}"),
                Value::Null,
            )
            .await?;
        let response = self
            .post(
                "/auth/verify-code",
                json!({ "email": email, "code": sent["code"] }),
            )
            .await?;
        Ok(Self {
            router: self.router.clone(),
            token: read_string(&response["token"])?,
        })
    }

    pub async fn post(&self, path: &str, body: Value) -> anyhow::Result<Value> {
        self.send(Method::POST, &format!("/api/v1{path}"), body)
            .await
    }

    pub async fn put(&self, path: &str, body: Value) -> anyhow::Result<Value> {
        self.send(Method::PUT, &format!("/api/v1{path}"), body)
            .await
    }

    pub async fn patch(&self, path: &str, body: Value) -> anyhow::Result<Value> {
        self.send(Method::PATCH, &format!("/api/v1{path}"), body)
            .await
    }

    async fn send(&self, method: Method, uri: &str, body: Value) -> anyhow::Result<Value> {
        let request = Request::builder()
            .method(&method)
            .uri(uri)
            .header(header::AUTHORIZATION, format!("Bearer {}", self.token))
            .header(header::CONTENT_TYPE, "application/json")
            .extension(ConnectInfo(SocketAddr::from(([127, 0, 0, 1], 0))))
            .body(Body::from(body.to_string()))?;
        let response = self.router.clone().oneshot(request).await?;
        let status = response.status();
        let bytes = to_bytes(response.into_body(), usize::MAX).await?;
        anyhow::ensure!(
            status.is_success(),
            "{method} {uri} answered {status}: {bytes:?}"
        );
        Ok(if bytes.is_empty() {
            Value::Null
        } else {
            serde_json::from_slice(&bytes)?
        })
    }
}

pub fn read_string(value: &Value) -> anyhow::Result<String> {
    Ok(serde_json::from_value(value.clone())?)
}
