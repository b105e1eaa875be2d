import { execFileSync } from 'node:child_process';
import detox from 'detox';
import { BACKSTAGE_PORT } from './backstage-port';
import { APP_ID } from '../../app/native/identity';

export const isIos = () => detox.device.getPlatform() === 'ios';

async function launch(location: 'always' | 'never', options = {}) {
  await detox.device.reverseTcpPort(BACKSTAGE_PORT);
  await detox.device.launchApp({
    newInstance: true,
    // Android takes neither: Detox installs the app there with every permission given.
    permissions: { location, camera: 'YES', notifications: 'YES' },
    languageAndLocale: { language: 'en-GB', locale: 'en-GB' },
    // A running clock is never idle, so the driver waits for what it needs instead.
    launchArgs: { detoxEnableSynchronization: 0 },
    ...options,
  });
}

export async function reinstall() {
  if (isIos()) await detox.device.clearKeychain();
  await launch('always', { delete: true });
}

/** Both systems kill an app when its permission is taken away. */
export async function relaunchWithoutLocation() {
  for (const kind of isIos() ? [] : ['BACKGROUND', 'FINE', 'COARSE']) {
    const permission = `android.permission.ACCESS_${kind}_LOCATION`;
    execFileSync('adb', ['-s', detox.device.id, 'shell', 'pm', 'revoke', APP_ID, permission]);
  }
  await launch('never');
}
