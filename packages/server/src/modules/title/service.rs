use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use sqlx::types::Json;
use uuid::Uuid;

use super::catalogue::TITLES;
use super::progress::{TitleGame, TitleProgress};
use super::queries::{self, MemberTitles, ProgressByMembership};
use super::schema::{TitleCollection, TitleStatus};
use crate::error::{AppError, AppResult};
use crate::extractors::ClubMember;
use crate::state::AppState;

/// Awards and withdraws the titles of a game's players, after its score or void and the new
/// `games_played` are stored. The caller holds the locks on the four memberships.
///
/// Only a title that held before this change is withdrawn, so one that a merge kept stays.
pub async fn sync_titles(
    connection: &mut PgConnection,
    game_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let mut progress = ProgressByMembership::new();
    let mut previous_titles = Vec::new();
    let mut replayed_ids = Vec::new();
    for (id, stored, can_append) in queries::load_game_progress(connection, game_id).await? {
        previous_titles.extend(stored.list_title_keys().into_iter().map(|key| (id, key)));
        if can_append {
            progress.insert(id, stored);
        } else {
            progress.insert(id, TitleProgress::default());
            replayed_ids.push(id);
        }
    }

    let games = queries::load_title_games(connection, &replayed_ids, Some(game_id)).await?;
    add_games(&mut progress, &games);
    queries::save_progress(connection, &progress, Some(game_id), now).await?;

    let lost_titles: MemberTitles = previous_titles
        .into_iter()
        .filter(|(id, key)| !progress[id].list_title_keys().contains(key))
        .map(|(id, key)| (id, key.to_owned()))
        .unzip();
    if !lost_titles.0.is_empty() {
        queries::withdraw_titles(connection, &lost_titles).await?;
    }
    Ok(())
}

/// Gives the kept entry both entries' titles. Call it after the games have moved to `kept_id`.
pub async fn merge_titles(
    connection: &mut PgConnection,
    kept_id: Uuid,
    retired_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<()> {
    // The partners are replayed too, since their progress names the retired entry.
    let mut replayed_ids = queries::move_awards(connection, kept_id, retired_id).await?;
    replayed_ids.push(kept_id);
    let mut progress: ProgressByMembership = replayed_ids
        .iter()
        .map(|id| (*id, TitleProgress::default()))
        .collect();
    let games = queries::load_title_games(connection, &replayed_ids, None).await?;
    add_games(&mut progress, &games);
    queries::save_progress(connection, &progress, None, now).await
}

fn add_games(progress: &mut ProgressByMembership, games: &[TitleGame]) {
    for game in games {
        progress
            .entry(game.membership_id)
            .or_default()
            .add_game(game);
    }
}

pub async fn get_titles(
    state: &AppState,
    viewer: &ClubMember,
    membership_id: Uuid,
) -> AppResult<TitleCollection> {
    let member = sqlx::query!(
        r#"SELECT m.player AS "player!", t.progress AS "progress?: Json<TitleProgress>"
           FROM membership_players m
           LEFT JOIN title_progress t ON t.membership_id = m.id
           WHERE m.id = $1 AND m.club_id = $2"#,
        membership_id,
        viewer.club_id,
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| {
        let message = format!("membership {membership_id} does not belong to the club");
        AppError::not_found("member_not_found", message)
    })?;
    let awards = sqlx::query!(
        "SELECT title_key, earned_at FROM title_awards WHERE membership_id = $1",
        membership_id,
    )
    .fetch_all(&state.pool)
    .await?;

    let progress = member.progress.unwrap_or_default();
    let titles = TITLES.iter().map(|title| {
        let award = awards.iter().find(|award| award.title_key == title.key);
        TitleStatus {
            key: title.key,
            earned_at: award.map(|award| award.earned_at),
            value: (!title.hidden).then(|| progress.get_value(title.metric)),
        }
    });
    Ok(TitleCollection {
        displayed_title_key: member.player.into_player(state.now()).title_key,
        titles: titles.collect(),
    })
}

/// The title may have been earned in any of the user's clubs.
pub async fn set_displayed_title(
    state: &AppState,
    user_id: Uuid,
    title_key: Option<&str>,
) -> AppResult<()> {
    let result = sqlx::query!(
        "UPDATE users SET displayed_title_key = $2
         WHERE id = $1 AND ($2::text IS NULL OR EXISTS (
             SELECT FROM memberships m JOIN title_awards a ON a.membership_id = m.id
             WHERE m.user_id = $1 AND a.title_key = $2
         ))",
        user_id,
        title_key,
    )
    .execute(&state.pool)
    .await?;
    if result.rows_affected() == 0 {
        let message = "titleKey is not a title that the user has earned";
        return Err(AppError::unprocessable("title_not_earned", message));
    }
    Ok(())
}
