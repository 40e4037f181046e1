import type { DownloadStorage } from '@/api/device/download-storage';
import { NETWORK_TIMEOUT_MS } from '@/constants/routines';
import type { RoutineDownload } from '@/data/routines/routine-repository';

export type TransferResult = 'completed' | 'aborted' | 'failed';

interface TransferOptions {
  controller: AbortController;
  /** Receives the video's progress as a whole percentage. */
  onProgress: (percent: number) => void;
}

/** Fetches the thumbnail and video of `download`. Fails on a stall, or on a video that differs from `sizeBytes`. */
export async function downloadRoutineFiles(
  storage: DownloadStorage,
  { routine, videoFileName, thumbnailFileName }: RoutineDownload,
  { controller, onProgress }: TransferOptions,
): Promise<TransferResult> {
  let stallTimeout: ReturnType<typeof setTimeout> | undefined;
  let hasStalled = false;

  function restartStallTimeout(): void {
    clearTimeout(stallTimeout);
    stallTimeout = setTimeout(() => {
      hasStalled = true;
      controller.abort();
    }, NETWORK_TIMEOUT_MS);
  }

  function downloadFile(url: string, fileName: string, onBytes?: (bytes: number) => void): Promise<number | null> {
    restartStallTimeout();
    return storage.downloadFile({
      url,
      fileName,
      signal: controller.signal,
      onProgress(receivedBytes) {
        restartStallTimeout();
        onBytes?.(receivedBytes);
      },
    });
  }

  function reportVideoProgress(receivedBytes: number): void {
    onProgress(Math.min(100, Math.floor((100 * receivedBytes) / routine.sizeBytes)));
  }

  try {
    const thumbnailBytes = await downloadFile(routine.thumbUrl, thumbnailFileName);
    const videoBytes =
      thumbnailBytes === null ? null : await downloadFile(routine.videoUrl, videoFileName, reportVideoProgress);
    if (videoBytes === null) return hasStalled ? 'failed' : 'aborted';
    return videoBytes === routine.sizeBytes ? 'completed' : 'failed';
  } catch {
    // A network error is expected on a phone, so it is not reported as a crash.
    return 'failed';
  } finally {
    clearTimeout(stallTimeout);
  }
}
