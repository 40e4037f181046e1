import type { DownloadStorage } from '@/api/device/download-storage';
import type { RoutineDownload } from '@/data/routines/routine-repository';
import { createStallTimer } from './stall-timer';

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
  let hasStalled = false;
  const stallTimer = createStallTimer(() => {
    hasStalled = true;
    controller.abort();
  });

  function downloadFile(url: string, fileName: string, onBytes?: (bytes: number) => void): Promise<number | null> {
    stallTimer.restart();
    return storage.downloadFile({
      url,
      fileName,
      signal: controller.signal,
      onProgress(receivedBytes) {
        stallTimer.restart();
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
    stallTimer.stop();
  }
}
