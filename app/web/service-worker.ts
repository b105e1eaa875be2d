import {
  cleanupOutdatedCaches,
  createHandlerBoundToURL,
  precacheAndRoute,
} from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { handleBackgroundSync } from './background-sync';
import { handlePushes } from './push-handlers';

declare const self: ServiceWorkerGlobalScope;

// It keeps the app's own files and never a reply of the API. A new version takes over once every
// page of the old one has closed, because an open page still loads its screens from the old files,
// or when a page that the server has refused as too old is about to reload.
precacheAndRoute(self.__WB_MANIFEST);
cleanupOutdatedCaches();
registerRoute(new NavigationRoute(createHandlerBoundToURL('index.html')));

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', ({ data }) => data === 'take-over' && void self.skipWaiting());
handlePushes();
handleBackgroundSync();
