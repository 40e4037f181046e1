import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { A4_PAPER } from '@/constants/report';
import { expoPrinter } from './printer';

const PRINTED_URI = 'cache/Print/uuid.pdf';
const EXPORTED_URI = 'cache/exports/report.pdf';
const JOB = { html: '<p>Report</p>', paper: A4_PAPER, fileName: 'report.pdf' };

/** File contents by URI. */
const mockFiles = new Map<string, string>();
const mockBeforeMove = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('./export-directory', () => ({ ensureExportDirectory: () => 'cache/exports' }));
jest.mock('expo-file-system', () => ({
  File: class {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    delete() {
      mockFiles.delete(this.uri);
    }
    async move(destination: { uri: string }, options?: { overwrite?: boolean }) {
      mockBeforeMove();
      if (mockFiles.has(destination.uri) && !options?.overwrite) throw new Error('Destination already exists');
      mockFiles.set(destination.uri, mockFiles.get(this.uri)!);
      this.delete();
    }
  },
}));

beforeEach(() => {
  mockFiles.clear();
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    mockFiles.set(PRINTED_URI, 'new PDF');
    return { uri: PRINTED_URI, numberOfPages: 1 };
  });
});

test('the paper size, margins and a fixed text zoom are passed', async () => {
  await expoPrinter.printToPdf(JOB);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: JOB.html,
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  });
});

test('only iOS applies the margins', () => {
  expect(expoPrinter.appliesMargins).toBe({ ios: true, android: false }[Platform.OS]);
});

test('the PDF replaces an earlier export of that name and leaves no copy', async () => {
  mockFiles.set(EXPORTED_URI, 'old PDF');

  expect(await expoPrinter.printToPdf(JOB)).toBe(EXPORTED_URI);
  expect([...mockFiles]).toEqual([[EXPORTED_URI, 'new PDF']]);
});

test('a failed move rejects and deletes the printed file', async () => {
  mockBeforeMove.mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(expoPrinter.printToPdf(JOB)).rejects.toThrow('No space left on device');
  expect([...mockFiles]).toEqual([]);
});
