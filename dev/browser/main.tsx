import { createRoot } from 'react-dom/client';
import { createBrowserDevice } from '../../app/src/device/browser';
import { mountInBrowser } from '../../app/src/entries/mount-in-browser';
import { Panel } from './panel';
import { followServer } from './server-state';
import { standInCamera } from './stand-in-camera';
import { standInLocation } from './stand-in-location';
import { standInNotifications } from './stand-in-notifications';

const browser = createBrowserDevice();
const device = {
  ...browser,
  camera: standInCamera,
  location: standInLocation,
  notifications: standInNotifications(browser),
};

await followServer(device);
mountInBrowser(device);
createRoot(document.getElementById('panel') ?? document.body).render(<Panel device={device} />);
