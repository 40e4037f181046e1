import { fireEvent, screen } from 'expo-router/testing-library';
import { createFakeServices } from '@dev/testing/fake-services';
import { advanceTimers, launchApp } from '@dev/testing/launch-app';
import { buildAppointment, buildCheckIn, buildCompression, buildFlare } from '@dev/testing/records';
import { extractHeadings, extractText } from '@dev/testing/report';
import { failWrites, pickDay, pressButton, pressButtonTwice, pressControl } from '@dev/testing/user-actions';
import { LETTER_PAPER } from '@/constants/report';

const RECORDS = {
  symptomEntries: [
    buildCheckIn({ date: '2026-12-13', pain: 10 }),
    buildCheckIn({ date: '2026-12-14', pain: 2, note: 'A private note' }),
    buildCheckIn({ pain: 5 }),
  ],
  flares: [
    buildFlare({ startDate: '2026-12-01', endDate: '2026-12-03' }),
    buildFlare({ startDate: '2026-12-12', endDate: '2026-12-16', triggers: ['heat'] }),
  ],
  careEntries: [buildCompression(), buildAppointment({ questions: ['A private question'] })],
};

function launchReport(options: Parameters<typeof launchApp>[0] = {}) {
  return launchApp({ url: '/report', hasPlus: true, records: RECORDS, ...options });
}

async function toggleSections(...labels: string[]) {
  for (const label of labels) await pressControl('switch', new RegExp(`^${label}`));
}

function expectDates(start: string, end = '12 Jan 2027') {
  expect(screen.getByRole('button', { name: `From, ${start}` })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `To, ${end}` })).toBeOnTheScreen();
}

test('acceptance 8: the export holds only the chosen sections and dates within the range', async () => {
  const { services } = await launchReport({ url: '/trends' });
  await pressButton('Report');
  await pressControl('radio', '30 days');
  await toggleSections('Trigger counts', 'Compression', 'Care log', 'Appointment questions');

  await pressButton('Preview');
  await pressButton('Export to PDF');

  const [{ html }] = services.printer.jobs;
  const text = extractText(html);
  expect(extractHeadings(html)).toEqual(['Symptoms', 'Flares']);
  expect(text).toContain('Pain avg 3.5 over 2 days');
  expect(text).not.toMatch(/private|compression/i);
  expect(new Set(text.match(/\d+ (Dec|Jan)/g))).toEqual(new Set(['14 Dec', '16 Dec', '12 Jan']));
  expect(services.shareSheet.sharedUris).toEqual(['file:///exports/Lulltide-report-2026-12-14-to-2027-01-12.pdf']);
});

test('acceptance 9: a free user gets the Paywall, and Reports after Restore', async () => {
  const { services } = await launchReport({ url: '/trends', hasPlus: false });
  services.billing.options.subscription.set('restorable');
  await pressButton('Report');
  expect(screen.getByRole('heading', { name: 'Lulltide Plus' })).toBeOnTheScreen();
  expect(screen.queryByText('What to include')).toBeNull();

  await pressButton('Restore');

  expect(screen.getByText('What to include')).toBeOnTheScreen();
});

test('a link to the preview shows a free user the Paywall', async () => {
  await launchReport({ url: '/report/preview', hasPlus: false });

  expect(screen.getByRole('heading', { name: 'Lulltide Plus' })).toBeOnTheScreen();
});

test('a link to the preview leads to the options if none were ever chosen', async () => {
  await launchReport({ url: '/report/preview' });

  expect(await screen.findByText('What to include')).toBeOnTheScreen();
});

