import { queryNumber, runSql } from '../support/postgres';
import type { WriteLog } from './load';

/** Each query selects the rows that break its invariant. */
const VIOLATION_QUERIES = {
  'sessions over capacity': `
    SELECT FROM club_sessions s
    WHERE capacity < (SELECT count(*) FROM replies WHERE session_id = s.id AND state = 'attending')`,
  'waitlists beside a free place': `
    SELECT FROM club_sessions s
    WHERE capacity > (SELECT count(*) FROM replies WHERE session_id = s.id AND state = 'attending')
      AND EXISTS (SELECT FROM replies WHERE session_id = s.id AND state = 'waitlisted')`,
  'waitlists with gaps': `
    SELECT FROM replies GROUP BY session_id HAVING max(wait_position) <> count(wait_position)`,
  'ratings that differ from their deltas': `
    SELECT FROM memberships m
    WHERE rating <> starting_rating
      + (SELECT coalesce(sum(rating_delta), 0) FROM game_players WHERE membership_id = m.id)`,
  'line-up copies that differ from their players': `
    SELECT FROM games g
    WHERE membership_ids <> ARRAY(SELECT membership_id FROM game_players WHERE game_id = g.id ORDER BY slot)`,
  'event records that differ from their games': `
    SELECT FROM memberships m
    WHERE games_played <> (SELECT coalesce(sum(game_count), 0) FROM event_records WHERE membership_id = m.id)`,
  'transactions left open': `
    SELECT FROM pg_stat_activity
    WHERE state LIKE 'idle in transaction%' AND state_change < now() - interval '1 second'`,
};

export async function countViolations(databaseUrl: string): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const [name, sql] of Object.entries(VIOLATION_QUERIES)) {
    counts[name] = await queryNumber(databaseUrl, `SELECT count(*) FROM (${sql}) AS violations`);
  }
  return counts;
}

export async function countMissingWrites(databaseUrl: string, writeLog: WriteLog): Promise<number> {
  const rows = await runSql(
    databaseUrl,
    `SELECT write_id::text FROM applied_writes
     UNION ALL SELECT id || ' ' || score_b FROM games WHERE status = 'final'
     UNION ALL SELECT membership_id || ' ' || (state <> 'absent')
       FROM replies JOIN club_sessions s ON s.id = session_id AND s.status = 'open'`,
  );
  const storedFacts = new Set(rows.split('\n'));
  const acknowledgedFacts = [
    ...writeLog.replyWriteIds,
    ...[...writeLog.scoreBByGameId, ...writeLog.isAttendingByMembershipId].map((pair) =>
      pair.join(' '),
    ),
  ];
  return acknowledgedFacts.filter((fact) => !storedFacts.has(fact)).length;
}
