import { runCommand, runScript } from './support/commands';
import { SERVER_DIRECTORY } from './support/paths';

/** `#[sqlx::test]` creates a database per test, through a connection to one that already exists. */
const databaseUrl = process.env.DATABASE_URL ?? 'postgres://localhost/postgres';

runScript(() =>
  runCommand('cargo', ['test', '--workspace', ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl },
  }),
);
