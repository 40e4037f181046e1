import type { ShareSheet } from '@/api/device/share-sheet';

export interface FakeShareSheet extends ShareSheet {
  sharedUris: string[];
}

export function createFakeShareSheet(): FakeShareSheet {
  const sharedUris: string[] = [];
  return { sharedUris, shareFile: async (uri) => void sharedUris.push(uri) };
}
