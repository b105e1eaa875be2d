export { describePeriod } from './describe-period';
export { briefFiguresOf, figuresOf, figuresOfMember } from './figures-of';
export type { TermOverrides } from './load-calendar';
export { lockOfPeriod } from './lock-of-period';
export type { DayFigures, MemberFigures } from './member-figures';
export { previewShifts } from './preview-shifts';
export { eraseLockedName, storeFigures, type StoredOutcome } from './store-figures';
export { readAdjustments, readMealWaivers } from './read-adjustments';
