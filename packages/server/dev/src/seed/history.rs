//! The evenings that the seeded clubs have already played.

use anyhow::Context;
use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use chrono_tz::Asia::Tokyo;
use hanewa_server::club_time::convert_to_instant;
use rand::RngExt;
use rand::rngs::StdRng;
use rand::seq::SliceRandom;
use serde_json::json;

use super::circle::Circle;
use super::client::read_string;
use crate::fakes::FakeClock;

const ROUND_COUNT: usize = 5;
const ROUND_DURATION: TimeDelta = TimeDelta::minutes(20);
/// The first members of a circle come every week, so that the test logins have a full history.
const REGULAR_COUNT: usize = 2;

/// Runs one session from its announcement to its close. `unpaid_count` attendees, starting with
/// the second regular, leave without paying.
pub async fn play_evening(
    circle: &Circle,
    date: NaiveDate,
    unpaid_count: usize,
    clock: &FakeClock,
    rng: &mut StdRng,
) -> anyhow::Result<()> {
    let starts_at = parse_tokyo_time(date, &read_string(&circle.session_settings["startTime"])?)?;
    clock.set(starts_at - TimeDelta::days(1));
    let session_path = circle.publish_session(date, json!({})).await?;

    let mut attendees: Vec<usize> = (0..circle.members.len()).collect();
    attendees[REGULAR_COUNT..].shuffle(rng);
    attendees.truncate(rng.random_range(10..=12));
    circle
        .set_replies(&session_path, attendees.clone(), "attending")
        .await?;

    clock.set(starts_at);
    for _ in 0..ROUND_COUNT {
        circle.play_round(&session_path, rng).await?;
        clock.advance(ROUND_DURATION);
    }

    attendees.drain(1..1 + unpaid_count);
    let paid_ids: Vec<_> = attendees
        .iter()
        .map(|&index| &circle.members[index].id)
        .collect();
    circle
        .mark_paid(&session_path, attendees[1], "paypay")
        .await?;
    circle
        .organiser
        .post(
            &format!("{session_path}/payments/mark-all-paid"),
            json!({ "membershipIds": paid_ids }),
        )
        .await?;
    circle
        .organiser
        .post(&format!("{session_path}/close"), json!({}))
        .await?;
    Ok(())
}

fn parse_tokyo_time(date: NaiveDate, time: &str) -> anyhow::Result<DateTime<Utc>> {
    convert_to_instant(date, time.parse()?, Tokyo).context("the time does not exist in Tokyo")
}
