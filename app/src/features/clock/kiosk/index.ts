export { useNamesakeHint } from './use-namesake-hint';
export { KioskPanel } from './kiosk-panel';
export { useIsOnItsSide } from './use-is-on-its-side';
