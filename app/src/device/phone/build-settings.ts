import Constants from 'expo-constants';
import { NativeModules } from 'react-native';
import { version } from '../../../package.json';
import type { Device } from '../ports';

/** A debug build loads its code from the laptop, which is where `npm run dev` listens too. */
function serverBesideMetro(port: string): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  if (!/^https?:/.test(scriptURL))
    throw new Error('This app was built without API_URL, so it has no server to talk to.');
  return `http://${new URL(scriptURL).hostname}:${port}`;
}

/** What `app.config.ts` held when the app was built. */
export function readBuildSettings(): Pick<Device, 'apiUrl' | 'appVersion' | 'links'> {
  const { scheme, extra } = Constants.expoConfig ?? {};
  return {
    apiUrl: extra?.apiUrl || serverBesideMetro(extra?.developmentPort),
    appVersion: version,
    links: { prefixes: [`${String(scheme)}://`], basePath: '' },
  };
}
