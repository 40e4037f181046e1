import { screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { leaveAndReturn, queryLockScreen } from '@dev/testing/app-lock';
import { launchApp } from '@dev/testing/launch-app';
import { pressButton, setAppState, typeText } from '@dev/testing/user-actions';
import { SYSTEM_UI_GRACE_PERIOD_MS } from '@/constants/app-lock';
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
      <Button label="Share" onPress={() => runWithSystemUi(() => new Promise(() => undefined))} />
    </Sheet>
  );
}

/** Opens `DraftScreen` under the real root layout, unlocked. Every later prompt is cancelled. */
async function openDraftScreen() {
  const extraRoutes = { '(main)/draft': DraftScreen };
  const { services } = await launchApp({ url: '/draft', settings: { appLock: true }, extraRoutes });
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

describe('behind a share sheet', () => {
  test('the background hides the content', async () => {
    const services = await openDraftScreen();
    await pressButton('Share');

    await setAppState(services, 'background');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  test('a return at the end of the grace period shows the content without a prompt', async () => {
    const services = await openDraftScreen();
    await pressButton('Share');

    await leaveAndReturn(services, SYSTEM_UI_GRACE_PERIOD_MS);

    expect(screen.getByLabelText('Note')).toBeVisible();
  });

  test.each([
    ['after the grace period', SYSTEM_UI_GRACE_PERIOD_MS + 1],
    ['with the clock set back', -1000],
  ])('a return %s locks the app', async (_description, durationMs) => {
    const services = await openDraftScreen();
    await pressButton('Share');

    await leaveAndReturn(services, durationMs);

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});
