// Runs in the service worker. A tab that is open through an update may still ask for the old version's
// files, which the server no longer has, so they are set aside before Workbox clears them out.

const MOST_KEPT = 150;

async function keepPreviousVersion() {
  const kept = await caches.open('kept');
  for (const name of await caches.keys()) {
    if (!name.includes('precache')) continue;
    const precache = await caches.open(name);
    for (const request of await precache.keys()) {
      if (!request.url.includes('__WB_REVISION__')) await kept.put(request, await precache.match(request));
    }
  }
  for (const oldest of (await kept.keys()).slice(0, -MOST_KEPT)) await kept.delete(oldest);
}

self.addEventListener('install', (event) => event.waitUntil(keepPreviousVersion()));
