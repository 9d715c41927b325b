//! Debts across sessions and months: a user's own, and a club's.

use sqlx::types::Json;
use uuid::Uuid;

use super::debt_schema::{Arrears, ClubBalance, Debt, MemberArrears, SettleDebtsRequest};
use super::ledger::set_status;
use super::reminder::REMINDER_INTERVAL;
use crate::db::resolve_membership_id;
use crate::error::AppResult;
use crate::events::EventKind;
use crate::modules::due;
use crate::modules::due::charge::StatusEdit;
use crate::state::AppState;

/// The clubs that `user_id` owes something, as a member or as a visitor.
pub async fn list_balances(state: &AppState, user_id: Uuid) -> AppResult<Vec<ClubBalance>> {
    let rows = sqlx::query!(
        r#"SELECT c.id, c.name, c.payment_instructions, b.total_amount AS "total_amount!",
                  b.items AS "items!: Json<Vec<Debt>>"
           FROM memberships m
           JOIN clubs c ON c.id = m.club_id
           JOIN balances b ON b.membership_id = m.id
           WHERE m.user_id = $1 AND m.left_at IS NULL
           ORDER BY c.name, c.id"#,
        user_id,
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(rows
        .into_iter()
        .map(|row| ClubBalance {
            club_id: row.id,
            club_name: row.name,
            payment_instructions: row.payment_instructions,
            total_amount: row.total_amount,
            items: row.items.0,
        })
        .collect())
}

pub async fn get_arrears(state: &AppState, club_id: Uuid) -> AppResult<Arrears> {
    let now = state.now();
    let rows = sqlx::query!(
        r#"SELECT m.player AS "player!", m.left_at, r.sent_at AS "reminded_at?",
                  b.total_amount AS "total_amount!", b.items AS "items!: Json<Vec<Debt>>"
           FROM membership_players m
           JOIN balances b ON b.membership_id = m.id
           LEFT JOIN payment_reminders r ON r.membership_id = m.id AND r.sent_at > $2
           WHERE m.club_id = $1
           ORDER BY b.total_amount DESC, m.display_name, m.id"#,
        club_id,
        now - REMINDER_INTERVAL,
    )
    .fetch_all(&state.pool)
    .await?;

    let members: Vec<_> = rows
        .into_iter()
        .map(|row| MemberArrears {
            can_be_reminded: row.player.user_id.is_some()
                && row.left_at.is_none()
                && row.reminded_at.is_none(),
            player: row.player.into_player(now),
            has_left: row.left_at.is_some(),
            total_amount: row.total_amount,
            items: row.items.0,
            reminded_at: row.reminded_at,
        })
        .collect();
    Ok(Arrears {
        total_amount: members.iter().map(|member| member.total_amount).sum(),
        members,
    })
}

pub async fn settle_debts(
    state: &AppState,
    club_id: Uuid,
    membership_id: Uuid,
    request: SettleDebtsRequest,
) -> AppResult<()> {
    let mut transaction = state.pool.begin().await?;
    let session_ids = sqlx::query_scalar!(
        "SELECT id FROM club_sessions WHERE club_id = $1 AND id = ANY ($2) ORDER BY id FOR NO KEY UPDATE",
        club_id,
        &request.session_ids,
    )
    .fetch_all(&mut *transaction)
    .await?;
    let membership_ids = [resolve_membership_id(&mut transaction, club_id, membership_id).await?];

    let edit = StatusEdit {
        is_paid: request.is_paid,
        method: request.method,
        edited_at: state.now(),
    };
    set_status(&mut transaction, &session_ids, &membership_ids, &edit).await?;
    due::service::set_status(&mut transaction, &request.months, &membership_ids, &edit).await?;
    transaction.commit().await?;

    for session_id in session_ids {
        state.events.publish(session_id, EventKind::Payments);
    }
    Ok(())
}
