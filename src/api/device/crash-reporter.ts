import * as Sentry from '@sentry/react-native';

export interface CrashReporter {
  reportError(error: unknown): void;
}

export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => undefined };
  return { reportError: (error) => void Sentry.captureException(error) };
}
