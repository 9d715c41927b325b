//! One module per feature. Within each, imports go from router to service to query.

pub mod account;
pub mod account_deletion;
pub mod application;
pub mod auth;
pub mod billing;
pub mod board;
pub mod calendar_feed;
pub mod club;
pub mod discovery;
pub mod due;
pub mod export;
pub mod game;
pub mod legal;
pub mod link;
pub mod live;
pub mod membership;
pub mod merge;
pub mod moderation;
pub mod notification;
pub mod payment;
pub mod profile;
pub mod ranking;
pub mod reply;
pub mod reply_link;
pub mod report;
pub mod roster_import;
pub mod session;
pub mod statistics;
pub mod template;
pub mod title;

use axum::Router;
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

/// The JSON routes, which the OpenAPI file describes.
pub fn create_api_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(account::router::create_router())
        .merge(account_deletion::router::create_router())
        .merge(application::router::create_router())
        .merge(auth::router::create_router())
        .merge(billing::router::create_router())
        .merge(board::router::create_router())
        .merge(calendar_feed::router::create_router())
        .merge(club::router::create_router())
        .merge(discovery::router::create_router())
        .merge(due::router::create_router())
        .merge(export::router::create_router())
        .merge(game::router::create_router())
        .merge(live::router::create_router())
        .merge(membership::router::create_router())
        .merge(merge::router::create_router())
        .merge(moderation::router::create_router())
        .merge(notification::router::create_router())
        .merge(payment::router::create_router())
        .merge(profile::router::create_router())
        .merge(ranking::router::create_router())
        .merge(reply::router::create_router())
        .merge(reply_link::router::create_router())
        .merge(report::router::create_router())
        .merge(roster_import::router::create_router())
        .merge(session::router::create_router())
        .merge(statistics::router::create_router())
        .merge(template::router::create_router())
        .merge(title::router::create_router())
}

/// The routes for browsers and calendar clients.
pub fn create_page_router() -> Router<AppState> {
    Router::new()
        .merge(account_deletion::page::create_router())
        .merge(calendar_feed::page::create_router())
        .merge(legal::page::create_router())
        .merge(link::page::create_router())
        .merge(reply_link::page::create_router())
}
