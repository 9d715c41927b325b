import { once } from 'node:events';
import { createReadStream, existsSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { EXPO_ENVIRONMENT, runCommand } from '../../scripts/support/commands';
import { DEV_DIRECTORY } from '../../scripts/support/paths';

const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css' };

/**
 * The API host in the bundle. Metro caches an inlined value, so it is constant, and Chromium maps
 * it to the port of the test server.
 */
export const BUNDLED_API_HOST = 'localhost:3100';

/** Bundles the dev entry for the browser. */
export function exportWebPreview() {
  return runCommand(
    'npx',
    ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
    {
      cwd: DEV_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: `http://${BUNDLED_API_HOST}` },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Serves the export and publishes its origin as `PREVIEW_URL`. Returns the function that stops it. */
export async function serveWebPreview() {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const requestedFile = path.join(OUTPUT_DIRECTORY, pathname.replaceAll('%40', '@'));
    const isFile = existsSync(requestedFile) && statSync(requestedFile).isFile();
    const file = isFile ? requestedFile : path.join(OUTPUT_DIRECTORY, 'index.html');
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
    );
    createReadStream(file).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return function stopWebPreview() {
    server.closeAllConnections();
    server.close();
  };
}
