import { INITIAL_SCHEMA } from './001-initial-schema';
import { CHANGED_DAYS } from './002-changed-days';

/** Append-only: `PRAGMA user_version` is the number of migrations applied. See docs/architecture.md. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA, CHANGED_DAYS];
