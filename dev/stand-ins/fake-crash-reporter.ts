import type { CrashReporter } from '@/api/device/crash-reporter';

export interface FakeCrashReporter extends CrashReporter {
  reportedErrors: unknown[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reportedErrors: unknown[] = [];
  return { reportedErrors, reportError: (error) => void reportedErrors.push(error) };
}
