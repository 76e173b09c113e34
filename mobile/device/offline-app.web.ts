import Constants from 'expo-constants';

/** An untouched page has nothing to lose. It reloads only once, in case two servers disagree about the release. */
function canReloadUnasked(): boolean {
  const [opening] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigator.userActivation?.hasBeenActive === false && opening?.type !== 'reload';
}

/** Lets the web app reopen with no network, and keeps it current. Browsers allow that only over HTTPS and on localhost. */
export function keepAppOffline(offerUpdate: (update: () => void) => void): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  const reload = (): void => location.reload();
  let isOutdated = false;

  // The worker that holds this page's release becomes redundant once a newer one is whole.
  function onWorkerChange({ target }: Event): void {
    if ((target as ServiceWorker).state !== 'redundant') return;
    isOutdated = true;
    if (canReloadUnasked()) reload();
    else offerUpdate(reload);
  }

  function check(): void {
    if (document.hidden || !navigator.onLine) return;
    if (isOutdated) offerUpdate(reload);
    serviceWorker
      .register(`${Constants.expoConfig?.experiments?.baseUrl}/service-worker.js`)
      .then((registration) => registration.update())
      .catch(() => undefined);
  }

  void serviceWorker.ready.then(({ active }) => active?.addEventListener('statechange', onWorkerChange));
  check();
  // A tab may stay open for days, so it looks for a new release whenever it comes to the front.
  document.addEventListener('visibilitychange', check);
}
