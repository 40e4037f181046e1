/** Rejects as soon as `signal` aborts. With `Infinity`, only an abort settles it. */
export function waitForDelay(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectDelay = (): void => reject(new Error('signal was aborted'));
    if (signal?.aborted) return rejectDelay();
    signal?.addEventListener('abort', rejectDelay);
    if (Number.isFinite(durationMs)) setTimeout(resolve, durationMs);
  });
}
