//! Two invented circles in Tokyo, with three months of played sessions and one session today.

mod circle;
mod client;
mod history;
mod people;
mod upcoming;

use axum::Router;
use chrono::{Datelike, NaiveDate, TimeDelta, Weekday};
use chrono_tz::Asia::Tokyo;
use hanewa_server::jobs::drain_outbox;
use hanewa_server::operator::grant_pro;
use hanewa_server::state::AppState;
use rand::SeedableRng;
use rand::rngs::StdRng;
use serde_json::json;

use self::circle::Circle;
use self::client::Client;
use self::people::{MEMBER_INDEX, ORGANISER_INDEX, Person, VISITOR_PROFILE};
use crate::fakes::FakeClock;

const HISTORY_DURATION: TimeDelta = TimeDelta::weeks(14);

pub async fn seed_empty_database(
    state: &AppState,
    router: Router,
    clock: &FakeClock,
) -> anyhow::Result<()> {
    let has_users = sqlx::query_scalar!(r#"SELECT EXISTS (SELECT FROM users) AS "exists!""#);
    if has_users.fetch_one(&state.pool).await? {
        return Ok(());
    }
    tracing::info!("seeding the empty database");
    let now = state.now().with_timezone(&Tokyo);
    let anonymous = Client::new(router);

    clock.set((now - HISTORY_DURATION - TimeDelta::days(2)).to_utc());
    let people = people::create_members(&anonymous).await?;
    people::create_person(&anonymous, VISITOR_PROFILE).await?;
    let sunday_circle = create_sunday_circle(&people).await?;
    let morning_circle = create_morning_circle(&people).await?;

    let mut rng = StdRng::seed_from_u64(1);
    let (first_date, today) = ((now - HISTORY_DURATION).date_naive(), now.date_naive());
    for date in first_date.iter_days().take_while(|date| *date < today) {
        let unpaid_count = if (today - date).num_days() <= 7 { 2 } else { 0 };
        match date.weekday() {
            Weekday::Sun => {
                history::play_evening(&sunday_circle, date, unpaid_count, clock, &mut rng).await?
            }
            Weekday::Sat if date.iso_week().week() % 2 == 0 => {
                history::play_evening(&morning_circle, date, 0, clock, &mut rng).await?;
            }
            _ => {}
        }
    }
    for person in &people {
        person
            .client
            .post("/me/notifications/read", json!({}))
            .await?;
    }

    clock.set(now.to_utc());
    upcoming::publish_todays_session(&sunday_circle, now).await?;
    upcoming::publish_coming_sessions(&sunday_circle, &morning_circle, &anonymous, now).await?;
    upcoming::publish_neighbouring_clubs(&people, now).await?;
    grant_pro(
        &state.pool,
        "organiser@example.com",
        now.to_utc() + TimeDelta::days(365),
    )
    .await?;
    set_up_pro_features(&sunday_circle, today).await?;
    drain_outbox(state).await?;
    clock.reset();
    Ok(())
}

/// The test organiser owns it, and the test member belongs to it.
async fn create_sunday_circle(people: &[Person]) -> anyhow::Result<Circle> {
    let club = json!({
        "name": "サンデーシャトル", "isPublic": true,
        "prefecture": "tokyo", "latitude": 35.64, "longitude": 139.67,
    });
    let session_settings = json!({
        "startTime": "19:00", "endTime": "21:00", "venue": "中央体育館 第2競技場",
        "courtCount": 2, "capacity": 12, "fee": 600, "visitorFee": 800,
        "notes": "", "targetPoints": 21, "hasDeuce": true,
    });
    let members: Vec<_> = people[..16].iter().collect();
    let mut circle = Circle::create(club, session_settings, &members).await?;
    circle.add_name_only_member("佐藤", "male").await?;
    circle.add_name_only_member("鈴木", "female").await?;
    let instructions =
        json!({ "paymentInstructions": "受付で現金、またはPayPayでお支払いください。" });
    circle
        .organiser
        .put(&format!("{}/payment-settings", circle.path), instructions)
        .await?;
    Ok(circle)
}

/// Both the test organiser and the test member are plain members of it.
async fn create_morning_circle(people: &[Person]) -> anyhow::Result<Circle> {
    let club = json!({
        "name": "朝練クラブ", "isPublic": true,
        "prefecture": "kanagawa", "latitude": 35.58, "longitude": 139.66,
    });
    let session_settings = json!({
        "startTime": "09:00", "endTime": "12:00", "venue": "みなみ小学校 体育館",
        "courtCount": 2, "capacity": 12, "fee": 400,
    });
    let member_indexes = [
        16,
        ORGANISER_INDEX,
        17,
        18,
        19,
        20,
        21,
        3,
        6,
        12,
        15,
        MEMBER_INDEX,
    ];
    Circle::create(
        club,
        session_settings,
        &member_indexes.map(|index| &people[index]),
    )
    .await
}

async fn set_up_pro_features(circle: &Circle, today: NaiveDate) -> anyhow::Result<()> {
    let (organiser, path) = (&circle.organiser, &circle.path);
    organiser
        .patch(
            "/me",
            json!({ "proClubId": path.trim_start_matches("/clubs/") }),
        )
        .await?;
    organiser
        .put(
            &format!("{path}/monthly-goal"),
            json!({ "metric": "games", "target": 20 }),
        )
        .await?;
    let template = json!({ "name": "日曜の定期練習", "weekday": 0, "repeatWeekly": false, "settings": circle.session_settings });
    organiser
        .post(&format!("{path}/templates"), template)
        .await?;

    organiser
        .put(
            &format!("{path}/due-settings"),
            json!({ "amount": 1000, "replacesFees": false }),
        )
        .await?;
    let paid_ids: Vec<_> = circle.members[..13]
        .iter()
        .map(|member| &member.id)
        .collect();
    let month = today.format("%Y-%m").to_string();
    organiser
        .patch(
            &format!("{path}/dues"),
            json!({ "month": month, "membershipIds": paid_ids, "isPaid": true }),
        )
        .await?;
    Ok(())
}
