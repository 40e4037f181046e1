import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SunriseArtwork } from './sunrise-artwork';
import { createThemedStyles } from './theme';

/** Scrolls `children` below the sunrise artwork. The sky continues behind the status bar, which nothing scrolls under. */
export function SunriseScrollView({
  artworkHeight,
  children,
}: {
  artworkHeight: number;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sky, { paddingTop: useSafeAreaInsets().top }]}>
      <ScrollView bounces={false} style={styles.scrollView} contentContainerStyle={styles.content}>
        <SunriseArtwork height={artworkHeight} />
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sky: { flex: 1, backgroundColor: colors.premiumTint },
  scrollView: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
