import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Card } from './card';
import { Logo } from './logo';
import { Text } from './text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** What to do next, usually a button. */
  children?: ReactNode;
}

export function EmptyState({ title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.artwork}>
        <Logo size={112} />
      </View>
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="secondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xxl },
  artwork: { alignItems: 'center', marginBottom: SPACING.xs },
  message: { marginBottom: SPACING.xs },
});
