import { createHash } from 'node:crypto';
import path from 'node:path';

import { executeFile } from './postgres';
import { startDevServer } from './serverProcess';

export interface DatasetSize {
  clubCount: number;
  focusMemberCount: number;
  focusSessionCount: number;
}

/** Recreates the database and fills it from `dataset.sql`. */
export async function createDataset(databaseUrl: string, size: DatasetSize): Promise<void> {
  await (await startDevServer({ databaseUrl }, '--reset')).stop();
  await executeFile('psql', [
    '--no-psqlrc',
    '--set=ON_ERROR_STOP=1',
    `--set=club_count=${size.clubCount}`,
    `--set=focus_member_count=${size.focusMemberCount}`,
    `--set=focus_session_count=${size.focusSessionCount}`,
    `--file=${path.join(__dirname, 'dataset.sql')}`,
    databaseUrl,
  ]);
}

export function getClubId(clubIndex: number): string {
  return convertKeyToId(`club ${clubIndex}`);
}

export function getUpcomingSessionId(clubIndex: number): string {
  return convertKeyToId(`session ${clubIndex} 0`);
}

/** Member 0 is the owner. Members 0 to 19 attend the upcoming session. */
export function getMembershipId(clubIndex: number, memberIndex: number): string {
  return convertKeyToId(`member ${clubIndex} ${memberIndex}`);
}

export function getToken(clubIndex: number, memberIndex = 0): string {
  return `user-${clubIndex}-${memberIndex}@example.com`;
}

/** The date `dayCount` days from today in UTC, as `YYYY-MM-DD`. */
export function getDateFromToday(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}

function convertKeyToId(key: string): string {
  const digest = createHash('md5').update(key).digest('hex');
  return digest.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
