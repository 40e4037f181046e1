import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { Text } from './text';

export function SectionHeading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="headline" role="heading" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm } });
