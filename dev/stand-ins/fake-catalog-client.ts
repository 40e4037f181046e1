import type { CatalogClient } from '@/api/catalog/catalog-client';

export function createFakeCatalogClient(): CatalogClient {
  return { listRoutines: async () => [] };
}
