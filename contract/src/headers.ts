/** The app sends its version in this header, and is answered 426 when it is too old. */
export const APP_VERSION_HEADER = 'x-app-version';

/**
 * The server's clock in epoch milliseconds, on every reply of the API. The app sets its own time
 * by it, and takes a reply without it for a proxy's or a captive portal's.
 */
export const SERVER_TIME_HEADER = 'x-attendance-time';
