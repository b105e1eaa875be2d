import { useEffect } from 'react';
import { createBrowserDevice } from '../../../app/src/device/browser';
import { createLocationService } from '../../../app/src/device/browser/location';
import { mountInBrowser } from '../../../app/src/entries/mount-in-browser';

// The real browser device, but for the satellites and the lens. The driver leaves what they give in
// the tab's storage, where it outlasts a reload.

function Scanner({ onCode }) {
  useEffect(() => {
    const timer = setInterval(() => onCode(sessionStorage.code), 200);
    return () => clearInterval(timer);
  }, [onCode]);
  return null;
}

const locate = (onPosition) => onPosition({ coords: JSON.parse(sessionStorage.coords) });
const granted = async () => 'granted';

mountInBrowser({
  ...createBrowserDevice(),
  camera: { access: granted, requestAccess: granted, Scanner },
  location: createLocationService({
    getCurrentPosition: locate,
    watchPosition: (onPosition) => setInterval(locate, 1000, onPosition),
    clearWatch: (id) => clearInterval(id),
  }),
});
void navigator.serviceWorker.register('/app/service-worker.js');
