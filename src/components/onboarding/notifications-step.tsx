import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { useCompleteOnboarding } from '@/store/onboarding';
import { RestoreSheet } from '../backup/restore-sheet';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { useBackHandler } from '../ui/use-back-handler';
import { OnboardingStep } from './onboarding-step';

export function NotificationsStep({ onBack }: { onBack: () => void }): ReactNode {
  const completion = useCompleteOnboarding();
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  useBackHandler(onBack);
  return (
    <OnboardingStep
      stepNumber={3}
      title="Two last things"
      introduction="Then it’s all yours, at your own pace."
      buttons={
        <>
          <Button label="Allow notifications" onPress={() => completion.run({ requestsNotifications: true })} />
          <Button label="Not now" variant="text" onPress={() => completion.run({ requestsNotifications: false })} />
        </>
      }
    >
      <ListCard>
        <ListRow
          icon={Bell}
          tone="primary"
          title="Reminders, if you want them"
          subtitle="Only the ones you set. They never show your symptoms or notes."
        />
        <ListRow
          icon={Smartphone}
          tone="primary"
          title="Moving to a new phone"
          subtitle="Your phone’s cloud backup doesn’t carry your entries. Export them from Settings, then restore that file."
        />
        <ListRow
          icon={ArchiveRestore}
          tone="primary"
          title="Restore from a backup"
          onPress={() => setIsRestoreOpen(true)}
        />
      </ListCard>
      {isRestoreOpen && <RestoreSheet mode="merge" onClose={() => setIsRestoreOpen(false)} />}
    </OnboardingStep>
  );
}
