import { useEffect } from 'react';
import { entitlementSchema, isEntitlementValid, type Entitlement } from '@/data/subscription/entitlement';
import { useOnForeground } from '../app-lifecycle';
import { defineStore } from '../define-store';
import { useNow } from '../now';

interface EntitlementState {
  hasPlus: boolean;
  isCacheLoaded: boolean;
  /** Reads the cache and asks the store. Never rejects. */
  refreshEntitlement: () => Promise<void>;
  /** Stores the result of a purchase or a restore, which supersedes every check in progress. */
  storeEntitlement: (entitlement: Entitlement) => void;
  /** Applies the current time to the entitlement. */
  revalidateEntitlement: () => void;
}

export const useEntitlementStore = defineStore<EntitlementState>(
  ({ billing, clock, secureStorage, crashReporter }) =>
    (set) => {
      let entitlement: Entitlement | null = null;
      // Responses arrive in any order. One with a lower sequence number than the stored one is stale.
      let lastSequenceNumber = 0;
      let storedSequenceNumber = 0;

      function revalidateEntitlement(): void {
        set({ hasPlus: isEntitlementValid(entitlement, clock.getNow()) });
      }

      function storeResponse(response: Entitlement, sequenceNumber: number): void {
        if (sequenceNumber < storedSequenceNumber) return;
        storedSequenceNumber = sequenceNumber;
        entitlement = response;
        revalidateEntitlement();
        secureStorage.setItem('entitlement', JSON.stringify(response)).catch(crashReporter.reportError);
      }

      async function loadCache(): Promise<void> {
        try {
          const cachedJson = await secureStorage.getItem('entitlement');
          if (cachedJson) entitlement ??= entitlementSchema.parse(JSON.parse(cachedJson));
        } catch (error) {
          crashReporter.reportError(error);
        }
        revalidateEntitlement();
        set({ isCacheLoaded: true });
      }

      async function checkStore(): Promise<void> {
        const sequenceNumber = ++lastSequenceNumber;
        // While the store is unreachable, the cached entitlement applies.
        const response = await billing.getEntitlement().catch(() => null);
        if (response) storeResponse(response, sequenceNumber);
      }

      return {
        hasPlus: false,
        isCacheLoaded: false,
        async refreshEntitlement() {
          // Secure storage rejects while the phone is locked, so each refresh retries until there is a value.
          await Promise.all([entitlement === null && loadCache(), checkStore()]);
        },
        storeEntitlement: (response) => storeResponse(response, ++lastSequenceNumber),
        revalidateEntitlement,
      };
    },
);

export function useHasPlus(): boolean {
  return useEntitlementStore((state) => state.hasPlus);
}

/** Checks the entitlement at launch and on each return to the foreground, and its age every minute. */
export function useEntitlementUpdates(): void {
  const refreshEntitlement = useEntitlementStore((state) => state.refreshEntitlement);
  const revalidateEntitlement = useEntitlementStore((state) => state.revalidateEntitlement);
  const now = useNow();
  useEffect(() => void refreshEntitlement(), [refreshEntitlement]);
  useOnForeground(() => void refreshEntitlement());
  useEffect(revalidateEntitlement, [now, revalidateEntitlement]);
}
