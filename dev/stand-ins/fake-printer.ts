import type { Printer } from '@/api/device/printer';

export function createFakePrinter(): Printer {
  return { printToPdf: async () => 'report.pdf' };
}
