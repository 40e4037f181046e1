import { spawnSync } from 'node:child_process';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** The environment of a store build, without network access. The catalog URL is never requested. */
const RELEASE_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_CATALOG_URL: 'https://catalog.example.com',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Returns the standard output of `command`, and throws if it fails. */
export function runCommand(command: string, args: string[], environment: Record<string, string> = {}): string {
  const { status, stdout, stderr, error } = spawnSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (status === 0) return stdout;
  throw new Error(`"${[command, ...args].join(' ')}" exited with status ${status}\n${error ?? stdout + stderr}`);
}

export function runExpo(args: string[], environment: Record<string, string> = {}): string {
  return runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    ...RELEASE_ENVIRONMENT,
    ...environment,
  });
}
