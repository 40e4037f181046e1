import { getMarkedSide, toggleMarkedSide } from './area-marks';

test.each([
  [null, 'both'],
  ['both', 'right'],
  ['right', 'both'],
  ['left', null],
])('a tap on the left turns the side %s into %s', (side, expectedSide) => {
  const marks = side ? [{ area: 'knees', side }] : [];

  expect(getMarkedSide(toggleMarkedSide(marks, 'knees', 'left'), 'knees')).toBe(expectedSide);
});

test('a tap leaves other areas as they are', () => {
  expect(toggleMarkedSide([{ area: 'arms', side: 'right' }], 'knees', 'left')).toContainEqual({
    area: 'arms',
    side: 'right',
  });
});
