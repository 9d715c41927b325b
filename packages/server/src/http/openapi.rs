//! The OpenAPI document, from which the app's types are generated.

use utoipa::openapi::security::{Http, HttpAuthScheme, SecurityScheme};
use utoipa::openapi::{Content, OpenApi, Ref, ResponseBuilder};

use crate::error::ErrorBody;

#[derive(utoipa::OpenApi)]
#[openapi(info(title = "Hanewa API"), components(schemas(ErrorBody)), security(("bearer" = [])))]
struct BaseDocument;

pub fn create_document() -> OpenApi {
    let mut document = <BaseDocument as utoipa::OpenApi>::openapi()
        .merge_from(super::create_api_router().into_openapi());
    document.info.license = None;
    document
        .components
        .get_or_insert_default()
        .add_security_scheme(
            "bearer",
            SecurityScheme::Http(Http::new(HttpAuthScheme::Bearer)),
        );
    add_error_responses(&mut document);
    document
}

/// Every error has one shape, so handlers declare only their success.
fn add_error_responses(document: &mut OpenApi) {
    let response = ResponseBuilder::new()
        .description("An error")
        .content(
            "application/json",
            Content::new(Some(Ref::from_schema_name("ErrorBody"))),
        )
        .build();
    for item in document.paths.paths.values_mut() {
        let operations = [
            &mut item.get,
            &mut item.post,
            &mut item.put,
            &mut item.patch,
            &mut item.delete,
        ];
        for operation in operations.into_iter().flatten() {
            operation
                .responses
                .responses
                .insert("default".to_owned(), response.clone().into());
        }
    }
}
