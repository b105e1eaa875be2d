import type { AppFeature } from '../../runtime';

export const kioskFeature: AppFeature = { screens: {} };

export { KioskPinRow } from './kiosk-pin-row';
