export interface TransferGroup {
  /** Runs `task` with a signal that `signal` and `abortAll` both abort. Resolves to `null` after an abort. */
  runTransfer<Result>(signal: AbortSignal, task: (signal: AbortSignal) => Promise<Result>): Promise<Result | null>;
  abortAll(): void;
}

export function createTransferGroup(): TransferGroup {
  const controllers = new Set<AbortController>();
  return {
    async runTransfer(signal, task) {
      if (signal.aborted) return null;
      const controller = new AbortController();
      const abortTransfer = (): void => controller.abort();
      signal.addEventListener('abort', abortTransfer);
      controllers.add(controller);
      try {
        const result = await task(controller.signal);
        return controller.signal.aborted ? null : result;
      } catch (error) {
        if (controller.signal.aborted) return null;
        throw error;
      } finally {
        controllers.delete(controller);
        signal.removeEventListener('abort', abortTransfer);
      }
    },
    abortAll: () => controllers.forEach((controller) => controller.abort()),
  };
}
