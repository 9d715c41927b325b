use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::generator::GeneratedRound;
use super::schema::{PairingMode, PairingPriority};
use super::snapshot::{Attendance, Snapshot, StoredPlayer, StoredRound, collect_player_ids};
use crate::club_time::Schedule;
use crate::db::lock_session;
use crate::error::{AppError, AppResult};
use crate::extractors::SessionViewer;
use crate::modules::game::lineup::{Lineup, replace_lineups};
use crate::modules::game::score::GameFormat;
use crate::modules::reply::service::require_open_session;
use crate::player::is_pro_active;

/// Locks the session, so that the snapshot stays true until the transaction ends.
pub async fn lock_snapshot(
    connection: &mut PgConnection,
    viewer: &SessionViewer,
    now: DateTime<Utc>,
) -> AppResult<Snapshot> {
    lock_session(connection, viewer.session_id).await?;
    load_snapshot(connection, viewer, now).await
}

/// [`lock_snapshot`] for a change that a closed or cancelled session refuses.
pub async fn lock_open_snapshot(
    connection: &mut PgConnection,
    viewer: &SessionViewer,
    now: DateTime<Utc>,
) -> AppResult<Snapshot> {
    require_open_session(&lock_session(connection, viewer.session_id).await?)?;
    load_snapshot(connection, viewer, now).await
}

