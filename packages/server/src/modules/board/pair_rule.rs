//! A club's preferred and avoid pairs. A pair has one row, so it cannot be both.

use uuid::Uuid;

use super::schema::PairRule;
use crate::db::resolve_membership_ids;
use crate::enums::PairRuleKind;
use crate::error::{AppError, AppResult};
use crate::state::AppState;

const MAX_RULE_COUNT: i64 = 200;

pub async fn list_pair_rules(state: &AppState, club_id: Uuid) -> AppResult<Vec<PairRule>> {
    let now = state.now();
    Ok(sqlx::query!(
        r#"SELECT r.kind, first.player AS "first_player!", second.player AS "second_player!"
           FROM pair_rules r
           JOIN membership_players first ON first.id = r.first_membership_id
           JOIN membership_players second ON second.id = r.second_membership_id
           WHERE r.club_id = $1
           ORDER BY first.display_name, second.display_name"#,
        club_id,
    )
    .map(|row| PairRule {
        kind: row.kind,
        first_player: row.first_player.into_player(now),
        second_player: row.second_player.into_player(now),
    })
    .fetch_all(&state.pool)
    .await?)
}

pub async fn set_pair_rule(
    state: &AppState,
    club_id: Uuid,
    membership_ids: [Uuid; 2],
    kind: PairRuleKind,
) -> AppResult<()> {
    let mut connection = state.pool.acquire().await?;
    let resolved_ids = resolve_membership_ids(&mut connection, club_id, &membership_ids).await?;
    let (first_id, second_id) = match *resolved_ids {
        [left_id, right_id] if left_id != right_id => {
            (left_id.min(right_id), left_id.max(right_id))
        }
        _ => {
            let message = "firstMembershipId and secondMembershipId name the same member";
            return Err(AppError::unprocessable("invalid_pair", message));
        }
    };
    let result = sqlx::query!(
        "INSERT INTO pair_rules (club_id, first_membership_id, second_membership_id, kind)
         SELECT $1, $2, $3, $4
         WHERE $5 > (
             SELECT count(*) FROM pair_rules
             WHERE club_id = $1 AND (first_membership_id, second_membership_id) <> ($2, $3)
         )
         ON CONFLICT (first_membership_id, second_membership_id) DO UPDATE SET kind = excluded.kind",
        club_id,
        first_id,
        second_id,
        kind as PairRuleKind,
        MAX_RULE_COUNT,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 {
        let message = format!("a club has at most {MAX_RULE_COUNT} pair rules");
        return Err(AppError::conflict("pair_rule_limit", message));
    }
    Ok(())
}

pub async fn delete_pair_rule(
    state: &AppState,
    club_id: Uuid,
    mut membership_ids: [Uuid; 2],
) -> AppResult<()> {
    membership_ids.sort();
    sqlx::query!(
        "DELETE FROM pair_rules WHERE club_id = $1 AND first_membership_id = $2 AND second_membership_id = $3",
        club_id,
        membership_ids[0],
        membership_ids[1],
    )
    .execute(&state.pool)
    .await?;
    Ok(())
}
