import { useRef, useState } from 'react';

import { notifyFailure } from './Toasts';

export type PressHandler = () => unknown;

/**
 * While the promise that a handler returned is pending, more taps are ignored.
 * If it rejects, the user is told why.
 */
export function usePress(onPress: PressHandler | undefined): {
  press(): void;
  running: boolean;
} {
  // State alone would let through a second tap that comes before the next render.
  const locked = useRef(false);
  const [running, setRunning] = useState(false);

  function press() {
    if (locked.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;
    locked.current = true;
    setRunning(true);
    result.catch(notifyFailure).finally(() => {
      locked.current = false;
      setRunning(false);
    });
  }

  return { press, running };
}
