import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { pressButton } from './fixtures';

export const FOUR_MONTHS_BYTES = readFileSync('tests/fixtures/four-months.backup.json');

/** Presses `buttonName` and answers the file picker with `buffer`. */
export async function chooseFile(page: Page, buffer: Buffer, buttonName = 'Choose a file') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}
