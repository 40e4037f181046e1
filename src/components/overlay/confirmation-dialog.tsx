import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '@/constants/theme';
import { useConfirmationStore, type ConfirmationRequest } from '@/store/confirmation';
import { Button } from '../ui/button';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { useAnnouncement } from '../ui/use-announcement';
import { useBackHandler } from '../ui/use-back-handler';
import { Portal } from './portal';

function Dialog({ request }: { request: ConfirmationRequest }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const answerConfirmation = useConfirmationStore((state) => state.answerConfirmation);
  const cancelDialog = (): void => answerConfirmation(false);
  useBackHandler(cancelDialog);
  useAnnouncement(`${request.title} ${request.message}`);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      role="alertdialog"
      aria-modal
      aria-label={request.title}
      onAccessibilityEscape={cancelDialog}
      style={[styles.scrim, { paddingVertical: insets.top + SPACING.xl }]}
    >
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <Text variant="heading" role="heading">
          {request.title}
        </Text>
        <Text color="textSecondary">{request.message}</Text>
        <View style={styles.buttons}>
          <Button
            label={request.confirmLabel}
            tone={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answerConfirmation(true)}
          />
          <Button label={request.cancelLabel ?? 'Cancel'} variant="tinted" onPress={cancelDialog} />
        </View>
      </ScrollView>
    </Animated.View>
  );
}

/** Shows the question that `useConfirm` asks. */
export function ConfirmationDialog(): ReactNode {
  const request = useConfirmationStore((state) => state.pending);
  const answerConfirmation = useConfirmationStore((state) => state.answerConfirmation);
  if (!request) return null;
  return (
    <Portal onDismiss={() => answerConfirmation(false)}>
      <Dialog request={request} />
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.xl, backgroundColor: colors.scrim },
  dialog: { flexGrow: 0, borderRadius: RADII.card, backgroundColor: colors.surface },
  content: { gap: SPACING.sm, padding: SPACING.xl },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
}));
