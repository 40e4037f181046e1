import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useExportFlow } from '@/store/backup/export';
import { Sheet } from '../overlay/sheet';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { sharedFileName, sharing, confirmation } = useExportFlow(onClose);

  if (sharedFileName !== null) {
    return (
      <Sheet key="confirm" title="Did you save the file?" onDismiss={onClose}>
        <Text color="textSecondary">
          Lulltide can’t see where it went. A copy somewhere other than this phone is safest.
        </Text>
        <ListCard>
          <ListRow icon={FileText} tone="primary" title={sharedFileName} />
        </ListCard>
        <Button label="Yes, it’s saved" onPress={confirmation.run} />
        <Button label="No, export again" variant="tinted" isPending={sharing.isPending} onPress={sharing.run} />
      </Sheet>
    );
  }

  return (
    <Sheet key="share" title="Export all data" onDismiss={onClose}>
      <ListCard>
        <ListRow
          icon={FileText}
          tone="primary"
          title="Everything in one file"
          subtitle="Your entries, garments, reminders and preferences, ready to restore on any phone."
        />
        <ListRow
          icon={LockOpen}
          tone="primary"
          title="Keep it somewhere private"
          subtitle="The file has no password, so anyone who has it can read it."
        />
      </ListCard>
      <Button label="Save or send the file" icon={Share} isPending={sharing.isPending} onPress={sharing.run} />
    </Sheet>
  );
}
