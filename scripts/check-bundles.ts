import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_ENVIRONMENT, runCommand, runScript } from './support/commands';
import { MOBILE_DIRECTORY } from './support/paths';

const PLATFORMS = ['ios', 'android'];
const MAX_ANDROID_BYTECODE_BYTES = 6_000_000;
/** Source maps name files from the workspace root. */
const FORBIDDEN_SOURCE = /^\/(dev|tests|scripts)\/|\/@hanewa\/dev\//;
const ENTRY_SOURCE = '/packages/mobile/index.tsx';

function exportBundles(outputDirectory: string): Promise<void> {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  return runCommand(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: 'https://hanewa.example' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(outputDirectory: string, platform: string): void {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bytecodeName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bytecodeName) throw new Error(`${directory} contains no .hbc file`);
  const bytecodePath = path.join(directory, bytecodeName);

  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `The ${platform} source map lacks ${ENTRY_SOURCE}, so its paths cannot be checked`,
    );
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${forbiddenSources.join(', ')}`,
    );
  }

  const byteCount = statSync(bytecodePath).size;
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules, none from dev/`,
  );
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(
      `The Android bytecode is ${byteCount} bytes; the limit is ${MAX_ANDROID_BYTECODE_BYTES}`,
    );
  }
}

async function checkBundles(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'hanewa-bundles-'));
  try {
    await exportBundles(outputDirectory);
    for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

runScript(checkBundles);
