import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { useAnnouncement } from '../ui/use-announcement';
import { useBackHandler } from '../ui/use-back-handler';
import { Portal } from './portal';
import { ENTER_DURATION_MS, useSheetMotion } from './use-sheet-motion';

/** The title does not scroll, and can be a name that the user typed. */
const MAX_TITLE_LINE_COUNT = 3;

interface SheetProps {
  title: string;
  /** What a screen reader speaks when the sheet opens. The default is `title`. */
  announcement?: string;
  /** Called by the close button, the backdrop, a downward swipe and Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

function SheetLayer({ title, announcement = title, onDismiss, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, motionStyle } = useSheetMotion(onDismiss);
  useBackHandler(onDismiss);
  useAnnouncement(announcement);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      collapsable={false}
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={styles.fill}
    >
      <Animated.View entering={FadeIn.duration(ENTER_DURATION_MS)} style={[StyleSheet.absoluteFill, styles.scrim]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.fill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.anchor, { paddingTop: insets.top + SPACING.xl }]}>
        <Animated.View style={[styles.sheet, motionStyle]}>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.header}>
              <Text variant="heading" role="heading" numberOfLines={MAX_TITLE_LINE_COUNT} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onDismiss} />
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/** A bottom sheet that is open while mounted. Keep the state of its text fields inside `children`. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Portal onDismiss={props.onDismiss}>
      <SheetLayer {...props} />
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  anchor: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
}));
