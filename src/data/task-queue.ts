type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs each `task` once every earlier one has settled, and returns the task's result. */
export function createTaskQueue(): EnqueueTask {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = queueTail.then(task);
    // The caller receives a rejection through `result`; the queue continues regardless.
    queueTail = result.catch(() => undefined);
    return result;
  };
}
