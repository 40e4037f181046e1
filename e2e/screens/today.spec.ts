import { buildAppointment, buildCheckIn, buildFlare, buildGarment, buildWearTimer } from '@dev/testing/records';
import { captureScreen } from '../support/capture-screen';
import { launchApp, pickDay, pressButton, setOptions, test } from '../support/fixtures';
import { LONG_NAME } from '../support/long-text';

const FULL_CHECK_IN = buildCheckIn({
  pain: 6,
  swelling: 5,
  heaviness: 4,
  tenderness: 4,
  fatigue: 5,
  mood: 3,
  areas: [
    { area: 'calves', side: 'both' },
    { area: 'ankles', side: 'left' },
  ],
});

test('Today for a new user', async ({ page }) => {
  await launchApp(page);
  await captureScreen(page, 'today-empty');
});

test('Today before a check-in', async ({ page }) => {
  await launchApp(page, { sample: 'four-months', options: { Notifications: 'granted' } });
  await captureScreen(page, 'today-before-check-in');
  await setOptions(page, { Database: 'full' });
  await pressButton(page, 'Same as yesterday');
  await captureScreen(page, 'today-save-failed', { isFullLength: false });
  await setOptions(page, { Database: 'working' });
  await pressButton(page, 'Same as yesterday');
  await captureScreen(page, 'today-undo', { isFullLength: false });
});

test('Today after a check-in, with a flare and a running timer', async ({ page }) => {
  await launchApp(page, {
    sample: 'four-months',
    time: '2027-01-12T18:15:00Z',
    records: {
      symptomEntries: [FULL_CHECK_IN],
      flares: [buildFlare({ startDate: '2027-01-11', triggers: ['heat', 'standing'] })],
      wearTimers: [buildWearTimer({ startedAt: '2027-01-12T11:45:00.000Z' })],
    },
  });
  await captureScreen(page, 'today-after-check-in');
  await pressButton(page, 'Take off');
  await captureScreen(page, 'wear-timer-take-off', { isFullLength: false });
  await pressButton(page, 'Close');
  await pressButton(page, 'I’m having a flare');
  await captureScreen(page, 'today-close-flare-first', { isFullLength: false });
});

test('Today with the longest content', async ({ page }) => {
  await launchApp(page, {
    records: {
      flares: [
        buildFlare({
          startDate: '2027-01-02',
          triggers: ['heat', 'standing', 'sleep', 'other'],
          otherTrigger: LONG_NAME,
        }),
      ],
      garments: [
        buildGarment({ name: LONG_NAME, firstWornOn: '2026-06-01' }),
        buildGarment({ name: 'Sleeves', firstWornOn: '2026-05-20', replacementMonths: 12 }),
      ],
      careEntries: [
        buildAppointment({
          date: '2027-02-24T10:30',
          questions: [1, 2, 3, 4].map((number) => `${LONG_NAME} ${number}?`),
        }),
      ],
    },
  });
  await captureScreen(page, 'today-longest');
  await pressButton(page, 'See all 4 questions');
  await captureScreen(page, 'appointment');
});

test('a forgotten wear timer', async ({ page }) => {
  await launchApp(page, { records: { wearTimers: [buildWearTimer({ startedAt: '2027-01-09T22:00:00.000Z' })] } });
  await pressButton(page, 'Take off');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'wear-timer-end', { isFullLength: false });
  await pickDay(page, 'Day', '2027-01-10');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'wear-timer-two-days', { isFullLength: false });
});

test('no appointment', async ({ page }) => {
  await launchApp(page, { path: '/appointment' });
  await captureScreen(page, 'appointment-empty');
});

test('a long garment name on the take-off sheet', async ({ page }) => {
  const wearTimers = [buildWearTimer({ garment: LONG_NAME, startedAt: '2027-01-12T02:10:00.000Z' })];
  await launchApp(page, { records: { wearTimers }, settings: { hoursFormat: 'hoursAndMinutes' } });
  await captureScreen(page, 'today-timer-hours-and-minutes', { isFullLength: false });
  await pressButton(page, 'Take off');
  await captureScreen(page, 'wear-timer-take-off-longest', { isFullLength: false });
});
