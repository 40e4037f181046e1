import { fireEvent, screen } from 'expo-router/testing-library';
import { leaveAndReturn } from '@dev/testing/app-lock';
import { createFakeServices } from '@dev/testing/fake-services';
import { advanceTimers } from '@dev/testing/launch-app';
import { extractHeadings, extractText } from '@dev/testing/report';
import { launchReport, toggleSections } from '@dev/testing/report-actions';
import { openTab, pressButton, pressButtonTwice, pressControl } from '@dev/testing/user-actions';
import { LETTER_PAPER } from '@/constants/report';
import { MINUTE_MS } from '@/constants/units';

async function openPreview(services = createFakeServices()) {
  await launchReport({ services });
  await pressButton('Preview');
  return services;
}

function getPreviewText() {
  return extractText(screen.getByTestId('html-preview').children.join(''));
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

test('the export prints the previewed HTML', async () => {
  const { printer } = await openPreview();

  await pressButton('Export to PDF');

  expect(screen.getByTestId('html-preview')).toHaveTextContent(printer.jobs[0].html);
});

test('a double press prints and shares once', async () => {
  const { printer, shareSheet } = await openPreview();

  await pressButtonTwice('Export to PDF');

  expect(printer.jobs).toHaveLength(1);
  expect(shareSheet.sharedUris).toHaveLength(1);
});

test('a second preview shows the changed options', async () => {
  await openPreview();
  expect(getPreviewText()).not.toContain('A private note');
  await pressButton('Back');
  await toggleSections('Notes');

  await pressButton('Preview');

  expect(getPreviewText()).toContain('A private note');
});

test('a check-in deleted after one preview is absent from the next', async () => {
  await launchReport({ url: '/trends' });
  await pressButton('Report');
  await pressButton('Preview');
  expect(getPreviewText()).toContain('Pain avg 3.5 over 2 days');
  await pressButton('Back');
  await pressButton('Back');
  await openTab('Today');

  await pressButton('Edit check-in');
  await pressButton('Delete check-in');
  await pressButton('Delete');
  await openTab('Trends');
  await pressButton('Report');
  await pressButton('Preview');

  expect(getPreviewText()).toContain('Pain avg 2 over 1 day');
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
  await advanceTimers(MINUTE_MS);

  expect(screen.getByText(/^The PDF wasn’t exported/)).toBeOnTheScreen();
});

test('a share sheet that fails says so', async () => {
  const { shareSheet } = await openPreview();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('Another share request is being processed'));

  await pressButton('Export to PDF');

  expect(screen.getByText(/^The PDF wasn’t exported/)).toBeOnTheScreen();
});

test('"Try again" shows the preview after it failed to load', async () => {
  await openPreview();
  fireEvent(screen.getByTestId('html-preview'), 'error');

  await pressButton('Try again');

  expect(screen.getByTestId('html-preview')).toBeOnTheScreen();
});

describe('a print that ends after the app has locked', () => {
  async function lockDuringPrint() {
    const { services } = await launchReport({ settings: { appLock: true } });
    services.authenticator.options.outcome.set('cancelled');
    services.printer.options.printing.set('slow');
    await pressButton('Preview');
    await pressButton('Export to PDF');
    await leaveAndReturn(services);
    await advanceTimers(5000);
    return services;
  }

  test('opens no share sheet above the lock screen', async () => {
    const { printer, shareSheet } = await lockDuringPrint();

    expect(printer.jobs).toHaveLength(1);
    expect(shareSheet.sharedUris).toEqual([]);
  });

  test('opens the share sheet after unlocking', async () => {
    const { authenticator, shareSheet } = await lockDuringPrint();
    authenticator.options.outcome.set('succeeds');

    await pressButton('Unlock');

    expect(shareSheet.sharedUris).toHaveLength(1);
  });
});
