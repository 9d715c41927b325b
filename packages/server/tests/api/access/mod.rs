//! Tries every route of the OpenAPI file as every kind of caller.

mod fixture;
mod rules;

use std::collections::BTreeSet;

use axum_test::TestResponse;
use hanewa_server::http::openapi::create_document;
use serde_json::Value;
use sqlx::PgPool;

use self::fixture::Fixture;
use self::rules::{Caller, RULES};
use crate::support::TestApp;

fn list_rules() -> impl Iterator<Item = (Caller, &'static str)> {
    RULES
        .iter()
        .flat_map(|(caller, routes)| routes.iter().map(|route| (*caller, *route)))
}

/// A member's card answers 404 to an outsider, so that its id reveals nothing.
fn is_refusal(route: &str, response: &TestResponse) -> bool {
    let status = response.status_code().as_u16();
    matches!(status, 401 | 403) || (status == 404 && route == "GET /members/{membershipId}")
}

async fn assert_refused_above(pool: PgPool, caller: Caller) {
    let fixture = Fixture::create(&TestApp::new(pool)).await;
    for (_, route) in list_rules().filter(|(required, _)| *required > caller) {
        let response = fixture.call_route(caller, route).await;
        assert!(
            is_refusal(route, &response),
            "{route} answered {}",
            response.status_code()
        );
    }
}

#[test]
fn every_route_has_a_rule() {
    let document = serde_json::to_value(create_document()).unwrap();
    let list_routes = |(path, item): (&String, &Value)| -> Vec<String> {
        let methods = item.as_object().unwrap().keys();
        methods
            .map(|method| {
                format!(
                    "{} {}",
                    method.to_uppercase(),
                    path.trim_start_matches("/api/v1")
                )
            })
            .collect()
    };

    let routes: BTreeSet<_> = document["paths"]
        .as_object()
        .unwrap()
        .iter()
        .flat_map(list_routes)
        .collect();

    let ruled_routes = list_rules().map(|(_, route)| route.to_owned()).collect();
    let differences: Vec<_> = routes.symmetric_difference(&ruled_routes).collect();
    assert!(
        differences.is_empty(),
        "RULES and the API differ in {differences:?}"
    );
}

#[sqlx::test]
async fn refuses_an_anonymous_caller_on_every_private_route(pool: PgPool) {
    assert_refused_above(pool, Caller::Anonymous).await;
}

#[sqlx::test]
async fn refuses_a_user_from_another_club_on_every_club_route(pool: PgPool) {
    assert_refused_above(pool, Caller::Outsider).await;
}

#[sqlx::test]
async fn refuses_an_applicant_on_every_participant_route(pool: PgPool) {
    assert_refused_above(pool, Caller::Applicant).await;
}

#[sqlx::test]
async fn refuses_a_visitor_on_every_member_route(pool: PgPool) {
    assert_refused_above(pool, Caller::Visitor).await;
}

#[sqlx::test]
async fn refuses_a_member_on_every_organiser_route(pool: PgPool) {
    assert_refused_above(pool, Caller::Member).await;
}

#[sqlx::test]
async fn refuses_an_admin_on_every_owner_route(pool: PgPool) {
    assert_refused_above(pool, Caller::Organiser).await;
}

#[sqlx::test]
async fn accepts_the_least_privileged_caller_of_every_route(pool: PgPool) {
    let app = TestApp::new(pool);
    let mut fixture = Fixture::create(&app).await;
    for (caller, route) in list_rules() {
        let response = fixture.call_route(caller, route).await;

        let status = response.status_code();
        assert!(
            !is_refusal(route, &response) && !status.is_server_error(),
            "{route} answered {status}"
        );
        if status.is_success() && !route.starts_with("GET") {
            fixture = Fixture::create(&app).await;
        }
    }
}
