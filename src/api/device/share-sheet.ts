import { shareAsync } from 'expo-sharing';

type SharedFileType = 'pdf' | 'json';

export interface ShareSheet {
  /** Resolves in the same way whether the user sent the file or cancelled. */
  shareFile(uri: string, fileType: SharedFileType): Promise<void>;
}

const SHARING_OPTIONS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

export const expoShareSheet: ShareSheet = {
  shareFile: (uri, fileType) => shareAsync(uri, SHARING_OPTIONS[fileType]),
};
