import Archive from 'lucide-react-native/icons/archive';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ComponentProps, ReactNode } from 'react';
import { describeBackupProblem } from '@/data/backup/describe-problem';
import { isPlanEmpty } from '@/data/backup/plan-restore';
import { useRestoreFlow, type RestoreMode } from '@/store/backup/restore';
import { useDateFormatter } from '@/store/formatting';
import { Sheet } from '../overlay/sheet';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';
import { RestorePreview } from './restore-preview';

const MODE_EXPLANATIONS: Record<RestoreMode, ComponentProps<typeof ListRow>> = {
  merge: {
    icon: ShieldCheck,
    title: 'Nothing is overwritten',
    subtitle: 'Entries on this phone stay as they are.',
  },
  replace: {
    icon: Archive,
    title: 'Lulltide starts again from the backup',
    subtitle: 'All entries now on this phone are set aside. They aren’t deleted, but you won’t see them.',
  },
};

/** The whole restore flow. It needs no navigation and, in `replace` mode, no database. */
export function RestoreSheet({ mode, onClose }: { mode: RestoreMode; onClose: () => void }): ReactNode {
  const formatter = useDateFormatter();
  const { step, fileChoice, restoration } = useRestoreFlow(mode, onClose);
  const choiceProps = { isPending: fileChoice.isPending, onPress: fileChoice.run };

  if (step.name === 'choose') {
    return (
      <Sheet key={step.name} title="Restore from a backup" onDismiss={onClose}>
        <ListCard>
          <ListRow
            icon={FileText}
            tone="primary"
            title="Choose the file you exported"
            subtitle="Its name starts with “Lulltide-backup”. You’ll see what it adds before anything changes."
          />
          <ListRow tone="primary" {...MODE_EXPLANATIONS[mode]} />
        </ListCard>
        <Button label="Choose a file" {...choiceProps} />
      </Sheet>
    );
  }

  if (step.name === 'refused') {
    const { title, message } = describeBackupProblem(step.problem, formatter);
    return (
      <Sheet key={step.problem.reason} title={title} announcement={`${title}. ${message}`} onDismiss={onClose}>
        <Text role="alert">{message}</Text>
        <Text color="textSecondary">Nothing on this phone has changed.</Text>
        <Button label="Choose another file" {...choiceProps} />
      </Sheet>
    );
  }

  if (isPlanEmpty(step.plan)) {
    return (
      <Sheet key="empty" title="Nothing new to add" onDismiss={onClose}>
        <RestorePreview plan={step.plan} />
        <Button label="Done" onPress={onClose} />
        <Button label="Choose another file" variant="tinted" {...choiceProps} />
      </Sheet>
    );
  }

  // A restore that has started cannot be cancelled, so the sheet stays until it ends.
  const dismissSheet = restoration.isPending ? () => undefined : onClose;
  return (
    <Sheet key={step.name} title="Ready to restore" onDismiss={dismissSheet}>
      <RestorePreview plan={step.plan} />
      <Button label="Restore" isPending={restoration.isPending} onPress={() => restoration.run(step.backup)} />
      <Button label="Cancel" variant="tinted" disabled={restoration.isPending} onPress={onClose} />
    </Sheet>
  );
}
