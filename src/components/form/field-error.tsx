import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { use, useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import { Icon } from '../ui/icon';
import { ScrollToErrorContext } from '../ui/scroll-to-error';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

/** Renders nothing without a `message`. A new message is announced and scrolled into view. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const viewRef = useRef<View>(null);
  const scrollToError = use(ScrollToErrorContext);

  useAnnouncement(message);
  useEffect(() => {
    if (message && viewRef.current) scrollToError?.(viewRef.current);
  }, [message, scrollToError]);

  if (!message) return null;
  return (
    <View ref={viewRef} role="alert" style={styles.row}>
      <Icon source={CircleAlert} color="danger" size={SIZES.iconSmall} />
      <Text variant="secondary" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  message: { flex: 1 },
});
