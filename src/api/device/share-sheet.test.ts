import { shareAsync } from 'expo-sharing';
import { expoShareSheet } from './share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['json', { mimeType: 'application/json', UTI: 'public.json' }],
  ['pdf', { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }],
] as const)('a %s file is shared with its type for both platforms', async (fileType, expectedOptions) => {
  await expoShareSheet.shareFile('file:///cache/exports/file', fileType);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/exports/file', expectedOptions);
});
