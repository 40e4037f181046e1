import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/theme';
import { useUnlockPrompt } from '@/store/app-lock/lock-actions';
import { useAppLockStore } from '@/store/app-lock/lock-store';
import { useHideSplashScreen } from '../shell/use-hide-splash-screen';
import { Button } from '../ui/button';
import { SunriseScrollView } from '../ui/sunrise-scroll-view';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { useAnnouncement } from '../ui/use-announcement';
import { useBackHandler } from '../ui/use-back-handler';

const ARTWORK_HEIGHT_RATIO = 0.38;
const RETRY_MESSAGE = 'Try again when you’re ready. Your phone’s passcode works too.';

export function LockScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const hasPromptFailed = useAppLockStore((state) => state.hasPromptFailed);
  const unlocking = useUnlockPrompt();
  useHideSplashScreen();
  useAnnouncement(hasPromptFailed ? RETRY_MESSAGE : null);
  // The back button leaves the app, and never reaches the screen or sheet underneath.
  useBackHandler(() => BackHandler.exitApp());
  useEffect(() => {
    Keyboard.dismiss();
    // A link can open a screen underneath whose field takes the focus.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <SunriseScrollView artworkHeight={height * ARTWORK_HEIGHT_RATIO}>
        <View style={styles.texts}>
          <Text variant="title" role="heading" isCentered>
            Lulltide is locked
          </Text>
          <Text color="textSecondary" isCentered>
            {hasPromptFailed ? RETRY_MESSAGE : 'Unlock it the way you unlock your phone.'}
          </Text>
        </View>
      </SunriseScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.xl }]}>
        <Button label="Unlock" icon={LockKeyholeOpen} isPending={unlocking.isPending} onPress={unlocking.run} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { backgroundColor: colors.background },
  texts: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
}));
