import type { Printer } from '@/api/device/printer';
import { createFakePrinter } from '../stand-ins/fake-printer';

/** A page cannot write a PDF, so this stores the document as HTML, which the browser can print. */
export function createBrowserPrinter(): Printer {
  return createFakePrinter(
    ({ html, fileName }) => `${URL.createObjectURL(new Blob([html], { type: 'text/html' }))}#${fileName}.html`,
  );
}
