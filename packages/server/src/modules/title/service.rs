use chrono::{DateTime, Utc};
use sqlx::types::Json;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::catalogue::TITLES;
use super::progress::TitleProgress;
use super::queries::{self, MemberTitles, ReplaysByMembership};
use super::replay::Replay;
use super::schema::{TitleCollection, TitleStatus};
use crate::error::{AppError, AppResult};
use crate::extractors::ClubMember;
use crate::state::AppState;

/// Awards and withdraws the titles of a game's players, after its score or void is stored.
/// The caller holds the locks on the four memberships.
///
/// Only a title that held before this change is withdrawn, so one that a merge kept stays.
pub async fn sync_titles(
    connection: &mut PgConnection,
    game_id: Uuid,
    now: DateTime<Utc>,
) -> AppResult<()> {
    let mut replays = ReplaysByMembership::new();
    let mut previous_titles = Vec::new();
    for stored in queries::load_game_progress(connection, game_id).await? {
        let id = stored.membership_id;
        let title_keys = stored.progress.list_title_keys();
        previous_titles.extend(title_keys.into_iter().map(|key| (id, key)));
        replays.insert(
            id,
            Replay::resume(stored.checkpoint, stored.game_started_at),
        );
    }
    replay_games(connection, &mut replays, now).await?;

    let lost_titles: MemberTitles = previous_titles
        .into_iter()
        .filter(|(id, key)| {
            let replay = replays.get(id);
            replay.is_some_and(|replay| !replay.progress.list_title_keys().contains(key))
        })
        .map(|(id, key)| (id, key.to_owned()))
        .unzip();
    queries::save_progress(connection, &replays, &lost_titles, Some(game_id), now).await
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
    let mut replays: ReplaysByMembership = replayed_ids
        .into_iter()
        .map(|id| (id, Replay::default()))
        .collect();
    replay_games(connection, &mut replays, now).await?;
    queries::save_progress(connection, &replays, &MemberTitles::default(), None, now).await
}

async fn replay_games(
    connection: &mut PgConnection,
    replays: &mut ReplaysByMembership,
    now: DateTime<Utc>,
) -> AppResult<()> {
    for game in queries::load_title_games(connection, replays).await? {
        let replay = replays.entry(game.membership_id).or_default();
        replay.add_game(&game, now);
    }
    Ok(())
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

/// Clears the displayed title of each player of `game_id` who no longer holds it in any club.
///
/// Call it after the commit of `sync_titles`. That transaction holds memberships, and a profile
/// change locks the user before them, so updating a user inside it could deadlock. For the same
/// reason each user has a statement of their own.
pub async fn clear_withdrawn_displayed_titles(pool: &PgPool, game_id: Uuid) -> AppResult<()> {
    let users = sqlx::query!(
        "SELECT m.user_id, m.displayed_title_key
         FROM game_players p JOIN memberships m ON m.id = p.membership_id
         WHERE p.game_id = $1 AND m.displayed_title_key IS NOT NULL AND NOT EXISTS (
             SELECT FROM memberships held JOIN title_awards a ON a.membership_id = held.id
             WHERE held.user_id = m.user_id AND a.title_key = m.displayed_title_key
         )",
        game_id,
    )
    .fetch_all(pool)
    .await?;
    for user in users {
        sqlx::query!(
            "UPDATE users SET displayed_title_key = NULL WHERE id = $1 AND displayed_title_key = $2",
            user.user_id,
            user.displayed_title_key,
        )
        .execute(pool)
        .await?;
    }
    Ok(())
}
