import Bell from 'lucide-react-native/icons/bell';
import FileText from 'lucide-react-native/icons/file-text';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import {
  describeAdditions,
  describeEndedFlares,
  describeSkippedRecords,
  type AdditionLine,
} from '@/data/backup/describe-restore';
import type { RestorePlan } from '@/data/backup/plan-restore';
import { useDateFormatter } from '@/store/formatting';
import { Card } from '../ui/card';
import { CARE_TYPE_ICONS, CHECK_IN_ICON, FLARE_ICON } from '../ui/entry-icons';
import type { IconSource } from '../ui/icon';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { IconLine } from './icon-line';

const ADDITION_ICONS: Record<AdditionLine['kind'], IconSource> = {
  symptomEntries: CHECK_IN_ICON,
  flares: FLARE_ICON,
  careEntries: HandHeart,
  garments: CARE_TYPE_ICONS.compression,
  reminders: Bell,
  reportConfigs: FileText,
  wearTimers: Timer,
  preferences: SlidersHorizontal,
};

export function RestorePreview({ plan }: { plan: RestorePlan }): ReactNode {
  const formatter = useDateFormatter();
  const additions = describeAdditions(plan);
  const skippedLines = describeSkippedRecords(plan);
  const endedFlaresMessage = describeEndedFlares(plan, formatter);
  return (
    <>
      <Text color="textSecondary">This backup is from {formatter.formatLongDate(plan.exportDay)}.</Text>
      {additions.length > 0 && (
        <Card title="To add">
          {additions.map(({ kind, text }) => (
            <IconLine key={kind} icon={ADDITION_ICONS[kind]} color="primary" text={text} />
          ))}
        </Card>
      )}
      {skippedLines.length > 0 && (
        <Card title="To skip">
          {skippedLines.map((line) => (
            <Text key={line} variant="secondary">
              {line}
            </Text>
          ))}
        </Card>
      )}
      {endedFlaresMessage !== null && (
        <Notice icon={FLARE_ICON} title="Another flare is still going" message={endedFlaresMessage} />
      )}
    </>
  );
}
