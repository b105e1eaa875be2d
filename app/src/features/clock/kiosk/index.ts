export { useNamesakeHint } from './use-namesake-hint';
export { KioskPanel } from './kiosk-panel';
