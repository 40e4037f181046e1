import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MAX_LEVEL } from '@/constants/limits';
import { joinDetails } from '@/data/format/descriptions';
import { formatCount, formatDecimal } from '@/data/format/numbers';
import { getReplacementDueDate } from '@/data/garments/garment';
import type { GarmentWithUsage } from '@/data/garments/garment-repository';
import { useDateFormatter } from '@/store/formatting';
import { ListCard } from '../ui/card';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { ListRow } from '../ui/list-row';
import { SectionHeading } from '../ui/section-heading';
import { Text } from '../ui/text';
import { describeGarment } from './garment-option';

function describeUsage({ dayCount, averageComfort }: GarmentWithUsage): string {
  if (averageComfort === null) return 'No wear logged yet';
  return joinDetails([
    `Worn ${formatCount(dayCount, 'day')}`,
    `Comfort ${formatDecimal(averageComfort)} of ${MAX_LEVEL}`,
  ]);
}

export function GarmentList({ title, garments }: { title: string; garments: GarmentWithUsage[] }): ReactNode {
  const formatter = useDateFormatter();
  if (garments.length === 0) return null;
  return (
    <>
      <SectionHeading>{title}</SectionHeading>
      <ListCard>
        {garments.map((garment) => (
          <ListRow
            key={garment.id}
            icon={CARE_TYPE_ICONS.compression}
            tone="care"
            title={garment.name}
            subtitle={describeGarment(garment)}
            onPress={() => router.navigate({ pathname: '/garment', params: { id: garment.id } })}
          >
            <Text variant="secondary">{describeUsage(garment)}</Text>
            <Text variant="secondary">
              {garment.retired
                ? `First worn ${formatter.formatDate(garment.firstWornOn)}`
                : `Replacement due ${formatter.formatDate(getReplacementDueDate(garment))}`}
            </Text>
          </ListRow>
        ))}
      </ListCard>
    </>
  );
}
