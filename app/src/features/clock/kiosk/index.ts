export { strings as kioskStrings } from './strings';
export { KioskPanel } from './kiosk-panel';
export { sortByName } from './sort-by-name';
export { useKiosk } from './use-kiosk';
