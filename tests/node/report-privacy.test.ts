import fc from 'fast-check';
import type { Records } from '@dev/sample-data/insert-records';
import { buildAppointment, buildCareEntry, buildCheckIn, buildCompression, buildFlare } from '@dev/testing/records';
import { extractHeadings, extractText, renderReport } from '@dev/testing/report';
import { pastDayArbitrary, recordsArbitrary } from '@dev/testing/trend-arbitraries';
import { REPORT_SECTIONS, type ReportSection } from '@/constants/vocabulary';

const PARAMETERS = { seed: 20270112, numRuns: 60 };

/** Puts `text` in every field that the user types. Each copy starts with the name of its field. */
function buildRecords(text = '') {
  return {
    symptomEntries: ['04', '05', '06', '07', '08', '09'].map((day) =>
      buildCheckIn({ date: `2027-01-${day}`, impact: 3, bruising: true, note: `checkInNote${text}` }),
    ),
    flares: [
      buildFlare({
        startDate: '2027-01-04',
        endDate: '2027-01-06',
        triggers: ['heat', 'other'],
        otherTrigger: `otherTrigger${text}`,
        careSteps: [`careStep${text}`],
        note: `flareNote${text}`,
      }),
    ],
    careEntries: [
      ...['04', '05', '06'].map((day) =>
        buildCompression({ date: `2027-01-${day}T08:00`, garment: `garment${text}`, note: `wearNote${text}` }),
      ),
      buildCareEntry({ type: 'pump', durationMin: 45, note: `sessionNote${text}` }),
      buildAppointment({ date: '2027-01-05T10:00', questions: [`pastQuestion${text}`] }),
      buildAppointment({ questions: [`nextQuestion${text}`] }),
    ],
  };
}

describe('a section that is off', () => {
  /** What only each section may print. The care record has compression and session figures of its own. */
  const SECTION_PATTERNS: Record<ReportSection, RegExp> = {
    symptoms: /Symptoms|Pain|Impact|check-in|bruising|Average rating/i,
    flares: /otherTrigger|careStep|Flares<|>Flare<|Flare days|are flares|in all<\/div>|class="flare"/,
    triggers: /Trigger counts|Flares that list it/,
    compression: /garment|>Compression<|or more|Hours each day/,
    careLog: /Care log|45 min/,
    notes: /[a-z]Note|Notes/,
    questions: /Question/,
    careRecord: /Care record|Self-recorded/,
  };

  test.each(REPORT_SECTIONS)('%s appears nowhere', async (section) => {
    const renderBody = async (sections: ReportSection[]) =>
      (await renderReport(buildRecords(), { sections })).split('<body>')[1];

    expect(await renderBody([...REPORT_SECTIONS])).toMatch(SECTION_PATTERNS[section]);
    expect(await renderBody(REPORT_SECTIONS.filter((other) => other !== section))).not.toMatch(
      SECTION_PATTERNS[section],
    );
  });

  test.each<[keyof Records, ReportSection[]]>([
    ['symptomEntries', ['flares', 'triggers', 'compression', 'careLog', 'questions', 'careRecord']],
    ['flares', ['symptoms', 'compression', 'careLog', 'questions', 'careRecord']],
    ['careEntries', ['symptoms', 'flares', 'triggers']],
  ])('%s have no effect on a report of %j', async (key, sections) => {
    const property = fc.asyncProperty(recordsArbitrary, async (records) => {
      const options = { start: '2026-12-01', sections };

      expect(await renderReport(records, options)).toBe(await renderReport({ ...records, [key]: [] }, options));
    });

    await fc.assert(property, PARAMETERS);
  });

  test('one section alone prints one heading and no tiles', async () => {
    const html = await renderReport(buildRecords(), { sections: ['questions'] });

    expect(extractHeadings(html)).toEqual(['Questions for my appointment']);
    expect(html).not.toContain('class="tile"');
  });
});

describe('the range', () => {
  const rangeArbitrary = fc.tuple(pastDayArbitrary, pastDayArbitrary).map((days) => {
    const [start, end] = days.sort();
    return { start, end };
  });

  /** The generated records run from November 2026 to January 2027, so the month determines the year. */
  function listPrintedDays(html: string) {
    const MONTHS: Record<string, string> = { Nov: '2026-11', Dec: '2026-12', Jan: '2027-01' };
    return [...html.matchAll(/(\d{1,2}) (Nov|Dec|Jan)/g)].map(
      ([, day, month]) => `${MONTHS[month]}-${day.padStart(2, '0')}`,
    );
  }

  test('no date outside it is printed', async () => {
    const property = fc.asyncProperty(recordsArbitrary, rangeArbitrary, async (records, range) => {
      const upcoming = buildAppointment({ questions: ['Next question'], note: 'Next note' });
      const careEntries = [...records.careEntries, upcoming];

      const html = await renderReport({ ...records, careEntries }, { ...range, settings: { status: 'diagnosed' } });

      const days = listPrintedDays(html);
      expect(days).toEqual(expect.arrayContaining([range.start, range.end]));
      expect(days.filter((day) => day < range.start || day > range.end)).toEqual([]);
    });

    await fc.assert(property, PARAMETERS);
  });

  test('check-ins outside it have no effect, not even on a moving average', async () => {
    const property = fc.asyncProperty(recordsArbitrary, rangeArbitrary, async (records, range) => {
      const symptomEntries = records.symptomEntries.filter(({ date }) => date >= range.start && date <= range.end);

      expect(await renderReport(records, range)).toBe(await renderReport({ ...records, symptomEntries }, range));
    });

    await fc.assert(property, PARAMETERS);
  });
});

describe('markup in user text', () => {
  const TEXT = ` pain <3 & "ok" </td><script>alert('x')</script> &amp; 🙂\n100% a_b $&`;

  test.each([
    'checkInNote',
    'flareNote',
    'wearNote',
    'sessionNote',
    'otherTrigger',
    'careStep',
    'garment',
    'pastQuestion',
    'nextQuestion',
  ])('prints literally in %s', async (field) => {
    expect(extractText(await renderReport(buildRecords(TEXT)))).toContain(`${field}${TEXT}`);
  });

  test('adds no element to the document', async () => {
    const listTags = async (text: string) => (await renderReport(buildRecords(text))).match(/<[^>]*>/g);

    expect(await listTags(TEXT)).toEqual(await listTags(''));
  });
});
