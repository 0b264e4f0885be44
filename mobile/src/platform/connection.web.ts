/**
 * In Chromium, NetInfo listens only for changes of network type, and can miss
 * going offline and coming back. The window's own events report both.
 */
export function onConnectionChange(
  listener: (connected: boolean) => void,
): () => void {
  const report = () => listener(navigator.onLine);
  window.addEventListener('online', report);
  window.addEventListener('offline', report);
  report();
  return () => {
    window.removeEventListener('online', report);
    window.removeEventListener('offline', report);
  };
}
