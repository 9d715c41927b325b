//! A seeded club, and what its organiser does.

use anyhow::Context;
use chrono::NaiveDate;
use rand::RngExt;
use rand::rngs::StdRng;
use serde_json::{Value, json};

use super::client::{Client, read_string};
use super::people::Person;

const NAME_ONLY_STRENGTH: i32 = 1400;

pub struct Circle {
    pub path: String,
    pub organiser: Client,
    pub members: Vec<Member>,
    /// The fields that its sessions have in common.
    pub session_settings: Value,
}

pub struct Member {
    pub id: String,
    strength: i32,
}

impl Circle {
    /// The first of `people` is the owner.
    pub async fn create(
        club: Value,
        session_settings: Value,
        people: &[&Person],
    ) -> anyhow::Result<Self> {
        let organiser = people[0].client.clone();
        let club = organiser.post("/clubs", club).await?;
        let mut members = vec![Member {
            id: read_string(&club["membershipId"])?,
            strength: people[0].strength,
        }];
        for person in &people[1..] {
            let joined = person
                .client
                .post("/clubs/join", json!({ "inviteCode": club["inviteCode"] }))
                .await?;
            members.push(Member {
                id: read_string(&joined["membershipId"])?,
                strength: person.strength,
            });
        }
        let path = format!("/clubs/{}", read_string(&club["id"])?);
        Ok(Self {
            path,
            organiser,
            members,
            session_settings,
        })
    }

    pub async fn add_name_only_member(
        &mut self,
        display_name: &str,
        gender: &str,
    ) -> anyhow::Result<()> {
        let request = json!({ "displayName": display_name, "gender": gender });
        let member = self
            .organiser
            .post(&format!("{}/members", self.path), request)
            .await?;
        self.members.push(Member {
            id: read_string(&member["id"])?,
            strength: NAME_ONLY_STRENGTH,
        });
        Ok(())
    }

    /// Returns the session's path.
    pub async fn publish_session(
        &self,
        date: NaiveDate,
        overrides: Value,
    ) -> anyhow::Result<String> {
        let mut request = json!({ "date": date });
        for fields in [&self.session_settings, &overrides] {
            for (name, value) in fields
                .as_object()
                .context("session fields must be an object")?
            {
                request[name] = value.clone();
            }
        }
        let session = self
            .organiser
            .post(&format!("{}/sessions", self.path), request)
            .await?;
        Ok(format!("/sessions/{}", read_string(&session["id"])?))
    }

    pub async fn set_replies(
        &self,
        session_path: &str,
        member_indexes: impl IntoIterator<Item = usize>,
        state: &str,
    ) -> anyhow::Result<()> {
        for index in member_indexes {
            let path = format!("{session_path}/replies/{}", self.members[index].id);
            self.organiser.put(&path, json!({ "state": state })).await?;
        }
        Ok(())
    }

    pub async fn mark_paid(
        &self,
        session_path: &str,
        member_index: usize,
        method: &str,
    ) -> anyhow::Result<()> {
        let path = format!("{session_path}/payments/{}", self.members[member_index].id);
        self.organiser
            .patch(&path, json!({ "isPaid": true, "method": method }))
            .await?;
        Ok(())
    }

    /// Generates, starts and scores a round.
    pub async fn play_round(&self, session_path: &str, rng: &mut StdRng) -> anyhow::Result<()> {
        let round = self
            .organiser
            .post(&format!("{session_path}/rounds"), json!({}))
            .await?;
        self.organiser
            .post(
                &format!("/rounds/{}/start", read_string(&round["id"])?),
                json!({}),
            )
            .await?;
        for game in round["games"]
            .as_array()
            .context("the round has no games")?
        {
            let membership_ids: Vec<String> =
                serde_json::from_value(game["membershipIds"].clone())?;
            let advantage =
                self.sum_strength(&membership_ids[..2]) - self.sum_strength(&membership_ids[2..]);
            let (score_a, score_b) = simulate_game(advantage, rng);
            let path = format!("/games/{}/score", read_string(&game["id"])?);
            self.organiser
                .put(&path, json!({ "scoreA": score_a, "scoreB": score_b }))
                .await?;
        }
        Ok(())
    }

    fn sum_strength(&self, membership_ids: &[String]) -> i32 {
        let team = self
            .members
            .iter()
            .filter(|member| membership_ids.contains(&member.id));
        team.map(|member| member.strength).sum()
    }
}

/// Plays a 21-point game rally by rally. `advantage` is team A's strength minus team B's.
fn simulate_game(advantage: i32, rng: &mut StdRng) -> (i32, i32) {
    let rally_probability = 0.5 + f64::from(advantage) / 6000.0;
    let (mut score_a, mut score_b) = (0_i32, 0_i32);
    while score_a.max(score_b) < 30 && (score_a.max(score_b) < 21 || (score_a - score_b).abs() < 2)
    {
        if rng.random_bool(rally_probability) {
            score_a += 1;
        } else {
            score_b += 1;
        }
    }
    (score_a, score_b)
}
