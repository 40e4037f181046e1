import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { DoublePressOverlay } from '../ui/double-press';
import { SunriseScrollView } from '../ui/sunrise-scroll-view';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { useAnnouncement } from '../ui/use-announcement';

const STEP_NUMBERS = [1, 2, 3];
/** Shows the whole sun, and little of the sky above it. */
const ARTWORK_ASPECT_RATIO = 1.5;
const MAX_ARTWORK_HEIGHT = 300;

interface OnboardingStepProps {
  stepNumber: number;
  title: string;
  introduction: string;
  buttons: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({ stepNumber, title, introduction, buttons, children }: OnboardingStepProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  useAnnouncement(title);
  return (
    // The buttons scroll with the text, so the disclaimer cannot be accepted before it has been on screen.
    <SunriseScrollView artworkHeight={Math.min(MAX_ARTWORK_HEIGHT, width / ARTWORK_ASPECT_RATIO)}>
      <View style={styles.content}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="textSecondary">{introduction}</Text>
        {children}
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
        <View accessible role="img" aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`} style={styles.dots}>
          {STEP_NUMBERS.map((number) => (
            <View key={number} style={[styles.dot, number === stepNumber && styles.currentDot]} />
          ))}
        </View>
        {buttons}
      </View>
      <DoublePressOverlay />
    </SunriseScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.xl },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6, marginBottom: SPACING.sm },
  dot: { width: 6, height: 6, borderRadius: RADII.full, backgroundColor: colors.border },
  currentDot: { width: 20, backgroundColor: colors.primary },
}));
