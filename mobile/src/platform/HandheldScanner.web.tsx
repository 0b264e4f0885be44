import { useEffect, useEffectEvent } from 'react';

import type { HandheldScannerProps } from './HandheldScanner.types';

/** A longer pause between keys starts a new code, so that a stray key does not spoil the next scan. */
const longestPauseMs = 1_000;

/** Hears a scanner that types a code and presses Enter, unless a field has the focus. */
export function HandheldScanner({ onCode }: HandheldScannerProps) {
  const report = useEffectEvent(onCode);
  useEffect(() => {
    let typed = '';
    let lastKeyAt = 0;

    function hear(event: KeyboardEvent) {
      if (event.target instanceof HTMLInputElement) return;
      if (event.timeStamp - lastKeyAt > longestPauseMs) typed = '';
      lastKeyAt = event.timeStamp;
      const shortcut = event.metaKey || (event.ctrlKey && !event.altKey);
      const ends = event.key === 'Enter';
      if (!ends && (shortcut || event.key.length !== 1)) return;
      // By themselves, Enter and Space press the focused button.
      if (typed === '' && (ends || event.key === ' ')) return;
      event.preventDefault();
      event.stopPropagation();
      if (ends) report(typed);
      typed = ends ? '' : typed + event.key;
    }

    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, []);
  return null;
}
