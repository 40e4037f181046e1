import type { ReactNode } from 'react';
import { getRangeEndingOn, type Day, type DayRange } from '@/data/dates/days';
import { isSameRange } from '@/data/report/report-options';
import { Chip, ChipGroup } from '../ui/chip';

export interface RangePreset {
  label: string;
  range: DayRange;
}

export function createPresets(lengths: readonly { label: string; dayCount: number }[], today: Day): RangePreset[] {
  return lengths.map(({ label, dayCount }) => ({ label, range: getRangeEndingOn(today, dayCount) }));
}

interface RangePresetsProps {
  label: string;
  presets: readonly RangePreset[];
  value: DayRange;
  onChange: (range: DayRange) => void;
  isOnBackground?: boolean;
}

export function RangePresets({ label, presets, value, onChange, isOnBackground }: RangePresetsProps): ReactNode {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          role="radio"
          label={preset.label}
          isSelected={isSameRange(preset.range, value)}
          isOnBackground={isOnBackground}
          onPress={() => onChange(preset.range)}
        />
      ))}
    </ChipGroup>
  );
}
