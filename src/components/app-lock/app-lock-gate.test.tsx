import { renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { leaveAndReturn, queryLockScreen } from '@dev/testing/app-lock';
import { createFakeServices } from '@dev/testing/fake-services';
import { launchApp, settleApp } from '@dev/testing/launch-app';
import { pressButton, setAppState, typeText } from '@dev/testing/user-actions';
import { SYSTEM_UI_GRACE_PERIOD_MS } from '@/constants/app-lock';
import { ServicesProvider } from '@/store/services';
import { useRunWithSystemUi } from '@/store/system-ui';
import { TextInput } from '../form/text-input';
import { Sheet } from '../overlay/sheet';
import { Button } from '../ui/button';

function DraftField() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Note" value={text} onChangeText={setText} />;
}

/** A sheet with a draft, and a share sheet that stays open. */
function DraftScreen() {
  const runWithSystemUi = useRunWithSystemUi();
  return (
    <Sheet title="Draft" onDismiss={jest.fn()}>
      <DraftField />
      <Button label="Share" onPress={() => runWithSystemUi(() => new Promise(jest.fn()))} />
    </Sheet>
  );
}

/** Opens `DraftScreen` under the real root layout, unlocked. Every later prompt is cancelled. */
async function openDraftScreen() {
  const services = createFakeServices();
  await launchApp({ services, settings: { appLock: true } });
  screen.unmount();
  renderRouter(
    { appDir: './app', overrides: { '(main)/draft': DraftScreen } },
    {
      initialUrl: '/draft',
      wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
    },
  );
  await settleApp();
  await screen.findByLabelText('Note');
  services.authenticator.options.outcome.set('cancelled');
  return services;
}

test('the lock screen hides an open sheet', async () => {
  const services = await openDraftScreen();

  await leaveAndReturn(services);

  expect(screen.getByLabelText('Note', { includeHiddenElements: true })).not.toBeVisible();
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('a draft survives locking and unlocking', async () => {
  const services = await openDraftScreen();
  await typeText('Note', 'Heavy after the flight');
  await leaveAndReturn(services);

  services.authenticator.options.outcome.set('succeeds');
  await pressButton('Unlock');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Heavy after the flight');
});

test.each([
  { durationMs: SYSTEM_UI_GRACE_PERIOD_MS, isLocked: false },
  { durationMs: SYSTEM_UI_GRACE_PERIOD_MS + 1, isLocked: true },
  { durationMs: -1000, isLocked: true },
])('after $durationMs ms behind a share sheet, isLocked is $isLocked', async ({ durationMs, isLocked }) => {
  const services = await openDraftScreen();
  await pressButton('Share');

  await leaveAndReturn(services, durationMs);

  expect(queryLockScreen() !== null).toBe(isLocked);
});

test('content is hidden in the background behind a share sheet', async () => {
  const services = await openDraftScreen();
  await pressButton('Share');

  await setAppState(services, 'background');

  expect(screen.queryByLabelText('Note')).toBeNull();
});
