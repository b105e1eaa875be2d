import { expect, it } from 'vitest';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

/** Ayşe earns 120 at the till from 3 March, and worked there on the 2nd and the 3rd. */
async function openTill() {
  const workplace = await openPaidWorkplace(server);
  const { manager, setRate, shiftInput } = workplace;
  const { id: jobId } = await manager.call('createJob', { body: { name: 'Till' } });
  await setRate({ jobId, hourlyRate: '120', from: '2026-03-03' });
  const shifts = [];
  for (const day of ['03-02', '03-03']) {
    const { body } = shiftInput(`${day}T09:00`, `${day}T17:00`);
    shifts.push(await manager.call('addShift', { body: { ...body, jobId } }));
  }
  const updateJob = (body) => manager.call('updateJob', { params: { id: jobId }, body });
  return { ...workplace, jobId, shifts, updateJob };
}

it("pays a job's rate only from its date, and shows the cost of changing it", async () => {
  const { manager, employee, jobId, report } = await openTill();
  const { memberId } = employee;
  const from = '2026-03-03';
  expect(await report('2026-03')).toMatchObject({
    byCode: [{ code: 'ordinary', minutes: 960, amount: '1760.00' }],
    byJob: [{ jobId, jobName: 'Till', workedMinutes: 960, amount: '1760.00' }],
  });
  expect(await employee.call('listRates', { params: { id: memberId } })).toMatchObject({
    items: [{ hourlyRate: '100.00' }],
    jobRates: [{ jobId, from, hourlyRate: '120.00' }],
  });

  const costOf = async (body) =>
    (await manager.call('previewCost', { body })).unlocked.gross.difference;
  expect(await costOf({ rate: { memberId, jobId, from, hourlyRate: '130' } })).toBe('80.00');
  expect(await costOf({ removeRate: { memberId, jobId, from } })).toBe('-160.00');
  await manager.call('removeJobRate', { params: { id: memberId, jobId, from } });
  expect((await report('2026-03')).gross).toBe('1600.00');
});

it("keeps a shift's job through a correction, unless that names another or none", async () => {
  const { manager, employee, jobId, shifts, report } = await openTill();
  const params = { id: shifts[1].id };
  const correct = (body) =>
    manager.call('correctShift', { params, body: { ...body, reason: 'Rota' } });
  expect(await correct({ endAt: '2026-03-03T16:00+03:00' })).toMatchObject({ jobId });
  expect(await correct({ jobId: null })).toMatchObject({ jobId: null });
  expect((await report('2026-03')).gross).toBe('1500.00');
  const { history } = await employee.call('getShift', { params });
  expect(history.map((entry) => entry.jobId)).toEqual([jobId, jobId, null]);
});

it("starts a shift in a job, even one archived meanwhile, but not in another company's", async () => {
  const [{ manager, employee, jobId, updateJob, shiftInput }, rival] = [
    await openTill(),
    await openTill(),
  ];
  await updateJob({ archived: true });
  await manager.call('updateCompany', { body: { allowQrWithoutLocation: true } });
  const { payload: qrPayload } = await manager.call('getCurrentQr');
  const start = { method: 'qr', qrPayload, at: server.clock.iso() };
  const foreign = { jobId: rival.jobId };
  expect([
    await employee.refusal('startShift', { body: { ...start, ...foreign } }),
    await manager.refusal('addShift', {
      body: { ...shiftInput('03-04T09:00', '03-04T17:00').body, ...foreign },
    }),
    await manager.refusal('setRate', {
      params: { id: employee.memberId },
      body: { hourlyRate: '1', ...foreign },
    }),
  ]).toEqual(['not_found', 'not_found', 'not_found']);
  expect(await employee.call('startShift', { body: { ...start, jobId } })).toMatchObject({ jobId });
});

it('refuses a second job of one name, and keeps the old name on locked days', async () => {
  const { manager, employee, updateJob, lock } = await openTill();
  expect(await manager.refusal('createJob', { body: { name: 'TILL' } })).toBe('job_name_taken');
  await lock('2026-03-02');
  await updateJob({ name: 'Kasa' });
  const { days } = await employee.call('getTimesheet', { query: { month: '2026-03' } });
  expect(days.flatMap((day) => day.payLines).map((line) => line.jobName)).toEqual(['Till', 'Kasa']);
});
