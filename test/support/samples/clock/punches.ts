import { actualEnd, locationStart, punch } from '../../punches';

export default {
  startShift: (_, server) => locationStart(server),
  endShift: (_, server) => punch(server, { qrPayload: 'not a code of ours' }),
  exitZone: (_, server) => punch(server),
  takeBreak: (_, server) => punch(server),
  switchJob: (_, server) => punch(server, { jobId: null }),
  giveActualEnd: (_, server) => actualEnd(server),
  pingPresence: () => ({ body: { insideZone: true } }),
  listShifts: ({ employee }) => ({ query: { month: '2026-03', memberId: employee.memberId } }),
};
