import * as timers from 'node:timers';
import { runInThisContext } from 'node:vm';
import { addListener, nativeEvents } from './stand-ins/native-module';

/** Inside Jest the global one is Expo's, which needs a phone. */
export const nodeFetch = runInThisContext('fetch');

// React records a stack for each element that it makes, and Jest asks for 100 frames of each.
Error.stackTraceLimit = 10;

let stops = [];

/** Nothing of the app runs after this, as when the system kills its process. */
function terminate() {
  for (const stop of stops.reverse()) stop();
  stops = [];
  nativeEvents.removeAllListeners();
  global.fetch = nodeFetch;
}

beforeEach(terminate);
afterEach(terminate);

for (const name of ['setTimeout', 'setInterval']) {
  const start = global[name];
  global[name] = (...args) => {
    const timer = start(...args);
    stops.unshift(() => timers.clearTimeout(timer));
    return timer.unref();
  };
}

/** They only declare, and take longer to load than all the rest of a process with no screens. */
const KEPT_LOADED = ['zod', '@attendance/contract'].map((name) => [name, require(name)]);

/** A new JavaScript process on this phone, in which none of the app has loaded yet. */
function startProcess(phone, appState) {
  terminate();
  jest.resetModules();
  for (const [name, loaded] of KEPT_LOADED) jest.doMock(name, () => loaded);
  for (const [name, factory] of Object.entries(phone.packages)) jest.doMock(name, factory);

  const core = require('expo-modules-core');
  for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const fromPreset = core[lookUp];
    core[lookUp] = (name) =>
      name in phone.nativeModules
        ? phone.nativeModules[name] && {
            __expo_module_name__: name,
            addListener,
            emit() {},
            ...phone.nativeModules[name],
          }
        : fromPreset(name);
  }

  const { AppState, Linking } = require('react-native');
  AppState.currentState = appState;
  AppState.addEventListener = Linking.addEventListener = addListener;
  // First, because loading it installs Expo's own fetch.
  require('expo');
  global.fetch = (...request) =>
    phone.isConnected
      ? nodeFetch(...request)
      : Promise.reject(new TypeError('Network request failed'));
}

export function deviceOn(phone) {
  startProcess(phone, 'active');
  const { createPhoneDevice } = require('../../app/src/device/phone');
  // Only now, because Expo would dial Metro at this address as it loads.
  require('react-native').NativeModules.SourceCode.getConstants = () => ({
    scriptURL: phone.scriptUrl,
  });
  return createPhoneDevice();
}

/** Runs the real entry point and renders nothing, as when a geofence wakes the app. */
export function wakeInBackground(phone) {
  startProcess(phone, 'background');
  require('../../app/src/entries/phone');
}

/** Runs the real entry point, and renders what it registers. */
export function launch(phone) {
  startProcess(phone, 'active');
  // Not a spy, through which Jest would keep every ended process in memory until the file's end.
  const roots = {};
  require('react-native').AppRegistry.registerComponent = (name, getRoot) =>
    (roots[name] = getRoot);
  require('../../app/src/entries/phone');

  const library = require('@testing-library/react-native/pure');
  library.configure({ asyncUtilTimeout: 60_000 });
  const screen = library.render(require('react').createElement(roots.main()));
  // Not `cleanup`, which unmounts later, when the next process has replaced the modules.
  stops.push(screen.unmount);
  // Replies come from a real server in their own time, so updates cannot be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;

  const views = (type) => screen.UNSAFE_queryAllByType(type);
  return {
    screen,
    views,
    until: library.waitFor,
    see: (text) => screen.findAllByText(text),
    tap: async (name) =>
      library.fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)),
    openLink: (path) => nativeEvents.emit('url', { url: `shiftattendance://${path}` }),
    async propsOf(type) {
      await library.waitFor(() => expect(views(type).length).toBeGreaterThan(0));
      return views(type).at(-1).props;
    },
  };
}

export const setAppState = (state) => nativeEvents.emit('change', state);
