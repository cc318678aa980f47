// Keeps the built app on the device, so that it opens without a network. Replies
// of the API never pass through here. The build puts `self.BUILD` above this.
const {version, files} = self.BUILD;

const CACHE_PREFIX = 'exchange-';
const CACHE = CACHE_PREFIX + version;
const PAGE = self.registration.scope;
const PATIENCE_MS = 3000;

async function keepBuild() {
  const cache = await caches.open(CACHE);
  await cache.addAll([new Request(PAGE, {cache: 'reload'}), ...files]);
}

// A new worker waits until the old one's tabs are closed, so none needs these.
async function dropOlderBuilds() {
  const older = (await caches.keys()).filter(
    name => name.startsWith(CACHE_PREFIX) && name !== CACHE,
  );
  await Promise.all(older.map(name => caches.delete(name)));
  await self.clients.claim();
}

const kept = request =>
  caches.match(request, {cacheName: CACHE, ignoreVary: true});

/** The newest page if the server gives it promptly, and otherwise the kept one. */
async function openPage(request) {
  const fetching = fetch(request);
  const response = await Promise.race([
    fetching.catch(() => undefined),
    new Promise(resolve => setTimeout(resolve, PATIENCE_MS)),
  ]);
  if (response && response.status < 500) return response;
  return (await kept(PAGE)) ?? fetching;
}

const openFile = async request => (await kept(request)) ?? fetch(request);

self.addEventListener('install', event => event.waitUntil(keepBuild()));
self.addEventListener('activate', event => event.waitUntil(dropOlderBuilds()));
self.addEventListener('fetch', event => {
  const {request} = event;
  if (request.method !== 'GET' || !request.url.startsWith(PAGE)) return;
  event.respondWith(
    request.mode === 'navigate' ? openPage(request) : openFile(request),
  );
});
