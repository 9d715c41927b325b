use axum::Json;
use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::schema::{RequestCodeRequest, SignInResponse, VerifyCodeRequest};
use super::{code, service};
use crate::email_address::EmailAddress;
use crate::error::AppResult;
use crate::extractors::{AuthUser, ClientIp, PreferredLanguage, ValidJson};
use crate::state::AppState;

pub fn create_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_code))
        .routes(routes!(verify_code))
        .routes(routes!(sign_out))
}

/// Emails an 8-digit code that is valid for 10 minutes.
#[utoipa::path(post, path = "/auth/request-code", tag = "auth", security(()),
    request_body = RequestCodeRequest, responses((status = 204)))]
async fn request_code(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    PreferredLanguage(language): PreferredLanguage,
    ValidJson(request): ValidJson<RequestCodeRequest>,
) -> AppResult<StatusCode> {
    let email = EmailAddress::parse(&request.email)?;
    code::send_code(
        &state,
        &email,
        client_ip,
        request.language.unwrap_or(language),
    )
    .await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Exchanges the code for a bearer token.
#[utoipa::path(post, path = "/auth/verify-code", tag = "auth", security(()),
    request_body = VerifyCodeRequest, responses((status = 200, body = SignInResponse)))]
async fn verify_code(
    State(state): State<AppState>,
    ClientIp(client_ip): ClientIp,
    PreferredLanguage(language): PreferredLanguage,
    ValidJson(request): ValidJson<VerifyCodeRequest>,
) -> AppResult<Json<SignInResponse>> {
    let email = EmailAddress::parse(&request.email)?;
    let language = request.language.unwrap_or(language);
    Ok(Json(
        service::sign_in(&state, &email, &request.code, client_ip, language).await?,
    ))
}

/// Revokes the bearer token, with its push token and its sockets.
#[utoipa::path(post, path = "/auth/sign-out", tag = "auth", responses((status = 204)))]
async fn sign_out(State(state): State<AppState>, user: AuthUser) -> AppResult<StatusCode> {
    service::sign_out(&state, &user).await?;
    Ok(StatusCode::NO_CONTENT)
}
