import { weekOfHours } from '../../support/working-hours';

export default {
  setSchedule: () => ({ body: { days: weekOfHours() } }),
  setMemberSchedule: ({ employee }) => ({
    params: { id: employee.memberId },
    body: { days: weekOfHours() },
  }),
};
