import { act, screen } from 'expo-router/testing-library';
import { launchUnlocked, queryLockScreen } from '@dev/testing/app-lock';
import { launchApp, settleApp, type LaunchedApp } from '@dev/testing/launch-app';
import { pressButton } from '@dev/testing/user-actions';
import { create } from 'zustand';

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
async function crashApp(app: LaunchedApp) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  act(() => mockUseRenderError.setState(renderError, true));
  await settleApp();
  mockUseRenderError.setState(null, true);
  consoleError.mockRestore();
  return app;
}

test('a render error shows the crash screen without the error’s message', async () => {
  await crashApp(await launchApp({ url: '/settings' }));

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/Heavy after the flight/)).toBeNull();
});

test('a render error is reported once', async () => {
  const { services } = await crashApp(await launchApp({ url: '/settings' }));

  expect(services.crashReporter.reportedErrors).toEqual([renderError]);
});

test('"Try again" returns to Today', async () => {
  await crashApp(await launchApp({ url: '/settings' }));

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('"Try again" does not bypass app lock', async () => {
  await crashApp(await launchUnlocked());

  await pressButton('Try again');

  expect(queryLockScreen()).toBeOnTheScreen();
});
