import { useKeepAwake } from 'expo-keep-awake';

import { useInFront } from './foreground';

function Lock() {
  // A browser may have refused the lock, and releasing it then rejects.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while mounted. Browsers drop the lock of a hidden tab, so it is taken anew on return. */
export function KeepAwake() {
  return useInFront() ? <Lock /> : null;
}
