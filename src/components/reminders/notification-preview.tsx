import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NOTIFICATION_TEXTS } from '@/constants/reminders';
import { RADII, SPACING } from '@/constants/theme';
import type { ReminderType } from '@/constants/vocabulary';
import { Card } from '../ui/card';
import { Logo } from '../ui/logo';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';

export function NotificationPreview({ reminderType }: { reminderType: ReminderType }): ReactNode {
  const styles = useStyles();
  const { title, body } = NOTIFICATION_TEXTS[reminderType];
  return (
    <Card title="What you’ll see" subtitle="Never your symptoms or notes.">
      <View style={styles.notification}>
        <Logo size={38} shape="square" />
        <View style={styles.texts}>
          <Text variant="secondaryStrong">{title}</Text>
          <Text variant="secondary">{body}</Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  texts: { flex: 1 },
}));
