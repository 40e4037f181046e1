import { captureScreen } from '../support/capture-screen';
import { launchApp, PLUS, pressButton, test } from '../support/fixtures';
import { BLOCKED_CLOCK_SCRIPT } from '../support/report';

test.use({ expectedConsoleError: BLOCKED_CLOCK_SCRIPT });

test('report options and preview', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', path: '/report', options: PLUS });
  await page.getByRole('switch', { name: /^Care record/ }).check();
  await captureScreen(page, 'report-options');
  await pressButton(page, 'Preview');
  await page.getByRole('button', { name: 'Export to PDF' }).waitFor();
  await captureScreen(page, 'report-preview', { isFullLength: false });
});

test('report since a visit that was never logged, with no section', async ({ page }) => {
  await launchApp(page, { path: '/report?preset=since-last-visit', options: PLUS });
  await page.getByText('No earlier visit is logged').waitFor();
  for (const name of ['Symptoms', 'Flare list', 'Trigger', 'Compression', 'Care log', 'Appointment']) {
    await page.getByRole('switch', { name }).uncheck();
  }
  await captureScreen(page, 'report-options-messages');
});

test('a preview that fails', async ({ page }) => {
  await launchApp(page, { path: '/report', options: { ...PLUS, 'Report preview': 'fails' } });
  await pressButton(page, 'Preview');
  await page.getByText('This didn’t load').waitFor();
  await captureScreen(page, 'report-preview-failed');
});
