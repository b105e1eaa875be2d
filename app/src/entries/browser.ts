import { createBrowserDevice } from '../device/browser';
import { mountInBrowser } from './mount-in-browser';

mountInBrowser(createBrowserDevice());

window.addEventListener('load', () => {
  void navigator.serviceWorker?.register('/app/service-worker.js');
});
