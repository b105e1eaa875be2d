/** The app sends its version in this header, and is answered 426 when it is too old. */
export const APP_VERSION_HEADER = 'x-app-version';

/** On every reply of the API, so that the app can tell it from a proxy's or a captive portal's. */
export const API_MARK_HEADER = 'x-attendance-api';
