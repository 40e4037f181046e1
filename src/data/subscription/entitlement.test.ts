import { isEntitlementValid } from './entitlement';

const ACTIVE_ENTITLEMENT = { active: true, checkedAt: '2027-01-12T09:41:00.000Z' };

test.each([
  ['at the time of the check', '2027-01-12T09:41:00.000Z'],
  ['exactly seven days after the check', '2027-01-19T09:41:00.000Z'],
])('an active entitlement is valid %s', (_description, now) => {
  expect(isEntitlementValid(ACTIVE_ENTITLEMENT, new Date(now))).toBe(true);
});

test.each([
  ['one millisecond before the check', '2027-01-12T09:40:59.999Z'],
  ['seven days and one millisecond after the check', '2027-01-19T09:41:00.001Z'],
])('an active entitlement is not valid %s', (_description, now) => {
  expect(isEntitlementValid(ACTIVE_ENTITLEMENT, new Date(now))).toBe(false);
});

test('an inactive entitlement is not valid', () => {
  expect(isEntitlementValid({ ...ACTIVE_ENTITLEMENT, active: false }, new Date(ACTIVE_ENTITLEMENT.checkedAt))).toBe(
    false,
  );
});

test('a missing entitlement is not valid', () => {
  expect(isEntitlementValid(null, new Date(ACTIVE_ENTITLEMENT.checkedAt))).toBe(false);
});
