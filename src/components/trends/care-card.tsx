import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARE_TYPE_LABELS } from '@/constants/labels';
import { formatCount } from '@/data/format/numbers';
import { listLoggedSessionTypes } from '@/data/trends/care-summary';
import type { Trends } from '@/data/trends/trends';
import { useHoursFormatter } from '@/store/formatting';
import { Card } from '../ui/card';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { ListRow } from '../ui/list-row';

const TITLE = 'Care you logged';

export function CareCard({ trends: { care, logs } }: { trends: Trends }): ReactNode {
  const formatHours = useHoursFormatter();
  const wear = care.compressionHours;
  const sessionTypes = listLoggedSessionTypes(care);
  if (!wear && sessionTypes.length === 0) {
    return <Card title={TITLE} subtitle={`No care logged in these ${logs.length} days.`} />;
  }
  return (
    <Card title={TITLE}>
      <View>
        {wear && (
          <ListRow
            icon={CARE_TYPE_ICONS.compression}
            title={CARE_TYPE_LABELS.compression}
            subtitle={`${formatHours(wear.mean)} on average`}
            value={formatCount(wear.count, 'day')}
          />
        )}
        {sessionTypes.map((type) => (
          <ListRow
            key={type}
            icon={CARE_TYPE_ICONS[type]}
            title={CARE_TYPE_LABELS[type]}
            value={formatCount(care.sessionCounts[type], type === 'appointment' ? 'visit' : 'session')}
          />
        ))}
      </View>
    </Card>
  );
}
