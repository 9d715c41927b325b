//! Plays each scenario with the product's generator and prints one JSON run per line, for
//! `evaluation/evaluate.mjs`.

use std::error::Error;
use std::io::Write;
use std::ops::RangeInclusive;
use std::path::PathBuf;
use std::time::Instant;

use clap::{Parser, ValueEnum};
use hanewa_pairing::{
    Gender, History, Lineup, Mode, PairKind, PairRule, Player, Priority, RestCount, RoundRecord,
    RoundRequest, generate_round,
};
use serde::{Deserialize, Serialize};

const SEEDS: RangeInclusive<u64> = 1..=20;

#[derive(Parser)]
struct Arguments {
    scenarios_file: PathBuf,
    #[arg(long, value_enum, default_value = "balanced")]
    priority: PriorityArgument,
}

#[derive(Clone, Copy, ValueEnum)]
enum PriorityArgument {
    Balanced,
    Variety,
    SimilarLevel,
}

#[derive(Deserialize)]
#[serde(remote = "Mode", rename_all = "camelCase")]
enum ModeDefinition {
    Open,
    Mixed,
    GenderSplit,
}

#[derive(Deserialize)]
#[serde(remote = "Gender", rename_all = "camelCase")]
enum GenderDefinition {
    Male,
    Female,
    Unspecified,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct Scenario {
    name: String,
    court_count: usize,
    round_count: u64,
    #[serde(with = "ModeDefinition")]
    mode: Mode,
    players: Vec<ScenarioPlayer>,
    avoid_pairs: Vec<[String; 2]>,
    prefer_pairs: Vec<[String; 2]>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ScenarioPlayer {
    id: String,
    #[serde(with = "GenderDefinition")]
    gender: Gender,
    rating: i32,
    first_round: u64,
    last_round: u64,
}

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct Run<'a> {
    scenario: &'a str,
    seed: u64,
    rounds: Vec<Vec<Lineup<&'a str>>>,
    durations_ms: Vec<f64>,
}

fn main() -> Result<(), Box<dyn Error>> {
    let arguments = Arguments::parse();
    let priority = match arguments.priority {
        PriorityArgument::Balanced => Priority::Balanced,
        PriorityArgument::Variety => Priority::Variety,
        PriorityArgument::SimilarLevel => Priority::SimilarLevel,
    };
    let path = arguments.scenarios_file;
    let text = std::fs::read_to_string(&path)
        .map_err(|error| format!("cannot read scenarios_file {}: {error}", path.display()))?;
    let scenarios: Vec<Scenario> = serde_json::from_str(&text)?;

    let mut output = std::io::stdout().lock();
    for scenario in &scenarios {
        for seed in SEEDS {
            let run = simulate_scenario(scenario, priority, seed);
            writeln!(output, "{}", serde_json::to_string(&run)?)?;
        }
    }
    Ok(())
}

fn simulate_scenario(scenario: &Scenario, priority: Priority, seed: u64) -> Run<'_> {
    let rules: Vec<_> = create_rules(&scenario.avoid_pairs, PairKind::Avoid)
        .chain(create_rules(&scenario.prefer_pairs, PairKind::Prefer))
        .collect();
    let mut history = History::default();
    let mut run = Run {
        scenario: &scenario.name,
        seed,
        rounds: Vec::new(),
        durations_ms: Vec::new(),
    };

    for round_number in 1..=scenario.round_count {
        let (present, away): (Vec<_>, Vec<_>) = (scenario.players.iter())
            .partition(|player| (player.first_round..=player.last_round).contains(&round_number));
        let players: Vec<_> = (present.iter())
            .map(|player| Player {
                id: player.id.as_str(),
                gender: player.gender,
                rating: player.rating,
            })
            .collect();
        let away_ids: Vec<_> = away.iter().map(|player| player.id.as_str()).collect();

        #[allow(
            clippy::disallowed_methods,
            reason = "the simulator measures real elapsed time"
        )]
        let start_instant = Instant::now();
        let result = generate_round(&RoundRequest {
            players: &players,
            court_count: scenario.court_count,
            mode: scenario.mode,
            priority,
            rules: &rules,
            history: &history,
            rejected_games: &[],
            seed: seed * scenario.round_count + round_number,
        });
        run.durations_ms
            .push(start_instant.elapsed().as_secs_f64() * 1000.0);

        match result {
            Ok(round) => {
                history.record_round(RoundRecord {
                    games: &round.games,
                    resting_ids: &round.resting_ids,
                    away_ids: &away_ids,
                    rest_increment: RestCount::ROUND,
                });
                run.rounds.push(round.games);
            }
            Err(error) => {
                eprintln!(
                    "{}, seed {seed}, round {round_number}: {error}",
                    scenario.name
                );
                run.rounds.push(Vec::new());
            }
        }
    }
    run
}

fn create_rules(pairs: &[[String; 2]], kind: PairKind) -> impl Iterator<Item = PairRule<&str>> {
    (pairs.iter()).map(move |pair| PairRule {
        player_ids: pair.each_ref().map(String::as_str),
        kind,
    })
}
