/** `npm run check:schema` sends generated malformed and boundary input to every route. */
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApi, requireValue, startRound } from './support/api';
import { runCommand, runScript } from './support/commands';
import {
  createDataset,
  getClubId,
  getMembershipId,
  getToken,
  getUpcomingSessionId,
} from './support/dataset';
import { SERVER_DIRECTORY } from './support/paths';
import { buildDatabaseUrl } from './support/postgres';
import { buildReleaseServers, startDevServer } from './support/serverProcess';

/** Operations whose success makes others refuse run in later passes, the caller's own end last. */
const LATE_OPERATIONS = '(delete_|remove_|cancel_|close_|merge_|void_)';
const LAST_OPERATIONS = '(sign_out|leave_club|delete_account$|delete_club$|.*_role$)';
const PASSES = [
  `^(?!${LATE_OPERATIONS}|${LAST_OPERATIONS})`,
  `^(?!${LAST_OPERATIONS})${LATE_OPERATIONS}`,
  `^(?!sign_out)${LAST_OPERATIONS}`,
  '^sign_out',
];

runScript(async () => {
  await buildReleaseServers();
  const databaseUrl = buildDatabaseUrl('schema');
  await createDataset(databaseUrl, { clubCount: 2, focusMemberCount: 40, focusSessionCount: 3 });
  const server = await startDevServer({ databaseUrl });
  const directory = await mkdtemp(path.join(tmpdir(), 'hanewa-schema-'));
  await writeFile(path.join(directory, 'schemathesis.toml'), await createConfig(server.origin));

  for (const operationPattern of PASSES) {
    const args = [
      'run',
      path.join(SERVER_DIRECTORY, 'openapi.json'),
      `--url=${server.origin}`,
      `--header=Authorization: Bearer ${getToken(0)}`,
      '--checks=not_a_server_error,status_code_conformance,content_type_conformance,response_schema_conformance',
      '--phases=coverage,fuzzing',
      '--max-examples=40',
      '--seed=1',
      `--include-operation-id-regex=${operationPattern}`,
    ];
    await runCommand('schemathesis', args, { cwd: directory });
  }
  await server.stop();
});

/** With made-up ids in its path, a request would never get past the access check. */
async function createConfig(origin: string): Promise<string> {
  const api = createApi(origin, getToken(0));
  const sessionId = getUpcomingSessionId(0);
  const [game] = await startRound(api, sessionId);
  const { data: round } = await api.POST('/api/v1/sessions/{sessionId}/rounds', {
    params: { path: { sessionId } },
    body: {},
  });
  const pathParameters = {
    clubId: getClubId(0),
    sessionId,
    roundId: requireValue(round).id,
    gameId: requireValue(game).id,
    membershipId: getMembershipId(0, 1),
    firstMembershipId: getMembershipId(0, 2),
    secondMembershipId: getMembershipId(0, 3),
  };
  const lines = Object.entries(pathParameters).map(([name, id]) => `"path.${name}" = "${id}"`);
  return ['[parameters]', ...lines].join('\n');
}
