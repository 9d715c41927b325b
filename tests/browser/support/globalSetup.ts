import { startTestServer } from '../../support/testServer';
import { exportWebPreview, serveWebPreview } from '../../support/webPreview';

export default async function globalSetup() {
  const [stopTestServer, stopWebPreview] = await Promise.all([
    startTestServer({ databaseSuffix: 'browser_tests', isSeeded: true }),
    exportWebPreview().then(serveWebPreview),
  ]);

  return async function globalTeardown() {
    stopWebPreview();
    await stopTestServer();
  };
}
