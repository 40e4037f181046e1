import { updateSettings } from '@/data/settings/settings-repository';
import { useAction, type Action } from './actions';
import { useServices } from './services';
import { useRunWithSystemUi } from './system-ui';
import { useShowToast } from './toast';
import { useWrite } from './writes';

export function useAcceptDisclaimer(): Action<[]> {
  const write = useWrite();
  return useAction(() => write((sql, now) => updateSettings(sql, { disclaimerAcceptedAt: now.instant })));
}

export function useCompleteOnboarding(): Action<[{ requestsNotifications: boolean }]> {
  const { notifier, crashReporter } = useServices();
  const runWithSystemUi = useRunWithSystemUi();
  const showToast = useShowToast();
  const write = useWrite();

  // Notifications are optional, so a failed request does not block onboarding.
  async function requestPermission(): Promise<void> {
    try {
      await runWithSystemUi(() => notifier.requestPermission());
    } catch (error) {
      crashReporter.reportError(error);
      showToast({ message: 'Notifications weren’t turned on. You can try again under Reminders.', isError: true });
    }
  }

  return useAction(async ({ requestsNotifications }) => {
    if (requestsNotifications) await requestPermission();
    await write((sql, now) => updateSettings(sql, { onboardingCompletedAt: now.instant }));
  });
}
