import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMPRESSION_HOURS_STEP, MAX_DAILY_COMPRESSION_HOURS } from '@/constants/limits';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { parseTypedNumber } from '@/data/format/numbers';
import { useHoursFormatter } from '@/store/formatting';
import { useServices } from '@/store/services';
import { useSettings } from '@/store/settings';
import { TextInput } from '../form/text-input';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';

interface HoursStepperProps {
  label: string;
  /** The hours as typed. */
  text: string;
  onChange: (text: string) => void;
  /** The hours that other entries hold on the same day. */
  loggedHours: number;
}

export function HoursStepper({ label, text, onChange, loggedHours }: HoursStepperProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const { hoursFormat } = useSettings();
  const formatHours = useHoursFormatter();
  const hours = parseTypedNumber(text) || 0;

  /** Moves to the next multiple of the step, so 7.3 becomes 7.5 or 7. */
  function stepHours(direction: 1 | -1): void {
    const roundToStep = direction === 1 ? Math.floor : Math.ceil;
    const steppedHours = (roundToStep(hours / COMPRESSION_HOURS_STEP) + direction) * COMPRESSION_HOURS_STEP;
    haptics.playSelection();
    onChange(String(Math.max(0, Math.min(MAX_DAILY_COMPRESSION_HOURS, steppedHours))));
  }

  return (
    <View style={styles.stepper}>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label="Half an hour less"
          variant="tinted"
          tone="care"
          size={SIZES.button}
          onPress={() => stepHours(-1)}
        />
        <View style={styles.value}>
          <TextInput
            aria-label={label}
            variant="figureLarge"
            maxFontSizeMultiplier={1}
            inputMode="decimal"
            placeholder="–"
            selectTextOnFocus
            value={text}
            onChangeText={onChange}
            style={styles.input}
          />
          <Text variant="heading" aria-hidden maxFontSizeMultiplier={1}>
            h
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label="Half an hour more"
          variant="tinted"
          tone="care"
          size={SIZES.button}
          onPress={() => stepHours(1)}
        />
      </View>
      {hoursFormat === 'hoursAndMinutes' && hours > 0 && (
        <Text variant="secondaryStrong" isCentered>
          {formatHours(hours)}
        </Text>
      )}
      {loggedHours > 0 && (
        <Text variant="secondary" isCentered>
          {formatHours(loggedHours)} already logged for this day
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  value: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  input: {
    width: 104,
    height: 60,
    padding: 0,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
    textAlign: 'center',
  },
}));
