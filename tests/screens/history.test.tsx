import { screen } from 'expo-router/testing-library';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp } from '@dev/testing/launch-app';
import { buildCareEntry, buildCheckIn, buildCompression, buildFlare, YESTERDAY } from '@dev/testing/records';
import { answerPicker, pressButton, pressControl, setRating, typeText } from '@dev/testing/user-actions';

const records = {
  symptomEntries: [buildCheckIn({ pain: 6 }), buildCheckIn({ date: '2026-12-05', pain: 2 })],
  flares: [buildFlare({ startDate: '2027-01-10', endDate: YESTERDAY })],
  careEntries: [buildCompression({ hoursWorn: 7.5 })],
};

test('an empty History says so', async () => {
  await launchApp({ url: '/history' });

  expect(screen.getByText('Your entries will appear here.')).toBeOnTheScreen();
});

test('a filter lists only its kind of entry', async () => {
  await launchApp({ url: '/history', records });

  await pressControl('radio', 'Flares');

  expect(screen.getByText('Flare')).toBeOnTheScreen();
  expect(screen.queryByText('Check-in')).toBeNull();
});

test('a selected day lists the flare that covers it', async () => {
  await launchApp({ url: '/history', records });

  await pressControl('checkbox', /11 January: flare$/);

  expect(screen.getByText('Flare')).toBeOnTheScreen();
  expect(screen.queryByText('Pain 6')).toBeNull();
});

test('a past day can be filled in', async () => {
  await launchApp({ url: '/history' });

  await pressControl('checkbox', / 4 January: nothing logged$/);
  await pressButton('Add check-in');
  await setRating('Pain', 5);
  await pressButton('Save check-in');

  expect(screen.getByRole('checkbox', { name: / 4 January: check-in$/ })).toBeOnTheScreen();
});

test('the previous month lists entries from its end backwards', async () => {
  await launchApp({ url: '/history', records });

  await pressButton('Previous month');

  expect(screen.getByText('Pain 2')).toBeOnTheScreen();
  expect(screen.queryByText('Pain 6')).toBeNull();
});

test('the month title goes to a picked day', async () => {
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

test('hours follow the display setting', async () => {
  await launchApp({ url: '/history', records, settings: { hoursFormat: 'hoursAndMinutes' } });

  expect(screen.getByText('7 h 30 min · Comfort 4 of 5')).toBeOnTheScreen();
});

test('a deleted entry leaves the list at once', async () => {
  await launchApp({ url: '/history', records: { careEntries: [buildCareEntry()] } });

  await pressButton(/^Elevation/);
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.getByText('Your entries will appear here.')).toBeOnTheScreen();
});

test('a failed read offers a retry and is not shown as empty', async () => {
  const { services } = await launchApp({ url: '/history', records });
  jest
    .spyOn(await services.databaseStorage.openConnection(), 'getAllAsync')
    .mockRejectedValue(new Error('disk I/O error'));

  await pressControl('radio', 'Care');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

describe('search', () => {
  test('a note with markup is found and shown literally', async () => {
    const note = 'pain <3 & "ok" </td> 🙂\n100% _rest_';
    await launchApp({ url: '/history', records: { symptomEntries: [buildCheckIn({ date: '2019-03-01', note })] } });

    await pressButton('Search notes');
    await typeText('Search your notes', '<3 & "ok"');

    expect(screen.getByText(note)).toBeOnTheScreen();
  });

  test('no match has its own state', async () => {
    await launchApp({ url: '/search', records });

    await typeText('Search your notes', 'marathon');

    expect(screen.getByText('No notes match')).toBeOnTheScreen();
  });
});
