// Part of the service worker. API calls go straight to the network. Otherwise
// each would wake the worker, and Chromium holds a new release back for up to
// five minutes while the old worker keeps being woken.
self.addEventListener('install', event => {
  event.waitUntil(
    event.addRoutes?.({
      condition: { not: { urlPattern: '/app/*' } },
      source: 'network',
    }),
  );
});
