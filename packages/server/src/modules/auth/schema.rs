use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::enums::Language;
use crate::modules::account::schema::Account;

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct RequestCodeRequest {
    pub email: String,
    /// The language of the email. The default follows `Accept-Language`.
    pub language: Option<Language>,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct VerifyCodeRequest {
    pub email: String,
    pub code: String,
    /// The language of a new account. The default follows `Accept-Language`.
    pub language: Option<Language>,
}

#[derive(Serialize, ToSchema)]
pub struct SignInResponse {
    /// The bearer token of every later request.
    pub token: String,
    pub user: Account,
}
