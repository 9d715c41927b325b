import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo's CLI from contacting Expo's servers, so that it also starts without a network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface CommandOptions extends Pick<SpawnOptions, 'cwd' | 'stdio'> {
  /** Added to this process's environment. */
  env?: Record<string, string>;
}

/** Rejects unless `command` exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: CommandOptions,
): Promise<void> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${command} ${args.join(' ')} exited with code ${exitCode}`);
}

/** Runs the entry function of a script, reporting a failure by its message and exit code 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
