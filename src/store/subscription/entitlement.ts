import { useEffect } from 'react';
import { entitlementSchema, isEntitlementValid, type Entitlement } from '@/data/subscription/entitlement';
import { useOnForeground } from '../app-lifecycle';
import { defineStore } from '../define-store';
import { useToday } from '../now';
import { useServices } from '../services';

interface EntitlementState {
  entitlement: Entitlement | null;
  isCacheLoaded: boolean;
  loadCachedEntitlement: () => Promise<void>;
  storeEntitlement: (entitlement: Entitlement) => Promise<void>;
  checkEntitlement: () => Promise<void>;
}

export const useEntitlementStore = defineStore<EntitlementState>(
  ({ billing, secureStorage, crashReporter }) =>
    (set, get) => ({
      entitlement: null,
      isCacheLoaded: false,
      async loadCachedEntitlement() {
        try {
          const cachedJson = await secureStorage.getItem('entitlement');
          if (cachedJson) set({ entitlement: entitlementSchema.parse(JSON.parse(cachedJson)) });
        } catch (error) {
          crashReporter.reportError(error);
        }
        set({ isCacheLoaded: true });
      },
      async storeEntitlement(entitlement) {
        set({ entitlement });
        await secureStorage.setItem('entitlement', JSON.stringify(entitlement)).catch(crashReporter.reportError);
      },
      async checkEntitlement() {
        // While the store is unreachable, the cached entitlement applies.
        const entitlement = await billing.getEntitlement().catch(() => null);
        if (entitlement) await get().storeEntitlement(entitlement);
      },
    }),
);

export function useHasPlus(): boolean {
  const { clock } = useServices();
  useToday();
  return useEntitlementStore((state) => isEntitlementValid(state.entitlement, clock.getNow()));
}

/** Checks the entitlement at launch and on each return to the foreground. */
export function useEntitlementUpdates(): void {
  const loadCachedEntitlement = useEntitlementStore((state) => state.loadCachedEntitlement);
  const checkEntitlement = useEntitlementStore((state) => state.checkEntitlement);
  useEffect(() => {
    void loadCachedEntitlement().then(checkEntitlement);
  }, [loadCachedEntitlement, checkEntitlement]);
  useOnForeground(() => void checkEntitlement());
}
