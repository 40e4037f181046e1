import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Button } from './button';
import { Card } from './card';
import { Icon, type IconSource } from './icon';
import { Text } from './text';

interface NoticeProps {
  icon: IconSource;
  title: string;
  message?: string;
  actions?: readonly { label: string; onPress: () => void }[];
}

/** A sand-colored card for something that the user should know. */
export function Notice({ icon, title, message, actions = [] }: NoticeProps): ReactNode {
  return (
    <Card tone="premium" style={[styles.card, actions.length > 0 && styles.cardWithActions]}>
      <Icon source={icon} color="premium" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {message !== undefined && <Text variant="secondary">{message}</Text>}
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" isCompact {...action} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  cardWithActions: { paddingBottom: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
