import { useEffect, useReducer } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useAppState } from '@/state/store';

import { usePhone } from './PhoneProvider';

/**
 * The server's time. The component renders again at each multiple of `stepMs`,
 * so a cut-off on a whole minute shows as it passes, and when a reply has
 * moved the clock into another step. A screen that is out of sight catches up
 * when it comes back.
 */
export function useNow(stepMs = 60_000): number {
  const { clock } = usePhone();
  const [, render] = useReducer((count: number) => count + 1, 0);
  const focused = useIsFocused();
  useAppState(() => focused && Math.floor(clock.now() / stepMs));
  const now = clock.now();
  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(render, stepMs - (now % stepMs));
    return () => clearTimeout(timer);
  }, [focused, now, stepMs]);
  return now;
}
