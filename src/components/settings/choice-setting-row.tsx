import { useState, type ReactNode } from 'react';
import { useAction } from '@/store/actions';
import { OptionSheet, type Option } from '../form/option-sheet';
import type { IconSource } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

interface ChoiceSettingRowProps<Value> {
  title: string;
  icon: IconSource;
  /** Shown in the sheet, under the options. */
  explanation: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSave: (value: Value) => Promise<void>;
}

/** A row that shows the current choice and opens a sheet to change it. */
export function ChoiceSettingRow<Value extends string>({
  title,
  icon,
  explanation,
  options,
  value,
  onSave,
}: ChoiceSettingRowProps<Value>): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saving = useAction(onSave);
  const valueLabel = options.find((option) => option.value === value)?.label ?? 'Not set';
  return (
    <>
      <ListRow icon={icon} title={title} value={valueLabel} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={saving.run}
          onDismiss={() => setIsSheetOpen(false)}
        >
          <Text variant="secondary">{explanation}</Text>
        </OptionSheet>
      )}
    </>
  );
}
