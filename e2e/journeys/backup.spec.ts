import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { chooseFile, FOUR_MONTHS_BYTES } from '../support/backups';
import { expect, launchApp, pressButton, test } from '../support/fixtures';

async function exportData(page: Page) {
  await pressButton(page, /^Export all data/);
  const download = page.waitForEvent('download');
  await pressButton(page, 'Save or send the file');
  await pressButton(page, 'Yes, it’s saved');
  return readFile(await (await download).path());
}

async function restoreData(page: Page, buffer: Buffer) {
  await pressButton(page, 'Restore from a backup');
  await chooseFile(page, buffer);
  await pressButton(page, 'Restore');
  await page.getByText('Your backup is restored').waitFor();
}

async function deleteAllData(page: Page) {
  await pressButton(page, 'Delete all data');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');
  await page.getByText('All your data is deleted').waitFor();
}

function parseData(buffer: Buffer) {
  return { ...JSON.parse(buffer.toString()), exportedAt: null };
}

test('export, delete all, reload and restore return the same data', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', path: '/settings' });
  const backup = await exportData(page);
  await deleteAllData(page);
  await page.reload();
  expect(parseData(await exportData(page)).symptomEntries).toEqual([]);

  await restoreData(page, backup);

  expect(parseData(await exportData(page))).toEqual(parseData(backup));
});

test('a database that will not open is replaced from a backup', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', options: { Database: 'unreadable' } });

  await restoreData(page, FOUR_MONTHS_BYTES);
  await page.reload();
  await pressButton(page, 'I understand');
  await page.getByRole('radio', { name: 'Diagnosed' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Settings');

  expect(parseData(await exportData(page)).symptomEntries).toHaveLength(100);
});
