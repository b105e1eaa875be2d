import type { Feature } from '../../../feature';
import { listSchedules } from './list-schedules';
import { removeSchedule, setMemberSchedule, setMembersSchedule, setSchedule } from './set-schedule';

export const hoursFeature: Feature = {
  useCases: { listSchedules, setSchedule, setMemberSchedule, setMembersSchedule, removeSchedule },
};

export { hasNeededHours } from './has-needed-hours';
