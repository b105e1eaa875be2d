import type { Feature } from '../../../feature';
import { createLeaveType, updateLeaveType } from './change-leave-types';
import { listLeaveTypes } from './list-leave-types';

export const leaveTypesFeature: Feature = {
  useCases: { listLeaveTypes, createLeaveType, updateLeaveType },
};

export {
  hasBalance,
  loadLeaveTypes,
  readAccruingType,
  readLeaveType,
  type AccruingType,
} from './list-leave-types';
