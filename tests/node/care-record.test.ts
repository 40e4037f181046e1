import { extractRows, extractSection, extractText, renderReport } from '@dev/testing/report';
import type { ReportSection } from '@/constants/vocabulary';
import {
  CARE_RECORD_RANGE,
  CARE_RECORD_RECORDS,
  EXPECTED_SESSION_ROWS,
  EXPECTED_WEAR_ROWS,
} from '../fixtures/care-record';

async function renderCareRecord(otherSections: ReportSection[], range = CARE_RECORD_RANGE) {
  const html = await renderReport(CARE_RECORD_RECORDS, {
    ...range,
    sections: ['careRecord', ...otherSections],
    settings: { hoursFormat: 'hoursAndMinutes' },
  });
  return extractSection(html, 'Care record');
}

test('every figure equals the independently worked value, partial months included', async () => {
  const section = await renderCareRecord(['symptoms', 'flares']);

  expect(extractRows(section)).toEqual([...EXPECTED_WEAR_ROWS, ...EXPECTED_SESSION_ROWS]);
});

test('without the symptoms and the flare list, only the care figures remain', async () => {
  const section = await renderCareRecord([]);

  expect(extractRows(section)).toEqual([...EXPECTED_WEAR_ROWS.map((row) => row.slice(0, 4)), ...EXPECTED_SESSION_ROWS]);
});

test('a range within one month has no row for the whole period', async () => {
  const section = await renderCareRecord([], { start: '2026-11-01', end: '2026-11-30' });

  expect(extractRows(section).map(([name]) => name)).toEqual(['Month', 'November 2026', 'Month', 'November 2026']);
});

test('the record is labelled as self-recorded', async () => {
  expect(extractText(await renderCareRecord([]))).toMatch(/^Self-recorded/);
});
