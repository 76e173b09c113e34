import Constants from 'expo-constants';

/** Lets the web app reopen with no network. Browsers allow that only over HTTPS and on localhost. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const register = (): void => {
    if (document.hidden || !navigator.onLine) return;
    navigator.serviceWorker
      .register(`${Constants.expoConfig?.experiments?.baseUrl}/service-worker.js`)
      .then((registration) => registration.update())
      .catch(() => undefined);
  };
  register();
  // A tab may stay open for days, so it looks for a new release whenever it comes to the front.
  document.addEventListener('visibilitychange', register);
}
