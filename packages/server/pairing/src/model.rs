use std::fmt::Debug;
use std::hash::Hash;

pub const PLAYERS_PER_COURT: usize = 4;

/// Any small value that identifies a player.
pub trait PlayerId: Copy + Eq + Hash + Debug {}

impl<Id: Copy + Eq + Hash + Debug> PlayerId for Id {}

/// Team A in slots 0 and 1, team B in slots 2 and 3.
pub type Lineup<Id> = [Id; PLAYERS_PER_COURT];

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Gender {
    Male,
    Female,
    /// Counts as whichever gender suits the court.
    Unspecified,
}

#[derive(Clone, Copy, Debug)]
pub struct Player<Id> {
    pub id: Id,
    pub gender: Gender,
    pub rating: i32,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub enum Mode {
    /// Gender is ignored.
    #[default]
    Open,
    /// Teams of one man and one woman are preferred.
    Mixed,
    /// Each court holds a single gender.
    GenderSplit,
}

#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub enum Priority {
    /// Each court takes the split with the smallest rating gap.
    #[default]
    Balanced,
    /// New partners outweigh the rating gap.
    Variety,
    /// Players of similar rating share a court.
    SimilarLevel,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PairKind {
    Prefer,
    Avoid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct PairRule<Id> {
    pub player_ids: [Id; 2],
    pub kind: PairKind,
}

#[derive(Clone, Debug, PartialEq, Eq)]
pub struct Round<Id> {
    pub games: Vec<Lineup<Id>>,
    /// Available players who are in none of `games`.
    pub resting_ids: Vec<Id>,
}

pub(crate) fn get_teams<Id>([a, b, c, d]: Lineup<Id>) -> [[Id; 2]; 2] {
    [[a, b], [c, d]]
}

pub(crate) fn get_opposing_pairs<Id: Copy>([a, b, c, d]: Lineup<Id>) -> [[Id; 2]; 4] {
    [[a, c], [a, d], [b, c], [b, d]]
}
