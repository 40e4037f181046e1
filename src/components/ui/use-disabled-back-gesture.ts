import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/** While `isDisabled`, the iOS swipe does not close the current screen. */
export function useDisabledBackGesture(isDisabled: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isDisabled) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isDisabled]);
}
