import type { ShareSheet } from '@/api/device/share-sheet';

/** Downloads the file. The browser stand-ins give URIs as `<blob URL>#<file name>`. */
export const browserShareSheet: ShareSheet = {
  async shareFile(uri) {
    const [href = '', download = ''] = uri.split('#');
    Object.assign(document.createElement('a'), { href, download }).click();
  },
};
