/** Fixed, because it is built into the app under test. */
export const BACKSTAGE_PORT = 8099;
