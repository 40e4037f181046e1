import { screen } from 'expo-router/testing-library';
import { launchApp, type LaunchOptions } from '@dev/testing/launch-app';
import { buildCheckIn, buildCompression, buildWearTimer, TODAY } from '@dev/testing/records';
import { extractRows, extractSection, extractText } from '@dev/testing/report';
import { pressButton, typeText } from '@dev/testing/user-actions';
import { getRangeEndingOn, listDays } from '@/data/dates/days';

const careEntries = [buildCompression({ hoursWorn: 7.5 })];
/** Started 6.5 hours ago. */
const wearTimers = [buildWearTimer({ startedAt: `${TODAY}T03:11:00.000Z` })];

function launchWithHoursAndMinutes(options: LaunchOptions) {
  return launchApp({ settings: { hoursFormat: 'hoursAndMinutes' }, ...options });
}

test('the running timer shows hours and minutes', async () => {
  await launchWithHoursAndMinutes({ records: { wearTimers } });

  expect(screen.getByText('On for 6 h 30 min')).toBeOnTheScreen();
});

describe('the take-off sheet', () => {
  test('shows the proposed wear in hours and minutes', async () => {
    await launchWithHoursAndMinutes({ records: { wearTimers } });

    await pressButton('Take off');

    expect(screen.getByText('6 h 30 min')).toBeOnTheScreen();
  });

  test('shows the wear that the day already holds in hours and minutes', async () => {
    await launchWithHoursAndMinutes({ records: { wearTimers, careEntries } });

    await pressButton('Take off');

    expect(screen.getByText('7 h 30 min already logged for this day')).toBeOnTheScreen();
  });
});

test('the daily-cap message states the remainder in hours and minutes', async () => {
  const editedEntry = buildCompression({ hoursWorn: 1 });
  const records = { careEntries: [editedEntry, buildCompression({ hoursWorn: 16.5 })] };
  await launchWithHoursAndMinutes({ url: `/care?id=${editedEntry.id}`, records });

  await typeText('Hours worn', '8');
  await pressButton('Save');

  expect(screen.getByText(/this one has 7 h 30 min left/)).toBeOnTheScreen();
});

test('History shows hours and minutes', async () => {
  await launchWithHoursAndMinutes({ url: '/history', records: { careEntries } });

  expect(screen.getByText('7 h 30 min · Comfort 4 of 5')).toBeOnTheScreen();
});

test('Trends shows the average wear in hours and minutes', async () => {
  const symptomEntries = listDays(getRangeEndingOn(TODAY, 5)).map((date) => buildCheckIn({ date }));

  await launchWithHoursAndMinutes({ url: '/trends', records: { symptomEntries, careEntries } });

  expect(screen.getByText('7 h 30 min on average')).toBeOnTheScreen();
});

describe('the Compression section of an exported report', () => {
  async function exportCompressionSection() {
    const { services } = await launchWithHoursAndMinutes({ url: '/report', hasPlus: true, records: { careEntries } });
    await pressButton('Preview');
    await pressButton('Export to PDF');
    return extractSection(services.printer.jobs[0].html, 'Compression');
  }

  test('states the average wear in hours and minutes', async () => {
    const sectionHtml = await exportCompressionSection();

    expect(extractText(sectionHtml)).toContain('for an average of 7 h 30 min on those days');
  });

  test('lists each garment’s wear in hours and minutes', async () => {
    const sectionHtml = await exportCompressionSection();

    const [, garmentRow] = extractRows(sectionHtml);
    expect(garmentRow).toContainEqual(expect.stringMatching(/^7 h 30 min/));
  });
});
