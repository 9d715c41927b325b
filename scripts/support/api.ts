import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@hanewa/mobile/services/api/schema';

export type Api = Client<paths>;

export class RefusalError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** A typed client whose calls reject on any status other than 2xx. */
export function createApi(origin: string, token: string): Api {
  const api = createClient<paths>({
    baseUrl: origin,
    headers: { Authorization: `Bearer ${token}` },
  });
  api.use({
    async onResponse({ request, response, schemaPath }) {
      if (response.ok) return;
      const message = `${request.method} ${schemaPath} answered ${response.status}`;
      throw new RefusalError(response.status, `${message}: ${await response.text()}`);
    },
  });
  return api;
}

export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return requireValue((await call).data);
}

export function requireValue<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Error('expected a value, but got undefined');
  return value;
}

/** Generates and starts a round, and returns its games. */
export async function startRound(
  api: Api,
  sessionId: string,
): Promise<{ id: string; membershipIds: string[] }[]> {
  const round = await readData(
    api.POST('/api/v1/sessions/{sessionId}/rounds', { params: { path: { sessionId } }, body: {} }),
  );
  await api.POST('/api/v1/rounds/{roundId}/start', {
    params: { path: { roundId: round.id } },
    body: {},
  });
  return round.games;
}

export async function submitScore(api: Api, gameId: string, scoreB = 15): Promise<void> {
  await api.PUT('/api/v1/games/{gameId}/score', {
    params: { path: { gameId } },
    body: { scoreA: 21, scoreB },
  });
}

export async function setReply(
  api: Api,
  path: { sessionId: string; membershipId: string },
  state: 'attending' | 'undecided' | 'absent',
  writeId?: string,
): Promise<void> {
  await api.PUT('/api/v1/sessions/{sessionId}/replies/{membershipId}', {
    params: { path },
    body: { state, writeId },
  });
}
