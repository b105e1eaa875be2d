import { EventEmitter } from 'node:events';

export const IS_IOS = process.env.EXPO_OS === 'ios';

export const ANSWERS = {
  not_asked: { status: 'undetermined', granted: false, canAskAgain: true },
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: true },
  blocked: { status: 'denied', granted: false, canAskAgain: false },
};

/** Carries every native module's events to the running app, and forgets them when it dies. */
export const nativeEvents = new EventEmitter().setMaxListeners(0);

export function addListener(event, listener) {
  nativeEvents.on(event, listener);
  return { remove: () => void nativeEvents.off(event, listener) };
}
