import { randomUUID } from 'node:crypto';
import { CameraSystem } from './camera-system';
import { LocationSystem } from './location-system';
import { addListener, IS_IOS, nativeEvents } from './native-module';
import { NotificationSystem } from './notification-system';

/** All that outlives the app's process: the disk, the keychain and the system's services. */
export class Phone {
  location = new LocationSystem();
  notifications = new NotificationSystem();
  camera = new CameraSystem();
  disk = new Map();
  keychain = new Map();
  isConnected = true;
  isLocked = false;
  battery = { isSavingPower: false, isAppOptimised: false };
  buildSettings = {
    apiUrl: 'https://attendance.invalid',
    developmentPort: '3000',
    hasFirebase: true,
  };
  scriptUrl = 'file:///main.jsbundle';

  setConnected(isConnected) {
    this.isConnected = isConnected;
    nativeEvents.emit('network', { isConnected });
  }

  nativeModules = {
    ...this.location.nativeModules,
    ...this.notifications.nativeModules,
    ExpoGo: null,
    ExpoBattery: {
      isLowPowerModeEnabledAsync: async () => this.battery.isSavingPower,
      isBatteryOptimizationEnabledAsync: IS_IOS
        ? undefined
        : async () => this.battery.isAppOptimised,
    },
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      setValueWithKeyAsync: async (value, key, { keychainAccessible }) =>
        this.keychain.set(key, { value, needsUnlocking: keychainAccessible !== 1 }),
      getValueWithKeyAsync: async (key) => {
        const item = this.keychain.get(key);
        if (this.isLocked && item?.needsUnlocking)
          throw new Error('User interaction is not allowed');
        return item?.value ?? null;
      },
      deleteValueWithKeyAsync: async (key) => this.keychain.delete(key),
    },
  };

  packages = {
    ...this.camera.packages,
    'expo-constants': () => ({
      ...jest.requireActual('expo-constants'),
      __esModule: true,
      default: { expoConfig: { scheme: 'shiftattendance', extra: this.buildSettings } },
    }),
    'expo-crypto': () => ({ randomUUID }),
    'expo-localization': () => ({
      getLocales: () => [{ languageTag: 'en-GB', currencyCode: 'GBP' }],
      getCalendars: () => [{ timeZone: 'Europe/London' }],
    }),
    'expo-sqlite/kv-store': () => ({
      Storage: {
        getItem: async (key) => this.disk.get(key) ?? null,
        setItem: async (key, value) => this.disk.set(key, value),
        removeItem: async (key) => this.disk.delete(key),
        getAllKeys: async () => [...this.disk.keys()],
        getItemSync: (key) => this.disk.get(key) ?? null,
        setItemSync: (key, value) => this.disk.set(key, value),
      },
    }),
    '@react-native-community/netinfo': () => ({
      configure() {},
      refresh: async () => this.setConnected(this.isConnected),
      addEventListener: (listener) => {
        addListener('network', listener);
        listener({ isConnected: this.isConnected });
      },
    }),
    '@maplibre/maplibre-react-native': () => ({
      Map: 'MapView',
      Camera: 'MapCamera',
      GeoJSONSource: 'MapSource',
      Layer: 'MapLayer',
    }),
    'react-native-safe-area-context': () =>
      require('react-native-safe-area-context/jest/mock').default,
  };
}
