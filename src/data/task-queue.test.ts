import { createTaskQueue } from './task-queue';

test('a task starts only after the earlier one has settled', async () => {
  const enqueueTask = createTaskQueue();
  const events: string[] = [];

  await Promise.all([
    enqueueTask(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      events.push('first ended');
    }),
    enqueueTask(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first ended', 'second started']);
});

test('a rejection reaches its caller only', async () => {
  const enqueueTask = createTaskQueue();
  const error = new Error('task failed');

  const results = await Promise.allSettled([enqueueTask(() => Promise.reject(error)), enqueueTask(async () => 2)]);

  expect(results).toEqual([
    { status: 'rejected', reason: error },
    { status: 'fulfilled', value: 2 },
  ]);
});
