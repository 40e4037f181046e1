import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import type { Paper } from '@/constants/report';
import { ensureExportDirectory } from './export-directory';

export interface PrintJob {
  html: string;
  paper: Paper;
  fileName: string;
}

export interface Printer {
  /** Whether the printer adds `paper.margin` itself. Otherwise the document's `@page` rule must. */
  appliesMargins: boolean;
  /** Writes the PDF to the export directory, replacing a file of the same name, and returns its URI. */
  printToPdf(job: PrintJob): Promise<string>;
}

export const expoPrinter: Printer = {
  // Android ignores the `margins` option.
  appliesMargins: Platform.OS === 'ios',
  async printToPdf({ html, paper: { width, height, margin }, fileName }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without `textZoom`, Android applies the phone's font size to the page.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const printedFile = new File(uri);
    try {
      const exportedFile = new File(ensureExportDirectory(), fileName);
      await printedFile.move(exportedFile, { overwrite: true });
      return exportedFile.uri;
    } catch (error) {
      // "Delete all data" clears only the export directory, so no copy may stay in expo-print's cache.
      if (printedFile.exists) printedFile.delete();
      throw error;
    }
  },
};
