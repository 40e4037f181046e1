import { buildAppointment, buildCareEntry, buildCheckIn, buildCompression, buildFlare } from '@dev/testing/records';
import { extractHeadings, extractRows, extractSection, extractText, renderReport } from '@dev/testing/report';

const HEADINGS = [
  'Questions for my appointment',
  'Symptoms',
  'Flares',
  'Trigger counts',
  'Compression',
  'Care record',
  'Care log',
  'Notes',
];

test('the summaries come before the long lists', async () => {
  expect(extractHeadings(await renderReport({}))).toEqual(HEADINGS);
});

test.each(HEADINGS)('without data, the section "%s" says so', async (heading) => {
  const section = extractSection(await renderReport({}), heading);

  expect(extractText(section)).toMatch(/^No .* in this period\.$/);
});

test('the tiles count check-ins, flare days, compression days and bruising', async () => {
  const html = await renderReport({
    symptomEntries: [buildCheckIn({ bruising: true }), buildCheckIn({ date: '2027-01-02' })],
    flares: [buildFlare({ startDate: '2026-12-28', endDate: '2027-01-03' })],
    careEntries: [buildCompression({ hoursWorn: 6 }), buildCompression({ date: '2027-01-02T08:00', hoursWorn: 5.5 })],
  });

  expect(extractText(html)).toContain(
    '2 of 12 days with a check-in 1 flare, 3 days in all 1 of 12 days with 6 h or more of compression 1 of 2 check-ins with bruising',
  );
});

describe('a check-in that rates only pain, as 0, and impact', () => {
  const records = { symptomEntries: [buildCheckIn({ pain: 0, impact: 7 })] };

  test.each(['Pain avg 0 over 1 day', 'Impact avg 7 over 1 day'])('prints "%s"', async (expectedText) => {
    expect(extractText(await renderReport(records))).toContain(expectedText);
  });

  test('names the other symptoms as not rated', async () => {
    expect(extractText(await renderReport(records))).toContain(
      'Not rated: swelling, heaviness, tenderness, fatigue, energy, mood.',
    );
  });
});

test.each([
  ['2027-01-03', '2027-01-03', '2027-01-10', '3 Jan'],
  ['2027-01-01', '2027-01-10', '2027-01-10', '1 Jan – 10 Jan'],
  ['2026-12-30', '2027-01-02', '2027-01-10', 'Until 2 Jan began before this period'],
  ['2027-01-09', '2027-01-11', '2027-01-10', 'From 9 Jan continued after this period'],
  ['2027-01-09', null, '2027-01-10', 'From 9 Jan continued after this period'],
  ['2027-01-09', null, '2027-01-12', 'From 9 Jan ongoing'],
  ['2026-12-30', null, '2027-01-10', 'Whole period began before this period continued after this period'],
])('a flare from %s to %s in a report that ends on %s reads "%s"', async (startDate, endDate, end, expected) => {
  const html = await renderReport({ flares: [buildFlare({ startDate, endDate })] }, { end, sections: ['flares'] });

  expect(extractRows(html)[1][0]).toBe(expected);
});

test('a flare lists each area with its side', async () => {
  const areas = [
    { area: 'calves', side: 'both' },
    { area: 'ankles', side: 'left' },
  ];

  const html = await renderReport({ flares: [buildFlare({ areas })] }, { sections: ['flares'] });

  expect(extractRows(html)[1][2]).toMatch(/^Calves\s\(both\), Ankles\s\(left\)$/);
});

test('the questions are those of the next appointment, then the others in the range, each once', async () => {
  const careEntries = [
    buildAppointment({ date: '2026-12-31T10:00', questions: ['Before the range?'] }),
    buildAppointment({ date: '2027-01-05T10:00', questions: ['In the range?', 'Asked again?'] }),
    buildAppointment({ date: '2027-01-20T10:00', questions: ['Asked again?'] }),
    buildAppointment({ date: '2027-02-20T10:00', questions: ['After the next one?'] }),
  ];

  const section = extractSection(await renderReport({ careEntries }), 'Questions for my appointment');

  expect(extractText(section)).toBe('Asked again? From other appointments in this period In the range?');
});

test('the care log lists a day’s sessions, with or without a duration', async () => {
  const careEntries = [
    buildCareEntry({ date: '2027-01-05T08:00', type: 'mld' }),
    buildCareEntry({ date: '2027-01-05T09:00', type: 'water_exercise', durationMin: 0 }),
  ];

  const html = await renderReport({ careEntries }, { sections: ['careLog'] });

  expect(extractRows(html)[1]).toEqual(['5 Jan', 'Manual lymphatic drainage · Water exercise, 0 min']);
});

test('each garment has its own average wear and comfort', async () => {
  const careEntries = [
    buildCompression({ date: '2027-01-05T08:00', garment: 'Tights', hoursWorn: 8, comfort: 4 }),
    buildCompression({ date: '2027-01-05T20:00', garment: 'Sleeves', area: 'arms', hoursWorn: 2, comfort: 2 }),
    buildCompression({ date: '2027-01-06T08:00', garment: 'Tights', hoursWorn: 7, comfort: 5 }),
  ];

  const html = await renderReport({ careEntries }, { sections: ['compression'] });

  expect(extractRows(html).slice(1)).toEqual([
    ['Tights', 'Calves', '7.5 h 2 days', '4.5 2 entries'],
    ['Sleeves', 'Arms', '2 h 1 day', '2 1 entry'],
  ]);
});

describe('notes', () => {
  const earlierFlare = buildFlare({ startDate: '2026-12-30', endDate: '2027-01-02', note: 'Earlier' });

  async function renderNoteRows(records) {
    return extractRows(extractSection(await renderReport(records), 'Notes')).slice(1);
  }

  test('the notes of all record types are in date order', async () => {
    const rows = await renderNoteRows({
      symptomEntries: [buildCheckIn({ date: '2027-01-06', note: 'Third' })],
      flares: [earlierFlare],
      careEntries: [buildCareEntry({ date: '2027-01-05T08:00', type: 'note', note: 'Second' })],
    });

    expect(rows).toEqual([
      [expect.any(String), 'Earlier', 'Flare'],
      ['5 Jan', 'Second', 'Note'],
      ['6 Jan', 'Third', 'Check-in'],
    ]);
  });

  test('a note of only white space is left out', async () => {
    expect(await renderNoteRows({ symptomEntries: [buildCheckIn({ note: ' \n' })] })).toEqual([]);
  });

  test('the note of a flare that began before the range has no date', async () => {
    expect(await renderNoteRows({ flares: [earlierFlare] })).toEqual([['Before this period', 'Earlier', 'Flare']]);
  });

  test('without the flare list, the note of a flare that began before the range is left out', async () => {
    expect(await renderReport({ flares: [earlierFlare] }, { sections: ['notes'] })).toContain(
      'No notes in this period.',
    );
  });
});

test('a suspected status is printed as self-reported', async () => {
  expect(await renderReport({}, { settings: { status: 'suspected' } })).toContain(
    'Lipedema: suspected (self-reported)',
  );
});

test.each(['undisclosed', null] as const)('status %s is omitted', async (status) => {
  expect(await renderReport({}, { settings: { status } })).not.toMatch(/lipedema/i);
});

test('the style sheet sets the page margins by default', async () => {
  expect(await renderReport({})).toContain('@page');
});

test('the style sheet leaves the margins to a printer that adds them', async () => {
  expect(await renderReport({}, { context: { hasPrinterMargins: true } })).not.toContain('@page');
});
