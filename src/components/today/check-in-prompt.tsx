import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useRepeatYesterday } from '@/store/check-ins';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const WAVE_PATHS = [
  'M0 80C60 56 110 104 190 76S300 36 350 52V164H0Z',
  'M0 118C70 96 130 138 210 112S310 80 350 92V164H0Z',
];

export function CheckInPrompt({ canCopyYesterday }: { canCopyYesterday: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const repetition = useRepeatYesterday();
  return (
    <View style={styles.card}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 350 164" preserveAspectRatio="none">
          {WAVE_PATHS.map((path) => (
            <Path key={path} d={path} fill={colors.onHero} opacity={0.07} />
          ))}
        </Svg>
      </View>
      <Text variant="heading" role="heading" color="onHero">
        No check-in yet today
      </Text>
      <Text color="onHero">Rate only what you want to.</Text>
      <View style={styles.buttons}>
        <Touchable onPress={() => router.navigate('/check-in')} style={[styles.button, styles.start]}>
          <Text variant="headline" color="hero">
            Start
          </Text>
        </Touchable>
        {canCopyYesterday && (
          <Touchable onPress={repetition.run} style={styles.button}>
            <Icon source={Copy} color="onHero" size={SIZES.iconSmall} />
            <Text variant="bodyStrong" color="onHero" isCentered style={styles.label}>
              Same as yesterday
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 2, padding: SPACING.xl, borderRadius: RADII.card, backgroundColor: colors.hero, overflow: 'hidden' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.lg },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    borderWidth: 1,
    borderColor: `${colors.onHero}99`,
  },
  start: { minWidth: 96, backgroundColor: colors.onHero },
  label: { flexShrink: 1 },
}));
