/** Installs the service worker. Browsers offer one only over https and on localhost. */
export function prepareOfflineStart(): void {
  if (!__DEV__ && "serviceWorker" in navigator) {
    // Without it the app still works online, and the next start tries again.
    navigator.serviceWorker.register("/service-worker.js").catch(() => undefined);
  }
}
