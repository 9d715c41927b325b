//! The enums that the database and the API share. `sqlx.toml` maps each to its PostgreSQL type.

use serde::{Deserialize, Serialize};
use sqlx::Type;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "gender", rename_all = "snake_case")]
pub enum Gender {
    Male,
    Female,
    Unspecified,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "language", rename_all = "snake_case")]
pub enum Language {
    Ja,
    En,
}

impl Language {
    /// Returns the one of two translations that is in this language.
    pub fn select<T>(self, japanese: T, english: T) -> T {
        match self {
            Self::Ja => japanese,
            Self::En => english,
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "member_role", rename_all = "snake_case")]
pub enum MemberRole {
    Owner,
    Admin,
    Member,
    Visitor,
}

impl MemberRole {
    pub fn is_organiser(self) -> bool {
        matches!(self, Self::Owner | Self::Admin)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "session_status", rename_all = "snake_case")]
pub enum SessionStatus {
    Open,
    Closed,
    Cancelled,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "reply_state", rename_all = "snake_case")]
pub enum ReplyState {
    Attending,
    Undecided,
    Absent,
    Waitlisted,
    PendingVisitor,
    Rejected,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "pair_rule_kind", rename_all = "snake_case")]
pub enum PairRuleKind {
    Prefer,
    Avoid,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "game_status", rename_all = "snake_case")]
pub enum GameStatus {
    Planned,
    Live,
    Final,
    Void,
}

/// Men's, women's or mixed doubles; `OPEN` is any other line-up.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "UPPERCASE")]
#[sqlx(type_name = "game_event", rename_all = "UPPERCASE")]
pub enum GameEvent {
    Md,
    Wd,
    Xd,
    Open,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema, Type)]
#[serde(rename_all = "camelCase")]
#[sqlx(type_name = "payment_method", rename_all = "snake_case")]
pub enum PaymentMethod {
    Cash,
    Paypay,
}
