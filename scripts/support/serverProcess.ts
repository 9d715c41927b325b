import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand } from './commands';
import { SERVER_DIRECTORY } from './paths';
import { findFreePort, waitForUrl } from './ports';

const RELEASE_DIRECTORY = path.join(SERVER_DIRECTORY, 'target/release');

export interface ServerProcess {
  origin: string;
  port: number;
  readLog(): string;
  readResidentMib(): number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface ServerOptions {
  databaseUrl: string;
  port?: number;
  logFilter?: string;
}

export function buildReleaseServers(): Promise<void> {
  return runCommand('cargo', ['build', '--release', '--workspace', '--bins'], {
    cwd: SERVER_DIRECTORY,
  });
}

/** The production binary. Its per-IP limit is lifted, since all load comes from loopback. */
export function startProductionServer(options: ServerOptions): Promise<ServerProcess> {
  return startServer('hanewa-server', ['serve'], options);
}

/** The same library with fake senders, through which a script can sign in and receive pushes. */
export function startDevServer(options: ServerOptions, ...args: string[]): Promise<ServerProcess> {
  return startServer('hanewa-dev', ['--no-seed', ...args], options);
}

async function startServer(
  binaryName: string,
  args: string[],
  options: ServerOptions,
): Promise<ServerProcess> {
  const port = options.port ?? (await findFreePort());
  const origin = `http://127.0.0.1:${port}`;
  const logPath = path.join(tmpdir(), `${binaryName}-${process.pid}.log`);
  const child = spawn(path.join(RELEASE_DIRECTORY, binaryName), args, {
    stdio: ['ignore', openSync(logPath, 'w'), 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: options.databaseUrl,
      RUST_LOG: options.logFilter ?? 'info',
      NO_COLOR: '1',
      PORT: String(port),
      LISTEN_ADDRESS: `127.0.0.1:${port}`,
      PUBLIC_URL: origin,
      SECRET_KEY: crypto.randomUUID(),
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      MAIL_FROM: 'no-reply@example.com',
      OPERATOR_NAME: 'Hanewa',
      OPERATOR_ADDRESS: 'Tokyo',
      OPERATOR_EMAIL: 'support@example.com',
      REQUEST_RATE_LIMIT: '1000000',
    },
  });
  const exit = new AbortController();
  const killChild = (): boolean => child.kill('SIGKILL');
  process.on('exit', killChild);
  child.on('exit', (code) => {
    process.off('exit', killChild);
    exit.abort(new Error(`${binaryName} exited with code ${code}`));
  });
  await waitForUrl(`${origin}/api/v1/health`, exit.signal);

  return {
    origin,
    port,
    readLog: () => readFileSync(logPath, 'utf8'),
    readResidentMib() {
      const status = readFileSync(`/proc/${child.pid}/status`, 'utf8');
      return Number(/VmRSS:\s+(\d+)/.exec(status)?.[1]) / 1024;
    },
    async stop(signal = 'SIGTERM') {
      if (child.kill(signal)) await once(child, 'exit');
    },
  };
}
