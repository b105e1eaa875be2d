import type { Feature } from '../../../feature';
import { cancelLeave, declineLeave } from './close-leave';
import { listLeave } from './list-leave';
import { setAbsence } from './set-absence';

export const leaveFeature: Feature = {
  useCases: { listLeave, declineLeave, cancelLeave, setAbsence },
};

export { addLeave } from './add-leave';
export { leaveRequests } from './close-leave';
export { countOpenLeave, findAskedLeave, findOpenLeave, showLeave } from './list-leave';
export { splitLeave, standsAlone, type LeavePart } from './split-leave';
