const checkEveryMs = 3_600_000;

/**
 * Installs the service worker that lets the app load offline. A new release
 * replaces the stored one in the background and runs from the next reload,
 * which is left to the user. The listener is reminded at each later check.
 */
export function onNewRelease(
  listener: (reload: () => void) => void,
): () => void {
  // Without HTTPS there is no service worker, nor SQLite, which says so on screen.
  if (!window.isSecureContext || __DEV__) return () => {};
  const { serviceWorker } = navigator;
  let installed = serviceWorker.controller !== null;
  let outdated = false;

  const remind = () => outdated && listener(() => location.reload());
  const replaced = () => {
    outdated = installed;
    installed = true;
    remind();
  };
  const check = () => {
    if (document.hidden) return;
    remind();
    serviceWorker
      .register('/app/service-worker.js')
      .then(registration => registration.update())
      .catch(() => {
        // No connection: the stored release goes on working.
      });
  };

  serviceWorker.addEventListener('controllerchange', replaced);
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
  const timer = setInterval(check, checkEveryMs);
  check();
  return () => {
    serviceWorker.removeEventListener('controllerchange', replaced);
    document.removeEventListener('visibilitychange', check);
    window.removeEventListener('online', check);
    clearInterval(timer);
  };
}
