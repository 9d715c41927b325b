import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import { EXPO_ENVIRONMENT, runScript } from './support/commands';
import { DEV_DIRECTORY } from './support/paths';
import { waitForUrl } from './support/ports';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean', default: false }, reset: { type: 'boolean', default: false } },
});
const serverPort = process.env.PORT ?? '3100';
const expoPort = process.env.EXPO_PORT ?? '8081';

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}

/** Metro bundles on the first request, so asking early overlaps that with the server's build. */
async function waitForWebBundle(signal: AbortSignal): Promise<void> {
  const appUrl = `http://localhost:${expoPort}`;
  await waitForUrl(`${appUrl}/status`, signal);
  const html = await (await fetch(appUrl, { signal })).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath) await waitForUrl(appUrl + bundlePath.replaceAll('&amp;', '&'), signal);
}

function printInstructions(host: string, serverUrl: string): void {
  const phoneHint = options.lan
    ? `exp://${host}:${expoPort} in Expo Go (anyone on this network can sign in as any user)`
    : 'npm run dev -- --lan';
  console.log(`
Hanewa is running.

  App       http://localhost:${expoPort}
  Sign in   Open the dev menu (the wrench on the left edge) and pick a test login.
            For any other address, the code is at ${serverUrl}/dev/sign-in-code?email=ADDRESS
  Phone     ${phoneHint}
  API       ${serverUrl}/api/v1
`);
}

async function startDevelopment(): Promise<void> {
  const host = options.lan ? findLanAddress() : '127.0.0.1';
  const serverUrl = `http://${host}:${serverPort}`;
  console.log(
    'Starting the server and the app. The first run compiles both, which takes a few minutes.',
  );

  const { result } = concurrently(
    [
      {
        name: 'server',
        command: `npm run --silent dev:server${options.reset ? ' -- -- --reset' : ''}`,
        env: { PORT: serverPort, LISTEN_HOST: host },
      },
      {
        name: 'app',
        command: `npx expo start --port ${expoPort} --host ${options.lan ? 'lan' : 'localhost'}`,
        cwd: DEV_DIRECTORY,
        env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: serverUrl },
      },
    ],
    { killOthersOn: ['failure', 'success'], prefixColors: ['cyan', 'magenta'] },
  );

  const exit = new AbortController();
  const exited = result
    .catch(() => Promise.reject(new Error('The server or the app exited with an error; see above')))
    .finally(() => exit.abort());
  const started = Promise.all([
    waitForUrl(`${serverUrl}/api/v1/health`, exit.signal),
    waitForWebBundle(exit.signal),
  ]).then(() => printInstructions(host, serverUrl));

  await Promise.race([exited, started]);
  await exited;
}

runScript(startDevelopment);
