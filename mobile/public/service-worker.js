/* global RELEASE */
// Keeps one whole release of the web app. The build puts `RELEASE` ({ id, files }) in front of this file.

const PREFIX = 'app-';
const CACHE = PREFIX + RELEASE.id;
const { scope } = self.registration;

async function install() {
  // If one file fails, nothing is stored and the release before it stays.
  await (await caches.open(CACHE)).addAll(RELEASE.files);
  await self.skipWaiting();
}

async function removeOlderReleases() {
  const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
  await Promise.all(older.map((name) => caches.delete(name)));
}

/** @param {Request} request */
async function answer(request) {
  const wanted = request.mode === 'navigate' ? `${scope}index.html` : request;
  return (await caches.match(wanted, { cacheName: CACHE, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(install()));
self.addEventListener('activate', (event) => event.waitUntil(removeOlderReleases()));
self.addEventListener('fetch', (event) => {
  // The API lies outside the scope, so no answer of it is ever kept here.
  if (event.request.method === 'GET' && event.request.url.startsWith(scope))
    event.respondWith(answer(event.request));
});
