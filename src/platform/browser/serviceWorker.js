const UPDATE_CHECK_INTERVAL_MS = 60 * 60 * 1000;

function activateWorker(worker) {
  // Another tab may have activated it already.
  if (worker.state !== 'installed') return window.location.reload();
  worker.addEventListener('statechange', () => window.location.reload());
  return worker.postMessage({ type: 'SKIP_WAITING' });
}

/**
 * Registers the service worker that opens the app offline. When a newer build has been downloaded,
 * it calls `onUpdateReady(installUpdate)`.
 */
export async function watchForUpdate(onUpdateReady) {
  // Asks the browser not to evict the outbox when disk space runs low.
  navigator.storage?.persist();
  // Registration fails offline and in some private windows; the app then runs from the network.
  const registration = await navigator.serviceWorker
    ?.register('/app/service-worker.js')
    .catch(() => null);
  if (!registration) return;

  function offerWaitingWorker() {
    const { waiting, active } = registration;
    if (waiting && active) onUpdateReady(() => activateWorker(waiting));
  }

  function watchInstallingWorker() {
    registration.installing?.addEventListener('statechange', offerWaitingWorker);
  }

  offerWaitingWorker();
  watchInstallingWorker();
  registration.addEventListener('updatefound', watchInstallingWorker);
  setInterval(() => registration.update().catch(() => {}), UPDATE_CHECK_INTERVAL_MS);
}
