import type { Feature } from '../../../feature';
import { approveLeave } from './approve-leave';
import { createLeave, previewLeave } from './create-leave';
import { getLeave } from './get-leave';
import { createLeaveForMany, previewLeaveForMany } from './leave-for-many';

export const takingLeaveFeature: Feature = {
  useCases: {
    previewLeave,
    createLeave,
    previewLeaveForMany,
    createLeaveForMany,
    getLeave,
    approveLeave,
  },
};
