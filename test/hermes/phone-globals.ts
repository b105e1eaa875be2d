import './newer-hermes';
// The polyfills that React Native and Expo install.
import 'abort-controller/polyfill';
import 'whatwg-fetch';
import { URL, URLSearchParams } from 'whatwg-url-minimum';

Object.assign(globalThis, { URL, URLSearchParams });

// Only the tests use these: the first for the API's stand-in, the others as Chai loads.
Response.json = (body, init) => new Response(JSON.stringify(body), init);
Object.assign(globalThis, {
  Event: function () {},
  EventTarget: function () {
    return { dispatchEvent() {} };
  },
});
