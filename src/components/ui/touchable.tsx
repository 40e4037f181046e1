import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/store/services';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: it dims while pressed, and a choice control plays the selection haptic. */
export function Touchable({ role = 'button', style, onPress, disabled, ...props }: TouchableProps): ReactNode {
  const { haptics } = useServices();

  function handlePress(): void {
    if (role === 'radio' || role === 'checkbox' || role === 'switch') haptics.playSelection();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
