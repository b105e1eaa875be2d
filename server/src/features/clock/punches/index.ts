import type { Feature } from '../../../feature';
import { exitZone, startShift, switchJob, takeBreak } from './phone-punches';
import { pingPresence } from './ping-presence';

export const punchesFeature: Feature = {
  useCases: { startShift, exitZone, takeBreak, switchJob, pingPresence },
};

export { blocksAround, loadBlocks } from './load-blocks';
export { outcomeOfPunch, toPunchRow, type PunchOutcome, type ReceivedPunch } from './punch-records';
export { closeRefusedPunches, isOpenRefusal, loosePunch } from './refused-punches';
export { submitPunch } from './submit-punch';
export { loadRotaJobs, readRotaJob } from './rota-jobs';
