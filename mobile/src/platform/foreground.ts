import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

export function onForegroundChange(
  listener: (inFront: boolean) => void,
): () => void {
  const subscription = AppState.addEventListener('change', state =>
    listener(state === 'active'),
  );
  return () => subscription.remove();
}

export const isInFront = (): boolean => AppState.currentState !== 'background';

export function useInFront(): boolean {
  return useSyncExternalStore(onForegroundChange, isInFront);
}
