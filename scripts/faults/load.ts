/** Reply and score load that remembers every write which the server acknowledged. */
import { setTimeout as sleep } from 'node:timers/promises';

import { createApi, RefusalError, setReply, startRound, submitScore } from '../support/api';
import { getMembershipId, getToken, getUpcomingSessionId } from '../support/dataset';

export const CLUB_COUNT = 8;
const MEMBER_COUNT = 40;
const REPLY_WRITERS_PER_CLUB = 4;
const RETRY_DELAY_MS = 50;
const ROUND_INTERVAL_MS = 500;

export interface WriteLog {
  /** `writeId` of each acknowledged reply. */
  replyWriteIds: string[];
  /** The last acknowledged reply of each membership whose later writes were all answered. */
  isAttendingByMembershipId: Map<string, boolean>;
  scoreBByGameId: Map<string, number>;
  failureCount: number;
}

/** Even clubs reply and odd clubs play, until `signal` aborts. */
export async function runLoad(origin: string, signal: AbortSignal): Promise<WriteLog> {
  const writeLog: WriteLog = {
    replyWriteIds: [],
    isAttendingByMembershipId: new Map(),
    scoreBByGameId: new Map(),
    failureCount: 0,
  };
  const repeatWrite = async (write: () => Promise<void>): Promise<void> => {
    while (!signal.aborted) {
      await write().catch(async (error: unknown) => {
        if (error instanceof RefusalError && ![409, 503].includes(error.status)) throw error;
        writeLog.failureCount += 1;
        await sleep(RETRY_DELAY_MS);
      });
    }
  };

  const writers = Array.from({ length: CLUB_COUNT }, (_, clubIndex) =>
    clubIndex % 2 === 0
      ? Array.from({ length: REPLY_WRITERS_PER_CLUB }, (_, writerIndex) =>
          repeatWrite(() => writeReply(origin, clubIndex, writerIndex, writeLog)),
        )
      : [repeatWrite(() => playRound(origin, clubIndex, writeLog))],
  );
  await Promise.all(writers.flat());
  return writeLog;
}

/** Each writer has its own members, so the order of one member's replies is known. */
async function writeReply(
  origin: string,
  clubIndex: number,
  writerIndex: number,
  writeLog: WriteLog,
): Promise<void> {
  const membersPerWriter = MEMBER_COUNT / REPLY_WRITERS_PER_CLUB;
  const memberIndex = writerIndex * membersPerWriter + Math.floor(Math.random() * membersPerWriter);
  const membershipId = getMembershipId(clubIndex, memberIndex);
  const isAttending = Math.random() < 0.7;
  const writeId = crypto.randomUUID();

  writeLog.isAttendingByMembershipId.delete(membershipId);
  await setReply(
    createApi(origin, getToken(clubIndex, memberIndex)),
    { sessionId: getUpcomingSessionId(clubIndex), membershipId },
    isAttending ? 'attending' : 'absent',
    writeId,
  );
  writeLog.replyWriteIds.push(writeId);
  writeLog.isAttendingByMembershipId.set(membershipId, isAttending);
}

async function playRound(origin: string, clubIndex: number, writeLog: WriteLog): Promise<void> {
  const api = createApi(origin, getToken(clubIndex));
  const games = await startRound(api, getUpcomingSessionId(clubIndex));
  await Promise.all(
    games.map(async (game) => {
      const scoreB = Math.floor(Math.random() * 20);
      await submitScore(api, game.id, scoreB);
      writeLog.scoreBByGameId.set(game.id, scoreB);
    }),
  );
  await sleep(ROUND_INTERVAL_MS);
}

/** Sends replies whose connections close a few milliseconds later, in the middle of the request. */
export async function abandonRequests(origin: string, requestCount: number): Promise<void> {
  const url = `${origin}/api/v1/sessions/${getUpcomingSessionId(CLUB_COUNT)}/replies`;
  for (let index = 0; index < requestCount; index += MEMBER_COUNT) {
    await Promise.allSettled(
      Array.from({ length: MEMBER_COUNT }, (_, memberIndex) =>
        fetch(`${url}/${getMembershipId(CLUB_COUNT, memberIndex)}`, {
          method: 'PUT',
          headers: { Authorization: `Bearer ${getToken(CLUB_COUNT)}` },
          body: JSON.stringify({ state: Math.random() < 0.7 ? 'attending' : 'absent' }),
          signal: AbortSignal.timeout(10 + 2 * memberIndex),
        }),
      ),
    );
  }
}
