import type { Printer } from '@/api/device/printer';

export function createBrowserPrinter(): Printer {
  return { printToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })) };
}
