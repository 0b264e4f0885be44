import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While the caller is mounted, Android's back button does this and stays on the screen. */
export function useBackButton(onPress: () => void): void {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => listener.remove();
  }, [onPress]);
}
