/* oxlint-disable no-extend-native */
// What the app's Hermes has, and the last one to be published as a program lacks.

Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

Promise.allSettled = (promises) =>
  Promise.all(
    promises.map((promise) =>
      Promise.resolve(promise).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason }),
      ),
    ),
  );

Object.assign(globalThis, {
  self: globalThis,
  global: globalThis,
  console: { log: print, warn: print, error: print, assert() {} },
  TextEncoder: class {
    encode = (text) =>
      Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  },
  TextDecoder: class {
    decode = (bytes) => decodeURIComponent(escape(String.fromCharCode(...bytes)));
  },
  // Its own `setTimeout` takes no delay, and the tests' clock needs both pairs to replace.
  setInterval: () => 0,
  clearInterval: () => undefined,
  // On a phone Intl is the system's. Here it only says that Britain has a 24-hour clock.
  Intl: {
    DateTimeFormat: function (locale) {
      return { resolvedOptions: () => ({ locale }), format: () => (13).toLocaleString(locale) };
    },
  },
});
