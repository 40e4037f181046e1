import { act, screen } from 'expo-router/testing-library';
import { create } from 'zustand';
import { launchUnlocked, queryLockScreen } from '@dev/testing/app-lock';
import { launchApp, settleApp } from '@dev/testing/launch-app';
import { pressButton } from '@dev/testing/user-actions';

const mockUseRenderError = create<Error | null>(() => null);

jest.mock('@/components/app-lock/app-lock-row', () => ({
  AppLockRow() {
    const error = mockUseRenderError();
    if (error) throw error;
    return null;
  },
}));

const renderError = new Error('Cannot render "Heavy after the flight"');

/** Makes the open Settings screen throw once. React logs the error that its boundary catches. */
async function throwRenderError() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  act(() => mockUseRenderError.setState(renderError, true));
  await settleApp();
  mockUseRenderError.setState(null, true);
  consoleError.mockRestore();
}

test('a render error shows the crash screen without the error’s message', async () => {
  await launchApp({ url: '/settings' });

  await throwRenderError();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/Heavy after the flight/)).toBeNull();
});

test('a render error is reported once', async () => {
  const { services } = await launchApp({ url: '/settings' });

  await throwRenderError();

  expect(services.crashReporter.reportedErrors).toEqual([renderError]);
});

test('"Try again" returns to Today', async () => {
  await launchApp({ url: '/settings' });
  await throwRenderError();

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Today', selected: true })).toBeOnTheScreen();
});

test('"Try again" does not bypass app lock', async () => {
  await launchUnlocked();
  await throwRenderError();

  await pressButton('Try again');

  expect(queryLockScreen()).toBeOnTheScreen();
});
