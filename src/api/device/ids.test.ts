import { randomFillSync } from 'node:crypto';
import { getRandomValues } from 'expo-crypto';
import { generateId } from './ids';

jest.mock('expo-crypto', () => ({ getRandomValues: jest.fn() }));

beforeEach(() => jest.mocked(getRandomValues).mockImplementation(randomFillSync));

test('an id has 21 URL-safe characters', () => {
  expect(generateId()).toMatch(/^[\w-]{21}$/);
});

test('ids do not repeat', () => {
  expect(new Set(Array.from({ length: 1000 }, () => generateId())).size).toBe(1000);
});

test('expo-crypto is the only source of randomness', () => {
  jest.mocked(getRandomValues).mockImplementation((bytes) => bytes.fill(7));

  expect(generateId()).toBe(generateId());
});
