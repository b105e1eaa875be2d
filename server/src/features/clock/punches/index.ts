import type { Feature } from '../../../feature';
import { endShift } from './end-shift';
import { exitZone } from './exit-zone';
import { pingPresence } from './ping-presence';
import { startShift } from './start-shift';
import { takeBreak } from './take-break';

export const punchesFeature: Feature = {
  useCases: { startShift, endShift, exitZone, takeBreak, pingPresence },
};

export { assertOffShift, closeShift, openShift, shiftToClose } from './apply-punch';
export { outcomeOfPunch } from './known-punches';
export type { Circumstances } from './punch';
export { submitPunch } from './submit-punch';
