use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::enums::Gender;
use crate::modules::game::tier::Tier;
use crate::player::Player;
use crate::text::Text;

/// A current member on the roster.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    /// The same value as `membershipId`.
    pub id: Uuid,
    #[serde(flatten)]
    pub player: Player,
    /// Null when the club hides ratings.
    #[schema(required)]
    pub rating: Option<i32>,
    #[schema(required)]
    pub tier: Option<Tier>,
    pub games_played: i32,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Path)]
pub struct MemberPath {
    pub club_id: Uuid,
    pub membership_id: Uuid,
}

/// A member without an account.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct NewMember {
    #[garde(length(chars, min = 1, max = 40))]
    #[schema(value_type = String, min_length = 1, max_length = 40)]
    pub display_name: Text,
    pub gender: Option<Gender>,
    #[garde(range(min = 1000, max = 2200))]
    #[schema(minimum = 1000, maximum = 2200)]
    pub starting_rating: Option<i32>,
}

/// An absent field keeps its value.
#[derive(Deserialize, Validate, ToSchema)]
#[serde(rename_all = "camelCase")]
#[garde(allow_unvalidated)]
pub struct UpdateMemberRequest {
    /// Only for a name-only member.
    #[garde(length(chars, min = 1, max = 40))]
    #[schema(value_type = Option<String>, min_length = 1, max_length = 40)]
    pub display_name: Option<Text>,
    /// Only for a name-only member.
    pub gender: Option<Gender>,
    /// Only for a member with no games.
    #[garde(range(min = 1000, max = 2200))]
    #[schema(minimum = 1000, maximum = 2200)]
    pub starting_rating: Option<i32>,
}

#[derive(Clone, Copy, PartialEq, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum AssignableRole {
    /// Transfers ownership; the previous owner becomes an admin.
    Owner,
    Admin,
    Member,
}

#[derive(Deserialize, Validate, ToSchema)]
#[garde(allow_unvalidated)]
pub struct SetRoleRequest {
    pub role: AssignableRole,
}
