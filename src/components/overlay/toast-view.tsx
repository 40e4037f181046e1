import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useAction } from '@/store/actions';
import { useToastStore } from '@/store/toast';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useAnnouncement } from '../ui/use-announcement';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 88;

export function ToastView(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  const toastAction = useAction(async () => {
    hideToast();
    await toast?.action?.run();
  });

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(hideToast, toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <KeyboardStickyView style={[styles.anchor, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <View role="alert" style={styles.toast}>
        {toast.isError && <Icon source={CircleAlert} color="background" />}
        <View style={styles.content}>
          <Text variant="secondary" color="background" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={toastAction.run} style={styles.button}>
              <Text variant="bodyStrong" color="background">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
        <Touchable aria-label="Dismiss message" onPress={hideToast} style={styles.button}>
          <Icon source={X} color="background" size={SIZES.iconSmall} />
        </Touchable>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', left: SPACING.xl, right: SPACING.xl },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.text,
  },
  // The action goes below a message that needs the whole line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  message: { flexGrow: 1, maxWidth: '100%', paddingVertical: SPACING.md },
  button: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
