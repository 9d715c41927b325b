import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { runCommand } from '../../scripts/support/commands';
import { SERVER_DIRECTORY } from '../../scripts/support/paths';
import { findFreePort, waitForUrl } from '../../scripts/support/ports';

const DEFAULT_DATABASE_URL = 'postgres://localhost/hanewa_dev';

interface TestServerOptions {
  /** Appended to the database name in `DATABASE_URL`, whose own database is left untouched. */
  databaseSuffix: string;
  isSeeded: boolean;
}

/**
 * Builds and starts the dev server on a free port and a recreated database, and publishes its
 * origin as `EXPO_PUBLIC_API_URL`. Returns the function that stops it.
 */
export async function startTestServer({ databaseSuffix, isSeeded }: TestServerOptions) {
  await runCommand('cargo', ['build', '--quiet', '--workspace', '--bins'], {
    cwd: SERVER_DIRECTORY,
  });

  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname += `_${databaseSuffix}`;
  const port = await findFreePort();
  const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');

  const server = spawn(
    path.join(targetDirectory, 'debug/hanewa-dev'),
    ['--reset', ...(isSeeded ? [] : ['--no-seed'])],
    {
      env: { RUST_LOG: 'warn', ...process.env, DATABASE_URL: databaseUrl.href, PORT: String(port) },
      stdio: 'inherit',
    },
  );
  const exit = new AbortController();
  server.on('exit', (code) => exit.abort(new Error(`hanewa-dev exited with code ${code}`)));
  process.on('exit', () => server.kill());

  const serverUrl = `http://127.0.0.1:${port}`;
  await waitForUrl(`${serverUrl}/api/v1/health`, exit.signal);
  process.env.EXPO_PUBLIC_API_URL = serverUrl;

  return async function stopTestServer() {
    if (server.kill('SIGKILL')) await once(server, 'exit');
  };
}
