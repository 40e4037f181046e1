import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp } from '@dev/testing/launch-app';
import { buildCareEntry, buildCheckIn, buildCompression, buildFlare, TODAY, YESTERDAY } from '@dev/testing/records';
import { answerPicker, failReads, pressButton, pressControl, setRating, typeText } from '@dev/testing/user-actions';

const records = {
  symptomEntries: [buildCheckIn({ pain: 6 }), buildCheckIn({ date: '2026-12-05', pain: 2 })],
  flares: [buildFlare({ startDate: '2027-01-10', endDate: YESTERDAY })],
  careEntries: [buildCompression()],
};

/** Without layout events, the list renders only its first day, so these entries share one. */
const sameDayRecords = {
  symptomEntries: [buildCheckIn({ pain: 6 })],
  flares: [buildFlare({ endDate: TODAY })],
  careEntries: [buildCompression()],
};

test('an empty History says so', async () => {
  await launchApp({ url: '/history' });

  expect(screen.getByText('Your entries will appear here.')).toBeOnTheScreen();
});

test.each([
  ['Check-ins', 'Check-in'],
  ['Flares', 'Flare'],
  ['Care', 'Compression'],
])('the filter %s lists only entries titled %s', async (filter, expectedTitle) => {
  await launchApp({ url: '/history', records: sameDayRecords });

  await pressControl('radio', filter);

  const titles = screen.getAllByText(/^(Check-in|Flare|Compression)$/).map((text) => text.children.join(''));
  expect(titles).toEqual([expectedTitle]);
});

test.each([
  ['Pain 6', '/check-in', 'Delete check-in'],
  ['Flare', '/flare', 'Delete flare'],
  ['Compression', '/care', 'Delete entry'],
])('pressing the row "%s" opens the stored entry in %s', async (rowText, expectedPathname, deleteLabel) => {
  const app = await launchApp({ url: '/history', records: sameDayRecords });

  await pressButton(rowText);

  expect(app.getPathname()).toBe(expectedPathname);
  expect(screen.getByRole('button', { name: deleteLabel })).toBeOnTheScreen();
});

test('a calendar day names each kind of entry that it holds', async () => {
  await launchApp({ url: '/history', records: sameDayRecords });

  expect(screen.getByRole('checkbox', { name: /12 January: check-in, flare, care$/ })).toBeOnTheScreen();
});

test('a selected day lists the flare that covers it and no entry of another day', async () => {
  await launchApp({ url: '/history', records });

  await pressControl('checkbox', /11 January: flare$/);

  expect(screen.getByText('Flare')).toBeOnTheScreen();
  expect(screen.queryByText('Pain 6')).toBeNull();
});

test('a check-in added to a past day is marked on that day', async () => {
  await launchApp({ url: '/history' });

  await pressControl('checkbox', / 4 January: nothing logged$/);
  await pressButton('Add check-in');
  await setRating('Pain', 5);
  await pressButton('Save check-in');

  expect(screen.getByRole('checkbox', { name: / 4 January: check-in$/ })).toBeOnTheScreen();
});

test('the previous month lists its own entries and no later ones', async () => {
  await launchApp({ url: '/history', records });

  await pressButton('Previous month');

  expect(screen.getByText('Pain 2')).toBeOnTheScreen();
  expect(screen.queryByText('Pain 6')).toBeNull();
});

test('a day picked from the month title is selected', async () => {
  const { services } = await launchApp({ url: '/history', records });

  await pressButton('January 2027');
  await answerPicker(services, '2019-06-05T12:00');

  expect(screen.getByText('5 June 2019')).toBeOnTheScreen();
});

test('the week starts on the first weekday of the locale', async () => {
  const services = createFakeServices();
  services.locale.firstWeekday = 7;
  await launchApp({ url: '/history', services });

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true }).map((text) => text.children[0]);

  expect(initials.join('')).toContain('SMTWTFS');
});

test('a deleted entry leaves the list at once', async () => {
  await launchApp({ url: '/history', records: { careEntries: [buildCareEntry()] } });

  await pressButton(/^Elevation/);
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.getByText('Your entries will appear here.')).toBeOnTheScreen();
});

test('a failed read offers a retry and no empty state', async () => {
  const { services } = await launchApp({ url: '/history', records });
  await failReads(services);

  await pressControl('radio', 'Care');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText(/Your entries will appear here|Nothing to show/)).toBeNull();
});

describe('search', () => {
  test('a note with markup is found and shown literally', async () => {
    const note = 'pain <3 & "ok" </td> 🙂\n100% _rest_';
    await launchApp({ url: '/history', records: { symptomEntries: [buildCheckIn({ date: '2019-03-01', note })] } });

    await pressButton('Search notes');
    await typeText('Search your notes', '<3 & "ok"');

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('a search without a match says so', async () => {
    await launchApp({ url: '/search', records });

    await typeText('Search your notes', 'marathon');

    expect(screen.getByText('No notes match')).toBeOnTheScreen();
  });
});
