/** Settles as `promise` does, or rejects after `timeoutMs`. The work behind `promise` is not cancelled. */
export function rejectAfterTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timeout = setTimeout(() => reject(new Error(`Promise did not settle within ${timeoutMs} ms`)), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timeout));
  });
}
