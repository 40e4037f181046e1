import { z } from 'zod';
import { ENTITLEMENT_LIFETIME_DAYS } from '@/constants/subscription';
import { DAY_MS } from '@/constants/units';
import { instantSchema } from '../field-schemas';

const ENTITLEMENT_LIFETIME_MS = ENTITLEMENT_LIFETIME_DAYS * DAY_MS;

export const entitlementSchema = z.object({ active: z.boolean(), checkedAt: instantSchema });

export type Entitlement = z.infer<typeof entitlementSchema>;

/** An entitlement holds for `ENTITLEMENT_LIFETIME_DAYS` after `checkedAt`, and not at all if `checkedAt` is in the future. */
export function isEntitlementValid(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  const ageMs = now.getTime() - Date.parse(entitlement.checkedAt);
  return ageMs >= 0 && ageMs <= ENTITLEMENT_LIFETIME_MS;
}
