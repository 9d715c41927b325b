import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort } from '../support/ports';
import { executeFile } from '../support/postgres';

export interface Cluster {
  databaseUrl: string;
  /** Stops without a checkpoint, as a crash does, and starts again. */
  crashAndRestart(): Promise<void>;
  remove(): Promise<void>;
}

/** A PostgreSQL cluster in a temporary directory, which a script may crash. */
export async function startCluster(): Promise<Cluster> {
  const binaryDirectory = (await executeFile('pg_config', ['--bindir'])).stdout.trim();
  const directory = await mkdtemp(path.join(tmpdir(), 'hanewa-faults-'));
  const port = await findFreePort();

  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? await findPostgresUser() : undefined;
  if (owner) await chown(directory, owner.uid, owner.gid);
  const runProgram = async (name: string, ...args: string[]): Promise<void> => {
    const options = { cwd: directory, ...owner };
    await executeFile(path.join(binaryDirectory, name), ['--pgdata=data', ...args], options);
  };

  await runProgram(
    'initdb',
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
  );
  await runProgram('pg_ctl', 'start', '--log=postgres.log', `--options=-p ${port} -k ${directory}`);
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/hanewa_faults`,
    crashAndRestart: () =>
      runProgram('pg_ctl', 'restart', '--mode=immediate', '--log=postgres.log'),
    async remove() {
      await runProgram('pg_ctl', 'stop', '--mode=immediate');
      await rm(directory, { recursive: true });
    },
  };
}

async function findPostgresUser(): Promise<{ uid: number; gid: number }> {
  const readId = async (flag: string): Promise<number> =>
    Number((await executeFile('id', [flag, 'postgres'])).stdout);
  return { uid: await readId('-u'), gid: await readId('-g') };
}
