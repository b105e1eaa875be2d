export { strings as kioskStrings } from './strings';
export { KioskPanel } from './kiosk-panel';
