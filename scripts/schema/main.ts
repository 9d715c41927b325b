/** `npm run check:schema` sends generated malformed and boundary input to every route. */
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runCommand, runScript } from '../support/commands';
import { createDataset } from '../support/dataset';
import { SERVER_DIRECTORY } from '../support/paths';
import { buildDatabaseUrl } from '../support/postgres';
import { buildReleaseServers, startDevServer } from '../support/serverProcess';
import { createOperationConfig, type OperationId } from './config';
import { createFixture } from './fixture';
import { readStatusesByRoute } from './report';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');
/** Schemathesis opens no WebSocket, so this operation can only refuse. */
const WEBSOCKET_OPERATION: OperationId = 'open_live_socket';

interface Operation {
  id: OperationId;
  /** As `GET /api/v1/me`. */
  route: string;
}

async function listOperations(): Promise<Operation[]> {
  const document: { paths: Record<string, Record<string, { operationId: OperationId }>> } =
    JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));
  return Object.entries(document.paths).flatMap(([pattern, item]) =>
    Object.entries(item).map(([method, { operationId }]) => ({
      id: operationId,
      route: `${method.toUpperCase()} ${pattern}`,
    })),
  );
}

/** Each operation gets a club of its own, so that what one deletes is not missing for another. */
async function createConfig(origin: string, operations: Operation[]): Promise<string> {
  const tables: string[] = [];
  for (const [clubIndex, { id }] of operations.entries()) {
    tables.push(await createOperationConfig(origin, id, await createFixture(origin, clubIndex)));
  }
  return tables.join('\n');
}

runScript(async () => {
  await buildReleaseServers();
  const operations = await listOperations();
  const databaseUrl = buildDatabaseUrl('schema');
  const clubCount = operations.length + 1;
  await createDataset(databaseUrl, { clubCount, focusMemberCount: 40, focusSessionCount: 3 });
  const server = await startDevServer({ databaseUrl });
  const directory = await mkdtemp(path.join(tmpdir(), 'hanewa-schema-'));
  const reportPath = path.join(directory, 'report.ndjson');
  const config = await createConfig(server.origin, operations);
  await writeFile(path.join(directory, 'schemathesis.toml'), config);

  const args = [
    'run',
    OPENAPI_PATH,
    `--url=${server.origin}`,
    '--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance',
    '--phases=coverage,fuzzing',
    '--max-examples=40',
    '--seed=1',
    // The report is checked below. These warnings also fire for a route that deletes its target.
    '--warnings=off',
    `--report-ndjson-path=${reportPath}`,
  ];
  await runCommand('schemathesis', args, { cwd: directory });
  await server.stop();

  const statusesByRoute = await readStatusesByRoute(reportPath);
  const unreached = operations.flatMap(({ id, route }) => {
    const statuses = [...(statusesByRoute.get(route) ?? [])];
    const isReached = id === WEBSOCKET_OPERATION || statuses.some((status) => status < 300);
    return isReached ? [] : [`${id} answered only [${statuses.join(', ')}]`];
  });
  if (unreached.length > 0) {
    throw new Error(`${unreached.join('\n')}\nAdd the values that they need to config.ts.`);
  }
  await rm(directory, { recursive: true });
  console.log(`${operations.length} operations checked; all but the WebSocket also answered 2xx`);
});
