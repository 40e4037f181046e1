import type { ReactNode } from 'react';
import type { Tone } from '@/constants/theme';
import { Chip, ChipGroup } from '../ui/chip';
import type { IconSource } from '../ui/icon';

interface TypeChipsProps<Type extends string> {
  label: string;
  types: readonly Type[];
  labels: Record<Type, string>;
  icons: Record<Type, IconSource>;
  tone?: Tone;
  value: Type;
  onChange: (type: Type) => void;
}

/** Chooses the type of the record that an editor holds. */
export function TypeChips<Type extends string>({
  label,
  types,
  labels,
  icons,
  tone,
  value,
  onChange,
}: TypeChipsProps<Type>): ReactNode {
  return (
    <ChipGroup label={label} role="radiogroup">
      {types.map((type) => (
        <Chip
          key={type}
          role="radio"
          label={labels[type]}
          icon={icons[type]}
          tone={tone}
          isOnBackground
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ChipGroup>
  );
}
