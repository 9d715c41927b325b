import { startTestServer } from '../../support/testServer';

export default async function globalSetup() {
  globalThis.stopTestServer = await startTestServer({
    databaseSuffix: 'app_tests',
    isSeeded: false,
  });
}
