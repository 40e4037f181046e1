import { SEATED_ROUTINE } from '@dev/stand-ins/sample-routines';
import { getTimelinePoint, toLoggedMinutes } from './timeline';

test.each([
  [0, 0, 'ready', 10],
  [9.9, 0, 'ready', 1],
  [10, 0, 'move', 50],
  [59.9, 0, 'move', 1],
  [60, 1, 'ready', 10],
  [180.04, 2, 'move', 0],
])('position %d s is in step %d, period %s, with %d s remaining', (positionSec, stepIndex, period, remainingSec) => {
  expect(getTimelinePoint(SEATED_ROUTINE, positionSec)).toMatchObject({ stepIndex, period, remainingSec });
});

test('a step has setup text only when its position differs from the previous step', () => {
  const steps = SEATED_ROUTINE.steps.map((step, index) =>
    index === 2 ? { ...step, position: 'standing' as const } : step,
  );

  const setups = steps.map(({ startSec }) => getTimelinePoint({ ...SEATED_ROUTINE, steps }, startSec).setup);

  expect(setups).toEqual([expect.stringMatching(/^Sit on/), null, expect.stringMatching(/^Stand behind/)]);
});

test.each([
  [29, null],
  [30, 1],
  [149, 2],
  [599.8, 10],
])('%d s played is logged as %s minutes', (playedSec, expectedMinutes) => {
  expect(toLoggedMinutes(playedSec)).toBe(expectedMinutes);
});
