import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { joinDetails } from '@/data/format/descriptions';
import type { Garment } from '@/data/garments/garment';
import { useHoursFormatter } from '@/store/formatting';
import { useStartWearTimer } from '@/store/wear-timer';
import { OptionSheet } from '../form/option-sheet';
import { toGarmentOption } from '../garments/garment-option';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { ListRow } from '../ui/list-row';

interface PutOnCardProps {
  /** The first is offered until the user picks another. */
  garments: Garment[];
  loggedHours: number;
}

export function PutOnCard({ garments, loggedHours }: PutOnCardProps): ReactNode {
  const formatHours = useHoursFormatter();
  const starting = useStartWearTimer();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const garment = garments.find(({ id }) => id === chosenId) ?? garments[0];
  const loggedLabel = loggedHours > 0 && `${formatHours(loggedHours)} today`;

  return (
    <>
      <ListCard>
        <ListRow
          icon={CARE_TYPE_ICONS.compression}
          tone="care"
          title="Compression"
          subtitle={garment ? joinDetails([garment.name, loggedLabel]) : loggedLabel || 'Time your wear'}
          subtitleLineCount={3}
          control={
            <Button
              label={garment ? 'Put on' : 'Set up'}
              accessibilityLabel={garment ? undefined : 'Set up the wear timer'}
              variant="tinted"
              tone="care"
              isCompact
              onPress={() => (garment ? starting.run(garment) : router.navigate('/garment'))}
            />
          }
        />
        {garments.length > 1 && (
          <Button
            label="Choose another garment"
            variant="text"
            tone="care"
            isCompact
            onPress={() => setIsChoosing(true)}
          />
        )}
      </ListCard>
      {isChoosing && (
        <OptionSheet
          title="Garment"
          options={garments.map(toGarmentOption)}
          value={garment?.id ?? null}
          onChange={setChosenId}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
