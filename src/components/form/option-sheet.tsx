import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Sheet } from '../overlay/sheet';
import { RadioCard } from '../ui/choice-row';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onDismiss: () => void;
  /** Shown under the options. */
  children?: ReactNode;
}

/** A single choice in a sheet, which closes when an option is pressed. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onDismiss,
  children,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map((option) => (
          <RadioCard
            key={option.value}
            label={option.label}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => {
              onDismiss();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