pub async fn load_snapshot(
    connection: &mut PgConnection,
    viewer: &SessionViewer,
    now: DateTime<Utc>,
) -> AppResult<Snapshot> {
    // A score can start a round before its queued start arrives; its other games then read as live.
    let session = sqlx::query!(
        r#"SELECT s.status, s.starts_at, s.ends_at, s.court_count, s.target_points, s.has_deuce,
                  s.pairing_mode AS "mode: PairingMode",
                  c.pairing_priority AS "priority: PairingPriority",
                  (SELECT expires_at FROM club_entitlements WHERE club_id = s.club_id) AS tools_expire_at,
                  ARRAY(
                      SELECT ROW(
                          r.id, r.number, r.is_refill, r.court_count, r.mode,
                          CASE WHEN r.started_at IS NULL THEN r.available_ids ELSE '{}' END,
                          r.started_at,
                          ARRAY(
                              SELECT ROW(
                                  g.id, g.court_number,
                                  CASE WHEN g.status = 'planned' AND r.started_at IS NOT NULL
                                       THEN 'live' ELSE g.status END,
                                  g.event, g.score_a, g.score_b, g.membership_ids, g.ratings_before
                              )::board_game
                              FROM games g
                              WHERE g.round_id = r.id
                              ORDER BY g.court_number
                          )
                      )::board_round
                      FROM rounds r
                      WHERE r.session_id = s.id AND (r.started_at IS NOT NULL OR r.discarded_at IS NULL)
                      ORDER BY r.started_at, r.sequence
                  ) AS "rounds!: Vec<StoredRound>"
           FROM club_sessions s
           JOIN clubs c ON c.id = s.club_id
           WHERE s.id = $1"#,
        viewer.session_id,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(|| AppError::not_found("not_found", "the session does not exist"))?;

    let players = sqlx::query_as!(
        StoredPlayer,
        r#"SELECT m.player AS "player!", m.rating AS "rating!",
                  r.membership_id IS NOT NULL AS "is_attending!",
                  r.arrival_time, r.departure_time, coalesce(r.is_on_break, false) AS "is_on_break!"
           FROM (SELECT * FROM replies WHERE session_id = $1 AND state = 'attending') r
           FULL JOIN unnest($2::uuid[]) AS in_games (membership_id) USING (membership_id)
           JOIN membership_players m ON m.id = membership_id
           ORDER BY m.id"#,
        viewer.session_id,
        &collect_player_ids(&session.rounds),
    )
    .fetch_all(connection)
    .await?;

    let has_organiser_tools = is_pro_active(session.tools_expire_at, now);
    let (started_rounds, planned_rounds) = session
        .rounds
        .into_iter()
        .partition(|round| round.started_at.is_some());
    Ok(Snapshot {
        session_id: viewer.session_id,
        club_id: viewer.club_id,
        now,
        status: session.status,
        schedule: Schedule::new(session.starts_at, session.ends_at, viewer.time_zone),
        court_count: session.court_count,
        format: GameFormat::new(session.target_points, session.has_deuce),
        mode: session.mode,
        priority: if has_organiser_tools {
            session.priority
        } else {
            PairingPriority::Balanced
        },
        has_organiser_tools,
        players,
        started_rounds,
        planned_rounds,
    })
}

/// Stores `rounds` as planned rounds, in order.
pub async fn insert_rounds(
    connection: &mut PgConnection,
    snapshot: &Snapshot,
    rounds: &[GeneratedRound],
) -> AppResult<()> {
    let (available_round_ids, available_ids): (Vec<Uuid>, Vec<Uuid>) = (rounds.iter())
        .flat_map(|round| {
            round
                .attendance
                .available_ids
                .iter()
                .map(|&id| (round.id, id))
        })
        .unzip();
    sqlx::query!(
        "INSERT INTO rounds (id, session_id, number, is_refill, court_count, mode, available_ids)
         SELECT r.id, $1, r.number, r.is_refill, $2, $3, ARRAY(
             SELECT a.membership_id
             FROM UNNEST($7::uuid[], $8::uuid[]) AS a (round_id, membership_id)
             WHERE a.round_id = r.id
             ORDER BY a.membership_id
         )
         FROM UNNEST($4::uuid[], $5::integer[], $6::boolean[]) AS r (id, number, is_refill)
         ORDER BY r.number, r.is_refill",
        snapshot.session_id,
        snapshot.court_count,
        snapshot.mode as PairingMode,
        &rounds.iter().map(|round| round.id).collect::<Vec<_>>(),
        &rounds.iter().map(|round| round.number).collect::<Vec<_>>(),
        &rounds
            .iter()
            .map(|round| round.refilled_court_number.is_some())
            .collect::<Vec<_>>(),
        &available_round_ids,
        &available_ids,
    )
    .execute(&mut *connection)
    .await?;

    let mut lineups: Vec<(Uuid, Lineup)> = Vec::new();
    let mut round_ids = Vec::new();
    let mut court_numbers = Vec::new();
    for round in rounds {
        for (&lineup, court_number) in round
            .games
            .iter()
            .zip(round.refilled_court_number.unwrap_or(1)..)
        {
            // Time-ordered ids keep the play order of games whose `started_at` is equal.
            lineups.push((Uuid::now_v7(), lineup));
            round_ids.push(round.id);
            court_numbers.push(court_number);
        }
    }
    sqlx::query!(
        "INSERT INTO games (id, session_id, round_id, court_number, event)
         SELECT id, $1, round_id, court_number, 'OPEN'
         FROM UNNEST($2::uuid[], $3::uuid[], $4::integer[]) AS g (id, round_id, court_number)",
        snapshot.session_id,
        &lineups.iter().map(|(id, _)| *id).collect::<Vec<_>>(),
        &round_ids,
        &court_numbers,
    )
    .execute(&mut *connection)
    .await?;
    replace_lineups(connection, &lineups).await
}

/// Discards the planned round at `planned_index` and all after it.
pub async fn discard_rounds(
    connection: &mut PgConnection,
    snapshot: &mut Snapshot,
    planned_index: usize,
) -> AppResult<()> {
    let round_ids: Vec<Uuid> = snapshot
        .planned_rounds
        .drain(planned_index..)
        .map(|round| round.id)
        .collect();
    sqlx::query!(
        "UPDATE rounds SET discarded_at = $2 WHERE id = ANY($1)",
        &round_ids,
        snapshot.now
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Starts the round's games, and records whom of `attendance` they leave out.
pub async fn mark_round_started(
    connection: &mut PgConnection,
    round_id: Uuid,
    attendance: &Attendance,
    started_at: DateTime<Utc>,
) -> AppResult<()> {
    // Network delay blurs a queued start's time, so it never precedes a round generated before it.
    sqlx::query!(
        "WITH started_round AS (
             UPDATE rounds r
             SET started_at = coalesce(r.started_at, greatest($2, (
                 SELECT max(earlier.started_at) FROM rounds earlier
                 WHERE earlier.session_id = r.session_id AND earlier.sequence < r.sequence
             )))
             WHERE r.id = $1
             RETURNING r.started_at
         ), started_games AS (
             UPDATE games SET status = 'live', started_at = (SELECT started_at FROM started_round)
             WHERE round_id = $1 AND status = 'planned'
         )
         INSERT INTO round_rests (round_id, membership_id, is_away)
         SELECT $1, attendee_id, attendee_id = ANY($4)
         FROM UNNEST($3::uuid[] || $4::uuid[]) AS attendee_id
         WHERE attendee_id NOT IN (
             SELECT p.membership_id FROM games g JOIN game_players p ON p.game_id = g.id
             WHERE g.round_id = $1
         )
         ON CONFLICT DO NOTHING",
        round_id,
        started_at,
        &attendance.available_ids,
        &attendance.away_ids,
    )
    .execute(connection)
    .await?;
    Ok(())
}
