use axum::http::Method;
use axum_test::{TestRequest, TestResponse};
use chrono::TimeDelta;
use hanewa_server::adapters::mailer::Email;
use hanewa_server::adapters::push::PushMessage;
use serde_json::{Value, json};
use uuid::Uuid;

use super::TestApp;

/// A signed-in user's client. Paths are relative to `/api/v1`.
#[derive(Clone)]
pub struct TestUser {
    pub app: TestApp,
    pub id: Uuid,
    pub email: String,
    pub token: String,
}

impl TestApp {
    pub async fn sign_in(&self, email: &str) -> TestUser {
        self.server
            .post("/api/v1/auth/request-code")
            .json(&json!({ "email": email }))
            .await
            .assert_status_success();
        let code = self.fakes.mailer.find_code(email).unwrap();
        let request = json!({ "email": email, "code": code, "language": "en" });
        let body = self
            .server
            .post("/api/v1/auth/verify-code")
            .json(&request)
            .await
            .expect_json();
        TestUser {
            app: self.clone(),
            id: get_id(&body["user"]["id"]),
            email: email.to_owned(),
            token: body["token"].as_str().unwrap().to_owned(),
        }
    }

    /// A user who has finished the profile step, and whose language is English.
    pub async fn create_user(&self, display_name: &str) -> TestUser {
        let user = self
            .sign_in(&format!("{}@example.com", Uuid::new_v4()))
            .await;
        user.patch("/me", json!({ "displayName": display_name }))
            .await
            .assert_status_success();
        user
    }
}

impl TestUser {
    pub fn request(&self, method: Method, path: &str) -> TestRequest {
        self.app
            .server
            .method(method, &format!("/api/v1{path}"))
            .authorization_bearer(&self.token)
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        self.request(Method::GET, path).await
    }

    pub async fn post(&self, path: &str, body: Value) -> TestResponse {
        self.request(Method::POST, path).json(&body).await
    }

    pub async fn put(&self, path: &str, body: Value) -> TestResponse {
        self.request(Method::PUT, path).json(&body).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> TestResponse {
        self.request(Method::PATCH, path).json(&body).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        self.request(Method::DELETE, path).await
    }

    pub async fn grant_pro(&self) {
        self.set_pro_expiry(TimeDelta::days(365)).await;
    }

    pub async fn expire_pro(&self) {
        self.set_pro_expiry(TimeDelta::seconds(-1)).await;
    }

    async fn set_pro_expiry(&self, time_from_now: TimeDelta) {
        let request =
            json!({ "email": self.email, "expiresAt": self.app.state.now() + time_from_now });
        self.app
            .server
            .put("/dev/entitlement")
            .json(&request)
            .await
            .assert_status_success();
    }

    /// The `type` of each inbox item, newest first.
    pub async fn get_notification_types(&self) -> Vec<String> {
        let inbox = self.get("/me/notifications").await.expect_json();
        let items = inbox["items"].as_array().unwrap();
        items
            .iter()
            .map(|item| item["type"].as_str().unwrap().to_owned())
            .collect()
    }

    pub async fn register_push_token(&self) {
        self.put("/me/push-token", json!({ "token": self.id }))
            .await
            .assert_status_success();
    }

    /// The pushes of `notification_type` to the token that `register_push_token` registered.
    pub fn find_pushes(&self, notification_type: &str) -> Vec<PushMessage> {
        self.app.fakes.push_sender.find_messages(|push| {
            push.push_token == self.id.to_string() && push.notification_type == notification_type
        })
    }

    pub fn find_emails(&self, subject_part: &str) -> Vec<Email> {
        self.app
            .fakes
            .mailer
            .find_messages(|email| email.to == self.email && email.subject.contains(subject_part))
    }
}

pub trait ResponseExt {
    /// Asserts a 2xx status and returns the body.
    fn expect_json(&self) -> Value;
    fn assert_error(&self, expected_status: u16, expected_code: &str);
    fn assert_field_error(&self, field: &str, expected_code: &str);
}

impl ResponseExt for TestResponse {
    #[track_caller]
    fn expect_json(&self) -> Value {
        self.assert_status_success().json()
    }

    #[track_caller]
    fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(self.status_code(), expected_status, "body: {}", self.text());
        assert_eq!(self.json::<Value>()["code"], expected_code);
    }

    #[track_caller]
    fn assert_field_error(&self, field: &str, expected_code: &str) {
        self.assert_error(422, "validation_failed");
        assert_eq!(
            self.json::<Value>()["fieldErrors"][field],
            expected_code,
            "body: {}",
            self.text()
        );
    }
}

#[track_caller]
pub fn get_id(value: &Value) -> Uuid {
    value.as_str().unwrap().parse().unwrap()
}
