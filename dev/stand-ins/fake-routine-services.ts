import type { Services } from '@/api/services';
import { createFakeCatalogClient } from './fake-catalog-client';
import { createFakeDownloadStorage } from './fake-download-storage';
import { createFakeNetwork } from './fake-network';
import { createFakeSpeech } from './fake-speech';
import { createFakeVideoPlayer } from './fake-video-player';

export type FakeRoutineServices = Pick<
  Services,
  'catalogClient' | 'createVideoPlayer' | 'downloadStorage' | 'network' | 'speech'
>;

export function createFakeRoutineServices(): FakeRoutineServices {
  return {
    catalogClient: createFakeCatalogClient(),
    createVideoPlayer: createFakeVideoPlayer,
    downloadStorage: createFakeDownloadStorage(),
    network: createFakeNetwork(),
    speech: createFakeSpeech(),
  };
}
