export default { getAttendance: () => ({ query: { month: '2026-03' } }) };
