import type { Feature } from '../../feature';
import { archivePattern } from './archive-pattern';
import { changeDay, setAbsence } from './change-days';
import { createPattern } from './create-pattern';
import { getMySchedule, getRota } from './get-rota';
import { listPatterns } from './list-patterns';
import { listSchedules } from './list-schedules';
import { assignPattern, removeSchedule, setMemberSchedule, setSchedule } from './set-schedule';
import { updatePattern } from './update-pattern';

export const schedulesFeature: Feature = {
  useCases: {
    listSchedules,
    setSchedule,
    setMemberSchedule,
    removeSchedule,
    listPatterns,
    createPattern,
    updatePattern,
    archivePattern,
    assignPattern,
    getRota,
    getMySchedule,
    changeDay,
    setAbsence,
  },
};

export { hasNeededHours } from './has-needed-hours';
export { loadSchedules } from './load-schedules';
export { findPattern } from './pattern-rows';
