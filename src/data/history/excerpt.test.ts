import { findExcerpt } from './excerpt';

test('a match near the start shows the whole text', () => {
  expect(findExcerpt(['Legs felt lighter after the pool.'], 'POOL')).toBe('Legs felt lighter after the pool.');
});

test('a late match starts at a word shortly before it', () => {
  expect(findExcerpt([`${'word '.repeat(50)}pool`], 'pool')).toBe(`…${'word '.repeat(7)}pool`);
});

test('the first text that matches is shown', () => {
  expect(findExcerpt(['A note', 'Is the pool good?'], 'pool')).toBe('Is the pool good?');
});
