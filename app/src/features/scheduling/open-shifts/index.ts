import type { AppFeature } from '#runtime';
import { CoverCompanion } from './uncovered/cover-companion';

export const openShiftsFeature: AppFeature = { screens: {}, Companion: CoverCompanion };

export { OpenShiftPanel } from './open-shift-panel';
export { CoverButton } from './uncovered/cover-button';
export { daysAfterLeaving, offerCover } from './uncovered/offer-cover';
