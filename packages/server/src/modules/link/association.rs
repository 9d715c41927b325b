use axum::Json;
use axum::extract::State;
use serde_json::{Value, json};

use crate::state::AppState;

pub async fn get_apple_association(State(state): State<AppState>) -> Json<Value> {
    let details = state.config.app_links.ios_app_id.iter().map(|app_id| {
        json!({ "appIDs": [app_id], "components": [{ "/": "/join/*" }, { "/": "/sessions/*" }] })
    });
    Json(json!({ "applinks": { "details": details.collect::<Value>() } }))
}

pub async fn get_android_association(State(state): State<AppState>) -> Json<Value> {
    let config = &state.config.app_links;
    let statements = config.android_package.iter().map(|package| {
        json!({
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": package,
                "sha256_cert_fingerprints": config.android_certificate_fingerprints,
            },
        })
    });
    Json(statements.collect())
}
