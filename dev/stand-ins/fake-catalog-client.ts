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
  // Node links a request to its abort signal weakly, so a request that is garbage-collected never aborts.
  const delayedRequests = new Set<Request>();

  async function delayRequest(request: Request, durationMs: number): Promise<void> {
    delayedRequests.add(request);
    await waitForDelay(durationMs, request.signal).finally(() => delayedRequests.delete(request));
  }

  async function sendFaultyRequest(request: Request): Promise<Response> {
    network.assertOnline();
    const state = server.get();
    if (state === 'unreachable') throw new TypeError(describeFault(server));
    if (state === 'malformed') return new Response('[{"id":"hl-01"}]');
    if (state === '404' || state === '500') {
      const status = Number(state);
      return new Response(JSON.stringify({ status, message: describeFault(server) }), { status });
    }
    if (state !== 'working') await delayRequest(request, state === 'slow' ? SLOW_RESPONSE_MS : Infinity);
    return sendRequest(request);
  }

  return { ...createCatalogClient(baseUrl, sendFaultyRequest), options: { server } };
}