describe('options', () => {
  test('at first, only Notes and the Care record are off', async () => {
    await launchReport();

    expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(6);
    expect(screen.getAllByRole('switch', { name: /^(Notes|Care record)/, checked: false })).toHaveLength(2);
  });

  test('the counts follow the range', async () => {
    await launchReport();
    expect(screen.getByRole('switch', { name: /^Flare list/ })).toHaveTextContent(/1 flare$/);

    await pressControl('radio', '90 days');

    expect(screen.getByRole('switch', { name: /^Flare list/ })).toHaveTextContent(/2 flares$/);
  });

  test.each([
    ['3 months', '15 Oct 2026'],
    ['6 months', '14 Jul 2026'],
    ['12 months', '13 Jan 2026'],
  ])('the Care record’s preset of %s starts on %s', async (preset, start) => {
    await launchReport();
    await toggleSections('Care record');

    await pressControl('radio', preset);

    expectDates(start);
  });

  test.each([
    ['To', '2026-12-13', 'The end date can’t be before the start date.'],
    ['From', '2026-01-12', 'A report covers up to 365 days.'],
  ])('%s on %s blocks the preview with "%s"', async (label, day, message) => {
    const app = await launchReport();

    await pickDay(app.services, label, day);
    expect(screen.getByText(message)).toBeOnTheScreen();
    await pressButton('Preview');

    expect(app.getPathname()).toBe('/report');
  });

  test('the last options are offered again after a relaunch', async () => {
    const app = await launchReport();
    await pickDay(app.services, 'From', '2027-01-02');
    await toggleSections('Notes');
    await pressButton('Preview');

    await app.relaunch('/report');

    expectDates('2 Jan 2027');
    expect(screen.getByRole('switch', { name: /^Notes/ })).toBeChecked();
  });

  test('a failed save says so and keeps the choices', async () => {
    const { services } = await launchReport();
    await toggleSections('Notes');
    await failWrites(services);

    await pressButton('Preview');

    expect(screen.getByText(/^That didn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /^Notes/ })).toBeChecked();
  });
});

describe('the preset since-last-visit', () => {
  function launchSinceVisits(...days: string[]) {
    const careEntries = days.map((day) => buildAppointment({ date: `${day}T10:00` }));
    return launchReport({ url: '/report?preset=since-last-visit', records: { careEntries } });
  }

  test('starts on the last appointment before today', async () => {
    await launchSinceVisits('2026-09-01', '2026-11-26', '2027-01-12');

    expectDates('26 Nov 2026');
    expect(screen.getByRole('radio', { name: 'Since last visit' })).toBeChecked();
  });

  test('covers 30 days and says why when there is none', async () => {
    await launchSinceVisits();

    expectDates('14 Dec 2026');
    expect(screen.getByText('No earlier visit is logged')).toBeOnTheScreen();
  });

  test('covers 365 days and says why when it was longer ago', async () => {
    await launchSinceVisits('2025-06-01');

    expectDates('13 Jan 2026');
    expect(screen.getByText(/last 365 days, the most a report holds/)).toBeOnTheScreen();
  });
});

describe('preview and export', () => {
  async function openPreview(services = createFakeServices()) {
    await launchReport({ services });
    await pressButton('Preview');
    return services;
  }

  test('a double press prints the previewed HTML once', async () => {
    const { printer, shareSheet } = await openPreview();

    await pressButtonTwice('Export to PDF');

    expect(printer.jobs).toHaveLength(1);
    expect(screen.getByTestId('html-preview')).toHaveTextContent(printer.jobs[0].html);
    expect(shareSheet.sharedUris).toHaveLength(1);
  });

  test('a second preview shows the changed options', async () => {
    await openPreview();
    await pressButton('Back');
    await toggleSections('Notes');

    await pressButton('Preview');

    expect(screen.getByTestId('html-preview')).toHaveTextContent(/A private note/);
  });

  test('a phone in the United States prints on Letter', async () => {
    const services = createFakeServices();
    services.locale.regionCode = 'US';
    await openPreview(services);

    await pressButton('Export to PDF');

    expect(services.printer.jobs[0].paper).toBe(LETTER_PAPER);
  });

  test('a failed print says so and shares nothing', async () => {
    const { printer, shareSheet } = await openPreview();
    printer.options.printing.set('fails');

    await pressButton('Export to PDF');

    expect(screen.getByText(/^The PDF wasn’t exported/)).toBeOnTheScreen();
    expect(shareSheet.sharedUris).toEqual([]);
  });

  test('a print that hangs says so after a minute', async () => {
    const { printer } = await openPreview();
    jest.spyOn(printer, 'printToPdf').mockReturnValue(new Promise(() => undefined));

    await pressButton('Export to PDF');
    await advanceTimers(60_000);

    expect(screen.getByText(/^The PDF wasn’t exported/)).toBeOnTheScreen();
  });

  test('a share sheet that fails says so', async () => {
    const { shareSheet } = await openPreview();
    jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('Another share request is being processed'));

    await pressButton('Export to PDF');

    expect(screen.getByText(/^The PDF wasn’t exported/)).toBeOnTheScreen();
  });

  test('a preview that fails can be loaded again', async () => {
    await openPreview();
    fireEvent(screen.getByTestId('html-preview'), 'error');

    await pressButton('Try again');

    expect(screen.getByTestId('html-preview')).toBeOnTheScreen();
  });
});
