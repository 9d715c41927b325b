//! Chooses who plays: the arrangement that the search starts from.

use std::cmp::Reverse;

use rand::Rng;
use rand::seq::SliceRandom;

use crate::model::{Gender, Mode, PLAYERS_PER_COURT};
use crate::rest::RestCount;
use crate::roster::Roster;

#[derive(Clone, Debug)]
pub struct Selection {
    /// Every player index: four for each court, then those who rest.
    pub slots: Vec<usize>,
    pub court_count: usize,
    /// How many courts may hold both men and women.
    pub mixed_court_limit: usize,
}

/// Fills `court_count` courts with the most rested players, breaking ties at random. Gender-split
/// mode gives one selection for each equally fair division of the courts; other modes give one.
pub fn list_selections(roster: &Roster, court_count: usize, rng: &mut impl Rng) -> Vec<Selection> {
    let mut queue: Vec<usize> = (0..roster.candidates.len()).collect();
    queue.shuffle(rng);
    queue.sort_by_key(|&player| {
        let candidate = roster.candidates[player];
        Reverse((
            candidate.rest_count,
            !candidate.has_played,
            candidate.has_just_rested,
        ))
    });
    if roster.mode != Mode::GenderSplit {
        return vec![Selection {
            slots: queue,
            court_count,
            mixed_court_limit: court_count,
        }];
    }

    let create_selection = |mut slots: Vec<usize>, mixed_court_limit| {
        // In this order men and women meet on one court at most, and on none after `fill_courts`.
        slots[..court_count * PLAYERS_PER_COURT].sort_by_key(|&player| {
            match roster.candidates[player].gender {
                Gender::Male => 0,
                Gender::Unspecified => 1,
                Gender::Female => 2,
            }
        });
        Selection {
            slots,
            court_count,
            mixed_court_limit,
        }
    };
    match divide_courts(roster, &queue, court_count) {
        Some(divisions) => divisions
            .into_iter()
            .map(|slots| create_selection(slots, 0))
            .collect(),
        None => vec![create_selection(queue, 1)],
    }
}

/// Lists the divisions of the courts between the genders that get the most rested players on.
/// Returns `None` when every division leaves a court empty, or none gives one gender a court.
fn divide_courts(roster: &Roster, queue: &[usize], court_count: usize) -> Option<Vec<Vec<usize>>> {
    let (male_court_counts, mut divisions): (Vec<usize>, Vec<Vec<usize>>) = (0..=court_count)
        .filter_map(|count| {
            Some((
                count,
                fill_courts(roster, queue, count, court_count - count)?,
            ))
        })
        .unzip();
    let (male_count, female_count) = roster.count_genders(queue);
    let excludes_men = male_count > 0 && male_court_counts == [0];
    let excludes_women = female_count > 0 && male_court_counts == [court_count];
    if excludes_men || excludes_women {
        return None;
    }

    let sum_playing_rests = |slots: &Vec<usize>| {
        (slots[..court_count * PLAYERS_PER_COURT].iter())
            .fold(RestCount::default(), |sum, &player| {
                sum + roster.candidates[player].rest_count
            })
    };
    let highest_sum = divisions.iter().map(sum_playing_rests).max()?;
    divisions.retain(|slots| sum_playing_rests(slots) == highest_sum);
    Some(divisions)
}

/// Takes players in `queue` order while their gender has room. Returns the playing followed by the
/// resting players, or `None` when a court stays short.
fn fill_courts(
    roster: &Roster,
    queue: &[usize],
    male_court_count: usize,
    female_court_count: usize,
) -> Option<Vec<usize>> {
    let slot_count = (male_court_count + female_court_count) * PLAYERS_PER_COURT;
    let mut playing = Vec::with_capacity(queue.len());
    let mut resting = Vec::new();
    for &player in queue {
        let (male_count, female_count) = roster.count_genders(&playing);
        let has_room = match roster.candidates[player].gender {
            Gender::Male => male_count < male_court_count * PLAYERS_PER_COURT,
            Gender::Female => female_count < female_court_count * PLAYERS_PER_COURT,
            Gender::Unspecified => true,
        };
        if has_room && playing.len() < slot_count {
            playing.push(player);
        } else {
            resting.push(player);
        }
    }
    (playing.len() == slot_count).then(|| [playing, resting].concat())
}
