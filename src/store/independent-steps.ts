import type { CrashReporter } from '@/api/device/crash-reporter';

/** Runs `steps` in order, reporting each failure and continuing. Resolves to whether all of them succeeded. */
export async function runIndependentSteps(
  crashReporter: CrashReporter,
  steps: readonly (() => Promise<void> | void)[],
): Promise<boolean> {
  let hasSucceeded = true;
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      crashReporter.reportError(error);
      hasSucceeded = false;
    }
  }
  return hasSucceeded;
}
