//! How every response shows a person.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::avatar::Avatar;
use crate::enums::{Gender, MemberRole};

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Player {
    pub membership_id: Uuid,
    /// Null for someone without an account.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub display_name: String,
    pub gender: Gender,
    pub role: MemberRole,
    /// Null for someone without an account, who is shown as an initial.
    #[schema(required)]
    pub avatar: Option<Avatar>,
    /// The title that a PRO user shows beside their name.
    #[schema(required)]
    pub title_key: Option<String>,
}

/// The `player` column of the `membership_players` view. Select it as `m.player AS "player!"`.
#[derive(Clone, Debug, sqlx::Type)]
#[sqlx(type_name = "player")]
pub struct PlayerRow {
    pub membership_id: Uuid,
    pub user_id: Option<Uuid>,
    pub display_name: String,
    pub gender: Gender,
    pub role: MemberRole,
    avatar: Option<String>,
    displayed_title_key: Option<String>,
    pro_expires_at: Option<DateTime<Utc>>,
}

impl PlayerRow {
    pub fn into_player(self, now: DateTime<Utc>) -> Player {
        let is_pro = is_pro_active(self.pro_expires_at, now);
        Player {
            membership_id: self.membership_id,
            user_id: self.user_id,
            display_name: self.display_name,
            gender: self.gender,
            role: self.role,
            avatar: self.avatar.map(|stored| Avatar::decode(&stored, is_pro)),
            title_key: self.displayed_title_key.filter(|_| is_pro),
        }
    }
}

pub fn is_pro_active(expires_at: Option<DateTime<Utc>>, now: DateTime<Utc>) -> bool {
    expires_at.is_some_and(|expires_at| expires_at > now)
}
