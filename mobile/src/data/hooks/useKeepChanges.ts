import { useEffect, useRef } from 'react';

/** Calls `keep` whenever a form's value has changed, so that a restart loses nothing. Opening the form keeps nothing. */
export function useKeepChanges(value: unknown, keep: () => unknown): void {
  const kept = useRef(value);
  useEffect(() => {
    if (kept.current === value) return;
    kept.current = value;
    keep();
  });
}
