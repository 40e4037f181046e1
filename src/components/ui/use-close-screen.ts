import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that closes the current screen. A second call does not close the screen beneath it. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation]);
}
