import type { DownloadStorage } from '@/api/device/download-storage';
import { createTransferGroup } from '@/api/device/transfer-group';
import { waitForDelay } from './delay';
import type { FakeNetwork } from './fake-network';
import { createOption, describeFault, type Option } from './option';

const CHUNK_COUNT = 4;
const SLOW_CHUNK_MS = 1000;
const AVAILABLE_BYTES = 10_000_000_000;

/** Where the stand-in gets and keeps its files. */
export interface FileBackend<Content extends { size: number }> extends Pick<
  DownloadStorage,
  'getFileUri' | 'listFileNames' | 'deleteFile'
> {
  fetchContent(url: string, signal: AbortSignal): Promise<Content>;
  writeFile(fileName: string, content: Content): Promise<void>;
  clearFiles(): void;
}

export interface FakeDownloadStorage extends DownloadStorage {
  options: { transfer: Option<'working' | 'slow' | 'stalls' | 'fails' | 'truncates' | 'no space'> };
}

/** Faults affect videos only. As on Android, an aborted or failed download leaves its file behind. */
export function createFakeDownloadStorage<Content extends { size: number }>(
  { fetchContent, writeFile, clearFiles, ...files }: FileBackend<Content>,
  network: FakeNetwork,
): FakeDownloadStorage {
  const transfer = createOption('Downloads', ['working', 'slow', 'stalls', 'fails', 'truncates', 'no space']);
  const transfers = createTransferGroup();
  return {
    ...files,
    options: { transfer },
    getAvailableBytes: () => (transfer.get() === 'no space' ? 0 : AVAILABLE_BYTES),
    downloadFile: ({ url, fileName, signal, onProgress }) =>
      transfers.runTransfer(signal, async (transferSignal) => {
        network.assertOnline();
        const content = await fetchContent(url, transferSignal);
        await writeFile(fileName, content);
        const state = url.endsWith('.mp4') ? transfer.get() : 'working';
        for (let chunkNumber = 1; chunkNumber <= CHUNK_COUNT; chunkNumber += 1) {
          if (state === 'slow') await waitForDelay(SLOW_CHUNK_MS, transferSignal);
          network.assertOnline();
          onProgress((content.size * chunkNumber) / CHUNK_COUNT);
          if (state === 'stalls') await waitForDelay(Infinity, transferSignal);
          if (state === 'fails') throw new Error(describeFault(transfer));
          if (state === 'truncates') return content.size / CHUNK_COUNT;
        }
        return content.size;
      }),
    deleteAllFiles() {
      transfers.abortAll();
      clearFiles();
    },
  };
}

/** Keeps file names in memory. `fetchSize` stands in for the request. */
export function createMemoryFileBackend(fetchSize: (url: string) => number): FileBackend<{ size: number }> {
  const fileNames = new Set<string>();
  return {
    fetchContent: async (url) => ({ size: fetchSize(url) }),
    writeFile: async (fileName) => void fileNames.add(fileName),
    getFileUri: async (fileName) => (fileNames.has(fileName) ? `file:///routines/${fileName}` : null),
    listFileNames: async () => [...fileNames],
    deleteFile: async (fileName) => void fileNames.delete(fileName),
    clearFiles: () => fileNames.clear(),
  };
}
