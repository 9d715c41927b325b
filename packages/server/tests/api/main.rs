//! Integration tests of the HTTP API on real PostgreSQL, one file per feature.

// A failed `unwrap` in a test helper is the failure report.
#![allow(clippy::unwrap_used)]

mod access;
mod account;
mod account_deletion;
mod application;
mod auth;
mod billing;
mod board;
mod calendar_feed;
mod club;
mod discovery;
mod due;
mod export;
mod game;
mod http;
mod legal;
mod link;
mod live;
mod logging;
mod membership;
mod merge;
mod moderation;
mod notification;
mod outbox;
mod payment;
mod pro_lapse;
mod profile;
mod ranking;
mod reminder;
mod reply;
mod reply_link;
mod report;
mod roster_import;
mod roster_profile;
mod session;
mod session_lifecycle;
mod session_visitor;
mod smtp;
mod statistics;
mod support;
mod template;
mod title;
mod visitor_access;
mod waitlist;
