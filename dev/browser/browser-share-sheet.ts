import type { ShareSheet } from '@/api/device/share-sheet';
import { createOption, describeFault, type Option } from '../stand-ins/option';

const state = createOption('Share sheet', ['working', 'fails']);

/** Downloads the file. The browser stand-ins give URIs as `<blob URL>#<file name>`. */
export const browserShareSheet: ShareSheet & { options: { state: Option } } = {
  options: { state },
  async shareFile(uri) {
    if (state.get() === 'fails') throw new Error(describeFault(state));
    const [href = '', download = ''] = uri.split('#');
    Object.assign(document.createElement('a'), { href, download }).click();
  },
};
