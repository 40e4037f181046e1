import { expoSpeech } from '@/api/device/speech';
import { createExpoVideoPlayer } from '@/api/device/video-player';
import type { Services } from '@/api/services';
import { createFakeCatalogClient } from '../stand-ins/fake-catalog-client';
import { createFakeDownloadStorage, type FileBackend } from '../stand-ins/fake-download-storage';
import { createFakeNetwork } from '../stand-ins/fake-network';
import { connectPlayerToNetwork } from '../stand-ins/fake-video-player';

const CACHE_NAME = 'routine-downloads';

type RoutineServices = Pick<Services, 'catalogClient' | 'createVideoPlayer' | 'downloadStorage' | 'network' | 'speech'>;

/** Keeps downloads in Cache Storage and plays them from object URLs, so they survive a reload and need no server. */
function createCacheFileBackend(): FileBackend<Blob> {
  const objectUrls = new Map<string, string>();
  const openCache = (): Promise<Cache> => caches.open(CACHE_NAME);
  return {
    async fetchContent(url, signal) {
      const response = await fetch(url, { signal, cache: 'no-store' });
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      return response.blob();
    },
    writeFile: async (fileName, blob) => (await openCache()).put(`/${fileName}`, new Response(blob)),
    async getFileUri(fileName) {
      const response = await (await openCache()).match(`/${fileName}`);
      if (!response) return null;
      const objectUrl = objectUrls.get(fileName) ?? URL.createObjectURL(await response.blob());
      objectUrls.set(fileName, objectUrl);
      return objectUrl;
    },
    listFileNames: async () => (await (await openCache()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    deleteFile: async (fileName) => void (await (await openCache()).delete(`/${fileName}`)),
    clearFiles: () => void caches.delete(CACHE_NAME),
  };
}

/** The real server, video player and speech, with faults that the developer menu can turn on. */
export function createBrowserRoutineServices(catalogUrl: string): RoutineServices {
  const network = createFakeNetwork();
  for (const state of network.options.connection.values) {
    window.addEventListener(state, () => network.options.connection.set(state));
  }
  return {
    catalogClient: createFakeCatalogClient(catalogUrl, (request) => fetch(request), network),
    createVideoPlayer: () => connectPlayerToNetwork(createExpoVideoPlayer(), network),
    downloadStorage: createFakeDownloadStorage(createCacheFileBackend(), network),
    network,
    speech: expoSpeech,
  };
}
