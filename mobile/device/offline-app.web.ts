import Constants from 'expo-constants';
import { showToast } from '@/components/ui/toast';
import { currentLocale } from '@/i18n/use-locale';

function offerUpdate(): void {
  const { t } = currentLocale();
  showToast(t('home.newRelease'), { label: t('home.update'), onPress: () => location.reload() });
}

/** An untouched page has nothing to lose. It reloads only once, in case two servers disagree about the release. */
function canReloadUnasked(): boolean {
  const [opening] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigator.userActivation?.hasBeenActive === false && opening?.type !== 'reload';
}

/** Lets the web app reopen with no network, and keeps it current. Browsers allow that only over HTTPS and on localhost. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  let isOutdated = false;

  // The worker that holds this page's release becomes redundant once a newer one is whole.
  function onWorkerChange({ target }: Event): void {
    if ((target as ServiceWorker).state !== 'redundant') return;
    isOutdated = true;
    if (canReloadUnasked()) location.reload();
    else offerUpdate();
  }

  function check(): void {
    if (document.hidden || !navigator.onLine) return;
    if (isOutdated) offerUpdate();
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
