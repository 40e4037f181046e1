export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(version: number, supportedVersion: number) {
    super(`Database user_version ${version} is newer than the supported version ${supportedVersion}`);
  }
}

/** SQLite's message for `SQLITE_CORRUPT`. expo-sqlite does not expose the result code. */
export const CORRUPTION_ERROR_TEXT = 'database disk image is malformed';

export function isCorruptionError(error: unknown): boolean {
  return error instanceof Error && error.message.includes(CORRUPTION_ERROR_TEXT);
}
