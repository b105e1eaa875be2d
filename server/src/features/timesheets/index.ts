import type { Feature } from '../../feature';
import { getReport } from './get-report';
import { getTimesheet } from './get-timesheet';

export const timesheetsFeature: Feature = { useCases: { getTimesheet, getReport } };

export { briefFiguresOf, figuresOf, figuresOfMember } from './figures-of';
export type { DayFigures, MemberFigures } from './member-figures';
export { eraseLockedName, storeFigures, type StoredOutcome } from './store-figures';
export { supposeShifts } from './suppose-shifts';
export type { Supposition } from './terms';
