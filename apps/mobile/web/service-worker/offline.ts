/** Written in by the build. `screens` are the first parts of the app's routes; all other paths are the server's. */
declare const BUILD: { id: string; files: string[]; screens: string[] };

const CACHE = `app-${BUILD.id}`;
const PAGE = '/';

export async function cacheApp(): Promise<void> {
  const cache = await caches.open(CACHE);
  await cache.addAll([PAGE, ...BUILD.files].map((path) => new Request(path, { cache: 'no-cache' })));
}

/** Keeps the release before this one, for a tab that still runs it. */
export async function dropOlderApps(): Promise<void> {
  const older = (await caches.keys()).filter((name) => name !== CACHE);
  await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
}

async function fromCache(request: Request, path: string): Promise<Response> {
  const current = await caches.match(path, { cacheName: CACHE, ignoreVary: true });
  return current ?? (await caches.match(path, { ignoreVary: true })) ?? fetch(request);
}

/** The app opens from the cache, so a slow or absent network never keeps anyone from the SOS button. */
export function respond(event: FetchEvent): void {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin) return;
  const [, first = ''] = pathname.split('/');
  if (request.mode === 'navigate') {
    if (BUILD.screens.includes(first)) event.respondWith(fromCache(request, PAGE));
  } else if (BUILD.files.some((file) => file.split('/')[1] === first)) {
    event.respondWith(fromCache(request, pathname));
  }
}
