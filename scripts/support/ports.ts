import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Polls `url` until it answers with a success status. Rejects once `signal` aborts. */
export async function waitForUrl(url: string, signal: AbortSignal): Promise<void> {
  const isAnswering = (): Promise<boolean> =>
    fetch(url, { signal }).then(
      (response) => response.ok,
      () => false,
    );
  while (!(await isAnswering())) {
    signal.throwIfAborted();
    await sleep(POLL_INTERVAL_MS);
  }
}
