import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { pressButton } from './fixtures';

/** Playwright injects its clock into every frame, and the preview's sandbox refuses that script. */
export const BLOCKED_CLOCK_SCRIPT = /Blocked script execution in 'about:srcdoc'/;

/** Exports the previewed report, prints it to build/reports/<name>.pdf, and reads that file with Poppler. */
export async function exportPdf(page: Page, name: string) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Export to PDF');
  const download = await downloadEvent;

  const path = `build/reports/${name}.pdf`;
  const printPage = await page.context().newPage();
  await printPage.setContent(readFileSync(await download.path(), 'utf8'));
  await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();

  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  return {
    fileName: download.suggestedFilename(),
    text,
    // pdftotext ends each page with a form feed.
    pageTexts: text.split('\f').slice(0, -1),
    info: execFileSync('pdfinfo', [path], { encoding: 'utf8' }),
  };
}
