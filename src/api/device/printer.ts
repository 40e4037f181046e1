import { printToFileAsync } from 'expo-print';

export interface Printer {
  /** Returns the URI of the PDF. */
  printToPdf(html: string): Promise<string>;
}

export const expoPrinter: Printer = {
  printToPdf: async (html) => (await printToFileAsync({ html })).uri,
};
