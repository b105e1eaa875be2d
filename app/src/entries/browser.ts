import { createBrowserDevice } from '../device/browser';
import { mountInBrowser } from './mount-in-browser';

mountInBrowser(createBrowserDevice());

window.addEventListener('load', () => {
  void navigator.serviceWorker?.register('/app/service-worker.js');
  // So that a browser short of space does not clear the punches that wait to be sent.
  void navigator.storage?.persist();
});
