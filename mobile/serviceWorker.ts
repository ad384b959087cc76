import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

/** Filled in by `scripts/service-worker.ts`. */
declare const APP_FILES: PrecacheEntry[];
declare const self: { skipWaiting: () => Promise<void> };

// It keeps the app's own files and nothing else: no reply of the server's, and none of the app's storage.
precacheAndRoute(APP_FILES);
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html'), { allowlist: [/^\/app($|[/?])/] }));

// A release takes over once all its files are here. An open page goes on as it is, and the next start has the new one.
void self.skipWaiting();
clientsClaim();
