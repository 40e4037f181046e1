import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import type { HistoryFilter } from '@/data/history/history-repository';
import { Chip, ScrollingChipGroup } from '../ui/chip';

const FILTERS: { value: HistoryFilter; label: string; dotTone?: Tone }[] = [
  { value: 'all', label: 'All' },
  { value: 'checkIns', label: 'Check-ins', dotTone: 'primary' },
  { value: 'flares', label: 'Flares', dotTone: 'flare' },
  { value: 'care', label: 'Care', dotTone: 'care' },
];

export function FilterChips({
  filter,
  onChange,
}: {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}): ReactNode {
  return (
    <ScrollingChipGroup label="Kind of entry" role="radiogroup">
      {FILTERS.map(({ value, ...chip }) => (
        <Chip
          key={value}
          role="radio"
          isOnBackground
          isSelected={value === filter}
          onPress={() => onChange(value)}
          {...chip}
        />
      ))}
    </ScrollingChipGroup>
  );
}
