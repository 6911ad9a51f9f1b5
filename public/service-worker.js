/* global BUILD */
// Keeps the web app's own files, so that any screen loads with no connection. The API is never cached.
// The build puts `BUILD` above this: its id, its files, and the first path segment of each screen.

const CACHE = `app-${BUILD.id}`;
const PAGE = '/index.html';
const FILES = new Set(BUILD.files);

self.addEventListener('install', (event) => {
  event.waitUntil(
    caches.open(CACHE).then(async (cache) => {
      // Files have their hash in their name, so the browser's cache serves what a last build already fetched.
      await cache.addAll(BUILD.files);
      await self.skipWaiting();
    }),
  );
});

self.addEventListener('activate', (event) => {
  event.waitUntil(
    caches.keys().then(async (names) => {
      // A tab that still runs the build before this one loads its screens from that build's cache.
      const older = names.filter((name) => name !== CACHE).slice(0, -1);
      await Promise.all(older.map((name) => caches.delete(name)));
      await self.clients.claim();
    }),
  );
});

/** From the cache first, because a weak signal is slower than none. */
async function cachedOrFetched(request, path, cacheName) {
  return (await caches.match(path, { cacheName, ignoreVary: true })) ?? fetch(request);
}

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== self.location.origin || request.method !== 'GET') return;
  if (request.mode === 'navigate' && BUILD.screens.includes(pathname.split('/')[1])) {
    event.respondWith(cachedOrFetched(request, PAGE, CACHE));
  } else if (FILES.has(pathname)) {
    event.respondWith(cachedOrFetched(request, pathname, CACHE));
  } else if (pathname.startsWith('/_expo/')) {
    event.respondWith(cachedOrFetched(request, pathname));
  }
});
