import type { ReactNode } from 'react';
import { TRIGGER_LABELS } from '@/constants/labels';
import type { Tone } from '@/constants/theme';
import type { Trigger } from '@/constants/vocabulary';
import { Chip, ChipGroup } from '../ui/chip';
import { TRIGGER_ICONS } from '../ui/entry-icons';
import { toggleItem } from './toggle-item';
import { useField } from './use-field';

/** Edits the draft's `triggers`. */
export function TriggerChips({ triggers, tone }: { triggers: readonly Trigger[]; tone: Tone }): ReactNode {
  const field = useField<Trigger[]>('triggers');
  return (
    <ChipGroup label="Triggers">
      {triggers.map((trigger) => (
        <Chip
          key={trigger}
          label={TRIGGER_LABELS[trigger]}
          icon={TRIGGER_ICONS[trigger]}
          tone={tone}
          isSelected={field.value.includes(trigger)}
          onPress={() => field.setValue(toggleItem(field.value, trigger, triggers))}
        />
      ))}
    </ChipGroup>
  );
}
