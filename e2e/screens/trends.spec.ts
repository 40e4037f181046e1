import { buildCheckIn, buildFlare } from '@dev/testing/records';
import { captureScreen } from '../support/capture-screen';
import { launchApp, PLUS, test } from '../support/fixtures';

function buildCheckIns(days: string[]) {
  return days.map((day, index) => buildCheckIn({ date: `2027-01-${day}`, pain: 3 + (index % 3) }));
}

test('trends with Plus', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', path: '/trends', options: PLUS });
  await page.getByText(/of 30 days rated/).waitFor();
  await captureScreen(page, 'trends-30-days');
  await page.getByRole('radio', { name: '90 days' }).click();
  await page.getByRole('checkbox', { name: 'Mood' }).click();
  await page.getByRole('img', { name: /^Mood chart/ }).click();
  await captureScreen(page, 'trends-90-days-readout', { isFullLength: false });
});

test('trends with little data', async ({ page }) => {
  await launchApp(page, {
    path: '/trends',
    records: { symptomEntries: buildCheckIns(['06', '07', '09', '11', '12']) },
  });
  await page.getByText('Nothing stands out yet.').waitFor();
  await captureScreen(page, 'trends-7-days-sparse');
});

test('trends below the threshold', async ({ page }) => {
  const records = {
    symptomEntries: buildCheckIns(['07', '09', '11', '12']),
    flares: [buildFlare({ triggers: ['heat', 'sleep'] })],
  };
  await launchApp(page, { path: '/trends', records });
  await page.getByText('Log at least 5 days to see trends').waitFor();
  await captureScreen(page, 'trends-threshold');
});
