import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

/** A whole screen that holds one centered message. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <Screen>
      <View style={styles.center}>
        <EmptyState {...props} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ center: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.lg } });
