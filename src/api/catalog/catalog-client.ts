import createClient from 'openapi-fetch';
import { z } from 'zod';
import { NETWORK_TIMEOUT_MS } from '@/constants/routines';
import { hasNoDuplicates } from '@/data/field-schemas';
import { routineSchema, type Routine } from '@/data/routines/routine';
import type { components, paths } from './schema';

// `satisfies` fails when the server's type gains a field, and the type of `routines` below when it loses one.
const catalogSchema = z
  .array(routineSchema)
  .refine((routines) => hasNoDuplicates(routines.map(({ id }) => id)), 'id must be unique') satisfies z.ZodType<
  components['schemas']['Routine'][]
>;

export interface CatalogClient {
  /** Rejects on a timeout, a network error, a status other than 2xx, or a body that breaks the schema. */
  listRoutines(): Promise<Routine[]>;
}

export type SendRequest = (request: Request) => Promise<Response>;

export function createCatalogClient(baseUrl: string, sendRequest: SendRequest = fetch): CatalogClient {
  const client = createClient<paths>({
    baseUrl,
    fetch: sendRequest,
    credentials: 'omit',
    // Revalidates through the ETag. A reply from the phone's HTTP cache would make an offline server look reachable.
    headers: { 'Cache-Control': 'max-age=0' },
  });
  return {
    async listRoutines() {
      if (baseUrl === '') throw new Error('baseUrl of the catalog is empty');
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), NETWORK_TIMEOUT_MS);
      try {
        const { data, response } = await client.GET('/routines', { signal: controller.signal });
        if (!response.ok) throw new Error(`GET /routines returned status ${response.status}`);
        const routines: Routine[] | undefined = data;
        return catalogSchema.parse(routines);
      } finally {
        clearTimeout(timeout);
      }
    },
  };
}
