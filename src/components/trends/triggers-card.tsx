import type { ReactNode } from 'react';
import { TRIGGER_LABELS } from '@/constants/labels';
import { formatCount } from '@/data/format/numbers';
import { listLoggedTriggers, type Trends } from '@/data/trends/trends';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { CountRow } from './bars';

const TITLE = 'Flares by trigger';
const LABEL_WIDTH = 84;

export function TriggersCard({ trends }: { trends: Trends }): ReactNode {
  const { flares, triggerCounts, logs } = trends;
  if (flares.length === 0) return <Card title={TITLE} subtitle={`No flares logged in these ${logs.length} days.`} />;
  const triggers = listLoggedTriggers(trends);
  return (
    <Card title={TITLE} subtitle={`${formatCount(flares.length, 'flare')} in these ${logs.length} days`}>
      {triggers.length === 0 && <Text variant="secondary">Add possible triggers to a flare to see them here.</Text>}
      {triggers.map((trigger) => (
        <CountRow
          key={trigger}
          label={TRIGGER_LABELS[trigger]}
          labelWidth={LABEL_WIDTH}
          count={triggerCounts[trigger]}
          total={flares.length}
          tone="flare"
          accessibilityLabel={`${TRIGGER_LABELS[trigger]}, ${formatCount(triggerCounts[trigger], 'flare')}`}
        />
      ))}
    </Card>
  );
}
