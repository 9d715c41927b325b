/** Two server processes on one database: what must cross between them, and what must run once. */
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import WebSocket from 'ws';

import { createApi, RefusalError, setReply } from '../support/api';
import { getMembershipId, getToken, getUpcomingSessionId } from '../support/dataset';
import { queryNumber, runSql } from '../support/postgres';
import { startProductionServer } from '../support/serverProcess';

const EVENT_TIMEOUT_MS = 10_000;
const MAX_FAILURES_PER_ADDRESS = 20;
const MINUTE_MS = 60_000;
/** How long after the start of a minute both schedulers have finished their jobs. */
const JOB_DURATION_MS = 5000;

type Origins = [string, string];

/** Returns the count of violations for each rule. */
export async function checkTwoInstances(databaseUrl: string): Promise<Record<string, number>> {
  const first = await startProductionServer({ databaseUrl });
  const second = await startProductionServer({ databaseUrl });
  const origins: Origins = [first.origin, second.origin];
  const violations = {
    'events that did not cross':
      (await countLostEvents(origins)) + (await countLostEvents([second.origin, first.origin])),
    'sign-in attempts off the limit': Math.abs(
      (await countAllowedSignInAttempts(origins)) - MAX_FAILURES_PER_ADDRESS,
    ),
    'attendees not reminded exactly once': await countReminderErrors(databaseUrl),
  };
  await Promise.all([first.stop(), second.stop()]);
  return violations;
}

/** Listens on one instance, and replies on the other. */
async function countLostEvents([socketOrigin, writeOrigin]: Origins): Promise<number> {
  const sessionId = getUpcomingSessionId(0);
  const socket = new WebSocket(`${socketOrigin}/api/v1/sessions/${sessionId}/live`);
  const eventTypes: string[] = [];
  socket.on('message', (data) => eventTypes.push(JSON.parse(String(data)).type));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: getToken(0) }));
  await once(socket, 'message');

  const reply = { sessionId, membershipId: getMembershipId(0, 0) };
  await setReply(createApi(writeOrigin, getToken(0)), reply, 'attending');
  const deadline = Date.now() + EVENT_TIMEOUT_MS;
  while (!eventTypes.includes('replies') && Date.now() < deadline) await sleep(20);
  socket.terminate();
  return eventTypes.includes('replies') ? 0 : 1;
}

/** Sends twice the allowed number of wrong codes at once, half of them to each instance. */
async function countAllowedSignInAttempts(origins: Origins): Promise<number> {
  const body = { email: 'limited@example.com', code: '00000000' };
  const attempts = origins.flatMap((origin) =>
    Array.from({ length: MAX_FAILURES_PER_ADDRESS }, () =>
      createApi(origin, '').POST('/api/v1/auth/verify-code', { body }),
    ),
  );
  const isLimited = (result: PromiseSettledResult<unknown>): boolean =>
    result.status === 'rejected' &&
    result.reason instanceof RefusalError &&
    result.reason.status === 429;
  return (await Promise.allSettled(attempts)).filter((result) => !isLimited(result)).length;
}

/** Makes the morning-of reminders due, and waits for the tick on which both instances run jobs. */
async function countReminderErrors(databaseUrl: string): Promise<number> {
  await runSql(
    databaseUrl,
    `UPDATE club_sessions SET starts_at = now() + interval '30 minutes', ends_at = now() + interval '2 hours'
     WHERE status = 'open'`,
  );
  await sleep(MINUTE_MS - (Date.now() % MINUTE_MS) + JOB_DURATION_MS);
  return queryNumber(
    databaseUrl,
    `SELECT count(*) FROM replies r
     JOIN club_sessions s ON s.id = r.session_id AND s.status = 'open'
     JOIN memberships m ON m.id = r.membership_id
     WHERE r.state = 'attending' AND 1 <> (
       SELECT count(*) FROM notifications n
       WHERE n.user_id = m.user_id AND n.session_id = s.id AND n.content ->> 'type' = 'morningOf'
     )`,
  );
}
