import type { Printer, PrintJob } from '@/api/device/printer';
import { waitForDelay } from './delay';
import { createOption, describeFault, type Option } from './option';

const SLOW_PRINT_MS = 3000;

export interface FakePrinter extends Printer {
  options: { printing: Option<'working' | 'slow' | 'fails'> };
  /** The jobs that succeeded. */
  jobs: PrintJob[];
}

/** `storeDocument` returns the URI of a job's output. */
export function createFakePrinter(
  storeDocument = (job: PrintJob): string => `file:///exports/${job.fileName}`,
): FakePrinter {
  const printing = createOption('PDF export', ['working', 'slow', 'fails']);
  const jobs: PrintJob[] = [];
  return {
    options: { printing },
    jobs,
    appliesMargins: false,
    async printToPdf(job) {
      if (printing.get() === 'slow') await waitForDelay(SLOW_PRINT_MS);
      if (printing.get() === 'fails') throw new Error(describeFault(printing));
      jobs.push(job);
      return storeDocument(job);
    },
  };
}
