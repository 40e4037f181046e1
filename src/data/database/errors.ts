export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';

  constructor(version: number, supportedVersion: number) {
    super(`Database user_version ${version} is newer than the supported version ${supportedVersion}`);
  }
}

/** Matches SQLite's message for `SQLITE_CORRUPT`, because expo-sqlite does not expose the result code. */
export function isCorruptionError(error: unknown): boolean {
  return error instanceof Error && error.message.includes('database disk image is malformed');
}
