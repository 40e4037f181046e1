import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../ui/logo';
import { createThemedStyles } from '../ui/theme';

/** What the app switcher shows while app lock is on. */
export function PrivacyCover(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Logo size={112} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
}));
