import createClient from 'openapi-fetch';
import type { components, paths } from './schema';

const CATALOG_TIMEOUT_MS = 10_000;

export interface CatalogClient {
  listRoutines(): Promise<components['schemas']['Routine'][]>;
}

export function createCatalogClient(baseUrl: string): CatalogClient {
  const client = createClient<paths>({ baseUrl });
  return {
    async listRoutines() {
      const { data, response } = await client.GET('/routines', { signal: AbortSignal.timeout(CATALOG_TIMEOUT_MS) });
      if (!data) throw new Error(`GET /routines returned status ${response.status}`);
      return data;
    },
  };
}
