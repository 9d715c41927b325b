/**
 * `npm run check:faults` breaks the server and its database under load, then checks the data. It
 * ends with two server processes on the same database.
 */
import { setTimeout as sleep } from 'node:timers/promises';

import { runScript } from '../support/commands';
import { createDataset } from '../support/dataset';
import { buildReleaseServers, startProductionServer } from '../support/serverProcess';
import { startCluster, type Cluster } from './cluster';
import { checkTwoInstances } from './instances';
import { countMissingWrites, countViolations } from './invariants';
import { abandonRequests, CLUB_COUNT, runLoad } from './load';

const FAULT_COUNT = 3;
const FAULT_INTERVAL_MS = 2000;
const ABANDONED_REQUEST_COUNT = 1000;

async function checkFaults(cluster: Cluster): Promise<boolean> {
  const { databaseUrl } = cluster;
  await createDataset(databaseUrl, {
    clubCount: CLUB_COUNT + 1,
    focusMemberCount: 40,
    focusSessionCount: 3,
  });
  let server = await startProductionServer({ databaseUrl });
  const restartServer = async (signal: NodeJS.Signals): Promise<void> => {
    await server.stop(signal);
    server = await startProductionServer({ databaseUrl, port: server.port });
  };
  const faults = {
    'server stopped': (): Promise<void> => restartServer('SIGTERM'),
    'server killed': (): Promise<void> => restartServer('SIGKILL'),
    'PostgreSQL crashed': cluster.crashAndRestart,
    'clients disconnected': (): Promise<void> =>
      abandonRequests(server.origin, ABANDONED_REQUEST_COUNT),
  };

  let violationCount = 0;
  for (const [name, injectFault] of Object.entries(faults)) {
    const load = new AbortController();
    const [writeLog] = await Promise.all([
      runLoad(server.origin, load.signal),
      repeatFault(injectFault).finally(() => load.abort()),
    ]);
    const violations = {
      'acknowledged writes missing': await countMissingWrites(databaseUrl, writeLog),
      ...(await countViolations(databaseUrl)),
      'health check failures': (await fetch(`${server.origin}/api/v1/health`)).ok ? 0 : 1,
    };
    const acknowledged = `${writeLog.replyWriteIds.length} replies, ${writeLog.scoreBByGameId.size} scores`;
    console.log(`${name}: ${acknowledged}, ${writeLog.failureCount} failed calls`, violations);
    violationCount += sumCounts(violations);
  }
  await server.stop();

  const violations = await checkTwoInstances(databaseUrl);
  console.log('two instances:', violations);
  return violationCount + sumCounts(violations) === 0;
}

function sumCounts(counts: Record<string, number>): number {
  return Object.values(counts).reduce((sum, count) => sum + count);
}

async function repeatFault(injectFault: () => Promise<void>): Promise<void> {
  for (let index = 0; index < FAULT_COUNT; index += 1) {
    await sleep(FAULT_INTERVAL_MS);
    await injectFault();
  }
  await sleep(FAULT_INTERVAL_MS);
}

runScript(async () => {
  await buildReleaseServers();
  const cluster = await startCluster();
  const isConsistent = await checkFaults(cluster).finally(cluster.remove);
  if (!isConsistent) throw new Error('an invariant is broken');
});
