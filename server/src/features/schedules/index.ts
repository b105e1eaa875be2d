import type { Feature } from '../../feature';
import { setMemberSchedule, setSchedule } from './set-schedule';

export const schedulesFeature: Feature = { useCases: { setSchedule, setMemberSchedule } };

export { loadSchedules } from './load-schedules';
