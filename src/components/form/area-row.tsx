import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { AREAS_TOP_TO_BOTTOM } from '@/constants/body-map';
import { AREA_LABELS } from '@/constants/labels';
import type { Area } from '@/constants/vocabulary';
import { OptionSheet } from './option-sheet';
import { PickerRow } from './picker-row';
import { useField } from './use-field';

const AREA_OPTIONS = AREAS_TOP_TO_BOTTOM.map((area) => ({ value: area, label: AREA_LABELS[area] }));

/** Edits the draft's `area`, the main area of a garment. */
export function AreaRow(): ReactNode {
  const field = useField<Area | null>('area');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerRow
        label="Area"
        valueLabel={field.value ? AREA_LABELS[field.value] : 'Choose'}
        icon={ChevronDown}
        error={field.error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Main area"
          options={AREA_OPTIONS}
          value={field.value}
          onChange={field.setValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
