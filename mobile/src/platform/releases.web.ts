const checkEveryMs = 3_600_000;

/**
 * Installs the service worker that lets the app load offline. A new release
 * replaces the stored one in the background, and runs from the next reload.
 */
export function watchReleases(onReady: () => void): void {
  // Metro's development server has no service worker.
  if (__DEV__) return;
  const { serviceWorker } = navigator;
  let installed = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (installed) onReady();
    installed = true;
  });

  const check = () =>
    serviceWorker
      .register('/app/service-worker.js')
      .then(registration => registration.active && registration.update())
      .catch(() => {
        // No connection: the stored release goes on working.
      });
  document.addEventListener('visibilitychange', check);
  window.addEventListener('online', check);
  setInterval(check, checkEveryMs);
  void check();
}

export function loadNewRelease(): void {
  location.reload();
}
