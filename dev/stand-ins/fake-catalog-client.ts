import { createCatalogClient, type CatalogClient, type SendRequest } from '@/api/catalog/catalog-client';
import { waitForDelay } from './delay';
import type { FakeNetwork } from './fake-network';
import { createOption, describeFault, type Option } from './option';

const SLOW_RESPONSE_MS = 4000;

export interface FakeCatalogClient extends CatalogClient {
  options: { server: Option<'working' | 'slow' | 'hangs' | 'unreachable' | '404' | '500' | 'malformed'> };
}

/** The real client, with faults injected between it and `sendRequest`. */
export function createFakeCatalogClient(
  baseUrl: string,
  sendRequest: SendRequest,
  network: FakeNetwork,
): FakeCatalogClient {
  const server = createOption('Catalog', ['working', 'slow', 'hangs', 'unreachable', '404', '500', 'malformed']);

  async function sendFaultyRequest(request: Request): Promise<Response> {
    network.assertOnline();
    const state = server.get();
    if (state === 'unreachable') throw new TypeError(describeFault(server));
    if (state === 'malformed') return new Response('[{"id":"hl-01"}]');
    if (state === '404' || state === '500') {
      const status = Number(state);
      return new Response(JSON.stringify({ status, message: describeFault(server) }), { status });
    }
    if (state !== 'working') await waitForDelay(state === 'slow' ? SLOW_RESPONSE_MS : Infinity, request.signal);
    return sendRequest(request);
  }

  return { ...createCatalogClient(baseUrl, sendFaultyRequest), options: { server } };
}
