import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Garment } from '@/data/garments/garment';
import { useDateFormatter } from '@/store/formatting';
import { useDismissReplacementNote } from '@/store/garments';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { Notice } from '../ui/notice';

export function ReplacementNote({ garment }: { garment: Garment }): ReactNode {
  const formatter = useDateFormatter();
  const dismissal = useDismissReplacementNote(garment);
  return (
    <Notice
      icon={CARE_TYPE_ICONS.compression}
      title="Time to ask about a replacement?"
      message={`You first wore “${garment.name}” on ${formatter.formatLongDate(garment.firstWornOn)}.`}
      actions={[
        { label: 'See garments', onPress: () => router.navigate('/garments') },
        { label: 'Dismiss note', onPress: dismissal.run },
      ]}
    />
  );
}
