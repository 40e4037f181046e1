import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_500Medium } from '@expo-google-fonts/fraunces/500Medium';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { COLORS } from '@/constants/theme';
import { useClockUpdates } from '@/store/now';
import { ThemeContext } from '../ui/theme';

/** The theme, fonts, clock and native providers that every screen needs, the error screens included. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [areFontsLoaded, fontError] = useFonts({ Figtree_400Regular, Figtree_600SemiBold, Fraunces_500Medium });
  useClockUpdates();
  return (
    <ThemeContext value={themeName}>
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS[themeName].background }}>
        <StatusBar style="auto" />
        {/* After a font error, text falls back to the system font. */}
        <KeyboardProvider>{(areFontsLoaded || fontError) && children}</KeyboardProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
