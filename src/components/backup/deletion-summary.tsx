import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Card } from '../ui/card';
import { IconLine } from './icon-line';

const DELETED_ITEMS = [
  'Check-ins, flares and care entries',
  'Garments and reminders',
  'Lipedema status and preferences',
  'Downloads and the app’s own files',
];

const KEPT_ITEMS = ['App lock and your subscription', 'Files you saved or sent elsewhere'];

export function DeletionSummary(): ReactNode {
  return (
    <>
      <Card title="Deleted from this phone" subtitle="This can’t be undone.">
        {DELETED_ITEMS.map((text) => (
          <IconLine key={text} icon={X} color="danger" text={text} />
        ))}
      </Card>
      <Card title="Kept">
        {KEPT_ITEMS.map((text) => (
          <IconLine key={text} icon={Check} color="primary" text={text} />
        ))}
      </Card>
    </>
  );
}
