import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const executeFile = promisify(execFile);

/** Runs `sql` through psql and returns its rows, one per line. */
export async function runSql(databaseUrl: string, sql: string): Promise<string> {
  const args = ['--no-psqlrc', '-qAt', '-v', 'ON_ERROR_STOP=1', '-c', sql, databaseUrl];
  return (await executeFile('psql', args, { maxBuffer: Infinity })).stdout.trim();
}

export async function queryNumber(databaseUrl: string, sql: string): Promise<number> {
  return Number(await runSql(databaseUrl, sql));
}

/** The address of a scratch database beside the one in `DATABASE_URL`, which stays untouched. */
export function buildDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/hanewa_dev');
  url.pathname += `_${suffix}`;
  return url.href;
}
