import type { Feature } from '../../../feature';
import { endAccessJob } from './end-access';

export const employmentFeature: Feature = { jobs: [endAccessJob] };

export { assertHiredFirst, assertSpellsMayChange, changeSpells } from './change-spells';
export { endAccess, endAccessIfPast, findCurrentMembership } from './end-access';
export { mergedEmployment, mergeEmployments } from './merge-employments';
export { OFF_PAYROLL, setOnPayroll } from './on-payroll';
export { planSpells } from './plan-spells';
export {
  assertManagerStays,
  endOpenShifts,
  removeMembers,
  type ChangeContext,
} from './remove-members';
export { closeEmployments, openEmployments, setWorksShifts } from './works-shifts';
