import type { Page } from '@playwright/test';
import { buildCheckIn, buildCompression, buildFlare, TODAY } from '@dev/testing/records';
import { getRangeEndingOn, listDays } from '@/data/dates/days';
import { expect, launchApp, pickDay, PLUS, pressButton, test } from '../support/fixtures';
import { BLOCKED_CLOCK_SCRIPT, exportPdf } from '../support/report';

test.use({ expectedConsoleError: BLOCKED_CLOCK_SCRIPT });

function isBlankPage(pageText: string) {
  return pageText.replace(/Page \d+ of \d+/, '').trim() === '';
}

async function setSection(page: Page, label: string, isOn: boolean) {
  await page.getByRole('switch', { name: new RegExp(`^${label}`) }).setChecked(isOn);
}

test('acceptance 8: the PDF holds only the chosen sections and dates within the range', async ({ page }) => {
  const records = {
    flares: [buildFlare({ startDate: '2026-12-10', endDate: '2026-12-15', note: 'Private flare note' })],
    careEntries: [buildCompression({ garment: 'Night sleeves' })],
  };
  await launchApp(page, { sample: 'four-months', records, path: '/trends', options: PLUS });
  await pressButton(page, 'Report');
  await page.getByRole('radio', { name: '30 days', exact: true }).click();
  for (const label of ['Trigger counts', 'Compression', 'Care log', 'Appointment questions']) {
    await setSection(page, label, false);
  }
  await pressButton(page, 'Preview');

  const { fileName, text, info } = await exportPdf(page, 'symptoms-and-flares');

  expect(fileName).toBe('Lulltide-report-2026-12-14-to-2027-01-12.pdf.html');
  expect(info).toContain('(A4)');
  expect(text).toMatch(/^\s*Symptoms$/m);
  expect(text).toMatch(/^\s*Flares$/m);
  expect(text).toContain('began before this period');
  expect(text).not.toMatch(
    /Trigger counts|of compression|Garment|Night sleeves|Care log|Care record|Questions|Notes|Private/,
  );
  const printedDays = [...text.matchAll(/\d{1,2} [A-Z][a-z]+ \d{4}/g)].map(([date]) =>
    new Date(`${date} UTC`).toISOString().slice(0, 10),
  );
  expect(printedDays).toEqual(expect.arrayContaining(['2026-12-14', '2026-12-15', '2027-01-12']));
  expect(printedDays.filter((day) => day < '2026-12-14' || day > '2027-01-12')).toEqual([]);
});

for (const [locale, paper] of [
  ['en-US', 'letter'],
  ['en-GB', 'A4'],
]) {
  test.describe(`with the locale ${locale}`, () => {
    test.use({ locale });

    test(`one day prints on ${paper} without a blank page`, async ({ page }) => {
      await launchApp(page, {
        records: { symptomEntries: [buildCheckIn({ pain: 0 })] },
        path: '/report',
        options: PLUS,
      });
      await pickDay(page, 'From', TODAY);
      await pressButton(page, 'Preview');

      const { pageTexts, info } = await exportPdf(page, `one-day-${paper}`);

      expect(info).toContain(`(${paper})`);
      expect(pageTexts.filter(isBlankPage)).toEqual([]);
    });

    test(`a year with a note on each day prints on ${paper} without a blank page or a split row`, async ({ page }) => {
      const symptomEntries = listDays(getRangeEndingOn(TODAY, 365)).map((date, index) =>
        buildCheckIn({
          date,
          note: `start-${index}: pain <3 & "ok" </td>\n${'more words '.repeat(index % 40)}end-${index}.`,
        }),
      );
      await launchApp(page, { records: { symptomEntries }, path: '/report', options: PLUS });
      await setSection(page, 'Notes', true);
      await setSection(page, 'Care record', true);
      await page.getByRole('radio', { name: '12 months' }).click();
      await pressButton(page, 'Preview');

      const { text, pageTexts, info } = await exportPdf(page, `year-of-notes-${paper}`);

      expect(info).toContain(`(${paper})`);
      expect(text.match(/pain <3 & "ok" <\/td>/g)).toHaveLength(365);
      const firstNotesPage = pageTexts.findIndex((pageText) => pageText.includes('start-0:'));
      for (const pageText of pageTexts.slice(firstNotesPage)) {
        expect(pageText).toMatch(/Date\s+Note/);
        expect(pageText.match(/(?<=start-)\d+/g)).toEqual(pageText.match(/(?<=end-\s*)\d+/g));
      }
      expect(pageTexts.filter(isBlankPage)).toEqual([]);
    });
  });
}
