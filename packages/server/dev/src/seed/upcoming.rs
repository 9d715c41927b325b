//! Today's session and the coming ones, which between them show every reply state.

use chrono::Weekday::{Sat, Sun, Wed};
use chrono::{DateTime, Datelike, Days, TimeDelta, Timelike};
use chrono_tz::Tz;
use serde_json::json;

use super::circle::Circle;
use super::client::Client;
use super::people::{APPLICANT_PROFILE, Person, create_person};

/// A full session with a waitlist, and some fees collected. It starts at 19:00, or at the next
/// full hour when that has passed. In the last hour of the day it is tomorrow's.
pub async fn publish_todays_session(circle: &Circle, now: DateTime<Tz>) -> anyhow::Result<()> {
    let earliest_start = now + TimeDelta::hours(1);
    let start_hour = earliest_start.hour().max(19);
    let end_time = if start_hour < 22 {
        format!("{}:00", start_hour + 2)
    } else {
        "23:59".to_owned()
    };
    let times = json!({ "startTime": format!("{start_hour}:00"), "endTime": end_time });
    let session_path = circle
        .publish_session(earliest_start.date_naive(), times)
        .await?;

    circle
        .set_replies(&session_path, (0..10).chain([16, 17, 10, 11]), "attending")
        .await?;
    circle.set_replies(&session_path, [12], "undecided").await?;
    circle.set_replies(&session_path, [13], "absent").await?;
    for (member_index, method) in [
        (0, "cash"),
        (2, "paypay"),
        (3, "cash"),
        (6, "cash"),
        (7, "paypay"),
    ] {
        circle
            .mark_paid(&session_path, member_index, method)
            .await?;
    }
    Ok(())
}

pub async fn publish_coming_sessions(
    sunday_circle: &Circle,
    morning_circle: &Circle,
    anonymous: &Client,
    now: DateTime<Tz>,
) -> anyhow::Result<()> {
    let today = now.date_naive();
    let find_date = |weekday, week_index: u64| {
        let next_date = today
            .iter_days()
            .skip(1)
            .find(|date| date.weekday() == weekday);
        next_date.unwrap_or(today) + Days::new(7 * week_index)
    };

    let notes = json!({ "notes": "シャトルはクラブで用意します。室内シューズをお忘れなく！" });
    let session_path = sunday_circle
        .publish_session(find_date(Sun, 0), notes)
        .await?;
    sunday_circle
        .set_replies(&session_path, [0, 2, 3, 5, 6, 10, 11, 14], "attending")
        .await?;
    let applicant = create_person(anonymous, APPLICANT_PROFILE).await?;
    let message = json!({ "message": "バドミントン歴3年です。近くに引っ越してきました。" });
    applicant
        .client
        .post(&format!("{session_path}/applications"), message)
        .await?;

    let session_path = sunday_circle
        .publish_session(find_date(Sun, 1), json!({}))
        .await?;
    sunday_circle
        .set_replies(&session_path, [1, 4, 7, 8], "attending")
        .await?;
    sunday_circle
        .set_replies(&session_path, [0], "undecided")
        .await?;
    sunday_circle
        .publish_session(find_date(Sun, 2), json!({}))
        .await?;

    let session_path = sunday_circle
        .publish_session(
            find_date(Wed, 0),
            json!({ "venue": "区民スポーツセンター" }),
        )
        .await?;
    sunday_circle
        .set_replies(&session_path, [1, 3, 5, 9, 12], "attending")
        .await?;
    sunday_circle
        .set_replies(&session_path, [0], "absent")
        .await?;
    let session_path = sunday_circle
        .publish_session(find_date(Wed, 1), json!({}))
        .await?;
    sunday_circle
        .organiser
        .post(&format!("{session_path}/cancel"), json!({}))
        .await?;

    // Member 1 of the morning circle is the test organiser, who is the last to reply.
    let session_path = morning_circle
        .publish_session(find_date(Sat, 0), json!({ "capacity": 8 }))
        .await?;
    morning_circle
        .set_replies(&session_path, (2..10).chain([1]), "attending")
        .await?;
    let session_path = morning_circle
        .publish_session(find_date(Sat, 1), json!({}))
        .await?;
    morning_circle
        .set_replies(&session_path, [0, 2, 3, 4, 5, 6, 7, 8, 9], "attending")
        .await
}

/// Small public clubs that none of the test logins belongs to, for the Find tab.
pub async fn publish_neighbouring_clubs(
    people: &[Person],
    now: DateTime<Tz>,
) -> anyhow::Result<()> {
    let clubs = [
        ("品川ナイトバド", "港南区民体育館", 35.61, 139.73, 700),
        ("ねりま羽根の会", "桜台スポーツセンター", 35.73, 139.64, 500),
    ];
    for (index, (name, venue, latitude, longitude, fee)) in clubs.into_iter().enumerate() {
        let club = json!({
            "name": name, "isPublic": true,
            "prefecture": "tokyo", "latitude": latitude, "longitude": longitude,
        });
        let session_settings = json!({
            "startTime": "18:30", "endTime": "20:30", "venue": venue,
            "courtCount": 1, "capacity": 6, "fee": fee,
        });
        let members: Vec<_> = people.iter().rev().skip(index).take(6).collect();
        let circle = Circle::create(club, session_settings, &members).await?;
        for (day_count, attendee_count) in [(2, 3), (9, 6)] {
            let date = now.date_naive() + Days::new(day_count + 2 * index as u64);
            let session_path = circle.publish_session(date, json!({})).await?;
            circle
                .set_replies(&session_path, 0..attendee_count, "attending")
                .await?;
        }
    }
    Ok(())
}
