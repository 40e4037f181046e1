import type { VideoPlayer } from '@/api/device/video-player';
import type { Routine } from '@/data/routines/routine';
import { createFakeCatalogClient, type FakeCatalogClient } from './fake-catalog-client';
import { createFakeDownloadStorage, createMemoryFileBackend, type FakeDownloadStorage } from './fake-download-storage';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeSpeech, type FakeSpeech } from './fake-speech';
import { connectPlayerToNetwork, createFakeVideoPlayer, type FakeVideoPlayer } from './fake-video-player';
import { SAMPLE_ROUTINES, SAMPLE_SERVER_URL } from './sample-routines';

const THUMBNAIL_SIZE_BYTES = 40_000;

/** What the server holds and has received. Tests may replace `routines`. */
interface FakeRoutineServer {
  routines: Routine[];
  catalogRequests: Request[];
  downloadedUrls: string[];
}

export interface FakeRoutineServices {
  catalogClient: FakeCatalogClient;
  createVideoPlayer: () => VideoPlayer;
  downloadStorage: FakeDownloadStorage;
  network: FakeNetwork;
  speech: FakeSpeech;
  routineServer: FakeRoutineServer;
  /** Every player created so far, oldest first. */
  videoPlayers: FakeVideoPlayer[];
}

export function createFakeRoutineServices(): FakeRoutineServices {
  const network = createFakeNetwork();
  const routineServer: FakeRoutineServer = { routines: SAMPLE_ROUTINES, catalogRequests: [], downloadedUrls: [] };
  const videoPlayers: FakeVideoPlayer[] = [];

  async function serveCatalog(request: Request): Promise<Response> {
    routineServer.catalogRequests.push(request);
    return new Response(JSON.stringify(routineServer.routines));
  }

  function serveMediaSize(url: string): number {
    routineServer.downloadedUrls.push(url);
    return routineServer.routines.find(({ videoUrl }) => videoUrl === url)?.sizeBytes ?? THUMBNAIL_SIZE_BYTES;
  }

  return {
    catalogClient: createFakeCatalogClient(SAMPLE_SERVER_URL, serveCatalog, network),
    createVideoPlayer() {
      const player = createFakeVideoPlayer();
      videoPlayers.push(player);
      return connectPlayerToNetwork(player, network);
    },
    downloadStorage: createFakeDownloadStorage(createMemoryFileBackend(serveMediaSize), network),
    network,
    speech: createFakeSpeech(),
    routineServer,
    videoPlayers,
  };
}
