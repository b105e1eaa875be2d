export { KioskPanel } from './kiosk-panel';
export { sortByName } from './sort-by-name';
export { strings as kioskStrings } from './strings';
export { useKiosk } from './use-kiosk';
